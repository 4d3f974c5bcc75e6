import {shallow} from 'zustand/vanilla/shallow';
import {resetConnection} from '../Apis/liveData';
import {getBackoffDelayMs} from '../Domain/backoff';
import type {Unsubscribe} from '../Platform/system';
import {selectIsOnline} from '../Stores/systemStore';
import type {AppContext} from './appContext';
import {
  combineSubscriptions,
  subscribeToSelection,
  waitForState,
} from './subscriptions';

/** Mirrors connectivity, foreground state and locale into the store, Firestore and the ticker. */
export function startSystemSync({
  services,
  stores,
  database,
  ticker,
}: AppContext): Unsubscribe {
  const {system, preferences} = stores;

  function handleForeground(isForeground: boolean) {
    const locale = services.locale.getLocaleSettings();
    const isLocaleChanged = !shallow(locale, system.getState().locale);
    system.setState(isLocaleChanged ? {isForeground, locale} : {isForeground});
    ticker.setRunning(isForeground);
    if (isForeground) {
      resetConnection(database, system.getState().isConnected);
    }
  }

  system.setState({isForeground: services.lifecycle.isForeground()});
  ticker.setRunning(system.getState().isForeground);
  // On Android, Firestore outlives the activity, whose context may have stopped while offline.
  resetConnection(database, system.getState().isConnected);
  return combineSubscriptions([
    subscribeToSelection(
      system,
      state => state.isConnected,
      isConnected => resetConnection(database, isConnected),
    ),
    subscribeToSelection(
      preferences,
      state => state.clockOffsetMs,
      () => ticker.setRunning(system.getState().isForeground),
    ),
    services.connectivity.subscribe(isConnected =>
      system.setState({isConnected}),
    ),
    services.lifecycle.subscribe(handleForeground),
    () => ticker.setRunning(false),
  ]);
}

/** Calls `listener` each time the app becomes both online and in the foreground. */
export function subscribeToActivation(
  {stores}: AppContext,
  listener: () => void,
): Unsubscribe {
  return subscribeToSelection(
    stores.system,
    state => state.isForeground && selectIsOnline(state),
    isActive => isActive && listener(),
  );
}

/** Waits for the backoff delay, or less when the connection changes or the app returns to the foreground. */
export async function waitBeforeRetry(
  {stores}: AppContext,
  retryIndex: number,
  signal: AbortSignal,
): Promise<void> {
  await waitForState(
    stores.system,
    (state, before) =>
      state.isConnected !== before.isConnected ||
      (selectIsOnline(state) && !selectIsOnline(before)) ||
      (state.isForeground && !before.isForeground),
    getBackoffDelayMs(retryIndex),
    signal,
  );
}
