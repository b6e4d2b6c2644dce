import type { RiderSummary } from '@kitesurf/domain/rider';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { pickColumns, type Operand } from '../db/sql';
import { referToViewer } from './viewer';

type SummaryColumns = { [Key in keyof RiderSummary]: Expression<RiderSummary[Key]> };

/** The part of a rider that shows wherever they are named. The badge lasts only as long as Plus. */
export function pickRiderSummaryColumns(now: Operand<Date>): SummaryColumns {
  return {
    ...pickColumns('riders', ['id', 'name', 'avatarId']),
    verified: sql`(riders.verified and ${referToViewer('riders', now).hasPlus})`,
  };
}

/** Null for a rider who has deleted their account. */
export function selectRiderSummary(
  riderId: Expression<string | null>,
  now: Operand<Date>,
): RawBuilder<RiderSummary | null> {
  return sql`(
    select ${jsonBuildObject(pickRiderSummaryColumns(now))}
    from riders where riders.id = ${riderId} and riders.status <> 'deleted'
  )`;
}
