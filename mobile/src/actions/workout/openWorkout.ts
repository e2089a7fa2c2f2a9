import type { Workout } from '@rackmates/core/models/workouts';
import { openScreen } from '../../navigation/routes/navigation';

export function openWorkout({ id, importId }: Workout): void {
  // An imported workout has no card.
  if (importId) openScreen('PastWorkout', { workoutId: id });
  else openScreen('CardDetail', { cardId: id });
}
