import { MAX_KITE_SIZE_M2, MIN_KITE_WIND_KN, recommendKite } from '@kitesurf/domain/kite-size';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { getWindColor, RADII } from '../../ui/theme';
import { MAX_FIGURE_SCALE } from '../forecast/wind-marks';

const WIND_SPEEDS_KN = [MIN_KITE_WIND_KN, 12, 14, 16, 18, 20, 23, 26, 30, 35];
const MAX_BAR_HEIGHT = 120;

export function KiteChart({ weightKg }: { weightKg: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={8}>
      <Row gap={4} align="flex-end">
        {WIND_SPEEDS_KN.map((windKn) => {
          const advice = recommendKite({ sport: 'kite', weightKg, quiver: [] }, windKn);
          return (
            advice.ok && (
              <Column
                key={windKn}
                grows
                gap={4}
                accessible
                role="img"
                aria-label={`${windKn} kn: ${advice.sizeM2} m²`}
              >
                <Text variant="label" isCentered isTabular maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
                  {advice.sizeM2}
                  {advice.clamp && '*'}
                </Text>
                <View
                  style={[
                    styles.bar,
                    {
                      height: (advice.sizeM2 / MAX_KITE_SIZE_M2) * MAX_BAR_HEIGHT,
                      backgroundColor: getWindColor(windKn),
                    },
                  ]}
                />
                <Text
                  variant="caption"
                  isCentered
                  isTabular
                  maxFontSizeMultiplier={MAX_FIGURE_SCALE}
                >
                  {windKn}
                </Text>
              </Column>
            )
          );
        })}
      </Row>
      <Text variant="caption" isCentered>
        {t('profile.chartLegend')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: RADII.small } });
