import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Row } from './layout';
import { Text } from './text';
import { RADII, useColors } from './theme';

const KINDS = {
  neutral: { background: 'fill', tone: 'ink' },
  strong: { background: 'ink', tone: 'page' },
  action: { background: 'actionFill', tone: 'action' },
  good: { background: 'goodFill', tone: 'good' },
  warning: { background: 'warningFill', tone: 'warning' },
  danger: { background: 'dangerFill', tone: 'danger' },
} as const;

interface TagProps {
  text: string;
  icon?: IconName;
  kind?: keyof typeof KINDS;
}

export function Tag({ text, icon, kind = 'neutral' }: TagProps): ReactNode {
  const { background, tone } = KINDS[kind];
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.tagText}>
        {text}
      </Text>
    </Row>
  );
}

/** A full-width message. A `danger` notice is announced by screen readers. */
export function Notice({ text, icon, kind = 'neutral' }: TagProps): ReactNode {
  const { background, tone } = KINDS[kind];
  return (
    <Row
      role={kind === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: useColors()[background] }]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="detail" tone={tone}>
        {text}
      </Text>
    </Row>
  );
}

export function CountBadge({ count }: { count: number }): ReactNode {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.action }]}>
      <Text variant="label" tone="onAction" isCentered style={styles.tagText}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.medium,
  },
  tagText: { fontSize: 13 },
  notice: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADII.small },
  badge: { minWidth: 20, paddingHorizontal: 5, paddingVertical: 1, borderRadius: RADII.pill },
});
