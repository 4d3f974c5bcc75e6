/** Uses a recovery code on this phone, and replaces this identity's code. */
import {ApiError} from '../Apis/apiError';
import {createRecoveryCode} from '../Domain/recoveryCode';
import {hashSecret} from '../Domain/secrets';
import {requestSignIn, requireSession} from './actionService';
import type {AppContext} from './appContext';
import {appendCode} from './keychainService';
import {adoptDevice, enqueueIdentityTask} from './localIdentityService';
import {fetchRestoreToken, signInAsDevice} from './signInService';

export function dismissRecoveryCard({stores}: AppContext): void {
  stores.preferences.setState({isRecoveryCardDismissed: true});
}

export function isOwnRecoveryCode({stores}: AppContext, code: string): boolean {
  return stores.account.getState().device?.secretHash === hashSecret(code);
}

/** After a failure, the session service finds out which of the stored codes is valid. */
function changeIdentity(
  context: AppContext,
  task: () => Promise<void>,
): Promise<void> {
  return enqueueIdentityTask(context, task).catch(error => {
    requestSignIn(context);
    throw error;
  });
}

/**
 * Signs in as the identity of `code`. `confirmSwitch` runs once the server has
 * accepted the code and before anything changes. Resolves to whether it agreed.
 */
export async function restoreIdentity(
  context: AppContext,
  code: string,
  confirmSwitch: () => Promise<boolean>,
): Promise<boolean> {
  const customToken = await fetchRestoreToken(context, code);
  if (!customToken) {
    throw new ApiError('invalid_recovery_code', 'code matches no device');
  }
  if (!(await confirmSwitch())) {
    return false;
  }
  await changeIdentity(context, async () => {
    await appendCode(context, code);
    // Stops the device tasks, which must not send the old queue as the new identity.
    context.stores.session.setState({status: 'connecting'});
    await adoptDevice(context, await signInAsDevice(context, customToken));
    dismissRecoveryCard(context);
  });
  return true;
}

/** Signs out every other phone, revokes the API keys, and keeps this phone signed in. */
export async function replaceRecoveryCode(context: AppContext): Promise<void> {
  await requireSession(context);
  await changeIdentity(context, async () => {
    const code = createRecoveryCode();
    await appendCode(context, code);
    const {customToken} = await context.services.callFunction(
      'replaceRecoveryCode',
      {secretHash: hashSecret(code)},
    );
    await adoptDevice(context, await signInAsDevice(context, customToken));
  });
}
