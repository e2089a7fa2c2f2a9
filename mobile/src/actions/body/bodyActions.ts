import type { Goal } from '@rackmates/core/models/goals';
import type { Measurement } from '@rackmates/core/models/measurements';
import { trackPick } from '../../stores/account/pendingPickStore';
import { saveMeasurements } from '../../stores/body/measurements';
import { addProgressPhoto, PROGRESS_PHOTO_EDGE_PX } from '../../stores/body/progressPhotos';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { deletePersonalEntity } from '../../stores/sync/personalEntitiesStore';
import { pickPhoto, recoverPickedPhoto, type PhotoSource } from '../device/photoPicker';

export function deleteMeasurement({ metric, date, value, updatedAt }: Measurement): void {
  saveMeasurements([{ metric, date, value: null }], updatedAt);
  showToast({
    message: 'Entry deleted',
    action: {
      label: 'Undo',
      onPress: () => saveMeasurements([{ metric, date, value }], updatedAt + 1),
    },
  });
}

export async function pickProgressPhoto(source: PhotoSource, date: string): Promise<void> {
  const pick = pickPhoto({
    source,
    maxEdgePx: PROGRESS_PHOTO_EDGE_PX,
    purpose: 'take your progress photo',
  });
  const uri = await trackPick({ kind: 'progressPhoto', id: date }, pick);
  if (uri) await addProgressPhoto(uri, date);
}

export async function recoverProgressPhoto(date: string): Promise<void> {
  const uri = await recoverPickedPhoto(PROGRESS_PHOTO_EDGE_PX);
  if (!uri) return;
  await addProgressPhoto(uri, date);
  showToast({ message: 'Progress photo saved' });
}

function confirmDeletion(title: string, message: string): Promise<boolean> {
  return confirmAction({ title, message, confirmLabel: 'Delete', isDestructive: true });
}

export async function confirmDeletePhoto(photoId: string): Promise<void> {
  if (await confirmDeletion('Delete this photo?', 'It goes from all your devices, for good.'))
    deletePersonalEntity('progressPhoto', photoId);
}

export async function confirmDeleteGoal({ id }: Goal): Promise<void> {
  if (await confirmDeletion('Delete this goal?', 'Your workouts and weigh-ins stay as they are.'))
    deletePersonalEntity('goal', id);
}
