import { getLocalTime } from '@kitesurf/domain/local-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { useApiQuery } from '../../api/queries';
import { useDevice } from '../../api/services';
import { PlanActions } from '../../features/plus/plan-actions';
import { BenefitList } from '../../features/plus/upsell';
import { formatDate, getPhoneTimeZone } from '../../i18n/format';
import { Card } from '../../ui/layout';
import { ScrollBody } from '../../ui/query-views';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Notice } from '../../ui/tag';

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useDevice();
  const query = useApiQuery('/me', {});
  const { plus, plusExpiresAt } = useMe();
  const date =
    plusExpiresAt &&
    formatDate(getLocalTime(new Date(plusExpiresAt), getPhoneTimeZone()).date, 'withYear');
  return (
    <Screen title={t('plus.subscription')}>
      <ScrollBody query={query}>
        <EmptyState
          icon="plus"
          title={t(plus ? 'plus.active' : 'plus.pitch')}
          hint={date ? t(plus ? 'plus.until' : 'plus.endedOn', { date }) : t('plus.freePlan')}
        />
        <Card>
          <BenefitList />
        </Card>
        {billing ? (
          <PlanActions billing={billing} />
        ) : (
          <Notice icon="info" text={t('plus.noPurchases')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
