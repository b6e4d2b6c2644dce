import type { NewPlace } from '@kitesurf/domain/place';
import type { Caller } from '../../access/viewer';
import { selectNearestCityId } from '../../db/geo';
import { createOnce } from '../../db/idempotency';
import type { Db } from '../../db/sql';
import { claimMedia } from '../media/claim-media';
import { notifyModerators } from '../notifications/queue';

export function suggestPlace(db: Db, { riderId, now }: Caller, place: NewPlace): Promise<void> {
  return createOnce(
    db,
    { table: 'places', ownerColumn: 'createdBy', id: place.id, riderId },
    async (transaction) => {
      await claimMedia(transaction, {
        riderId,
        mediaIds: [place.photoId],
        contentType: 'place',
        contentId: place.id,
      });
      await transaction
        .insertInto('places')
        .values({
          ...place,
          cityId: selectNearestCityId(place),
          status: 'pending',
          createdBy: riderId,
          createdAt: now,
        })
        .execute();
      await notifyModerators(transaction, now);
    },
  );
}
