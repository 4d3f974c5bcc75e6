import {
  PUSH_MESSAGE_RETENTION_DAYS,
  purgeExpiredData,
} from '../../functions/src/erasure/purgeExpiredData';
import {processDueEvents} from '../../functions/src/notifications/processDueEvents';
import {DAY_MS} from '../../lib/Domain/durations';
import {
  DELETED_COUNTER_RETENTION_DAYS,
  INVITE_LIFETIME_DAYS,
} from '../../lib/Domain/limits';
import {createDaysSinceCounter} from '../support/counterBuilders';
import {HostedServer} from '../support/hostedServer';
import {createSharedCounter} from '../support/sharedCounter';

let server: HostedServer;

beforeEach(() => {
  server = new HostedServer();
});

async function runPurgeAfter(durationMs: number): Promise<void> {
  server.nowMs += durationMs;
  await purgeExpiredData(server.dependencies);
}

test('removes a counter with everything under it 30 days after its deletion', async () => {
  const {counterId, owner} = await createSharedCounter(
    server,
    createDaysSinceCounter,
  );
  await owner.callFunction('deleteCounter', {counterId});

  await runPurgeAfter(DELETED_COUNTER_RETENTION_DAYS * DAY_MS - 1);
  expect(await server.readCounter(counterId)).toBeDefined();

  await runPurgeAfter(1);
  expect(JSON.stringify(await server.readDatabase())).not.toContain(counterId);
});

test('keeps everything that is live', async () => {
  await createSharedCounter(server);
  await processDueEvents(server.dependencies);
  await server.firestore.doc('apiKeys/key').set({revokedAt: null});
  const database = await server.readDatabase();

  await runPurgeAfter(DAY_MS);

  expect(await server.readDatabase()).toEqual(database);
});

test('removes a revoked invite at once', async () => {
  const {owner, editorToken} = await createSharedCounter(server);
  await owner.callFunction('revokeInvite', {token: editorToken});

  await runPurgeAfter(0);
  expect(await server.readCollection('invites')).toMatchObject([
    {role: 'viewer'},
  ]);
});

test('removes invites when they expire', async () => {
  await createSharedCounter(server);

  await runPurgeAfter(INVITE_LIFETIME_DAYS * DAY_MS);
  expect(await server.readCollection('invites')).toEqual([]);
});

test.each([
  ['pushMessages', 'createdAt', PUSH_MESSAGE_RETENTION_DAYS],
  ['apiKeys', 'revokedAt', 30],
  ['rateLimits', 'expiresAt', 0],
])('removes %s whose %s is %d days old', async (name, field, dayCount) => {
  const collection = server.firestore.collection(name);
  const recentDocument = {[field]: server.nowMs + 1};
  await collection.add({[field]: server.nowMs});
  await collection.add(recentDocument);

  await runPurgeAfter(dayCount * DAY_MS);

  expect(await server.readCollection(name)).toEqual([recentDocument]);
});
