import type {DataExportPage} from '../../../lib/Domain/callables';
import {adminAuth, readDocument} from '../../support/admin';
import {
  addMember,
  applyDeltas,
  createCountdown,
  createUpDownCounter,
} from '../../support/counterBuilders';
import {renderApp, type RenderedPhone} from '../../support/renderApp';
import {
  pressControl,
  renderCounter,
  typeText,
} from '../../support/counterScreen';
import {
  createUniqueName,
  readDevicesNamed,
  waitForPushToken,
} from '../../support/sessionState';
import {createTestDevice} from '../../support/testDevice';
import {waitUntil} from '../../support/waitUntil';
import {
  completeFirstLaunch,
  getStoredText,
  NAME_FIELD_LABEL,
  openSettingsRow,
} from './identitySteps';

async function confirmDeletion(phone: RenderedPhone): Promise<void> {
  await waitForPushToken(phone.deviceId);
  await openSettingsRow(phone, 'Delete my data');
  await pressControl(phone, 'Delete everything');
}

async function deleteData(phone: RenderedPhone): Promise<void> {
  await confirmDeletion(phone);
  await phone.screen.findByText('Your data is deleted');
}

async function exportData(phone: RenderedPhone) {
  await openSettingsRow(phone, 'Your data');
  await pressControl(phone, 'Export my data');
  return waitUntil(() => phone.shareSheet.sharedFiles[0] ?? null);
}

describe('display name in Settings', () => {
  async function saveName(phone: RenderedPhone, name: string) {
    await openSettingsRow(phone, /^Change your name/);
    await typeText(phone, NAME_FIELD_LABEL, name);
    await pressControl(phone, 'Save');
  }

  test('is saved on the server', async () => {
    const name = createUniqueName();
    const phone = await renderApp({device: await createTestDevice()});

    await saveName(phone, ` ${name} `);

    await phone.screen.findByText(name);
    expect(await readDevicesNamed(name)).toHaveLength(1);
  });

  test('stays in the field when the phone is offline', async () => {
    const device = await createTestDevice();
    const phone = await renderApp({device, isOffline: true});

    await saveName(phone, 'Samira');

    await phone.screen.findByText("You're offline. Connect and try again.");
    expect(phone.screen.getByDisplayValue('Samira')).toBeVisible();
  });
});

describe('Your data', () => {
  test('counts what the server stores', async () => {
    const device = await createTestDevice();
    await applyDeltas(device, await createUpDownCounter(device), [1, 1, 1]);
    const phone = await renderApp({device});

    await openSettingsRow(phone, 'Your data');

    await phone.screen.findByText('Changes');
    expect(phone.screen.root).toHaveTextContent(
      /Counters1Counters joinedNoneChanges4GroupsNone/,
    );
  });

  test('loads the counts once the phone reconnects', async () => {
    const device = await createTestDevice();
    const phone = await renderApp({device, isOffline: true});
    await openSettingsRow(phone, 'Your data');
    await phone.screen.findByText("Can't show what you made");

    phone.goOnline();

    expect(await phone.screen.findByText('Counters joined')).toBeVisible();
  });

  test('exports the stored documents as a JSON file', async () => {
    const device = await createTestDevice();
    const counterId = await createUpDownCounter(device, {name: 'Laps'});

    const file = await exportData(await renderApp({device}));

    expect(file.fileName).toBe('countalong-data.json');
    expect(JSON.parse(file.content)).toMatchObject({
      devices: [{id: device.deviceId, displayName: 'Sam'}],
      counters: [{id: counterId, name: 'Laps'}],
      activity: [{action: 'create'}],
    });
  });

  test('joins the pages of an export in order', async () => {
    const phone = await renderApp({device: await createTestDevice()});
    const pages: Record<string, DataExportPage> = {
      first: {collections: {activity: [{id: 'a'}]}, nextCursor: 'second'},
      second: {collections: {activity: [{id: 'b'}]}, nextCursor: null},
    };
    phone.network.interceptCalls(
      'exportDeviceData',
      async (_sendRequest, {request}) =>
        pages[(request as {cursor: string | null}).cursor ?? 'first'],
    );

    const file = await exportData(phone);

    expect(JSON.parse(file.content).activity).toEqual([{id: 'a'}, {id: 'b'}]);
  });
});

