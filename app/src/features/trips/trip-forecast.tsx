import { findStrongestHour } from '@kitesurf/domain/forecast';
import { getLocalTime, type LocalDate } from '@kitesurf/domain/local-time';
import { getTripCoverage } from '@kitesurf/domain/trip';
import { assessDay } from '@kitesurf/domain/windows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { formatDate, formatInterval, getPhoneTimeZone, joinDetails } from '../../i18n/format';
import { Icon } from '../../ui/icon';
import { Column, Panel, Row } from '../../ui/layout';
import { Notice } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useNow } from '../../ui/use-now';
import { formatKnots } from '../forecast/describe-wind';
import { UpdatedAt } from '../forecast/forecast-panel';
import { MAX_FIGURE_SCALE, SourceNote, WindCell } from '../forecast/wind-marks';

type TripSpot = Schema<'Trip'>['spots'][number];

function DayCell({ spot, date, now }: { spot: TripSpot; date: LocalDate; now: Date }): ReactNode {
  const { t } = useTranslation();
  const rider = useMe();
  const day = spot.wind && assessDay({ series: spot.wind, spot, rider, now }, date);
  const peakKn =
    findStrongestHour(day?.hours.filter((hour) => !hour.cautions.includes('dark')) ?? [])
      ?.speedKn ?? null;
  const windowText =
    day?.verdict.ok &&
    t('forecast.window', { hours: formatInterval(day.verdict.window, spot.timeZone) });
  return (
    <Column
      grows
      accessible
      role="img"
      aria-label={joinDetails(formatDate(date, 'short'), `${formatKnots(peakKn)} kn`, windowText)}
    >
      <WindCell speedKn={peakKn} />
      <Column align="center">
        {windowText ? <Icon name="check" size={16} tone="good" /> : null}
      </Column>
    </Column>
  );
}

export function TripForecast({ trip }: { trip: Schema<'Trip'> }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const timeZone = trip.spots[0]?.timeZone ?? getPhoneTimeZone();
  const series = trip.spots.find((spot) => spot.wind)?.wind;
  const { coveredDates, pending } = getTripCoverage(trip, getLocalTime(now, timeZone).date);
  const hasGrid = coveredDates.length > 0 && trip.spots.length > 0;
  if (coveredDates.length === 0 && !pending) return null;
  return (
    <Panel
      title={t('forecast.title')}
      subtitle={hasGrid && series && <UpdatedAt series={series} timeZone={timeZone} />}
    >
      {trip.spots.length === 0 && <Text tone="muted">{t('trips.noSpots')}</Text>}
      {hasGrid && (
        <>
          <Row gap={4} aria-hidden>
            {coveredDates.map((date) => (
              <Text
                key={date}
                variant="caption"
                grows
                isCentered
                maxFontSizeMultiplier={MAX_FIGURE_SCALE}
              >{`${formatDate(date, 'weekday')}\n${Number(date.slice(-2))}`}</Text>
            ))}
          </Row>
          {trip.spots.map((spot) => (
            <Column key={spot.id} gap={4}>
              <Text variant="label">{spot.name}</Text>
              <Row gap={4} align="flex-start">
                {coveredDates.map((date) => (
                  <DayCell key={date} spot={spot} date={date} now={now} />
                ))}
              </Row>
            </Column>
          ))}
          <Text variant="caption">{t('trips.gridLegend')}</Text>
          {series && <SourceNote source={series.source} />}
        </>
      )}
      {pending && (
        <Notice
          icon="clock"
          text={t('trips.forecastPending', {
            from: formatDate(pending.firstDate, 'short'),
            on: formatDate(pending.availableOn, 'short'),
          })}
        />
      )}
    </Panel>
  );
}
