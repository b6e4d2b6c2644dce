import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexAlignType, type ViewProps } from 'react-native';
import { Text } from './text';
import { RADII, useColors } from './theme';

interface BoxProps extends ViewProps {
  gap?: 0 | 4 | 8 | 12 | 16 | 20 | 24;
  align?: FlexAlignType;
  grows?: boolean;
}

export function Column({ gap = 0, align, grows, style, ...props }: BoxProps): ReactNode {
  return <View {...props} style={[{ gap, alignItems: align }, grows && styles.growing, style]} />;
}

export function Row({ wraps, style, ...props }: BoxProps & { wraps?: boolean }): ReactNode {
  return (
    <Column
      gap={8}
      align="center"
      {...props}
      style={[styles.row, wraps && styles.wrapping, style]}
    />
  );
}

export function Card({ style, ...props }: BoxProps): ReactNode {
  return (
    <Column
      gap={12}
      {...props}
      style={[styles.card, { backgroundColor: useColors().card }, style]}
    />
  );
}

interface HeadingProps {
  title: string;
  subtitle?: ReactNode;
  children?: ReactNode;
}

export function Heading({ title, subtitle, children }: HeadingProps): ReactNode {
  return (
    <Row>
      <Column grows>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle}
      </Column>
      {children}
    </Row>
  );
}

/** A card with a heading, exposed as a named region. */
export function Panel({
  title,
  subtitle,
  accessory,
  children,
}: HeadingProps & { accessory?: ReactNode }): ReactNode {
  return (
    <Card role="region" aria-label={title}>
      <Heading title={title} subtitle={subtitle}>
        {accessory}
      </Heading>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  growing: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  card: { padding: 16, borderRadius: RADII.large, boxShadow: '0 1px 3px #0B253014' },
});
