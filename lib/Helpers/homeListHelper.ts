/** Orders counters into the sections and rows of Home. */
import {getCountdownStatus} from '../Domain/countdown';
import type {CountdownInfo} from '../Domain/counter';
import type {Group} from '../Domain/documents';
import {findGroup, UNGROUPED_NAME} from '../Domain/groups';
import type {CounterEntry} from '../Stores/counterStore';
import {matchesQuery} from './textHelper';

const UNGROUPED_SECTION_ID = 'ungrouped';

export interface HomeSection {
  id: string;
  name: string;
  entries: CounterEntry[];
}

export type HomeItem =
  | {kind: 'header'; key: string; section: HomeSection; isCollapsed: boolean}
  | {kind: 'empty_group'; key: string}
  | {
      kind: 'counter';
      key: string;
      entry: CounterEntry;
      isFirst: boolean;
      isLast: boolean;
    };

/** Returns the instant of the occurrence that is ahead or today, or null for a passed event. */
function getActiveOccurrenceAt(
  countdown: CountdownInfo,
  nowMs: number,
): number | null {
  // Skips the zone arithmetic for most rows; this runs for every countdown each minute.
  if (countdown.targetAt > nowMs) {
    return countdown.targetAt;
  }
  const {phase, occurrence} = getCountdownStatus(countdown, nowMs);
  return phase === 'passed' ? null : occurrence.at;
}

export function findNextCountdown(
  entries: CounterEntry[],
  nowMs: number,
): CountdownInfo | null {
  let next: CountdownInfo | null = null;
  let nextAt = Infinity;
  for (const {counter} of entries) {
    if (counter.type === 'countdown') {
      const occurrenceAt = getActiveOccurrenceAt(counter, nowMs) ?? Infinity;
      if (occurrenceAt < nextAt) {
        next = counter;
        nextAt = occurrenceAt;
      }
    }
  }
  return next;
}

/** Keeps the order of `entries`, except that passed events come last in their section. */
export function createHomeSections(
  entries: CounterEntry[],
  groups: Group[],
  nowMs: number,
): HomeSection[] {
  const passedEntries = new Set(
    entries.filter(
      ({counter}) =>
        counter.type === 'countdown' &&
        getActiveOccurrenceAt(counter, nowMs) === null,
    ),
  );
  const sections: HomeSection[] = groups.map(({id, name}) => ({
    id,
    name,
    entries: [],
  }));
  const ungrouped: HomeSection = {
    id: UNGROUPED_SECTION_ID,
    name: UNGROUPED_NAME,
    entries: [],
  };
  for (const entry of [
    ...entries.filter(other => !passedEntries.has(other)),
    ...passedEntries,
  ]) {
    (findGroup(sections, entry.membership.groupId) ?? ungrouped).entries.push(
      entry,
    );
  }
  return ungrouped.entries.length > 0 ? [...sections, ungrouped] : sections;
}

/** Keeps the counters whose name, with their group's name, matches `query`. */
export function searchSections(
  sections: HomeSection[],
  query: string,
): HomeSection[] {
  return sections
    .map(section => {
      const groupName = section.id === UNGROUPED_SECTION_ID ? '' : section.name;
      return {
        ...section,
        entries: section.entries.filter(({counter}) =>
          matchesQuery(`${counter.name} ${groupName}`, query),
        ),
      };
    })
    .filter(section => section.entries.length > 0);
}

export function listHomeItems(
  sections: HomeSection[],
  collapsedSectionIds: string[],
): HomeItem[] {
  return sections.flatMap<HomeItem>(section => {
    const {id, entries} = section;
    const isCollapsed = collapsedSectionIds.includes(id);
    const header: HomeItem = {
      kind: 'header',
      key: `header/${id}`,
      section,
      isCollapsed,
    };
    if (isCollapsed) {
      return header;
    }
    if (entries.length === 0) {
      return [header, {kind: 'empty_group', key: `empty/${id}`}];
    }
    const rows = entries.map<HomeItem>((entry, index) => ({
      kind: 'counter',
      key: entry.counter.id,
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    }));
    return [header, ...rows];
  });
}
