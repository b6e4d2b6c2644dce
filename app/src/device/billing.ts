import type { PlusPlan } from '@kitesurf/domain/plus';

export interface Offer {
  entitlement: 'plus';
  plan: PlusPlan;
  /** Formatted by the store, in the customer's currency. */
  priceLabel: string;
}

export interface Customer {
  riderId: string;
  accessToken: string;
}

/** Each change resolves once the server has recorded it. The app then reads the plan from `/me`. */
export interface Billing {
  listOffers(): Promise<Offer[]>;
  purchasePlan(customer: Customer, plan: PlusPlan): Promise<void>;
  restorePurchases(customer: Customer): Promise<void>;
  endSubscription(customer: Customer): Promise<void>;
}
