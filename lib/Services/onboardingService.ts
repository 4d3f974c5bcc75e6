/** The two questions of first launch: the display name and notification permission. */
import type {Unsubscribe} from '../Platform/system';
import {requestSignIn} from './actionService';
import type {AppContext} from './appContext';
import {combineSubscriptions, subscribeToSelection} from './subscriptions';

/** Accepts the first-launch name. Registration follows when the server is reachable. */
export function startWithName(context: AppContext, displayName: string): void {
  context.stores.identity.setState({displayName, signOutNotice: null});
  requestSignIn(context);
}

export function closeNotificationPrompt({stores}: AppContext): void {
  stores.preferences.setState({isNotificationPromptAnswered: true});
}

/** Postpones the notification question behind an invite, and drops it once permission is granted. */
export function startNotificationPromptRules(context: AppContext): Unsubscribe {
  const {preferences, session, system} = context.stores;

  function handleInviteToken(token: string | null) {
    if (token) {
      session.setState({isNotificationPromptDeferred: true});
    }
  }

  handleInviteToken(preferences.getState().pendingInviteToken);
  return combineSubscriptions([
    subscribeToSelection(
      preferences,
      state => state.pendingInviteToken,
      handleInviteToken,
    ),
    subscribeToSelection(
      system,
      state => state.notificationPermission,
      permission =>
        permission === 'granted' && closeNotificationPrompt(context),
    ),
  ]);
}
