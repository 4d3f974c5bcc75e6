import * as activityApi from '../../lib/Apis/activityApi';
import * as counterApi from '../../lib/Apis/counterApi';
import {createUpDownCounter} from '../support/counterBuilders';
import {pressControl, renderUpDownCounter} from '../support/counterScreen';
import {renderApp} from '../support/renderApp';
import {createTestDevice} from '../support/testDevice';

const FAILURE_TEXT = "Couldn't load the totals.";

/** Replaces a listener with one that never receives a snapshot. */
function subscribeWithoutSnapshot() {
  return () => {};
}

function failTotals() {
  return jest
    .spyOn(activityApi, 'fetchDeltaSum')
    .mockRejectedValue(new Error('unavailable'));
}

afterEach(() => jest.restoreAllMocks());

describe('chart', () => {
  test('shows a spinner until the totals arrive', async () => {
    jest
      .spyOn(activityApi, 'fetchDeltaSum')
      .mockReturnValue(new Promise(() => {}));

    const {phone} = await renderUpDownCounter();

    expect(
      await phone.screen.findByLabelText('Loading totals'),
    ).toBeOnTheScreen();
  });

  test('says that the totals failed to load', async () => {
    failTotals();

    const {phone} = await renderUpDownCounter();

    expect(await phone.screen.findByText(FAILURE_TEXT)).toBeOnTheScreen();
  });

  test('loads the totals on Try again', async () => {
    const failure = failTotals();
    const {phone} = await renderUpDownCounter();
    await phone.screen.findByText(FAILURE_TEXT);
    failure.mockRestore();

    await pressControl(phone, 'Try again');

    expect(await phone.screen.findByText('No change today')).toBeOnTheScreen();
  });
});

test('Activity shows a spinner until its first page arrives', async () => {
  jest
    .spyOn(activityApi, 'subscribeToActivityPage')
    .mockImplementation(subscribeWithoutSnapshot);

  const {phone} = await renderUpDownCounter();

  expect(
    await phone.screen.findByRole('progressbar', {name: 'Loading activity…'}),
  ).toBeOnTheScreen();
});

test('Members shows a spinner until the list arrives', async () => {
  jest
    .spyOn(counterApi, 'subscribeToMembers')
    .mockImplementation(subscribeWithoutSnapshot);
  const {phone} = await renderUpDownCounter();

  await pressControl(phone, /^Members/, 'tab');

  expect(
    await phone.screen.findByRole('progressbar', {name: 'Loading members…'}),
  ).toBeOnTheScreen();
});

test('a counter that is not on the phone yet shows a spinner', async () => {
  jest
    .spyOn(counterApi, 'subscribeToCounter')
    .mockImplementation(subscribeWithoutSnapshot);
  const device = await createTestDevice();
  const counterId = await createUpDownCounter(device);
  const phone = await renderApp({device});
  await phone.screen.findByRole('tab', {name: 'Counters'});

  phone.push.fireOpen(counterId);

  expect(
    await phone.screen.findByRole('progressbar', {
      name: 'Opening the counter…',
    }),
  ).toBeOnTheScreen();
});
