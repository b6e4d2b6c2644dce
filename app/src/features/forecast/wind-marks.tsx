import type { AssessedHour } from '@kitesurf/domain/cautions';
import { getCompassPoint, getDownwindDegrees } from '@kitesurf/domain/compass';
import type { ForecastSourceName } from '@kitesurf/domain/forecast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { openExternalUrl } from '../../ui/external-url';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { FIXED_COLORS, getWindColor, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatHourLabel, formatKnots } from './describe-wind';

/** Figures in a grid grow less than the system's text size, so that columns stay aligned. */
export const MAX_FIGURE_SCALE = 1.3;

interface WindCellProps {
  speedKn: number | null;
  variant?: 'display' | 'title' | 'label' | 'detail';
  showsUnit?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function WindCell({
  speedKn,
  variant = 'label',
  showsUnit,
  style,
}: WindCellProps): ReactNode {
  return (
    <Row
      gap={4}
      style={[
        styles.cell,
        showsUnit && styles.wideCell,
        { backgroundColor: getWindColor(speedKn) },
        style,
      ]}
    >
      <Text
        variant={variant}
        color={FIXED_COLORS.ink}
        isTabular
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      >
        {formatKnots(speedKn)}
        {showsUnit && (
          <Text variant="label" color={FIXED_COLORS.ink}>
            {' '}
            kn
          </Text>
        )}
      </Text>
    </Row>
  );
}

export function WindArrow({ fromDeg }: { fromDeg: number | null }): ReactNode {
  const { t } = useTranslation();
  if (fromDeg === null) return null;
  return (
    <Icon
      name="arrowUp"
      size={18}
      rotationDeg={getDownwindDegrees(fromDeg)}
      label={t('forecast.from', { direction: getCompassPoint(fromDeg) })}
    />
  );
}

export function WindRibbon({ hours }: { hours: AssessedHour[] }): ReactNode {
  return (
    <Row style={styles.ribbon}>
      {hours.map((hour) => (
        <Column key={hour.startsAt.getTime()} grows gap={4}>
          <WindCell speedKn={hour.speedKn} />
          <Text
            variant="caption"
            isCentered
            isTabular
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
          >
            {formatHourLabel(hour)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function CautionTags({ cautions }: Pick<AssessedHour, 'cautions'>): ReactNode {
  const { t } = useTranslation();
  return cautions.map((caution) => (
    <Tag key={caution} kind="warning" icon="alert" text={t(`forecast.cautions.${caution}`)} />
  ));
}

/** Stands wherever forecast numbers do: the sample warning, or the credit that the licence requires. */
export function SourceNote({ source }: { source: ForecastSourceName }): ReactNode {
  const { t } = useTranslation();
  if (source === 'bundled') {
    return (
      <Row style={styles.note}>
        <Tag kind="warning" icon="info" text={t('forecast.sources.bundled')} />
      </Row>
    );
  }
  return (
    <Touchable role="link" onPress={() => openExternalUrl('https://open-meteo.com/')}>
      <Text variant="caption" tone="action">
        {t('forecast.sources.open-meteo')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: 26, justifyContent: 'center', borderRadius: RADII.small - 2 },
  wideCell: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: RADII.small },
  note: { maxWidth: '100%' },
  ribbon: { gap: 2 },
});
