const COUNTER_LINK_PATTERN =
  /^countalong:\/\/counter\/([A-Za-z0-9-]{1,128})\/?$/;

/** Extracts the counter ID from the link that widgets and shortcuts open. */
export function parseCounterLink(url: string): string | null {
  return COUNTER_LINK_PATTERN.exec(url)?.[1] ?? null;
}
