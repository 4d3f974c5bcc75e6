import {fireEvent} from '@testing-library/react-native';
import {DAY_MS} from '../../../lib/Domain/durations';
import {createStores} from '../../../lib/Stores/stores';
import {readCounter} from '../../support/admin';
import {
  addMember,
  applyDeltas,
  createCountdown,
  createDaysSinceCounter,
  createUpDownCounter,
  getRelativeDate,
  getRelativeDateTime,
} from '../../support/counterBuilders';
import {renderApp} from '../../support/renderApp';
import {pressControl, waitForServerValue} from '../../support/counterScreen';
import {createTestDevice} from '../../support/testDevice';
import {waitUntil} from '../../support/waitUntil';
import {findRow, listVisibleNames, openRowMenu, queryRow} from './homeQueries';

async function renderTally(
  overrides: Parameters<typeof createUpDownCounter>[1] = {},
) {
  const device = await createTestDevice();
  const counterId = await createUpDownCounter(device, {
    name: 'Laps',
    ...overrides,
  });
  const phone = await renderApp({device});
  await findRow(phone, 'Laps');
  return {device, counterId, phone};
}

async function renderJoinedTally(role: 'editor' | 'viewer') {
  const [owner, member] = await Promise.all([
    createTestDevice(),
    createTestDevice(),
  ]);
  await addMember(
    owner,
    await createUpDownCounter(owner, {name: 'Laps'}),
    member,
    role,
  );
  const phone = await renderApp({device: member});
  await findRow(phone, 'Laps');
  return phone;
}

/** Relaunches with a stored tap that has used all its tries. */
async function renderFailedTap() {
  const tally = await renderTally();
  const {phone, counterId} = tally;
  phone.goOffline();
  await pressControl(phone, 'Increase Laps');
  await phone.screen.findByText('1 unsent change');
  phone.stopApp();
  const stores = createStores(phone.storage, phone.locale.getLocaleSettings());
  await stores.hydrateStores();
  await stores.counters.updateRecord(counterId, record => ({
    ...record,
    pendingOps: [],
    failedOps: record.pendingOps,
  }));
  phone.goOnline();
  await phone.restart();
  await phone.screen.findByText('Change not saved');
  return tally;
}

