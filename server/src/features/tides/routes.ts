import { idParamsSchema } from '@kitesurf/domain/fields';
import { tideSchema } from '@kitesurf/domain/tide';
import * as z from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../platform/http/api';
import { getSpot } from '../spots/queries';
import { predictTide } from './predict-tide';

export function registerTideRoutes(api: Api, { db }: Context): void {
  api.get(
    '/spots/:id/tide',
    {
      schema: {
        summary: 'Predict the tide at the nearest station within 50 km',
        params: idParamsSchema,
        response: { 200: z.object({ tide: tideSchema.nullable() }) },
      },
    },
    async ({ caller, params }) => ({
      tide: await predictTide(db, await getSpot(db, caller, params.id), caller.now),
    }),
  );
}
