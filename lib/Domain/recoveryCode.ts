import {createRandomString} from './random';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const RECOVERY_CODE_LENGTH = 26;
const CODE_PATTERN = new RegExp(
  `^[${CROCKFORD_ALPHABET}]{${RECOVERY_CODE_LENGTH}}$`,
);

export function createRecoveryCode(): string {
  return createRandomString(CROCKFORD_ALPHABET, RECOVERY_CODE_LENGTH);
}

export function normalizeRecoveryCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015\u2212._]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Returns the normalized code, or null if `text` is not a recovery code. */
export function parseRecoveryCode(text: string): string | null {
  const code = normalizeRecoveryCode(text);
  return CODE_PATTERN.test(code) ? code : null;
}

/** Groups a normalized code as 4-4-4-4-4-6 characters. */
export function formatRecoveryCode(code: string): string {
  return code.replace(/(.{4})(?=.{4})/g, '$1-');
}
