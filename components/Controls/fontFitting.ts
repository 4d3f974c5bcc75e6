/** Upper bounds of bold tabular glyph widths in the system fonts, in em. */
const GLYPH_WIDTH = 0.65;
const SEPARATOR_WIDTH = 0.32;
const SEPARATOR_PATTERN = /[\s.,:'’]/;

/** Returns the estimated width of `text` at font size 1. */
export function estimateTextWidth(text: string): number {
  return Array.from(text).reduce(
    (width, character) =>
      width +
      (SEPARATOR_PATTERN.test(character) ? SEPARATOR_WIDTH : GLYPH_WIDTH),
    0,
  );
}

/** Returns the largest font size, up to `maxFontSize`, at which `widthInEm` fits `maxWidth`. */
export function fitFontSize(
  widthInEm: number,
  maxWidth: number,
  maxFontSize: number,
): number {
  return Math.min(maxFontSize, Math.floor(maxWidth / widthInEm));
}
