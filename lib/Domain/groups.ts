import type {Group} from './documents';

/** Name of the section that holds the counters without a group. */
export const UNGROUPED_NAME = 'Ungrouped';

/** `name` must be normalized. `otherGroups` excludes the group being renamed. */
export function isDuplicateGroupName(
  name: string,
  otherGroups: Group[],
): boolean {
  return [UNGROUPED_NAME, ...otherGroups.map(group => group.name)].some(
    other => other.toLowerCase() === name.toLowerCase(),
  );
}

/** Returns null for an ungrouped counter, whose `groupId` is null or names a deleted group. */
export function findGroup<Item extends Pick<Group, 'id'>>(
  groups: Item[],
  groupId: string | null,
): Item | null {
  return groups.find(({id}) => id === groupId) ?? null;
}

export function getGroupName(groups: Group[], groupId: string | null): string {
  return findGroup(groups, groupId)?.name ?? UNGROUPED_NAME;
}

export function getNextSort(groups: Group[]): number {
  return Math.max(-1, ...groups.map(({sort}) => sort)) + 1;
}

/**
 * Returns the groups whose `sort` changes when `groupId` moves to `newIndex`.
 * Renumbering from 0 also separates equal values written by two phones.
 */
export function getSortChanges(
  groups: Group[],
  groupId: string,
  newIndex: number,
): Group[] {
  const ordered = groups.filter(({id}) => id !== groupId);
  ordered.splice(newIndex, 0, ...groups.filter(({id}) => id === groupId));
  return ordered.flatMap((group, sort) =>
    group.sort === sort ? [] : {...group, sort},
  );
}
