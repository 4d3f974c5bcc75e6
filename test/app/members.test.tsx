import {FREE_COUNTER_LIMIT} from '../../lib/Domain/limits';
import {addMember, createUpDownCounter} from '../support/counterBuilders';
import {pressControl, renderCounter} from '../support/counterScreen';
import {createTestDevice, type TestDevice} from '../support/testDevice';

async function createTwoMemberCounter() {
  const [mia, jon] = await Promise.all([
    createTestDevice({displayName: 'Mia'}),
    createTestDevice({displayName: 'Jon'}),
  ]);
  const counterId = await createUpDownCounter(mia);
  await addMember(mia, counterId, jon);
  return {mia, jon, counterId};
}

async function renderMembers(counterId: string, device: TestDevice) {
  const phone = await renderCounter(device, counterId);
  await pressControl(phone, /^Members/, 'tab');
  await phone.screen.findByText(`${device.displayName} (you)`);
  return phone;
}

test("shows a lowered role on the member's open screen", async () => {
  const {mia, jon, counterId} = await createTwoMemberCounter();
  const memberPhone = await renderMembers(counterId, jon);
  const ownerPhone = await renderMembers(counterId, mia);

  await pressControl(ownerPhone, 'Jon, Editor');
  await pressControl(ownerPhone, 'Make viewer');
  await pressControl(ownerPhone, 'Change role');

  expect(
    await memberPhone.screen.findByRole('button', {name: 'Jon (you), Viewer'}),
  ).toBeVisible();
});

test('shows "Counter removed" on the open screen of a removed member', async () => {
  const {mia, jon, counterId} = await createTwoMemberCounter();
  const memberPhone = await renderMembers(counterId, jon);
  const ownerPhone = await renderMembers(counterId, mia);

  await pressControl(ownerPhone, 'Jon, Editor');
  await pressControl(ownerPhone, 'Remove from counter');
  await ownerPhone.screen.findByText(/also revokes the counter's invite links/);
  await pressControl(ownerPhone, 'Remove');

  expect(await memberPhone.screen.findByText('Counter removed')).toBeVisible();
});

describe('leaving', () => {
  async function renderOwnMemberMenu() {
    const {jon, counterId} = await createTwoMemberCounter();
    const phone = await renderMembers(counterId, jon);
    await pressControl(phone, 'Jon (you), Editor');
    return phone;
  }

  test('returns to an empty Home', async () => {
    const phone = await renderOwnMemberMenu();

    await pressControl(phone, 'Leave counter');
    await pressControl(phone, 'Leave');

    expect(await phone.screen.findByText('No counters yet')).toBeVisible();
  });

  test('returns to Home when the response is lost', async () => {
    const phone = await renderOwnMemberMenu();
    phone.network.dropResponses('leaveCounter');

    await pressControl(phone, 'Leave counter');
    await pressControl(phone, 'Leave');

    expect(await phone.screen.findByText('No counters yet')).toBeVisible();
  });
});

async function transferToJon(counterId: string, mia: TestDevice) {
  const phone = await renderMembers(counterId, mia);
  await pressControl(phone, 'Jon, Editor');
  await pressControl(phone, 'Make owner');
  await pressControl(phone, 'Transfer ownership');
  return phone;
}

test('makes the previous owner an editor after a transfer', async () => {
  const {mia, counterId} = await createTwoMemberCounter();

  const phone = await transferToJon(counterId, mia);

  expect(
    await phone.screen.findByRole('button', {name: 'Mia (you), Editor'}),
  ).toBeVisible();
});

test("names the recipient's limit when a transfer is refused", async () => {
  const {mia, jon, counterId} = await createTwoMemberCounter();
  for (let index = 0; index < FREE_COUNTER_LIMIT; index += 1) {
    await createUpDownCounter(jon);
  }

  const phone = await transferToJon(counterId, mia);

  expect(await phone.screen.findByText('Jon needs Pro first')).toBeVisible();
});

test('reports a member by mail to the support address', async () => {
  const {mia, jon, counterId} = await createTwoMemberCounter();
  const phone = await renderMembers(counterId, jon);

  await pressControl(phone, 'Mia, Owner');
  await pressControl(phone, 'Report');

  const mail = new URL(phone.links.openedUrls[0] ?? '');
  expect(mail.pathname).toBe(phone.services.config.supportEmail);
  expect(mail.searchParams.get('body')).toContain(mia.deviceId);
});

test("shows a member's new display name", async () => {
  const {mia, jon, counterId} = await createTwoMemberCounter();
  const phone = await renderMembers(counterId, mia);

  await jon.callFunction('updateDisplayName', {displayName: 'Jonathan'});

  expect(await phone.screen.findByText('Jonathan')).toBeVisible();
});

test('tells equal names apart', async () => {
  const {mia, counterId} = await createTwoMemberCounter();
  await addMember(mia, counterId, await createTestDevice({displayName: 'Jon'}));

  const phone = await renderMembers(counterId, mia);

  const labels = (await phone.screen.findAllByText(/^Jon #\d{5}$/)).map(
    ({props}) => props.children,
  );
  expect(new Set(labels).size).toBe(2);
});

test('names the tag of an equal name when confirming a removal', async () => {
  const {mia, counterId} = await createTwoMemberCounter();
  await addMember(mia, counterId, await createTestDevice({displayName: 'Jon'}));
  const phone = await renderMembers(counterId, mia);
  const [label] = await phone.screen.findAllByText(/^Jon #\d{5}$/);
  const name: string = label?.props.children;

  await pressControl(phone, `${name}, Editor`);
  await pressControl(phone, 'Remove from counter');

  expect(await phone.screen.findByText(`Remove ${name}?`)).toBeVisible();
});
