import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Tells the query cache when the app returns to the foreground or regains a connection. */
export function useLifecycleEvents(): void {
  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', (state) =>
        focusManager.setFocused(state !== 'background'),
      ),
      addNetworkStateListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
}

function subscribeToActivity(onChange: () => void): () => void {
  const unsubscribers = [focusManager.subscribe(onChange), onlineManager.subscribe(onChange)];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** In the foreground and connected. */
export function useIsActive(): boolean {
  return useSyncExternalStore(
    subscribeToActivity,
    () => focusManager.isFocused() && onlineManager.isOnline(),
  );
}
