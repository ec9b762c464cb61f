import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useLanguage } from '@/i18n';
import { useTheme } from '@/theme';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  size?: number;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  size = 54,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const scaleX = useLanguage().direction === 'rtl' ? -1 : 1;
  const strokeWidth = Math.round(size / 11);
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * ring.r;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ scaleX }, { rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.border} />
          {progress > 0 && (
            <Circle
              {...ring}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
