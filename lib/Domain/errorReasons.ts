/** Values of `details.reason` in callable errors and of `error.reason` in API errors. */
export type ErrorReason =
  | 'invalid_argument'
  | 'unauthenticated'
  /** The token is valid, but its device is unregistered, erased or signed out. */
  | 'session_revoked'
  | 'invalid_recovery_code'
  | 'secret_in_use'
  /** Also the answer for a counter that does not exist or that the caller is no member of. */
  | 'counter_removed'
  | 'insufficient_role'
  | 'wrong_counter_type'
  | 'member_not_found'
  | 'version_conflict'
  /** The optimistic transaction ran out of attempts; the same request can be sent again. */
  | 'contention'
  | 'invalid_invite'
  | 'counter_limit_exceeded'
  | 'member_limit_exceeded'
  | 'api_key_limit_exceeded'
  | 'pro_required'
  | 'invalid_receipt'
  | 'purchase_pending'
  | 'purchase_refunded'
  | 'purchase_owned_elsewhere'
  | 'store_unavailable';

export interface ErrorDetails {
  reason: ErrorReason;
  /** Set for `invalid_argument`. */
  field?: string;
  /** Current counter state, set for `version_conflict`. */
  value?: number;
  version?: number;
}
