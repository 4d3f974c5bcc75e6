import type {Firestore} from 'firebase-admin/firestore';
import type {Device, Membership, Role} from '../../../lib/Domain/documents';
import {deleteMatches} from '../core/bulkWrites';
import {getCollections, getMembershipRef} from '../core/collections';
import {createFieldError, RequestError} from '../core/errors';
import type {Actor, CounterDraft} from '../counters/counterDraft';

function getRef({transaction, counter}: CounterDraft, deviceId: string) {
  return getMembershipRef(transaction.firestore, counter.id, deviceId);
}

/** Reads the membership that an owner's request names in `deviceId`. */
export async function readOtherMembership(
  draft: CounterDraft,
  deviceId: string,
): Promise<Membership> {
  if (deviceId === draft.counter.ownerDeviceId) {
    throw createFieldError('deviceId', 'must not be the owner');
  }
  const membership = await draft.transaction.get(getRef(draft, deviceId));
  if (!membership) {
    throw new RequestError('member_not_found', 'deviceId names no member');
  }
  return membership;
}

/** Attributes an entry to the member whom an owner's action affects. */
export function getMemberActor({deviceId, displayName}: Membership): Actor {
  return {deviceId, displayName, source: 'app'};
}

export function addMembership(
  draft: CounterDraft,
  device: Device,
  role: Role,
  groupId?: string | null,
): void {
  draft.counter.memberCount += 1;
  draft.transaction.set(getRef(draft, device.id), {
    counterId: draft.counter.id,
    deviceId: device.id,
    displayName: device.displayName,
    role,
    groupId: groupId ?? null,
    isMuted: false,
    joinedAt: draft.nowMs,
  });
}

export function setMemberRole(
  draft: CounterDraft,
  deviceId: string,
  role: Role,
): void {
  draft.transaction.update(getRef(draft, deviceId), {role});
}

/** Also clears `deviceId` from the notices, where erasure could no longer find it. */
export function removeMembership(draft: CounterDraft, deviceId: string): void {
  draft.counter.memberCount -= 1;
  draft.transaction.delete(getRef(draft, deviceId));
  draft.bookkeeping.notices = draft.bookkeeping.notices.map(notice =>
    notice.actorId === deviceId ? {...notice, actorId: null} : notice,
  );
}

export async function deleteMemberReminders(
  firestore: Firestore,
  counterId: string,
  deviceId: string,
): Promise<void> {
  const {reminders} = getCollections(firestore);
  await deleteMatches([
    reminders
      .where('counterId', '==', counterId)
      .where('deviceId', '==', deviceId),
  ]);
}
