import type { OriginQuery } from '@kitesurf/domain/city';
import type { Page } from '@kitesurf/domain/page';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { readData, type ApiClient } from './client';
import { TRANSIENT_QUERY } from './query-client';
import type { paths } from './schema';
import { useServices } from './services';

type BodyOf<Path extends keyof paths> = paths[Path] extends {
  get: { responses: { 200: { content: { 'application/json': infer Body } } } };
}
  ? Body
  : never;
type ItemOf<Path extends keyof paths> = BodyOf<Path> extends Page<infer Item> ? Item : never;
type ParamsOf<Path extends keyof paths> = paths[Path] extends {
  get: { parameters: infer Params extends object };
}
  ? Params
  : never;

/** Its `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** The centre of a nearby list. Only `key` enters the cache, so coordinates are never stored. */
export interface Origin {
  key: number | 'near-me';
  resolveQuery(): Promise<OriginQuery>;
}

function fetchBody<Body>(api: ApiClient, path: keyof paths, params: object): Promise<Body> {
  // The hooks' signatures check the path and parameters, which openapi-fetch cannot do generically.
  const get = api.GET as (path: string, init: object) => Promise<{ data?: Body }>;
  return readData(get(path, { params }));
}

export function buildQueryKey<Path extends keyof paths>(
  path: Path,
  params: ParamsOf<Path>,
): QueryKey {
  return [path, params];
}

/** A covered screen stops fetching, and refreshes stale data when it is shown again. */
export function useApiQuery<Path extends keyof paths>(
  path: Path,
  params: ParamsOf<Path>,
  options?: Pick<
    UseQueryOptions<BodyOf<Path>>,
    'enabled' | 'staleTime' | 'placeholderData' | 'refetchInterval'
  >,
): UseQueryResult<BodyOf<Path>> {
  const { api } = useServices();
  return useQuery({
    ...options,
    queryKey: buildQueryKey(path, params),
    queryFn: () => fetchBody<BodyOf<Path>>(api, path, params),
    subscribed: useIsFocused(),
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

interface PagedQueryOptions {
  origin?: Origin;
  enabled?: boolean;
  /** Shows the previous results while a changed search loads. */
  keepsPreviousItems?: boolean;
}

export function usePagedQuery<Path extends keyof paths>(
  path: Path,
  params: ParamsOf<Path> & { query?: object },
  { origin, enabled, keepsPreviousItems }: PagedQueryOptions = {},
): PagedQuery<ItemOf<Path>> {
  const { api } = useServices();
  const isSearch = params.query !== undefined && 'q' in params.query && params.query.q !== '';
  return useInfiniteQuery({
    ...((isSearch || path === '/spot-outlooks/in-view') && TRANSIENT_QUERY),
    queryKey: [path, params, { pagedFrom: origin?.key ?? null }],
    queryFn: async ({ pageParam }) =>
      fetchBody<Page<ItemOf<Path>>>(api, path, {
        ...params,
        query: { ...params.query, ...(await origin?.resolveQuery()), cursor: pageParam },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    enabled,
    subscribed: useIsFocused(),
  });
}
