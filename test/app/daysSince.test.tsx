import type {DaysSinceCounter, Streak} from '../../lib/Domain/counter';
import {DAY_MS} from '../../lib/Domain/durations';
import {MAX_MILESTONES} from '../../lib/Domain/limits';
import {readCounter, readDocument} from '../support/admin';
import {
  addMember,
  createDaysSinceCounter,
  getRelativeDate,
} from '../support/counterBuilders';
import {
  pressControl,
  renderCounter,
  renderDaysSinceCounter,
  typeText,
  undoSentOperation,
} from '../support/counterScreen';
import type {RenderedPhone} from '../support/renderApp';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

async function resetStreak(phone: RenderedPhone) {
  await pressControl(phone, 'Reset streak');
  await pressControl(phone, 'Reset');
}

function waitForStoredBest(counterId: string, expectedBest: number) {
  return waitUntil(async () => {
    const streak = await readDocument<Streak>(`streaks/${counterId}`);
    expect(streak?.best).toBe(expectedBest);
  });
}

function waitForStoredMilestones(counterId: string, expectedDays: number[]) {
  return waitUntil(async () => {
    const {milestones} = await readCounter<DaysSinceCounter>(counterId);
    expect(milestones).toEqual(expectedDays);
  });
}

test('acceptance check 8: resetting a 12-day streak gives 0 days and a best of 12', async () => {
  const {phone, counterId} = await renderDaysSinceCounter();
  await phone.screen.findByLabelText('12 current streak');

  await resetStreak(phone);

  await waitForStoredBest(counterId, 12);
  await phone.screen.findByText('You reset the streak');
  expect(
    await phone.screen.findByLabelText('No sugar, 0 days'),
  ).toBeOnTheScreen();
  expect(
    await phone.screen.findByLabelText('12 best streak'),
  ).toBeOnTheScreen();
});

test('declining the confirmation keeps the streak', async () => {
  const {phone} = await renderDaysSinceCounter();
  await pressControl(phone, 'Reset streak');

  await pressControl(phone, 'Keep going');

  expect(
    await phone.screen.findByLabelText('12 current streak'),
  ).toBeOnTheScreen();
  expect(phone.network.countCalls('resetCounter')).toBe(0);
});

test('a backdated reset starts the new streak on the picked day', async () => {
  const {phone, counterId} = await renderDaysSinceCounter();
  await pressControl(phone, 'Reset streak');
  await pressControl(phone, 'Start again from, Today');
  await waitUntil(() => phone.dateTimePicker.openProps);
  phone.dateTimePicker.confirmValue(getRelativeDate({days: -3}));
  await phone.screen.findByText(/This streak ends at 9 days/);

  await pressControl(phone, 'Reset');

  await waitForStoredBest(counterId, 9);
  expect(
    await phone.screen.findByLabelText('3 current streak'),
  ).toBeOnTheScreen();
});

test('Undo restores the streak', async () => {
  const {phone, counterId} = await renderDaysSinceCounter();
  await resetStreak(phone);

  await undoSentOperation(phone, counterId, 'resetCounter');

  await waitForStoredBest(counterId, 0);
  expect(
    await phone.screen.findByLabelText('12 current streak'),
  ).toBeOnTheScreen();
});

test('a finished streak is listed under Past streaks', async () => {
  const {phone} = await renderDaysSinceCounter();
  await resetStreak(phone);

  await pressControl(phone, 'Past streaks, 1');

  expect(await phone.screen.findByText('12 days')).toBeOnTheScreen();
});

test('the day count advances when the app resumes after midnight', async () => {
  const {phone} = await renderDaysSinceCounter();

  phone.clock.advanceBy(DAY_MS);
  phone.lifecycle.resumeApp();

  expect(
    await phone.screen.findByLabelText('13 current streak'),
  ).toBeOnTheScreen();
});

test('the track and the tiles lead to the next milestone', async () => {
  const {phone} = await renderDaysSinceCounter({
    startAt: getRelativeDate({days: -87}),
  });

  expect(phone.screen.getByLabelText('30 days, reached')).toBeOnTheScreen();
  expect(phone.screen.getByLabelText(/^100 days, on /)).toBeOnTheScreen();
  expect(phone.screen.getByLabelText('13 days to 100')).toBeOnTheScreen();
});

test('the breakdown shows years, months and days', async () => {
  const owner = await createTestDevice();
  const counterId = await createDaysSinceCounter(owner, {
    startAt: '2020-01-10',
  });

  const {screen} = await renderCounter(owner, counterId, {
    nowMs: Date.parse('2022-04-11T12:00Z'),
  });

  expect(screen.getByText('2 years, 3 months, 1 day')).toBeOnTheScreen();
});

test('confetti plays on a milestone day', async () => {
  const {phone} = await renderDaysSinceCounter({milestones: [12]});

  expect(
    await phone.screen.findByTestId('confetti', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('a viewer can neither reset nor edit milestones', async () => {
  const [owner, viewer] = [await createTestDevice(), await createTestDevice()];
  const counterId = await createDaysSinceCounter(owner);
  await addMember(owner, counterId, viewer, 'viewer');

  const {screen} = await renderCounter(viewer, counterId);

  expect(screen.queryByText('Reset streak')).toBeNull();
  expect(screen.queryByText('Edit milestones')).toBeNull();
});

describe('editing milestones', () => {
  async function openEditor(milestones = [7, 100]) {
    const rendered = await renderDaysSinceCounter({milestones});
    await pressControl(rendered.phone, 'Edit milestones');
    return rendered;
  }

  test('saves additions and removals', async () => {
    const {phone, counterId} = await openEditor();
    await typeText(phone, 'New milestone in days', '50');
    await pressControl(phone, 'Add milestone');
    await phone.screen.findByText('50 days');
    await pressControl(phone, 'Remove 7 days');
    await waitUntil(() => phone.screen.queryByText('7 days') === null);

    await pressControl(phone, 'Save');

    await waitForStoredMilestones(counterId, [50, 100]);
  });

  test('saves a number that is typed but not added', async () => {
    const {phone, counterId} = await openEditor();
    await typeText(phone, 'New milestone in days', '7');
    await typeText(phone, 'New milestone in days', '75');

    await pressControl(phone, 'Save');

    await waitForStoredMilestones(counterId, [7, 75, 100]);
  });

  test('refuses a duplicate', async () => {
    const {phone} = await openEditor();
    await typeText(phone, 'New milestone in days', '100');

    await pressControl(phone, 'Add milestone');

    expect(
      await phone.screen.findByText("That's already a milestone"),
    ).toBeOnTheScreen();
  });

  test('refuses one beyond MAX_MILESTONES', async () => {
    const {phone} = await openEditor(
      Array.from({length: MAX_MILESTONES}, (_, index) => 100 + index),
    );

    await typeText(phone, 'New milestone in days', '50');
    await pressControl(phone, 'Add milestone');

    expect(
      await phone.screen.findByText('You have 20 milestones. Remove one first'),
    ).toBeOnTheScreen();
  });

  test('keeps the sheet open and says why when offline', async () => {
    const {phone} = await openEditor();
    await typeText(phone, 'New milestone in days', '50');
    phone.goOffline();

    await pressControl(phone, 'Save');

    await phone.screen.findByText("You're offline. Connect and try again.");
    expect(phone.screen.getByDisplayValue('50')).toBeOnTheScreen();
  });
});
