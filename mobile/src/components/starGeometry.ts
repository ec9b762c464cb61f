/** Returns the SVG path of an eight-pointed star: two squares, one turned by 45 degrees. */
export function buildStarPath(centerX: number, centerY: number, starRadius: number): string {
  const halfSide = starRadius / Math.SQRT2;
  const side = halfSide * 2;
  const square = `M${centerX - halfSide} ${centerY - halfSide}h${side}v${side}h${-side}z`;
  const diamond = `M${centerX} ${centerY - starRadius}l${starRadius} ${starRadius}l${-starRadius} ${starRadius}l${-starRadius} ${-starRadius}z`;
  return square + diamond;
}
