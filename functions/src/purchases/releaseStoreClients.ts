import {androidpublisher, auth} from '@googleapis/androidpublisher';
import * as logger from 'firebase-functions/logger';
import {APPLE_ROOT_FINGERPRINT, createAppStoreClient} from './appStoreClient';
import {createPlayStoreClient} from './playStoreClient';
import type {StoreClients} from './storeClients';

/** Play is called as the functions' own service account. */
export const releaseStoreClients: StoreClients = {
  apple: createAppStoreClient(APPLE_ROOT_FINGERPRINT),
  google: createPlayStoreClient(
    androidpublisher({
      version: 'v3',
      auth: new auth.GoogleAuth({
        scopes: 'https://www.googleapis.com/auth/androidpublisher',
      }),
      fetchImplementation: fetch,
    }),
    logger,
  ),
};
