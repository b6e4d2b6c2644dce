import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { dropCachedPages, pruneCachedLists } from './prune-cache';

const [anaMessage, brunoMessage] = ['ana', 'bruno'].map((id) => ({ sender: { id } }));

function createCache(data) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { structuralSharing: false } },
  });
  queryClient.setQueryData(['page'], data);
  return queryClient;
}

test('a list that was refetched during a block is pruned, not dropped', () => {
  const queryClient = createCache({ items: [anaMessage, brunoMessage] });
  dropCachedPages(queryClient, 'bruno');
  expect(queryClient.getQueryData(['page'])).toEqual({ items: [anaMessage] });
});

test("a blocked rider's profile is dropped", () => {
  const queryClient = createCache({ id: 'bruno' });
  dropCachedPages(queryClient, 'bruno');
  expect(queryClient.getQueryData(['page'])).toBeUndefined();
});

test('a list that does not mention the rider is untouched', () => {
  const history = { items: [anaMessage] };
  const queryClient = createCache(history);
  pruneCachedLists(queryClient, 'bruno');
  expect(queryClient.getQueryData(['page'])).toBe(history);
});
