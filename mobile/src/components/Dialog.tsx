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
  /** Shown above the title. */
  banner?: ReactNode;
  onClose(): void;
  /** The buttons, which stay in view while the text scrolls. */
  children: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  banner,
  onClose,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay isVisible={isVisible} label={title} position="center" onClose={onClose}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          {banner}
          <Column gap="sm">
            <AppText role="heading" variant="heading" size={20} align="center">
              {title}
            </AppText>
            <AppText color="secondaryText" align="center">
              {message}
            </AppText>
          </Column>
        </ScrollView>
        <Column gap="sm" style={styles.buttons}>
          {children}
        </Column>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    margin: spacing.xxl,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.xl, padding: spacing.xxl, paddingBottom: spacing.sm },
  buttons: { padding: spacing.xxl, paddingTop: spacing.md },
}));
