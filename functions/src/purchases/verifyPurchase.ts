import type {ParsedRequest} from '../../../lib/Domain/callables';
import type {DeviceContext} from '../core/caller';
import {RequestError} from '../core/errors';
import {claimPurchase, recordPurchaseStatus} from './purchaseLedger';
import type {PurchaseDependencies, ReceiptRefusal} from './storeClients';

const REFUSAL_MESSAGES: Record<ReceiptRefusal, string> = {
  invalid_receipt: 'token is not a purchase of Countalong Pro',
  purchase_pending: 'the store has not completed the payment',
  store_unavailable: 'the store did not answer; send the same token again',
};

export async function verifyPurchase(
  context: DeviceContext & PurchaseDependencies,
  {store, token, isRestore}: ParsedRequest<'verifyPurchase'>,
): Promise<void> {
  const clients = await context.loadStoreClients();
  const check = await clients[store].checkReceipt(token);
  if ('refusal' in check) {
    throw new RequestError(check.refusal, REFUSAL_MESSAGES[check.refusal]);
  }
  if (check.purchase.isRevoked) {
    await recordPurchaseStatus(context, check.purchase);
    throw new RequestError('purchase_refunded', 'the store reports a refund');
  }
  await claimPurchase(context, check.purchase, isRestore);
}
