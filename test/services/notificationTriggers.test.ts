import {getInstant, getLocalDateTime} from '../../lib/Domain/calendarDate';
import type {CountdownCounter} from '../../lib/Domain/counter';
import type {Reminder} from '../../lib/Domain/documents';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../lib/Domain/durations';
import {scheduleNotifications} from '../../lib/Services/notificationScheduler';
import {updateNotificationSettings} from '../../lib/Services/notificationSettingsService';
import {saveReminders} from '../../lib/Services/reminderService';
import {readCounter, readDocuments} from '../support/admin';
import {
  addMember,
  createCountdown,
  createDaysSinceCounter,
  createUpDownCounter,
  getRelativeDate,
  getRelativeDateTime,
} from '../support/counterBuilders';
import {startPhoneWithCounter} from '../support/headlessCounters';
import type {HeadlessPhone} from '../support/headlessPhone';
import {createTestDevice} from '../support/testDevice';
import type {PhoneOptions} from '../support/testPhone';
import {waitUntil} from '../support/waitUntil';

function listTriggers(phone: HeadlessPhone) {
  return [...phone.push.scheduled.values()].sort((a, b) => a.at - b.at);
}

/** Trigger instants on the server's clock, which the phone's differs from by the measured offset. */
function listTriggerTimes(phone: HeadlessPhone): number[] {
  const {clockOffsetMs} = phone.context.stores.preferences.getState();
  return listTriggers(phone).map(({at}) => at + clockOffsetMs);
}

async function waitForTriggerTimes(
  phone: HeadlessPhone,
  expectedTimes: number[],
) {
  await waitUntil(() => expect(listTriggerTimes(phone)).toEqual(expectedTimes));
}

async function setUpViewerOfCountdown(options: PhoneOptions = {}) {
  const [owner, device] = await Promise.all([
    createTestDevice(),
    createTestDevice(),
  ]);
  const counterId = await createCountdown(owner);
  await addMember(owner, counterId, device, 'viewer');
  const {targetAt} = await readCounter<CountdownCounter>(counterId);
  const phone = await startPhoneWithCounter(counterId, {device, ...options});
  await waitUntil(() => phone.context.stores.account.getState().device);
  return {owner, device, counterId, targetAt, phone};
}

const DAY_BEFORE = {kind: 'before_event', offsetMinutes: 1440} as const;

describe('countdown triggers', () => {
  test("follow a moved date, with the viewer's reminders", async () => {
    const {owner, counterId, targetAt, phone} = await setUpViewerOfCountdown();
    await saveReminders(phone.context, counterId, [DAY_BEFORE]);
    await waitForTriggerTimes(phone, [targetAt - DAY_MS, targetAt]);

    const targetLocalDateTime = getRelativeDateTime({days: 45});
    await owner.callFunction('updateCounter', {counterId, targetLocalDateTime});

    const movedAt = getInstant(targetLocalDateTime, 'UTC');
    await waitForTriggerTimes(phone, [movedAt - DAY_MS, movedAt]);
  });

  test.each([
    ['deleteCounter', 'owner'],
    ['leaveCounter', 'device'],
  ] as const)('are cancelled by %s', async (callableName, caller) => {
    const setup = await setUpViewerOfCountdown();
    await waitForTriggerTimes(setup.phone, [setup.targetAt]);

    await setup[caller].callFunction(callableName, {
      counterId: setup.counterId,
    });

    await waitForTriggerTimes(setup.phone, []);
  });

  test('are cancelled when the counter is muted', async () => {
    const {device, counterId, targetAt, phone} = await setUpViewerOfCountdown();
    await waitForTriggerTimes(phone, [targetAt]);

    await device.callFunction('updateMembership', {counterId, isMuted: true});

    await waitForTriggerTimes(phone, []);
  });

  test('fire 5 minutes later by a phone clock that is 5 minutes fast', async () => {
    const {targetAt, phone} = await setUpViewerOfCountdown({
      clockSkewMs: 5 * MINUTE_MS,
    });

    await waitUntil(() =>
      expect(
        listTriggers(phone).map(({at}) =>
          Math.round((at - targetAt) / MINUTE_MS),
        ),
      ).toEqual([5]),
    );
  });

  test('leave out the counter name when names are hidden', async () => {
    const {phone} = await setUpViewerOfCountdown();

    await updateNotificationSettings(phone.context, {hidesNames: true});

    await waitUntil(
      () => listTriggers(phone)[0]?.title === 'One of your counters',
    );
    expect(JSON.stringify(listTriggers(phone))).not.toContain('Wedding');
  });
});