describe('a tally row', () => {
  test('changes the value by the step in both directions', async () => {
    const {phone, counterId} = await renderTally({step: 5});
    await pressControl(phone, 'Increase Laps');
    await pressControl(phone, 'Increase Laps');
    await pressControl(phone, 'Decrease Laps');

    expect(
      phone.screen.getByTestId(`home-value-${counterId}`),
    ).toHaveTextContent('5');
    await waitUntil(async () => (await readCounter(counterId)).version === 3);
    expect((await readCounter(counterId)).value).toBe(5);
  });

  test('shows a change made elsewhere', async () => {
    const {phone, device, counterId} = await renderTally();
    await applyDeltas(device, counterId, [1204]);
    expect(await phone.screen.findByText('1,204')).toBeOnTheScreen();
  });

  test('shows "Limit reached" at max', async () => {
    const {phone} = await renderTally({max: 0});
    await pressControl(phone, 'Increase Laps');
    expect(await phone.screen.findByText('Limit reached')).toBeOnTheScreen();
  });

  test('counts the unsent taps while offline', async () => {
    const {phone} = await renderTally();
    phone.goOffline();
    await pressControl(phone, 'Increase Laps');
    await pressControl(phone, 'Increase Laps');
    expect(await phone.screen.findByText('2 unsent changes')).toBeOnTheScreen();
  });

  test('disables both buttons for a viewer', async () => {
    const {screen} = await renderJoinedTally('viewer');
    expect(screen.getByRole('button', {name: 'Increase Laps'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Decrease Laps'})).toBeDisabled();
    expect(screen.getByText('View only')).toBeOnTheScreen();
  });

  test('sends a failed tap on Retry', async () => {
    const {phone, counterId} = await renderFailedTap();
    await pressControl(phone, 'Retry');
    expect(await findRow(phone, 'Laps, 1')).toBeOnTheScreen();
    await waitForServerValue(counterId, 1);
  });

  test('drops a failed tap on Discard', async () => {
    const {phone} = await renderFailedTap();
    await pressControl(phone, 'Discard');
    expect(phone.screen.queryByRole('button', {name: 'Retry'})).toBeNull();
    expect(queryRow(phone, 'Laps, 0')).toBeOnTheScreen();
  });
});

describe('row actions', () => {
  test('deletes an owned counter from the menu after confirmation', async () => {
    const {phone, counterId} = await renderTally();
    await openRowMenu(phone, 'Laps');
    await pressControl(phone, 'Delete');
    await pressControl(phone, 'Delete for everyone');

    await phone.screen.findByText('No counters yet');
    expect((await readCounter(counterId)).deletedAt).not.toBeNull();
  });

  test('lets a member leave from the menu', async () => {
    const phone = await renderJoinedTally('editor');
    await openRowMenu(phone, 'Laps');
    await pressControl(phone, 'Leave');
    await pressControl(phone, 'Leave');
    expect(await phone.screen.findByText('No counters yet')).toBeOnTheScreen();
  });

  test('offers a member none of the owner actions', async () => {
    const row = await findRow(await renderJoinedTally('editor'), 'Laps');
    expect(row.props.accessibilityActions).toMatchObject([
      {label: 'Move'},
      {label: 'Leave'},
    ]);
  });

  test('runs a screen reader action', async () => {
    const {phone} = await renderTally();
    fireEvent(await findRow(phone, 'Laps'), 'accessibilityAction', {
      nativeEvent: {actionName: 'Move'},
    });
    expect(await phone.screen.findByText('Choose a group')).toBeOnTheScreen();
  });
});

describe('date rows', () => {
  async function renderCountdowns() {
    const device = await createTestDevice();
    await createCountdown(device, {
      name: 'Concert',
      targetLocalDateTime: getRelativeDateTime({days: 1}),
    });
    await createCountdown(device, {
      name: 'Trip',
      targetLocalDateTime: getRelativeDateTime({days: 20}),
    });
    const phone = await renderApp({device});
    await findRow(phone, 'Concert');
    await findRow(phone, 'Trip');
    return phone;
  }

  test('features the nearest countdown', async () => {
    const phone = await renderCountdowns();
    expect(queryRow(phone, 'Next up, Concert')).toBeOnTheScreen();
  });

  test('features the following countdown once the nearest has passed', async () => {
    const phone = await renderCountdowns();
    phone.clock.advanceBy(2 * DAY_MS);
    phone.lifecycle.resumeApp();
    expect(await findRow(phone, 'Next up, Trip')).toBeOnTheScreen();
  });

  test('moves a passed event to the end of its section', async () => {
    const phone = await renderCountdowns();
    phone.clock.advanceBy(2 * DAY_MS);
    phone.lifecycle.resumeApp();
    await findRow(phone, 'Concert, Event passed');
    expect(listVisibleNames(phone, ['Concert', 'Trip'])).toEqual([
      'Trip',
      'Concert',
    ]);
  });

  test('advances a streak across midnight', async () => {
    const device = await createTestDevice();
    const startAt = getRelativeDate({days: -12});
    await createDaysSinceCounter(device, {name: 'No sugar', startAt});
    const phone = await renderApp({
      device,
      nowMs: Date.parse(startAt) + 12.5 * DAY_MS,
    });
    await findRow(phone, 'No sugar, 12 days');

    phone.clock.advanceBy(DAY_MS / 2);
    phone.lifecycle.resumeApp();
    expect(await findRow(phone, 'No sugar, 13 days')).toBeOnTheScreen();
  });
});
