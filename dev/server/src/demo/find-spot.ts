import type { Spot } from '@kitesurf/domain/spot';
import type { ApiClient } from '@kitesurf/kit/api-client';
import { CUMBUCO } from '@kitesurf/kit/seed';

export async function findSpot(rider: ApiClient, name: string): Promise<Spot> {
  const [spot] = await rider.list<Spot>(
    `/spots?lat=${CUMBUCO.lat}&lng=${CUMBUCO.lng}&q=${encodeURIComponent(name)}`,
  );
  if (!spot) throw new Error(`No spot matches ${name}`);
  return spot;
}
