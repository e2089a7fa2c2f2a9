import { waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { closeDialog, useDialogStore } from '../../../stores/overlays/dialogStore';
import { pickPhoto, recoverPickedPhoto } from '../photoPicker';

jest.mock('expo-image-picker', () => ({
  CameraType: { front: 'front', back: 'back' },
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picker = jest.mocked(ImagePicker);
const REQUEST = { maxEdgePx: 1600, purpose: 'take your gym selfie' };
const PICKED_RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///cache/photo.heic' }],
} as ImagePicker.ImagePickerResult;

function mockDecodedImage(width: number, height: number): { resize: jest.Mock } {
  const saveAsync = ({ format }: { format: string }) =>
    Promise.resolve({ uri: `file:///cache/photo.${format}` });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    renderAsync: () => Promise.resolve(image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context as never);
  return context;
}

beforeEach(() => jest.clearAllMocks());

test('a denied camera permission shows the explanation, links to Settings and opens no camera', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as never);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  const photo = pickPhoto({ ...REQUEST, source: 'camera' });
  await waitFor(() =>
    expect(useDialogStore.getState().dialog?.message).toContain(
      'needs the camera to take your gym selfie',
    ),
  );
  closeDialog('confirm');

  expect(await photo).toBeNull();
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a library photo needs no permission and becomes a JPEG with a limited longer edge', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
  const { resize } = mockDecodedImage(3024, 4032);
  expect(await pickPhoto({ ...REQUEST, source: 'library' })).toBe('file:///cache/photo.jpeg');
  expect(resize.mock.calls).toEqual([[{ height: 1600 }]]);
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('recoverPickedPhoto re-encodes a small pending photo without enlarging it', async () => {
  picker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);
  const { resize } = mockDecodedImage(800, 600);
  expect(await recoverPickedPhoto(1600)).toBe('file:///cache/photo.jpeg');
  expect(resize).not.toHaveBeenCalled();
});
