/**
 * A run claims a notice by moving its `dueAt` past the run's own timeout, and
 * removes it after sending. An overlapping run finds nothing due, and a notice
 * whose run failed becomes due again.
 */
import {MINUTE_MS} from '../../../lib/Domain/durations';
import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/dependencies';
import {runOptimisticTransaction} from '../core/optimisticTransaction';
import type {Notice} from '../core/storedDocuments';
import {CounterDraft} from '../counters/counterDraft';
import {isUpdate, UPDATE_KINDS} from './noticeQueue';

export const UPDATE_INTERVAL_MS = 5 * MINUTE_MS;
export const CLAIM_DURATION_MS = 2 * MINUTE_MS;
export const MAX_SEND_ATTEMPTS = 5;

function getPriority({content}: Notice): number {
  return UPDATE_KINDS.indexOf(content.kind);
}

/** Claims the due milestones and retries, and the most important due update. */
function claimNotices(draft: CounterDraft): Notice[] {
  const {bookkeeping, nowMs} = draft;
  const claimedNotices: Notice[] = [];
  bookkeeping.notices = bookkeeping.notices
    .filter(
      ({attemptCount, dueAt}) =>
        attemptCount < MAX_SEND_ATTEMPTS || dueAt > nowMs,
    )
    .sort((a, b) => getPriority(a) - getPriority(b))
    .map(notice => {
      if (notice.dueAt > nowMs) {
        return notice;
      }
      if (notice.attemptCount === 0 && isUpdate(notice.content)) {
        if (nowMs < bookkeeping.throttledUntil) {
          return {...notice, dueAt: bookkeeping.throttledUntil};
        }
        bookkeeping.throttledUntil = nowMs + UPDATE_INTERVAL_MS;
      }
      claimedNotices.push(notice);
      return {
        ...notice,
        attemptCount: notice.attemptCount + 1,
        dueAt: nowMs + CLAIM_DURATION_MS,
      };
    });

  const hasReachedEvent = claimedNotices.some(
    ({content, attemptCount}) =>
      content.kind === 'event_reached' && attemptCount === 0,
  );
  if (hasReachedEvent) {
    draft.scheduleEventNotice();
  }
  return claimedNotices;
}

export function claimDueNotices(
  {firestore, clock}: Dependencies,
  counterId: string,
): Promise<Notice[]> {
  const counterRef = getCollections(firestore).counters.doc(counterId);
  return runOptimisticTransaction(firestore, async transaction => {
    const counter = await transaction.get(counterRef);
    const nowMs = clock.getNowMs();
    if (!counter || (counter.bookkeeping.dueAt ?? Infinity) > nowMs) {
      return [];
    }
    const draft = new CounterDraft(transaction, counter, nowMs);
    const notices = claimNotices(draft);
    draft.saveChanges();
    return notices;
  });
}

export function removeSentNotices(
  {firestore, clock}: Dependencies,
  counterId: string,
  sentNotices: Notice[],
): Promise<void> {
  const counterRef = getCollections(firestore).counters.doc(counterId);
  const sentIds = sentNotices.map(notice => notice.notificationId);
  return runOptimisticTransaction(firestore, async transaction => {
    const counter = await transaction.get(counterRef);
    if (counter) {
      const draft = new CounterDraft(transaction, counter, clock.getNowMs());
      draft.bookkeeping.notices = draft.bookkeeping.notices.filter(
        notice => !sentIds.includes(notice.notificationId),
      );
      draft.saveChanges();
    }
  });
}