describe('Delete my data', () => {
  test('acceptance check 12: removes both owned counters for all members and returns to first launch', async () => {
    const [owner, member] = await Promise.all([
      createTestDevice(),
      createTestDevice({displayName: 'Mia'}),
    ]);
    for (const name of ['Laps', 'Guests in']) {
      await addMember(owner, await createUpDownCounter(owner, {name}), member);
    }
    const memberPhone = await renderApp({device: member});
    await memberPhone.screen.findByText('Laps');
    await memberPhone.screen.findByText('Guests in');
    const ownerPhone = await renderApp({device: owner});

    await deleteData(ownerPhone);

    expect(await ownerPhone.screen.findByText('Start counting')).toBeVisible();
    expect(
      await memberPhone.screen.findByText('No counters yet'),
    ).toBeVisible();
  });

  test('shows "Counter removed" on the open screen of a member', async () => {
    const [owner, member] = await Promise.all([
      createTestDevice(),
      createTestDevice(),
    ]);
    const counterId = await createCountdown(owner);
    await addMember(owner, counterId, member);
    const {screen} = await renderCounter(member, counterId);

    await owner.callFunction('deleteDeviceData', {});

    expect(
      await screen.findByRole('heading', {name: 'Counter removed'}),
    ).toBeVisible();
  });

  test('clears the keychain, storage, notifications and widget data', async () => {
    const device = await createTestDevice();
    await createCountdown(device, {name: 'Wedding'});
    const phone = await renderApp({device});
    await waitUntil(() => phone.push.scheduled.size > 0);
    await phone.widgets.setApiKey('key');

    await deleteData(phone);

    expect(phone.secretStorage.secret).toBeNull();
    expect(getStoredText(phone)).not.toMatch(
      new RegExp(`Sam|Wedding|${device.deviceId}`),
    );
    expect(phone.push.scheduled.size).toBe(0);
    expect(phone.widgets).toMatchObject({apiKey: null, snapshotJson: null});
  });

  test('deletes the Auth user and signs out', async () => {
    const device = await createTestDevice();
    const phone = await renderApp({device});

    await deleteData(phone);

    const {users} = await adminAuth.getUsers([{uid: device.deviceId}]);
    expect(users).toEqual([]);
    expect(phone.services.firebase.auth.currentUser).toBeNull();
  });

  test('lets the next first launch create a new identity', async () => {
    const device = await createTestDevice();
    const phone = await renderApp({device, notificationPermission: 'denied'});
    await deleteData(phone);

    await completeFirstLaunch(phone);

    await phone.screen.findByText('No counters yet');
    await waitUntil(() => expect(phone.deviceId).not.toBe(device.deviceId));
  });

  test('returns a linked phone to first launch', async () => {
    const device = await createTestDevice();
    const linkedPhone = await renderApp({device});
    await linkedPhone.screen.findByText('No counters yet');

    await deleteData(await renderApp({device}));

    expect(
      await linkedPhone.screen.findByText('This phone was signed out'),
    ).toBeVisible();
  });

  test('deletes nothing when the question is declined', async () => {
    const phone = await renderApp({device: await createTestDevice()});
    await openSettingsRow(phone, 'Delete my data');

    await pressControl(phone, 'Keep my data');

    await waitUntil(() => !phone.screen.queryByText('Delete all your data?'));
    expect(phone.network.countCalls('deleteDeviceData')).toBe(0);
  });

  test('reports a lost request and keeps the identity', async () => {
    const device = await createTestDevice();
    const phone = await renderApp({device});
    phone.network.dropRequests('deleteDeviceData');

    await confirmDeletion(phone);

    await phone.screen.findByText(/Can't reach Countalong/);
    expect(phone.secretStorage.secret).toBe(device.recoveryCode);
    expect(await readDocument(`devices/${device.deviceId}`)).not.toBeNull();
  });

  test('finishes when the response is lost', async () => {
    const phone = await renderApp({device: await createTestDevice()});
    phone.network.dropResponses('deleteDeviceData');

    await confirmDeletion(phone);

    expect(await phone.screen.findByText('Start counting')).toBeVisible();
  });
});
