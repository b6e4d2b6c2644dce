import type { ForecastSourceName, WindSeries } from '@kitesurf/domain/forecast';
import type { ZonedPoint } from '@kitesurf/domain/sun';

export interface ForecastSource {
  name: ForecastSourceName;
  /** The local day of `now` and the next 7, or null if the source has no answer. */
  getWind(point: ZonedPoint, now: Date): Promise<WindSeries | null>;
}
