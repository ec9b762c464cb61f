import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { buildStarPath } from './starGeometry';

/** The illustration of empty states and celebrations: an icon inside the brand's star. */
export function StarBadge({ icon, size = 132 }: { icon: IconName; size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <Svg style={StyleSheet.absoluteFill} width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={colors.band} />
        <Path
          d={buildStarPath(50, 50, 41)}
          stroke={colors.gold}
          strokeWidth={0.9}
          strokeLinejoin="round"
          fill="none"
        />
        <Circle cx={50} cy={50} r={23} fill={colors.card} />
      </Svg>
      <Icon
        name={icon}
        size={Math.round(size / 4.6)}
        color={icon === 'flame' ? 'flame' : 'accent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
