import type { ListingFields, NewListing } from '@kitesurf/domain/listing';
import type { Updateable } from 'kysely';
import { isListingVisible } from '../../access/entities';
import type { Caller } from '../../access/viewer';
import { createOnce } from '../../db/idempotency';
import type { Db, Tables } from '../../db/sql';
import { requireFound } from '../../platform/api-error';
import { claimMedia } from '../media/claim-media';

function claimPhotos(
  transaction: Db,
  { riderId }: Caller,
  contentId: string,
  mediaIds: string[],
): Promise<void> {
  return claimMedia(transaction, { riderId, mediaIds, contentType: 'listing', contentId });
}

export function postListing(db: Db, caller: Caller, listing: NewListing): Promise<void> {
  const { riderId, now } = caller;
  return createOnce(
    db,
    { table: 'listings', ownerColumn: 'ownerId', id: listing.id, riderId },
    async (transaction) => {
      await claimPhotos(transaction, caller, listing.id, listing.photoIds);
      await transaction
        .insertInto('listings')
        .values({ ...listing, ownerId: riderId, createdAt: now, updatedAt: now })
        .execute();
    },
  );
}

export async function updateOwnListing(
  db: Db,
  caller: Caller,
  listingId: string,
  changes: Updateable<Tables['listings']>,
): Promise<void> {
  const updated = await db
    .updateTable('listings')
    .set(changes)
    .where('id', '=', listingId)
    .where('ownerId', '=', caller.riderId)
    .where(isListingVisible(caller))
    .returning('id')
    .executeTakeFirst();
  requireFound(updated, 'listing');
}

export function editListing(
  db: Db,
  caller: Caller,
  listingId: string,
  fields: ListingFields,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await updateOwnListing(transaction, caller, listingId, { ...fields, updatedAt: caller.now });
    await claimPhotos(transaction, caller, listingId, fields.photoIds);
  });
}
