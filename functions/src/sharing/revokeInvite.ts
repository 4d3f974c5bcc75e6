import type {ParsedRequest} from '../../../lib/Domain/callables';
import type {DeviceContext} from '../core/caller';
import {runMemberTransaction} from '../counters/memberAccess';
import {isInviteLive, readInvite, revokeLiveInvites} from './inviteDocuments';

/** Also revokes an older live link for the same role, which the app no longer shows. */
export async function revokeInvite(
  context: DeviceContext,
  {token}: ParsedRequest<'revokeInvite'>,
): Promise<void> {
  const invite = await readInvite(context.firestore, token);
  await runMemberTransaction(
    context,
    {counterId: invite.counterId, minimumRole: 'owner'},
    async draft => {
      if (isInviteLive(invite, draft.nowMs)) {
        await revokeLiveInvites(draft, invite.role);
        draft.saveChanges();
      }
    },
  );
}
