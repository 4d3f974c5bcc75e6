import {createRange, type Canvas, type Point} from './shapes';

/** Returns a number from 0 to 1 that looks random and depends only on the arguments. */
export function getNoise(index: number, channel: number): number {
  const wave = Math.sin(index * 12.9898 + channel * 78.233 + 1) * 43758.5453;
  return wave - Math.floor(wave);
}

/** Returns one point in each square of side `spacing`, at an irregular position within it. */
export function scatterPoints(
  {width, height}: Canvas,
  spacing: number,
  channel: number,
): Point[] {
  return createRange(height / spacing).flatMap(row =>
    createRange(width / spacing).map<Point>(column => [
      (column + 0.1 + 0.8 * getNoise(row * 31 + column, channel)) * spacing,
      (row + 0.1 + 0.8 * getNoise(row * 31 + column, channel + 1)) * spacing,
    ]),
  );
}
