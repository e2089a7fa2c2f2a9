import { ApiError } from '@rackmates/core/models/errors';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { withPromptTimeout } from '../../services/device/timeouts';
import { confirmOpenSystemSettings } from './systemSettings';

const JPEG_QUALITY = 0.85;
/** After the picker has closed, the system may still be downloading a photo from a cloud library. */
const PICK_TIMEOUT_MS = 60_000;

export type PhotoSource = 'camera' | 'library';

interface PhotoRequest {
  source: PhotoSource;
  /** The longer edge is reduced to this many pixels. */
  maxEdgePx: number;
  /** Completes "Rackmates needs the camera to …" when the permission is denied. */
  purpose: string;
  camera?: 'front' | 'back';
}

/** A picked file may be HEIC, rotated, and carry a GPS position; re-encoding removes all three. */
export async function encodePhoto(uri: string, maxEdgePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own dimensions can be zero or ignore the orientation.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxEdgePx) {
    context.resize(width >= height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const resized = await context.renderAsync();
  const file = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded camera photo takes tens of megabytes, too much to leave to garbage collection.
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return file.uri;
}

async function encodePickerResult(
  { assets }: ImagePicker.ImagePickerResult,
  maxEdgePx: number,
): Promise<string[]> {
  const uris: string[] = [];
  try {
    // One at a time, which bounds the memory of decoded images.
    for (const { uri } of assets ?? []) uris.push(await encodePhoto(uri, maxEdgePx));
  } catch {
    throw new ApiError('invalid_image', 'The picked file could not be decoded');
  }
  return uris;
}

async function requestCameraAccess(purpose: string): Promise<boolean> {
  if ((await withPromptTimeout(ImagePicker.requestCameraPermissionsAsync())).granted) return true;
  await confirmOpenSystemSettings(
    'Camera access is off',
    `Rackmates needs the camera to ${purpose}. Allow it in your phone's settings, or choose a photo from your library instead.`,
  );
  return false;
}

/** Resolves the URIs of temporary, upright JPEGs; none after a cancel or a denied permission. */
export async function pickPhotos(
  { source, maxEdgePx, purpose, camera = 'back' }: PhotoRequest,
  selectionLimit: number,
): Promise<string[]> {
  // The system's library picker needs no permission.
  if (source === 'camera' && !(await requestCameraAccess(purpose))) return [];
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const pick = launchPicker({
    mediaTypes: 'images',
    cameraType: ImagePicker.CameraType[camera],
    ...(source === 'library' &&
      selectionLimit > 1 && {
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
      }),
  });
  return encodePickerResult(await withPromptTimeout(pick, PICK_TIMEOUT_MS), maxEdgePx);
}

export async function pickPhoto(request: PhotoRequest): Promise<string | null> {
  return (await pickPhotos(request, 1))[0] ?? null;
}

/** Android can stop the app while the picker is open. Resolves the photos that were picked meanwhile. */
export async function recoverPickedPhotos(maxEdgePx: number): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? encodePickerResult(result, maxEdgePx) : [];
}

export async function recoverPickedPhoto(maxEdgePx: number): Promise<string | null> {
  return (await recoverPickedPhotos(maxEdgePx))[0] ?? null;
}
