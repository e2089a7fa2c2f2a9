import { cardRoutes, type CardState } from '@rackmates/core/models/cards';
import { ApiError } from '@rackmates/core/models/errors';
import { importRoutes } from '@rackmates/core/models/imports';
import { MAX_JSON_BODY_BYTES } from '@rackmates/core/models/limits';
import { measurementRoutes } from '@rackmates/core/models/measurements';
import { trainingRoutes } from '@rackmates/core/models/training';
import { createTombstone } from '@rackmates/core/rules/tombstones';
import type { Workout } from '@rackmates/core/models/workouts';
import type { MediaFilesOptions } from '../cards/mediaFiles';
import { createSelfieArchive } from '../cards/selfieArchive';
import { isPermanentError } from '../outbox/entityCollection';
import { ignoreNotFound } from '../requestErrors';
import type { TrainingSync } from '../training/trainingSync';
import { createWorkoutKind } from '../training/workoutKind';
import { getHistoryVersion } from './localSources';
import type { EntitiesByKind, HistoryKind } from './schema';

export interface UploadOptions extends MediaFilesOptions {
  training: Pick<TrainingSync, 'workouts'>;
}

type ImportVersion = EntitiesByKind['import'];

/** Adds the workouts that the server lacks to their import, unless that was undone. */
export async function uploadImportedWorkouts(
  options: UploadOptions,
  state: ImportVersion,
  workouts: Workout[],
): Promise<void> {
  const body = { fileName: state.fileName, source: state.source, workouts };
  const byteCount = new TextEncoder().encode(JSON.stringify(body)).length;
  if (byteCount > MAX_JSON_BODY_BYTES && workouts.length > 1) {
    const middleIndex = Math.floor(workouts.length / 2);
    await uploadImportedWorkouts(options, state, workouts.slice(0, middleIndex));
    return uploadImportedWorkouts(options, state, workouts.slice(middleIndex));
  }
  await options.apiClient
    .callRoute(importRoutes.restoreWorkouts, { params: { importId: state.id }, body })
    .catch((error: unknown) => {
      if (!(error instanceof ApiError && error.code === 'conflict')) throw error;
    });
}

async function sendCard(
  options: UploadOptions,
  { id, status, decoration, updatedAt, revision }: CardState,
): Promise<CardState> {
  const { callRoute } = options.apiClient;
  const params = { cardId: id };
  if (status === 'deleted') return callRoute(cardRoutes.deleteCard, { params });
  const postCard = (selfieMediaId: string | null, editedAt = updatedAt): Promise<CardState> =>
    callRoute(cardRoutes.postCard, {
      params,
      body: {
        decoration: { ...decoration, selfieMediaId },
        updatedAt: editedAt,
        revision,
        isBaseLost: true,
      },
    });
  if (!decoration.selfieMediaId) return postCard(null);
  await createSelfieArchive(options).uploadFile(decoration.selfieMediaId);
  const card = await postCard(decoration.selfieMediaId).catch(ignoreNotFound);
  // Another device may have the selfie. The earlier time lets its copy replace this one.
  return card ?? postCard(null, Math.max(0, updatedAt - 1));
}

/** Without a revision, the server's next version replaces it. */
function keepRefusedVersion<Entity>(version: Entity, error: unknown): Entity {
  if (!isPermanentError(error)) throw error;
  return { ...version, revision: 0 };
}

type UploadEntity<Entity> = (options: UploadOptions, entity: Entity) => Promise<Entity>;

/** Each sends a version that the server may have lost, and resolves the one that it holds afterwards. */
export const UPLOADERS: { [Kind in HistoryKind]: UploadEntity<EntitiesByKind[Kind]> } = {
  async import(options, state) {
    await uploadImportedWorkouts(options, state, []);
    if (state.isUndone) {
      await options.apiClient.callRoute(importRoutes.undoImport, {
        params: { importId: state.id },
      });
    }
    return state;
  },

  measurement: ({ apiClient }, measurement) =>
    apiClient
      .callRoute(measurementRoutes.saveMeasurements, { body: { changes: [measurement] } })
      .then(
        ({ measurements }) => measurements[0] ?? measurement,
        (error: unknown) => keepRefusedVersion(measurement, error),
      ),

  async workout({ apiClient, training }, version) {
    try {
      return getHistoryVersion(await createWorkoutKind(apiClient).sendEntity(version, undefined));
    } catch (error) {
      if (!isPermanentError(error)) throw error;
      // The outbox keeps a refused workout and shows it to the user.
      training.workouts.saveEntity(version);
      const params = { workoutId: version.id };
      const stored = await apiClient
        .callRoute(trainingRoutes.getWorkout, { params })
        .catch(ignoreNotFound);
      return getHistoryVersion(stored ?? createTombstone({ ...version, revision: 0 }));
    }
  },

  card: (options, card) =>
    sendCard(options, card).catch((error: unknown) => keepRefusedVersion(card, error)),
};
