import type { CustomExercise, ExercisePreference } from '@rackmates/core/models/exercises';
import type { Split } from '@rackmates/core/models/splits';
import type { Tombstone, TrainingBootstrap } from '@rackmates/core/models/training';
import type { Outbox } from '../outbox/outbox';
import { createReplica, type Replica } from '../outbox/replica';
import type { SocketClient } from '../socketClient';
import { createCustomExerciseKind, createPreferenceKind, createSplitKind } from './entityKinds';
import { createWorkoutCommands, type WorkoutCommands } from './workoutCommands';
import { createWorkoutDownloader, type WorkoutDownloaderOptions } from './workoutDownloader';
import { createWorkoutKind, type WorkoutEntity } from './workoutKind';

/** The device's training data: stored locally, sent by the outbox, and following the server. */
export interface TrainingSync extends WorkoutCommands {
  customExercises: Replica<CustomExercise>;
  exercisePreferences: Replica<ExercisePreference>;
  splits: Replica<Split | Tombstone>;
  workouts: Replica<WorkoutEntity>;
  applyBootstrap: (bootstrap: TrainingBootstrap) => void;
  stopSync: () => void;
}

interface TrainingSyncOptions extends WorkoutDownloaderOptions {
  outbox: Outbox;
  socketClient: Pick<SocketClient, 'onServerEvent'>;
  /** Restores the server's version of a discarded change. */
  requestBootstrap: () => void;
}

export function createTrainingSync(options: TrainingSyncOptions): TrainingSync {
  const { outbox, apiClient, socketClient, requestBootstrap: onDiscarded } = options;
  const replicas = {
    customExercises: createReplica(outbox, { ...createCustomExerciseKind(apiClient), onDiscarded }),
    exercisePreferences: createReplica(outbox, { ...createPreferenceKind(apiClient), onDiscarded }),
    splits: createReplica(outbox, { ...createSplitKind(apiClient), onDiscarded }),
    workouts: createReplica(outbox, { ...createWorkoutKind(apiClient), onDiscarded }),
  };
  const { customExercises, exercisePreferences, splits, workouts } = replicas;
  const downloader = createWorkoutDownloader(workouts, options);

  const { onServerEvent } = socketClient;
  const subscriptions = [
    onServerEvent('exercises:update', customExercises.applyServerCopies),
    onServerEvent('exercise-preference:update', (preference) =>
      exercisePreferences.applyServerCopies([preference]),
    ),
    onServerEvent('split:update', (split) => splits.applyServerCopies([split])),
    onServerEvent('workout:update', downloader.handleWorkoutUpdate),
    onServerEvent('workout:delete', (tombstone) => workouts.applyServerCopies([tombstone])),
    onServerEvent('history:update', downloader.handleHistoryUpdate),
  ];

  return {
    ...replicas,
    ...createWorkoutCommands(workouts),
    applyBootstrap(bootstrap) {
      customExercises.applyServerCopies(bootstrap.customExercises);
      exercisePreferences.applyServerCopies(bootstrap.exercisePreferences);
      splits.applySnapshot(bootstrap.splits.splits, bootstrap.splits.revision);
      downloader.applyHistorySnapshot(bootstrap.history);
    },
    stopSync() {
      downloader.stopDownloads();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
