import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { SharingService } from '../device';

export const nativeSharing: SharingService = {
  async shareLink(url) {
    await Share.share({ message: url });
  },
  async shareTextFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async shareView(viewRef, { width, height }) {
    // view-shot takes points and returns a bare path on iOS, and pixels and a URI on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const location = await captureRef(viewRef, {
      format: 'png',
      width: width / scale,
      height: height / scale,
    });
    await shareAsync(location.startsWith('/') ? `file://${location}` : location, {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  },
};
