import { isVideoTooLong, MAX_VIDEO_SECONDS } from '@kitesurf/domain/media';
import {
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { ApiError } from '../../platform/api-error';

const DURATION_TOLERANCE_SECONDS = 0.25;

/** Copies the audio and video tracks into a new MP4 that has no metadata. */
export async function remuxVideo(bytes: Buffer): Promise<Buffer> {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4, QTFF] });
  const durationSeconds = await input.computeDuration();
  if (isVideoTooLong(durationSeconds)) {
    throw new ApiError(
      'video_too_long',
      `The video lasts ${durationSeconds.toFixed(1)} s; the limit is ${MAX_VIDEO_SECONDS} s`,
      { limit: MAX_VIDEO_SECONDS },
    );
  }
  // A truncated file still declares its full duration.
  const declaredSeconds = (await input.getDurationFromMetadata()) ?? 0;
  if (durationSeconds < declaredSeconds - DURATION_TOLERANCE_SECONDS) {
    throw new Error('The video is truncated');
  }
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  // By default the input's tags are copied, location included.
  const conversion = await Conversion.init({ input, output, tags: {}, showWarnings: false });
  if (!conversion.utilizedTracks.some((track) => track.isVideoTrack())) {
    throw new Error('No usable video track');
  }
  await conversion.execute();
  if (!target.buffer) throw new Error('The remux produced no output');

  return Buffer.from(target.buffer);
}
