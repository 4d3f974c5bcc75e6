export interface CrashReporter {
  /** Sends the error's class and stack frames, never its message. */
  reportError(error: unknown): void;
}
