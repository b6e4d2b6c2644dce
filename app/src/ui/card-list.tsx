import type { ComponentProps, ReactNode } from 'react';
import { Card } from './layout';
import { getId, PagedList, type PagedQueryState } from './query-views';
import { EmptyState } from './states';

interface CardListProps<Item> {
  query: PagedQueryState<Item>;
  empty: ComponentProps<typeof EmptyState>;
  header?: ReactNode;
  children: (item: Item) => ReactNode;
}

/** The usual list: each item of a query on its own card. */
export function CardList<Item extends { id: string }>({
  query,
  empty,
  header,
  children,
}: CardListProps<Item>): ReactNode {
  return (
    <PagedList
      query={query}
      items={query.data}
      header={header}
      getKey={getId}
      renderItem={(item) => <Card gap={8}>{children(item)}</Card>}
      emptyState={<EmptyState {...empty} />}
    />
  );
}
