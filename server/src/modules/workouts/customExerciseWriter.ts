import type { CustomExercise } from '@rackmates/core/models/exercises';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { ExercisesService } from '../exercises/service';
import type { MembershipsService } from '../memberships/service';
import type { SplitsService } from '../splits/service';
import { propagateExerciseRename, type PropagationDependencies } from './propagation';

interface CustomExerciseWriterDependencies
  extends PropagationDependencies, Pick<Infrastructure, 'runTransaction'> {
  exercises: Pick<ExercisesService, 'saveCustomExercise'>;
  memberships: Pick<MembershipsService, 'lockUserCrews'>;
  splits: Pick<SplitsService, 'applyExerciseRename'>;
}

/** Returns the stored exercise, which stays as it is unless `copy` is newer. */
export function writeCustomExercise(
  dependencies: CustomExerciseWriterDependencies,
  userId: string,
  copy: CustomExercise,
): Promise<CustomExercise> {
  const { exercises, memberships, runTransaction } = dependencies;
  return runTransaction(async (transaction) => {
    const { exercise, isRenamed } = await exercises.saveCustomExercise(transaction, userId, copy);
    if (isRenamed) {
      await memberships.lockUserCrews(transaction, userId);
      await propagateExerciseRename(dependencies, transaction, { userId, exercise });
      await dependencies.splits.applyExerciseRename(transaction.database, userId, exercise.id);
    }
    return exercise;
  });
}
