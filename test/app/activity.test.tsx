import {parse} from 'csv-parse/sync';
import {
  backdateCounter,
  getPastNoon,
  insertEntries,
} from '../support/activityBuilders';
import {
  addMember,
  applyDeltas,
  createCountdown,
  createUpDownCounter,
} from '../support/counterBuilders';
import {
  openCounter,
  pressControl,
  renderCounter,
  renderUpDownCounter,
} from '../support/counterScreen';
import {renderApp, type RenderedPhone} from '../support/renderApp';
import {createTestDevice, setPro} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

const PRO_ROW = /^See the full history with Pro/;

/** The counter has one entry of +5 from 2 days ago, and one of +40 from 40 days ago. */
async function renderOldCounter() {
  const owner = await createTestDevice();
  const counterId = await createUpDownCounter(owner);
  await backdateCounter(counterId, 60);
  await insertEntries(counterId, owner, [
    {at: getPastNoon(2), delta: 5},
    {at: getPastNoon(40), delta: 40},
  ]);
  return {owner, phone: await renderCounter(owner, counterId)};
}

async function exportRows(phone: RenderedPhone) {
  await pressControl(phone, 'More');
  await pressControl(phone, /^Export CSV/);
  const file = await waitUntil(() => phone.shareSheet.sharedFiles[0] ?? null);
  return parse<Record<string, string>>(file.content, {
    bom: true,
    columns: true,
  });
}

test('a new counter shows "No changes yet"', async () => {
  const {phone} = await renderUpDownCounter();

  expect(await phone.screen.findByText('No changes yet')).toBeOnTheScreen();
});

