import type {Device} from '../../../lib/Domain/documents';
import {
  FREE_COUNTER_LIMIT,
  FREE_MEMBER_LIMIT,
} from '../../../lib/Domain/limits';
import {getCollections} from '../core/collections';
import {RequestError} from '../core/errors';
import type {OptimisticTransaction} from '../core/optimisticTransaction';

/** The precondition on the device document enforces the limit under concurrency. */
export function acquireCounterSlot(
  transaction: OptimisticTransaction,
  owner: Device,
): void {
  if (!owner.isPro && owner.ownedCounterCount >= FREE_COUNTER_LIMIT) {
    throw new RequestError(
      'counter_limit_exceeded',
      `a free device owns at most ${FREE_COUNTER_LIMIT} counters`,
    );
  }
  const {devices} = getCollections(transaction.firestore);
  transaction.update(devices.doc(owner.id), {
    ownedCounterCount: owner.ownedCounterCount + 1,
  });
}

export function releaseCounterSlot(
  transaction: OptimisticTransaction,
  owner: Device,
): void {
  const {devices} = getCollections(transaction.firestore);
  transaction.update(devices.doc(owner.id), {
    ownedCounterCount: owner.ownedCounterCount - 1,
  });
}

export function allowsMemberCount(owner: Device, memberCount: number): boolean {
  return owner.isPro || memberCount <= FREE_MEMBER_LIMIT;
}

export function requireMemberCapacity(
  owner: Device,
  memberCount: number,
): void {
  if (!allowsMemberCount(owner, memberCount)) {
    throw new RequestError(
      'member_limit_exceeded',
      `a free owner's counter has at most ${FREE_MEMBER_LIMIT} members`,
    );
  }
}
