import type { PersistedClient } from '@tanstack/react-query-persist-client';

// Android cannot read back a stored value of over 2 MB, and a character can take several bytes.
export const MAX_SAVED_CHARACTERS = 600_000;
const MAX_SAVED_ITEMS = 100;
const ESSENTIAL_PATHS: unknown[] = ['/me', '/trips', '/trips/{id}'];

type SavedQuery = PersistedClient['clientState']['queries'][number];

/** Keeps only the start of a long list. */
function truncateData(data: unknown): unknown {
  const { pages, pageParams, items } = data as Partial<
    Record<'pages' | 'pageParams' | 'items', unknown[]>
  >;
  if (pages && pageParams) return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  if (items && items.length > MAX_SAVED_ITEMS) {
    return { items: items.slice(0, MAX_SAVED_ITEMS), nextCursor: null };
  }
  return data;
}

function getPriority({ queryKey, state }: SavedQuery): number {
  const index = ESSENTIAL_PATHS.indexOf(queryKey[0]);
  return index < 0 ? state.dataUpdatedAt : Number.MAX_SAFE_INTEGER - index;
}

/** Serializes the profile, the trips and then the most recent queries, up to the size limit. */
export function serializeCache(client: PersistedClient): string {
  const queries: SavedQuery[] = [];
  let characterCount = 0;
  for (const query of [...client.clientState.queries].sort(
    (first, second) => getPriority(second) - getPriority(first),
  )) {
    // A query whose refetch failed is saved as the success that it was before.
    const saved: SavedQuery = {
      ...query,
      state: {
        ...query.state,
        data: truncateData(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    };
    const { length } = JSON.stringify(saved);
    characterCount += length;
    if (characterCount > MAX_SAVED_CHARACTERS) break;
    queries.push(saved);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}
