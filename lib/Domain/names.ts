export type NameProblem = 'blank' | 'too_long' | 'control_character';

// C0 and C1 controls, line separators, bidirectional overrides and unpaired surrogates.
const CONTROL_PATTERN = /[\p{Cc}\p{Cs}\u2028\u2029\u202A-\u202E\u2066-\u2069]/u;
// Whitespace, format characters, lone marks and the Hangul and Braille fillers show no name.
const BLANK_PATTERN = /^[\s\p{Cf}\p{Mn}\u115F\u1160\u2800\u3164\uFFA0]*$/u;

export function normalizeName(text: string): string {
  return text.normalize('NFC').trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** `name` must be normalized. */
export function findNameProblem(
  name: string,
  maxLength: number,
): NameProblem | null {
  if (BLANK_PATTERN.test(name)) {
    return 'blank';
  }
  if (CONTROL_PATTERN.test(name)) {
    return 'control_character';
  }
  return countCodePoints(name) > maxLength ? 'too_long' : null;
}
