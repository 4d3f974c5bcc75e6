import type {CountdownCounter} from '../../lib/Domain/counter';
import {getEventNotificationId, type Device} from '../../lib/Domain/documents';
import {MINUTE_MS, SECOND_MS} from '../../lib/Domain/durations';
import {MAX_REMINDERS} from '../../lib/Domain/limits';
import {readCounter, readDocument, readDocuments} from '../support/admin';
import {addMember, createCountdown} from '../support/counterBuilders';
import {processNoticesAt} from '../support/notices';
import {renderApp} from '../support/renderApp';
import {pressControl, renderCounter, typeText} from '../support/counterScreen';
import {createTestDevice} from '../support/testDevice';
import type {PhoneOptions} from '../support/testPhone';
import {waitUntil} from '../support/waitUntil';

describe('acceptance check 9: a countdown passes with one notification', () => {
  async function renderLastMinute() {
    const device = await createTestDevice();
    const counterId = await createCountdown(device);
    const {targetAt} = await readCounter<CountdownCounter>(counterId);
    const phone = await renderCounter(device, counterId, {
      nowMs: targetAt - MINUTE_MS,
    });
    await waitUntil(() =>
      phone.push.scheduled.has(getEventNotificationId(counterId, targetAt)),
    );

    async function deliverServerMessage() {
      await processNoticesAt(counterId, targetAt);
      await phone.backgroundTasks.runTasks();
    }
    function reachZero() {
      phone.clock.advanceTo(targetAt + SECOND_MS);
      phone.push.fireDueTriggers(targetAt + SECOND_MS);
    }
    return {phone, counterId, deliverServerMessage, reachZero};
  }

  test('when the local trigger comes first', async () => {
    const {phone, counterId, deliverServerMessage, reachZero} =
      await renderLastMinute();

    reachZero();
    await deliverServerMessage();

    expect(await phone.screen.findByText('Event passed')).toBeVisible();
    expect(await readDocuments('pushMessages', {counterId})).toHaveLength(1);
    expect(phone.push.shown).toMatchObject([{counterId, title: 'Wedding'}]);
  });

  test('when the server message comes first', async () => {
    const {phone, counterId, deliverServerMessage, reachZero} =
      await renderLastMinute();

    await deliverServerMessage();
    expect(phone.push.shown).toHaveLength(1);
    reachZero();

    expect(await phone.screen.findByText('Event passed')).toBeVisible();
    expect(phone.push.shown).toMatchObject([{counterId, title: 'Wedding'}]);
  });
});

test('opens the counter of a notification that launched the app', async () => {
  const device = await createTestDevice();
  const counterId = await createCountdown(device);

  const phone = await renderApp({
    device,
    setUp: ({push}) => push.fireOpen(counterId),
  });

  expect(
    await phone.screen.findByRole('tab', {name: 'Activity'}),
  ).toBeVisible();
});

describe("a viewer's reminder sheet", () => {
  async function renderReminderSheet(options: PhoneOptions = {}) {
    const [owner, device] = await Promise.all([
      createTestDevice(),
      createTestDevice(),
    ]);
    const counterId = await createCountdown(owner);
    await addMember(owner, counterId, device, 'viewer');
    const phone = await renderCounter(device, counterId, options);
    await pressControl(phone, /^Remind me/);

    function waitForReminders(expected: object[]) {
      return waitUntil(async () =>
        expect(await readDocuments('reminders', {counterId})).toMatchObject(
          expected,
        ),
      );
    }
    async function addCustomReminder(dayCountText: string) {
      await pressControl(phone, 'Add another time');
      await typeText(phone, 'How long before?', dayCountText);
      await pressControl(phone, 'Add reminder');
    }
    return {phone, waitForReminders, addCustomReminder};
  }

  test('saves a preset', async () => {
    const {phone, waitForReminders} = await renderReminderSheet();

    await pressControl(phone, '1 day before', 'checkbox');

    await waitForReminders([
      {kind: 'before_event', offsetMinutes: 1440, enabled: true},
    ]);
  });

  test('removes an unchecked reminder', async () => {
    const {phone, waitForReminders} = await renderReminderSheet();
    await pressControl(phone, '1 day before', 'checkbox');
    await waitForReminders([{offsetMinutes: 1440}]);

    await phone.screen.findByRole('checkbox', {checked: true});
    await pressControl(phone, '1 day before', 'checkbox');

    await waitForReminders([]);
  });

  test('saves a custom offset', async () => {
    const {waitForReminders, addCustomReminder} = await renderReminderSheet();

    await addCustomReminder('3');

    await waitForReminders([{offsetMinutes: 3 * 1440}]);
  });

  test('refuses an offset beyond a year', async () => {
    const {phone, addCustomReminder} = await renderReminderSheet();

    await addCustomReminder('400');

    expect(
      await phone.screen.findByText('Must be from 1 to 365'),
    ).toBeVisible();
  });

  test('refuses a reminder beyond MAX_REMINDERS', async () => {
    const {phone, addCustomReminder} = await renderReminderSheet();
    for (let count = 1; count <= MAX_REMINDERS; count++) {
      await addCustomReminder(String(count));
      await waitUntil(() =>
        expect(
          phone.screen.getAllByRole('checkbox', {checked: true}),
        ).toHaveLength(count),
      );
    }

    await pressControl(phone, '1 hour before', 'checkbox');

    expect(
      await phone.screen.findByText(/can have 10 reminders/),
    ).toBeVisible();
  });

  test('saves a daily time', async () => {
    const {phone, waitForReminders} = await renderReminderSheet();
    await pressControl(phone, 'Add a daily reminder');
    await waitUntil(() => phone.dateTimePicker.openProps);

    phone.dateTimePicker.confirmValue('22:30');

    await waitForReminders([{kind: 'daily', time: '22:30'}]);
  });

  test('mutes the counter', async () => {
    const {phone} = await renderReminderSheet();
    await waitUntil(() => phone.push.scheduled.size === 1);

    await pressControl(phone, /^Mute this counter/, 'switch');

    await waitUntil(() => expect(phone.push.scheduled.size).toBe(0));
  });

  test('links to the system settings when permission is denied', async () => {
    const {phone} = await renderReminderSheet({
      notificationPermission: 'denied',
    });

    await pressControl(phone, 'Open settings');

    expect(phone.links.appSettingsOpenCount).toBe(1);
  });

  test('offers exact alarms when Android withholds them', async () => {
    const {phone} = await renderReminderSheet({
      setUp: ({push}) => (push.isExactSchedulingAllowed = false),
    });

    await pressControl(phone, 'Allow exact times');

    expect(phone.push.exactAlarmSettingsOpenCount).toBe(1);
  });
});

test('stores a Settings toggle on the device', async () => {
  const device = await createTestDevice();
  const phone = await renderApp({device});
  await pressControl(phone, 'Settings', 'tab');

  await pressControl(phone, 'Milestones', 'switch');

  await waitUntil(async () =>
    expect(
      await readDocument<Device>(`devices/${device.deviceId}`),
    ).toMatchObject({notificationSettings: {milestones: false, updates: true}}),
  );
});
