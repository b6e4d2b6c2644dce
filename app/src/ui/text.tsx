import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useColors, type ColorName } from './theme';

export const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 18 },
  detail: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
});

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: ColorName;
  /** Overrides `tone`, for text on a background that ignores the theme. */
  color?: string;
  /** Figures of equal width, for numbers that are compared. */
  isTabular?: boolean;
  isCentered?: boolean;
  grows?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  color,
  isTabular,
  isCentered,
  grows,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const defaultTone = variant === 'detail' || variant === 'caption' ? 'muted' : 'ink';
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        TEXT_STYLES[variant],
        { color: color ?? colors[tone ?? defaultTone] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        grows && styles.growing,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  growing: { flex: 1 },
});
