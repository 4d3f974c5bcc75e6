import type {ParsedRequest} from '../../../lib/Domain/callables';
import type {CallerContext} from '../core/caller';
import {getCollections} from '../core/collections';
import {RequestError} from '../core/errors';
import {runMemberTransaction} from '../counters/memberAccess';
import {
  acquireCounterSlot,
  releaseCounterSlot,
  requireMemberCapacity,
} from '../counters/tierLimits';
import {revokeLiveInvites} from './inviteDocuments';
import {
  getMemberActor,
  readOtherMembership,
  setMemberRole,
} from './membershipChanges';

/** The previous owner becomes an editor. Limit errors refer to the recipient's tier. */
export function transferOwnership(
  context: CallerContext,
  {counterId, deviceId}: ParsedRequest<'transferOwnership'>,
): Promise<void> {
  const {devices} = getCollections(context.firestore);
  return runMemberTransaction(
    context,
    {counterId, minimumRole: 'owner'},
    async (draft, {device: previousOwner}) => {
      const membership = await readOtherMembership(draft, deviceId);
      const recipient = await draft.transaction.get(devices.doc(deviceId));
      if (recipient?.deletedAt !== null) {
        throw new RequestError('member_not_found', 'deviceId is being erased');
      }
      acquireCounterSlot(draft.transaction, recipient);
      requireMemberCapacity(recipient, draft.counter.memberCount);
      releaseCounterSlot(draft.transaction, previousOwner);
      await revokeLiveInvites(draft);

      draft.counter.ownerDeviceId = deviceId;
      setMemberRole(draft, deviceId, 'owner');
      setMemberRole(draft, previousOwner.id, 'editor');
      draft.addEntry(getMemberActor(membership), {
        action: 'settings',
        detail: {kind: 'became_owner'},
      });
      draft.saveChanges();
    },
  );
}
