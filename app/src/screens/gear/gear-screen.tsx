import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { usePagedQuery, type PagedQuery } from '../../api/queries';
import type { Schema } from '../../api/client';
import { AreaSelector, useArea } from '../../features/cities/area';
import { GearFilterChips, type GearFilters } from '../../features/gear/gear-filters';
import { ListingCard } from '../../features/gear/listing-card';
import { FloatingButton } from '../../ui/button';
import { Chip } from '../../ui/chips';
import { SearchInput } from '../../ui/input';
import { getId, PagedList } from '../../ui/query-views';
import { Page, Screen, TabHeader, Toolbar } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

function ListingList({
  query,
  emptyHint,
}: {
  query: PagedQuery<Schema<'ListingSummary'>>;
  emptyHint: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={query}
      items={query.data}
      getKey={getId}
      renderItem={(listing) => <ListingCard listing={listing} />}
      emptyState={<EmptyState icon="tag" title={t('gear.empty')} hint={emptyHint} />}
    />
  );
}

export function GearScreen(): ReactNode {
  const { t } = useTranslation();
  const { origin } = useArea();
  const [filters, setFilters] = useState<GearFilters>({});
  const [searchText, setSearchText] = useState('');
  const { isEverywhere, ...criteria } = filters;
  const query = usePagedQuery(
    '/listings',
    { query: { ...criteria, q: searchText } },
    { origin: isEverywhere ? undefined : origin, keepsPreviousItems: searchText !== '' },
  );
  return (
    <Page>
      <TabHeader>
        <AreaSelector caption={t(isEverywhere ? 'gear.beyond' : 'gear.near')} />
        <Chip label={t('gear.mine')} onPress={() => router.push('/listings/mine')} />
      </TabHeader>
      <Toolbar>
        <GearFilterChips filters={filters} onChange={setFilters} />
        <SearchInput label={t('gear.search')} onSearch={setSearchText} />
      </Toolbar>
      <ListingList query={query} emptyHint={t('gear.emptyHint')} />
      <FloatingButton label={t('gear.post')} onPress={() => router.push('/listings/new')} />
    </Page>
  );
}

export function MyListingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery('/listings', { query: { ownerId: useMe().id } });
  return (
    <Screen title={t('gear.mine')}>
      <ListingList query={query} emptyHint={t('gear.mineEmptyHint')} />
    </Screen>
  );
}
