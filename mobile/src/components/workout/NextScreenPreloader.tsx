import { countSets } from '@rackmates/core/rules/workoutProgress';
import { countDoneSets } from '@rackmates/core/rules/workoutStats';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { discardPreloadedScreens, preloadScreen } from '../../navigation/routes/navigation';
import { usePreloadStore } from '../../stores/overlays/preloadStore';
import { findActiveWorkout } from '../../stores/workout/activeWorkout';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { runAfterPaint } from '../../utils/runAfterPaint';

/** Outlasts a screen transition and the mounting of the remaining set rows. */
const PRELOAD_DELAY_MS = 800;

/** Preloads the exercise picker during a workout, and the card once its last set is done. */
export function NextScreenPreloader({ workoutId }: { workoutId: string }): null {
  const hasLibraries = usePreloadStore(({ isComplete }) => isComplete);
  const canPreload = useIsFocused() && hasLibraries;
  const isDone = useWorkoutsStore(() => {
    const workout = findActiveWorkout(workoutId);
    return workout !== undefined && countDoneSets(workout) >= Math.max(1, countSets(workout));
  });

  useEffect(() => {
    if (!canPreload) return;
    const timeout = setTimeout(() => {
      preloadScreen('ExercisePicker');
      if (isDone) preloadScreen('CardEditor', { cardId: workoutId });
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [canPreload, isDone, workoutId]);

  useEffect(() => () => void runAfterPaint(discardPreloadedScreens), []);

  return null;
}
