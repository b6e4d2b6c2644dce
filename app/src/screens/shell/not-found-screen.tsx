import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="info" title={t('errors.not_found')} />
    </Screen>
  );
}
