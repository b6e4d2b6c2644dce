import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountActions } from '../../features/account/account-actions';
import { ContactRow } from '../../features/safety/policies';
import { Card } from '../../ui/layout';
import { FormBody, Page } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';

export function SuspendedScreen({ reason }: { reason: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <FormBody>
        <EmptyState icon="block" title={t('errors.suspended')} hint={reason ?? undefined} />
        <Card>
          <Text>{t('account.appeal')}</Text>
          <ContactRow />
        </Card>
        <AccountActions />
      </FormBody>
    </Page>
  );
}