describe('without permission', () => {
  test('stores a reminder disabled', async () => {
    const {counterId, phone} = await setUpViewerOfCountdown({
      notificationPermission: 'denied',
    });

    await saveReminders(phone.context, counterId, [DAY_BEFORE]);

    expect(
      await readDocuments<Reminder>('reminders', {counterId}),
    ).toMatchObject([{enabled: false}]);
  });

  test('schedules the stored reminder once permission is granted', async () => {
    const {counterId, targetAt, phone} = await setUpViewerOfCountdown({
      notificationPermission: 'denied',
    });
    await saveReminders(phone.context, counterId, [DAY_BEFORE]);

    phone.push.permission = 'granted';
    phone.lifecycle.resumeApp();

    await waitForTriggerTimes(phone, [targetAt - DAY_MS, targetAt]);
  });
});

describe('daily reminders', () => {
  async function setUpDailyReminder(time: string) {
    const device = await createTestDevice();
    const counterId = await createUpDownCounter(device);
    const phone = await startPhoneWithCounter(counterId, {
      device,
      locale: {timeZone: 'Europe/London'},
    });
    await saveReminders(phone.context, counterId, [{kind: 'daily', time}]);
    await waitUntil(() => listTriggers(phone).length === 50);
    return {phone, counterId};
  }

  test('notify once a day when saved twice', async () => {
    const {phone, counterId} = await setUpDailyReminder('22:30');
    const reminder = {kind: 'daily', time: '22:30'} as const;

    await saveReminders(phone.context, counterId, [reminder, reminder]);
    await scheduleNotifications(phone.context);

    expect(new Set(listTriggerTimes(phone)).size).toBe(50);
    expect(await readDocuments('reminders', {counterId})).toHaveLength(1);
  });

  test('stay at 15:00 after a move from London to New York', async () => {
    const {phone} = await setUpDailyReminder('15:00');

    phone.locale.updateSettings({timeZone: 'America/New_York'});
    phone.lifecycle.resumeApp();
    await scheduleNotifications(phone.context);

    await waitUntil(() => {
      const times = listTriggerTimes(phone).map(at =>
        getLocalDateTime(at, 'America/New_York').slice(11),
      );
      expect(new Set(times)).toEqual(new Set(['15:00']));
    });
  });
});

describe('streak milestones', () => {
  let milestoneDate: string;

  beforeEach(() => {
    milestoneDate = getRelativeDate({days: 5});
  });

  async function setUpStreakIn(timeZone: string) {
    const device = await createTestDevice();
    const counterId = await createDaysSinceCounter(device, {
      startAt: getRelativeDate({days: -25}),
    });
    const phone = await startPhoneWithCounter(counterId, {
      device,
      locale: {timeZone},
    });
    await waitUntil(
      () => listTriggers(phone)[0]?.body === 'Milestone reached: 30 days!',
    );
    return phone;
  }

  async function travelTo(
    phone: HeadlessPhone,
    timeZone: string,
    nowMs: number,
  ) {
    phone.clock.advanceTo(nowMs);
    phone.locale.updateSettings({timeZone});
    phone.lifecycle.resumeApp();
    await scheduleNotifications(phone.context);
  }

  test('notify once for day 30 in Singapore and then in San Francisco', async () => {
    const phone = await setUpStreakIn('Asia/Singapore');
    const singaporeNoon = getInstant(
      `${milestoneDate}T12:00`,
      'Asia/Singapore',
    );
    phone.push.fireDueTriggers(singaporeNoon);

    await travelTo(phone, 'America/Los_Angeles', singaporeNoon);
    phone.push.fireDueTriggers(singaporeNoon + 2 * DAY_MS);

    expect(phone.push.shown).toHaveLength(1);
  });

  test('notify on arrival when a flight east skips 09:00', async () => {
    const phone = await setUpStreakIn('America/Los_Angeles');

    await travelTo(
      phone,
      'Europe/London',
      getInstant(`${milestoneDate}T09:00`, 'Europe/London') + HOUR_MS,
    );

    expect(phone.push.shown).toMatchObject([
      {body: 'Milestone reached: 30 days!'},
    ]);
  });

  test('skip those behind a streak that started 400 days ago', async () => {
    const device = await createTestDevice();
    const counterId = await createDaysSinceCounter(device, {
      startAt: getRelativeDate({days: -400}),
    });
    const phone = await startPhoneWithCounter(counterId, {device});

    await waitUntil(
      () =>
        listTriggers(phone)[0]?.body === '2 years today. Happy anniversary!',
    );

    expect(phone.push.shown).toEqual([]);
  });
});
