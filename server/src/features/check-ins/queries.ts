import type { RiderSummary } from '@kitesurf/domain/rider';
import { sql, type Expression } from 'kysely';
import { isCheckInVisible } from '../../access/entities';
import { selectRiderSummary } from '../../access/rider-summary';
import type { Viewer } from '../../access/viewer';
import { eb, ROW_COUNT, type Condition, type Operand } from '../../db/sql';

function isAtSpot(viewer: Viewer, spotId: Operand<string>): Condition {
  return eb.and([eb('checkIns.spotId', '=', spotId), isCheckInVisible(viewer)]);
}

export function countCheckIns(viewer: Viewer, spotId: Operand<string>): Expression<number> {
  return sql`(select ${ROW_COUNT} from check_ins where ${isAtSpot(viewer, spotId)})`;
}

export function isViewerCheckedIn(viewer: Viewer, spotId: Operand<string>): Expression<boolean> {
  return sql`exists (select from check_ins where rider_id = ${viewer.riderId} and ${isAtSpot(viewer, spotId)})`;
}

export function collectCheckedInRiders(
  viewer: Viewer,
  spotId: Operand<string>,
  limit: number,
): Expression<RiderSummary[]> {
  return sql`array(
    select ${selectRiderSummary(eb.ref('checkIns.riderId'), viewer.now)}
    from check_ins where ${isAtSpot(viewer, spotId)}
    order by checked_in_at desc limit ${sql.lit(limit)}
  )`;
}
