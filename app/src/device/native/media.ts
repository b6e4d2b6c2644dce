import { MAX_PHOTO_SIDE_PX } from '@kitesurf/domain/media';
import { File, UploadType } from 'expo-file-system';
import { Image, Video } from 'react-native-compressor';
import type { MediaService } from '../device';

// 30 seconds at this rate is 13 MB, which leaves room for audio under the 20 MB limit.
const VIDEO_BITS_PER_SECOND = 3_500_000;

export const nativeMedia: MediaService = {
  compressFile: (uri, kind) =>
    kind === 'video'
      ? Video.compress(uri, {
          compressionMethod: 'manual',
          maxSize: 1280,
          bitrate: VIDEO_BITS_PER_SECOND,
        })
      : Image.compress(uri, {
          compressionMethod: 'manual',
          maxWidth: MAX_PHOTO_SIDE_PX,
          maxHeight: MAX_PHOTO_SIDE_PX,
          quality: 0.75,
          output: 'jpg',
        }),

  uploadFile: ({ fileUri, url, headers, onProgress }) =>
    new File(fileUri).upload(url, {
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers,
      // A background session on iOS waits for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
};
