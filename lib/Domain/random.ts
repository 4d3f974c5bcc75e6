import {bytesToHex, randomBytes} from '@noble/hashes/utils.js';

/** `alphabet.length` must divide 256, or the result is biased. */
export function createRandomString(alphabet: string, length: number): string {
  return Array.from(randomBytes(length), byte =>
    alphabet.charAt(byte % alphabet.length),
  ).join('');
}

/** Returns a version 4 UUID. */
export function createUuid(): string {
  const hex = bytesToHex(randomBytes(16));
  const variant = createRandomString('89ab', 1);
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `4${hex.slice(13, 16)}`,
    `${variant}${hex.slice(17, 20)}`,
    hex.slice(20),
  ].join('-');
}
