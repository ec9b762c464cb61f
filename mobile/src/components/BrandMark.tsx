import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { buildStarPath } from './starGeometry';

const DROP_PATH = 'M50 33c7 9 12 14.5 12 21a12 12 0 0 1-24 0c0-6.5 5-12 12-21z';

/** `color` is a CSS colour and defaults to the theme's accent. */
export function BrandMark({ size = 64, color }: { size?: number; color?: string }): ReactElement {
  const { colors } = useTheme();
  const ink = color ?? colors.accent;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={buildStarPath(50, 50, 46)}
          stroke={ink}
          strokeWidth={3.5}
          strokeLinejoin="round"
          fill="none"
        />
        <Path d={DROP_PATH} fill={ink} />
      </Svg>
    </View>
  );
}
