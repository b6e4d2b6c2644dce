import type { ServerFrame } from '@kitesurf/domain/chat';
import type { QueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useIsActive } from '../../api/lifecycle';
import { invalidateEverything } from '../../api/query-client';
import { useRiderScope } from '../../api/rider-scope';
import { useServices } from '../../api/services';
import { addMessages, getHistoryKey, type History } from './history';

const READ_MARKER_DELAY_MS = 1000;
const PATHS_WITH_UNREAD_COUNTS = ['/sessions', '/direct-threads', '/spots/{id}'];

async function reloadHistory(queryClient: QueryClient, threadId: string): Promise<void> {
  const filter = { queryKey: getHistoryKey(threadId) };
  // A request in progress may predate the subscription, so another must follow it.
  if (queryClient.isFetching(filter)) {
    await queryClient.refetchQueries(filter, { cancelRefetch: false });
  }
  await queryClient.refetchQueries(filter);
}

/** Keeps a thread live: subscribes first, then catches up, and does both again after a reconnection. */
export function useRoom(threadId: string, canJoin: boolean): void {
  const { socket, queryClient, outbox } = useRiderScope();
  // A thread can be open twice in the stack, and the socket has one subscription for both.
  const isLive = useIsFocused() && canJoin;
  useEffect(() => {
    if (!isLive) return undefined;
    let hasJoined = false;

    async function catchUp(): Promise<void> {
      const acknowledged = outbox.store
        .getState()
        .messages.filter((message) => message.threadId === threadId && message.status === 'sent');
      await reloadHistory(queryClient, threadId);
      await outbox.removeMessages((message) => acknowledged.includes(message));
    }

    function handleFrame(frame: ServerFrame): void {
      if (frame.type === 'authenticated') socket.send({ type: 'join', threadId });
      if (!('threadId' in frame) || frame.threadId !== threadId || frame.type === 'typing') return;
      if (frame.type === 'message') {
        queryClient.setQueryData<History>(getHistoryKey(threadId), (history) =>
          addMessages(history, [frame]),
        );
        return;
      }
      // Members, Plus or the session may have changed too.
      if (hasJoined || frame.type !== 'joined') invalidateEverything(queryClient);
      hasJoined = true;
      void catchUp();
    }

    const unsubscribe = socket.subscribe(handleFrame);
    socket.send({ type: 'join', threadId });
    return () => {
      unsubscribe();
      socket.send({ type: 'leave', threadId });
    };
  }, [socket, queryClient, outbox, threadId, isLive]);
}

export function useReadMarker(threadId: string, newestSequence: number | undefined): void {
  const { api } = useServices();
  const { queryClient } = useRiderScope();
  const isFocused = useIsFocused();
  const isActive = useIsActive();

  async function saveMarker(sequence: number): Promise<void> {
    await api.PUT('/threads/{id}/read-marker', {
      params: { path: { id: threadId } },
      body: { sequence },
    });
    for (const path of PATHS_WITH_UNREAD_COUNTS) {
      void queryClient.invalidateQueries({ queryKey: [path] });
    }
  }
  // A failure only leaves the thread unread until it is opened again.
  const scheduleSave = useDebouncedCallback(
    (sequence: number) => void saveMarker(sequence).catch(() => undefined),
    READ_MARKER_DELAY_MS,
    { leading: true, maxWait: READ_MARKER_DELAY_MS },
  );

  useEffect(() => {
    if (newestSequence && isFocused && isActive) scheduleSave(newestSequence);
  }, [newestSequence, isFocused, isActive, scheduleSave]);
  useEffect(() => () => scheduleSave.flush(), [scheduleSave]);
}
