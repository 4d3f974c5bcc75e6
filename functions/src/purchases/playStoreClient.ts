import type {androidpublisher_v3} from '@googleapis/androidpublisher';
import {
  APPLICATION_ID,
  PRO_PRODUCT_ID,
} from '../../../lib/Domain/storeIdentifiers';
import type {Logger} from '../core/logging';
import type {
  PlayStoreClient,
  PurchaseStatus,
  ReceiptCheck,
} from './storeClients';

const PURCHASE_STATES = {purchased: 0, canceled: 1, pending: 2};
const ACKNOWLEDGED_STATE = 1;
/** Play's HTTP statuses for a token that is unknown, expired or from another app. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

function createStatus(token: string, isRevoked: boolean): PurchaseStatus {
  return {
    store: 'google',
    storePurchaseId: token,
    isRevoked,
    reportedAt: Date.now(),
  };
}

function convertError(
  logger: Logger,
  {status}: {status?: number},
): ReceiptCheck {
  if (status !== undefined && INVALID_TOKEN_STATUSES.includes(status)) {
    return {refusal: 'invalid_receipt'};
  }
  // The error itself holds the request URL, and so the purchase token.
  logger.error('play_request_failed', {status});
  return {refusal: 'store_unavailable'};
}

export function createPlayStoreClient(
  {purchases}: androidpublisher_v3.Androidpublisher,
  logger: Logger,
): PlayStoreClient {
  async function checkToken(token: string): Promise<ReceiptCheck> {
    const parameters = {
      packageName: APPLICATION_ID,
      productId: PRO_PRODUCT_ID,
      token,
    };
    const {data} = await purchases.products.get(parameters);
    if (data.productId && data.productId !== PRO_PRODUCT_ID) {
      return {refusal: 'invalid_receipt'};
    }
    switch (data.purchaseState) {
      case PURCHASE_STATES.purchased:
        if (data.acknowledgementState !== ACKNOWLEDGED_STATE) {
          await purchases.products.acknowledge(parameters, {
            retryConfig: {httpMethodsToRetry: ['POST']},
          });
        }
        return {purchase: createStatus(token, false)};
      case PURCHASE_STATES.canceled:
        return {purchase: createStatus(token, true)};
      case PURCHASE_STATES.pending:
        return {refusal: 'purchase_pending'};
      default:
        return {refusal: 'invalid_receipt'};
    }
  }

  return {
    checkReceipt: purchaseToken =>
      checkToken(purchaseToken).catch(error => convertError(logger, error)),

    async listVoidedPurchases() {
      const statuses: PurchaseStatus[] = [];
      let pageToken: string | undefined;
      do {
        const {data} = await purchases.voidedpurchases.list({
          packageName: APPLICATION_ID,
          token: pageToken,
        });
        for (const {purchaseToken} of data.voidedPurchases ?? []) {
          if (purchaseToken) {
            statuses.push(createStatus(purchaseToken, true));
          }
        }
        pageToken = data.tokenPagination?.nextPageToken ?? undefined;
      } while (pageToken);
      return statuses;
    },
  };
}
