import { MAX_PINNED_LIFTS } from '@rackmates/core/models/limits';
import { showToast } from '../../stores/overlays/toastStore';
import { setLiftPinned } from '../../stores/progress/progressStore';
import { listPersonalEntities } from '../../stores/sync/personalEntitiesStore';
import { pickExercises } from '../exercises/pickExercises';

export function pinLift(exerciseId: string): void {
  if (listPersonalEntities('pinnedLift').length < MAX_PINNED_LIFTS) setLiftPinned(exerciseId, true);
  else showToast({ message: `You can pin up to ${MAX_PINNED_LIFTS} lifts. Unpin one first.` });
}

export async function pickLiftToPin(): Promise<void> {
  const [exercise] = await pickExercises({ title: 'Pin a lift', maxCount: 1 });
  if (exercise) pinLift(exercise.id);
}
