import type {IntegrationDependencies} from '../../functions/src/integrations';
import {fakeStoreClients} from '../../test/fakes/fakeStoreClients';

export function createIntegrationStandIns(): IntegrationDependencies {
  return {
    // The emulator serves plain HTTP only.
    isSecureRequest: () => true,
    getSiteSettings: () => ({
      SUPPORT_EMAIL: 'support@example.com',
      APPLE_TEAM_ID: 'ABCDE12345',
      APP_STORE_ID: '1234567890',
      ANDROID_CERT_FINGERPRINTS: [Array(32).fill('AB').join(':')],
    }),
    loadStoreClients: async () => fakeStoreClients,
  };
}
