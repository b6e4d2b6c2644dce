import { getDayInterval, getLocalTime, type LocalDate } from '@kitesurf/domain/local-time';
import { getDaylight } from '@kitesurf/domain/sun';
import { addHours, isWithinInterval, type Interval } from '@kitesurf/domain/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Path, Polygon, Polyline } from 'react-native-svg';
import type { Schema } from '../../api/client';
import { formatDay, formatDistance, formatNumber, formatTime } from '../../i18n/format';
import { Panel, Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useNow } from '../../ui/use-now';

const CHART = { width: 320, height: 72, padding: 8 };

function TideCurve({
  tide,
  day,
  daylight,
  now,
}: {
  tide: Schema<'Tide'>;
  day: Interval;
  daylight: Interval;
  now: Date;
}): ReactNode {
  const colors = useColors();
  const lowest = Math.min(...tide.hourlyMetres);
  const rangeMetres = Math.max(...tide.hourlyMetres) - lowest || 1;
  const getX = (instant: Date): number =>
    (CHART.width * (instant.getTime() - day.startsAt.getTime())) /
    (day.endsAt.getTime() - day.startsAt.getTime());
  const getY = (metres: number): number =>
    CHART.height -
    CHART.padding -
    ((metres - lowest) / rangeMetres) * (CHART.height - 2 * CHART.padding);
  const points = tide.hourlyMetres
    .map((metres, index) => ({
      x: getX(addHours(new Date(tide.startsAt), index)),
      y: getY(metres),
    }))
    .filter(({ x }) => x >= 0 && x <= CHART.width)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={CHART.height}
        viewBox={`0 0 ${CHART.width} ${CHART.height}`}
        preserveAspectRatio="none"
      >
        <Path
          d={`M${getX(daylight.startsAt)} 0H${getX(daylight.endsAt)}V${CHART.height}H${getX(daylight.startsAt)}z`}
          fill={colors.warningFill}
          opacity={0.6}
        />
        <Polygon
          points={`0,${CHART.height} ${points} ${CHART.width},${CHART.height}`}
          fill={colors.action}
          opacity={0.18}
        />
        <Polyline
          points={points}
          fill="none"
          stroke={colors.action}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {isWithinInterval(now, day) && (
          <Line
            x1={getX(now)}
            x2={getX(now)}
            y2={CHART.height}
            stroke={colors.ink}
            strokeDasharray="3 3"
          />
        )}
      </Svg>
    </View>
  );
}

export function SunAndTidePanel({
  spot,
  date,
  tide,
}: {
  spot: Schema<'Spot'>;
  date: LocalDate;
  tide: Schema<'Tide'> | null | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { timeZone } = spot;
  const day = getDayInterval(date, timeZone);
  const daylight = getDaylight(spot, date);
  const extremes =
    tide?.extremes.filter(({ occursAt }) => isWithinInterval(new Date(occursAt), day)) ?? [];
  return (
    <Panel
      title={t(tide ? 'forecast.sunAndTide' : 'forecast.sun')}
      accessory={<Text variant="detail">{formatDay(date, getLocalTime(now, timeZone).date)}</Text>}
    >
      <Row wraps>
        <Tag
          icon="sunrise"
          text={t('forecast.sunrise', { time: formatTime(daylight.startsAt, timeZone) })}
        />
        <Tag
          icon="sunset"
          text={t('forecast.sunset', { time: formatTime(daylight.endsAt, timeZone) })}
        />
      </Row>
      {tide && extremes.length > 0 && (
        <>
          <TideCurve tide={tide} day={day} daylight={daylight} now={now} />
          <Row wraps>
            {extremes.map(({ kind, occursAt, metres }) => (
              <Tag
                key={occursAt}
                kind="action"
                text={t(`forecast.tides.${kind}`, {
                  time: formatTime(occursAt, timeZone),
                  metres: formatNumber(metres),
                })}
              />
            ))}
          </Row>
          <Text variant="caption">
            {t('forecast.tideStation', {
              station: tide.stationName,
              distance: formatDistance(tide.stationDistanceKm),
              source: tide.sourceName,
            })}
          </Text>
        </>
      )}
    </Panel>
  );
}
