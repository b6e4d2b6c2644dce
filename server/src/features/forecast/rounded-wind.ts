import { roundValue, type WindSeries } from '@kitesurf/domain/forecast';
import type { ZonedPoint } from '@kitesurf/domain/sun';
import type { ForecastSource } from '../../platform/forecast-source';

/** The forecast in whole knots, which is all that the rules read, for embedding in a response. */
export async function getRoundedWind(
  forecast: ForecastSource,
  point: ZonedPoint,
  now: Date,
): Promise<WindSeries | null> {
  const series = await forecast.getWind(point, now);
  return (
    series && {
      ...series,
      speedKn: series.speedKn.map(roundValue),
      gustKn: series.gustKn.map(roundValue),
    }
  );
}

export function attachWind<Spot extends ZonedPoint>(
  forecast: ForecastSource,
  spots: Spot[],
  now: Date,
): Promise<(Spot & { wind: WindSeries | null })[]> {
  return Promise.all(
    spots.map(async (spot) => ({ ...spot, wind: await getRoundedWind(forecast, spot, now) })),
  );
}
