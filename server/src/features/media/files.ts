import { mediaSchema, type Media } from '@kitesurf/domain/media';
import { defineQueuedJob } from '../../job';

export const VARIANTS = ['full', 'thumbnail'] as const;
export type Variant = (typeof VARIANTS)[number];

/** Sharded by id prefix, to keep directories small. */
export function getMediaPath({ id, kind }: Pick<Media, 'id' | 'kind'>, variant: Variant): string {
  return `${id.slice(0, 2)}/${id}-${variant}.${kind === 'photo' ? 'jpg' : 'mp4'}`;
}

/** Enqueued by a trigger on the media table. */
export const removeMediaFilesJob = defineQueuedJob(
  'remove-media-files',
  mediaSchema.pick({ id: true, kind: true }),
  async (context, media) => {
    for (const variant of VARIANTS) await context.media.remove(getMediaPath(media, variant));
  },
);
