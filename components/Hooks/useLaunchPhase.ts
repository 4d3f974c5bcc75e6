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
  const isPromptDue = useStore(
    stores.preferences,
    state => !state.isNotificationPromptAnswered,
  );
  if (!isHydrated) {
    return null;
  }
  if (!hasName) {
    return 'welcome';
  }
  return isPromptDue ? 'notification_prompt' : 'main';
}
