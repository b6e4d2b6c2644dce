import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { updateOptimistically } from './optimistic-updates';

function startUpdates(...values) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['state'], 'invited');
  const updates = values.map((value) =>
    updateOptimistically(queryClient, () => queryClient.setQueryData(['state'], value)),
  );
  return { updates, getState: () => queryClient.getQueryData(['state']) };
}

test('a failed update keeps the confirmed one before it', () => {
  const { updates, getState } = startUpdates('going', 'maybe');
  updates[0].confirm();
  updates[1].rollBack();
  expect(getState()).toBe('going');
});

test.each([
  [0, 1],
  [1, 0],
])('two updates that fail in the order %i, %i restore the original', (...order) => {
  const { updates, getState } = startUpdates('going', 'maybe');
  for (const index of order) updates[index].rollBack();
  expect(getState()).toBe('invited');
});