test('an entry shows the member, action, values, time and source', async () => {
  const {phone, counterId} = await renderUpDownCounter();

  await insertEntries(counterId, {deviceId: 'pia', displayName: 'Pia'}, [
    {
      at: getPastNoon(1),
      delta: -1,
      oldValue: 144,
      newValue: 143,
      source: 'widget',
    },
  ]);

  expect(await phone.screen.findByText('Pia took away 1')).toBeOnTheScreen();
  expect(phone.screen.getByText('144 → 143')).toBeOnTheScreen();
  expect(phone.screen.getByText(/^12:00\sPM · Widget$/)).toBeOnTheScreen();
  expect(phone.screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('the entries of a member who deleted their data read "Former member"', async () => {
  const {phone, owner, counterId} = await renderUpDownCounter();
  const member = await createTestDevice({displayName: 'Ana'});
  await addMember(owner, counterId, member);
  await applyDeltas(member, counterId, [3]);
  await phone.screen.findByText('Ana added 3');

  await member.callFunction('deleteDeviceData', {});

  expect(
    await phone.screen.findByText('Former member added 3'),
  ).toBeOnTheScreen();
});

test('members with equal names get distinct tags', async () => {
  const {phone, counterId} = await renderUpDownCounter();

  for (const deviceId of ['aaaa1', 'bbbb2']) {
    await insertEntries(counterId, {deviceId, displayName: 'Ana'}, [
      {at: getPastNoon(1)},
    ]);
  }

  expect(await phone.screen.findByText('Ana #26172 added 1')).toBeOnTheScreen();
  expect(phone.screen.getByText('Ana #92295 added 1')).toBeOnTheScreen();
});

test('taps made in the clicker are listed after it closes', async () => {
  const {phone} = await renderUpDownCounter();
  await pressControl(phone, 'Clicker');
  await phone.screen.findByTestId('clicker');
  await pressControl(phone, 'Add 1');

  await pressControl(phone, 'Close');

  expect(await phone.screen.findByText('You added 1')).toBeOnTheScreen();
});

test('a moved countdown shows both times in the zone of the phone', async () => {
  const owner = await createTestDevice();
  const counterId = await createCountdown(owner, {
    targetLocalDateTime: '2150-01-10T15:00',
    timeZone: 'Asia/Tokyo',
  });
  await owner.callFunction('updateCounter', {
    counterId,
    targetLocalDateTime: '2150-01-12T16:30',
  });

  const {screen} = await renderCounter(owner, counterId);

  expect(
    await screen.findByText(
      /^You moved it from Jan 10, 2150, 6:00\sAM to Jan 12, 2150, 7:30\sAM$/,
    ),
  ).toBeOnTheScreen();
});

test('Activity says that it needs a connection, and loads on reconnecting', async () => {
  const owner = await createTestDevice();
  const counterId = await createUpDownCounter(owner);
  await applyDeltas(owner, counterId, [4]);
  const phone = await renderApp({device: owner});
  await phone.screen.findByText('Push-ups');
  phone.goOffline();
  await openCounter(phone, counterId);
  await phone.screen.findByText('Activity needs a connection');

  phone.goOnline();

  expect(await phone.screen.findByText('You added 4')).toBeOnTheScreen();
});

describe('on the free tier', () => {
  test('the list ends at 30 days with a row that opens the Pro prompt', async () => {
    const {phone} = await renderOldCounter();
    await phone.screen.findByText('You added 5');
    expect(phone.screen.queryByText('You added 40')).toBeNull();

    await pressControl(phone, PRO_ROW);

    expect(await phone.screen.findByText(/Restore/)).toBeOnTheScreen();
  });

  test('older entries appear once the device has Pro', async () => {
    const {phone, owner} = await renderOldCounter();
    await phone.screen.findByText('You added 5');

    await setPro(owner.deviceId, true);

    expect(await phone.screen.findByText('You added 40')).toBeOnTheScreen();
    expect(phone.screen.queryByRole('button', {name: PRO_ROW})).toBeNull();
  });

  test('the export holds 30 days', async () => {
    const {phone} = await renderOldCounter();

    const rows = await exportRows(phone);

    expect(rows.map(row => row.Change)).toEqual(['', '5']);
  });
});

describe('CSV export', () => {
  test('keeps a formula in a name as text, and values as numbers', async () => {
    const owner = await createTestDevice({displayName: '=SUM(1,2) "Sam"'});
    const counterId = await createUpDownCounter(owner);
    await applyDeltas(owner, counterId, [-2]);
    const phone = await renderCounter(owner, counterId);

    const [newestRow] = await exportRows(phone);

    expect(newestRow).toMatchObject({
      Member: `'=SUM(1,2) "Sam"`,
      Action: 'decrement',
      'New value': '-2',
    });
    expect(phone.shareSheet.sharedFiles[0]?.fileName).toBe('Push-ups.csv');
  });

  test('does not blame the connection when the share sheet fails', async () => {
    const {phone} = await renderUpDownCounter();
    jest.spyOn(phone.shareSheet, 'shareFile').mockRejectedValue(new Error());
    await pressControl(phone, 'More');

    await pressControl(phone, /^Export CSV/);

    expect(
      await phone.screen.findByText("Couldn't create the file. Try again."),
    ).toBeOnTheScreen();
  });

  test('says that it needs a connection', async () => {
    const {phone} = await renderUpDownCounter();
    phone.goOffline();
    await pressControl(phone, 'More');

    await pressControl(phone, /^Export CSV/);

    expect(
      await phone.screen.findByText("You're offline. Connect and try again."),
    ).toBeOnTheScreen();
  });
});

describe('chart', () => {
  test('totals follow new taps', async () => {
    const {phone, owner, counterId} = await renderUpDownCounter();
    await pressControl(phone, 'Week', 'tab');
    await phone.screen.findByText('No change in 7 days');

    await applyDeltas(owner, counterId, [10, -3, 2]);

    expect(await phone.screen.findByText('+12 · −3')).toBeOnTheScreen();
  });

  test('the month of a free device sums its last 30 days', async () => {
    const {phone} = await renderOldCounter();

    await pressControl(phone, 'Month', 'tab');

    expect(await phone.screen.findByText('+5 · −0')).toBeOnTheScreen();
    expect(
      phone.screen.getByLabelText(/^Chart: \w+ \d+ \+5$/),
    ).toBeOnTheScreen();
  });

  test('Totals per member ranks the net change of each member', async () => {
    const {phone, owner, counterId} = await renderUpDownCounter();
    const member = await createTestDevice({displayName: 'Ana'});
    await addMember(owner, counterId, member);
    await applyDeltas(owner, counterId, [2]);
    await applyDeltas(member, counterId, [9, -1]);
    await pressControl(phone, 'Week', 'tab');

    await pressControl(phone, 'Totals per member');

    const rows = await phone.screen.findAllByLabelText(/^[\w ()]+, \+\d$/);
    expect(rows.map(row => row.props['aria-label'])).toEqual([
      'Ana, +8',
      'Sam (you), +2',
    ]);
  });
});
