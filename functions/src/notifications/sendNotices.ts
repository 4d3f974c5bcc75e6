import type {Device, Membership} from '../../../lib/Domain/documents';
import {PAGE_SIZE} from '../core/bulkWrites';
import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/dependencies';
import type {Notice} from '../core/storedDocuments';
import {isUpdate} from './noticeQueue';
import type {PushDelivery} from './pushSender';

function isAddressedTo(notice: Notice, membership: Membership): boolean {
  return (
    !membership.isMuted &&
    membership.deviceId !== notice.actorId &&
    membership.joinedAt <= notice.occurredAt
  );
}

function acceptsNotice(device: Device, {content}: Notice): boolean {
  const {updates, milestones} = device.notificationSettings;
  return (
    device.deletedAt === null && (isUpdate(content) ? updates : milestones)
  );
}

async function sendToDevices(
  {firestore, clock, pushSender}: Dependencies,
  counterId: string,
  notice: Notice,
  deviceIds: string[],
): Promise<void> {
  const {devices} = getCollections(firestore);
  const snapshots = await firestore.getAll(
    ...deviceIds.map(id => devices.doc(id)),
  );
  const {notificationId, content} = notice;
  const createdAt = clock.getNowMs();
  const deliveries = snapshots
    .filter(snapshot => snapshot.exists)
    .map(snapshot => snapshot.data() as Device)
    .filter(device => acceptsNotice(device, notice))
    .map(({id: deviceId, pushToken}): PushDelivery => ({
      message: {notificationId, deviceId, counterId, content, createdAt},
      pushToken,
    }));
  if (deliveries.length > 0) {
    await pushSender.sendMessages(deliveries);
  }
}

/** Sends to the counter's current members, honouring muting and their settings. */
export async function sendNotices(
  dependencies: Dependencies,
  counterId: string,
  notices: Notice[],
): Promise<void> {
  const {memberships} = getCollections(dependencies.firestore);
  const {docs} = await memberships.where('counterId', '==', counterId).get();
  const members = docs.map(snapshot => snapshot.data());
  for (const notice of notices) {
    const deviceIds = members
      .filter(membership => isAddressedTo(notice, membership))
      .map(membership => membership.deviceId);
    for (let start = 0; start < deviceIds.length; start += PAGE_SIZE) {
      const page = deviceIds.slice(start, start + PAGE_SIZE);
      await sendToDevices(dependencies, counterId, notice, page);
    }
  }
}
