import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/theme';

export function useStackOptions(
  animation: NativeStackNavigationOptions['animation'] = 'default',
): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : animation,
    contentStyle: { backgroundColor: colors.background },
  };
}
