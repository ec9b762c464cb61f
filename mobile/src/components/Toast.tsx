import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '@/lib/createRequiredContext';
import { createStyles, durations, radius, SCREEN_MARGIN, shadows, spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './layout';
import { useIsOverlayOpen } from './openOverlays';

const TOAST_DURATION_MS = 5000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 96;

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const [ShowToastProvider, useShowToast] = createRequiredContext<(toast: Toast) => void>('toast');
export { useShowToast };

const VisibleToastContext = createContext<{ toast: Toast; hideToast(): void } | null>(null);

/** Draws the current toast. A Modal covers the app's root, so each overlay has its own outlet. */
export function ToastOutlet(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const visibleToast = use(VisibleToastContext);
  if (!visibleToast) return null;
  const { toast, hideToast } = visibleToast;

  function runAction(): void {
    toast.action?.onPress();
    hideToast();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.position,
        { bottom: insets.bottom + BOTTOM_OFFSET },
        !toast.action && styles.passive,
      ]}
    >
      <Animated.View entering={FadeIn.duration(durations.fast)} style={styles.toast} testID="toast">
        <Column fill style={styles.message}>
          <AppText variant="small" color="onAccent">
            {toast.message}
          </AppText>
        </Column>
        {toast.action && <Button isCompact label={toast.action.label} onPress={runAction} />}
      </Animated.View>
    </KeyboardStickyView>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const isOverlayOpen = useIsOverlayOpen();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastProvider value={setToast}>
      <VisibleToastContext value={toast && { toast, hideToast: () => setToast(null) }}>
        {children}
        {!isOverlayOpen && <ToastOutlet />}
      </VisibleToastContext>
    </ShowToastProvider>
  );
}

const useStyles = createStyles((colors) => ({
  position: { position: 'absolute', start: SCREEN_MARGIN, end: SCREEN_MARGIN },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingVertical: spacing.xs,
    borderRadius: radius.option,
    backgroundColor: colors.accent,
    boxShadow: shadows.raised,
  },
  passive: { pointerEvents: 'none' },
  message: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
