/** Assembles the app's stores and starts its long-running tasks. */
import type {Unsubscribe} from '../Platform/system';
import {createStores} from '../Stores/stores';
import {startAccountSync} from './accountSyncService';
import type {AppContext} from './appContext';
import {startBackgroundRefresh} from './backgroundRefreshService';
import {startClockSync} from './clockService';
import {startCounterSync} from './counterSyncService';
import {startLinkHandling} from './linkService';
import {startNotificationScheduler} from './notificationScheduler';
import {startOperationSender} from './operationSender';
import {startPendingNotices} from './pendingNoticeService';
import {startPurchaseRecovery} from './purchaseService';
import {startPushMessages} from './pushMessageService';
import {startReminderEnabling} from './reminderService';
import type {Services} from './services';
import {startSession} from './sessionService';
import {startStorageProblemNotices} from './storageProblemService';
import {combineSubscriptions} from './subscriptions';
import {startSystemSync} from './systemService';
import {createTaskQueue} from './taskQueue';
import {superviseTask} from './taskSupervisor';
import {createTicker} from './ticker';
import {startWidgetSync} from './widgetService';

export function createAppContext(services: Services): AppContext {
  const stores = createStores(
    services.storage,
    services.locale.getLocaleSettings(),
  );
  return {
    services,
    stores,
    database: {
      firestore: services.firebase.firestore,
      onListenerFailure: isFailed =>
        stores.system.setState(state => ({
          failedListenerCount: state.failedListenerCount + (isFailed ? 1 : -1),
        })),
    },
    enqueueNotificationTask: createTaskQueue(error =>
      services.crashReporter.reportError(error),
    ),
    ticker: createTicker(
      () =>
        services.clock.getNowMs() + stores.preferences.getState().clockOffsetMs,
    ),
  };
}

function startDeviceTasks(context: AppContext, deviceId: string): Unsubscribe {
  return combineSubscriptions([
    startAccountSync(context, deviceId),
    startCounterSync(context, deviceId),
    startOperationSender(context),
    startClockSync(context),
    startPushMessages(context, deviceId),
    startReminderEnabling(context),
    startPurchaseRecovery(context),
  ]);
}

/** Runs the device tasks while the session status is `signed_in`. */
function startDeviceTaskSupervisor(context: AppContext): Unsubscribe {
  const {identity, session} = context.stores;
  return superviseTask(
    [identity, session],
    () =>
      session.getState().status === 'signed_in'
        ? identity.getState().deviceId
        : null,
    deviceId => startDeviceTasks(context, deviceId),
  );
}

type StartTask = (context: AppContext) => Unsubscribe;

const SYNC_TASKS: StartTask[] = [
  startDeviceTaskSupervisor,
  startSession,
  startWidgetSync,
];
const INTERACTIVE_TASKS: StartTask[] = [
  startLinkHandling,
  startNotificationScheduler,
  startBackgroundRefresh,
  startPendingNotices,
];

function startAfterHydration(
  context: AppContext,
  tasks: StartTask[],
): Unsubscribe {
  const subscriptions = [
    startStorageProblemNotices(context),
    startSystemSync(context),
  ];
  let isStopped = false;
  context.stores.hydrateStores().then(() => {
    if (!isStopped) {
      subscriptions.push(...tasks.map(startTask => startTask(context)));
    }
  });
  return () => {
    isStopped = true;
    combineSubscriptions(subscriptions.splice(0))();
  };
}

/** Loads the cache, then signs in and syncs. Returns the function that stops everything. */
export function startApp(context: AppContext): Unsubscribe {
  return startAfterHydration(context, [...INTERACTIVE_TASKS, ...SYNC_TASKS]);
}

/** `startApp` without the tasks that need a screen or that only a running app may register. */
export function startHeadlessApp(context: AppContext): Unsubscribe {
  return startAfterHydration(context, SYNC_TASKS);
}
