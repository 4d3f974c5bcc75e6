export interface Logger {
  error(event: string, fields: object): void;
}

/**
 * Logs an error's class, code and stack frames. The message is left out, since
 * Firestore and Auth messages contain document paths with IDs and tokens.
 */
export function logError(logger: Logger, event: string, error: unknown): void {
  if (!(error instanceof Error)) {
    logger.error(event, {errorClass: typeof error});
    return;
  }
  logger.error(event, {
    errorClass: error.name,
    code: getErrorCode(error),
    frames: error.stack?.replace(error.message, '').match(/^\s+at .+$/gm),
  });
}

/** Returns the gRPC status of a Firestore error or the code of an Auth error. */
export function getErrorCode(error: unknown): unknown {
  return (error as {code?: unknown} | null)?.code;
}
