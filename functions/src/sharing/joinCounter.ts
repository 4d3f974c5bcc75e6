import type {
  CallableResponse,
  ParsedRequest,
} from '../../../lib/Domain/callables';
import {hasRole} from '../../../lib/Domain/roles';
import {readLiveDevice, type DeviceContext} from '../core/caller';
import {getCollections, getMembershipRef} from '../core/collections';
import {runOptimisticTransaction} from '../core/optimisticTransaction';
import {CounterDraft} from '../counters/counterDraft';
import {getActor} from '../counters/memberAccess';
import {requireMemberCapacity} from '../counters/tierLimits';
import {readInvite, readInvitedCounter} from './inviteDocuments';
import {addMembership, setMemberRole} from './membershipChanges';

/** A member who joins again keeps the higher of the two roles. */
export async function joinCounter(
  {firestore, clock, caller}: DeviceContext,
  {token}: ParsedRequest<'joinCounter'>,
): Promise<CallableResponse<'joinCounter'>> {
  const invite = await readInvite(firestore, token);
  const {counterId, role} = invite;
  await runOptimisticTransaction(firestore, async transaction => {
    const nowMs = clock.getNowMs();
    const {storedCounter, owner} = await readInvitedCounter(
      transaction,
      invite,
      nowMs,
    );
    const [device, membership] = await Promise.all([
      readLiveDevice(transaction, caller),
      transaction.get(getMembershipRef(firestore, counterId, caller.deviceId)),
    ]);
    if (membership && hasRole(membership.role, role)) {
      return;
    }

    const draft = new CounterDraft(transaction, storedCounter, nowMs);
    if (membership) {
      setMemberRole(draft, device.id, role);
    } else {
      requireMemberCapacity(owner, storedCounter.memberCount + 1);
      // An erasure or a rename that starts now would miss the new membership.
      const {devices} = getCollections(firestore);
      transaction.requireUnchanged(devices.doc(device.id));
      addMembership(draft, device, role);
      draft.addEntry(getActor(device, caller), {action: 'join'});
      draft.queueNotice({kind: 'member_joined'}, device.id);
    }
    draft.saveChanges();
  });
  return {counterId};
}
