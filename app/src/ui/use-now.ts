import { MINUTE_MS } from '@kitesurf/domain/time';
import { useMemo, useSyncExternalStore } from 'react';

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, 5000);
  return () => clearInterval(timer);
}

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS);
}

/** The current time to the minute. The component re-renders when the minute changes. */
export function useNow(): Date {
  const minute = useSyncExternalStore(subscribeToTicks, getCurrentMinute);
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}
