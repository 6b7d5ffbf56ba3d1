interface Plan {
  /** Formatted by the store, in its currency. */
  price: string;
  period: 'month' | 'year';
}

export interface Purchase {
  receipt: string;
}

export type BillingFailure = 'cancelled' | 'refused' | 'unreachable';

export class BillingError extends Error {
  readonly failure: BillingFailure;

  constructor(failure: BillingFailure) {
    super(`store operation failed: ${failure}`);
    this.name = 'BillingError';
    this.failure = failure;
  }
}

/** The app store. Every operation can reject with a `BillingError`. */
export interface Billing {
  getPlan(): Promise<Plan>;
  buyPlan(): Promise<Purchase>;
  /** Resolves to undefined if the store account has no purchase. */
  restorePurchase(): Promise<Purchase | undefined>;
  /**
   * The store's view of the subscription, without any prompt. It must include a purchase from the
   * moment that it is paid, because the app resubmits from here a receipt that the server lacks.
   * Only the server's verification unlocks features.
   */
  getStatus(): Promise<{ purchase?: Purchase; willRenew: boolean }>;
}
