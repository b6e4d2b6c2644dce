import { pointQuerySchema } from '@kitesurf/domain/city';
import { encodeForecast, forecastSchema } from '@kitesurf/domain/forecast';
import findTimeZone from '@photostructure/tz-lookup';
import type { Context } from '../../context';
import { ApiError } from '../../platform/api-error';
import type { Api } from '../../platform/http/api';

export function registerForecastRoutes(api: Api, { forecast }: Context): void {
  api.get(
    '/forecast',
    {
      schema: {
        summary: 'Get hourly wind in knots for the local day and the next 7',
        querystring: pointQuerySchema,
        response: { 200: forecastSchema },
      },
    },
    async ({ caller, query }) => {
      const series = await forecast.getWind(
        { ...query, timeZone: findTimeZone(query.lat, query.lng) },
        caller.now,
      );
      if (!series) {
        throw new ApiError('forecast_unavailable', 'The source failed and nothing is cached');
      }
      return encodeForecast(series);
    },
  );
}
