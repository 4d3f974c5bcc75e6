import {createUuid} from '../../lib/Domain/random';
import type {
  Billing,
  PurchaseResult,
  Receipt,
} from '../../lib/Platform/billing';

/** The emulator's verifier grants Pro for `receipt` and refuses the other kinds. */
export function createTestReceipt(
  kind: 'receipt' | 'pending' | 'refunded' | 'unavailable' = 'receipt',
): Receipt {
  return {store: 'google', token: `test-${kind}-${createUuid()}`};
}

export class FakeBilling implements Billing {
  displayPrice = '$9.99';
  /** False makes every method reject. */
  isAvailable = true;
  /** Outcome of `buy`. */
  purchaseStatus: PurchaseResult['status'] = 'purchased';
  getPurchaseStatus = async () => this.purchaseStatus;
  /** The store account's purchase. `buy` creates one unless it is set. */
  ownedReceipt: Receipt | null = null;
  finishCount = 0;

  async getProduct() {
    this.assertAvailable();
    return {displayPrice: this.displayPrice};
  }

  async buy(): Promise<PurchaseResult> {
    this.assertAvailable();
    const status = await this.getPurchaseStatus();
    if (status !== 'purchased') {
      return {status};
    }
    this.ownedReceipt ??= createTestReceipt();
    return {status, receipt: this.ownedReceipt};
  }

  restore() {
    return this.getOwnedReceipt();
  }

  async getOwnedReceipt() {
    this.assertAvailable();
    return this.ownedReceipt;
  }

  async finishPurchase() {
    this.assertAvailable();
    this.finishCount += 1;
  }

  private assertAvailable(): void {
    if (!this.isAvailable) {
      throw new Error('The store is unavailable');
    }
  }
}
