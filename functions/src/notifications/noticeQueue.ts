/** Pure operations on the notices that a counter document carries. */
import {
  findNotifiedOccurrence,
  getNotificationInstant,
} from '../../../lib/Domain/countdown';
import type {CountdownCounter} from '../../../lib/Domain/counter';
import {
  getEventNotificationId,
  type PushContent,
} from '../../../lib/Domain/documents';
import type {Notice} from '../core/storedDocuments';

export type NoticeKind = PushContent['kind'];

/** Kinds that are throttled and skip their actor, most important first. */
export const UPDATE_KINDS: NoticeKind[] = [
  'date_moved',
  'streak_reset',
  'member_joined',
  'value_changed',
];

export function isUpdate({kind}: PushContent): boolean {
  return UPDATE_KINDS.includes(kind);
}

export function removeUnclaimedNotices(
  notices: Notice[],
  kind: NoticeKind,
): Notice[] {
  return notices.filter(
    notice => notice.attemptCount > 0 || notice.content.kind !== kind,
  );
}

export function getEarliestDueAt(notices: Notice[]): number | null {
  return notices.length > 0
    ? Math.min(...notices.map(notice => notice.dueAt))
    : null;
}

/** Returns the notice of the first occurrence that notifies after `nowMs`, if any. */
export function findNextEventNotice(
  countdown: CountdownCounter,
  nowMs: number,
): Notice | null {
  const occurrence = findNotifiedOccurrence(countdown, nowMs);
  if (!occurrence) {
    return null;
  }
  const dueAt = getNotificationInstant(countdown, occurrence);
  return {
    notificationId: getEventNotificationId(countdown.id, occurrence.at),
    content: {kind: 'event_reached', occurrenceAt: occurrence.at},
    actorId: null,
    occurredAt: dueAt,
    dueAt,
    attemptCount: 0,
  };
}
