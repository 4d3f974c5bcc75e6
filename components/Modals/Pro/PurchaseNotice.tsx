import type {StyleProp, ViewStyle} from 'react-native';
import {getFailureMessage} from '../../../lib/Helpers/failureHelper';
import type {PurchaseOutcome} from '../../../lib/Services/purchaseService';
import {Notice} from '../../Controls';

interface Props {
  outcome: PurchaseOutcome | null;
  style?: StyleProp<ViewStyle>;
}

function describeOutcome(outcome: PurchaseOutcome | null) {
  switch (outcome) {
    case null:
    case 'unlocked':
    case 'cancelled':
      return null;
    case 'payment_failed':
      return {
        tone: 'danger',
        message:
          "The payment didn't go through. Check your payment method and try again.",
      } as const;
    case 'purchase_pending':
      return {
        tone: 'info',
        message: `${getFailureMessage(outcome)} Pro unlocks by itself once it goes through.`,
      } as const;
    case 'unverified':
      return {
        tone: 'info',
        message:
          "Your purchase is safe, but we can't confirm it right now. We'll try again when you next open the app.",
      } as const;
    case 'nothing_to_restore':
      return {
        tone: 'warning',
        message:
          'Nothing to restore. Check that this phone uses the store account that bought Pro.',
      } as const;
    default:
      return {tone: 'warning', message: getFailureMessage(outcome)} as const;
  }
}

export function PurchaseNotice({outcome, style}: Props) {
  const description = describeOutcome(outcome);
  return description && <Notice {...description} style={style} />;
}
