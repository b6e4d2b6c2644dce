import type { QueryClient } from '@tanstack/react-query';
import { createContext, useCallback } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { Outbox } from './outbox';
import { createQueryClient, persistQueries } from './query-client';
import { RiderStorage } from './rider-storage';
import { useRequiredContext, type Services } from './services';
import { Socket } from './socket';

type StoredValues = Record<string, unknown>;

/** What belongs to the signed-in rider. None of it survives a sign-out. */
export interface RiderScope {
  riderId: string;
  queryClient: QueryClient;
  socket: Socket;
  outbox: Outbox;
  /** Drafts and view preferences, kept across restarts. */
  storedValues: StoreApi<StoredValues>;
  close(): void;
}

export async function openRiderScope(
  { device, login }: Services,
  riderId: string,
): Promise<RiderScope> {
  const storage = new RiderStorage(riderId);
  const queryClient = createQueryClient();
  const socket = new Socket(device.apiUrl, login);
  const outbox = new Outbox(socket, storage);
  const storedValues = createStore(
    persist<StoredValues>(() => ({}), {
      name: 'values',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  const [stopSaving] = await Promise.all([
    persistQueries(queryClient, storage),
    outbox.restoreMessages(),
    storedValues.persist.rehydrate(),
  ]);
  return {
    riderId,
    queryClient,
    socket,
    outbox,
    storedValues,
    close() {
      stopSaving();
      storage.close();
      queryClient.clear();
    },
  };
}

export const RiderScopeContext = createContext<RiderScope | null>(null);

export function useRiderScope(): RiderScope {
  return useRequiredContext(RiderScopeContext);
}

export function useStoredValue<Value>(
  key: string,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const { storedValues } = useRiderScope();
  const value = useStore(storedValues, (values) => values[key] as Value | undefined);
  const setValue = useCallback(
    (next: Value) => storedValues.setState({ [key]: next }),
    [storedValues, key],
  );
  return [value ?? defaultValue, setValue];
}
