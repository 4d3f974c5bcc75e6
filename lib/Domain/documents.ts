/**
 * Shapes of the Firestore documents that the app reads, other than counters
 * and streaks. Instants are epoch milliseconds.
 */
import type {CountdownSettings} from './counter';

/** Stored as `formatVersion` on device and counter documents. */
export const FIRESTORE_FORMAT_VERSION = 1;

export interface NotificationSettings {
  updates: boolean;
  reminders: boolean;
  milestones: boolean;
  /** Replaces counter and member names in notifications with generic text. */
  hidesNames: boolean;
}

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  updates: true,
  reminders: true,
  milestones: true,
  hidesNames: false,
};

/** `devices/{uid}` */
export interface Device {
  id: string;
  displayName: string;
  secretHash: string;
  sessionVersion: number;
  isPro: boolean;
  ownedCounterCount: number;
  notificationSettings: NotificationSettings;
  pushToken: string | null;
  createdAt: number;
  deletedAt: number | null;
}

/** `groups/{id}` */
export interface Group {
  id: string;
  ownerDeviceId: string;
  name: string;
  sort: number;
}

export const INVITE_ROLES = ['editor', 'viewer'] as const;
export type InviteRole = (typeof INVITE_ROLES)[number];
export type Role = 'owner' | InviteRole;

/** `memberships/{counterId}_{deviceId}` */
export interface Membership {
  counterId: string;
  deviceId: string;
  displayName: string;
  role: Role;
  /** An ID that matches none of the member's groups means "Ungrouped". */
  groupId: string | null;
  isMuted: boolean;
  joinedAt: number;
}

export function getMembershipId(counterId: string, deviceId: string): string {
  return `${counterId}_${deviceId}`;
}

/** `invites/{token}` */
export interface Invite {
  token: string;
  counterId: string;
  role: InviteRole;
  createdBy: string;
  revoked: boolean;
  expiresAt: number;
}

export type ActivityAction =
  | 'create'
  | 'increment'
  | 'decrement'
  | 'set'
  | 'reset'
  | 'undo'
  | 'rename'
  | 'settings'
  | 'join'
  | 'leave';

export type ActivitySource = 'app' | 'widget' | 'shortcut' | 'api';

export type EventTime = Pick<
  CountdownSettings,
  'targetLocalDateTime' | 'timeZone' | 'isAllDay'
>;

/** Action-specific content. Holds no member's name or ID, so erasure can skip it. */
export type ActivityDetail =
  | {kind: 'renamed'; oldName: string; newName: string}
  | {kind: 'moved'; oldTime: EventTime; newTime: EventTime}
  | {kind: 'converted'}
  | {
      kind: 'streak_reset';
      oldStartAt: string;
      newStartAt: string;
      oldBest: number;
      /** Used by the server's undo only. */
      oldLastResetAt?: number | null;
    }
  | {kind: 'removed_by_owner'}
  | {kind: 'became_owner'};

/** `activity/{counterId}_{opId}`, ordered by `at`, then `version`, then ID. */
export interface ActivityEntry {
  id: string;
  counterId: string;
  /** Null, like `displayName`, once that member has deleted their data. */
  deviceId: string | null;
  displayName: string | null;
  action: ActivityAction;
  /** Counter values, or day counts for a streak reset. */
  oldValue: number | null;
  newValue: number | null;
  /** `newValue - oldValue` for increment and decrement, otherwise 0. Charts sum it. */
  delta: number;
  detail: ActivityDetail | null;
  source: ActivitySource;
  /** False for a change that the clamp reduced to nothing. */
  isVisible: boolean;
  /** Counter version after this entry. */
  version: number;
  at: number;
}

/** `reminders/{id}` */
export interface Reminder {
  id: string;
  counterId: string;
  deviceId: string;
  kind: 'daily' | 'before_event';
  /** `HH:mm` for `daily`, otherwise null. */
  time: string | null;
  /** Minutes before the event for `before_event`, otherwise null. */
  offsetMinutes: number | null;
  enabled: boolean;
}

/** `apiKeys/{id}` */
export interface ApiKey {
  id: string;
  deviceId: string;
  /** `phone` keys belong to widgets and shortcuts and are not listed in Settings. */
  kind: 'personal' | 'phone';
  prefix: string;
  hash: string;
  label: string;
  createdAt: number;
  revokedAt: number | null;
}

/** Holds no names: the phone composes the text from its own copy of the counter. */
export type PushContent =
  | {kind: 'event_reached'; occurrenceAt: number}
  | {kind: 'target_reached'; target: number}
  | {kind: 'value_changed'; value: number}
  | {kind: 'streak_reset'}
  | {kind: 'date_moved'}
  | {kind: 'member_joined'};

/** `pushMessages/{deviceId}_{notificationId}` */
export interface PushMessage {
  notificationId: string;
  deviceId: string;
  counterId: string;
  content: PushContent;
  createdAt: number;
}

/** Shared by the local trigger and the server message, so that only one of them shows. */
export function getEventNotificationId(
  counterId: string,
  occurrenceAt: number,
): string {
  return `event_${counterId}_${occurrenceAt}`;
}

/** `revision` counts the writes to the counter document before the change. */
export function getChangeNotificationId(
  counterId: string,
  kind: PushContent['kind'],
  revision: number,
): string {
  return `${kind}_${counterId}_${revision}`;
}
