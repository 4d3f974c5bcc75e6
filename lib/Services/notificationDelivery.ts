/** Keeps the record by which each notification shows once on this phone. */
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  type NotificationSettings,
} from '../Domain/documents';
import {DAY_MS} from '../Domain/durations';
import type {LocalNotification} from '../Platform/pushService';
import type {AccountState} from '../Stores/accountStore';
import type {AppContext} from './appContext';

/** Longer than the server keeps a message, so that none can arrive again afterwards. */
const DELIVERY_RECORD_LIFETIME_MS = 60 * DAY_MS;

export function selectNotificationSettings({
  device,
}: AccountState): NotificationSettings {
  return device?.notificationSettings ?? DEFAULT_NOTIFICATION_SETTINGS;
}

export function isDelivered({stores}: AppContext, id: string): boolean {
  return id in stores.notifications.getState().deliveredAt;
}

export function forgetTriggers({stores}: AppContext, ids: string[]): void {
  if (ids.length > 0) {
    stores.notifications.setState(({triggers}) => ({
      triggers: Object.fromEntries(
        Object.entries(triggers).filter(([id]) => !ids.includes(id)),
      ),
    }));
  }
}

export function markDelivered(context: AppContext, ids: string[]): void {
  if (ids.length === 0) {
    return;
  }
  const nowMs = context.ticker.getNowMs();
  forgetTriggers(context, ids);
  context.stores.notifications.setState(({deliveredAt}) => ({
    deliveredAt: Object.fromEntries([
      ...Object.entries(deliveredAt).filter(
        ([, at]) => at > nowMs - DELIVERY_RECORD_LIFETIME_MS,
      ),
      ...ids.map(id => [id, nowMs]),
    ]),
  }));
}

/** Shows `notification` unless it or its trigger already has. A pending trigger is cancelled. */
export async function showOnce(
  context: AppContext,
  notification: LocalNotification,
): Promise<void> {
  const {push} = context.services;
  const {id} = notification;
  if (isDelivered(context, id)) {
    return;
  }
  const wasScheduled = id in context.stores.notifications.getState().triggers;
  const isPending = wasScheduled && (await push.getScheduledIds()).includes(id);
  if (isPending) {
    await push.cancelScheduled([id]);
  }
  if (isPending || !wasScheduled) {
    await push.show(notification);
  }
  markDelivered(context, [id]);
}
