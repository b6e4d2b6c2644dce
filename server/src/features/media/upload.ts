import type { Media, MediaKind } from '@kitesurf/domain/media';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import type { Caller } from '../../access/viewer';
import type { Context } from '../../context';
import { ApiError } from '../../platform/api-error';
import { getMediaPath, VARIANTS, type Variant } from './files';
import { encodePhoto } from './photo';
import { remuxVideo } from './video';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const VIDEO_TYPES = ['video/mp4', 'video/quicktime', 'video/x-m4v'];

// Bounds the memory that decoding takes.
const limitConcurrency = pLimit(2);

interface EncodedMedia {
  kind: MediaKind;
  files: Partial<Record<Variant, Buffer>>;
}

async function encodeMedia(bytes: Buffer): Promise<EncodedMedia> {
  try {
    const { mime = '' } = (await fileTypeFromBuffer(bytes)) ?? {};
    if (PHOTO_TYPES.includes(mime)) return { kind: 'photo', files: await encodePhoto(bytes) };
    if (VIDEO_TYPES.includes(mime)) {
      return { kind: 'video', files: { full: await remuxVideo(bytes) } };
    }
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError('unsupported_media', 'file is corrupt or uses an unsupported codec');
  }
  throw new ApiError('unsupported_media', 'file must be JPEG, PNG, WebP, MP4 or MOV');
}

export function getMediaUrl({ settings }: Context, mediaId: string): string {
  return `${settings.publicUrl}/media/${mediaId}`;
}

export async function storeUpload(context: Context, caller: Caller, bytes: Buffer): Promise<Media> {
  const { db, media: store, logger } = context;
  const { kind, files } = await limitConcurrency(encodeMedia, bytes);
  // The row comes first: deleting it is what removes the files, also after a crash.
  const media = await db
    .insertInto('media')
    .values({ ownerId: caller.riderId, kind, createdAt: caller.now })
    .returning(['id', 'kind'])
    .executeTakeFirstOrThrow();
  try {
    for (const variant of VARIANTS) {
      if (files[variant]) await store.write(getMediaPath(media, variant), files[variant]);
    }
  } catch (error) {
    logger.error({ err: error }, 'media write failed');
    await db.deleteFrom('media').where('id', '=', media.id).execute();
    throw new ApiError('storage_unavailable', 'The media directory is not writable; retry later');
  }
  return { ...media, url: getMediaUrl(context, media.id) };
}
