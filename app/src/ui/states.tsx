import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError, getErrorKey } from '../i18n/describe-error';
import { Button } from './button';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Card, Column, Row } from './layout';
import { Text } from './text';
import { RADII, useColors } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap={12} align="center" style={styles.emptyState}>
      <View style={[styles.emblem, { backgroundColor: useColors().actionFill }]}>
        <Icon name={icon} size={28} tone="action" />
      </View>
      <Text variant="title" isCentered>
        {title}
      </Text>
      {hint ? (
        <Text tone="muted" isCentered>
          {hint}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const errorKey = getErrorKey(error);
  return (
    <EmptyState icon={errorKey === 'network' ? 'offline' : 'info'} title={describeError(error)}>
      {errorKey !== 'not_found' && (
        <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
      )}
    </EmptyState>
  );
}

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  const { t } = useTranslation();
  const shade = { backgroundColor: useColors().fill, borderRadius: RADII.small };
  return (
    <Column gap={12} role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap={12}>
            <View style={[styles.picture, shade]} />
            <Column gap={8} grows>
              <View style={[styles.longLine, shade]} />
              <View style={[styles.shortLine, shade]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingVertical: 32, paddingHorizontal: 8 },
  emblem: { padding: 16, borderRadius: RADII.pill },
  picture: { width: 56, height: 56 },
  longLine: { width: '70%', height: 16 },
  shortLine: { width: '40%', height: 12 },
});
