import type { AssessedHour } from '@kitesurf/domain/cautions';
import { getCompassPoint } from '@kitesurf/domain/compass';
import { findStrongestHour, type WindSeries } from '@kitesurf/domain/forecast';
import type { LocalDate } from '@kitesurf/domain/local-time';
import { assessDay } from '@kitesurf/domain/windows';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
// Not expo-image, which view-shot cannot capture faithfully everywhere.
import { Image, StyleSheet, View } from 'react-native';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { formatDate } from '../../i18n/format';
import { Column, Row } from '../../ui/layout';
import { Scene, Shade } from '../../ui/scene';
import { Text } from '../../ui/text';
import { FIXED_COLORS, getWindColor, RADII } from '../../ui/theme';
import { useNow } from '../../ui/use-now';
import { useMediaUrl } from '../media/media-url';
import { Avatar } from '../riders/avatar';
import { formatKnots } from './describe-wind';

export const SHARE_IMAGE_SIZE = { width: 1080, height: 1920 };
const CARD_WIDTH = 288;
const MAX_BAR_HEIGHT = 72;
const FIRST_HOUR = 7;
const LAST_HOUR = 17;

/** The image looks the same whatever the phone's theme and text size. */
function CardText({
  size,
  variant = 'strong',
  lineCount = 1,
  children,
}: {
  size: number;
  variant?: 'display' | 'strong' | 'body';
  lineCount?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <Text
      variant={variant}
      color={FIXED_COLORS.white}
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={{ fontSize: size, lineHeight: size * 1.25 }}
    >
      {children}
    </Text>
  );
}

function HourBar({ hour, fullScaleKn }: { hour: AssessedHour; fullScaleKn: number }): ReactNode {
  const backgroundColor = getWindColor(hour.speedKn);
  const getHeight = (knots: number | null): number => ((knots ?? 0) / fullScaleKn) * MAX_BAR_HEIGHT;
  return (
    <Column grows align="center">
      <CardText size={8} variant="body">
        {formatKnots(hour.gustKn)}
      </CardText>
      <View
        style={[styles.bars, { height: Math.max(getHeight(hour.gustKn), getHeight(hour.speedKn)) }]}
      >
        <View style={[StyleSheet.absoluteFill, styles.bar, styles.gustBar, { backgroundColor }]} />
        <View style={[styles.bar, { height: getHeight(hour.speedKn), backgroundColor }]} />
      </View>
      <CardText size={12}>{formatKnots(hour.speedKn)}</CardText>
      <CardText size={8} variant="body">
        {hour.localTime.hour}h
      </CardText>
    </Column>
  );
}

export function ShareCard({
  spot,
  series,
  date,
  ref,
}: {
  spot: Schema<'Spot'>;
  series: WindSeries;
  date: LocalDate;
  ref: Ref<View>;
}): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const getMediaUrl = useMediaUrl();
  const hours = assessDay({ series, spot, rider: me, now: useNow() }, date).hours.filter(
    ({ localTime }) => localTime.hour >= FIRST_HOUR && localTime.hour <= LAST_HOUR,
  );
  const peak = findStrongestHour(hours);
  const fullScaleKn = Math.max(
    20,
    ...hours.flatMap((hour) => [hour.gustKn ?? 0, hour.speedKn ?? 0]),
  );
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <Scene id={spot.id} shape="tall" />
      {spot.photoId ? (
        <>
          <Image
            alt=""
            source={{ uri: getMediaUrl(spot.photoId, 'full') }}
            style={StyleSheet.absoluteFill}
          />
          <Shade edge="top" />
        </>
      ) : null}
      <Column style={styles.heading}>
        <CardText size={12}>{formatDate(date, 'long')}</CardText>
        <CardText size={spot.name.length > 14 ? 24 : 34} variant="display" lineCount={3}>
          {spot.name}
        </CardText>
        {peak && (
          <CardText size={14}>
            {t('forecast.upTo', { knots: peak.speedKn })}{' '}
            {peak.fromDeg !== null &&
              t('forecast.from', { direction: getCompassPoint(peak.fromDeg) })}
          </CardText>
        )}
      </Column>
      <Column gap={8} style={styles.chart}>
        <CardText size={9} variant="body">
          {t('forecast.chartLegend')}
        </CardText>
        <Row align="flex-end" style={styles.columns}>
          {hours.map((hour) => (
            <HourBar key={hour.localTime.hour} hour={hour} fullScaleKn={fullScaleKn} />
          ))}
        </Row>
        <Row gap={4}>
          <Avatar rider={{ ...me, avatarId: null }} size={22} />
          <Column grows>
            <CardText size={11}>{me.name}</CardText>
          </Column>
          <CardText size={9} variant="body">
            {t('common.appName')}
          </CardText>
        </Row>
        <CardText size={9}>{t(`forecast.sources.${series.source}`)}</CardText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: CARD_WIDTH,
    height: (CARD_WIDTH * SHARE_IMAGE_SIZE.height) / SHARE_IMAGE_SIZE.width,
    justifyContent: 'space-between',
    padding: 12,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.brand,
  },
  heading: { paddingHorizontal: 8, paddingTop: 20 },
  chart: { padding: 12, borderRadius: RADII.large, backgroundColor: FIXED_COLORS.scrim },
  columns: { gap: 2 },
  bars: { alignSelf: 'stretch', justifyContent: 'flex-end', marginVertical: 2 },
  bar: { borderRadius: 4 },
  gustBar: { opacity: 0.3 },
});
