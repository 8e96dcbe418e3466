export interface StrokePoint {
  x: number;
  y: number;
  /** The diameter of the stroke at this point. */
  width: number;
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Returns the point on the rim of `point` at `angleRad`, as path coordinates. */
function formatRimPoint({ x, y, width }: StrokePoint, angleRad: number): string {
  const rimX = x + (Math.cos(angleRad) * width) / 2;
  const rimY = y + (Math.sin(angleRad) * width) / 2;
  return `${roundToHundredths(rimX)} ${roundToHundredths(rimY)}`;
}

/** Returns the start point and the arc of the half of `point` that faces `angleRad`. */
function buildCap(point: StrokePoint, angleRad: number): string {
  const radius = roundToHundredths(point.width / 2);
  const arcStart = formatRimPoint(point, angleRad - Math.PI / 2);
  const arcEnd = formatRimPoint(point, angleRad + Math.PI / 2);
  return `${arcStart}A${radius} ${radius} 0 0 1 ${arcEnd}`;
}

function buildSegment(start: StrokePoint, end: StrokePoint): string {
  const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
  return `M${buildCap(start, angleRad + Math.PI)}L${buildCap(end, angleRad)}Z`;
}

/**
 * Returns an SVG path that, when filled, is a variable-width line through `points`. Each segment
 * is a round-ended subpath with the same winding, so corners and loops fill without holes under
 * the default `nonzero` rule. A single point gives a dot.
 */
export function buildStrokeOutline(points: readonly StrokePoint[]): string {
  return points.map((point, index) => buildSegment(points[index - 1] ?? point, point)).join('');
}
