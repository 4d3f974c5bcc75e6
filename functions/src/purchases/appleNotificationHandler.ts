import type {RequestHandler} from 'express';
import {z} from 'zod';
import type {Dependencies} from '../core/dependencies';
import {createFieldError} from '../core/errors';
import {parseBody} from '../http/requestBody';
import {recordPurchaseStatus} from './purchaseLedger';
import type {PurchaseDependencies} from './storeClients';

const bodySchema = z.object({signedPayload: z.string()});

/** Receives App Store Server Notifications V2. Apple resends one until it gets status 200. */
export function createAppleNotificationHandler(
  dependencies: Dependencies & PurchaseDependencies,
): RequestHandler {
  return async (request, response) => {
    const {signedPayload} = parseBody(bodySchema, request);
    const {apple} = await dependencies.loadStoreClients();
    const notification = await apple.readNotification(signedPayload);
    if (!notification.isAuthentic) {
      throw createFieldError(
        'signedPayload',
        'must be signed by the App Store',
      );
    }
    if (notification.purchase) {
      await recordPurchaseStatus(dependencies, notification.purchase);
    }
    response.end();
  };
}
