import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../lib/Domain/durations';
import {readActivity} from '../../support/admin';
import {
  advanceClock,
  backdateEvent,
  NEXT_YEAR,
  pickValue,
  renderCountdown,
  saveForm,
  WEDDING_MS,
} from '../../support/countdownScreen';
import {
  addMember,
  createCountdown,
  getRelativeDate,
} from '../../support/counterBuilders';
import {
  openCounter,
  pressControl,
  renderCounter,
} from '../../support/counterScreen';
import type {RenderedPhone} from '../../support/renderApp';
import {createTestDevice} from '../../support/testDevice';
import {waitUntil} from '../../support/waitUntil';

function queryConfetti({screen}: RenderedPhone) {
  return screen.queryByTestId('confetti', {includeHiddenElements: true});
}

/** A countdown with an owner and a viewer, whose event was 12 days ago. */
async function createPassedCountdown() {
  const [owner, viewer] = await Promise.all([
    createTestDevice(),
    createTestDevice(),
  ]);
  const counterId = await createCountdown(owner);
  await addMember(owner, counterId, viewer, 'viewer');
  await backdateEvent(counterId, getRelativeDate({days: -12}));
  return {owner, viewer, counterId};
}

describe('at zero', () => {
  test('turns to Event passed by itself, with confetti and a haptic', async () => {
    const {phone} = await renderCountdown({nowMs: WEDDING_MS - HOUR_MS});

    advanceClock(phone, WEDDING_MS - 2 * SECOND_MS);

    await phone.screen.findByText('Event passed');
    await waitUntil(() => queryConfetti(phone));
    expect(phone.haptics.playedKinds).toContain('success');
  });

  test('plays no confetti when the counter is opened again', async () => {
    const {phone, counterId} = await renderCountdown({nowMs: WEDDING_MS});
    await waitUntil(() => queryConfetti(phone));

    await phone.restart();
    await openCounter(phone, counterId);

    expect(queryConfetti(phone)).toBeNull();
  });
});

describe('a phone with a wrong clock', () => {
  test('keeps counting when its clock is past the event', async () => {
    const {phone} = await renderCountdown({
      nowMs: WEDDING_MS - 10 * MINUTE_MS,
      clockSkewMs: 20 * MINUTE_MS,
    });

    expect(
      await phone.screen.findByLabelText(/^\d+ minutes to go$/),
    ).toBeOnTheScreen();
  });

  test('shows Event passed when its clock is before the event', async () => {
    const {phone} = await renderCountdown({
      nowMs: WEDDING_MS,
      clockSkewMs: -20 * MINUTE_MS,
    });

    expect(await phone.screen.findByText('Event passed')).toBeOnTheScreen();
  });
});

test('shows the time since the event', async () => {
  const {phone} = await renderCountdown({nowMs: WEDDING_MS + 2.25 * HOUR_MS});

  expect(
    phone.screen.getByText(/^2 h \d+ min ago · Today, 1:00\sPM$/),
  ).toBeOnTheScreen();
});

test('shows Today on the date of an all-day event, then Event passed', async () => {
  const {phone} = await renderCountdown({nowMs: WEDDING_MS}, {isAllDay: true});
  expect(phone.screen.getByRole('heading', {name: 'Today'})).toBeOnTheScreen();

  advanceClock(phone, Date.parse(`${NEXT_YEAR}-06-12T22:00:00Z`));

  expect(await phone.screen.findByText('Event passed')).toBeOnTheScreen();
});

test('shows the next date of a repeat for a day, then counts down to it', async () => {
  const {phone} = await renderCountdown(
    {nowMs: WEDDING_MS + HOUR_MS},
    {recurrence: 'weekly'},
  );
  expect(phone.screen.getByText(/^Next: \w+, Jun 19, /)).toBeOnTheScreen();

  advanceClock(phone, WEDDING_MS + 1.5 * DAY_MS);

  expect(await phone.screen.findByLabelText('5 days to go')).toBeOnTheScreen();
});

describe('after the event', () => {
  test('the owner can pick a new date', async () => {
    const {owner, counterId} = await createPassedCountdown();
    const phone = await renderCounter(owner, counterId);

    await pickValue(phone, 'Pick a new date', `${NEXT_YEAR}-06-12`);

    expect(await saveForm(phone)).toMatchObject({
      targetLocalDateTime: `${NEXT_YEAR}-06-12T12:00`,
    });
  });

  test('the owner can count the days since, keeping members and history', async () => {
    const {owner, counterId} = await createPassedCountdown();
    const phone = await renderCounter(owner, counterId, {
      nowMs: Date.parse(`${getRelativeDate({days: 0})}T12:00:00Z`),
    });

    await pressControl(phone, 'Count the days since');
    await pressControl(phone, 'Start counting');

    await phone.screen.findByLabelText('Wedding, 12 days');
    expect(phone.screen.getByText('Members · 2')).toBeOnTheScreen();
    expect((await readActivity(counterId)).map(({action}) => action)).toEqual([
      'create',
      'join',
      'settings',
    ]);
  });

  test('a viewer is offered neither', async () => {
    const {viewer, counterId} = await createPassedCountdown();

    const {screen} = await renderCounter(viewer, counterId);

    expect(screen.getByText('Event passed')).toBeOnTheScreen();
    expect(screen.queryByText('Pick a new date')).toBeNull();
    expect(screen.queryByText('Count the days since')).toBeNull();
  });
});
