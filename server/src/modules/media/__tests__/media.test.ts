import { MAX_IMAGE_BYTES } from '@rackmates/core/models/limits';
import { DAY_MS, HOUR_MS } from '@rackmates/core/rules/calendar';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { buildPhoto } from '../../../../../test/factories/images';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { fetchMedia, postCard, uploadMedia } from '../../../../../test/support/cards';
import { createCrew, leaveCrew } from '../../../../../test/support/crews';
import { listMediaFileNames } from '../../../../../test/support/mediaFiles';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { saveWorkout } from '../../../../../test/support/workouts';
import { createMediaService } from '../service';

const server = await startTestServer();
afterAll(server.close);
const { media, mediaStorage } = server.services;

async function readImage(...request: [TestUser, string, 'thumbnail'?]): Promise<Buffer> {
  return Buffer.from(await (await fetchMedia(server.url, ...request)).arrayBuffer());
}

async function countFiles(mediaId: string): Promise<number> {
  return (await listMediaFileNames(mediaStorage)).filter((name) => name.startsWith(mediaId)).length;
}

test('a rotated photo with GPS data is served upright and without metadata in both sizes', async () => {
  const user = await server.createUser();
  const photo = await buildPhoto(2400, 1200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100', GPSMapDatum: 'HOME-GYM' },
    })
    .jpeg()
    .toBuffer();
  expect(photo.includes('HOME-GYM')).toBe(true);

  const mediaId = await uploadMedia(user, photo);

  const images = [await readImage(user, mediaId), await readImage(user, mediaId, 'thumbnail')];
  const metadata = await Promise.all(images.map((image) => sharp(image).metadata()));
  expect(metadata.map(({ format, width, height, exif }) => [format, width, height, exif])).toEqual([
    ['jpeg', 960, 1920, undefined],
    ['jpeg', 400, 800, undefined],
  ]);
  expect(Buffer.concat(images).includes('HOME-GYM')).toBe(false);
});

test('only the author, and current crew-mates once it is on a card, can fetch an image', async () => {
  const [author, mate, nonMember] = await Promise.all([
    server.createUser(),
    server.createUser(),
    server.createUser(),
  ]);
  const crew = await createCrew(author, [mate]);
  const selfieMediaId = await uploadMedia(author);
  const listStatuses = (): Promise<number[]> =>
    Promise.all(
      [author, mate, nonMember, { token: '' }].map(
        async (user) => (await fetchMedia(server.url, user, selfieMediaId)).status,
      ),
    );

  expect(await listStatuses()).toEqual([200, 404, 404, 401]);
  await postCard(author, (await saveWorkout(author, buildWorkout())).id, { selfieMediaId });
  expect(await listStatuses()).toEqual([200, 200, 404, 401]);
  await leaveCrew(mate, crew.id);
  expect(await listStatuses()).toEqual([200, 404, 404, 401]);
});

test('a repeated upload keeps the first image, and another user cannot take the id', async () => {
  const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  const mediaId = await uploadMedia(user, await buildPhoto(60, 80).png().toBuffer());
  await uploadMedia(user, await buildPhoto(30, 40).webp().toBuffer(), mediaId);
  await expect(uploadMedia(otherUser, undefined, mediaId)).rejects.toMatchObject({
    code: 'not_found',
  });
  expect((await sharp(await readImage(user, mediaId)).metadata()).width).toBe(60);
  expect(await countFiles(mediaId)).toBe(2);
});

