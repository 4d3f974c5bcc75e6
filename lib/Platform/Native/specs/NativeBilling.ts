import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type PurchaseOutcome = {
  /** `purchased`, `cancelled`, `pending` or `failed`. */
  status: string;
  /** Apple's signed transaction or Google's purchase token, when `purchased`. */
  token?: string;
};

/** Every method rejects when the store is unavailable. */
export interface Spec extends TurboModule {
  getDisplayPrice(productId: string): Promise<string>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  getOwnedToken(productId: string): Promise<string | null>;
  /** Refreshes the phone's purchases from the store account; may prompt for credentials. */
  syncPurchases(): Promise<void>;
  finishPurchase(productId: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing');
