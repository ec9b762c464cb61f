export type Aspect = '1:1' | '9:16';

/** Every image is laid out at this width, in points, and scaled to its preview or its file. */
export const CANVAS_WIDTH = 540;
export const TEXT_WIDTH = 416;
export const EXPORT_WIDTH_PIXELS = 1080;

export interface Geometry {
  height: number;
  textTop: number;
  /** Holds the verse and its caption. The mark lies under it. */
  textHeight: number;
}

export const GEOMETRIES: Record<Aspect, Geometry> = {
  '1:1': { height: 540, textTop: 58, textHeight: 408 },
  // Story viewers draw their own controls over the top and the bottom.
  '9:16': { height: 960, textTop: 150, textHeight: 650 },
};

export function getScaledHeight(aspect: Aspect, width: number): number {
  return (GEOMETRIES[aspect].height * width) / CANVAS_WIDTH;
}
