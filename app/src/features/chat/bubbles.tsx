import type { Message } from '@kitesurf/domain/chat';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OutgoingMessage } from '../../api/outbox';
import { useRiderScope } from '../../api/rider-scope';
import { formatTime } from '../../i18n/format';
import { openMenu } from '../../ui/dialogs';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FIXED_COLORS, RADII, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { AvatarLink, openProfile } from '../riders/avatar';
import { VerifiedBadge } from '../riders/rider-row';
import { buildFlagMenuItem } from '../safety/flag-sheet';

function OwnBubble({ text, caption }: { text: string; caption: string }): ReactNode {
  return (
    <Column style={[styles.bubble, styles.ownBubble]}>
      <Text selectable color={FIXED_COLORS.white}>
        {text}
      </Text>
      <Text variant="caption" color={FIXED_COLORS.white} style={styles.caption}>
        {caption}
      </Text>
    </Column>
  );
}

export const OutgoingBubble = memo(function OutgoingBubble({
  message,
  timeZone,
}: {
  message: OutgoingMessage;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useRiderScope();
  const { text, status, createdAt } = message;
  if (status !== 'failed') {
    return (
      <OwnBubble
        text={text}
        caption={status === 'sent' ? formatTime(createdAt, timeZone) : t('chat.sending')}
      />
    );
  }

  function offerRetry(): void {
    openMenu(t('chat.notSent'), [
      {
        label: t('common.retry'),
        icon: 'arrowUp',
        onPress: () => void outbox.enqueueMessage(message),
      },
      {
        label: t('common.remove'),
        icon: 'delete',
        isDestructive: true,
        onPress: () => void outbox.removeMessages(({ id }) => id === message.id),
      },
    ]);
  }
  return (
    <Touchable onPress={offerRetry}>
      <OwnBubble text={text} caption={t('chat.failed')} />
    </Touchable>
  );
});

export const MessageBubble = memo(function MessageBubble({
  message,
  timeZone,
}: {
  message: Message;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { riderId } = useRiderScope();
  const { id, sender, text } = message;
  const time = formatTime(message.createdAt, timeZone);
  if (sender?.id === riderId) return <OwnBubble text={text} caption={time} />;

  const senderName = sender?.name ?? t('riders.deleted');
  function showOptions(): void {
    openMenu(senderName, [
      sender !== null && {
        label: t('riders.viewProfile'),
        icon: 'rider',
        onPress: () => openProfile(sender.id),
      },
      buildFlagMenuItem({ targetType: 'message', targetId: id, author: sender }),
    ]);
  }
  return (
    <Row gap={0} align="flex-end">
      {sender && <AvatarLink rider={sender} />}
      <Touchable onPress={showOptions} style={[styles.bubble, { backgroundColor: colors.fill }]}>
        <Row gap={4}>
          <Text variant="label" tone={sender ? 'action' : 'muted'} numberOfLines={1}>
            {senderName}
          </Text>
          {sender && <VerifiedBadge rider={sender} />}
        </Row>
        <Text>{text}</Text>
        <Text variant="caption" style={styles.caption}>
          {time}
        </Text>
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.large - 2,
  },
  ownBubble: { alignSelf: 'flex-end', backgroundColor: FIXED_COLORS.brand },
  caption: { textAlign: 'right' },
});
