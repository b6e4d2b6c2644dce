import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { onlineManager } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { describeError, getErrorKey } from '../i18n/describe-error';
import { Spinner } from './button';
import { Column } from './layout';
import { Toolbar } from './screen';
import { ErrorState, Skeleton } from './states';
import { Notice } from './tag';
import { PAGE_MARGIN } from './theme';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

function subscribeToConnectivity(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

/** Says why the data on screen may be out of date. */
export function StaleBanner({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
  if (query.data === undefined || (isOnline && !query.error)) return null;
  const isOffline = !isOnline || getErrorKey(query.error) === 'network';
  return (
    <Toolbar>
      <Notice
        icon={isOffline ? 'offline' : 'info'}
        text={isOffline ? t('common.offline') : describeError(query.error)}
      />
    </Toolbar>
  );
}

/** What to show while a query has no data. */
export function Placeholder({ query }: { query: QueryState<unknown> }): ReactNode {
  return query.error ? (
    <ErrorState error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    <Skeleton />
  );
}

export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  return query.data === undefined ? (
    <View style={styles.content}>
      <Placeholder query={query} />
    </View>
  ) : (
    children(query.data)
  );
}

/** Spins only for a pull, not for a refetch in the background. */
function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

interface ScrollBodyProps {
  query: QueryState<unknown>;
  /** Spans the full width, above the content. */
  hero?: ReactNode;
  children: ReactNode;
}

export function ScrollBody({ query, hero, children }: ScrollBodyProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const refresh = usePullToRefresh(query.refetch);
  return (
    <ScrollView ref={scrollRef} tabIndex={0} refreshControl={<RefreshControl {...refresh} />}>
      {hero}
      <StaleBanner query={query} />
      <Column gap={12} style={styles.content}>
        {children}
      </Column>
    </ScrollView>
  );
}

interface PagedListProps<Item> {
  query: PagedQueryState<unknown>;
  /** The query's items, or a view of them. */
  items: Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
}

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

export function getId(item: { id: string }): string {
  return item.id;
}

/** A list with its loading, empty, failed and offline states, pull to refresh and paging. */
export function PagedList<Item>({
  query,
  items,
  getKey,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const refresh = usePullToRefresh(query.refetch);
  const { hasNextPage, isFetchingNextPage } = query;
  return (
    <>
      <StaleBanner query={query} />
      <FlashList
        {...refresh}
        ref={listRef}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={
          header ? (
            <Column gap={8} style={styles.header}>
              {header}
            </Column>
          ) : null
        }
        ListEmptyComponent={items ? emptyState : <Placeholder query={query} />}
        ListFooterComponent={isFetchingNextPage ? <Spinner /> : null}
        ItemSeparatorComponent={Separator}
        onEndReached={() => {
          if (hasNextPage && !isFetchingNextPage) void query.fetchNextPage();
        }}
        // Otherwise a new first item would appear above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The bottom padding clears a floating button or the home bar.
  content: { paddingHorizontal: PAGE_MARGIN, paddingTop: 8, paddingBottom: 88 },
  header: { paddingBottom: 8 },
  separator: { height: 12 },
});
