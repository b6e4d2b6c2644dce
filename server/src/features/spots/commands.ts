import type { Point } from '@kitesurf/domain/geo';
import type { NewSpot } from '@kitesurf/domain/spot';
import findTimeZone from '@photostructure/tz-lookup';
import type { Expression } from 'kysely';
import { requireVisible } from '../../access/targets';
import type { Caller } from '../../access/viewer';
import { selectNearestCityId } from '../../db/geo';
import { createOnce } from '../../db/idempotency';
import type { Db } from '../../db/sql';
import { claimMedia } from '../media/claim-media';
import { notifyModerators } from '../notifications/queue';

/** The columns that follow from a spot's coordinates. */
export function locateSpot(point: Point): { cityId: Expression<number>; timeZone: string } {
  return { cityId: selectNearestCityId(point), timeZone: findTimeZone(point.lat, point.lng) };
}

export function addSpot(db: Db, { riderId, now }: Caller, spot: NewSpot): Promise<void> {
  return createOnce(
    db,
    { table: 'spots', ownerColumn: 'createdBy', id: spot.id, riderId },
    async (transaction) => {
      await claimMedia(transaction, {
        riderId,
        mediaIds: [spot.photoId],
        contentType: 'spot',
        contentId: spot.id,
      });
      await transaction
        .insertInto('spots')
        .values({
          ...spot,
          ...locateSpot(spot),
          status: 'pending',
          createdBy: riderId,
          createdAt: now,
        })
        .execute();
      await notifyModerators(transaction, now);
    },
  );
}

export function suggestCorrection(
  db: Db,
  caller: Caller,
  correction: { id: string; spotId: string; text: string },
): Promise<void> {
  const { riderId, now } = caller;
  return createOnce(
    db,
    { table: 'spotCorrections', ownerColumn: 'createdBy', id: correction.id, riderId },
    async (transaction) => {
      await requireVisible(transaction, caller, 'spot', correction.spotId);
      await transaction
        .insertInto('spotCorrections')
        .values({ ...correction, status: 'pending', createdBy: riderId, createdAt: now })
        .execute();
      await notifyModerators(transaction, now);
    },
  );
}
