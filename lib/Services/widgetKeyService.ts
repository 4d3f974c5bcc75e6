/** Keeps a valid API key of kind `phone` in the storage that widgets and shortcuts read. */
import {subscribeToKeyRevocation} from '../Apis/widgetKeyApi';
import {getBackoffDelayMs} from '../Domain/backoff';
import type {Unsubscribe} from '../Platform/system';
import {selectIsPro} from '../Stores/accountStore';
import type {AppContext} from './appContext';
import {superviseTask} from './taskSupervisor';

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

  function selectInput() {
    const {deviceId} = identity.getState();
    const isEligible =
      deviceId !== null &&
      session.getState().status === 'signed_in' &&
      system.getState().isConnected &&
      selectIsPro(account.getState());
    return isEligible
      ? {deviceId, keyId: preferences.getState().widgetKeyId}
      : null;
  }

  return superviseTask(
    [account, identity, preferences, session, system],
    selectInput,
    ({deviceId, keyId}) => startKeyTask(context, deviceId, keyId),
  );
}
