import { SPOT_PAGE_LIMITS, type SpotPage } from '@kitesurf/domain/spot-page';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { isSpotVisible } from '../../access/entities';
import type { Viewer } from '../../access/viewer';
import type { Operand } from '../../db/sql';
import { collectCheckedInRiders, countCheckIns, isViewerCheckedIn } from '../check-ins/queries';
import { collectRecentConditionReports } from '../condition-reports/queries';
import { collectUpcomingSessions } from '../sessions/lists';
import { collectSpotAccounts, selectOwnAccountText } from '../spot-accounts/queries';
import { SPOT_JSON } from '../spots/queries';

/** Everything on the spot page but the forecast, as JSON text. Null if the spot is invisible. */
export function selectSpotPageJson(
  viewer: Viewer,
  spotId: Operand<string>,
): RawBuilder<string | null> {
  const page: Expression<SpotPage> = jsonBuildObject({
    spot: SPOT_JSON,
    follow: sql<SpotPage['follow']>`(
      select json_build_object('muted', muted) from spot_follows
      where spot_id = ${spotId} and rider_id = ${viewer.riderId}
    )`,
    isCheckedIn: isViewerCheckedIn(viewer, spotId),
    checkInCount: countCheckIns(viewer, spotId),
    checkedInRiders: collectCheckedInRiders(viewer, spotId, SPOT_PAGE_LIMITS.checkIns),
    conditionReports: collectRecentConditionReports(
      viewer,
      spotId,
      SPOT_PAGE_LIMITS.conditionReports,
    ),
    sessions: collectUpcomingSessions(viewer, spotId, SPOT_PAGE_LIMITS.sessions),
    spotAccounts: collectSpotAccounts(viewer, spotId, SPOT_PAGE_LIMITS.spotAccounts),
    ownAccountText: selectOwnAccountText(viewer, spotId),
  });
  return sql`(select ${page}::text from spots where id = ${spotId} and ${isSpotVisible(viewer)})`;
}
