/** Shows the server's messages as notifications. */
import {updateDevice} from '../Apis/accountApi';
import {fetchCounter} from '../Apis/counterApi';
import type {PushMessage} from '../Domain/documents';
import {MINUTE_MS, SECOND_MS} from '../Domain/durations';
import {composeNotification} from '../Helpers/notificationHelper';
import type {Unsubscribe} from '../Platform/system';
import type {AppContext} from './appContext';
import {
  markDelivered,
  selectNotificationSettings,
  showOnce,
} from './notificationDelivery';
import {refreshNotificationPermission} from './notificationPermissionService';
import {waitForState} from './subscriptions';

/** Overlapping server runs can commit messages out of `createdAt` order. */
const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;
const RECORD_TIMEOUT_MS = 5 * SECOND_MS;

export function getMessageCursor({stores, ticker}: AppContext): number {
  const cursorMs =
    stores.notifications.getState().messageCursorMs ?? ticker.getNowMs();
  stores.notifications.setState({messageCursorMs: cursorMs});
  return cursorMs - CURSOR_OVERLAP_MS;
}

async function showMessage(
  context: AppContext,
  message: PushMessage,
): Promise<void> {
  const {account, counters, system} = context.stores;
  const {notificationId: id, counterId, content, createdAt: at} = message;
  const viewStore = counters.getViewStore(counterId);
  const isMember =
    counters.list.getState().memberCounterIds?.includes(counterId) ?? true;
  await waitForState(
    viewStore,
    view => view !== null || !isMember,
    RECORD_TIMEOUT_MS,
  );
  const view = viewStore.getState();
  if (
    !view ||
    view.membership.isMuted ||
    system.getState().notificationPermission !== 'granted'
  ) {
    markDelivered(context, [id]);
    return;
  }
  // The cached counter can still hold the date from before the move.
  const counter =
    content.kind === 'date_moved'
      ? await fetchCounter(context.database, counterId)
      : view.counter;
  if (!counter) {
    return;
  }
  const settings = selectNotificationSettings(account.getState());
  const notification = composeNotification(
    {id, counter, content, at},
    system.getState().locale,
    settings.hidesNames,
  );
  if (settings[notification.kind]) {
    await showOnce(context, notification);
  } else {
    markDelivered(context, [id]);
  }
}

/** Of several messages of one kind about one counter, only the newest shows. */
export function showMessages(
  context: AppContext,
  messages: PushMessage[],
): Promise<void> {
  return context.enqueueNotificationTask(async () => {
    await refreshNotificationPermission(context);
    const newestByTopic = new Map(
      messages.map(message => [
        `${message.counterId}/${message.content.kind}`,
        message,
      ]),
    );
    const newest = [...newestByTopic.values()];
    const newestIds = newest.map(({notificationId}) => notificationId);
    markDelivered(
      context,
      messages
        .map(({notificationId}) => notificationId)
        .filter(id => !newestIds.includes(id)),
    );
    for (const message of newest) {
      await showMessage(context, message);
    }
    context.stores.notifications.setState(({messageCursorMs}) => ({
      messageCursorMs: messages.reduce(
        (cursorMs, {createdAt}) => Math.max(cursorMs, createdAt),
        messageCursorMs ?? 0,
      ),
    }));
  });
}

async function registerPushToken(
  {services, stores, database}: AppContext,
  deviceId: string,
): Promise<void> {
  const pushToken = await services.push.getToken();
  if (
    pushToken !== null &&
    pushToken !== stores.account.getState().device?.pushToken
  ) {
    await updateDevice(database, deviceId, {pushToken});
  }
}

export function startPushMessages(
  context: AppContext,
  deviceId: string,
): Unsubscribe {
  const received: PushMessage[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  // The write is refused for a session that has just ended, which the session service handles.
  registerPushToken(context, deviceId).catch(() => {});
  const unsubscribe = context.services.push.onMessage(message => {
    received.push(message);
    clearTimeout(timer);
    timer = setTimeout(() => showMessages(context, received.splice(0)), 0);
  }, getMessageCursor(context));
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
