import { roundValue, type WindSeries } from '@kitesurf/domain/forecast';
import type { ZonedPoint } from '@kitesurf/domain/sun';
import type { ForecastSource } from '../../platform/forecast-source';

const jsonBySeries = new WeakMap<WindSeries, string>();

function roundSeries(series: WindSeries): WindSeries {
  return {
    ...series,
    speedKn: series.speedKn.map(roundValue),
    gustKn: series.gustKn.map(roundValue),
  };
}

/** The forecast in whole knots, which is all that the rules read, for embedding in a response. */
export async function getRoundedWind(
  forecast: ForecastSource,
  point: ZonedPoint,
  now: Date,
): Promise<WindSeries | null> {
  const series = await forecast.getWind(point, now);
  return series && roundSeries(series);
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

/** One result of `attachWind` as JSON text. Writing the numbers is slow, so it is done once per series. */
export function serializeWithWind(spot: ZonedPoint, series: WindSeries | null): string {
  if (!series) return JSON.stringify({ ...spot, wind: null });
  const windJson = jsonBySeries.get(series) ?? JSON.stringify(roundSeries(series));
  jsonBySeries.set(series, windJson);
  return `${JSON.stringify(spot).slice(0, -1)},"wind":${windJson}}`;
}
