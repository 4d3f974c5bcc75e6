import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';
import type {ErrorDetails, ErrorReason} from '../../../lib/Domain/errorReasons';

const ERROR_CODES: Record<ErrorReason, FunctionsErrorCode> = {
  invalid_argument: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  session_revoked: 'unauthenticated',
  invalid_recovery_code: 'not-found',
  secret_in_use: 'already-exists',
  counter_removed: 'not-found',
  insufficient_role: 'permission-denied',
  wrong_counter_type: 'failed-precondition',
  member_not_found: 'not-found',
  version_conflict: 'aborted',
  contention: 'unavailable',
  invalid_invite: 'not-found',
  counter_limit_exceeded: 'resource-exhausted',
  member_limit_exceeded: 'resource-exhausted',
  api_key_limit_exceeded: 'resource-exhausted',
  pro_required: 'permission-denied',
  invalid_receipt: 'invalid-argument',
  purchase_pending: 'failed-precondition',
  purchase_refunded: 'failed-precondition',
  purchase_owned_elsewhere: 'already-exists',
  store_unavailable: 'unavailable',
};

/** An expected refusal, which is sent to the caller and never logged. */
export class RequestError extends HttpsError {
  override readonly details: ErrorDetails;

  constructor(
    reason: ErrorReason,
    message: string,
    details: Omit<ErrorDetails, 'reason'> = {},
  ) {
    super(ERROR_CODES[reason], message);
    this.details = {...details, reason};
  }
}

/** `problem` completes the sentence "<field> …". */
export function createFieldError(field: string, problem: string): RequestError {
  return new RequestError('invalid_argument', `${field} ${problem}`, {field});
}
