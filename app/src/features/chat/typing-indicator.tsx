import { TYPING_INTERVAL_MS } from '@kitesurf/domain/chat';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { useRiderScope } from '../../api/rider-scope';
import { Toolbar } from '../../ui/screen';
import { Text } from '../../ui/text';

export function TypingIndicator({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation();
  const { socket, riderId } = useRiderScope();
  const [name, setName] = useState<string | null>(null);
  const scheduleClear = useDebouncedCallback(() => setName(null), 1.5 * TYPING_INTERVAL_MS);
  useEffect(
    () =>
      socket.subscribe((frame) => {
        if (frame.type === 'message' && frame.threadId === threadId) setName(null);
        if (frame.type !== 'typing' || frame.threadId !== threadId || frame.rider.id === riderId) {
          return;
        }
        setName(frame.rider.name);
        scheduleClear();
      }),
    [socket, threadId, riderId, scheduleClear],
  );
  return (
    name !== null && (
      <Toolbar>
        <Text variant="caption">{t('chat.typing', { name })}</Text>
      </Toolbar>
    )
  );
}
