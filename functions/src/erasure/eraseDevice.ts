/**
 * Erases a device that has `deletedAt`. Each step is idempotent and returns false
 * once the deadline has passed; the next run starts from the first step again.
 */
import type {Query} from 'firebase-admin/firestore';
import {deleteMatches, drainQuery, type Deadline} from '../core/bulkWrites';
import {getCollections, getMembershipRef} from '../core/collections';
import type {Dependencies} from '../core/dependencies';
import {getErrorCode} from '../core/logging';
import {runOptimisticTransaction} from '../core/optimisticTransaction';
import {CounterDraft, type Actor} from '../counters/counterDraft';
import {markCounterDeleted} from '../counters/deleteCounter';
import {removeMembership} from '../sharing/membershipChanges';
import {purgeCounter} from './purgeCounter';

interface Erasure extends Dependencies {
  deviceId: string;
  deadline: Deadline;
}

const CONCURRENT_COUNTER_COUNT = 20;
const FORMER_MEMBER: Actor = {deviceId: null, displayName: null, source: 'app'};

/** `processMatch` must make its document stop matching `query`, unless the deadline passes. */
async function processMatches<Data>(
  query: Query<Data>,
  deadline: Deadline,
  processMatch: (data: Data) => Promise<unknown>,
): Promise<boolean> {
  while (!deadline.hasPassed()) {
    const {docs} = await query.limit(CONCURRENT_COUNTER_COUNT).get();
    if (docs.length === 0) {
      return true;
    }
    await Promise.all(docs.map(snapshot => processMatch(snapshot.data())));
  }
  return false;
}

/** Deletes the counter if the device owns it, and otherwise leaves it. */
function endMembership(
  {firestore, clock, deviceId}: Erasure,
  counterId: string,
): Promise<void> {
  const membershipRef = getMembershipRef(firestore, counterId, deviceId);
  return runOptimisticTransaction(firestore, async transaction => {
    const [counter, membership] = await transaction.getAll(
      getCollections(firestore).counters.doc(counterId),
      membershipRef,
    );
    if (!membership) {
      return;
    }
    if (counter?.deletedAt !== null) {
      transaction.delete(membershipRef);
      return;
    }
    const draft = new CounterDraft(transaction, counter, clock.getNowMs());
    removeMembership(draft, deviceId);
    if (membership.role === 'owner') {
      markCounterDeleted(draft);
    } else {
      draft.addEntry(FORMER_MEMBER, {action: 'leave'});
      draft.saveChanges();
    }
  });
}

function endMemberships(erasure: Erasure): Promise<boolean> {
  const {memberships} = getCollections(erasure.firestore);
  return processMatches(
    memberships.where('deviceId', '==', erasure.deviceId),
    erasure.deadline,
    ({counterId}) => endMembership(erasure, counterId),
  );
}

async function deleteAuthUser({auth, deviceId}: Erasure): Promise<boolean> {
  try {
    await auth.deleteUser(deviceId);
  } catch (error) {
    if (getErrorCode(error) !== 'auth/user-not-found') {
      throw error;
    }
  }
  return true;
}

function deleteApiKeys({firestore, deviceId, deadline}: Erasure) {
  const {apiKeys, rateLimits} = getCollections(firestore);
  return processMatches(
    apiKeys.where('deviceId', '==', deviceId),
    deadline,
    ({id}) =>
      firestore
        .batch()
        .delete(rateLimits.doc(id))
        .delete(apiKeys.doc(id))
        .commit(),
  );
}

/** A purchase stays, so that it can be restored and a refund is not forgotten. */
function unlinkPurchases({firestore, deviceId, deadline}: Erasure) {
  const {purchases} = getCollections(firestore);
  return drainQuery(
    purchases.where('deviceId', '==', deviceId),
    deadline,
    (transaction, {ref}) => transaction.update(ref, {deviceId: null}),
  );
}

function deleteOwnDocuments({firestore, deviceId, deadline}: Erasure) {
  const {groups, reminders, invites, pushMessages, secretHashes} =
    getCollections(firestore);
  return deleteMatches(
    [
      groups.where('ownerDeviceId', '==', deviceId),
      reminders.where('deviceId', '==', deviceId),
      invites.where('createdBy', '==', deviceId),
      pushMessages.where('deviceId', '==', deviceId),
      secretHashes.where('deviceId', '==', deviceId),
    ],
    deadline,
  );
}

function purgeOwnedCounters({firestore, deviceId, deadline}: Erasure) {
  const {counters} = getCollections(firestore);
  return processMatches(
    counters.where('ownerDeviceId', '==', deviceId),
    deadline,
    ({id}) => purgeCounter(firestore, id, deadline),
  );
}

function anonymizeEntries({firestore, deviceId, deadline}: Erasure) {
  const {activity} = getCollections(firestore);
  return drainQuery(
    activity.where('deviceId', '==', deviceId),
    deadline,
    (transaction, {ref}) =>
      transaction.update(ref, {deviceId: null, displayName: null}),
  );
}

/** Access ends first, and the steps of unbounded size come last. */
const ERASURE_STEPS = [
  endMemberships,
  deleteAuthUser,
  deleteApiKeys,
  unlinkPurchases,
  deleteOwnDocuments,
  purgeOwnedCounters,
  anonymizeEntries,
];

export async function eraseDevice(
  dependencies: Dependencies,
  deviceId: string,
  deadline: Deadline,
): Promise<void> {
  for (const runStep of ERASURE_STEPS) {
    if (!(await runStep({...dependencies, deviceId, deadline}))) {
      return;
    }
  }
  await getCollections(dependencies.firestore).devices.doc(deviceId).delete();
}