test.each<[string, string, () => Buffer | Promise<Buffer>]>([
  ['text', 'invalid_image', () => Buffer.from('not an image')],
  ['an empty file', 'invalid_image', () => Buffer.alloc(0)],
  [
    'SVG',
    'invalid_image',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  [
    'a truncated JPEG',
    'invalid_image',
    async () => (await buildPhoto().jpeg().toBuffer()).subarray(0, 2000),
  ],
  ['more than 10 MB', 'image_too_large', () => Buffer.alloc(MAX_IMAGE_BYTES + 1)],
  ['more than 25 megapixels', 'image_too_large', () => buildPhoto(5001, 5000).jpeg().toBuffer()],
  ['an edge of 16,385 pixels', 'image_too_large', () => buildPhoto(16_385, 2).png().toBuffer()],
  [
    'more than 12.5 progressive megapixels',
    'image_too_large',
    () => buildPhoto(5001, 2500).jpeg({ progressive: true }).toBuffer(),
  ],
])('an upload of %s is refused with %s and stores nothing', async (_, code, createContent) => {
  const mediaId = randomUUID();
  await expect(
    uploadMedia(await server.createUser(), await createContent(), mediaId),
  ).rejects.toMatchObject({ code });
  expect(await countFiles(mediaId)).toBe(0);
});

test.each([
  ['application/json', '{}'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=x', '--x--\r\n'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="a"\r\n\r\ntext\r\n--x--\r\n',
  ],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut off',
  ],
])('a malformed %s body is answered with 400', async (contentType, body) => {
  const { token } = await server.createUser();
  const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
  const response = await fetch(`${server.url}/v1/media/${randomUUID()}`, {
    method: 'PUT',
    headers,
    body,
  });
  expect(response.status).toBe(400);
});

test('an upload whose file write failed is not served, and succeeds when it is retried', async () => {
  const user = await server.createUser();
  const mediaId = randomUUID();
  const photo = await buildPhoto().jpeg().toBuffer();
  vi.spyOn(mediaStorage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(media.uploadMedia(user.id, mediaId, photo)).rejects.toThrow('ENOSPC');
  expect((await fetchMedia(server.url, user, mediaId)).status).toBe(404);
  await uploadMedia(user, photo, mediaId);
  expect((await fetchMedia(server.url, user, mediaId)).status).toBe(200);
});

test('deleteUnreferencedMedia removes day-old unattached uploads at once, and files without a row in 256 hourly runs', async () => {
  const user = await server.createUser();
  const [attachedId, unattachedId, orphanId] = [
    await uploadMedia(user),
    await uploadMedia(user),
    randomUUID(),
  ];
  await postCard(user, (await saveWorkout(user, buildWorkout())).id, { selfieMediaId: attachedId });
  await mediaStorage.writeFile(`${orphanId}.full.jpg`, Buffer.from('x'));
  server.clock.advanceTime(DAY_MS + HOUR_MS);
  const recentId = await uploadMedia(user);

  await media.deleteUnreferencedMedia();
  expect(await countFiles(unattachedId)).toBe(0);
  for (let hourCount = 1; hourCount < 256; hourCount += 1) {
    server.clock.advanceTime(-HOUR_MS);
    await media.deleteUnreferencedMedia();
  }
  server.clock.advanceTime(255 * HOUR_MS);

  expect(await Promise.all([attachedId, unattachedId, orphanId, recentId].map(countFiles))).toEqual(
    [2, 0, 0, 2],
  );
});

test('deleteUnreferencedMedia logs a file that it cannot delete, and continues with the next batch', async () => {
  const fileNames = Array.from({ length: 5001 }, () => `${randomUUID()}.full.jpg`);
  const deleteFile = vi.fn(async () => {}).mockRejectedValueOnce(new Error('EACCES'));
  const logError = vi.fn();
  await createMediaService({
    ...server.services,
    logger: { error: logError },
    mediaStorage: { ...mediaStorage, deleteFile, scanFileNames: () => fileNames },
  }).deleteUnreferencedMedia();
  expect(deleteFile).toHaveBeenCalledTimes(5001);
  expect(logError).toHaveBeenCalledOnce();
});

test('the 21st upload that no card refers to replaces the oldest, and no selfie', async () => {
  const user = await server.createUser();
  const photo = await buildPhoto(8, 8).jpeg().toBuffer();
  const selfieMediaId = await uploadMedia(user, photo);
  await postCard(user, (await saveWorkout(user, buildWorkout())).id, { selfieMediaId });
  const mediaIds = [];
  for (let index = 0; index < 21; index += 1) mediaIds.push(await uploadMedia(user, photo));

  expect(await Promise.all([selfieMediaId, ...mediaIds].map(countFiles))).toEqual([
    2,
    0,
    ...Array(20).fill(2),
  ]);
});
