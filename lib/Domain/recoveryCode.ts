import {createRandomString} from './random';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const RECOVERY_CODE_LENGTH = 26;
const INVALID_CHARACTER_PATTERN = new RegExp(`[^${CROCKFORD_ALPHABET}]`, 'u');
// Keyboards and note apps turn hyphens into dashes and insert invisible format characters.
const SEPARATOR_PATTERN = /[\s\p{Cf}\-\u2010-\u2015\u2212._]/gu;
const FORMATTED_CODE_PATTERN = /\b(?:[0-9A-Z]{4}-){5}[0-9A-Z]{6}\b/i;

export type RecoveryCodeProblem =
  | {kind: 'invalid_character'; character: string}
  | {kind: 'wrong_length'; length: number};

export function createRecoveryCode(): string {
  return createRandomString(CROCKFORD_ALPHABET, RECOVERY_CODE_LENGTH);
}

/** Also extracts a formatted code from surrounding text, such as a pasted note. */
export function normalizeRecoveryCode(text: string): string {
  return (FORMATTED_CODE_PATTERN.exec(text)?.[0] ?? text)
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATOR_PATTERN, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** `code` must be normalized. */
export function findRecoveryCodeProblem(
  code: string,
): RecoveryCodeProblem | null {
  const character = INVALID_CHARACTER_PATTERN.exec(code)?.[0];
  if (character) {
    return {kind: 'invalid_character', character};
  }
  return code.length === RECOVERY_CODE_LENGTH
    ? null
    : {kind: 'wrong_length', length: code.length};
}

/** Returns the normalized code, or null if `text` is not a recovery code. */
export function parseRecoveryCode(text: string): string | null {
  const code = normalizeRecoveryCode(text);
  return findRecoveryCodeProblem(code) ? null : code;
}

/** Groups a normalized code as 4-4-4-4-4-6 characters. */
export function formatRecoveryCode(code: string): string {
  return code.replace(/(.{4})(?=.{4})/g, '$1-');
}
