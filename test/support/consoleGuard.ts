import {format} from 'node:util';

/** Handled by streamRecovery.ts. */
export const CORRUPT_STREAM_PATTERN =
  /Received message larger than max|Using maximum backoff delay/;

/** The emulator cancels a listen stream that it failed to frame, and the SDK reconnects by itself. */
const CANCELLED_STREAM_PATTERN =
  /GrpcConnection RPC 'Listen' stream \w+ error\. Code: (1|13) /;

let messages: string[] = [];
let expectedPatterns: RegExp[] = [];

/** Lets the current test log errors and warnings that match `pattern`. */
export function allowConsoleMessage(pattern: RegExp): void {
  expectedPatterns.push(pattern);
}

export function recordConsoleMessage(...args: unknown[]): void {
  const message = format(...args);
  if (
    !CORRUPT_STREAM_PATTERN.test(message) &&
    !CANCELLED_STREAM_PATTERN.test(message)
  ) {
    messages.push(message);
  }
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
