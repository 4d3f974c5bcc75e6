import {fetchCounter} from '../Apis/counterApi';
import {resetConnection} from '../Apis/liveData';
import {SECOND_MS} from '../Domain/durations';
import type {Unsubscribe} from '../Platform/system';
import type {AppContext} from './appContext';
import {scheduleNotifications} from './notificationScheduler';
import {getMessageCursor, showMessages} from './pushMessageService';
import {waitForState} from './subscriptions';

/** iOS ends a background task after 30 seconds. */
const SYNC_TIMEOUT_MS = 10 * SECOND_MS;

/** The membership list arrives before the counters, whose cached dates and values can be stale. */
async function waitForCurrentCounters({
  stores,
  database,
}: AppContext): Promise<void> {
  const counterIds = stores.counters.list.getState().memberCounterIds ?? [];
  await Promise.all(counterIds.map(id => fetchCounter(database, id)));
}

/** Collects missed messages and renews the triggers, from the cache when the server is unreachable. */
export async function refreshInBackground(context: AppContext): Promise<void> {
  const {services, stores, database} = context;
  await waitForState(
    stores.session,
    state => state.isHydrated,
    SYNC_TIMEOUT_MS,
  );
  if (stores.identity.getState().deviceId === null) {
    return;
  }
  await resetConnection(database, stores.system.getState().isConnected);
  if (
    await waitForState(
      stores.counters.list,
      state => state.memberCounterIds !== null,
      SYNC_TIMEOUT_MS,
    )
  ) {
    await waitForCurrentCounters(context);
    const messages = await services.push
      .fetchMessages(getMessageCursor(context))
      .catch(() => []);
    await showMessages(context, messages);
  }
  await scheduleNotifications(context);
  await stores.flushStores();
}

export function startBackgroundRefresh(context: AppContext): Unsubscribe {
  return context.services.backgroundTasks.registerPeriodicTask(() =>
    refreshInBackground(context),
  );
}
