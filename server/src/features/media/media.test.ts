import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { buildUploadBody, drawPhoto, postListing, uploadMedia } from '@kitesurf/kit/seed';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { expectError, useTestServer } from '../../../test/support';

const server = useTestServer();
let rider;
beforeEach(async () => {
  rider = await server.addRider();
});

const readFixture = (name) =>
  readFile(new URL(`../../../../dev/kit/fixtures/${name}`, import.meta.url));
const fetchMedia = (path, init?) => fetch(`${server.url}/media/${path}`, init);

async function uploadAndDownload(bytes, query = '') {
  return Buffer.from(
    await (await fetchMedia((await uploadMedia(rider, bytes)) + query)).arrayBuffer(),
  );
}

test('a photo is served upright and without its location', async () => {
  const original = await sharp(await drawPhoto('red', 60, 40))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '3/1 37/1 0/1' } })
    .toBuffer();
  const { width, height, exif } = await sharp(await uploadAndDownload(original)).metadata();
  expect({ width, height, exif }).toEqual({ width: 40, height: 60, exif: undefined });
});

test('a photo over 1 MB is shrunk', async () => {
  const noise = await sharp(randomBytes(1920 * 1920 * 3), {
    raw: { width: 1920, height: 1920, channels: 3 },
  })
    .jpeg()
    .toBuffer();
  expect(noise.length).toBeGreaterThan(1_000_000);
  expect((await uploadAndDownload(noise)).length).toBeLessThanOrEqual(1_000_000);
});

test('transparency becomes white', async () => {
  const transparent = await sharp({
    create: { width: 8, height: 8, channels: 4, background: '#00000000' },
  })
    .png()
    .toBuffer();
  expect([
    ...(
      await sharp(await uploadAndDownload(transparent))
        .raw()
        .toBuffer()
    ).subarray(0, 3),
  ]).toEqual([255, 255, 255]);
});

test('a thumbnail is at most 480 pixels wide', async () => {
  expect(
    (
      await sharp(
        await uploadAndDownload(await drawPhoto('red', 1200, 900), '?variant=thumbnail'),
      ).metadata()
    ).width,
  ).toBe(480);
});

test('a video loses its location', async () => {
  const original = await readFixture('clip-with-location.mov');
  const served = await uploadAndDownload(original);
  expect([
    original.includes('-038.7298'),
    served.includes('-038.7298'),
    served.includes('avc1'),
  ]).toEqual([true, false, true]);
});

test('a video answers range requests', async () => {
  const id = await uploadMedia(rider, await readFixture('clip-with-location.mov'));
  const response = await fetchMedia(id, { headers: { range: 'bytes=0-99' } });
  expect([response.status, (await response.arrayBuffer()).byteLength]).toEqual([206, 100]);
});

test.each([
  [
    'an SVG',
    'unsupported_media',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['an empty file', 'unsupported_media', () => Buffer.alloc(0)],
  [
    'a truncated photo',
    'unsupported_media',
    async () => (await drawPhoto('red', 900, 900)).subarray(0, 1000),
  ],
  [
    'a truncated video',
    'unsupported_media',
    async () =>
      (await uploadAndDownload(await readFixture('clip-with-location.mov'))).subarray(0, -300),
  ],
  ['56 megapixels', 'too_many_pixels', () => drawPhoto('red', 8000, 7000)],
  ['31 seconds', 'video_too_long', () => readFixture('clip-31-seconds.mp4')],
  ['over 20 MB', 'file_too_large', () => Buffer.alloc(20_000_001)],
])('%s is refused with %s and leaves no file', async (_, code, getBytes) => {
  const listFiles = () => readdir(server.mediaDirectory, { recursive: true });
  const bytes = await getBytes();
  const filesBefore = await listFiles();
  await expectError(rider.request('POST', '/media', buildUploadBody(bytes)), code);
  expect(await listFiles()).toEqual(filesBefore);
});

test("another rider's upload cannot be used", async () => {
  await expectError(
    rider.request('PATCH', '/me', { avatarId: await uploadMedia(await server.addRider()) }),
    'invalid_media',
  );
});

test('a photo stops answering when its listing is removed', async () => {
  const photoId = await uploadMedia(rider);
  await rider.delete(`/listings/${await postListing(rider, { photoIds: [photoId] })}`);
  expect((await fetchMedia(photoId)).status).toBe(404);
});

test('the clean-up removes unused uploads and keeps used ones', async () => {
  const [unusedId, avatarId] = [await uploadMedia(rider), await uploadMedia(rider)];
  await rider.patch('/me', { avatarId });
  server.clock.advanceMinutes(7 * 24 * 60);
  await server.runScheduledJob('clean-up');
  await server.runQueuedJobs();
  const fileNames = (await readdir(server.mediaDirectory, { recursive: true })).join();
  expect([fileNames.includes(unusedId), fileNames.includes(avatarId)]).toEqual([false, true]);
});
