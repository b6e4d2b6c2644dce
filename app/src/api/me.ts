import { createContext } from 'react';
import type { Schema } from './client';
import { useRequiredContext } from './services';

/** A rider who has finished onboarding, which ends with choosing a city. */
export type Me = Schema<'Me'> & { city: Schema<'City'> };

export const MeContext = createContext<Me | null>(null);

/** The signed-in rider's profile, from the cache when the server is unreachable. */
export function useMe(): Me {
  return useRequiredContext(MeContext);
}
