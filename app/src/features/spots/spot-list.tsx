import type { LocalDate } from '@kitesurf/domain/local-time';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { usePagedQuery, type PagedQuery } from '../../api/queries';
import { useStoredValue } from '../../api/rider-scope';
import { formatDistance } from '../../i18n/format';
import { ChoiceChips } from '../../ui/chips';
import { Panel, Row } from '../../ui/layout';
import { PagedList } from '../../ui/query-views';
import { EmptyState } from '../../ui/states';
import { useArea } from '../cities/area';
import { CityRow } from '../cities/city-search';
import { UpdatedAt } from '../forecast/forecast-panel';
import { SourceNote } from '../forecast/wind-marks';
import { compareByWind, summarizeSpotDay } from './outlook';
import { SpotCard } from './spot-card';

const SORT_ORDERS = ['distance', 'wind'] as const;

function NoSpotsNearby(): ReactNode {
  const { t } = useTranslation();
  const { origin, selectCity } = useArea();
  const { data: cities = [] } = usePagedQuery('/cities/with-spots', {}, { origin });
  return (
    <>
      <EmptyState icon="pin" title={t('spots.empty')} />
      {cities.length > 0 && (
        <Panel title={t('spots.nearestWithSpots')}>
          {cities.map((city) => (
            <CityRow
              key={city.id}
              city={city}
              remark={formatDistance(city.distanceKm)}
              onPress={selectCity}
            />
          ))}
        </Panel>
      )}
    </>
  );
}

interface SpotListProps {
  query: PagedQuery<Schema<'SpotOutlook'>>;
  date: LocalDate;
  now: Date;
  isSearching: boolean;
}

export function SpotList({ query, date, now, isSearching }: SpotListProps): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const [sortOrder, setSortOrder] = useStoredValue<(typeof SORT_ORDERS)[number]>(
    'spot-sort-order',
    'distance',
  );
  const spots = query.data;
  const days = useMemo(() => {
    const summaries = spots?.map((spot) => summarizeSpotDay(spot, date, me, now));
    return sortOrder === 'wind' ? summaries?.sort(compareByWind) : summaries;
  }, [spots, date, me, now, sortOrder]);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  // The best wind can be at any distance, so that order needs every nearby spot.
  const needsNextPage =
    sortOrder === 'wind' && !isSearching && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  const reference = spots?.find((spot) => spot.wind);
  return (
    <PagedList
      query={query}
      items={days}
      getKey={(day) => day.spot.id}
      renderItem={(day) => <SpotCard day={day} now={now} />}
      emptyState={
        isSearching ? (
          <EmptyState icon="search" title={t('spots.noMatches')} hint={t('spots.noMatchesHint')} />
        ) : (
          <NoSpotsNearby />
        )
      }
      header={
        reference?.wind && (
          <>
            <Row wraps>
              <ChoiceChips
                label={t('spots.sortBy')}
                options={SORT_ORDERS}
                value={sortOrder}
                getLabel={(order) => t(`spots.sortOrders.${order}`)}
                onChange={setSortOrder}
              />
              <UpdatedAt series={reference.wind} timeZone={reference.timeZone} />
            </Row>
            <SourceNote source={reference.wind.source} />
          </>
        )
      }
    />
  );
}
