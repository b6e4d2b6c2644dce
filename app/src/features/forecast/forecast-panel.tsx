import { assessHours, type AssessedHour } from '@kitesurf/domain/cautions';
import { FORECAST_DAY_COUNT, getNext24Hours, type WindSeries } from '@kitesurf/domain/forecast';
import {
  getLocalTime,
  listDates,
  resolveLocalTime,
  type LocalDate,
} from '@kitesurf/domain/local-time';
import { isWithinInterval } from '@kitesurf/domain/time';
import { assessDay } from '@kitesurf/domain/windows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { describeForeignZone, formatDate, formatDayAndTime, joinDetails } from '../../i18n/format';
import { Button, IconButton } from '../../ui/button';
import { ChoiceChips } from '../../ui/chips';
import { Column, Panel, Row } from '../../ui/layout';
import type { QueryState } from '../../ui/query-views';
import { Skeleton } from '../../ui/states';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useNow } from '../../ui/use-now';
import { describeDirection } from './describe-wind';
import { ForecastTable } from './forecast-table';
import { KiteChip } from './kite-chip';
import { CautionTags, SourceNote } from './wind-marks';
import { WindowTag } from './window-tag';

/** For today, the table shows the next 24 hours, so `instant` can fall on the day after `date`. */
export interface ForecastSelection {
  date: LocalDate;
  instant: Date;
}

interface ForecastProps {
  spot: Schema<'Spot'>;
  selection: ForecastSelection;
  onSelect: (selection: ForecastSelection) => void;
}

function HourDetails({ hour }: { hour: AssessedHour }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={8}>
      <Text variant="strong">
        {joinDetails(
          `${formatDate(hour.localTime.date, 'weekday')} ${hour.localTime.time}`,
          describeDirection(hour),
        )}
      </Text>
      <Row wraps>
        <KiteChip rider={useMe()} windKn={hour.speedKn} />
        {hour.isInRange && <Tag kind="good" text={t('forecast.inRange')} />}
        <CautionTags cautions={hour.cautions} />
      </Row>
    </Column>
  );
}

function ForecastBody({
  series,
  spot,
  selection,
  onSelect,
}: ForecastProps & { series: WindSeries }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const scenario = { series, spot, rider: useMe(), now };
  const today = getLocalTime(now, spot.timeZone).date;
  const day = assessDay(scenario, selection.date);
  const hours =
    selection.date === today
      ? assessHours(series, getNext24Hours(now), spot, scenario.rider)
      : day.hours;
  const selectedHour = hours.find((hour) => isWithinInterval(selection.instant, hour)) ?? hours[0];

  function selectDate(date: LocalDate): void {
    const { verdict } = assessDay(scenario, date);
    const bestStart = verdict.ok
      ? verdict.window.startsAt
      : resolveLocalTime(date, '12:00', spot.timeZone);
    onSelect({ date, instant: date === today ? now : bestStart });
  }

  return (
    <>
      <ChoiceChips
        scrolls
        label={t('time.day')}
        options={listDates(today, FORECAST_DAY_COUNT)}
        value={selection.date}
        getLabel={(date) =>
          date === today
            ? t('forecast.next24Hours')
            : `${formatDate(date, 'weekday')} ${Number(date.slice(-2))}`
        }
        onChange={selectDate}
      />
      <Row>
        <WindowTag verdict={day.verdict} timeZone={spot.timeZone} />
      </Row>
      {selectedHour && (
        <>
          <ForecastTable
            key={selection.date}
            hours={hours}
            selectedHour={selectedHour}
            onSelectHour={(hour) => onSelect({ date: selection.date, instant: hour.startsAt })}
          />
          <HourDetails hour={selectedHour} />
        </>
      )}
      <SourceNote source={series.source} />
    </>
  );
}

export function UpdatedAt({
  series,
  timeZone,
}: {
  series: WindSeries;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const updated = getLocalTime(new Date(series.updatedAt), timeZone);
  const time =
    updated.date === getLocalTime(now, timeZone).date
      ? updated.time
      : formatDayAndTime(series.updatedAt, timeZone, now);
  return (
    <Text variant="caption">
      {joinDetails(t('forecast.updatedAt', { time }), describeForeignZone(timeZone, now))}
    </Text>
  );
}

export function ForecastPanel({
  query,
  onShare,
  ...props
}: ForecastProps & { query: QueryState<WindSeries>; onShare: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data: series, error } = query;
  return (
    <Panel
      title={t('forecast.title')}
      subtitle={series && <UpdatedAt series={series} timeZone={props.spot.timeZone} />}
      accessory={
        series && (
          <IconButton icon="share" variant="link" label={t('forecast.share')} onPress={onShare} />
        )
      }
    >
      {series && <ForecastBody {...props} series={series} />}
      {!series && !error && <Skeleton cardCount={1} />}
      {!series && error && (
        <>
          <Text>{t('errors.forecast_unavailable')}</Text>
          <Button
            variant="secondary"
            label={t('common.retry')}
            onPress={() => void query.refetch()}
          />
        </>
      )}
    </Panel>
  );
}
