import ICAL from 'ical.js';
import {DAY_MS, HOUR_MS, SECOND_MS} from '../../../lib/Domain/durations';
import {
  advanceClock,
  renderCountdown,
  WEDDING_MS,
} from '../../support/countdownScreen';
import {createUpDownCounter} from '../../support/counterBuilders';
import {openCounter, pressControl} from '../../support/counterScreen';
import {waitUntil} from '../../support/waitUntil';

/** 18:30 UTC, 43 midnights before the event. */
const FAR_MS = WEDDING_MS - 42 * DAY_MS - 18.5 * HOUR_MS;

test('shows days and hours for an event beyond the 24.8-day limit of setTimeout', async () => {
  const {phone} = await renderCountdown({nowMs: FAR_MS});
  const readSeconds = () =>
    phone.screen.getByLabelText(/^\d\d seconds?$/).props['aria-label'];
  const initialSeconds = readSeconds();

  await waitUntil(() => readSeconds() !== initialSeconds);

  expect(phone.screen.getByLabelText('42 days to go')).toBeOnTheScreen();
  expect(phone.screen.getByLabelText('18 hours')).toBeOnTheScreen();
  expect(phone.screen.queryByText('Event passed')).toBeNull();
});

test('remembers the chosen unit after a restart', async () => {
  const {phone, counterId} = await renderCountdown({nowMs: FAR_MS});
  await pressControl(phone, 'Sleeps', 'tab');
  await phone.screen.findByLabelText('43 sleeps to go');

  await phone.restart();
  await openCounter(phone, counterId);

  expect(phone.screen.getByLabelText('43 sleeps to go')).toBeOnTheScreen();
});

test("shows the viewer's time and the event's own time", async () => {
  const {phone} = await renderCountdown({
    nowMs: FAR_MS,
    locale: {
      languageTag: 'en-GB',
      uses24HourClock: true,
      timeZone: 'America/New_York',
    },
  });

  expect(phone.screen.getByText(/12 Jun, 09:00$/)).toBeOnTheScreen();
  expect(
    phone.screen.getByText('15:00 in Rome, where it happens'),
  ).toBeOnTheScreen();
});

test('shares a calendar file of the event', async () => {
  const {phone} = await renderCountdown();

  await pressControl(phone, 'Add to calendar');

  const file = await waitUntil(() => phone.shareSheet.sharedFiles[0] ?? null);
  const calendar = new ICAL.Component(ICAL.parse(file.content));
  const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent')!);
  expect(file).toMatchObject({
    fileName: 'Wedding.ics',
    mimeType: 'text/calendar',
  });
  expect(event.startDate.toUnixTime() * SECOND_MS).toBe(WEDDING_MS);
});

describe('full screen', () => {
  test('keeps the screen awake until it closes', async () => {
    const {phone} = await renderCountdown();

    await pressControl(phone, 'Full screen');
    await waitUntil(() => expect(phone.keepAwake.isEnabled).toBe(true));
    await pressControl(phone, 'Close full screen');

    await waitUntil(() => expect(phone.keepAwake.isEnabled).toBe(false));
  });

  test('celebrates once at zero', async () => {
    const {phone} = await renderCountdown({nowMs: WEDDING_MS - HOUR_MS / 2});
    await pressControl(phone, 'Watch in full screen');
    await phone.screen.findByLabelText('Close full screen');

    advanceClock(phone, WEDDING_MS);
    await phone.screen.findByText('Event passed');
    await waitUntil(() => phone.haptics.playedKinds.includes('success'));
    await pressControl(phone, 'Close full screen');

    await phone.screen.findByText('Pick a new date');
    expect(
      phone.haptics.playedKinds.filter(kind => kind === 'success'),
    ).toHaveLength(1);
  });

  test('leaves a screen above it open when the counter is deleted', async () => {
    const {phone, owner, counterId} = await renderCountdown();
    const otherId = await createUpDownCounter(owner);
    await pressControl(phone, 'Full screen');
    await phone.screen.findByLabelText('Close full screen');
    phone.links.fireUrl(`countalong://counter/${otherId}`);
    await phone.screen.findByTestId('counter-value');

    await owner.callFunction('deleteCounter', {counterId});
    await phone.screen.findByText('Counter removed', {
      includeHiddenElements: true,
    });

    expect(phone.screen.getByTestId('counter-value')).toBeOnTheScreen();
  });

  test('closes when the counter is deleted', async () => {
    const {phone, owner, counterId} = await renderCountdown();
    await pressControl(phone, 'Full screen');
    await phone.screen.findByLabelText('Close full screen');

    await owner.callFunction('deleteCounter', {counterId});

    await waitUntil(() => expect(phone.keepAwake.isEnabled).toBe(false));
    expect(await phone.screen.findAllByText('Counter removed')).not.toEqual([]);
  });
});
