import type {Group} from '../../lib/Domain/documents';
import {
  getGroupName,
  getNextSort,
  getSortChanges,
  isDuplicateGroupName,
} from '../../lib/Domain/groups';

function createGroups(sorts: Record<string, number>): Group[] {
  return Object.entries(sorts).map(([id, sort]) => ({
    id,
    name: id,
    ownerDeviceId: 'owner',
    sort,
  }));
}

describe('getSortChanges', () => {
  test('returns only the groups that change index', () => {
    expect(getSortChanges(createGroups({a: 0, b: 1, c: 2}), 'c', 1)).toEqual(
      createGroups({c: 1, b: 2}),
    );
  });

  test('separates groups with equal sort values', () => {
    expect(getSortChanges(createGroups({a: 3, b: 3}), 'a', 1)).toEqual(
      createGroups({b: 0, a: 1}),
    );
  });
});

test('getNextSort follows the largest sort value after a deletion', () => {
  expect(getNextSort(createGroups({a: 0, c: 2}))).toBe(3);
});

test('getGroupName treats a deleted group as "Ungrouped"', () => {
  expect(getGroupName(createGroups({a: 0}), 'deleted')).toBe('Ungrouped');
});

test.each([
  ['TEAM', true],
  ['ungrouped', true],
  ['Teams', false],
])('isDuplicateGroupName("%s") is %s', (name, expected) => {
  expect(isDuplicateGroupName(name, createGroups({Team: 0}))).toBe(expected);
});
