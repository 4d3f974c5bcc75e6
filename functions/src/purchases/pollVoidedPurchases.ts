import type {Dependencies} from '../core/dependencies';
import {recordPurchaseStatus} from './purchaseLedger';
import type {PurchaseDependencies} from './storeClients';

/** Play lists 30 days of refunds, so a failed run is made up by the next. */
export async function pollVoidedPurchases(
  dependencies: Dependencies & PurchaseDependencies,
): Promise<void> {
  const {google} = await dependencies.loadStoreClients();
  for (const status of await google.listVoidedPurchases()) {
    await recordPurchaseStatus(dependencies, status);
  }
}
