import { isVideoTooLong, MAX_VIDEO_SECONDS, type MediaKind } from '@kitesurf/domain/media';
import * as ImagePicker from 'expo-image-picker';
import { AppError } from '../../api/app-error';
import { showErrorToast } from '../../ui/toast';

export interface PickRequest {
  source: 'photos' | 'photos-and-videos' | 'selfie';
  maxCount?: number;
}

export interface PickedFile {
  uri: string;
  kind: MediaKind;
}

async function launchPicker({
  source,
  maxCount = 1,
}: PickRequest): Promise<ImagePicker.ImagePickerResult> {
  if (source !== 'selfie') {
    return ImagePicker.launchImageLibraryAsync({
      mediaTypes: source === 'photos' ? ['images'] : ['images', 'videos'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new AppError('camera_denied');
  }
  return ImagePicker.launchCameraAsync({
    mediaTypes: ['images'],
    cameraType: ImagePicker.CameraType.front,
  });
}

/** Empty if the rider cancels. */
export async function pickMedia(request: PickRequest): Promise<PickedFile[]> {
  const { assets } = await launchPicker(request);
  return (assets ?? []).slice(0, request.maxCount ?? 1).flatMap(({ uri, type, duration }) => {
    // Checked here too, to spare the rider a long upload. Phones give the duration in milliseconds.
    if (!duration || !isVideoTooLong(duration / 1000)) {
      return { uri, kind: type === 'video' ? 'video' : 'photo' };
    }
    showErrorToast(new AppError('video_too_long', { limit: MAX_VIDEO_SECONDS }));
    return [];
  });
}
