import { File, Paths } from 'expo-file-system';
import { documentFileStore } from '../documentFileStore';

// jest-expo backs expo-file-system with the in-memory native module that the library publishes.

test('a saved file outlives its source in the cache, until it is deleted', async () => {
  const source = new File(await documentFileStore.writeTemporaryText('picked.jpg', 'pixels'));
  await documentFileStore.saveFile('user-selfie.jpg', source.uri);
  source.delete();

  const uri = await documentFileStore.getFileUri('user-selfie.jpg');
  expect(uri).toContain(Paths.document.uri);
  expect(await documentFileStore.readText(uri)).toBe('pixels');
  expect(await documentFileStore.listFileNames()).toEqual(['user-selfie.jpg']);
  // expo/fetch accepts only such a file as a form part.
  expect(await documentFileStore.getFileBlob('user-selfie.jpg')).toBeInstanceOf(File);

  await documentFileStore.deleteFile('user-selfie.jpg');
  await documentFileStore.deleteFile('user-selfie.jpg');
  expect(await documentFileStore.getFileBlob('user-selfie.jpg')).toBeNull();
});

test('writeTemporaryText replaces an earlier export of the same name', async () => {
  await documentFileStore.writeTemporaryText('workouts.csv', 'a longer first export');
  expect(
    await documentFileStore.readText(
      await documentFileStore.writeTemporaryText('workouts.csv', 'Übung'),
    ),
  ).toBe('Übung');
});

test('saveFile rejects when the system has cleared the source', async () => {
  await expect(
    documentFileStore.saveFile('user-lost.jpg', `${Paths.cache.uri}missing.jpg`),
  ).rejects.toThrow();
  expect(await documentFileStore.listFileNames()).toEqual([]);
});
