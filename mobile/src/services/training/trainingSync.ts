import type { CustomExercise, ExercisePreference } from '@rackmates/core/models/exercises';
import type { PersonalEntityBase } from '@rackmates/core/models/personalEntities';
import {
  mapPersonalEntityKinds,
  PERSONAL_ENTITY_KINDS,
  type PersonalEntityKind,
} from '@rackmates/core/models/personalEntityKinds';
import type { Split } from '@rackmates/core/models/splits';
import type { Tombstone, TrainingBootstrap } from '@rackmates/core/models/training';
import { createMediaFiles, type MediaFiles, type MediaFilesOptions } from '../cards/mediaFiles';
import type { Outbox } from '../outbox/outbox';
import { createReplica, type Replica, type ReplicaKind, type Revisioned } from '../outbox/replica';
import type { SocketClient } from '../socketClient';
import {
  createCustomExerciseKind,
  createPersonalEntityKind,
  createPreferenceKind,
  createSplitKind,
} from './entityKinds';
import { rebaseFutureTimestamps, restoreMissingExercises } from './repairs';
import { createWorkoutCommands, type WorkoutCommands } from './workoutCommands';
import { createWorkoutDownloader, type WorkoutDownloaderOptions } from './workoutDownloader';
import { createWorkoutKind, type WorkoutEntity } from './workoutKind';

/** The device's training data: stored locally, sent by the outbox, and following the server. */
export interface TrainingSync extends WorkoutCommands {
  customExercises: Replica<CustomExercise>;
  exercisePreferences: Replica<ExercisePreference>;
  splits: Replica<Split | Tombstone>;
  workouts: Replica<WorkoutEntity>;
  personalEntities: Record<PersonalEntityKind, Replica<PersonalEntityBase | Tombstone>>;
  /** The images of personal entities. */
  photoFiles: MediaFiles;
  applyBootstrap: (bootstrap: TrainingBootstrap) => void;
  stopSync: () => void;
}

interface TrainingSyncOptions extends WorkoutDownloaderOptions, MediaFilesOptions {
  outbox: Outbox;
  getNow: () => number;
  socketClient: Pick<SocketClient, 'onServerEvent'>;
  /** Restores the server's version of a discarded change. */
  requestBootstrap: () => void;
}

export function createTrainingSync(options: TrainingSyncOptions): TrainingSync {
  const { outbox, apiClient, socketClient, getNow, requestBootstrap } = options;

  const registerReplica = <Entity extends Revisioned>(kind: ReplicaKind<Entity>): Replica<Entity> =>
    createReplica(outbox, {
      ...kind,
      onDiscarded: requestBootstrap,
      prepareRetry(entity) {
        restoreMissingExercises(customExercises, kind.listDependencies?.(entity) ?? []);
        return rebaseFutureTimestamps(entity, getNow());
      },
    });

  const photoFiles = createMediaFiles(options, 'progress');
  const replicas = {
    customExercises: registerReplica(createCustomExerciseKind(apiClient)),
    exercisePreferences: registerReplica(createPreferenceKind(apiClient)),
    splits: registerReplica(createSplitKind(apiClient)),
    workouts: registerReplica(createWorkoutKind(apiClient)),
    personalEntities: mapPersonalEntityKinds((kind) =>
      registerReplica(createPersonalEntityKind(apiClient, kind, photoFiles)),
    ),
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
    ...PERSONAL_ENTITY_KINDS.map((kind) =>
      onServerEvent(`${kind}:update`, (entity) =>
        replicas.personalEntities[kind].applyServerCopies([entity]),
      ),
    ),
  ];

  return {
    ...replicas,
    photoFiles,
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
