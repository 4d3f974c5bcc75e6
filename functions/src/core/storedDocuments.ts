/** Server-side additions to the document shapes of lib/Domain. */
import type {Counter} from '../../../lib/Domain/counter';
import type {Device, PushContent} from '../../../lib/Domain/documents';

export interface StoredDevice extends Device {
  formatVersion: number;
  /** Absent until the first key. Changes with each new key, so that concurrent transactions on the keys conflict. */
  createdApiKeyCount?: number;
}

/** `purchases/{store}_{SHA-256 of the store's purchase ID}` */
export interface Purchase {
  store: 'apple' | 'google';
  deviceId: string | null;
  revokedAt: number | null;
  /** The store's time of the newest refund or refund reversal. */
  statusChangedAt: number;
  createdAt: number;
}

/** `rateLimits/{keyId}` */
export interface RateLimit {
  requestTimes: number[];
  expiresAt: number;
}

/** `secretHashes/{secretHash}`: makes each recovery code belong to one device. */
export interface SecretHashOwner {
  deviceId: string;
}

/** A notification that `processDueEvents` has yet to send to a counter's members. */
export interface Notice {
  notificationId: string;
  content: PushContent;
  /** The member who caused the notice and does not receive it. */
  actorId: string | null;
  /** Members who joined later do not receive the notice. */
  occurredAt: number;
  dueAt: number;
  /** 0 until a run claims the notice. */
  attemptCount: number;
}

export interface CounterBookkeeping {
  /** Increments on every write, since Firestore keeps `updateTime` when no field changes. */
  revision: number;
  /** True from reaching `target` until the next reset. */
  isTargetReached: boolean;
  notices: Notice[];
  /** Earliest `dueAt` in `notices`. */
  dueAt: number | null;
  /** No update notice is sent before this instant. */
  throttledUntil: number;
}

export type StoredCounter = Counter & {
  formatVersion: number;
  bookkeeping: CounterBookkeeping;
};
