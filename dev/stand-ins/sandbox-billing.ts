import { addMonths } from 'date-fns/addMonths';
import { getUnixTime } from 'date-fns/getUnixTime';

import { BillingError, type Billing, type Purchase } from '@/application/services/billing';

import { setControls, useControls } from './controls';

function readStoreAccount(): Promise<Purchase | undefined> {
  const { store, storeReceipt } = useControls.getState();
  if (store === 'unreachable') return Promise.reject(new BillingError(store));
  return Promise.resolve(storeReceipt ? { receipt: storeReceipt } : undefined);
}

/** A receipt in the form that the dev server's verifier accepts. */
function createReceipt(): string {
  const purchaseId = Math.random().toString(36).slice(2);
  return `sandbox.${purchaseId}.${getUnixTime(addMonths(new Date(), 1))}`;
}

export const sandboxBilling: Billing = {
  async getPlan() {
    await readStoreAccount();
    return { price: '$4.99', period: 'month' };
  },

  buyPlan() {
    const { store } = useControls.getState();
    if (store !== 'available') return Promise.reject(new BillingError(store));
    const receipt = createReceipt();
    setControls({ storeReceipt: receipt });
    return Promise.resolve({ receipt });
  },

  restorePurchase: readStoreAccount,

  async getStatus() {
    const purchase = await readStoreAccount();
    return { purchase, willRenew: purchase !== undefined };
  },
};
