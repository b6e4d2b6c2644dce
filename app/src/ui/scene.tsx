import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { pickById } from './theme';

// From top to bottom. Only the tall shape reaches the first colour, which white text can stand on.
const SKIES = [
  ['#0F5FA6', '#3E9FD6', '#D3ECF3'],
  ['#8E3B78', '#F29E62', '#FCE6C8'],
  ['#3B44A6', '#7F93E0', '#E6E1F6'],
  ['#14609F', '#2F8CC8', '#F0DAB6'],
] as const;
const KITE_COLORS = ['#FF6B3D', '#5B47B8', '#F2DC5D', '#E0457B'] as const;
const KITE_OFFSETS = [0, -12, 10] as const;

// Each shape has its own canvas, so that cropping never cuts off the kite.
const SHAPES = {
  square: { width: 100, height: 100, horizonY: 56, kiteX: 44, kiteY: 12 },
  wide: { width: 240, height: 120, horizonY: 72, kiteX: 88, kiteY: 26 },
  tall: { width: 144, height: 256, horizonY: 142, kiteX: 88, kiteY: 84 },
};
export type SceneShape = keyof typeof SHAPES;

/** A drawn seascape that fills its parent, for anything that has no photo. It varies with `id`. */
export function Scene({
  id,
  shape,
  hasKite = true,
}: {
  id: string;
  shape: SceneShape;
  hasKite?: boolean;
}): ReactNode {
  const gradientId = useId().replace(/\W/g, '');
  const skyColors = pickById(SKIES, id).slice(shape === 'tall' ? 0 : 1);
  const { width, height, horizonY, kiteX, kiteY } = SHAPES[shape];
  const traceWave = (depth: number, swell: number): string =>
    `M0 ${horizonY + depth * (height - horizonY)}q${width / 4} ${swell} ${width / 2} 0t${width / 2} 0V${height}H0z`;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {skyColors.map((color, index) => (
              <Stop key={color} offset={index / (skyColors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={width} height={horizonY + 4} fill={`url(#${gradientId})`} />
        <Path d={traceWave(0, -4)} fill="#1798A8" />
        <Path d={traceWave(0.28, 5)} fill="#0E7C8E" />
        <Path d={traceWave(0.6, -5)} fill="#0B5C70" />
        {hasKite && (
          <G transform={`translate(${kiteX + pickById(KITE_OFFSETS, id, 4)} ${kiteY})`}>
            <Path d="M0 2-5 40 23 15" fill="none" stroke="#FFFFFF" strokeWidth={0.5} />
            <Path d="M0 2Q21-4 23 15Q14 4 0 2z" fill={pickById(KITE_COLORS, id, 2)} />
          </G>
        )}
      </Svg>
    </View>
  );
}

/** Darkens one edge of a picture, so that white text stays readable on any photo. */
export function Shade({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1={edge === 'top' ? 0 : 1}
            x2="0"
            y2={edge === 'top' ? 0.45 : 0.25}
          >
            <Stop offset="0" stopColor="#063543" stopOpacity={0.85} />
            <Stop offset="1" stopColor="#063543" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
