import { setTimeout as delay } from 'node:timers/promises';
import { FORECAST_CACHE_MS, type WindSeries } from '@kitesurf/domain/forecast';
import { addMinutes } from '@kitesurf/domain/time';
import type { Db } from '../../db/sql';

const RETRY_DELAY_MINUTES = 1;
const POLL_INTERVAL_MS = 100;

export interface CacheEntry {
  series: WindSeries | null;
  refreshAt: Date;
}

interface CacheRequest {
  cell: string;
  now: Date;
  signal: AbortSignal;
  /** Resolves to null if the source failed, which keeps the previous series. */
  fetchSeries: () => Promise<WindSeries | null>;
}

async function claimRefresh(db: Db, { cell, now }: CacheRequest): Promise<boolean> {
  const lease = { refreshAt: addMinutes(now, RETRY_DELAY_MINUTES), isRefreshing: true };
  const claimed = await db
    .insertInto('forecastCache')
    .values({ cell, ...lease })
    .onConflict((conflict) =>
      conflict.column('cell').doUpdateSet(lease).where('forecastCache.refreshAt', '<=', now),
    )
    .returning('cell')
    .executeTakeFirst();
  return claimed !== undefined;
}

async function waitForEntry(db: Db, { cell, now, signal }: CacheRequest): Promise<CacheEntry> {
  for (;;) {
    const entry = await db
      .selectFrom('forecastCache')
      .selectAll()
      .where('cell', '=', cell)
      .executeTakeFirstOrThrow();
    if (!entry.isRefreshing) return entry;
    if (signal.aborted) return { series: entry.series, refreshAt: now };
    await delay(POLL_INTERVAL_MS);
  }
}

/**
 * One instance refreshes an expired cell while the others wait for its row. This uses a lease, not
 * a lock, so a slow source holds no database connection.
 */
export async function readThroughSharedCache(db: Db, request: CacheRequest): Promise<CacheEntry> {
  if (!(await claimRefresh(db, request))) return waitForEntry(db, request);
  const series = await request.fetchSeries();
  return db
    .updateTable('forecastCache')
    .set({
      isRefreshing: false,
      ...(series && { series, refreshAt: new Date(request.now.getTime() + FORECAST_CACHE_MS) }),
    })
    .where('cell', '=', request.cell)
    .returning(['series', 'refreshAt'])
    .executeTakeFirstOrThrow();
}
