import type { AssessedHour } from '@kitesurf/domain/cautions';
import { getCompassPoint } from '@kitesurf/domain/compass';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { joinDetails } from '../../i18n/format';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, RADII, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { describeDirection, formatHourLabel, formatKnots } from './describe-wind';
import { MAX_FIGURE_SCALE, WindArrow, WindCell } from './wind-marks';

const LABELLED_ROWS = ['wind', 'gust', 'direction', 'range'] as const;

function HourColumn({
  hour,
  isSelected,
  onPress,
}: {
  hour: AssessedHour;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const label = joinDetails(
    hour.localTime.time,
    `${formatKnots(hour.speedKn)} kn`,
    t('forecast.gusts', { knots: formatKnots(hour.gustKn) }),
    describeDirection(hour),
    hour.isInRange && t('forecast.inRange'),
    ...hour.cautions.map((caution) => t(`forecast.cautions.${caution}`)),
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.column, hour.cautions.includes('dark') && { backgroundColor: colors.fill }]}
    >
      <View style={[styles.hour, isSelected && { backgroundColor: colors.ink }]}>
        <Text
          variant={isSelected ? 'label' : 'detail'}
          tone={isSelected ? 'page' : 'muted'}
          isCentered
          isTabular
          maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        >
          {formatHourLabel(hour)}
        </Text>
      </View>
      <WindCell speedKn={hour.speedKn} variant="title" style={styles.wind} />
      <WindCell speedKn={hour.gustKn} variant="detail" style={styles.gust} />
      <View style={styles.direction}>
        <WindArrow fromDeg={hour.fromDeg} />
        <Text variant="caption" maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
          {hour.fromDeg === null ? '–' : getCompassPoint(hour.fromDeg)}
        </Text>
      </View>
      <Row gap={4} style={styles.range}>
        {hour.isInRange && <View style={[styles.rangeBar, { backgroundColor: colors.good }]} />}
        {hour.cautions.some((caution) => caution !== 'dark') && (
          <Icon name="alert" size={14} tone="warning" />
        )}
      </Row>
    </Touchable>
  );
}

interface ForecastTableProps {
  hours: AssessedHour[];
  selectedHour: AssessedHour;
  onSelectHour: (hour: AssessedHour) => void;
}

export function ForecastTable({
  hours,
  selectedHour,
  onSelectHour,
}: ForecastTableProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  function revealSelectedHour(): void {
    scrollRef.current?.scrollTo({
      x: Math.max(0, hours.indexOf(selectedHour) - 1) * MIN_TARGET_SIZE,
      animated: false,
    });
  }
  return (
    <Row gap={4} align="flex-end">
      <View aria-hidden style={styles.labels}>
        {LABELLED_ROWS.map((row) => (
          <View key={row} style={[styles[row], styles.label]}>
            <Text variant="caption" maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
              {t(`forecast.rows.${row}`)}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealSelectedHour}
      >
        <Row gap={0} role="radiogroup" aria-label={t('forecast.hours')}>
          {hours.map((hour) => (
            <HourColumn
              key={hour.startsAt.getTime()}
              hour={hour}
              isSelected={hour === selectedHour}
              onPress={() => onSelectHour(hour)}
            />
          ))}
        </Row>
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { width: MIN_TARGET_SIZE, gap: 2, paddingHorizontal: 1, paddingVertical: 2 },
  labels: { gap: 2, paddingVertical: 2 },
  label: { alignItems: 'flex-start', justifyContent: 'center' },
  hour: { height: 24, justifyContent: 'center', borderRadius: RADII.small },
  wind: { height: 38 },
  gust: { height: 28 },
  direction: { height: 42, alignItems: 'center', justifyContent: 'center' },
  range: { height: 20, justifyContent: 'center' },
  rangeBar: { flex: 1, height: 6, borderRadius: RADII.pill },
});
