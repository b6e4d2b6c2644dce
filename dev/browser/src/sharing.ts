import type { SharingService } from '@kitesurf/app/device/device';
import { captureRef } from 'react-native-view-shot';

function downloadFile(name: string, url: string): void {
  Object.assign(document.createElement('a'), { download: name, href: url }).click();
}

/** Downloads what a phone would hand to its share sheet. */
export const browserSharing: SharingService = {
  shareLink(url) {
    prompt('Share this link', url);
    return Promise.resolve();
  },
  shareTextFile({ name, mimeType, text }) {
    downloadFile(name, URL.createObjectURL(new Blob([text], { type: mimeType })));
    return Promise.resolve();
  },
  async shareView(viewRef, size) {
    downloadFile(
      'forecast.png',
      await captureRef(viewRef, { ...size, format: 'png', result: 'data-uri' }),
    );
  },
};
