import * as z from 'zod';
import { idSchema } from './fields';

export const BYTES_PER_MB = 1_000_000;
export const MAX_PHOTO_BYTES = 1_000_000;
export const MAX_PHOTO_SIDE_PX = 1920;
export const MAX_PHOTO_MEGAPIXELS = 52;
export const MAX_UPLOAD_MB = 20;
export const MAX_VIDEO_SECONDS = 30;
export const MAX_HIGHLIGHT_COUNT = 10;

const mediaKindSchema = z.enum(['photo', 'video']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const mediaSchema = z
  .object({ id: idSchema, url: z.string(), kind: mediaKindSchema })
  .meta({ id: 'Media' });
export type Media = z.infer<typeof mediaSchema>;

/** A highlight has the id of its media. */
export const highlightSchema = z
  .object({ id: idSchema, kind: mediaKindSchema })
  .meta({ id: 'Highlight' });
export type Highlight = z.infer<typeof highlightSchema>;

export const newHighlightSchema = z.object({ mediaId: idSchema });
export const highlightOrderSchema = z.object({ ids: z.array(idSchema).max(MAX_HIGHLIGHT_COUNT) });

/** Tolerates the audio frame or two by which a clip trimmed to the limit overruns it. */
export function isVideoTooLong(durationSeconds: number): boolean {
  return durationSeconds > MAX_VIDEO_SECONDS + 0.1;
}
