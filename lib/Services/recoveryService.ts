/** Uses a recovery code on this phone, and replaces this identity's code. */
import {ApiError} from '../Apis/apiError';
import type {Device} from '../Domain/documents';
import {createRecoveryCode} from '../Domain/recoveryCode';
import {hashSecret} from '../Domain/secrets';
import {requireSession} from './actionService';
import type {AppContext} from './appContext';
import {confirmSwitch} from './identitySwitchService';
import {appendCode} from './keychainService';
import {adoptDevice, changeIdentity} from './localIdentityService';
import {showToast} from './overlayService';
import {
  fetchRestoreToken,
  findExistingDevice,
  signInAsDevice,
} from './signInService';

export function dismissRecoveryCard({stores}: AppContext): void {
  stores.preferences.setState({isRecoveryCardDismissed: true});
}

export function isOwnRecoveryCode({stores}: AppContext, code: string): boolean {
  return stores.account.getState().device?.secretHash === hashSecret(code);
}

/** Signs in as the identity of `code`. Resolves to false if the user keeps the current one. */
export async function restoreIdentity(
  context: AppContext,
  code: string,
): Promise<boolean> {
  const customToken = await fetchRestoreToken(context, code);
  if (!customToken) {
    throw new ApiError('invalid_recovery_code', 'code matches no device');
  }
  if (!(await confirmSwitch(context))) {
    return false;
  }
  await changeIdentity(context, async () => {
    await appendCode(context, code);
    await adoptDevice(context, await signInAsDevice(context, customToken));
    dismissRecoveryCard(context);
  });
  const {displayName} = context.stores.identity.getState();
  showToast(context, {
    message: `Welcome back, ${displayName}`,
    tone: 'success',
  });
  return true;
}

async function activateCode(
  context: AppContext,
  code: string,
): Promise<Device> {
  const secretHash = hashSecret(code);
  try {
    const {customToken} = await context.services.callFunction(
      'replaceRecoveryCode',
      {secretHash},
    );
    return await signInAsDevice(context, customToken);
  } catch (error) {
    // A lost response follows a replacement that did happen.
    const device = await findExistingDevice(context).catch(() => null);
    if (device?.secretHash !== secretHash) {
      throw error;
    }
    return device;
  }
}

/** Signs out every other phone, revokes the API keys, and keeps this phone signed in. */
export async function replaceRecoveryCode(context: AppContext): Promise<void> {
  await requireSession(context);
  await changeIdentity(context, async () => {
    const code = createRecoveryCode();
    await appendCode(context, code);
    await adoptDevice(context, await activateCode(context, code));
  });
}
