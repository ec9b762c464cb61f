import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Column } from './layout';
import { Overlay } from './Overlay';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  illustration?: ReactNode;
  onClose(): void;
  /** The buttons. */
  children: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  illustration,
  onClose,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay isVisible={isVisible} label={title} position="center" onClose={onClose}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          {illustration}
          <Column gap="sm">
            <AppText role="heading" variant="heading" size={20} align="center">
              {title}
            </AppText>
            <AppText color="secondaryText" align="center">
              {message}
            </AppText>
          </Column>
          <Column gap="sm">{children}</Column>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: {
    flexShrink: 1,
    margin: spacing.xxl,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.xl, padding: spacing.xxl },
}));
