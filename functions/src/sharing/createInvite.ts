import type {
  CallableResponse,
  ParsedRequest,
} from '../../../lib/Domain/callables';
import {DAY_MS} from '../../../lib/Domain/durations';
import {createInviteToken} from '../../../lib/Domain/inviteLink';
import {INVITE_LIFETIME_DAYS} from '../../../lib/Domain/limits';
import type {CallerContext} from '../core/caller';
import {getCollections} from '../core/collections';
import {runMemberTransaction} from '../counters/memberAccess';
import {listLiveInvites} from './inviteDocuments';

/** Reusing longer-lived links bounds the live invites at two per counter and role. */
const MIN_REUSED_LIFETIME_MS = 7 * DAY_MS;

export function createInvite(
  context: CallerContext,
  {counterId, role}: ParsedRequest<'createInvite'>,
): Promise<CallableResponse<'createInvite'>> {
  return runMemberTransaction(
    context,
    {counterId, minimumRole: 'owner'},
    async (draft, {device}) => {
      let invite = (await listLiveInvites(draft, role)).find(
        ({expiresAt}) => expiresAt - draft.nowMs >= MIN_REUSED_LIFETIME_MS,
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
