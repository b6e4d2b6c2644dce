import type { Point } from '@kitesurf/domain/geo';
import { getLocalTime } from '@kitesurf/domain/local-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries';
import { AreaSelector, useArea } from '../../features/cities/area';
import { DayChips } from '../../features/forecast/day-chips';
import { InboxButton } from '../../features/notifications/inbox-button';
import { openAddSpot } from '../../features/spots/open-spot';
import { SpotList } from '../../features/spots/spot-list';
import { SpotMap } from '../../features/spots/spot-map';
import { getPhoneTimeZone } from '../../i18n/format';
import { FloatingButton, IconButton } from '../../ui/button';
import { SearchInput } from '../../ui/input';
import { Page, TabHeader, Toolbar } from '../../ui/screen';
import { useBackButton } from '../../ui/use-back-button';
import { useNow } from '../../ui/use-now';

export function SpotsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { origin } = useArea();
  const [mode, setMode] = useState<'list' | 'search' | 'map' | 'pick-point'>('list');
  const [typedText, setTypedText] = useState('');
  const [chosenDate, setChosenDate] = useState('');
  const searchText = mode === 'search' ? typedText : '';
  const query = usePagedQuery(
    '/spot-outlooks',
    { query: { q: searchText } },
    { origin, keepsPreviousItems: searchText !== '' },
  );

  const nearestSpot = query.data?.[0];
  const today = getLocalTime(now, nearestSpot?.timeZone ?? getPhoneTimeZone()).date;
  const date = chosenDate > today ? chosenDate : today;
  const showsMap = mode === 'map' || mode === 'pick-point';
  useBackButton(mode !== 'list', () => setMode('list'));

  function toggleSearch(): void {
    setTypedText('');
    setMode(mode === 'search' ? 'list' : 'search');
  }

  function pickPoint(point: Point): void {
    setMode('map');
    openAddSpot(point);
  }

  return (
    <Page>
      <TabHeader>
        <AreaSelector caption={t('spots.near')} />
        <IconButton
          icon={mode === 'search' ? 'close' : 'search'}
          label={t(mode === 'search' ? 'common.close' : 'spots.search')}
          onPress={toggleSearch}
        />
        <InboxButton />
        <IconButton
          variant="card"
          icon={showsMap ? 'list' : 'map'}
          label={t(showsMap ? 'spots.showList' : 'spots.showMap')}
          onPress={() => setMode(showsMap ? 'list' : 'map')}
        />
      </TabHeader>
      <Toolbar>
        {mode === 'search' && (
          <SearchInput autoFocus label={t('spots.search')} onSearch={setTypedText} />
        )}
        <DayChips today={today} value={date} onChange={setChosenDate} />
      </Toolbar>
      {showsMap ? (
        <SpotMap
          key={origin.key}
          date={date}
          now={now}
          onPickPoint={mode === 'pick-point' ? pickPoint : undefined}
        />
      ) : (
        <SpotList query={query} date={date} now={now} isSearching={searchText !== ''} />
      )}
      {mode === 'pick-point' ? (
        <FloatingButton icon="close" label={t('common.cancel')} onPress={() => setMode('map')} />
      ) : (
        <FloatingButton label={t('spots.add')} onPress={() => setMode('pick-point')} />
      )}
    </Page>
  );
}
