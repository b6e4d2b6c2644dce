import type { AssessedHour } from '@kitesurf/domain/cautions';
import { getCompassPoint } from '@kitesurf/domain/compass';
import { findStrongestHour, type WindSeries } from '@kitesurf/domain/forecast';
import type { LocalDate } from '@kitesurf/domain/local-time';
import { assessDay } from '@kitesurf/domain/windows';
import { createContext, use, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
// Not expo-image, which view-shot cannot capture faithfully everywhere.
import { Image, StyleSheet, View } from 'react-native';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { formatDate } from '../../i18n/format';
import { Column, Row } from '../../ui/layout';
import { Scene, Shade } from '../../ui/scene';
import { Text } from '../../ui/text';
import { FIXED_COLORS, getWindColor } from '../../ui/theme';
import { useNow } from '../../ui/use-now';
import { useMediaUrl } from '../media/media-url';
import { Avatar } from '../riders/avatar';
import { formatKnots } from './describe-wind';

export const SHARE_IMAGE_SIZE = { width: 1080, height: 1920 };
const FIRST_HOUR = 7;
const LAST_HOUR = 17;

// Sizes are in units of the card's width, so that the preview and the captured image match.
const WIDTH_UNITS = 288;
const MAX_BAR_UNITS = 72;
const UnitContext = createContext(1);

interface CardTextProps {
  size: number;
  variant?: 'display' | 'strong' | 'body';
  lineCount?: number;
  children: ReactNode;
}

/** The image looks the same whatever the phone's theme and text size. */
function CardText({ size, variant = 'strong', lineCount, children }: CardTextProps): ReactNode {
  const fontSize = size * use(UnitContext);
  return (
    <Text
      variant={variant}
      color={FIXED_COLORS.white}
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={{ fontSize, lineHeight: fontSize * 1.3 }}
    >
      {children}
    </Text>
  );
}

function HourBar({ hour, fullScaleKn }: { hour: AssessedHour; fullScaleKn: number }): ReactNode {
  const unit = use(UnitContext);
  const bar = { backgroundColor: getWindColor(hour.speedKn), borderRadius: 4 * unit };
  const getHeight = (knots: number | null): number =>
    ((knots ?? 0) / fullScaleKn) * MAX_BAR_UNITS * unit;
  return (
    <Column grows align="center" style={{ gap: unit }}>
      <CardText size={8} variant="body">
        {formatKnots(hour.gustKn)}
      </CardText>
      <View
        style={[styles.bars, { height: Math.max(getHeight(hour.gustKn), getHeight(hour.speedKn)) }]}
      >
        <View style={[StyleSheet.absoluteFill, bar, styles.gustBar]} />
        <View style={[bar, { height: getHeight(hour.speedKn) }]} />
      </View>
      <CardText size={12}>{formatKnots(hour.speedKn)}</CardText>
      <CardText size={8} variant="body">{`${hour.localTime.hour}h`}</CardText>
    </Column>
  );
}

function Chart({
  hours,
  source,
}: {
  hours: AssessedHour[];
  source: WindSeries['source'];
}): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const unit = use(UnitContext);
  const fullScaleKn = Math.max(
    20,
    ...hours.flatMap((hour) => [hour.gustKn ?? 0, hour.speedKn ?? 0]),
  );
  return (
    <View
      style={{
        gap: 8 * unit,
        padding: 12 * unit,
        borderRadius: 20 * unit,
        backgroundColor: FIXED_COLORS.scrim,
      }}
    >
      <CardText size={9} variant="body">
        {t('forecast.chartLegend')}
      </CardText>
      <Row align="flex-end" style={{ gap: 2 * unit }}>
        {hours.map((hour) => (
          <HourBar key={hour.localTime.hour} hour={hour} fullScaleKn={fullScaleKn} />
        ))}
      </Row>
      <Row style={{ gap: 4 * unit }}>
        <Avatar rider={{ ...me, avatarId: null }} size={22 * unit} />
        <Column grows>
          <CardText size={11} lineCount={1}>
            {me.name}
          </CardText>
        </Column>
        <CardText size={9} variant="body">
          {t('common.appName')}
        </CardText>
      </Row>
      <CardText size={9}>{t(`forecast.sources.${source}`)}</CardText>
    </View>
  );
}

interface ShareCardProps {
  spot: Schema<'Spot'>;
  series: WindSeries;
  date: LocalDate;
  width: number;
  ref?: Ref<View>;
  onPhotoSettled?: () => void;
}

export function ShareCard({
  spot,
  series,
  date,
  width,
  ref,
  onPhotoSettled,
}: ShareCardProps): ReactNode {
  const { t } = useTranslation();
  const getMediaUrl = useMediaUrl();
  const day = assessDay({ series, spot, rider: useMe(), now: useNow() }, date);
  const hours = day.hours.filter(
    ({ localTime }) => localTime.hour >= FIRST_HOUR && localTime.hour <= LAST_HOUR,
  );
  const peak = findStrongestHour(hours);
  const unit = width / WIDTH_UNITS;
  return (
    <UnitContext value={unit}>
      <View ref={ref} collapsable={false} style={[styles.card, { width, padding: 12 * unit }]}>
        <Scene id={spot.id} shape="tall" />
        {spot.photoId ? (
          <>
            <Image
              alt=""
              source={{ uri: getMediaUrl(spot.photoId, 'full') }}
              onLoadEnd={onPhotoSettled}
              style={StyleSheet.absoluteFill}
            />
            <Shade edge="top" />
          </>
        ) : null}
        <View style={{ paddingHorizontal: 8 * unit, paddingTop: 20 * unit }}>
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
        </View>
        <Chart hours={hours} source={series.source} />
      </View>
    </UnitContext>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: SHARE_IMAGE_SIZE.width / SHARE_IMAGE_SIZE.height,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.brand,
  },
  bars: { alignSelf: 'stretch', justifyContent: 'flex-end' },
  gustBar: { opacity: 0.3 },
});
