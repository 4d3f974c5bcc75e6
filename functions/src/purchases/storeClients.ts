/** What the purchase handlers need from the two app stores. */

export type Store = 'apple' | 'google';

/** The state of one purchase, as its store reported it at `reportedAt`. */
export interface PurchaseStatus {
  store: Store;
  /** Stays the same across restores of the purchase. */
  storePurchaseId: string;
  isRevoked: boolean;
  reportedAt: number;
}

export type ReceiptRefusal =
  'invalid_receipt' | 'purchase_pending' | 'store_unavailable';

export type ReceiptCheck =
  {purchase: PurchaseStatus} | {refusal: ReceiptRefusal};

export type AppleNotification =
  | {isAuthentic: false}
  /** `purchase` is null for a notification that changes no Pro purchase. */
  | {isAuthentic: true; purchase: PurchaseStatus | null};

export interface AppStoreClient {
  checkReceipt(signedTransaction: string): Promise<ReceiptCheck>;
  readNotification(signedPayload: string): Promise<AppleNotification>;
}

export interface PlayStoreClient {
  /** Also acknowledges a completed purchase, which Play otherwise refunds after three days. */
  checkReceipt(purchaseToken: string): Promise<ReceiptCheck>;
  /** Lists the refunds and chargebacks of the last 30 days. */
  listVoidedPurchases(): Promise<PurchaseStatus[]>;
}

export interface StoreClients {
  apple: AppStoreClient;
  google: PlayStoreClient;
}

export interface PurchaseDependencies {
  /** Loads the store libraries on first use, which keeps them out of every other function's cold start. */
  loadStoreClients(): Promise<StoreClients>;
}
