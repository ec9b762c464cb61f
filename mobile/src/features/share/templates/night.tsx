import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { Template } from './template';
import { CANVAS_WIDTH, TEXT_WIDTH, type Geometry } from '../image/geometry';

const MOONLIGHT = '#EBD391';
const STAR_COUNT = 170;
const CRESCENT_PATH = 'M4 -19.6A20 20 0 1 0 19.2 5.6A16 16 0 0 1 4 -19.6z';

/** Scatters evenly, and the same way each time. */
const getScatterValue = (seed: number): number => Math.abs(Math.sin(seed) * 10_000) % 1;

function Artwork({ height, textTop, textHeight }: Geometry): ReactElement {
  // A dot among the letters would read as one of their dots.
  const stars = Array.from({ length: STAR_COUNT }, (_, index) => ({
    x: getScatterValue(index + 1) * CANVAS_WIDTH,
    y: getScatterValue(index + 1000) * height,
    brightness: getScatterValue(index + 2000),
  })).filter(
    ({ x, y }) =>
      Math.abs(x - CANVAS_WIDTH / 2) > TEXT_WIDTH / 2 + 8 ||
      y < textTop ||
      y > textTop + textHeight + 36,
  );

  return (
    <G fill={MOONLIGHT}>
      {stars.map(({ x, y, brightness }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={0.6 + brightness * 1.1}
          opacity={0.25 + brightness * 0.6}
        />
      ))}
      <G
        transform={`translate(${CANVAS_WIDTH - textTop * 0.8} ${textTop * 0.72}) scale(${0.6 + textTop / 170})`}
      >
        {[34, 54, 80, 112].map((haloRadius) => (
          <Circle key={haloRadius} r={haloRadius} opacity={0.028} />
        ))}
        <Path d={CRESCENT_PATH} />
      </G>
    </G>
  );
}

export const nightTemplate: Template = {
  id: 'night',
  gradient: ['#090E22', '#15204A', '#2C3568'],
  textColor: '#F8F2E2',
  secondaryColor: '#C5C9E2',
  ornamentColor: MOONLIGHT,
  Artwork,
};
