import {escapeSpreadsheetText, formatCsv, type CsvCell} from '../Domain/csv';
import type {
  ActivityDetail,
  ActivityEntry,
  EventTime,
} from '../Domain/documents';
import {getActorName} from './activityTextHelper';

const HEADER_ROW = [
  'Time (UTC)',
  'Member',
  'Action',
  'Old value',
  'New value',
  'Change',
  'Source',
  'Details',
];

function formatEventTime({targetLocalDateTime, timeZone}: EventTime): string {
  return `${targetLocalDateTime} ${timeZone}`;
}

function formatDetail(detail: ActivityDetail): string {
  switch (detail.kind) {
    case 'renamed':
      return `Renamed from ${detail.oldName} to ${detail.newName}`;
    case 'moved':
      return `Moved from ${formatEventTime(detail.oldTime)} to ${formatEventTime(detail.newTime)}`;
    case 'streak_reset':
      return `Streak from ${detail.oldStartAt} to ${detail.newStartAt}`;
    case 'converted':
      return 'Became a days-since counter';
    case 'removed_by_owner':
      return 'Removed by the owner';
    case 'became_owner':
      return 'Became the owner';
  }
}

function createRow(entry: ActivityEntry): CsvCell[] {
  const {at, action, oldValue, newValue, source, detail} = entry;
  return [
    new Date(at).toISOString().slice(0, 19).replace('T', ' '),
    escapeSpreadsheetText(getActorName(entry)),
    action,
    oldValue,
    newValue,
    oldValue === null || newValue === null ? null : newValue - oldValue,
    source,
    detail && escapeSpreadsheetText(formatDetail(detail)),
  ];
}

export function formatActivityCsv(entries: ActivityEntry[]): string {
  return formatCsv([HEADER_ROW, ...entries.map(createRow)]);
}
