import {createRandomString} from './random';

const TOKEN_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const TOKEN_LENGTH = 22;
const TOKEN_SOURCE = `[\\w-]{${TOKEN_LENGTH}}`;

export const INVITE_TOKEN_PATTERN = new RegExp(`^${TOKEN_SOURCE}$`);
// Messengers add a tracking query, or percent-encode the `#`.
const LINK_PATTERN = new RegExp(
  `/join/?(?:\\?[^\\s#]{0,2000})?(?:#|%23)(${TOKEN_SOURCE})(?![\\w-])`,
);
const BARE_TOKEN_PATTERN = new RegExp(`^[^\\w-]*(${TOKEN_SOURCE})[^\\w-]*$`);

/** Returns a token that ends in a letter or digit, since messengers cut trailing punctuation off links. */
export function createInviteToken(): string {
  const token = createRandomString(TOKEN_ALPHABET, TOKEN_LENGTH);
  return /[-_]$/.test(token) ? createInviteToken() : token;
}

/** The token is the fragment, which stays out of request logs and link previews. */
export function buildInviteLink(linkOrigin: string, token: string): string {
  return `${linkOrigin}/join#${token}`;
}

/** Extracts the token from an invite link inside any text, or from a bare token. */
export function parseInviteLink(text: string): string | null {
  const match = LINK_PATTERN.exec(text) ?? BARE_TOKEN_PATTERN.exec(text);
  return match?.[1] ?? null;
}
