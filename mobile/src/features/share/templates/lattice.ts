import { buildStarPath } from '@/components';

import { CANVAS_WIDTH } from '../image/geometry';

interface LatticeOptions {
  height: number;
  tileSize: number;
  starRadius: number;
  /** Moves the stars from the tiles' corners: half of `tileSize` centres them. */
  offset?: number;
}

/** Returns the SVG path of a grid of stars that covers the canvas. */
export function buildLatticePath({
  height,
  tileSize,
  starRadius,
  offset = 0,
}: LatticeOptions): string {
  let path = '';
  for (let y = offset; y <= height; y += tileSize) {
    for (let x = offset; x <= CANVAS_WIDTH; x += tileSize) path += buildStarPath(x, y, starRadius);
  }
  return path;
}
