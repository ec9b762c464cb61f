import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { buildStarPath } from '@/components';

import type { Template } from './template';
import { CANVAS_WIDTH, type Geometry } from '../image/geometry';

const GOLD = '#A98420';
const PAPER = '#F8F1E3';
const INSET = 26;

/** The ruled frame of a manuscript page, with a star at each corner. */
function Artwork({ height, textTop }: Geometry): ReactElement {
  const corners = [INSET, CANVAS_WIDTH - INSET].flatMap((x) =>
    [INSET, height - INSET].map((y) => ({ x, y })),
  );
  const rosetteRadius = textTop * 0.3;
  const rosetteY = Math.max(INSET, textTop - rosetteRadius * 1.35);

  return (
    <G stroke={GOLD} fill="none">
      {[
        { inset: INSET - 4, strokeWidth: 2 },
        { inset: INSET + 4, strokeWidth: 0.7 },
      ].map(({ inset, strokeWidth }) => (
        <Rect
          key={inset}
          x={inset}
          y={inset}
          width={CANVAS_WIDTH - inset * 2}
          height={height - inset * 2}
          strokeWidth={strokeWidth}
        />
      ))}
      {corners.map(({ x, y }) => (
        <G key={`${x},${y}`}>
          <Path d={buildStarPath(x, y, 16)} fill={PAPER} />
          <Circle cx={x} cy={y} r={4} fill={GOLD} />
        </G>
      ))}
      <Path d={buildStarPath(CANVAS_WIDTH / 2, rosetteY, rosetteRadius)} fill={PAPER} />
      <Path d={buildStarPath(CANVAS_WIDTH / 2, rosetteY, rosetteRadius * 0.62)} strokeWidth={0.7} />
      <Circle cx={CANVAS_WIDTH / 2} cy={rosetteY} r={rosetteRadius * 0.2} fill={GOLD} />
    </G>
  );
}

export const paperTemplate: Template = {
  id: 'paper',
  gradient: ['#FDFAF2', PAPER, '#EEE2CB'],
  textColor: '#2A2219',
  secondaryColor: '#6A5A3F',
  ornamentColor: GOLD,
  Artwork,
};
