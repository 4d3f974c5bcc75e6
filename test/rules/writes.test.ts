import {
  deleteDoc,
  doc,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import {DEFAULT_NOTIFICATION_SETTINGS} from '../../lib/Domain/documents';
import {
  MAX_GROUP_NAME_LENGTH,
  MAX_REMINDER_OFFSET_MINUTES,
} from '../../lib/Domain/limits';
import {createUuid} from '../../lib/Domain/random';
import {
  buildGroup,
  buildReminder,
  createRulesEnvironment,
  isAllowed,
  SEED_DOCUMENTS,
  type CallerName,
  type RulesEnvironment,
} from './rulesEnvironment';

const MEMBERS: CallerName[] = ['owner', 'editor', 'viewer'];
const LIVE_DEVICES: CallerName[] = [...MEMBERS, 'stranger', 'removedMember'];

let rules: RulesEnvironment;

beforeAll(async () => {
  rules = await createRulesEnvironment();
});

describe.each<[string, object]>([
  ['devices/owner', {isPro: true}],
  ['counters/counter', {value: 99}],
  ['streaks/counter', {best: 99}],
  ['memberships/counter_viewer', {role: 'owner'}],
  ['activity/counter_recent', {delta: 99}],
  ['invites/token', {revoked: false}],
  ['apiKeys/key', {revokedAt: null}],
  ['pushMessages/message', {createdAt: 2}],
  ['secretHashes/hash', {deviceId: 'stranger'}],
  ['purchases/purchase', {deviceId: 'stranger'}],
  ['rateLimits/key', {expiresAt: 0}],
])('%s', (path, changes) => {
  test(`nobody can write ${JSON.stringify(changes)}`, async () => {
    expect(
      await rules.listAllowedCallers(firestore =>
        updateDoc(doc(firestore, path), changes),
      ),
    ).toEqual([]);
  });

  test('nobody can delete it', async () => {
    expect(
      await rules.listAllowedCallers(firestore =>
        deleteDoc(doc(firestore, path)),
      ),
    ).toEqual([]);
  });

  test('nobody can create a sibling', async () => {
    expect(
      await rules.listAllowedCallers(firestore =>
        setDoc(doc(firestore, `${path}2`), SEED_DOCUMENTS[path]!),
      ),
    ).toEqual([]);
  });
});

test('nobody can make themselves a member', async () => {
  expect(
    await rules.listAllowedCallers((firestore, deviceId) =>
      setDoc(doc(firestore, `memberships/counter_${deviceId}`), {
        counterId: 'counter',
        deviceId,
        role: 'owner',
      }),
    ),
  ).toEqual([]);
});

describe('devices', () => {
  const VALID_CHANGES = {
    'notificationSettings.updates': false,
    pushToken: 'token',
  };

  test('a live device can change its own notification settings and push token', async () => {
    expect(
      await rules.listAllowedCallers((firestore, uid) =>
        updateDoc(doc(firestore, 'devices', uid), VALID_CHANGES),
      ),
    ).toEqual(LIVE_DEVICES);
  });

  test("a device's settings can be changed by that device alone", async () => {
    expect(
      await rules.listAllowedCallers(firestore =>
        updateDoc(doc(firestore, 'devices/viewer'), VALID_CHANGES),
      ),
    ).toEqual(['viewer']);
  });

  test.each<[string, unknown]>([
    ['isPro', true],
    ['displayName', 'Kim'],
    ['sessionVersion', 5],
    ['secretHash', 'hash'],
    ['ownedCounterCount', -10],
    ['deletedAt', 1],
    ['pushToken', 'x'.repeat(4097)],
    ['notificationSettings.updates', 'yes'],
    ['notificationSettings.unknown', true],
    [
      'notificationSettings',
      {...DEFAULT_NOTIFICATION_SETTINGS, hidesNames: null},
    ],
  ])('a device cannot write a forbidden %s', async (field, value) => {
    const ref = doc(rules.clients.viewer, 'devices/viewer');

    expect(
      await isAllowed(updateDoc(ref, {...VALID_CHANGES, [field]: value})),
    ).toBe(false);
  });
});

describe.each([
  {name: 'groups', buildDocument: buildGroup, creators: LIVE_DEVICES},
  {name: 'reminders', buildDocument: buildReminder, creators: MEMBERS},
])('$name', ({name, buildDocument, creators}) => {
  let id: string;

  beforeEach(async () => {
    id = createUuid();
    await rules.seedDocuments({[`${name}/${id}`]: buildDocument(id)});
  });

  test(`can be created by ${creators.join(', ')}`, async () => {
    expect(
      await rules.listAllowedCallers((firestore, uid) => {
        const newId = createUuid();
        return setDoc(doc(firestore, name, newId), buildDocument(newId, uid));
      }),
    ).toEqual(creators);
  });

  test('cannot be created for another device', async () => {
    const ref = doc(rules.clients.editor, name, 'foreign');

    expect(await isAllowed(setDoc(ref, buildDocument('foreign')))).toBe(false);
  });

  test('can be replaced only by their owner', async () => {
    expect(
      await rules.listAllowedCallers((firestore, uid) =>
        setDoc(doc(firestore, name, id), buildDocument(id, uid)),
      ),
    ).toEqual(['owner']);
  });

  test('cannot be handed to another device', async () => {
    const ref = doc(rules.clients.owner, name, id);

    expect(await isAllowed(setDoc(ref, buildDocument(id, 'editor')))).toBe(
      false,
    );
  });

  test.each(['editor', 'stranger', 'signedOut', 'staleSession'] as const)(
    'cannot be deleted by %s',
    async callerName => {
      expect(
        await isAllowed(deleteDoc(doc(rules.clients[callerName], name, id))),
      ).toBe(false);
    },
  );

  test('can be deleted by their owner, repeatedly', async () => {
    const ref = doc(rules.clients.owner, name, id);
    await deleteDoc(ref);

    expect(await isAllowed(deleteDoc(ref))).toBe(true);
  });

  test('can be written 100 to a batch', async () => {
    const batch = writeBatch(rules.clients.owner);
    for (const newId of Array.from({length: 100}, createUuid)) {
      batch.set(doc(rules.clients.owner, name, newId), buildDocument(newId));
    }

    expect(await isAllowed(batch.commit())).toBe(true);
  });
});

test.each<[object, boolean]>([
  [{name: '🎉'.repeat(MAX_GROUP_NAME_LENGTH)}, true],
  [{name: '家族 👨‍👩‍👧'}, true],
  [{name: 'x'.repeat(MAX_GROUP_NAME_LENGTH + 1)}, false],
  [{name: ''}, false],
  [{name: '  '}, false],
  [{name: 'two\nlines'}, false],
  [{name: 5}, false],
  [{sort: 'first'}, false],
  [{id: 'other'}, false],
  [{unknown: true}, false],
])('a group with %j is allowed: %s', async (fields, isExpected) => {
  const id = createUuid();
  const ref = doc(rules.clients.owner, 'groups', id);

  expect(await isAllowed(setDoc(ref, {...buildGroup(id), ...fields}))).toBe(
    isExpected,
  );
});

const BEFORE_EVENT = {kind: 'before_event', time: null};

test.each<[object, boolean]>([
  [{...BEFORE_EVENT, offsetMinutes: MAX_REMINDER_OFFSET_MINUTES}, true],
  [{...BEFORE_EVENT, offsetMinutes: MAX_REMINDER_OFFSET_MINUTES + 1}, false],
  [{...BEFORE_EVENT, offsetMinutes: -1}, false],
  [BEFORE_EVENT, false],
  [{time: '00:00', enabled: false}, true],
  [{time: '24:00'}, false],
  [{offsetMinutes: 5}, false],
  [{kind: 'weekly'}, false],
  [{enabled: 'yes'}, false],
  [{counterId: 'other'}, false],
  [{id: 'other'}, false],
  [{unknown: true}, false],
])('a reminder with %j is allowed: %s', async (fields, isExpected) => {
  const id = createUuid();
  const ref = doc(rules.clients.owner, 'reminders', id);

  expect(await isAllowed(setDoc(ref, {...buildReminder(id), ...fields}))).toBe(
    isExpected,
  );
});
