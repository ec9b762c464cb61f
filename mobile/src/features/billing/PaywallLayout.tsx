import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, BrandMark, Column, IconButton, StarPattern } from '@/components';
import { useGoBack } from '@/hooks/useGoBack';
import { createStyles, radius, SCREEN_MARGIN, spacing } from '@/theme';

interface PaywallLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
  footer?: ReactNode;
  testID: string;
}

/** Unlike `Screen`, its hero extends under the status bar. */
export function PaywallLayout({
  title,
  message,
  children,
  footer,
  testID,
}: PaywallLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();

  return (
    <View style={styles.screen} testID="paywall-screen">
      <ScrollView
        contentContainerStyle={[styles.grow, { paddingBottom: insets.bottom }]}
        testID={testID}
      >
        <Column
          gap="sm"
          align="center"
          style={[styles.hero, { paddingTop: insets.top + spacing.xxxl + spacing.md }]}
        >
          <StarPattern height="100%" />
          <BrandMark size={footer ? 96 : 68} />
          <AppText role="heading" variant="title" size={26} align="center">
            {title}
          </AppText>
          <AppText size={15} align="center">
            {message}
          </AppText>
        </Column>
        <Column gap="xl" style={styles.content}>
          {children}
          {footer}
        </Column>
      </ScrollView>
      <View style={[styles.close, { top: insets.top + spacing.md }]}>
        <IconButton
          icon="x"
          variant="onHero"
          label={t('common.close')}
          onPress={goBack}
          testID="close-paywall"
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  grow: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxxl,
    paddingBottom: spacing.xxl,
    borderBottomStartRadius: radius.hero,
    borderBottomEndRadius: radius.hero,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  content: { padding: SCREEN_MARGIN },
  close: { position: 'absolute', end: SCREEN_MARGIN },
}));
