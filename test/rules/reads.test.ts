import {
  collection,
  count,
  doc,
  getAggregateFromServer,
  getDoc,
  getDocs,
  orderBy,
  query,
  sum,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import {DAY_MS, HOUR_MS} from '../../lib/Domain/durations';
import {FREE_HISTORY_DAYS} from '../../lib/Domain/limits';
import {
  CALLER_NAMES,
  COLLECTION_NAMES,
  createRulesEnvironment,
  isAllowed,
  type CallerName,
  type RulesEnvironment,
} from './rulesEnvironment';

// A signed-out phone keeps reading until its ID token expires, invites excepted.
const OWNER_PHONES: CallerName[] = ['owner', 'staleSession'];
const MEMBERS: CallerName[] = ['owner', 'editor', 'viewer', 'staleSession'];
const FREE_HISTORY_START = Date.now() - FREE_HISTORY_DAYS * DAY_MS;

let rules: RulesEnvironment;

beforeAll(async () => {
  rules = await createRulesEnvironment();
});

function listQueryReaders(name: string, ...constraints: QueryConstraint[]) {
  return rules.listAllowedCallers(firestore =>
    getDocs(query(collection(firestore, name), ...constraints)),
  );
}

test.each<[string, CallerName[]]>([
  ['devices/owner', OWNER_PHONES],
  ['groups/group', OWNER_PHONES],
  ['reminders/reminder', OWNER_PHONES],
  ['apiKeys/key', OWNER_PHONES],
  ['pushMessages/message', OWNER_PHONES],
  ['counters/counter', MEMBERS],
  ['streaks/counter', MEMBERS],
  ['memberships/counter_editor', MEMBERS],
  ['activity/counter_recent', MEMBERS],
  ['invites/token', ['owner']],
  ['secretHashes/hash', []],
  ['purchases/purchase', []],
  ['rateLimits/key', []],
])('%s can be read by %j', async (path, expectedCallers) => {
  expect(
    await rules.listAllowedCallers(firestore => getDoc(doc(firestore, path))),
  ).toEqual(expectedCallers);
});

test.each<[string, string, string, CallerName[]]>([
  ['groups', 'ownerDeviceId', 'owner', OWNER_PHONES],
  ['reminders', 'deviceId', 'owner', OWNER_PHONES],
  ['apiKeys', 'deviceId', 'owner', OWNER_PHONES],
  ['pushMessages', 'deviceId', 'owner', OWNER_PHONES],
  ['memberships', 'deviceId', 'owner', OWNER_PHONES],
  ['memberships', 'counterId', 'counter', MEMBERS],
  ['invites', 'counterId', 'counter', ['owner']],
  ['counters', 'ownerDeviceId', 'owner', []],
  ['activity', 'deviceId', 'removedMember', []],
  ['purchases', 'deviceId', 'owner', []],
])(
  '%s with %s == %s can be listed by %j',
  async (name, field, value, expectedCallers) => {
    expect(await listQueryReaders(name, where(field, '==', value))).toEqual(
      expectedCallers,
    );
  },
);

test.each(COLLECTION_NAMES)('nobody can list all %s', async name => {
  expect(await listQueryReaders(name)).toEqual([]);
});

test('every signed-in phone can read its own device, even once erased or signed out', async () => {
  expect(
    await rules.listAllowedCallers((firestore, uid) =>
      getDoc(doc(firestore, 'devices', uid)),
    ),
  ).toEqual(CALLER_NAMES.filter(name => name !== 'signedOut'));
});

describe('activity history', () => {
  function buildRangeQuery(firestore: Firestore, startMs: number) {
    return query(
      collection(firestore, 'activity'),
      where('counterId', '==', 'counter'),
      where('at', '>=', startMs),
    );
  }

  function listPageReaders(startMs: number) {
    return rules.listAllowedCallers(firestore =>
      getDocs(
        query(
          buildRangeQuery(firestore, startMs),
          where('isVisible', '==', true),
          orderBy('at', 'desc'),
          orderBy('version', 'desc'),
        ),
      ),
    );
  }

  function listAggregateReaders(startMs: number) {
    return rules.listAllowedCallers(firestore =>
      getAggregateFromServer(buildRangeQuery(firestore, startMs), {
        total: sum('delta'),
        entryCount: count(),
      }),
    );
  }

  test('is open to every member within FREE_HISTORY_DAYS', async () => {
    expect(await listPageReaders(FREE_HISTORY_START + HOUR_MS)).toEqual(
      MEMBERS,
    );
  });

  test('is open only to the Pro member beyond FREE_HISTORY_DAYS', async () => {
    expect(await listPageReaders(FREE_HISTORY_START - HOUR_MS)).toEqual([
      'editor',
    ]);
  });

  test('is open only to the Pro member without a bound on `at`', async () => {
    expect(
      await listQueryReaders('activity', where('counterId', '==', 'counter')),
    ).toEqual(['editor']);
  });

  test('applies the same limit to aggregations', async () => {
    expect(await listAggregateReaders(FREE_HISTORY_START + HOUR_MS)).toEqual(
      MEMBERS,
    );
    expect(await listAggregateReaders(FREE_HISTORY_START - HOUR_MS)).toEqual([
      'editor',
    ]);
  });

  test('hides an old entry from a free member who knows its ID', async () => {
    const path = 'activity/counter_old';
    await rules.seedDocuments({
      [path]: {counterId: 'counter', at: FREE_HISTORY_START - HOUR_MS},
    });

    expect(await isAllowed(getDoc(doc(rules.clients.viewer, path)))).toBe(
      false,
    );
  });
});
