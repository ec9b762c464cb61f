import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { buildLatticePath } from './lattice';
import type { Template } from './template';
import { CANVAS_WIDTH, type Geometry } from '../image/geometry';

const TERRACOTTA = '#B4532F';
const GLAZE = '#FBF5E9';
const TILE_SIZE = 30;

/** A plain panel on a wall of star-and-cross tiles. */
function Artwork({ height, textTop }: Geometry): ReactElement {
  const tiles = { height, tileSize: TILE_SIZE, offset: TILE_SIZE / 2 };
  const panelTop = Math.round(textTop / TILE_SIZE - 1) * TILE_SIZE;
  const getPanel = (inset: number): Record<'x' | 'y' | 'width' | 'height' | 'rx', number> => ({
    x: TILE_SIZE + inset,
    y: panelTop + inset,
    width: CANVAS_WIDTH - (TILE_SIZE + inset) * 2,
    height: height - (panelTop + inset) * 2,
    rx: 8 - inset,
  });

  return (
    <G>
      <Path d={buildLatticePath({ ...tiles, starRadius: 14.5 })} fill="#F0DFC0" />
      <Path d={buildLatticePath({ ...tiles, starRadius: 12.5 })} fill={TERRACOTTA} />
      <Path d={buildLatticePath({ ...tiles, starRadius: 6.5 })} fill="#F0DFC0" />
      <Path d={buildLatticePath({ ...tiles, starRadius: 3.5 })} fill="#1F4E6B" />
      <Path d={buildLatticePath({ ...tiles, offset: 0, starRadius: 2.5 })} fill="#E2B24F" />
      <Rect {...getPanel(0)} fill={GLAZE} />
      <Rect {...getPanel(6)} fill="none" stroke={TERRACOTTA} strokeOpacity={0.5} />
    </G>
  );
}

export const mosaicTemplate: Template = {
  id: 'mosaic',
  gradient: ['#25607F', '#173A55'],
  textColor: '#23272E',
  secondaryColor: '#63503F',
  ornamentColor: TERRACOTTA,
  Artwork,
};
