import {
  GroupCommitter,
  MAX_GROUP_WRITE_COUNT,
} from '../../functions/src/core/groupCommitter';

let committer: GroupCommitter;
let groups: string[][];

beforeEach(() => {
  committer = new GroupCommitter();
  groups = [];
});

/** The item `refused` fails alone, and the item `crash` fails its whole commit. */
function submitItem(key: string, item: string, writeCount = 1) {
  return committer.submitRequest<string, string>(key, {
    item,
    writeCount,
    async commitGroup(items) {
      groups.push(items);
      if (items.includes('crash')) {
        throw new Error('commit failed');
      }
      return items.map(value =>
        value === 'refused'
          ? {status: 'rejected', reason: new Error(value)}
          : {status: 'fulfilled', value},
      );
    },
  });
}

async function getStatuses(items: string[]): Promise<string[]> {
  const outcomes = await Promise.allSettled(
    items.map(item => submitItem('key', item)),
  );
  return outcomes.map(outcome => outcome.status);
}

test('commits the first request alone and those that waited together', async () => {
  const results = await Promise.all(
    ['a', 'b', 'c'].map(item => submitItem('key', item)),
  );

  expect(results).toEqual(['a', 'b', 'c']);
  expect(groups).toEqual([['a'], ['b', 'c']]);
});

test('does not group requests of different keys', async () => {
  await Promise.all(['a', 'b', 'c'].map(item => submitItem(item, item)));

  expect(groups).toEqual([['a'], ['b'], ['c']]);
});

test('caps a group at MAX_GROUP_WRITE_COUNT', async () => {
  await Promise.all(
    ['a', 'b', 'c', 'd'].map(item =>
      submitItem('key', item, MAX_GROUP_WRITE_COUNT / 2),
    ),
  );

  expect(groups).toEqual([['a'], ['b', 'c'], ['d']]);
});

test('rejects only the refused request of a group', async () => {
  expect(await getStatuses(['a', 'refused', 'c'])).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
});

test('continues with the queue after a failed commit', async () => {
  expect(await getStatuses(['crash', 'b'])).toEqual(['rejected', 'fulfilled']);
});
