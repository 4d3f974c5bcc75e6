/** SVG path builders. Every closed shape winds clockwise, so overlaps within one path merge. */

export interface Layer {
  path: string;
  fill: string;
  opacity: number;
}

export interface Canvas {
  width: number;
  height: number;
  /** Length that shapes scale with, so that they keep their proportions at any aspect ratio. */
  unit: number;
}

export type Point = [x: number, y: number];

export function createShadow(path: string, opacity: number): Layer {
  return {path, fill: '#000000', opacity};
}

export function createHighlight(path: string, opacity: number): Layer {
  return {path, fill: '#FFFFFF', opacity};
}

export function createRange(count: number): number[] {
  return Array.from({length: Math.ceil(count)}, (_, index) => index);
}

export function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns the point at `distance` from `origin`, at `angle` radians clockwise from the right. */
export function offsetPoint(
  [x, y]: Point,
  angle: number,
  distance: number,
): Point {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

export function drawPolygon(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}Z`;
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  return drawPolygon([
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ]);
}

export function drawCircle([x, y]: Point, radius: number): string {
  const arc = `A${formatPoint([radius, radius])} 0 0 1 `;
  const left = formatPoint([x - radius, y]);
  return `M${left}${arc}${formatPoint([x + radius, y])}${arc}${left}Z`;
}

/** Fills the area between `outline`, which runs from left to right, and the bottom edge. */
export function drawSilhouette(
  outline: Point[],
  {width, height}: Canvas,
): string {
  return drawPolygon([...outline, [width, height], [0, height]]);
}
