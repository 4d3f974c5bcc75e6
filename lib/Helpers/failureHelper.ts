import type {FailureReason} from '../Apis/apiError';
import {
  FREE_COUNTER_LIMIT,
  FREE_MEMBER_LIMIT,
  MAX_API_KEYS,
} from '../Domain/limits';

const FAILURE_MESSAGES: Record<FailureReason, string> = {
  offline: "You're offline. Connect and try again.",
  unreachable: "Can't reach Countalong. Check your connection and try again.",
  unauthenticated:
    "Can't reach Countalong. Check your connection and try again.",
  sign_in_refused: "Can't start, try again",
  sign_up_limit_exceeded:
    'Too many people have just joined from this network. Switch to mobile data and try again.',
  keychain_unavailable:
    "Can't use this phone's secure storage. Unlock it and try again.",
  session_revoked: 'This phone was signed out.',
  invalid_recovery_code: "That code doesn't match. It may have been replaced.",
  secret_in_use: "Couldn't create a code. Try again.",
  invalid_argument: "That value isn't allowed for this counter.",
  counter_removed: 'Counter removed',
  insufficient_role: "Your role on this counter doesn't allow that.",
  wrong_counter_type: "This kind of counter can't do that.",
  member_not_found: 'That person is no longer a member.',
  version_conflict: 'The counter has changed since.',
  contention: 'This counter is busy. Try again.',
  invalid_invite: 'Invite expired or revoked',
  counter_limit_exceeded: `The free plan has room for ${FREE_COUNTER_LIMIT} counters.`,
  member_limit_exceeded: `The free plan has room for ${FREE_MEMBER_LIMIT} members on a counter.`,
  api_key_limit_exceeded: `You have ${MAX_API_KEYS} keys. Revoke one first.`,
  pro_required: 'That needs Countalong Pro.',
  invalid_receipt: "The store couldn't confirm this purchase.",
  purchase_pending: 'Your purchase is waiting for approval.',
  purchase_refunded: 'This purchase was refunded.',
  purchase_owned_elsewhere:
    'This purchase is in use elsewhere. Restore it to move it here.',
  store_unavailable: "Can't reach the store. Try again later.",
};

export const FILE_FAILURE_MESSAGE = "Couldn't create the file. Try again.";

export function getFailureMessage(reason: FailureReason): string {
  return FAILURE_MESSAGES[reason];
}
