import type {PushMessage} from '../Domain/documents';
import type {PermissionStatus, Unsubscribe} from './system';

export type NotificationKind = 'updates' | 'reminders' | 'milestones';

export interface LocalNotification {
  id: string;
  kind: NotificationKind;
  counterId: string;
  title: string;
  body: string;
}

export interface ScheduledNotification extends LocalNotification {
  /** Trigger instant on the phone's own clock. */
  at: number;
}

/** Delivers the signed-in device's server messages created after `cursorMs`, oldest first. */
export interface PushMessageSource {
  onMessage(
    listener: (message: PushMessage) => void,
    cursorMs: number,
  ): Unsubscribe;
  fetchMessages(cursorMs: number): Promise<PushMessage[]>;
}

export interface PushService extends PushMessageSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns null when messages need no transport token. */
  getToken(): Promise<string | null>;
  show(notification: LocalNotification): Promise<void>;
  /** Replaces any pending trigger with the same ID. */
  scheduleTrigger(notification: ScheduledNotification): Promise<void>;
  cancelScheduled(ids: string[]): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Removes pending triggers and displayed notifications. */
  cancelAll(): Promise<void>;
  /** False on Android until the user allows alarms; triggers can then be an hour late. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Reports tapped notifications, including the one that launched the app. */
  onOpen(listener: (counterId: string) => void): Unsubscribe;
}

export interface BackgroundTasks {
  /** Runs `task` about every 15 minutes while the app is in the background. */
  registerPeriodicTask(task: () => Promise<void>): Unsubscribe;
}
