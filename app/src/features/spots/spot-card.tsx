import { collectCautions } from '@kitesurf/domain/cautions';
import { findStrongestHour } from '@kitesurf/domain/forecast';
import { recommendKite } from '@kitesurf/domain/kite-size';
import { getLocalTime } from '@kitesurf/domain/local-time';
import { findNextWindow } from '@kitesurf/domain/windows';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { formatDate, formatDistance, joinDetails } from '../../i18n/format';
import { IconButton } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useIsCramped } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatKnots, summarizeKiteAdvice } from '../forecast/describe-wind';
import { CautionTags, WindArrow, WindRibbon } from '../forecast/wind-marks';
import { WindowTag } from '../forecast/window-tag';
import { Picture } from '../media/picture';
import { useOpenSpot, usePlanSession } from './open-spot';
import type { SpotDay } from './outlook';

interface SpotCardProps {
  day: SpotDay;
  now: Date;
}

function VerdictTags({ day: { spot, date, verdict }, now }: SpotCardProps): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  if (verdict.ok) {
    const { hours } = verdict.window;
    const kite = summarizeKiteAdvice(
      recommendKite(me, findStrongestHour(hours)?.speedKn ?? null),
      me.quiver.length > 0,
    );
    return (
      <>
        {kite !== null && <Tag text={kite} />}
        <CautionTags cautions={collectCautions(hours)} />
      </>
    );
  }
  const nextWindow = spot.wind && findNextWindow({ series: spot.wind, spot, rider: me, now }, date);
  if (!nextWindow) return null;
  const start = getLocalTime(nextWindow.startsAt, spot.timeZone);
  return (
    <Tag
      text={t('forecast.nextWindow', { day: formatDate(start.date, 'weekday'), time: start.time })}
    />
  );
}

export const SpotCard = memo(function SpotCard({ day, now }: SpotCardProps): ReactNode {
  const { t } = useTranslation();
  const openSpot = useOpenSpot();
  const planSession = usePlanSession();
  const { spot, date, verdict, ribbonHours, headlineHour } = day;
  const level = spot.level[useMe().sport];
  const isOnDate = (instant: Date): boolean => getLocalTime(instant, spot.timeZone).date === date;
  const sessionCount = spot.sessionStartTimes.filter((startsAt) =>
    isOnDate(new Date(startsAt)),
  ).length;
  return (
    <Card role="group" aria-label={spot.name} gap={8}>
      <Touchable
        role="link"
        onPress={() => openSpot(spot, isOnDate(now) ? undefined : headlineHour?.startsAt)}
      >
        <Column gap={12}>
          <Row gap={12}>
            <Picture id={spot.id} photoId={spot.photoId} size={useIsCramped() ? 40 : 56} />
            <Column grows>
              <Text variant="title" numberOfLines={2}>
                {spot.name}
              </Text>
              <Text variant="detail">
                {joinDetails(formatDistance(spot.distanceKm), level && t(`common.levels.${level}`))}
              </Text>
            </Column>
            {headlineHour && (
              <Column align="flex-end">
                <Row gap={4}>
                  <WindArrow fromDeg={headlineHour.fromDeg} />
                  <Text variant="display" isTabular>
                    {formatKnots(headlineHour.speedKn)}
                  </Text>
                  <Text variant="detail">kn</Text>
                </Row>
                <Text variant="detail">
                  {t('forecast.gusts', { knots: formatKnots(headlineHour.gustKn) })}
                </Text>
              </Column>
            )}
          </Row>
          <WindRibbon hours={ribbonHours} />
        </Column>
      </Touchable>
      <Row>
        <Row wraps grows gap={4}>
          {spot.status === 'pending' && (
            <Tag kind="warning" icon="clock" text={t('common.pending')} />
          )}
          <WindowTag verdict={verdict} timeZone={spot.timeZone} />
          <VerdictTags day={day} now={now} />
          {isOnDate(now) && spot.checkInCount > 0 && (
            <Tag icon="riders" text={t('checkIn.hereCount', { riders: spot.checkInCount })} />
          )}
          {sessionCount > 0 && <Tag text={t('sessions.count', { count: sessionCount })} />}
        </Row>
        {verdict.ok && spot.status === 'approved' && (
          <IconButton
            icon="calendarAdd"
            variant="secondary"
            label={t('sessions.plan')}
            onPress={() => planSession(spot, verdict.window.startsAt)}
          />
        )}
      </Row>
    </Card>
  );
});
