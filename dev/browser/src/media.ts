import type { MediaService } from '@kitesurf/app/device/device';

export const browserMedia: MediaService = {
  // The server shrinks photos anyway.
  compressFile: (uri) => Promise.resolve(uri),

  async uploadFile({ fileUri, url, headers, onProgress }) {
    const body = new FormData();
    body.append('file', await (await fetch(fileUri)).blob());
    // fetch does not report upload progress.
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    return new Promise((resolve, reject) => {
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = reject;
      request.send(body);
    });
  },
};
