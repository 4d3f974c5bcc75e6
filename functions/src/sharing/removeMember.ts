import type {ParsedRequest} from '../../../lib/Domain/callables';
import type {CallerContext} from '../core/caller';
import {runMemberTransaction} from '../counters/memberAccess';
import {revokeLiveInvites} from './inviteDocuments';
import {
  deleteMemberReminders,
  getMemberActor,
  readOtherMembership,
  removeMembership,
} from './membershipChanges';

/** Revokes the live links too, since the removed member could rejoin through them. */
export async function removeMember(
  context: CallerContext,
  {counterId, deviceId}: ParsedRequest<'removeMember'>,
): Promise<void> {
  await runMemberTransaction(
    context,
    {counterId, minimumRole: 'owner'},
    async draft => {
      const membership = await readOtherMembership(draft, deviceId);
      await revokeLiveInvites(draft);
      removeMembership(draft, deviceId);
      draft.addEntry(getMemberActor(membership), {
        action: 'leave',
        detail: {kind: 'removed_by_owner'},
      });
      draft.saveChanges();
    },
  );
  await deleteMemberReminders(context.firestore, counterId, deviceId);
}
