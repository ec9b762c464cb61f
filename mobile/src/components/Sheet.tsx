import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, SCREEN_MARGIN, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Overlay } from './Overlay';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Fixed below the content. */
  footer?: ReactNode;
  testID?: string;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  children,
  footer,
  testID,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Overlay isVisible={isVisible} label={title} position="flex-end" onClose={onClose}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]} testID={testID}>
        <Row justify="space-between" style={styles.header}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} testID="close-sheet" />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled">
          <Column gap="lg" style={styles.content}>
            {children}
          </Column>
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radius.hero,
    borderTopEndRadius: radius.hero,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
