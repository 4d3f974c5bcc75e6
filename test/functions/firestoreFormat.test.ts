/** Later releases must keep working on these documents: add a fixture per format, and edit none. */
import {processDueEvents} from '../../functions/src/notifications/processDueEvents';
import {FIRESTORE_FORMAT_VERSION} from '../../lib/Domain/documents';
import fixture from '../fixtures/firestoreFormat1.json';
import {hostHttpFunction} from '../support/hostedFunctions';
import {HostedServer, type HostedClient} from '../support/hostedServer';
import {getOutcome} from '../support/outcomes';

let server: HostedServer;
let owner: HostedClient;

beforeEach(async () => {
  server = new HostedServer();
  server.nowMs = fixture.savedAt;
  owner = server.createClient('owner-id');
  const batch = server.firestore.batch();
  for (const [path, data] of Object.entries(fixture.documents)) {
    batch.create(server.firestore.doc(path), data);
  }
  await batch.commit();
});

test('the current format has a fixture', () => {
  expect(fixture.documents['counters/tally'].formatVersion).toBe(
    FIRESTORE_FORMAT_VERSION,
  );
});

test('a stored recovery code restores its device', async () => {
  const request = {recoveryCode: fixture.recoveryCode};

  expect(
    await getOutcome(
      server.createClient().callFunction('restoreDevice', request),
    ),
  ).toBe('ok');
});

test('a stored counter takes a new operation and ignores a logged one', async () => {
  const response = await server
    .createClient('editor-id')
    .callFunction('changeCounter', {
      counterId: 'tally',
      operations: [
        {opId: 'tap', delta: 7},
        {opId: 'new', delta: 1},
      ],
    });

  expect(response).toMatchObject({value: 8, version: 2});
});

test('a stored streak reset can be undone', async () => {
  await owner.callFunction('undoOperation', {
    counterId: 'streak',
    opId: 'undo',
    targetOpId: 'reset',
  });

  expect(await server.readCounter('streak')).toMatchObject({
    startAt: '2026-12-29',
  });
});

test('a stored invite admits a new member', async () => {
  const newcomer = await server.createDevice();

  expect(
    await newcomer.callFunction('joinCounter', {token: fixture.inviteToken}),
  ).toEqual({counterId: 'tally'});
});

test('stored notices are sent', async () => {
  server.nowMs = Date.parse('2027-06-12T14:00Z');

  await processDueEvents(server.dependencies);

  const messages = await server.readCollection('pushMessages');
  expect(messages.map(message => message.content.kind).sort()).toEqual([
    'event_reached',
    'member_joined',
    'value_changed',
  ]);
});

test('a stored API key reads all three counter types', async () => {
  const origin = await hostHttpFunction('serveApi', server.dependencies);

  const response = await fetch(`${origin}/v1/counters`, {
    headers: {Authorization: `Bearer ${fixture.apiKey}`},
  });

  expect(await response.json()).toMatchObject({
    counters: [{id: 'event'}, {id: 'streak'}, {id: 'tally'}],
  });
});

test('a stored device can be erased', async () => {
  await owner.callFunction('deleteDeviceData', {});

  expect(JSON.stringify(await server.readDatabase())).not.toContain('owner-id');
});
