import type { Logger } from 'pino';
import type { Db } from '../../db/sql';
import type { ForecastSource } from '../../platform/forecast-source';
import type { ForecastSettings } from '../../settings';
import { createBundledSource } from './bundled-source';
import { createOpenMeteoSource } from './open-meteo-source';

export function selectForecastSource(
  settings: ForecastSettings,
  db: Db,
  logger: Logger,
): ForecastSource {
  if (settings.FORECAST_SOURCE === 'bundled') return createBundledSource();
  const apiKey = settings.OPEN_METEO_API_KEY;
  const defaultOrigin = apiKey
    ? 'https://customer-api.open-meteo.com'
    : 'https://api.open-meteo.com';
  return createOpenMeteoSource({
    db,
    logger,
    apiKey,
    origin: settings.OPEN_METEO_URL ?? defaultOrigin,
  });
}
