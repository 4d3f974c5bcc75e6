/** Returns a number from 0 to 1 that looks random and depends only on the arguments. */
export function getNoise(index: number, channel: number): number {
  const wave = Math.sin(index * 12.9898 + channel * 78.233 + 1) * 43758.5453;
  return wave - Math.floor(wave);
}
