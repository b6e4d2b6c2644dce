import { PLACE_CATEGORIES, type PlaceCategory } from '@kitesurf/domain/place';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries';
import { AreaSelector, useArea } from '../../features/cities/area';
import { CATEGORY_ICONS, PlaceCard } from '../../features/places/place-parts';
import { FloatingButton } from '../../ui/button';
import { ChoiceChips } from '../../ui/chips';
import { SearchInput } from '../../ui/input';
import { getId, PagedList } from '../../ui/query-views';
import { Page, TabHeader, Toolbar } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const { origin } = useArea();
  const [choice, setChoice] = useState<PlaceCategory | 'all'>('all');
  const [searchText, setSearchText] = useState('');
  const category = choice === 'all' ? undefined : choice;
  const query = usePagedQuery(
    '/places',
    { query: { category, q: searchText } },
    { origin, keepsPreviousItems: searchText !== '' },
  );
  return (
    <Page>
      <TabHeader>
        <AreaSelector caption={t('places.near')} />
      </TabHeader>
      <Toolbar>
        <ChoiceChips
          scrolls
          label={t('places.categoryLabel')}
          options={['all', ...PLACE_CATEGORIES] as const}
          value={choice}
          getLabel={(option) => t(`places.categories.${option}`)}
          getIcon={(option) => (option === 'all' ? 'compass' : CATEGORY_ICONS[option])}
          onChange={setChoice}
        />
        <SearchInput
          label={
            category
              ? t('places.searchIn', { category: t(`places.categories.${category}`) })
              : t('places.searchAll')
          }
          onSearch={setSearchText}
        />
      </Toolbar>
      <PagedList
        query={query}
        items={query.data}
        getKey={getId}
        renderItem={(place) => <PlaceCard place={place} />}
        emptyState={
          <EmptyState icon="compass" title={t('places.empty')} hint={t('places.emptyHint')} />
        }
      />
      <FloatingButton label={t('places.suggest')} onPress={() => router.push('/places/new')} />
    </Page>
  );
}
