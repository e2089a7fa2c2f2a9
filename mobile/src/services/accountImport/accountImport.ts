import {
  exportedImageSchema,
  exportedWorkoutSchema,
  parseEntry,
  type ExportContents,
  type ExportEntry,
} from '@rackmates/core/import/account/exportContents';
import {
  createIdMapping,
  mapContentIds,
  mapWorkoutIds,
} from '@rackmates/core/import/account/idMapping';
import type { CustomExercise } from '@rackmates/core/models/exercises';
import {
  importRoutes,
  MAX_WORKOUTS_PER_BATCH,
  type HistoryImport,
  type ImportAdditions,
} from '@rackmates/core/models/imports';
import { MAX_JSON_BODY_BYTES } from '@rackmates/core/models/limits';
import { PERSONAL_ENTITIES } from '@rackmates/core/models/personalEntities';
import { PERSONAL_ENTITY_KINDS } from '@rackmates/core/models/personalEntityKinds';
import type { ProgressPhoto } from '@rackmates/core/models/progressPhotos';
import { trainingRoutes } from '@rackmates/core/models/training';
import type { Workout } from '@rackmates/core/models/workouts';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import type { ApiClient } from '../apiClient';
import { retryWhileBusy } from '../backoff';
import type { TrainingSync } from '../training/trainingSync';
import { listAdditions, listMissing, listMissingPreferences } from './importAdditions';

const MAX_BATCH_BYTES = 0.9 * MAX_JSON_BODY_BYTES;

interface AccountImportOptions {
  userId: string;
  apiClient: ApiClient;
  /** Must hold the account's current entities. */
  training: TrainingSync;
  importId: string;
  fileName: string;
  /** Stored with the import. The caller applies them. */
  settings?: ImportAdditions['settings'];
  addPhoto: (photo: ProgressPhoto, jpegBase64: string) => Promise<void>;
  /** Throws to end the import before its next request. */
  assertActive: () => void;
}

function sendRequest<Result>(
  options: AccountImportOptions,
  callRoute: () => Promise<Result>,
): Promise<Result> {
  return retryWhileBusy(() => {
    options.assertActive();
    return callRoute();
  });
}

function uploadBatch(
  options: AccountImportOptions,
  workouts: Workout[],
  additions?: ImportAdditions,
): Promise<HistoryImport> {
  const { apiClient, importId, fileName } = options;
  const body = { fileName, source: 'rackmates' as const, workouts, additions };
  const input = { params: { importId }, body, timeoutMs: MINUTE_MS };
  return sendRequest(options, () => apiClient.callRoute(importRoutes.restoreWorkouts, input));
}

/** Exercises bypass the outbox, because the server needs them before the workouts. */
async function addEntities(options: AccountImportOptions, contents: ExportContents): Promise<void> {
  const { customExercises, exercisePreferences, splits, personalEntities } = options.training;
  for (const { id, ...body } of listMissing(customExercises, contents.customExercises)) {
    const input = { params: { exerciseId: id }, body };
    customExercises.applyServerCopies([
      await sendRequest(options, () =>
        options.apiClient.callRoute(trainingRoutes.saveCustomExercise, input),
      ),
    ]);
  }
  listMissingPreferences(options.training, contents.exercisePreferences).forEach(
    exercisePreferences.saveEntity,
  );
  listMissing(splits, contents.splits).forEach(splits.saveEntity);
  for (const kind of PERSONAL_ENTITY_KINDS.filter((name) => !PERSONAL_ENTITIES[name].hasImage)) {
    const replica = personalEntities[kind];
    listMissing(replica, contents.personalEntities[kind]).forEach(replica.saveEntity);
  }
}

/** Undoing an import archives its exercises, which this import then reuses. */
function restoreReusedExercises(
  { customExercises }: TrainingSync,
  reusedExercises: readonly CustomExercise[],
): void {
  for (const { id, isArchived } of reusedExercises) {
    const own = customExercises.getRecords()[id]?.entity;
    if (own?.isArchived && !isArchived)
      customExercises.saveEntity({ ...own, isArchived: false, updatedAt: own.updatedAt + 1 });
  }
}

/**
 * Adds the entities, workouts and photos that the account lacks, and replaces none. `entries` reads
 * the file of `contents` again. Resolves the number of workouts that the import has added.
 */
export async function importAccount(
  options: AccountImportOptions,
  contents: ExportContents,
  entries: AsyncIterable<ExportEntry>,
): Promise<number> {
  const { userId, apiClient, training, importId, settings } = options;
  const undone = await sendRequest(options, () =>
    apiClient.callRoute(importRoutes.listUndoneEntities),
  );
  const ownExercises = Object.values(training.customExercises.getRecords()).map(
    ({ entity }) => entity,
  );
  const mapId = createIdMapping(contents, userId, ownExercises, new Set(undone.ids));
  const copies = mapContentIds(contents, mapId);
  await uploadBatch(options, [], { ...listAdditions(training, copies), settings });
  await addEntities(options, copies);
  const mapCopyId = createIdMapping(contents, userId, []);
  const copyIds = new Set(contents.customExercises.map(({ id }) => mapCopyId(id)));
  restoreReusedExercises(
    training,
    copies.customExercises.filter(({ id }) => !copyIds.has(id) || undone.exerciseIds.includes(id)),
  );
  const photos = listMissing(
    training.personalEntities.progressPhoto,
    copies.personalEntities.progressPhoto as ProgressPhoto[],
  );

  const batch: Workout[] = [];
  let batchByteCount = 0;
  let addedWorkoutCount = 0;

  async function sendBatch(): Promise<void> {
    if (batch.length === 0) return;
    addedWorkoutCount = (await uploadBatch(options, batch.splice(0))).workoutCount;
    batchByteCount = 0;
  }

  for await (const entry of entries) {
    if (entry.section === 'workouts') {
      const workout = mapWorkoutIds(parseEntry(exportedWorkoutSchema, entry), mapId, importId);
      const byteCount = new TextEncoder().encode(JSON.stringify(workout)).length;
      if (batch.length === MAX_WORKOUTS_PER_BATCH || batchByteCount + byteCount > MAX_BATCH_BYTES)
        await sendBatch();
      batch.push(workout);
      batchByteCount += byteCount;
    } else if (entry.section === 'progressPhotoImages') {
      const { id, jpegBase64 } = parseEntry(exportedImageSchema, entry);
      const photoId = mapId(id);
      const photo = photos.find((candidate) => candidate.id === photoId);
      if (photo) await options.addPhoto(photo, jpegBase64);
    }
  }
  await sendBatch();
  return addedWorkoutCount;
}
