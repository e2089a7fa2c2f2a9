import type { HistoryExercise } from '@rackmates/core/import/history/exercises';
import { historyOptionsSchema } from '@rackmates/core/models/importOptions';
import { z } from 'zod';
import { UNFINISHED_WORK_KEYS } from '../../services/accountCleanup';
import { createAccountStore } from '../account/accountStore';

/** With the stored file, everything needed to parse it to the same workouts again. */
const createImportJobSchema = () =>
  z.object({
    importId: z.string(),
    fileName: z.string(),
    sheetIndex: z.number().optional(),
    options: historyOptionsSchema,
    /** The user's changes to the matches, by `getMappingKey`. `null` keeps a custom exercise. */
    mapping: z.record(z.string(), z.string().nullable()),
    workoutCount: z.number(),
    /** The workouts, oldest first, that the server has acknowledged. */
    uploadedCount: z.number(),
  });
export type ImportJob = z.infer<ReturnType<typeof createImportJobSchema>>;

/** The upload that is running or was interrupted. */
export const useImportJobStore = createAccountStore<{ job: ImportJob | null }>(
  { job: null },
  {
    key: UNFINISHED_WORK_KEYS.importJob,
    getSchema: () => z.object({ job: createImportJobSchema().nullable() }),
  },
);

export function getMappingKey({ exerciseId, draft }: HistoryExercise): string {
  return `${exerciseId}:${draft.name}`;
}

/** Returns `null` when the exercise is imported as a custom one. */
export function getMappedId(
  mapping: ImportJob['mapping'],
  exercise: HistoryExercise,
): string | null {
  const mappedId = mapping[getMappingKey(exercise)];
  return mappedId === undefined ? exercise.exerciseId : mappedId;
}
