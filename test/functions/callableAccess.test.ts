import type {CallableName} from '../../lib/Domain/callables';
import type {Role} from '../../lib/Domain/documents';
import {DAY_MS} from '../../lib/Domain/durations';
import {createCountdown} from '../support/counterBuilders';
import {HostedServer, type HostedClient} from '../support/hostedServer';
import {getOutcome} from '../support/outcomes';
import {
  createSharedCounter,
  type SharedCounter,
} from '../support/sharedCounter';
import {CALLABLE_NAMES, createValidRequests} from '../support/validRequests';

const PUBLIC_NAMES = ['getServerTime', 'reportCrash', 'restoreDevice'];
const PRIVATE_NAMES = CALLABLE_NAMES.filter(
  name => !PUBLIC_NAMES.includes(name),
);

const ROLES: Role[] = ['owner', 'editor', 'viewer'];
const ALLOWED_ROLES: [CallableName, Role[]][] = [
  ['updateMembership', ROLES],
  ['leaveCounter', ['editor', 'viewer']],
  ['changeCounter', ['owner', 'editor']],
  ['setCounter', ['owner', 'editor']],
  ['resetCounter', ['owner', 'editor']],
  ['undoOperation', ['owner', 'editor']],
  ['updateCounter', ['owner']],
  ['convertCountdown', ['owner']],
  ['deleteCounter', ['owner']],
  ['createInvite', ['owner']],
  ['revokeInvite', ['owner']],
  ['removeMember', ['owner']],
  ['changeMemberRole', ['owner']],
  ['transferOwnership', ['owner']],
];
const COUNTER_NAMES = ALLOWED_ROLES.map(([name]) => name);

let server: HostedServer;

beforeEach(() => {
  server = new HostedServer();
});

/** Creates the state in which the valid request for `name` can succeed. */
async function arrangeCounter(name: CallableName): Promise<SharedCounter> {
  if (name === 'convertCountdown') {
    const shared = await createSharedCounter(server, createCountdown);
    server.nowMs += 60 * DAY_MS;
    return shared;
  }
  const shared = await createSharedCounter(server);
  if (name === 'undoOperation') {
    await shared.owner.callFunction('setCounter', {
      ...createValidRequests(shared).setCounter,
      opId: 'set',
    });
  }
  return shared;
}

async function expectRefusals(
  caller: HostedClient,
  shared: SharedCounter,
  names: CallableName[],
  reason: string,
): Promise<void> {
  const requests = createValidRequests(shared);
  const database = await server.readDatabase();
  for (const name of names) {
    const outcome = await getOutcome(caller.callFunction(name, requests[name]));
    expect([name, outcome]).toEqual([name, reason]);
  }
  expect(await server.readDatabase()).toEqual(database);
}

describe.each(ROLES)('a member with the role %s', role => {
  const getNames = (isAllowed: boolean) =>
    ALLOWED_ROLES.filter(([, roles]) => roles.includes(role) === isAllowed).map(
      ([name]) => name,
    );

  test.each(getNames(true))('can call %s', async name => {
    const shared = await arrangeCounter(name);
    const request = createValidRequests(shared)[name];

    expect(await getOutcome(shared[role].callFunction(name, request))).toBe(
      'ok',
    );
  });

  test(`cannot call ${getNames(false).join(', ')}`, async () => {
    const shared = await createSharedCounter(server);

    await expectRefusals(
      shared[role],
      shared,
      getNames(false),
      'insufficient_role',
    );
  });
});

describe('a caller without access changes nothing', () => {
  let shared: SharedCounter;

  beforeEach(async () => {
    shared = await createSharedCounter(server);
  });

  test('as a stranger', async () => {
    const stranger = await server.createDevice({isPro: true});

    await expectRefusals(stranger, shared, COUNTER_NAMES, 'counter_removed');
  });

  test('as a removed member', async () => {
    const {counterId, owner, editor} = shared;
    await owner.callFunction('removeMember', {
      counterId,
      deviceId: editor.deviceId,
    });

    await expectRefusals(editor, shared, COUNTER_NAMES, 'counter_removed');
  });

  test('as the owner of a counter whose deletion was interrupted', async () => {
    await server.firestore
      .doc(`counters/${shared.counterId}`)
      .update({deletedAt: server.nowMs});

    await expectRefusals(
      shared.owner,
      shared,
      COUNTER_NAMES,
      'counter_removed',
    );
  });

  test('without an ID token', async () => {
    await expectRefusals(
      server.createClient(),
      shared,
      PRIVATE_NAMES,
      'unauthenticated',
    );
  });

  test('with the token of a signed-out session', async () => {
    await shared.owner.callFunction(
      'replaceRecoveryCode',
      createValidRequests(shared).replaceRecoveryCode,
    );

    await expectRefusals(
      shared.owner,
      shared,
      PRIVATE_NAMES,
      'session_revoked',
    );
  });

  test('with the token of a device that is being erased', async () => {
    await server.firestore
      .doc(`devices/${shared.owner.deviceId}`)
      .update({deletedAt: server.nowMs});

    await expectRefusals(
      shared.owner,
      shared,
      PRIVATE_NAMES,
      'session_revoked',
    );
  });

  test('with the token of an erased device', async () => {
    await shared.editor.callFunction('deleteDeviceData', {});

    await expectRefusals(
      shared.editor,
      shared,
      PRIVATE_NAMES,
      'session_revoked',
    );
  });
});
