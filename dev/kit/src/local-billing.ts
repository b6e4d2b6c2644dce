import type { Billing, Customer } from '@kitesurf/app/device/billing';
import type { PlusPlan } from '@kitesurf/domain/plus';

/** Grants and ends Plus through the dev server, with no store and no payment. */
export function createLocalBilling(apiUrl: string): Billing {
  async function setPlan({ accessToken }: Customer, plan: PlusPlan | null): Promise<void> {
    const response = await fetch(`${apiUrl}/dev/billing`, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify({ plan }),
    });
    if (!response.ok) throw new Error(`POST /dev/billing gave ${response.status}`);
  }

  return {
    listOffers: () =>
      Promise.resolve([
        { entitlement: 'plus', plan: 'monthly', priceLabel: 'R$ 19,90' },
        { entitlement: 'plus', plan: 'yearly', priceLabel: 'R$ 149,90' },
      ]),
    purchasePlan: setPlan,
    endSubscription: (customer) => setPlan(customer, null),
    // The dev server holds the only record of a purchase, and the app reloads it after a restore.
    restorePurchases: () => Promise.resolve(),
  };
}
