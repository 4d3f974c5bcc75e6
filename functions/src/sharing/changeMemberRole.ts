import type {ParsedRequest} from '../../../lib/Domain/callables';
import type {CallerContext} from '../core/caller';
import {runMemberTransaction} from '../counters/memberAccess';
import {revokeLiveInvites} from './inviteDocuments';
import {readOtherMembership, setMemberRole} from './membershipChanges';

/** Lowering a role revokes the editor links, through which the member could raise it again. */
export function changeMemberRole(
  context: CallerContext,
  {counterId, deviceId, role}: ParsedRequest<'changeMemberRole'>,
): Promise<void> {
  return runMemberTransaction(
    context,
    {counterId, minimumRole: 'owner'},
    async draft => {
      const membership = await readOtherMembership(draft, deviceId);
      if (membership.role === role) {
        return;
      }
      if (role === 'viewer') {
        await revokeLiveInvites(draft, 'editor');
      }
      setMemberRole(draft, deviceId, role);
      draft.saveChanges();
    },
  );
}
