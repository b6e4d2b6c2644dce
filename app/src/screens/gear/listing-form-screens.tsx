import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/queries';
import { ListingForm } from '../../features/gear/listing-form';
import { QueryView } from '../../ui/query-views';
import { Screen } from '../../ui/screen';
import { useRouteId } from '../route-id';

export function NewListingScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('gear.post')}>
      <ListingForm />
    </Screen>
  );
}

export function EditListingScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery('/listings/{id}', { path: { id: useRouteId() } });
  return (
    <Screen title={t('gear.edit')}>
      <QueryView query={query}>{(listing) => <ListingForm listing={listing} />}</QueryView>
    </Screen>
  );
}
