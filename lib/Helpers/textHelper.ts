// Hermes has no Intl.Segmenter. Matches a flag, or one code point with its
// combining marks, skin tone, tag characters and zero-width-joiner sequence.
const FIRST_GRAPHEME_PATTERN =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*)/u;

/** Returns the first user-perceived character of `name`, in upper case. */
export function getInitial(name: string): string {
  return FIRST_GRAPHEME_PATTERN.exec(name.trim())?.[0].toUpperCase() ?? '';
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Replaces each space with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

/** Removes case and accents, for comparison. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

/** Returns whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every(word => foldedText.includes(word));
}
