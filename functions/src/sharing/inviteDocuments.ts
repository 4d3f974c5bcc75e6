import type {Firestore} from 'firebase-admin/firestore';
import type {Invite, InviteRole} from '../../../lib/Domain/documents';
import {getCollections} from '../core/collections';
import {RequestError} from '../core/errors';
import type {OptimisticTransaction} from '../core/optimisticTransaction';
import type {CounterDraft} from '../counters/counterDraft';

/** Firestore refuses to look up IDs of this form, and no issued token has it. */
const RESERVED_ID_PATTERN = /^__.*__$/;

function createInviteError(): RequestError {
  return new RequestError(
    'invalid_invite',
    'token is unknown, expired or revoked',
  );
}

export function isInviteLive(invite: Invite, nowMs: number): boolean {
  return !invite.revoked && invite.expiresAt > nowMs;
}

/** Returns dead invites too. Throws `invalid_invite` for an unknown token. */
export async function readInvite(
  firestore: Firestore,
  token: string,
): Promise<Invite> {
  const {invites} = getCollections(firestore);
  const invite = RESERVED_ID_PATTERN.test(token)
    ? undefined
    : (await invites.doc(token).get()).data();
  if (!invite) {
    throw createInviteError();
  }
  return invite;
}

/**
 * Reads the counter and its owner, or throws `invalid_invite`. Reads the invite
 * again with the counter, so that the counter's precondition covers revocation.
 */
export async function readInvitedCounter(
  transaction: OptimisticTransaction,
  {token, counterId}: Invite,
  nowMs: number,
) {
  const {invites, counters, devices} = getCollections(transaction.firestore);
  const [invite, storedCounter] = await transaction.getAll(
    invites.doc(token),
    counters.doc(counterId),
  );
  if (
    !invite ||
    !isInviteLive(invite, nowMs) ||
    storedCounter?.deletedAt !== null
  ) {
    throw createInviteError();
  }
  const owner = await transaction.get(devices.doc(storedCounter.ownerDeviceId));
  if (owner?.deletedAt !== null) {
    throw createInviteError();
  }
  return {storedCounter, owner};
}

/** Lists the live invites for `role`, or for both roles. */
export async function listLiveInvites(
  {transaction, counter, nowMs}: CounterDraft,
  role?: InviteRole,
): Promise<Invite[]> {
  const {invites} = getCollections(transaction.firestore);
  const snapshots = await transaction.runQuery(
    invites.where('counterId', '==', counter.id).where('revoked', '==', false),
  );
  return snapshots
    .map(snapshot => snapshot.data())
    .filter(invite => isInviteLive(invite, nowMs))
    .filter(invite => role === undefined || invite.role === role);
}

export async function revokeLiveInvites(
  draft: CounterDraft,
  role?: InviteRole,
): Promise<void> {
  const {invites} = getCollections(draft.transaction.firestore);
  for (const {token} of await listLiveInvites(draft, role)) {
    draft.transaction.update(invites.doc(token), {revoked: true});
  }
}
