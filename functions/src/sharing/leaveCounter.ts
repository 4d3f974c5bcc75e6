import type {ParsedRequest} from '../../../lib/Domain/callables';
import type {CallerContext} from '../core/caller';
import {RequestError} from '../core/errors';
import {runMemberTransaction} from '../counters/memberAccess';
import {deleteMemberReminders, removeMembership} from './membershipChanges';

export async function leaveCounter(
  context: CallerContext,
  {counterId}: ParsedRequest<'leaveCounter'>,
): Promise<void> {
  const {deviceId} = context.caller;
  await runMemberTransaction(
    context,
    {counterId, minimumRole: 'viewer'},
    async (draft, {membership, actor}) => {
      if (membership.role === 'owner') {
        throw new RequestError(
          'insufficient_role',
          'an owner must transfer or delete the counter instead of leaving',
        );
      }
      removeMembership(draft, deviceId);
      draft.addEntry(actor, {action: 'leave'});
      draft.saveChanges();
    },
  );
  await deleteMemberReminders(context.firestore, counterId, deviceId);
}
