import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { buildLatticePath } from './lattice';
import type { Template } from './template';
import { CANVAS_WIDTH, type Geometry } from '../image/geometry';

const TERRACOTTA = '#B4532F';
const GLAZE = '#FBF5E9';
const TILE_SIZE = 60;
const PANEL_MARGIN = 40;

/** A plain panel on a wall of star-and-cross tiles. */
function Artwork({ height, textTop }: Geometry): ReactElement {
  const tiles = { height, tileSize: TILE_SIZE, offset: TILE_SIZE / 2 };
  const panelTop = Math.max(PANEL_MARGIN, textTop - 30);
  const getPanel = (inset: number): Record<'x' | 'y' | 'width' | 'height' | 'rx', number> => ({
    x: PANEL_MARGIN + inset,
    y: panelTop + inset,
    width: CANVAS_WIDTH - (PANEL_MARGIN + inset) * 2,
    height: height - (panelTop + inset) * 2 + 8,
    rx: 18 - inset,
  });

  return (
    <G>
      <Path d={buildLatticePath({ ...tiles, starRadius: 29 })} fill="#F0DFC0" />
      <Path d={buildLatticePath({ ...tiles, starRadius: 25 })} fill={TERRACOTTA} />
      <Path d={buildLatticePath({ ...tiles, starRadius: 13 })} fill="#F0DFC0" />
      <Path d={buildLatticePath({ ...tiles, starRadius: 7 })} fill="#1F4E6B" />
      <Path d={buildLatticePath({ ...tiles, offset: 0, starRadius: 5 })} fill="#E2B24F" />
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
