import { conditionReportSchema, newConditionReportSchema } from '@kitesurf/domain/condition-report';
import { idParamsSchema } from '@kitesurf/domain/fields';
import { forecastBiasSchema } from '@kitesurf/domain/forecast-bias';
import { createPageSchema, pageQuerySchema } from '@kitesurf/domain/page';
import * as z from 'zod';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { addConditionReport } from './commands';
import { getUsualBias, listRecentConditionReports } from './queries';

export function registerConditionReportRoutes(api: Api, context: Context): void {
  api.post(
    '/spots/:id/condition-reports',
    {
      schema: {
        summary: 'Report conditions, at most once in 30 minutes per spot',
        params: idParamsSchema,
        body: newConditionReportSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }) => addConditionReport(context, caller, params.id, body),
  );

  api.get(
    '/spots/:id/condition-reports',
    {
      schema: {
        summary: 'List the reports of the last 6 hours',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(conditionReportSchema) },
      },
    },
    ({ caller, params, query }) => listRecentConditionReports(context.db, caller, params.id, query),
  );

  api.get(
    '/spots/:id/forecast-bias',
    {
      schema: {
        summary: 'Get the usual difference between reports and the forecast',
        params: idParamsSchema,
        response: { 200: z.object({ usual: forecastBiasSchema.nullable() }) },
      },
    },
    async ({ caller, params }) => ({ usual: await getUsualBias(context, caller, params.id) }),
  );
}
