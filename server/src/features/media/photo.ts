import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGAPIXELS, MAX_PHOTO_SIDE_PX } from '@kitesurf/domain/media';
import sharp from 'sharp';
import { ApiError } from '../../platform/api-error';

const THUMBNAIL_SIDE_PX = 480;
const JPEG_QUALITY = 80;
const SHRINK_FACTOR = 0.75;

// Each upload is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);

/** Upright, on white where it was transparent, and without any metadata. */
function encodeJpeg(bytes: Buffer, sidePx: number): Promise<Buffer> {
  return sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

export async function encodePhoto(bytes: Buffer): Promise<{ full: Buffer; thumbnail: Buffer }> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new ApiError(
      'too_many_pixels',
      `The photo is ${width}x${height}; the limit is ${MAX_PHOTO_MEGAPIXELS} megapixels`,
      { limit: MAX_PHOTO_MEGAPIXELS },
    );
  }
  for (let sidePx = MAX_PHOTO_SIDE_PX; ; sidePx = Math.round(sidePx * SHRINK_FACTOR)) {
    const full = await encodeJpeg(bytes, sidePx);
    if (full.length <= MAX_PHOTO_BYTES) {
      return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_SIDE_PX) };
    }
  }
}
