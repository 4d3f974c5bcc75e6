/** Judges the Billing fake's receipts by their prefix. */
import type {
  ReceiptCheck,
  Store,
  StoreClients,
} from '../../functions/src/purchases/storeClients';

function checkReceipt(store: Store, token: string): ReceiptCheck {
  const kind = /^test-(\w+)-/.exec(token)?.[1];
  switch (kind) {
    case 'receipt':
    case 'refunded':
      return {
        purchase: {
          store,
          storePurchaseId: token,
          isRevoked: kind === 'refunded',
          reportedAt: Date.now(),
        },
      };
    case 'pending':
      return {refusal: 'purchase_pending'};
    case 'unavailable':
      return {refusal: 'store_unavailable'};
    default:
      return {refusal: 'invalid_receipt'};
  }
}

export const fakeStoreClients: StoreClients = {
  apple: {
    checkReceipt: async token => checkReceipt('apple', token),
    readNotification: async () => ({isAuthentic: false}),
  },
  google: {
    checkReceipt: async token => checkReceipt('google', token),
    listVoidedPurchases: async () => [],
  },
};
