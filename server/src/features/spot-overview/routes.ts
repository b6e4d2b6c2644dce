import { idParamsSchema } from '@kitesurf/domain/fields';
import { createPageSchema, type Page } from '@kitesurf/domain/page';
import {
  boundsQuerySchema,
  nearbySpotSchema,
  spotOutlookSchema,
  spotQuerySchema,
  type NearbySpot,
} from '@kitesurf/domain/spot';
import { spotPageSchema } from '@kitesurf/domain/spot-page';
import type { Context } from '../../context';
import { sendJsonText, type Api } from '../../platform/http/api';
import { serializeWithWind } from '../forecast/rounded-wind';
import { createSpotReader } from './reader';

export function registerSpotOverviewRoutes(api: Api, { db, forecast }: Context): void {
  const reader = createSpotReader(db);
  const outlookResponse = { 200: createPageSchema(spotOutlookSchema) };

  async function addWindToList(listJson: string, now: Date): Promise<string> {
    const page = JSON.parse(listJson) as Page<NearbySpot>;
    const items = await Promise.all(
      page.items.map(async (spot) => serializeWithWind(spot, await forecast.getWind(spot, now))),
    );
    return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(page.nextCursor)}}`;
  }

  api.get(
    '/spots',
    {
      schema: {
        summary: 'List nearby spots, or search all spots by name',
        querystring: spotQuerySchema,
        response: { 200: createPageSchema(nearbySpotSchema) },
      },
    },
    async ({ caller, query }, reply) =>
      sendJsonText(reply, await reader.readSpotList(caller, query)),
  );

  api.get(
    '/spot-outlooks',
    {
      schema: {
        summary: 'The same list, with the forecast of each spot',
        querystring: spotQuerySchema,
        response: outlookResponse,
      },
    },
    async ({ caller, query }, reply) =>
      sendJsonText(
        reply,
        await addWindToList(await reader.readSpotList(caller, query), caller.now),
      ),
  );

  api.get(
    '/spot-outlooks/in-view',
    {
      schema: {
        summary: 'List the spots in a map view, with their forecasts',
        querystring: boundsQuerySchema,
        response: outlookResponse,
      },
    },
    async ({ caller, query }, reply) =>
      sendJsonText(
        reply,
        await addWindToList(await reader.readSpotsInView(caller, query), caller.now),
      ),
  );

  api.get(
    '/spots/:id',
    {
      schema: {
        summary: 'Get a spot with its reports, riders, sessions and accounts',
        params: idParamsSchema,
        response: { 200: spotPageSchema },
      },
    },
    async ({ caller, params }, reply) =>
      sendJsonText(reply, await reader.readSpotPage(caller, params.id)),
  );
}
