import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function handleNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

function handleAppState(state: AppStateStatus): void {
  focusManager.setFocused(state !== 'background');
  // A change of connection in the background may have gone unreported.
  if (state === 'active') {
    getNetworkStateAsync().then(handleNetworkState, () => onlineManager.setOnline(true));
  }
}

/** Tells the query cache when the app returns to the foreground or regains a connection. */
export function useLifecycleEvents(): void {
  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', handleAppState),
      addNetworkStateListener(handleNetworkState),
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
