import type { Message } from '@kitesurf/domain/chat';
import type { Page } from '@kitesurf/domain/page';
import {
  noop,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryExecuteOptions,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasErrorCode } from '../../api/app-error';
import { readData, type ApiClient } from '../../api/client';
import { useServices } from '../../api/services';

const PAGE_SIZE = 50;

/** Newest first. `nextCursor` leads to older messages. */
export type History = Page<Message>;

export function getHistoryKey(threadId: string): QueryKey {
  return ['/threads/{id}/messages', threadId];
}

export function addMessages(history: History | undefined, messages: Message[]): History {
  const messagesById = new Map(
    [...messages, ...(history?.items ?? [])].map((message) => [message.id, message]),
  );
  return {
    items: [...messagesById.values()].sort((first, second) => second.sequence - first.sequence),
    nextCursor: history?.nextCursor ?? null,
  };
}

function fetchHistoryPage(api: ApiClient, id: string, cursor?: string): Promise<History> {
  return readData(
    api.GET('/threads/{id}/messages', {
      params: { path: { id }, query: { cursor, limit: PAGE_SIZE } },
    }),
  );
}

function buildHistoryOptions(
  api: ApiClient,
  queryClient: QueryClient,
  threadId: string,
): QueryExecuteOptions<History> {
  const queryKey = getHistoryKey(threadId);
  const getCachedMessages = (): Message[] =>
    queryClient.getQueryData<History>(queryKey)?.items ?? [];

  return {
    queryKey,
    // Structural sharing compares by index, so one new message would copy, and re-render, all rows.
    structuralSharing: false,
    // Giving up would leave a gap below the next live message.
    retry: (_, error) => !hasErrorCode(error, 'not_found', 'invalid_input'),
    // The newest page replaces the cache, which may hold messages that have since been hidden.
    async queryFn() {
      const knownSequence = getCachedMessages()[0]?.sequence ?? 0;
      const page = await fetchHistoryPage(api, threadId);
      return addMessages(
        page,
        getCachedMessages().filter(({ sequence }) => sequence > knownSequence),
      );
    },
  };
}

/** Lets a thread's messages load together with its screen, instead of after it. */
export function usePrefetchHistory(): (threadId: string) => void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  // The thread's screen reports a failure.
  return (threadId) =>
    void queryClient.query(buildHistoryOptions(api, queryClient, threadId)).catch(noop);
}

export function useHistory(threadId: string): {
  query: UseQueryResult<History>;
  loadOlderMessages: () => void;
} {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const queryKey = getHistoryKey(threadId);
  const query = useQuery(buildHistoryOptions(api, queryClient, threadId));

  const olderPage = useMutation({
    async mutationFn(cursor: string) {
      const page = await fetchHistoryPage(api, threadId, cursor);
      queryClient.setQueryData<History>(queryKey, (history) =>
        history?.nextCursor === cursor
          ? { ...addMessages(history, page.items), nextCursor: page.nextCursor }
          : history,
      );
    },
  });

  return {
    query,
    loadOlderMessages() {
      if (query.data?.nextCursor && !olderPage.isPending) olderPage.mutate(query.data.nextCursor);
    },
  };
}
