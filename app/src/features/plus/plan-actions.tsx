import type { PlusPlan } from '@kitesurf/domain/plus';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readData } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/mutations';
import { useServices } from '../../api/services';
import type { Billing, Customer } from '../../device/billing';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/dialogs';
import { QueryView } from '../../ui/query-views';
import { showToast } from '../../ui/toast';

export function PlanActions({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const { login } = useServices();
  const me = useMe();
  const offersQuery = useQuery({ queryKey: ['offers'], queryFn: () => billing.listOffers() });

  async function identifyCustomer(): Promise<Customer> {
    // A store's purchase sheet can stay open for minutes, so the token must be fresh.
    await login.renewTokens();
    return { riderId: me.id, accessToken: login.accessToken };
  }
  const purchase = useWrite(async (_, plan: PlusPlan) =>
    billing.purchasePlan(await identifyCustomer(), plan),
  );
  const end = useWrite(async () => billing.endSubscription(await identifyCustomer()));
  const restore = useWrite(async (api) => {
    await billing.restorePurchases(await identifyCustomer());
    showToast(t((await readData(api.GET('/me'))).plus ? 'plus.restored' : 'plus.nothingToRestore'));
  });

  if (me.plus) {
    return (
      <Button
        variant="danger"
        label={t('plus.end')}
        isBusy={end.isPending}
        onPress={() =>
          askConfirmation({
            title: t('plus.end'),
            message: t('plus.endWarning'),
            confirmLabel: t('plus.end'),
            onConfirm: end.mutate,
          })
        }
      />
    );
  }
  return (
    <>
      <QueryView query={offersQuery}>
        {(offers) =>
          offers.map(({ plan, priceLabel }) => (
            <Button
              key={plan}
              label={t(`plus.plans.${plan}`, { price: priceLabel })}
              isDisabled={purchase.isPending}
              isBusy={purchase.isPending && purchase.variables === plan}
              onPress={() => purchase.mutate(plan)}
            />
          ))
        }
      </QueryView>
      <Button
        variant="link"
        label={t('plus.restore')}
        isBusy={restore.isPending}
        onPress={restore.mutate}
      />
    </>
  );
}
