import type {Counter} from '../../../lib/Domain/counter';
import {
  FIRESTORE_FORMAT_VERSION,
  getChangeNotificationId,
  type ActivityEntry,
  type PushContent,
} from '../../../lib/Domain/documents';
import {createUuid} from '../../../lib/Domain/random';
import {getActivityRef, getCollections} from '../core/collections';
import type {OptimisticTransaction} from '../core/optimisticTransaction';
import type {CounterBookkeeping, StoredCounter} from '../core/storedDocuments';
import {
  findNextEventNotice,
  getEarliestDueAt,
  isUpdate,
  removeUnclaimedNotices,
  type NoticeKind,
} from '../notifications/noticeQueue';

export type Actor = Pick<ActivityEntry, 'deviceId' | 'displayName' | 'source'>;

export type EntryContent = Pick<ActivityEntry, 'action'> &
  Partial<
    Pick<
      ActivityEntry,
      'oldValue' | 'newValue' | 'delta' | 'detail' | 'isVisible'
    >
  > & {opId?: string};

function extractCounter(storedCounter: StoredCounter): Counter {
  const counter: Counter & Partial<StoredCounter> = {...storedCounter};
  delete counter.bookkeeping;
  delete counter.formatVersion;
  return counter;
}

/**
 * Collects one transaction's changes to a counter. Every change to the counter
 * or to its members' rights ends in `save`, so one precondition covers them all.
 */
export class CounterDraft {
  counter: Counter;
  readonly bookkeeping: CounterBookkeeping;
  /** Never precedes the last write, so `at` follows `version` despite clock skew between instances. */
  readonly nowMs: number;

  constructor(
    readonly transaction: OptimisticTransaction,
    storedCounter: StoredCounter,
    nowMs: number,
  ) {
    this.counter = extractCounter(storedCounter);
    this.bookkeeping = {...storedCounter.bookkeeping};
    this.nowMs = Math.max(nowMs, storedCounter.updatedAt);
  }

  /** Logs an entry at the current `version`. */
  addEntry(actor: Actor, content: EntryContent): ActivityEntry {
    const {opId = createUuid(), ...fields} = content;
    const {id: counterId, version} = this.counter;
    const ref = getActivityRef(this.transaction.firestore, counterId, opId);
    const entry: ActivityEntry = {
      id: ref.id,
      counterId,
      deviceId: actor.deviceId,
      displayName: actor.displayName,
      source: actor.source,
      oldValue: null,
      newValue: null,
      delta: 0,
      detail: null,
      isVisible: true,
      ...fields,
      version,
      at: this.nowMs,
    };
    this.transaction.set(ref, entry);
    this.counter.updatedAt = this.nowMs;
    return entry;
  }

  /** Replaces any unclaimed notice of the same kind, which keeps the document small. */
  queueNotice(content: PushContent, actorId: string | null): void {
    const {id, memberCount} = this.counter;
    const {revision, throttledUntil} = this.bookkeeping;
    if (isUpdate(content) && memberCount === 1) {
      return;
    }
    this.cancelNotice(content.kind);
    this.bookkeeping.notices.push({
      notificationId: getChangeNotificationId(id, content.kind, revision),
      content,
      actorId,
      occurredAt: this.nowMs,
      dueAt: Math.max(this.nowMs, isUpdate(content) ? throttledUntil : 0),
      attemptCount: 0,
    });
  }

  cancelNotice(kind: NoticeKind): void {
    const {notices} = this.bookkeeping;
    this.bookkeeping.notices = removeUnclaimedNotices(notices, kind);
  }

  scheduleEventNotice(): void {
    this.cancelNotice('event_reached');
    const notice =
      this.counter.type === 'countdown' &&
      findNextEventNotice(this.counter, this.nowMs);
    if (notice) {
      this.bookkeeping.notices.push(notice);
    }
  }

  saveChanges(): void {
    const {counters} = getCollections(this.transaction.firestore);
    const {revision, notices} = this.bookkeeping;
    this.transaction.set(counters.doc(this.counter.id), {
      ...this.counter,
      formatVersion: FIRESTORE_FORMAT_VERSION,
      bookkeeping: {
        ...this.bookkeeping,
        revision: revision + 1,
        dueAt: getEarliestDueAt(notices),
      },
    });
  }
}
