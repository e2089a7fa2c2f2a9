import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { FILE_CHUNK_BYTES } from '../../services/device/fileStore';
import { documentFileStore } from '../documentFileStore';

// jest-expo backs expo-file-system with the in-memory native module that the library publishes.

const readText = async (uri: string): Promise<string> =>
  new TextDecoder().decode(await documentFileStore.readBytes(uri));

test('a saved file outlives its source in the cache, until it is deleted', async () => {
  const source = new File(await documentFileStore.writeTemporaryText('picked.jpg', 'pixels'));
  await documentFileStore.saveFile('user-selfie.jpg', source.uri);
  source.delete();

  const uri = await documentFileStore.getFileUri('user-selfie.jpg');
  expect(uri).toContain(Paths.document.uri);
  expect(await readText(uri)).toBe('pixels');
  expect(await documentFileStore.listFileNames()).toEqual(['user-selfie.jpg']);
  // expo/fetch accepts only such a file as a form part.
  expect(await documentFileStore.getFileBlob('user-selfie.jpg')).toBeInstanceOf(File);

  await documentFileStore.deleteFile('user-selfie.jpg');
  await documentFileStore.deleteFile('user-selfie.jpg');
  expect(await documentFileStore.getFileBlob('user-selfie.jpg')).toBeNull();
});

test('writeTemporaryText replaces an earlier export of the same name', async () => {
  await documentFileStore.writeTemporaryText('workouts.csv', 'a longer first export');
  expect(await readText(await documentFileStore.writeTemporaryText('workouts.csv', 'Übung'))).toBe(
    'Übung',
  );
});

test('writeTemporaryText writes each piece before it asks for the next', async () => {
  async function* generatePieces(): AsyncGenerator<string> {
    yield 'Übung';
    yield `, after ${await new File(Paths.cache, 'data.json').text()}`;
  }
  const uri = await documentFileStore.writeTemporaryText('data.json', generatePieces());
  expect(await readText(uri)).toBe('Übung, after Übung');
});

test('readChunks yields the whole file in bounded pieces', async () => {
  const text = 'x'.repeat(FILE_CHUNK_BYTES + 5);
  const uri = await documentFileStore.writeTemporaryText('data.json', text);
  const chunkLengths: number[] = [];
  for await (const chunk of documentFileStore.readChunks(uri)) chunkLengths.push(chunk.length);
  expect(chunkLengths).toEqual([FILE_CHUNK_BYTES, 5]);
});

test('saveFile rejects when the system has cleared the source', async () => {
  await expect(
    documentFileStore.saveFile('user-lost.jpg', `${Paths.cache.uri}missing.jpg`),
  ).rejects.toThrow();
  expect(await documentFileStore.listFileNames()).toEqual([]);
});

test('clearTemporaryFiles removes exports, picked files and cached images, and keeps saved files', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  const exportUri = await documentFileStore.writeTemporaryText('rackmates-data.json', '{}');
  const pickedFile = new File(Paths.cache, 'ImagePicker', 'photo.jpg');
  pickedFile.create({ intermediates: true });
  await documentFileStore.saveFile('user-draft.jpg', pickedFile.uri);

  await documentFileStore.clearTemporaryFiles();

  expect([new File(exportUri).exists, pickedFile.exists]).toEqual([false, false]);
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
  expect(await documentFileStore.listFileNames()).toEqual(['user-draft.jpg']);
});

test('deleteCachedImage removes the file that the image cache holds for a URL, if any', async () => {
  const file = new File(await documentFileStore.writeTemporaryText('cached.jpg', 'pixels'));
  jest
    .spyOn(Image, 'getCachePathAsync')
    .mockImplementation(async (url) => (url === 'cached' ? file.uri.replace('file://', '') : null));
  await documentFileStore.deleteCachedImage('other');
  expect(file.exists).toBe(true);
  await documentFileStore.deleteCachedImage('cached');
  expect(file.exists).toBe(false);
});
