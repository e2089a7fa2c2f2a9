import { getExerciseNameKey } from '@rackmates/core/import/exerciseMatching';
import { createRoutineDays } from '@rackmates/core/import/routines';
import type { Exercise } from '@rackmates/core/models/exercises';
import type { ImportedExercise, ImportedWorkout } from '@rackmates/core/models/imports';
import { areTrackingTypesCompatible } from '@rackmates/core/rules/tracking';
import { openScreen } from '../../navigation/routes/navigation';
import { getServices } from '../../services/appServices';
import {
  findOrCreateExercise,
  getExercise,
  listCustomExercises,
} from '../../stores/exercises/exercisesStore';
import { resetImportFlow } from '../../stores/import/importFlowStore';
import { showToast } from '../../stores/overlays/toastStore';
import { activateSplit } from '../../stores/splits/splitsStore';
import { checkSplitLimit, createSplit } from '../splits/splitActions';

const SPLIT_NAME = 'My routines';

/** Returns the exercise under which the server has stored the sets of `imported`. */
function resolveExercise(imported: ImportedExercise): Exercise {
  if (typeof imported === 'string') return getExercise(imported);
  const nameKey = getExerciseNameKey(imported.name);
  const candidates = listCustomExercises().filter(
    ({ name, trackingType }) =>
      getExerciseNameKey(name) === nameKey &&
      areTrackingTypesCompatible(trackingType, imported.trackingType),
  );
  return (
    candidates.find(
      ({ name, trackingType }) => name === imported.name && trackingType === imported.trackingType,
    ) ??
    candidates[0] ??
    findOrCreateExercise({ ...imported, id: getServices().generateId(), isMain: false })
  );
}

/** Saves the routines of an imported history as the active split, and opens Home. */
export function createRoutineSplit(
  routines: readonly ImportedWorkout[],
  exercises: readonly ImportedExercise[],
): void {
  if (!checkSplitLimit()) return;
  const { generateId } = getServices();
  const days = createRoutineDays(
    routines,
    (index) => (exercises[index] ? resolveExercise(exercises[index]) : undefined),
    generateId,
  );
  const splitId = generateId();
  createSplit(splitId, { name: SPLIT_NAME, days });
  activateSplit(splitId);
  openScreen('Home');
  resetImportFlow();
  showToast({ message: `${SPLIT_NAME} is now your active split` });
}
