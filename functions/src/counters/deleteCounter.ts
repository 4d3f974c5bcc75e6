import type {Firestore} from 'firebase-admin/firestore';
import type {ParsedRequest} from '../../../lib/Domain/callables';
import {deleteMatches} from '../core/bulkWrites';
import type {CallerContext} from '../core/caller';
import {getCollections} from '../core/collections';
import type {CounterDraft} from './counterDraft';
import {runMemberTransaction} from './memberAccess';
import {releaseCounterSlot} from './tierLimits';

export function markCounterDeleted(draft: CounterDraft): void {
  draft.counter.deletedAt = draft.nowMs;
  draft.bookkeeping.notices = [];
  draft.saveChanges();
}

/** Deletes the documents that tie devices to a deleted counter, and so their read access. */
export async function detachMembers(
  firestore: Firestore,
  counterId: string,
): Promise<void> {
  const {memberships, invites, reminders} = getCollections(firestore);
  await deleteMatches([
    memberships.where('counterId', '==', counterId),
    invites.where('counterId', '==', counterId),
    reminders.where('counterId', '==', counterId),
  ]);
}

/** Keeps the counter and its log until `purgeExpiredData` removes them. */
export async function deleteCounter(
  context: CallerContext,
  {counterId}: ParsedRequest<'deleteCounter'>,
): Promise<void> {
  await runMemberTransaction(
    context,
    {counterId, minimumRole: 'owner'},
    async (draft, {device}) => {
      releaseCounterSlot(draft.transaction, device);
      markCounterDeleted(draft);
    },
  );
  await detachMembers(context.firestore, counterId);
}
