/** Reads and checks a caller's access to a counter. */
import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import type {Counter, CounterType} from '../../../lib/Domain/counter';
import type {Membership, Role} from '../../../lib/Domain/documents';
import {hasRole} from '../../../lib/Domain/roles';
import {
  requireLiveDevice,
  type Caller,
  type CallerContext,
} from '../core/caller';
import {getCollections, getMembershipRef} from '../core/collections';
import {RequestError} from '../core/errors';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import type {StoredCounter, StoredDevice} from '../core/storedDocuments';
import {CounterDraft, type Actor} from './counterDraft';

export interface MemberAccess {
  device: StoredDevice;
  membership: Membership;
  storedCounter: StoredCounter;
  actor: Actor;
}

export function getAccessRefs(
  firestore: Firestore,
  deviceId: string,
  counterId: string,
) {
  const {devices, counters} = getCollections(firestore);
  return [
    devices.doc(deviceId),
    counters.doc(counterId),
    getMembershipRef(firestore, counterId, deviceId),
  ] as const;
}

export function getActor(device: StoredDevice, {source}: Caller): Actor {
  return {deviceId: device.id, displayName: device.displayName, source};
}

/** Throws `session_revoked` or `counter_removed`. */
export async function readMemberAccess(
  transaction: OptimisticTransaction,
  caller: Caller,
  counterId: string,
): Promise<MemberAccess> {
  const [storedDevice, storedCounter, membership] = await transaction.getAll(
    ...getAccessRefs(transaction.firestore, caller.deviceId, counterId),
  );
  const device = requireLiveDevice(storedDevice, caller);
  if (!membership || storedCounter?.deletedAt !== null) {
    throw new RequestError(
      'counter_removed',
      'counterId names no counter that the caller is a member of',
    );
  }
  return {device, membership, storedCounter, actor: getActor(device, caller)};
}

export function requireRole({role}: Membership, minimumRole: Role): void {
  if (!hasRole(role, minimumRole)) {
    throw new RequestError(
      'insufficient_role',
      `role must be at least ${minimumRole}, received ${role}`,
    );
  }
}

export function requireType<Type extends CounterType>(
  counter: Counter,
  type: Type,
): Extract<Counter, {type: Type}> {
  if (counter.type !== type) {
    throw new RequestError(
      'wrong_counter_type',
      `counter type must be ${type}, received ${counter.type}`,
    );
  }
  return counter as Extract<Counter, {type: Type}>;
}

interface MemberTransactionOptions {
  counterId: string;
  minimumRole: Role;
  /** Further documents to read in the same request as the counter. */
  prefetchRefs?: DocumentReference<unknown>[];
}

/** Runs `body` for a live device that has at least `minimumRole` on the counter. */
export function runMemberTransaction<Result>(
  {firestore, clock, caller}: CallerContext,
  {counterId, minimumRole, prefetchRefs = []}: MemberTransactionOptions,
  body: (draft: CounterDraft, access: MemberAccess) => Promise<Result>,
): Promise<Result> {
  return runOptimisticTransaction(firestore, async transaction => {
    await transaction.getAll(
      ...getAccessRefs(firestore, caller.deviceId, counterId),
      ...prefetchRefs,
    );
    const access = await readMemberAccess(transaction, caller, counterId);
    requireRole(access.membership, minimumRole);
    return body(
      new CounterDraft(transaction, access.storedCounter, clock.getNowMs()),
      access,
    );
  });
}
