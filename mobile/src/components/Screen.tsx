import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing, useTheme } from '@/theme';

import { Column } from './layout';

// Keeps a focused field above the footer, which moves with the keyboard.
const FOOTER_CLEARANCE = 110;

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Fixed at the bottom, across the full width. */
  bottomBar?: ReactNode;
  /** Set to false for content that is a list: it then gets no scroll view and no margins. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom safe area. */
  isTab?: boolean;
  testID?: string;
}

export function Screen({
  isScrollable = true,
  isTab = false,
  ...props
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <LinearGradient
      colors={[colors.background, colors.tabBar]}
      style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}
      testID={props.testID}
    >
      {props.header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={props.footer ? FOOTER_CLEARANCE : spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Column gap="xxl" style={styles.grow}>
            {props.children}
          </Column>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{props.children}</View>
      )}
      {props.bottomBar}
      {props.footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Column
            gap="sm"
            style={[styles.footer, { backgroundColor: colors.tabBar, borderColor: colors.border }]}
          >
            {props.footer}
          </Column>
        </KeyboardStickyView>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxxl,
  },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md, borderTopWidth: 1 },
});
