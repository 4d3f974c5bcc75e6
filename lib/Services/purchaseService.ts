/** Buys and restores Pro. Only the server, after checking the receipt, sets `isPro`. */
import {getFailureReason, type FailureReason} from '../Apis/apiError';
import {SECOND_MS} from '../Domain/durations';
import type {Receipt} from '../Platform/billing';
import type {Unsubscribe} from '../Platform/system';
import {selectIsPro} from '../Stores/accountStore';
import {callServer, requireSession} from './actionService';
import type {AppContext} from './appContext';
import {showToast} from './overlayService';
import {waitForState} from './subscriptions';
import {subscribeToActivation} from './systemService';

const DEVICE_SNAPSHOT_TIMEOUT_MS = 5 * SECOND_MS;

/** Refusals that sending the same receipt again cannot change. */
const FINAL_REFUSALS: PurchaseOutcome[] = [
  'invalid_receipt',
  'purchase_refunded',
  'purchase_owned_elsewhere',
];

export type PurchaseOutcome =
  | 'unlocked'
  | 'cancelled'
  | 'payment_failed'
  | 'nothing_to_restore'
  /** The store issued a receipt, but the server could not check it yet. */
  | 'unverified'
  | FailureReason;

async function verifyReceipt(
  context: AppContext,
  receipt: Receipt,
  isRestore: boolean,
): Promise<PurchaseOutcome> {
  try {
    await callServer(context, 'verifyPurchase', {...receipt, isRestore});
  } catch (error) {
    const reason = getFailureReason(error);
    const isAnswered =
      reason === 'purchase_pending' || FINAL_REFUSALS.includes(reason);
    return isAnswered ? reason : 'unverified';
  }
  // Pro is granted by now; an unfinished transaction is only delivered again.
  await context.services.billing.finishPurchase().catch(() => {});
  await waitForState(
    context.stores.account,
    selectIsPro,
    DEVICE_SNAPSHOT_TIMEOUT_MS,
  );
  context.services.haptics.playHaptic('success');
  showToast(context, {message: 'Pro unlocked', tone: 'success'});
  return 'unlocked';
}

/** Requires a session first, so that nobody pays while the server cannot grant Pro. */
function runStoreFlow(
  context: AppContext,
  runFlow: () => Promise<PurchaseOutcome>,
): Promise<PurchaseOutcome> {
  return requireSession(context).then(
    () => runFlow().catch(() => 'store_unavailable' as const),
    getFailureReason,
  );
}

export function buyPro(context: AppContext): Promise<PurchaseOutcome> {
  return runStoreFlow(context, async () => {
    const result = await context.services.billing.buy();
    switch (result.status) {
      case 'purchased':
        return verifyReceipt(context, result.receipt, false);
      case 'pending':
        return 'purchase_pending';
      case 'failed':
        return 'payment_failed';
      case 'cancelled':
        return 'cancelled';
    }
  });
}

/** Moves the store account's purchase to this identity. */
export function restorePro(context: AppContext): Promise<PurchaseOutcome> {
  return runStoreFlow(context, async () => {
    const receipt = await context.services.billing.restore();
    return receipt
      ? verifyReceipt(context, receipt, true)
      : 'nothing_to_restore';
  });
}

/**
 * Completes a purchase that was pending, or interrupted before verification:
 * now, and on every reconnect and foregrounding.
 */
export function startPurchaseRecovery(context: AppContext): Unsubscribe {
  const {services, stores} = context;
  let refusedToken: string | null = null;

  async function recoverPurchase() {
    if (selectIsPro(stores.account.getState())) {
      return;
    }
    const receipt = await services.billing.getOwnedReceipt().catch(() => null);
    if (!receipt || receipt.token === refusedToken) {
      return;
    }
    const outcome = await verifyReceipt(context, receipt, false);
    if (FINAL_REFUSALS.includes(outcome)) {
      refusedToken = receipt.token;
    }
  }

  recoverPurchase();
  return subscribeToActivation(context, recoverPurchase);
}
