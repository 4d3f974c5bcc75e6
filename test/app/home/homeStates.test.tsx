import {createUpDownCounter} from '../../support/counterBuilders';
import {renderApp} from '../../support/renderApp';
import {pressControl} from '../../support/counterScreen';
import {createTestDevice} from '../../support/testDevice';
import {waitUntil} from '../../support/waitUntil';
import {findRow} from './homeQueries';

const OFFLINE_MESSAGE = "You're offline. Taps are saved and sent later.";

describe('an empty Home', () => {
  test('opens the counter form from Create', async () => {
    const phone = await renderApp({device: await createTestDevice()});
    await pressControl(phone, 'Create');
    expect(
      await phone.screen.findByRole('button', {name: 'Save'}),
    ).toBeOnTheScreen();
  });

  test('opens a pasted invite', async () => {
    const [owner, device] = await Promise.all([
      createTestDevice({displayName: 'Mia'}),
      createTestDevice(),
    ]);
    const counterId = await createUpDownCounter(owner);
    const {token} = await owner.callFunction('createInvite', {
      counterId,
      role: 'editor',
    });
    const phone = await renderApp({device});
    phone.clipboard.setText(token);
    await pressControl(phone, 'Paste an invite');
    expect(await phone.screen.findByText('Mia invited you')).toBeOnTheScreen();
  });

  test('opens the Join tab from Scan', async () => {
    const phone = await renderApp({device: await createTestDevice()});
    await pressControl(phone, 'Scan an invite');
    expect(
      await phone.screen.findByRole('tab', {name: 'Join', selected: true}),
    ).toBeOnTheScreen();
  });
});

describe('connection states', () => {
  test('shows the banner only while offline', async () => {
    const phone = await renderApp({device: await createTestDevice()});
    await phone.screen.findByText('No counters yet');
    await waitUntil(() => phone.screen.queryByText(OFFLINE_MESSAGE) === null);

    phone.goOffline();
    await phone.screen.findByText(OFFLINE_MESSAGE);
    phone.goOnline();
    await waitUntil(() => phone.screen.queryByText(OFFLINE_MESSAGE) === null);
  });

  test('does not claim to be empty while counters load', async () => {
    const device = await createTestDevice();
    await createUpDownCounter(device, {name: 'Laps'});
    const phone = await renderApp({device});
    await phone.screen.findByRole('heading', {name: 'Counters'});
    expect(phone.screen.queryByText('No counters yet')).toBeNull();
    expect(await findRow(phone, 'Laps')).toBeOnTheScreen();
  });

  test('shows cached counters on an offline launch', async () => {
    const device = await createTestDevice();
    await createUpDownCounter(device, {name: 'Laps', startValue: 7});
    const phone = await renderApp({device});
    await findRow(phone, 'Laps');
    phone.goOffline();
    await phone.restart();
    expect(await findRow(phone, 'Laps, 7')).toBeOnTheScreen();
  });
});

describe('the tab bar', () => {
  test.each(['Calendar', 'Join', 'Settings'])('opens %s', async name => {
    const phone = await renderApp({device: await createTestDevice()});
    await pressControl(phone, name, 'tab');
    expect(
      await phone.screen.findByRole('tab', {name, selected: true}),
    ).toBeOnTheScreen();
  });
});
