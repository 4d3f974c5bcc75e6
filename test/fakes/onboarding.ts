import type {PlatformServices} from '../../lib/Platform/platformServices';
import type {PreferenceState} from '../../lib/Stores/preferenceStore';
import {createStores} from '../../lib/Stores/stores';

/** The identity of a registered device. */
export interface TestLogin {
  deviceId: string;
  displayName: string;
  recoveryCode: string;
}

/** Leaves storage and the keychain as a completed first launch does. */
export async function writeOnboardedState(
  {
    storage,
    secretStorage,
    locale,
  }: Pick<PlatformServices, 'storage' | 'secretStorage' | 'locale'>,
  {deviceId, displayName, recoveryCode}: TestLogin,
  preferences: Partial<PreferenceState> = {},
): Promise<void> {
  const stores = createStores(storage, locale.getLocaleSettings());
  stores.identity.setState({deviceId, displayName});
  stores.preferences.setState({
    isNotificationPromptAnswered: true,
    ...preferences,
  });
  await stores.flushStores();
  await secretStorage.setSecret(recoveryCode);
}

/** Returns the serializable part of a test device. */
export function getTestLogin({
  deviceId,
  displayName,
  recoveryCode,
}: TestLogin): TestLogin {
  return {deviceId, displayName, recoveryCode};
}
