import { COMPASS_POINTS, getCompassDegrees, type CompassPoint } from '@kitesurf/domain/compass';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, RADII, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

// The smallest radius at which 16 targets do not overlap.
const RADIUS = 116;
const DIAMETER = 2 * RADIUS + MIN_TARGET_SIZE;

export function CompassRose({
  label,
  selected,
  onToggle,
}: {
  label: string;
  selected: readonly CompassPoint[];
  onToggle: (point: CompassPoint) => void;
}): ReactNode {
  const colors = useColors();
  return (
    <View role="group" aria-label={label} style={styles.rose}>
      <Text variant="detail" isCentered>
        {label}
      </Text>
      {COMPASS_POINTS.map((point) => {
        const radians = (getCompassDegrees(point) * Math.PI) / 180;
        const isSelected = selected.includes(point);
        const placement = {
          left: RADIUS * (1 + Math.sin(radians)),
          top: RADIUS * (1 - Math.cos(radians)),
        };
        return (
          <Touchable
            key={point}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onToggle(point)}
            style={[
              styles.point,
              placement,
              { backgroundColor: isSelected ? colors.ink : colors.card, borderColor: colors.line },
            ]}
          >
            <Text
              variant={point.length < 3 ? 'label' : 'caption'}
              tone={isSelected ? 'page' : 'ink'}
              isCentered
              allowFontScaling={false}
            >
              {point}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rose: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: MIN_TARGET_SIZE + 20,
  },
  point: { position: 'absolute', width: MIN_TARGET_SIZE, borderRadius: RADII.pill, borderWidth: 1 },
});
