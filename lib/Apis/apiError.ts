import type {ErrorDetails, ErrorReason} from '../Domain/errorReasons';

export type FailureReason =
  | ErrorReason
  /** The phone has no connection, so the request was not sent. */
  | 'offline'
  /** No usable response arrived. The server may have applied the request. */
  | 'unreachable'
  /** Firebase Auth limited sign-ups from this IP address. */
  | 'sign_up_limit_exceeded'
  | 'sign_in_refused'
  | 'keychain_unavailable';

export class ApiError extends Error {
  constructor(
    readonly reason: FailureReason,
    message: string,
    readonly details: Omit<ErrorDetails, 'reason'> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function getFailureReason(error: unknown): FailureReason {
  return error instanceof ApiError ? error.reason : 'unreachable';
}
