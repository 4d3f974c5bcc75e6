/** The functions that face scripts, app stores and browsers. */
import type {RequestHandler} from 'express';
import {onRequest} from 'firebase-functions/https';
import {createApiRouter} from './api/apiRouter';
import {createApiKey} from './apiKeys/createApiKey';
import {revokeApiKey} from './apiKeys/revokeApiKey';
import {
  createCallable,
  defineCallerEndpoint,
  defineDeviceEndpoint,
} from './core/callable';
import type {Dependencies} from './core/dependencies';
import {createScheduledFunction} from './core/schedule';
import {
  createHttpApp,
  isHttpsRequest,
  type HttpDependencies,
} from './http/httpApp';
import {createPageRouter, type PageDependencies} from './pages/pageRouter';
import {defineSiteSettings} from './pages/siteSettings';
import {createAppleNotificationHandler} from './purchases/appleNotificationHandler';
import {pollVoidedPurchases} from './purchases/pollVoidedPurchases';
import type {PurchaseDependencies} from './purchases/storeClients';
import {verifyPurchase} from './purchases/verifyPurchase';

export type IntegrationDependencies = HttpDependencies &
  PageDependencies &
  PurchaseDependencies;

export const integrationEndpoints = {
  createApiKey: defineCallerEndpoint('createApiKey', createApiKey),
  revokeApiKey: defineDeviceEndpoint('revokeApiKey', revokeApiKey),
  verifyPurchase: defineDeviceEndpoint<'verifyPurchase', PurchaseDependencies>(
    'verifyPurchase',
    verifyPurchase,
  ),
};

export function createIntegrationDependencies(): IntegrationDependencies {
  return {
    isSecureRequest: isHttpsRequest,
    getSiteSettings: defineSiteSettings(),
    loadStoreClients: async () =>
      (await import('./purchases/releaseStoreClients')).releaseStoreClients,
  };
}

export function createIntegrationFunctions(
  dependencies: Dependencies & IntegrationDependencies,
) {
  const createHttpFunction = (routes: RequestHandler) =>
    onRequest(createHttpApp(dependencies, routes));
  return {
    createApiKey: createCallable(
      dependencies,
      integrationEndpoints.createApiKey,
    ),
    revokeApiKey: createCallable(
      dependencies,
      integrationEndpoints.revokeApiKey,
    ),
    verifyPurchase: createCallable(
      dependencies,
      integrationEndpoints.verifyPurchase,
    ),
    serveApi: createHttpFunction(createApiRouter(dependencies)),
    servePages: createHttpFunction(createPageRouter(dependencies)),
    receiveAppleNotification: createHttpFunction(
      createAppleNotificationHandler(dependencies),
    ),
    pollVoidedPurchases: createScheduledFunction(
      dependencies,
      pollVoidedPurchases,
      {
        schedule: 'every 24 hours',
        timeoutSeconds: 540,
      },
    ),
  };
}
