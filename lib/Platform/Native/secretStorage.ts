import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecretStorage} from '../system';

const service = 'com.countalong.app.recovery-code';

export const secretStorage: SecretStorage = {
  async getSecret() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },

  async setSecret(secret) {
    // Background fetch reads the item while the phone is locked.
    const result = await setGenericPassword('device', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${service}`);
    }
  },

  async clearSecret() {
    await resetGenericPassword({service});
  },
};
