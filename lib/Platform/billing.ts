export interface Product {
  /** Localized by the store, such as `$9.99`. */
  displayPrice: string;
}

export interface Receipt {
  store: 'apple' | 'google';
  /** Apple's signed transaction or Google's purchase token. */
  token: string;
}

export type PurchaseResult =
  | {status: 'purchased'; receipt: Receipt}
  | {status: 'cancelled' | 'pending' | 'failed'};

/** Sells the lifetime Pro unlock. Methods reject when the store is unavailable. */
export interface Billing {
  getProduct(): Promise<Product>;
  buy(): Promise<PurchaseResult>;
  /** May prompt for store credentials, so only the Restore button calls it. */
  restore(): Promise<Receipt | null>;
  /** Returns a completed purchase without prompting. */
  getOwnedReceipt(): Promise<Receipt | null>;
  /** Tells the store that the server has granted the purchase. */
  finishPurchase(): Promise<void>;
}
