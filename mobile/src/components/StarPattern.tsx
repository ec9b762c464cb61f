import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Mask,
  Path,
  Pattern,
  Rect,
  Stop,
} from 'react-native-svg';

import { useTheme } from '@/theme';

import { buildStarPath } from './starGeometry';

const TILE_SIZE = 56;
const TILE_CENTER = TILE_SIZE / 2;

/** A faint star lattice along the top of its parent. It fades out over `height`. */
export function StarPattern({ height = 170 }: { height?: number | '100%' }): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const line = { stroke: colors.text, strokeOpacity: 0.1, fill: 'none' };

  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height={height}>
        <Defs>
          <Pattern
            id={`${id}tile`}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={buildStarPath(TILE_CENTER, TILE_CENTER, TILE_CENTER)} {...line} />
            <Circle cx={TILE_CENTER} cy={TILE_CENTER} r={9} {...line} />
          </Pattern>
          <LinearGradient id={`${id}fade`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="white" stopOpacity={1} />
            <Stop offset="1" stopColor="white" stopOpacity={0} />
          </LinearGradient>
          <Mask id={`${id}mask`}>
            <Rect width="100%" height="100%" fill={`url(#${id}fade)`} />
          </Mask>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}tile)`} mask={`url(#${id}mask)`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
