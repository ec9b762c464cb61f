import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { buildLatticePath } from './lattice';
import type { Template } from './template';
import { CANVAS_WIDTH, type Geometry } from '../image/geometry';

const GOLD = '#D9BC6C';

/** A pointed arch that stands on the canvas's lower edge, `inset` points from its sides. */
function buildArchPath({ height, textTop }: Geometry, inset: number): string {
  const center = CANVAS_WIDTH / 2;
  const halfWidth = center - inset;
  const apexY = textTop * 0.12 + (inset - 28) * 1.6;
  const shoulderY = textTop + 40;
  const curveY = textTop * 0.5 + (inset - 28) * 1.6;
  const buildCurve = (side: number): string[] => [
    `${center + side * halfWidth} ${curveY}`,
    `${center + side * 70} ${curveY + textTop * 0.25}`,
  ];
  return [
    `M${inset} ${height + 2}V${shoulderY}`,
    `C${buildCurve(-1).join(' ')} ${center} ${apexY}`,
    `C${buildCurve(1).reverse().join(' ')} ${CANVAS_WIDTH - inset} ${shoulderY}`,
    `V${height + 2}`,
  ].join('');
}

function Artwork(geometry: Geometry): ReactElement {
  const lattice = buildLatticePath({ height: geometry.height, tileSize: 45, starRadius: 22.5 });
  return (
    <G stroke={GOLD} fill="none">
      <Path d={lattice} strokeOpacity={0.3} strokeWidth={0.8} />
      <Path d={buildArchPath(geometry, 28)} fill="#0A2F27" strokeWidth={2} />
      <Path d={buildArchPath(geometry, 36)} strokeOpacity={0.55} strokeWidth={0.7} />
    </G>
  );
}

export const archTemplate: Template = {
  id: 'arch',
  gradient: ['#1A5B49', '#0D3A30'],
  textColor: '#F7F1DF',
  secondaryColor: '#BFD3C4',
  ornamentColor: GOLD,
  Artwork,
};
