import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {SECOND_MS} from '../../Domain/durations';
import type {
  LocalNotification,
  NotificationKind,
  PushMessageSource,
  PushService,
} from '../pushService';
import type {PermissionStatus} from '../system';
import {permissionStorage} from './storage';

const HAS_REQUESTED_KEY = 'hasRequestedNotifications';

const CHANNELS: Record<
  NotificationKind,
  {name: string; importance: AndroidImportance}
> = {
  updates: {name: 'Updates', importance: AndroidImportance.DEFAULT},
  reminders: {name: 'Reminders', importance: AndroidImportance.HIGH},
  milestones: {name: 'Milestones', importance: AndroidImportance.HIGH},
};

async function buildNotification({
  id,
  kind,
  counterId,
  title,
  body,
}: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: kind,
    sound: 'default',
    ...CHANNELS[kind],
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {counterId},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: '#1D4ED8',
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default', threadId: counterId},
  };
}

/** Notifee renders the title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

async function getPermission(): Promise<PermissionStatus> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports DENIED before the first request as well.
  const hasRequested =
    Platform.OS === 'android'
      ? (await permissionStorage.getItem(HAS_REQUESTED_KEY)) !== null
      : authorizationStatus === AuthorizationStatus.DENIED;
  return hasRequested ? 'denied' : 'undetermined';
}

async function canScheduleExactly(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/**
 * Subscribes at once and holds a press until the app listens, because a press
 * that launches the app is reported before the first render.
 */
function createOpenSubscription(): PushService['onOpen'] {
  let currentListener: ((counterId: string) => void) | null = null;
  let pendingCounterId: string | null = null;
  let lastNotificationId: string | undefined;

  function deliverPendingPress() {
    if (currentListener && pendingCounterId !== null) {
      currentListener(pendingCounterId);
      pendingCounterId = null;
    }
  }

  function handlePress(notification: Notification | undefined) {
    const counterId = notification?.data?.counterId;
    // A launching press arrives both as an event and as the initial notification.
    if (
      typeof counterId === 'string' &&
      notification?.id !== lastNotificationId
    ) {
      lastNotificationId = notification?.id;
      pendingCounterId = counterId;
      deliverPendingPress();
    }
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    currentListener = listener;
    deliverPendingPress();
    notifee
      .getInitialNotification()
      .then(initial => handlePress(initial?.notification));
    return () => {
      currentListener = null;
    };
  };
}

/** Call once per process: notifee keeps a single background event handler. */
export function createPushService(
  messageSource: PushMessageSource,
): PushService {
  return {
    ...messageSource,
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await permissionStorage.setItem(HAS_REQUESTED_KEY, 'true');
      return getPermission();
    },
    getToken: async () => null,
    async show(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    async scheduleTrigger(notification) {
      const content = await buildNotification(notification);
      const alarmType = (await canScheduleExactly())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(content, {
        type: TriggerType.TIMESTAMP,
        // Notifee throws for a timestamp that has passed since the caller computed it.
        timestamp: Math.max(notification.at, Date.now() + 2 * SECOND_MS),
        alarmManager: {type: alarmType},
      });
    },
    async cancelScheduled(ids) {
      await Promise.all(ids.map(id => notifee.cancelTriggerNotification(id)));
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelAll: () => notifee.cancelAllNotifications(),
    canScheduleExactly,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    onOpen: createOpenSubscription(),
  };
}
