import { getReportWaitMinutes, type NewConditionReport } from '@kitesurf/domain/condition-report';
import { getForecastHour } from '@kitesurf/domain/forecast';
import type { Caller } from '../../access/viewer';
import type { Context } from '../../context';
import { createOnce } from '../../db/idempotency';
import { acquireLock, type Db } from '../../db/sql';
import { ApiError } from '../../platform/api-error';
import { getSpot } from '../spots/queries';

async function enforceReportInterval(
  transaction: Db,
  { riderId, now }: Caller,
  spotId: string,
): Promise<void> {
  await acquireLock(transaction, `condition-report:${riderId}:${spotId}`);
  const { lastReportedAt } = await transaction
    .selectFrom('conditionReports')
    .select(({ fn }) => fn.max<Date | null>('createdAt').as('lastReportedAt'))
    .where('authorId', '=', riderId)
    .where('spotId', '=', spotId)
    .executeTakeFirstOrThrow();
  const waitMinutes = lastReportedAt ? getReportWaitMinutes(lastReportedAt, now) : 0;
  if (waitMinutes > 0) {
    throw new ApiError('report_too_soon', `The next report is allowed in ${waitMinutes} minutes`, {
      waitMinutes,
    });
  }
}

export async function addConditionReport(
  { db, forecast }: Context,
  caller: Caller,
  spotId: string,
  report: NewConditionReport,
): Promise<void> {
  const { riderId, now } = caller;
  const series = await forecast.getWind(await getSpot(db, caller, spotId), now);
  const forecastKn = series && getForecastHour(series, now).speedKn;
  const forecastSource = forecastKn === null ? null : forecast.name;
  await createOnce(
    db,
    { table: 'conditionReports', ownerColumn: 'authorId', id: report.id, riderId },
    async (transaction) => {
      await enforceReportInterval(transaction, caller, spotId);
      await transaction
        .insertInto('conditionReports')
        .values({
          ...report,
          spotId,
          authorId: riderId,
          forecastKn,
          forecastSource,
          createdAt: now,
        })
        .execute();
    },
  );
}
