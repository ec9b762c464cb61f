import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import type { Template } from './template';
import { CANVAS_WIDTH, type Geometry } from '../image/geometry';

const WATER = '#2E8A8C';
const RIPPLE_RADII = [14, 32, 56, 86, 122, 164, 212, 266];

/** Ripples that spread from two opposite corners and fade before they reach the text. */
function Artwork({ height, textTop }: Geometry): ReactElement {
  const sources = [
    { x: 26, y: textTop * 0.45 },
    { x: CANVAS_WIDTH - 30, y: height - textTop * 0.55 },
  ];

  return (
    <G>
      {sources.flatMap(({ x, y }) =>
        RIPPLE_RADII.map((rippleRadius, index) => (
          <Circle
            key={`${x},${rippleRadius}`}
            cx={x}
            cy={y}
            r={rippleRadius}
            fill={WATER}
            fillOpacity={0.075 - index * 0.008}
            stroke="#FFFFFF"
            strokeWidth={1.4}
            strokeOpacity={0.85 - index * 0.1}
          />
        )),
      )}
    </G>
  );
}

export const springTemplate: Template = {
  id: 'spring',
  gradient: ['#DDF0EC', '#F1F8F3', '#BFE2E0'],
  textColor: '#0F3538',
  secondaryColor: '#2F5C5F',
  ornamentColor: WATER,
  Artwork,
};
