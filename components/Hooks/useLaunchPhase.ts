import {useStore} from 'zustand';
import {useAppContext} from './useAppContext';

export type LaunchPhase = 'welcome' | 'notification_prompt' | 'main';

/** Returns null while the cache is loading. */
export function useLaunchPhase(): LaunchPhase | null {
  const {stores} = useAppContext();
  const isHydrated = useStore(stores.session, state => state.isHydrated);
  const hasName = useStore(
    stores.identity,
    state => state.displayName !== null,
  );
  const isPromptAnswered = useStore(
    stores.preferences,
    state => state.isNotificationPromptAnswered,
  );
  const isPromptDeferred = useStore(
    stores.session,
    state => state.isNotificationPromptDeferred,
  );
  if (!isHydrated) {
    return null;
  }
  if (!hasName) {
    return 'welcome';
  }
  return isPromptAnswered || isPromptDeferred ? 'main' : 'notification_prompt';
}
