import {Platform} from 'react-native';
import {PRO_PRODUCT_ID} from '../../Domain/storeIdentifiers';
import type {Billing, Receipt} from '../billing';
import NativeBilling from './specs/NativeBilling';

function createReceipt(token: string): Receipt {
  return {store: Platform.OS === 'ios' ? 'apple' : 'google', token};
}

async function getOwnedReceipt(): Promise<Receipt | null> {
  const token = await NativeBilling.getOwnedToken(PRO_PRODUCT_ID);
  return token ? createReceipt(token) : null;
}

export const billing: Billing = {
  getProduct: async () => ({
    displayPrice: await NativeBilling.getDisplayPrice(PRO_PRODUCT_ID),
  }),

  async buy() {
    const {status, token} = await NativeBilling.purchase(PRO_PRODUCT_ID);
    if (status === 'purchased' && token) {
      return {status, receipt: createReceipt(token)};
    }
    return {
      status:
        status === 'cancelled' || status === 'pending' ? status : 'failed',
    };
  },

  async restore() {
    await NativeBilling.syncPurchases();
    return getOwnedReceipt();
  },

  getOwnedReceipt,
  finishPurchase: () => NativeBilling.finishPurchase(PRO_PRODUCT_ID),
};
