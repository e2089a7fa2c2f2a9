import { getNow } from '../../services/appServices';
import type { EntityRecords } from '../../services/outbox/types';
import { type TrainingSync } from '../../services/training/trainingSync';
import type { AccountSession } from '../account/accountSession';
import { useExercisesStore } from '../exercises/exercisesStore';
import { applySplitRecords } from '../splits/splitsStore';
import { isTimingDistance } from './activeWorkout';
import { applyWorkoutRecords } from './workoutsStore';

function extractEntities<Entity>(records: EntityRecords<Entity>): Record<string, Entity> {
  return Object.fromEntries(Object.entries(records).map(([id, { entity }]) => [id, entity]));
}

function connectStores(training: TrainingSync): void {
  training.customExercises.observeRecords((records) =>
    useExercisesStore.setState({ customExercisesById: extractEntities(records) }),
  );
  training.exercisePreferences.observeRecords((records) =>
    useExercisesStore.setState({ preferencesById: extractEntities(records) }),
  );
  training.splits.observeRecords(applySplitRecords);
  let workoutRecords = training.workouts.getRecords();
  training.workouts.observeRecords((records) => {
    const previousRecords = workoutRecords;
    workoutRecords = records;
    applyWorkoutRecords(records, previousRecords);
  });
}

export function startTraining(session: AccountSession): void {
  const { training } = session;
  connectStores(training);

  const autoFinishIdleWorkouts = (): void => {
    if (!isTimingDistance()) training.autoFinishIdleWorkouts(getNow());
  };
  autoFinishIdleWorkouts();
  session.onForeground(autoFinishIdleWorkouts);
  session.onBootstrap((bootstrap) => {
    training.applyBootstrap(bootstrap.training);
    autoFinishIdleWorkouts();
  });
}
