import type {
  CallableResponse,
  ParsedRequest,
} from '../../../lib/Domain/callables';
import {DAY_MS} from '../../../lib/Domain/durations';
import {createInviteToken} from '../../../lib/Domain/inviteLink';
import {
  INVITE_LIFETIME_DAYS,
  INVITE_RENEWAL_DAYS,
} from '../../../lib/Domain/limits';
import type {CallerContext} from '../core/caller';
import {getCollections} from '../core/collections';
import {runMemberTransaction} from '../counters/memberAccess';
import {listLiveInvites} from './inviteDocuments';

export function createInvite(
  context: CallerContext,
  {counterId, role}: ParsedRequest<'createInvite'>,
): Promise<CallableResponse<'createInvite'>> {
  return runMemberTransaction(
    context,
    {counterId, minimumRole: 'owner'},
    async (draft, {device}) => {
      let invite = (await listLiveInvites(draft, role)).find(
        ({expiresAt}) =>
          expiresAt - draft.nowMs >= INVITE_RENEWAL_DAYS * DAY_MS,
      );
      if (!invite) {
        invite = {
          token: createInviteToken(),
          counterId,
          role,
          createdBy: device.id,
          revoked: false,
          expiresAt: draft.nowMs + INVITE_LIFETIME_DAYS * DAY_MS,
        };
        const {invites} = getCollections(context.firestore);
        draft.transaction.set(invites.doc(invite.token), invite);
        draft.saveChanges();
      }
      return {token: invite.token, expiresAt: invite.expiresAt};
    },
  );
}
