import {
  citySchema,
  cityWithSpotsSchema,
  originQuerySchema,
  pointQuerySchema,
} from '@kitesurf/domain/city';
import { searchTextSchema } from '@kitesurf/domain/fields';
import { createPageSchema } from '@kitesurf/domain/page';
import * as z from 'zod';
import type { Context } from '../../context';
import { planForSearch } from '../../db/search';
import { requireOrigin } from '../../db/geo';
import type { Api } from '../../platform/http/api';
import { getNearestCity, listNearestCitiesWithSpots, searchCities } from './queries';

export function registerCityRoutes(api: Api, { db }: Context): void {
  api.get(
    '/cities',
    {
      schema: {
        summary: 'Search cities by name',
        querystring: z.object({ q: searchTextSchema }),
        response: { 200: createPageSchema(citySchema) },
      },
    },
    async ({ query: { q } }) => ({
      items: q ? await planForSearch(db, q, (planned) => searchCities(planned, q)) : [],
      nextCursor: null,
    }),
  );

  api.get(
    '/cities/nearest',
    {
      schema: {
        summary: 'Get the city nearest to a point',
        querystring: pointQuerySchema,
        response: { 200: citySchema },
      },
    },
    ({ query }) => getNearestCity(db, query),
  );

  api.get(
    '/cities/with-spots',
    {
      schema: {
        summary: 'List the nearest cities that have spots',
        querystring: originQuerySchema,
        response: { 200: createPageSchema(cityWithSpotsSchema) },
      },
    },
    async ({ caller, query }) => ({
      items: await listNearestCitiesWithSpots(db, caller, requireOrigin(query)),
      nextCursor: null,
    }),
  );
}
