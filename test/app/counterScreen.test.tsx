import * as overviewModule from '../../components/Screens/Counter/CounterOverview';
import * as topBarModule from '../../components/Screens/Counter/CounterTopBar';
import {getMembershipId, type Membership} from '../../lib/Domain/documents';
import {MAX_SEND_TRIES} from '../../lib/Domain/limits';
import {readCounter, readDocument} from '../support/admin';
import {addMember, createUpDownCounter} from '../support/counterBuilders';
import {
  openCounter,
  pressControl,
  renderCounter,
  renderUpDownCounter,
  waitForDisplayedValue,
  waitForServerValue,
} from '../support/counterScreen';
import {createGroup} from '../support/groupBuilders';
import {renderApp} from '../support/renderApp';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

async function renderEditorPhone() {
  const owner = await createTestDevice();
  const editor = await createTestDevice({displayName: 'Ana'});
  const counterId = await createUpDownCounter(owner);
  await addMember(owner, counterId, editor);
  const phone = await renderCounter(editor, counterId);
  const membershipPath = `memberships/${getMembershipId(counterId, editor.deviceId)}`;
  return {owner, editor, counterId, membershipPath, phone};
}

afterEach(() => jest.restoreAllMocks());

test('a tap re-renders neither the top bar nor the header', async () => {
  const spies = [
    jest.spyOn(overviewModule, 'CounterOverview'),
    jest.spyOn(topBarModule, 'CounterTopBar'),
  ];
  const {phone} = await renderUpDownCounter();
  await phone.screen.findByText('No changes yet');
  const getRenderCounts = () => spies.map(spy => spy.mock.calls.length);
  const renderCounts = getRenderCounts();

  await pressControl(phone, 'Add 1');
  await phone.screen.findByText('You added 1');

  expect(renderCounts).not.toContain(0);
  expect(getRenderCounts()).toEqual(renderCounts);
});

test('a role change disables the buttons of an open screen', async () => {
  const {owner, editor, counterId, phone} = await renderEditorPhone();

  await owner.callFunction('changeMemberRole', {
    counterId,
    deviceId: editor.deviceId,
    role: 'viewer',
  });

  await waitUntil(() =>
    expect(phone.screen.getByRole('button', {name: 'Add 1'})).toBeDisabled(),
  );
});

test('an open screen shows "Counter removed" when the owner deletes it', async () => {
  const {owner, counterId, phone} = await renderEditorPhone();

  await owner.callFunction('deleteCounter', {counterId});

  await phone.screen.findByRole('heading', {name: 'Counter removed'});
  await pressControl(phone, 'Back to counters');
  expect(await phone.screen.findByText('No counters yet')).toBeOnTheScreen();
});

test('a counter that is not cached opens once the phone reconnects', async () => {
  const owner = await createTestDevice();
  const counterId = await createUpDownCounter(owner, {startValue: 8});
  const phone = await renderApp({device: owner, isOffline: true});
  phone.push.fireOpen(counterId);
  await phone.screen.findByText(/isn't on your phone yet/);

  phone.goOnline();

  await waitForDisplayedValue(phone, '8');
});

test('the Members tab lists the members', async () => {
  const {phone} = await renderEditorPhone();

  await pressControl(phone, 'Members · 2', 'tab');

  expect(await phone.screen.findByText('Ana (you)')).toBeOnTheScreen();
  expect(phone.screen.queryByTestId('activity-entry')).toBeNull();
});

describe('menu', () => {
  test('offers a member neither Share, Edit nor Delete', async () => {
    const {phone} = await renderEditorPhone();
    expect(phone.screen.queryByRole('button', {name: 'Share'})).toBeNull();

    await pressControl(phone, 'More');

    await phone.screen.findByText('Leave counter');
    expect(phone.screen.queryByText('Edit')).toBeNull();
    expect(phone.screen.queryByText('Delete counter')).toBeNull();
  });

  test('Edit opens the form', async () => {
    const {phone} = await renderUpDownCounter();
    await pressControl(phone, 'More');

    await pressControl(phone, 'Edit');

    expect(await phone.screen.findByText('Edit counter')).toBeOnTheScreen();
  });

  test('API details shows the ID of the counter', async () => {
    const {phone, counterId} = await renderUpDownCounter();
    await pressControl(phone, 'More');

    await pressControl(phone, 'API details');

    expect(await phone.screen.findByText(counterId)).toBeOnTheScreen();
  });

  test('Delete removes the counter after confirmation and returns to Home', async () => {
    const {phone, counterId} = await renderUpDownCounter();
    await pressControl(phone, 'More');
    await pressControl(phone, 'Delete counter');

    await pressControl(phone, 'Delete for everyone');

    expect(await phone.screen.findByText('No counters yet')).toBeOnTheScreen();
    expect((await readCounter(counterId)).deletedAt).not.toBeNull();
  });

  test('Leave ends the membership and returns to Home', async () => {
    const {phone, membershipPath} = await renderEditorPhone();
    await pressControl(phone, 'More');
    await pressControl(phone, 'Leave counter');

    await pressControl(phone, 'Leave');

    expect(await phone.screen.findByText('No counters yet')).toBeOnTheScreen();
    expect(await readDocument(membershipPath)).toBeNull();
  });

  test('Move to group files a shared counter in a group of the member', async () => {
    const {phone, editor, membershipPath} = await renderEditorPhone();
    const groupId = await createGroup(editor, 'Gym');
    await pressControl(phone, 'More');
    await pressControl(phone, 'Move to group');

    await pressControl(phone, 'Gym', 'radio');

    await phone.screen.findByText('Counter moved');
    const membership = await readDocument<Membership>(membershipPath);
    expect(membership?.groupId).toBe(groupId);
  });
});

describe('after the last try fails', () => {
  /** Restarts with a stored tap that has one try left, which skips the backoff of the others. */
  async function renderFailedTap() {
    const {phone, counterId} = await renderUpDownCounter();
    phone.goOffline();
    await pressControl(phone, 'Add 1');
    const [key, record] = await waitUntil(
      () =>
        [...phone.storage.items].find(([, item]) =>
          item.includes('"tries":0'),
        ) ?? null,
    );
    phone.stopApp();
    phone.storage.items.set(
      key,
      record.replace('"tries":0', `"tries":${MAX_SEND_TRIES - 1}`),
    );
    const restoreNetwork = phone.network.dropRequests('changeCounter');
    phone.goOnline();
    await phone.restart();
    await openCounter(phone, counterId);
    await phone.screen.findByText("Countalong couldn't send 1 change.");
    restoreNetwork();
    return {phone, counterId};
  }

  test('Retry sends the change', async () => {
    const {phone, counterId} = await renderFailedTap();
    await waitForDisplayedValue(phone, '0');

    await pressControl(phone, 'Retry');

    await waitForServerValue(counterId, 1);
    await waitForDisplayedValue(phone, '1');
  });

  test('Discard drops the change', async () => {
    const {phone, counterId} = await renderFailedTap();

    await pressControl(phone, 'Discard');

    await waitUntil(() => phone.screen.queryByText('Retry') === null);
    await pressControl(phone, 'Take away 1');
    await waitForServerValue(counterId, -1);
  });
});
