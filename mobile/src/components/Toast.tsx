import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '@/lib/createRequiredContext';
import { createStyles, durations, radius, SCREEN_MARGIN, shadows, spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';

const TOAST_DURATION_MS = 5000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 96;

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const [ShowToastProvider, useShowToast] = createRequiredContext<(toast: Toast) => void>('toast');
export { useShowToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    toast?.action?.onPress();
    setToast(null);
  }

  return (
    <ShowToastProvider value={setToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeIn.duration(durations.fast)}
          style={[
            styles.toast,
            { bottom: insets.bottom + BOTTOM_OFFSET },
            !toast.action && styles.passive,
          ]}
          testID="toast"
        >
          <AppText variant="small" color="onAccent" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && <Button isCompact label={toast.action.label} onPress={runAction} />}
        </Animated.View>
      )}
    </ShowToastProvider>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderRadius: radius.option,
    backgroundColor: colors.accent,
    boxShadow: shadows.raised,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
