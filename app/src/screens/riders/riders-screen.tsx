import { LEVELS, SPORTS, type Level, type Sport } from '@kitesurf/domain/rider';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { usePagedQuery } from '../../api/queries';
import { openCitySearch } from '../../features/cities/city-search';
import { ConnectionButtons } from '../../features/riders/connection-buttons';
import { describeRider, RiderRow } from '../../features/riders/rider-row';
import { joinDetails } from '../../i18n/format';
import { CardList } from '../../ui/card-list';
import { Chip, ChipRow, FilterChips } from '../../ui/chips';
import { SearchInput } from '../../ui/input';
import { Row } from '../../ui/layout';
import { Screen, Toolbar } from '../../ui/screen';

function RiderResult({ rider }: { rider: Schema<'Rider'> }): ReactNode {
  const { t } = useTranslation();
  const { connection } = rider;
  return (
    <>
      <RiderRow
        rider={rider}
        detail={joinDetails(
          connection !== 'none' && t(`riders.connection.${connection}`),
          describeRider(rider),
        )}
      />
      {connection === 'received' && (
        <Row>
          <ConnectionButtons rider={rider} />
        </Row>
      )}
    </>
  );
}

export function RidersScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [showsConnections, setShowsConnections] = useState(false);
  const [city, setCity] = useState<Schema<'City'>>();
  const [sport, setSport] = useState<Sport>();
  const [level, setLevel] = useState<Level>();
  const query = usePagedQuery(
    showsConnections ? '/connections' : '/riders',
    { query: { q: searchText, cityId: city?.id, sport, level } },
    { keepsPreviousItems: true },
  );
  return (
    <Screen title={t('riders.find')}>
      <Toolbar>
        <SearchInput label={t('riders.search')} onSearch={setSearchText} />
        <ChipRow scrolls label={t('common.filters')}>
          <Chip
            role="checkbox"
            label={t('riders.connections')}
            isSelected={showsConnections}
            onPress={() => setShowsConnections(!showsConnections)}
          />
          <Chip
            icon={city ? 'close' : 'pin'}
            label={city?.name ?? t('cities.city')}
            isSelected={city !== undefined}
            onPress={() => (city ? setCity(undefined) : openCitySearch({ onSelect: setCity }))}
          />
          <FilterChips
            options={SPORTS}
            value={sport}
            getLabel={(option) => t(`common.sports.${option}`)}
            onChange={setSport}
          />
          <FilterChips
            options={LEVELS}
            value={level}
            getLabel={(option) => t(`common.levels.${option}`)}
            onChange={setLevel}
          />
        </ChipRow>
      </Toolbar>
      <CardList
        query={query}
        empty={{ icon: 'riders', title: t('riders.noMatches'), hint: t('riders.noMatchesHint') }}
      >
        {(rider) => <RiderResult rider={rider} />}
      </CardList>
    </Screen>
  );
}
