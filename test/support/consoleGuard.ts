import {format} from 'node:util';

let messages: string[] = [];
let expectedPatterns: RegExp[] = [];

/** Lets the current test log errors and warnings that match `pattern`. */
export function allowConsoleMessage(pattern: RegExp): void {
  expectedPatterns.push(pattern);
}

export function recordConsoleMessage(...args: unknown[]): void {
  messages.push(format(...args));
}

/** Throws if an error or warning was recorded that no `allowConsoleMessage` call covers. */
export function assertConsoleIsClean(): void {
  const unexpectedMessages = messages.filter(
    message => !expectedPatterns.some(pattern => pattern.test(message)),
  );
  messages = [];
  expectedPatterns = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${[...new Set(unexpectedMessages)].join('\n\n')}`,
    );
  }
}
