import { isAboveLevel } from '@kitesurf/domain/cautions';
import { getForecastInterval } from '@kitesurf/domain/forecast';
import { getLocalTime } from '@kitesurf/domain/local-time';
import { isWithinInterval } from '@kitesurf/domain/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { useApiQuery } from '../../api/queries';
import { CheckInButton } from '../../features/check-ins/check-in-button';
import { ReportsPanel } from '../../features/condition-reports/reports-panel';
import { ForecastPanel, type ForecastSelection } from '../../features/forecast/forecast-panel';
import { useForecast } from '../../features/forecast/forecast-source';
import { SunAndTidePanel } from '../../features/forecast/sun-and-tide-panel';
import { DirectionsButton } from '../../features/maps/pin-map';
import { AccountsPanel } from '../../features/spot-accounts/accounts-panel';
import { usePlanSession, useSpotPage } from '../../features/spots/open-spot';
import { SpotFacts } from '../../features/spots/spot-facts';
import { SpotHeader } from '../../features/spots/spot-header';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { Placeholder, ScrollBody, type QueryState } from '../../ui/query-views';
import { Footer, Page, Screen, Toolbar } from '../../ui/screen';
import { Notice } from '../../ui/tag';
import { useNow } from '../../ui/use-now';
import { RidersHerePanel, SpotActions, UpcomingSessionsPanel } from './spot-sections';

interface SpotViewProps {
  spot: Schema<'Spot'>;
  query: QueryState<Schema<'SpotPage'>>;
  tide: Schema<'Tide'> | null | undefined;
  usualBias: Schema<'ForecastBias'> | null | undefined;
}

/** Starts at the route's `hour` if the forecast covers it, and never stays on a day that has passed. */
function useForecastSelection(
  timeZone: string,
): [ForecastSelection, (selection: ForecastSelection) => void] {
  const now = useNow();
  const requestedHour = new Date(useLocalSearchParams<{ hour?: string }>().hour ?? now);
  const [chosen, setChosen] = useState<ForecastSelection | null>(null);
  if (chosen && chosen.date >= getLocalTime(now, timeZone).date) return [chosen, setChosen];
  const instant = isWithinInterval(requestedHour, {
    ...getForecastInterval(now, timeZone),
    startsAt: now,
  })
    ? requestedHour
    : now;
  return [{ instant, date: getLocalTime(instant, timeZone).date }, setChosen];
}

function SpotView({ spot, query, tide, usualBias }: SpotViewProps): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const planSession = usePlanSession();
  const forecast = useForecast(spot);
  const [selection, setSelection] = useForecastSelection(spot.timeZone);
  const page = query.data;
  // False for the first render, so that the forecast shows before the panels below it are built.
  const hasPainted = useDeferredValue(true, false);
  const refetch = (): Promise<unknown> => Promise.all([query.refetch(), forecast.refetch()]);
  return (
    <Page>
      <ScrollBody
        query={{ data: page, error: query.error, refetch }}
        hero={<SpotHeader spot={spot}>{page && <SpotActions page={page} />}</SpotHeader>}
      >
        {spot.status === 'pending' && (
          <Notice kind="warning" icon="clock" text={t('common.pendingHint')} />
        )}
        {isAboveLevel(spot, me) && (
          <Notice kind="warning" icon="alert" text={t('spots.aboveLevel')} />
        )}
        <ForecastPanel
          query={forecast}
          spot={spot}
          selection={selection}
          onSelect={setSelection}
          onShare={() => router.push(`/spots/${spot.id}/share?date=${selection.date}`)}
        />
        {page ? (
          <ReportsPanel page={page} forecastSource={forecast.data?.source} usualBias={usualBias} />
        ) : (
          <Placeholder query={query} />
        )}
        {hasPainted && (
          <>
            {page && <RidersHerePanel page={page} />}
            {page && <UpcomingSessionsPanel page={page} />}
            <SunAndTidePanel spot={spot} date={selection.date} tide={tide} />
            <Panel title={t('spots.about')}>
              <SpotFacts spot={spot} />
              <DirectionsButton point={spot} />
            </Panel>
            {page && <AccountsPanel page={page} />}
          </>
        )}
      </ScrollBody>
      <Footer>
        <CheckInButton spot={spot} isCheckedIn={page?.isCheckedIn ?? false} />
        {spot.status === 'approved' && (
          <Button
            grows
            icon="add"
            label={t('sessions.plan')}
            onPress={() => planSession(spot, selection.instant)}
          />
        )}
      </Footer>
    </Page>
  );
}

export function SpotScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, spot } = useSpotPage(id);
  const tide = useApiQuery('/spots/{id}/tide', { path: { id } }).data?.tide;
  const usualBias = useApiQuery('/spots/{id}/forecast-bias', { path: { id } }).data?.usual;
  if (!spot) {
    return (
      <Screen title={t('spots.spot')}>
        <Toolbar>
          <Placeholder query={query} />
        </Toolbar>
      </Screen>
    );
  }
  return <SpotView spot={spot} query={query} tide={tide} usualBias={usualBias} />;
}
