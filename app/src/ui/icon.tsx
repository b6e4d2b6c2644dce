import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ICONS, type IconName } from './icons';
import { useColors, type ColorName } from './theme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
  isFilled?: boolean;
  rotationDeg?: number;
  /** Without one the icon is decorative, and screen readers skip it. */
  label?: string;
}

export function Icon({
  name,
  size = 20,
  tone = 'ink',
  isFilled,
  rotationDeg = 0,
  label,
}: IconProps): ReactNode {
  const color = useColors()[tone];
  const Glyph = ICONS[name];
  const accessibility = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...accessibility} style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
      <Glyph size={size} color={color} fill={isFilled ? color : 'none'} />
    </View>
  );
}
