import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries';
import { ReportRow } from '../../features/condition-reports/reports-panel';
import { SessionRow } from '../../features/sessions/session-row';
import { AccountRow } from '../../features/spot-accounts/accounts-panel';
import { CardList } from '../../ui/card-list';
import { Screen } from '../../ui/screen';
import { useRouteId } from '../route-id';

export function SpotReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery('/spots/{id}/condition-reports', { path: { id: useRouteId() } });
  return (
    <Screen title={t('reports.title')} subtitle={t('reports.period')}>
      <CardList query={query} empty={{ icon: 'wind', title: t('reports.empty') }}>
        {(report) => <ReportRow report={report} />}
      </CardList>
    </Screen>
  );
}

export function SpotAccountsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery('/spots/{id}/accounts', { path: { id: useRouteId() } });
  return (
    <Screen title={t('spotAccounts.title')}>
      <CardList query={query} empty={{ icon: 'edit', title: t('spotAccounts.empty') }}>
        {(account) => <AccountRow account={account} />}
      </CardList>
    </Screen>
  );
}

export function SpotSessionsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery('/spots/{id}/sessions', { path: { id: useRouteId() } });
  return (
    <Screen title={t('sessions.upcoming')}>
      <CardList query={query} empty={{ icon: 'calendar', title: t('sessions.noneAtSpot') }}>
        {(session) => <SessionRow session={session} />}
      </CardList>
    </Screen>
  );
}
