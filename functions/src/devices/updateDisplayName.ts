import type {Firestore} from 'firebase-admin/firestore';
import type {ParsedRequest} from '../../../lib/Domain/callables';
import {readLiveDevice, type Caller, type CallerContext} from '../core/caller';
import {getCollections} from '../core/collections';
import {runOptimisticTransaction} from '../core/optimisticTransaction';

function copyNameToMemberships(firestore: Firestore, caller: Caller) {
  const {devices, memberships} = getCollections(firestore);
  return runOptimisticTransaction(firestore, async transaction => {
    const {id, displayName} = await readLiveDevice(transaction, caller);
    const snapshots = await transaction.runQuery(
      memberships.where('deviceId', '==', id),
    );
    snapshots.forEach(({ref}) => transaction.update(ref, {displayName}));
    transaction.requireUnchanged(devices.doc(id));
  });
}

/** Activity entries keep the name that they were logged with. */
export async function updateDisplayName(
  {firestore, caller}: CallerContext,
  {displayName}: ParsedRequest<'updateDisplayName'>,
): Promise<void> {
  const {devices} = getCollections(firestore);
  await runOptimisticTransaction(firestore, async transaction => {
    const {id} = await readLiveDevice(transaction, caller);
    transaction.update(devices.doc(id), {displayName});
  });
  // Runs after the commit, so that it finds a membership created meanwhile.
  await copyNameToMemberships(firestore, caller);
}
