import type {Query} from 'firebase-admin/firestore';
import type {DataSummary} from '../../../lib/Domain/callables';
import type {DeviceContext} from '../core/caller';
import {getCollections} from '../core/collections';

async function countMatches(query: Query<unknown>): Promise<number> {
  return (await query.count().get()).data().count;
}

export async function getDataSummary({
  firestore,
  device,
}: DeviceContext): Promise<DataSummary> {
  const {memberships, activity, groups, reminders, apiKeys} =
    getCollections(firestore);
  const {id, ownedCounterCount} = device;
  const [membershipCount, changeCount, groupCount, reminderCount, apiKeyCount] =
    await Promise.all([
      countMatches(memberships.where('deviceId', '==', id)),
      countMatches(activity.where('deviceId', '==', id)),
      countMatches(groups.where('ownerDeviceId', '==', id)),
      countMatches(reminders.where('deviceId', '==', id)),
      countMatches(
        apiKeys
          .where('deviceId', '==', id)
          .where('kind', '==', 'personal')
          .where('revokedAt', '==', null),
      ),
    ]);
  return {
    ownedCounterCount,
    joinedCounterCount: membershipCount - ownedCounterCount,
    changeCount,
    groupCount,
    reminderCount,
    apiKeyCount,
  };
}
