/** Changes which identity this phone's stores, notifications and widgets belong to. */
import {signOutUser} from '../Apis/identityApi';
import type {Device} from '../Domain/documents';
import type {SignOutNotice} from '../Stores/sessionStore';
import {requestSignIn} from './actionService';
import type {AppContext} from './appContext';
import {removeSupersededCodes} from './keychainService';

/** Runs `task` after the earlier ones, so that sign-in never sees a half-changed identity. */
export function enqueueIdentityTask<Result>(
  {stores}: AppContext,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = stores.session.getState().lastIdentityTask.then(task);
  stores.session.setState({lastIdentityTask: result.catch(() => {})});
  return result;
}

/**
 * Runs `task` with the device tasks stopped, so that nothing is sent with the
 * wrong token. After a failure, the session service finds out what is valid.
 */
export function changeIdentity(
  context: AppContext,
  task: () => Promise<void>,
): Promise<void> {
  return enqueueIdentityTask(context, async () => {
    context.stores.session.setState({status: 'connecting'});
    try {
      await task();
    } catch (error) {
      requestSignIn(context);
      throw error;
    }
  });
}

/** Includes the changes that widgets and shortcuts have queued. */
export async function countUnsentOperations({
  services,
  stores,
}: AppContext): Promise<number> {
  // Unreadable widget data must not block a sign-out or a switch.
  const widgetChangeCount = await services.widgets
    .countPendingChanges()
    .catch(() => 0);
  return stores.counters
    .getCounterIds()
    .flatMap(counterId => stores.counters.getRecord(counterId) ?? [])
    .reduce(
      (count, {pendingOps, failedOps}) =>
        count + pendingOps.length + failedOps.length,
      widgetChangeCount,
    );
}

/** Keeps an opened invite, which belongs to whoever uses the phone next. */
async function clearLocalData({services, stores}: AppContext): Promise<void> {
  const {pendingInviteToken} = stores.preferences.getState();
  const {dialogs, proPrompt} = stores.overlays.getState();
  [...dialogs, proPrompt].forEach(overlay => overlay?.submitAnswer(false));
  const removals = [
    stores.clearStores(),
    services.push.cancelAll(),
    services.widgets.clearWidgetData(),
  ];
  if (pendingInviteToken) {
    stores.preferences.setState({pendingInviteToken});
  }
  await Promise.allSettled(removals);
}

/** Makes the signed-in `device` this phone's identity, which starts the device tasks. */
export async function adoptDevice(
  context: AppContext,
  device: Device,
): Promise<void> {
  const {identity, preferences, session} = context.stores;
  const previousDeviceId = identity.getState().deviceId;
  if (previousDeviceId !== null && previousDeviceId !== device.id) {
    const {isNotificationPromptAnswered} = preferences.getState();
    await clearLocalData(context);
    preferences.setState({isNotificationPromptAnswered});
  }
  storeDevice(context, device);
  identity.setState({deviceId: device.id, signOutNotice: null});
  session.setState({status: 'signed_in'});
  // The session works without the keychain, and the next sign-in repeats this step.
  await removeSupersededCodes(context, device.secretHash).catch(() => {});
}

export function storeDevice({stores}: AppContext, device: Device): void {
  const previous = stores.account.getState().device;
  if (previous && previous.secretHash !== device.secretHash) {
    // The code that the user saved no longer works.
    stores.preferences.setState({isRecoveryCardDismissed: false});
  }
  stores.account.setState({device});
  stores.identity.setState({displayName: device.displayName});
}

/** Returns to first launch. The stores are cleared last, so a crash repeats this on the next launch. */
export async function endSession(
  context: AppContext,
  signOutNotice: SignOutNotice | null,
): Promise<void> {
  const {services, stores} = context;
  stores.session.setState({status: 'signed_out'});
  await Promise.allSettled([
    signOutUser(services.firebase.auth),
    services.secretStorage.clearSecret(),
  ]);
  stores.session.setState({isNotificationPromptDeferred: false});
  await clearLocalData(context);
  if (signOutNotice) {
    stores.identity.setState({signOutNotice});
  }
}
