import type {ParsedRequest} from '../../../lib/Domain/callables';
import type {CallerContext} from '../core/caller';
import {getMembershipRef} from '../core/collections';
import {runMemberTransaction} from '../counters/memberAccess';

/** Leaves the counter document alone, since neither field affects a member's rights. */
export function updateMembership(
  context: CallerContext,
  {counterId, groupId, isMuted}: ParsedRequest<'updateMembership'>,
): Promise<void> {
  return runMemberTransaction(
    context,
    {counterId, minimumRole: 'viewer'},
    async ({transaction}, {membership}) =>
      transaction.update(
        getMembershipRef(context.firestore, counterId, membership.deviceId),
        {
          groupId: groupId === undefined ? membership.groupId : groupId,
          isMuted: isMuted ?? membership.isMuted,
        },
      ),
  );
}
