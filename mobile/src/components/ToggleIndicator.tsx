import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLanguage } from '@/i18n';
import { createStyles, durations, radius } from '@/theme';

const THUMB_TRAVEL = 20;

// The platform's switch follows the phone's direction, not the app's.
export function ToggleIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const onOffset = useLanguage().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: durations.fast }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { width: 50, padding: 4, borderRadius: radius.round, backgroundColor: colors.tabPill },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.secondaryText,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
