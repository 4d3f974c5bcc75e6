/** Sample data for the preview and the screenshots, created through the real callables. */
import type {Notice} from '../../functions/src/core/storedDocuments';
import {
  getEarliestDueAt,
  isUpdate,
} from '../../functions/src/notifications/noticeQueue';
import {DAY_MS} from '../../lib/Domain/durations';
import {
  addMember,
  applyDeltas,
  createCountdown,
  createDaysSinceCounter,
  createUpDownCounter,
  getRelativeDate,
  TEST_TIME_ZONE,
} from '../../test/support/counterBuilders';
import {createGroup} from '../../test/support/groupBuilders';
import {createTestDevice, type TestDevice} from '../../test/support/testDevice';
import {adminFirestore} from '../emulatorAdmin';

/** No callable can set `scheduledAt`, from which a countdown's progress ring fills. */
function backdateCountdown(counterId: string, dayCount: number) {
  return adminFirestore
    .doc(`counters/${counterId}`)
    .update({scheduledAt: Date.now() - dayCount * DAY_MS});
}

/** Drops the notices that seeding queued, which would all arrive at the first launch. */
async function dropUpdateNotices(counterId: string) {
  const counterRef = adminFirestore.doc(`counters/${counterId}`);
  const queuedNotices: Notice[] = (await counterRef.get()).get(
    'bookkeeping.notices',
  );
  const notices = queuedNotices.filter(({content}) => !isUpdate(content));
  await counterRef.update({
    'bookkeeping.notices': notices,
    'bookkeeping.dueAt': getEarliestDueAt(notices),
  });
}

async function createOwnedCounters(owner: TestDevice, timeZone: string) {
  const teamId = await createGroup(owner, 'Team', 0);
  const personalId = await createGroup(owner, 'Personal', 1);
  return {
    wedding: await createCountdown(owner, {
      name: "Mia & Jon's wedding",
      icon: 'heart',
      background: 'waves',
      targetLocalDateTime: `${getRelativeDate({days: 42}, timeZone)}T16:00`,
      timeZone,
    }),
    guests: await createUpDownCounter(owner, {
      name: 'Guests in',
      icon: 'door-open',
      min: 0,
      target: 200,
      groupId: teamId,
    }),
    coffee: await createUpDownCounter(owner, {
      name: 'Coffee bags',
      colour: 'amber',
      icon: 'mug-hot',
      startValue: 9,
      min: 0,
      groupId: teamId,
    }),
    smokeFree: await createDaysSinceCounter(owner, {
      name: 'Smoke-free',
      icon: 'seedling',
      background: 'mountains',
      startAt: getRelativeDate({days: -87}, timeZone),
      timeZone,
      groupId: personalId,
    }),
    trip: await createCountdown(owner, {
      name: 'Lisbon trip',
      colour: 'teal',
      icon: 'plane',
      background: 'city',
      targetLocalDateTime: `${getRelativeDate({days: 95}, timeZone)}T12:30`,
      timeZone: 'Europe/Lisbon',
      groupId: personalId,
    }),
    pushUps: await createUpDownCounter(owner, {
      colour: 'violet',
      icon: 'dumbbell',
      step: 10,
      target: 1000,
      groupId: personalId,
    }),
  };
}

/** Sam owns six counters. Mia edits four of them; Jon edits `guests` and views `wedding`. */
export async function createSampleCounters(timeZone = TEST_TIME_ZONE) {
  const [sam, mia, jon] = await Promise.all([
    createTestDevice({displayName: 'Sam'}),
    createTestDevice({displayName: 'Mia'}),
    createTestDevice({displayName: 'Jon'}),
  ]);
  const counterIds = await createOwnedCounters(sam, timeZone);
  const {wedding, guests, coffee, trip, pushUps} = counterIds;

  await Promise.all(
    [wedding, guests, coffee, trip].map(id => addMember(sam, id, mia)),
  );
  await addMember(sam, wedding, jon, 'viewer');
  await addMember(sam, guests, jon);
  await backdateCountdown(wedding, 110);
  await backdateCountdown(trip, 40);
  await applyDeltas(sam, pushUps, [580, 20, 10, 30]);
  await applyDeltas(mia, coffee, [-1, -1]);
  await applyDeltas(sam, guests, [140, 1, 1, 1]);
  await applyDeltas(jon, guests, [1, -1, 1, 1]);
  await applyDeltas(mia, guests, [1, 1, 1]);
  await Promise.all(Object.values(counterIds).map(dropUpdateNotices));
  return {sam, mia, jon, counterIds};
}
