import { eb, isAnyOf, type Db, type Tables } from '../../db/sql';
import { ApiError } from '../../platform/api-error';

interface MediaClaim {
  riderId: string;
  mediaIds: (string | null)[];
  contentType: NonNullable<Tables['media']['contentType']>;
  contentId: string;
}

/**
 * Binds uploads to one piece of content. Each must be an unclaimed upload of `riderId`, or already
 * belong to that content. Only highlights accept videos.
 */
export async function claimMedia(
  transaction: Db,
  { riderId, mediaIds, contentType, contentId }: MediaClaim,
): Promise<void> {
  const ids = mediaIds.filter((id) => id !== null);
  if (ids.length === 0) return;
  const claimed = await transaction
    .updateTable('media')
    .set({ contentType, contentId })
    .where(isAnyOf(eb.ref('media.id'), ids))
    .where((media) =>
      media.or([
        media('ownerId', '=', riderId).and('contentId', 'is', null),
        media.and({ contentType, contentId }),
      ]),
    )
    .returning('kind')
    .execute();
  const accepted = claimed.filter(({ kind }) => kind === 'photo' || contentType === 'highlight');
  if (accepted.length !== ids.length) {
    throw new ApiError(
      'invalid_media',
      "Each media id must be the caller's own unused upload, of a kind that the field accepts",
    );
  }
}
