import { z } from 'zod';
import { defineRoute, emptyResponseSchema } from './api';
import { customExerciseDraftSchema, exerciseIdSchema } from './exercises';
import { MAX_BLOCKS_PER_WORKOUT, MAX_CUSTOM_EXERCISES, MAX_SETS_PER_WORKOUT } from './limits';
import { metricSchema } from './measurements';
import { PERSONAL_ENTITY_KINDS } from './personalEntityKinds';
import {
  createIntegerSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  timestampSchema,
} from './primitives';
import { withFallback } from './tolerantParsing';
import { userSchema } from './users';
import { setEntrySchema, workoutBlockSchema, workoutSchema } from './workouts';

export const MAX_WORKOUTS_PER_BATCH = 250;
const MAX_WEIGH_IN_DATES = 30_000;
const MAX_ADDED_IDS = 5000;

const historySourceSchema = withFallback(
  z.enum([
    'rackmates',
    'hevy',
    'strong',
    'fitnotes',
    'fitbod',
    'jefit',
    'stronglifts',
    'liftosaur',
    'repcount',
    'lyfta',
    'alphaProgression',
    'progression',
    'other',
  ]),
  'other',
);
export type HistorySource = z.infer<typeof historySourceSchema>;

/** Omitted fields describe a done, normal set with no duration, RPE or completion time. */
const importedSetSchema = setEntrySchema
  .omit({ id: true, order: true, untickCount: true, tickId: true, updatedAt: true })
  .partial({ type: true, durationSec: true, rpe: true, done: true, completedAt: true });
export type ImportedSet = z.infer<typeof importedSetSchema>;

const importedBlockSchema = workoutBlockSchema.pick({ note: true, supersetGroup: true }).extend({
  /** An index into the `exercises` that accompany the workouts. */
  exerciseIndex: createIntegerSchema(0, MAX_CUSTOM_EXERCISES),
  sets: z.array(importedSetSchema).max(MAX_SETS_PER_WORKOUT),
});
export type ImportedBlock = z.infer<typeof importedBlockSchema>;

const importedWorkoutSchema = workoutSchema
  .pick({ name: true, note: true, startedAt: true, timeZone: true })
  .extend({
    endedAt: timestampSchema,
    blocks: z.array(importedBlockSchema).max(MAX_BLOCKS_PER_WORKOUT),
  })
  .refine(({ startedAt, endedAt }) => endedAt >= startedAt, 'endedAt must not precede startedAt')
  .refine(({ blocks }) => {
    const sets = blocks.flatMap((block) => block.sets);
    return sets.length <= MAX_SETS_PER_WORKOUT && sets.some((set) => set.done !== false);
  }, `must have a done set and at most ${MAX_SETS_PER_WORKOUT} sets`);
export type ImportedWorkout = z.infer<typeof importedWorkoutSchema>;

/** The id of an existing exercise, or a custom exercise that is created unless its name exists. */
const importedExerciseSchema = z.union([exerciseIdSchema, customExerciseDraftSchema]);
export type ImportedExercise = z.infer<typeof importedExerciseSchema>;

export const importHeaderSchema = z.object({ fileName: nameSchema, source: historySourceSchema });

/** The dates of the weigh-ins that the client adds with an import, and removes when it undoes it. */
const weighInDatesSchema = z.array(localDateSchema).max(MAX_WEIGH_IN_DATES).optional();

const importBatchSchema = importHeaderSchema.extend({
  /** The first list that an import receives is kept. */
  weighInDates: weighInDatesSchema,
  exercises: z.array(importedExerciseSchema).max(MAX_CUSTOM_EXERCISES),
  workouts: z.array(importedWorkoutSchema).min(1).max(MAX_WORKOUTS_PER_BATCH),
});
export type ImportBatch = z.infer<typeof importBatchSchema>;

const importedSettingsSchema = userSchema.pick({
  unit: true,
  restDefaultSec: true,
  rankStandard: true,
});
export type ImportedSettings = z.infer<typeof importedSettingsSchema>;

/** The client applies `imported`, and returns to `previous` when it undoes the import. */
const settingsChangeSchema = z.object({
  previous: importedSettingsSchema,
  imported: importedSettingsSchema,
});

/** What the client adds with a JSON export's workouts. The server removes it with them. */
const importAdditionsSchema = z.object({
  exerciseIds: z.array(idSchema).max(MAX_ADDED_IDS),
  preferenceIds: z.array(exerciseIdSchema).max(MAX_ADDED_IDS),
  entities: z
    .array(z.object({ kind: z.enum(['split', ...PERSONAL_ENTITY_KINDS]), id: idSchema }))
    .max(MAX_ADDED_IDS),
  /** The server leaves out the dates that already have a value. */
  measurements: z
    .array(
      z.object({ metric: metricSchema, dates: z.array(localDateSchema).max(MAX_WEIGH_IN_DATES) }),
    )
    .max(metricSchema.options.length),
  settings: settingsChangeSchema.optional(),
});
export type ImportAdditions = z.infer<typeof importAdditionsSchema>;

const restoredBatchSchema = importHeaderSchema.extend({
  /** The first that an import receives is kept. */
  additions: importAdditionsSchema.optional(),
  workouts: z
    .array(workoutSchema.refine(({ status }) => status === 'finished', 'must be finished'))
    .max(MAX_WORKOUTS_PER_BATCH),
});
export type RestoredBatch = z.infer<typeof restoredBatchSchema>;

const historyImportSchema = importHeaderSchema.extend({
  id: idSchema,
  /** The workouts that the import has added, duplicates excluded. */
  workoutCount: z.number().int(),
  weighInDates: weighInDatesSchema,
  /** The splits, measurements and other items that came with a JSON export. */
  additionCount: z.number().int().optional(),
  settings: settingsChangeSchema.optional(),
  createdAt: timestampSchema,
});
export type HistoryImport = z.infer<typeof historyImportSchema>;

const undoneEntitiesSchema = z.object({ ids: z.array(idSchema), exerciseIds: z.array(idSchema) });
export type UndoneEntities = z.infer<typeof undoneEntitiesSchema>;

const importParamsSchema = z.object({ importId: idSchema });

export const importRoutes = {
  listImports: defineRoute({
    method: 'GET',
    path: '/v1/imports',
    summary: 'List the latest history imports that can be undone',
    response: z.array(historyImportSchema),
  }),
  listUndoneEntities: defineRoute({
    method: 'GET',
    path: '/v1/imports/undone-entities',
    summary: 'List the entities that undone imports deleted, and the exercises that they archived',
    response: undoneEntitiesSchema,
  }),
  importBatch: defineRoute({
    method: 'POST',
    path: '/v1/imports/:importId/batches',
    summary: 'Add workouts to an import, skipping those that the user already has',
    workload: 'bulk',
    params: importParamsSchema,
    body: importBatchSchema,
    response: historyImportSchema,
  }),
  restoreWorkouts: defineRoute({
    method: 'POST',
    path: '/v1/imports/:importId/restored-workouts',
    summary: 'Add the workouts that a database restore removed from an import, under their old ids',
    workload: 'bulk',
    params: importParamsSchema,
    body: restoredBatchSchema,
    response: historyImportSchema,
  }),
  undoImport: defineRoute({
    method: 'DELETE',
    path: '/v1/imports/:importId',
    summary: 'Remove what an import added',
    workload: 'bulk',
    params: importParamsSchema,
    response: emptyResponseSchema,
  }),
};
