/** Keeps a valid API key of kind `phone` in the storage that widgets and shortcuts read. */
import {subscribeToKeyRevocation} from '../Apis/widgetKeyApi';
import {getBackoffDelayMs} from '../Domain/backoff';
import type {Unsubscribe} from '../Platform/system';
import {selectIsPro} from '../Stores/accountStore';
import type {AppContext} from './appContext';
import {combineSubscriptions} from './subscriptions';

const KEY_LABEL = 'Widgets and shortcuts';

function startKeyCreation({services, stores}: AppContext): Unsubscribe {
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function createKey(retryIndex: number) {
    try {
      // Not callServer: while this phone replaces its recovery code, a
      // session_revoked response must not start a sign-in.
      const {apiKey, keyId} = await services.callFunction('createApiKey', {
        label: KEY_LABEL,
        kind: 'phone',
      });
      if (!isStopped) {
        await services.widgets.setApiKey(apiKey);
      }
      if (!isStopped) {
        stores.preferences.setState({widgetKeyId: keyId});
      }
    } catch {
      if (!isStopped) {
        retryTimer = setTimeout(
          () => createKey(retryIndex + 1),
          getBackoffDelayMs(retryIndex),
        );
      }
    }
  }

  createKey(0);
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
  };
}

function startKeyTask(
  context: AppContext,
  deviceId: string,
  keyId: string | null,
): Unsubscribe {
  if (keyId === null) {
    return startKeyCreation(context);
  }
  return subscribeToKeyRevocation(context.database, deviceId, keyId, () =>
    context.stores.preferences.setState({widgetKeyId: null}),
  );
}

/** Runs while a Pro device is signed in and connected. */
export function startWidgetKeySync(context: AppContext): Unsubscribe {
  const {account, identity, preferences, session, system} = context.stores;
  let runningTaskId: string | null = null;
  let stopTask: Unsubscribe | null = null;

  function updateTask() {
    const isEligible =
      session.getState().status === 'signed_in' &&
      system.getState().isConnected &&
      selectIsPro(account.getState());
    const deviceId = isEligible ? identity.getState().deviceId : null;
    const {widgetKeyId} = preferences.getState();
    const taskId = deviceId && `${deviceId}/${widgetKeyId}`;
    if (taskId !== runningTaskId) {
      runningTaskId = taskId;
      stopTask?.();
      stopTask = deviceId ? startKeyTask(context, deviceId, widgetKeyId) : null;
    }
  }

  updateTask();
  return combineSubscriptions([
    ...[account, identity, preferences, session, system].map(store =>
      store.subscribe(updateTask),
    ),
    () => stopTask?.(),
  ]);
}
