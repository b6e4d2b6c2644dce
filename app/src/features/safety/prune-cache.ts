import type { QueryClient, QueryFilters } from '@tanstack/react-query';

const RIDER_FIELDS = ['author', 'sender', 'host', 'owner', 'peer', 'rider'];

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function belongsTo(item: unknown, id: string): boolean {
  return (
    isRecord(item) &&
    (item.id === id ||
      item.ownerId === id ||
      RIDER_FIELDS.some((field) => belongsTo(item[field], id)))
  );
}

/** A copy of `data` without the list items that have this id or belong to the rider with this id. */
function omitItems(data: unknown, id: string): unknown {
  if (Array.isArray(data)) {
    return data.filter((item) => !belongsTo(item, id)).map((item) => omitItems(item, id));
  }
  if (!isRecord(data)) return data;
  return Object.fromEntries(
    Object.entries(data).map(([key, value]) => [key, omitItems(value, id)]),
  );
}

function matchMentions(id: string): QueryFilters {
  return { predicate: ({ state }) => JSON.stringify(state.data ?? null).includes(id) };
}

/** Takes effect before the server answers, and holds offline afterwards. */
export function pruneCachedLists(queryClient: QueryClient, id: string): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(matchMentions(id))) {
    queryClient.setQueryData(queryKey, omitItems(state.data, id), {
      updatedAt: state.dataUpdatedAt,
    });
  }
}

/** Drops the cached pages that still mention `id`, such as a profile, a listing or the inbox. */
export function dropCachedPages(queryClient: QueryClient, id: string): void {
  // A list may have been refetched before the server committed the change.
  pruneCachedLists(queryClient, id);
  // Removed without a refetch, because the screen that shows such a page is about to close.
  queryClient.removeQueries(matchMentions(id));
}
