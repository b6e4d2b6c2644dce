import { assessHour, isAboveLevel } from '@kitesurf/domain/cautions';
import { getForecastHour, type WindSeries } from '@kitesurf/domain/forecast';
import { recommendKite } from '@kitesurf/domain/kite-size';
import type { Sport } from '@kitesurf/domain/rider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { joinDetails } from '../../i18n/format';
import { Column, Row } from '../../ui/layout';
import { Notice, Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { describeDirection, formatKnots, summarizeKiteAdvice } from '../forecast/describe-wind';
import { CautionTags, SourceNote, WindCell } from '../forecast/wind-marks';

interface StartWindProps {
  spot: Schema<'Spot'>;
  series: WindSeries | null;
  startsAt: Date;
  sport: Sport;
}

export function StartWind({ spot, series, startsAt, sport }: StartWindProps): ReactNode {
  const { t } = useTranslation();
  const rider = { ...useMe(), sport };
  if (!series) return <Notice icon="wind" text={t('errors.forecast_unavailable')} />;
  const hour = assessHour(getForecastHour(series, startsAt), spot, rider);
  if (hour.speedKn === null) return <Notice icon="wind" text={t('sessions.wind.unknown')} />;

  const rangeVerdict = hour.isInRange ? 'inRange' : 'outOfRange';
  const verdict = spot.idealWind[sport] ? rangeVerdict : 'unrated';
  const kite = summarizeKiteAdvice(recommendKite(rider, hour.speedKn), rider.quiver.length > 0);
  return (
    <Column gap={8}>
      <Row gap={12}>
        <WindCell showsUnit variant="display" speedKn={hour.speedKn} />
        <Column grows>
          <Text variant="strong">{t(`sessions.wind.${hour.isGood ? 'good' : verdict}`)}</Text>
          <Text variant="detail">
            {joinDetails(
              describeDirection(hour),
              t('forecast.gusts', { knots: formatKnots(hour.gustKn) }),
              kite,
            )}
          </Text>
        </Column>
      </Row>
      <Row wraps gap={4}>
        {isAboveLevel(spot, rider) && (
          <Tag kind="warning" icon="alert" text={t('forecast.reasons.above-level')} />
        )}
        <CautionTags cautions={hour.cautions} />
        <SourceNote source={series.source} />
      </Row>
    </Column>
  );
}
