import {
  CONDITION_REPORT_VISIBLE_HOURS,
  conditionReportSchema,
  type ConditionReport,
} from '@kitesurf/domain/condition-report';
import {
  computeUsualBias,
  USUAL_BIAS_PERIOD_DAYS,
  type ForecastBias,
} from '@kitesurf/domain/forecast-bias';
import type { Page, PageQuery } from '@kitesurf/domain/page';
import { addDays } from '@kitesurf/domain/time';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { isConditionReportVisible } from '../../access/entities';
import { selectRiderSummary } from '../../access/rider-summary';
import { requireVisible } from '../../access/targets';
import type { Caller, Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { collectFirstItems, fetchPage, type PageOrder } from '../../db/pagination';
import {
  eb,
  pickColumns,
  subtractHours,
  type Condition,
  type Db,
  type Operand,
} from '../../db/sql';

const NEWEST_FIRST: PageOrder = {
  key: eb.ref('conditionReports.createdAt'),
  id: eb.ref('conditionReports.id'),
  direction: 'desc',
};

function buildReport(viewer: Viewer): RawBuilder<ConditionReport> {
  return jsonBuildObject({
    ...pickColumns('conditionReports', conditionReportSchema.keyof().exclude(['author']).options),
    author: selectRiderSummary(eb.ref('conditionReports.authorId'), viewer.now).$notNull(),
  });
}

function isRecentAtSpot(viewer: Viewer, spotId: Operand<string>): Condition {
  return eb.and([
    eb('conditionReports.spotId', '=', spotId),
    eb(
      'conditionReports.createdAt',
      '>',
      subtractHours(viewer.now, CONDITION_REPORT_VISIBLE_HOURS),
    ),
    isConditionReportVisible(viewer),
  ]);
}

export function collectRecentConditionReports(
  viewer: Viewer,
  spotId: Operand<string>,
  limit: number,
): Expression<ConditionReport[]> {
  const reports = eb.selectFrom('conditionReports').select(buildReport(viewer).as('item'));
  return collectFirstItems(reports.where(isRecentAtSpot(viewer, spotId)), NEWEST_FIRST, limit);
}

export async function listRecentConditionReports(
  db: Db,
  viewer: Viewer,
  spotId: string,
  pageQuery: PageQuery,
): Promise<Page<ConditionReport>> {
  await requireVisible(db, viewer, 'spot', spotId);
  const reports = db.selectFrom('conditionReports').select(buildReport(viewer).as('item'));
  return fetchPage(reports.where(isRecentAtSpot(viewer, spotId)), NEWEST_FIRST, pageQuery);
}

export async function getUsualBias(
  { db, forecast }: Context,
  caller: Caller,
  spotId: string,
): Promise<ForecastBias | null> {
  await requireVisible(db, caller, 'spot', spotId);
  const riders = await db
    .selectFrom('conditionReports')
    .select(sql<number[]>`json_agg(wind_kn - forecast_kn)`.as('differences'))
    .where('spotId', '=', spotId)
    .where('createdAt', '>', addDays(caller.now, -USUAL_BIAS_PERIOD_DAYS))
    .where('forecastSource', '=', forecast.name)
    .where('windKn', 'is not', null)
    .where(isConditionReportVisible(caller))
    .groupBy('authorId')
    .execute();
  return computeUsualBias(riders.map((rider) => rider.differences));
}
