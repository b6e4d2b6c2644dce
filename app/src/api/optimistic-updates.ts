import type { QueryClient } from '@tanstack/react-query';

export interface OptimisticUpdate {
  confirm(): void;
  rollBack(): void;
}

/** For each cache, the functions that undo its unconfirmed updates, oldest first. */
const undoStacks = new WeakMap<QueryClient, (() => void)[]>();

export function updateOptimistically(
  queryClient: QueryClient,
  update: () => void,
): OptimisticUpdate {
  const snapshot = queryClient.getQueriesData({});
  update();
  const changed = snapshot.filter(
    ([queryKey, data]) => queryClient.getQueryData(queryKey) !== data,
  );
  // A response that is already on its way would overwrite the update.
  for (const [queryKey] of changed) void queryClient.cancelQueries({ queryKey, exact: true });

  const undoUpdate = (): void =>
    changed.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
  const stack = undoStacks.get(queryClient) ?? [];
  undoStacks.set(queryClient, stack);
  stack.push(undoUpdate);
  return {
    confirm() {
      if (stack.includes(undoUpdate)) stack.splice(stack.indexOf(undoUpdate), 1);
    },
    rollBack() {
      if (!stack.includes(undoUpdate)) return;
      // Later updates were made on top of this one, so they are undone first.
      for (const undo of stack.splice(stack.indexOf(undoUpdate)).reverse()) undo();
    },
  };
}
