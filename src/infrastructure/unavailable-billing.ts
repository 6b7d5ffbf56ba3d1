import { BillingError, type Billing } from '@/application/services/billing';

const rejectAsUnreachable = () => Promise.reject(new BillingError('unreachable'));

/** The billing of a build to which the maker has not connected an app store. */
export const unavailableBilling: Billing = {
  getPlan: rejectAsUnreachable,
  buyPlan: rejectAsUnreachable,
  restorePurchase: rejectAsUnreachable,
  getStatus: rejectAsUnreachable,
};
