import {FREE_COUNTER_LIMIT} from '../../lib/Domain/limits';
import {
  addMember,
  applyDeltas,
  createUpDownCounter,
} from '../support/counterBuilders';
import {HostedServer, type HostedDevice} from '../support/hostedServer';
import {countOutcomes, getOutcome} from '../support/outcomes';

let server: HostedServer;
let owner: HostedDevice;

beforeEach(async () => {
  server = new HostedServer();
  owner = await server.createDevice();
});

function setPro(device: HostedDevice, isPro: boolean) {
  return server.firestore.doc(`devices/${device.deviceId}`).update({isPro});
}

async function fillCounterSlots(device: HostedDevice): Promise<void> {
  await server.firestore
    .doc(`devices/${device.deviceId}`)
    .update({ownedCounterCount: FREE_COUNTER_LIMIT});
}

async function joinSimultaneously(counterId: string, deviceCount: number) {
  const {token} = await owner.callFunction('createInvite', {
    counterId,
    role: 'editor',
  });
  const devices = await server.createDevices(deviceCount);
  return countOutcomes(
    devices.map(device => device.callFunction('joinCounter', {token})),
  );
}

test('14 simultaneous creations give a free device 10 counters', async () => {
  const requests = Array.from({length: 14}, () => createUpDownCounter(owner));

  expect(await countOutcomes(requests)).toEqual({
    ok: 10,
    counter_limit_exceeded: 4,
  });
  expect(await server.readCollection('counters')).toHaveLength(10);
});

test('6 simultaneous joins give a free counter 3 members', async () => {
  const counterId = await createUpDownCounter(owner);

  expect(await joinSimultaneously(counterId, 6)).toEqual({
    ok: 2,
    member_limit_exceeded: 4,
  });
  expect(await server.readCollection('memberships')).toHaveLength(3);
});

test('a Pro device has no counter limit', async () => {
  await fillCounterSlots(owner);
  await setPro(owner, true);

  expect(await getOutcome(createUpDownCounter(owner))).toBe('ok');
});

test("a Pro owner's counter takes free members beyond the limit", async () => {
  const counterId = await createUpDownCounter(owner);
  await setPro(owner, true);

  expect(await joinSimultaneously(counterId, 5)).toEqual({ok: 5});
  expect(await server.readCounter(counterId)).toMatchObject({memberCount: 6});
});

test('deleting a counter frees its slot', async () => {
  const counterId = await createUpDownCounter(owner);
  await fillCounterSlots(owner);

  await owner.callFunction('deleteCounter', {counterId});

  expect(await getOutcome(createUpDownCounter(owner))).toBe('ok');
});

test('a device with no free slot can join a counter', async () => {
  const counterId = await createUpDownCounter(owner);
  const member = await server.createDevice();
  await fillCounterSlots(member);

  expect(await getOutcome(addMember(owner, counterId, member))).toBe('ok');
});

test('a joined counter takes no slot', async () => {
  const member = await server.createDevice();
  await addMember(owner, await createUpDownCounter(owner), member);

  const requests = Array.from({length: FREE_COUNTER_LIMIT}, () =>
    createUpDownCounter(member),
  );

  expect(await countOutcomes(requests)).toEqual({ok: FREE_COUNTER_LIMIT});
});

test("a Pro device cannot join a free owner's full counter", async () => {
  const counterId = await createUpDownCounter(owner);
  await joinSimultaneously(counterId, 2);
  const newcomer = await server.createDevice({isPro: true});

  expect(await getOutcome(addMember(owner, counterId, newcomer))).toBe(
    'member_limit_exceeded',
  );
});

describe('losing Pro beyond the counter limit', () => {
  let counterId: string;

  beforeEach(async () => {
    await fillCounterSlots(owner);
    await setPro(owner, true);
    counterId = await createUpDownCounter(owner);
    await setPro(owner, false);
  });

  test('keeps the existing counters working', async () => {
    expect(await applyDeltas(owner, counterId, [1])).toMatchObject({value: 1});
  });

  test('refuses a new counter', async () => {
    expect(await getOutcome(createUpDownCounter(owner))).toBe(
      'counter_limit_exceeded',
    );
  });
});

test('losing Pro keeps the members and refuses new ones', async () => {
  const counterId = await createUpDownCounter(owner);
  await setPro(owner, true);
  await joinSimultaneously(counterId, 3);

  await setPro(owner, false);

  expect(await joinSimultaneously(counterId, 1)).toEqual({
    member_limit_exceeded: 1,
  });
  expect(await server.readCollection('memberships')).toHaveLength(4);
});

test('the invite to a full counter previews as full and works once a member leaves', async () => {
  const counterId = await createUpDownCounter(owner);
  const member = await server.createDevice();
  const token = await addMember(owner, counterId, member);
  await joinSimultaneously(counterId, 1);
  const newcomer = await server.createDevice();
  expect(
    await newcomer.callFunction('getInvitePreview', {token}),
  ).toMatchObject({isFull: true});

  await member.callFunction('leaveCounter', {counterId});

  expect(await newcomer.callFunction('joinCounter', {token})).toEqual({
    counterId,
  });
});

describe('transferOwnership', () => {
  let counterId: string;
  let recipient: HostedDevice;

  const sendTransfer = () =>
    owner.callFunction('transferOwnership', {
      counterId,
      deviceId: recipient.deviceId,
    });

  beforeEach(async () => {
    counterId = await createUpDownCounter(owner);
    recipient = await server.createDevice();
    await addMember(owner, counterId, recipient);
  });

  test('moves the counter slot to the recipient', async () => {
    await sendTransfer();

    expect(await owner.callFunction('getDataSummary', {})).toMatchObject({
      ownedCounterCount: 0,
    });
    expect(await recipient.callFunction('getDataSummary', {})).toMatchObject({
      ownedCounterCount: 1,
    });
  });

  test("is refused beyond the recipient's counter limit", async () => {
    await fillCounterSlots(recipient);

    expect(await getOutcome(sendTransfer())).toBe('counter_limit_exceeded');
  });

  test("is refused beyond the recipient's member limit", async () => {
    await setPro(owner, true);
    await joinSimultaneously(counterId, 2);

    expect(await getOutcome(sendTransfer())).toBe('member_limit_exceeded');
  });
});
