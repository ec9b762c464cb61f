import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme, type ColorName } from '@/theme';

import { Column } from './layout';

interface SkeletonProps {
  height?: number;
  width?: DimensionValue;
  borderRadius?: number;
  color?: ColorName;
}

export function Skeleton({
  height = 14,
  width = '100%',
  borderRadius = 7,
  color = 'tabPill',
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      style={[{ height, width, borderRadius, backgroundColor: colors[color] }, pulse]}
    />
  );
}

/** Stands for a paragraph that is loading. */
export function SkeletonLines({ lineCount = 3 }: { lineCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: lineCount }, (_, index) => (
        <Skeleton key={index} width={index === lineCount - 1 ? '60%' : '100%'} />
      ))}
    </Column>
  );
}
