import type { Message } from '@kitesurf/domain/chat';
import { getLocalTime } from '@kitesurf/domain/local-time';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { OutgoingMessage } from '../../api/outbox';
import { useRiderScope } from '../../api/rider-scope';
import { formatDay } from '../../i18n/format';
import { Column } from '../../ui/layout';
import { getId, QueryView } from '../../ui/query-views';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { PAGE_MARGIN } from '../../ui/theme';
import { useNow } from '../../ui/use-now';
import { MessageBubble, OutgoingBubble } from './bubbles';
import { Composer } from './composer';
import { useHistory } from './history';
import { useReadMarker, useRoom } from './room';
import { TypingIndicator } from './typing-indicator';

type ChatRow = Message | OutgoingMessage;

function MessageList({
  rows,
  timeZone,
  onStartReached,
}: {
  rows: ChatRow[];
  timeZone: string;
  onStartReached: () => void;
}): ReactNode {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const today = getLocalTime(useNow(), timeZone).date;
  const getDate = (row: ChatRow): string => getLocalTime(new Date(row.createdAt), timeZone).date;

  const lastRow = rows.at(-1);
  const lastOutgoingId = lastRow && 'status' in lastRow ? lastRow.id : null;
  useEffect(() => {
    if (lastOutgoingId) listRef.current?.scrollToEnd();
  }, [lastOutgoingId]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getId}
      renderItem={({ item, index }) => {
        const previous = rows[index - 1];
        return (
          <Column gap={8} style={styles.row}>
            {(!previous || getDate(previous) !== getDate(item)) && (
              <Text variant="detail" isCentered>
                {formatDay(getDate(item), today)}
              </Text>
            )}
            {'status' in item ? (
              <OutgoingBubble message={item} timeZone={timeZone} />
            ) : (
              <MessageBubble message={item} timeZone={timeZone} />
            )}
          </Column>
        );
      }}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: 0.3,
      }}
      onStartReached={onStartReached}
      keyboardDismissMode="interactive"
    />
  );
}

interface ChatViewProps {
  threadId: string;
  timeZone: string;
  /** Replaces the composer, and makes the thread read-only. */
  readOnlyFooter?: ReactNode;
}

export function ChatView({ threadId, timeZone, readOnlyFooter }: ChatViewProps): ReactNode {
  const { t } = useTranslation();
  const { query, loadOlderMessages } = useHistory(threadId);
  const outgoing = useStore(useRiderScope().outbox.store, (state) => state.messages);
  const messages = query.data?.items;
  useRoom(threadId, !readOnlyFooter);
  useReadMarker(threadId, messages?.[0]?.sequence);

  const rows = useMemo(() => {
    const delivered = [...(messages ?? [])].reverse();
    const deliveredIds = new Set(delivered.map(getId));
    return [
      ...delivered,
      ...outgoing.filter(
        (message) => message.threadId === threadId && !deliveredIds.has(message.id),
      ),
    ];
  }, [messages, outgoing, threadId]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-useSafeAreaInsets().bottom}
      style={styles.container}
    >
      <Column grows role="log" aria-label={t('chat.messages')} style={styles.list}>
        {rows.length > 0 ? (
          <MessageList rows={rows} timeZone={timeZone} onStartReached={loadOlderMessages} />
        ) : (
          <ScrollView tabIndex={0} keyboardDismissMode="on-drag">
            <QueryView
              query={{ data: query.data, error: query.failureReason, refetch: query.refetch }}
            >
              {() => <EmptyState icon="chat" title={t('chat.empty')} />}
            </QueryView>
          </ScrollView>
        )}
      </Column>
      <TypingIndicator threadId={threadId} />
      {readOnlyFooter ?? <Composer threadId={threadId} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { overflow: 'hidden', paddingVertical: 4 },
  row: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 4 },
});
