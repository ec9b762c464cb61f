import type { ComponentType } from 'react';

import type { Geometry } from '../image/geometry';

/** The colours are fixed: an image looks the same in the light and the dark theme. */
export interface Template {
  id: 'paper' | 'night' | 'dawn' | 'arch' | 'spring' | 'mosaic';
  /** From top to bottom. */
  gradient: readonly [string, string, ...string[]];
  textColor: string;
  secondaryColor: string;
  ornamentColor: string;
  /** SVG elements in the canvas's coordinates. */
  Artwork: ComponentType<Geometry>;
}
