import { z } from 'zod';
import { exerciseIdSchema } from './exercises';
import {
  MAX_BLOCKS_PER_WORKOUT,
  MAX_LOAD_PERCENT,
  MAX_ORDER,
  MAX_PROGRESSION_STAGES,
  MAX_REPS,
  MAX_SET_DISTANCE_M,
  MAX_SET_DURATION_SEC,
  MAX_SETS_PER_WORKOUT,
  MAX_TOMBSTONES_PER_WORKOUT,
  MAX_WEIGHT_KG,
  MERGED_WORKOUT_LIMIT_FACTOR,
  MIN_LOAD_PERCENT,
} from './limits';
import {
  createIntegerSchema,
  createNumberSchema,
  idSchema,
  nameSchema,
  noteSchema,
  revisionSchema,
  timestampSchema,
  timeZoneSchema,
} from './primitives';
import { cycleSchema, optionalReasonSchema } from './progression';
import { rackSharingSchema } from './rackSharing';
import { withFallback } from './tolerantParsing';

export const weightKgSchema = createNumberSchema(0, MAX_WEIGHT_KG);
export const repsSchema = createIntegerSchema(0, MAX_REPS);
export const setDurationSchema = createIntegerSchema(0, MAX_SET_DURATION_SEC);
export const setDistanceSchema = createNumberSchema(0, MAX_SET_DISTANCE_M);
/** Adjacent blocks with the same number form a superset. */
export const supersetGroupSchema = createIntegerSchema(0, 10_000);

/** The sort key among siblings; ties are broken by id. */
const orderSchema = createIntegerSchema(0, MAX_ORDER);

export const setTypeSchema = withFallback(
  z.enum(['normal', 'warmup', 'dropSet', 'failure']),
  'normal',
);
export type SetType = z.infer<typeof setTypeSchema>;

/** What was lifted in one set. */
export const setValuesSchema = z.object({
  /** Per hand for dumbbells, the added load for bodyweight, the assistance for assisted exercises. */
  weightKg: weightKgSchema,
  reps: repsSchema,
  durationSec: setDurationSchema.nullable(),
  /** In metres. An update clears it with `null`, and leaves it unchanged by omitting it. */
  distanceM: setDistanceSchema.nullish(),
});
export type SetValues = z.infer<typeof setValuesSchema>;

const rpeSchema = createNumberSchema(1, 10);
const percentSchema = createNumberSchema(MIN_LOAD_PERCENT, MAX_LOAD_PERCENT);

const setLoadSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('fixed'), weightKg: weightKgSchema }),
  z.object({ type: z.literal('trainingMax'), percent: percentSchema }),
  /** Of the heaviest working set of the item that is not itself such a percentage. */
  z.object({ type: z.literal('topSet'), percent: percentSchema }),
]);
export type SetLoad = z.infer<typeof setLoadSchema>;

/** What the plan asks of one set. */
export const setTargetSchema = z.object({
  /** The minimum; 0 for a time or a distance. */
  reps: repsSchema,
  maxReps: repsSchema.nullish(),
  durationSec: setDurationSchema.nullish(),
  maxDurationSec: setDurationSchema.nullish(),
  distanceM: setDistanceSchema.nullish(),
  /** As many reps as possible. */
  isAmrap: z.boolean().optional(),
  /** Its reps are looked up in the table of a `trainingMaxReps` rule. */
  isTestSet: z.boolean().optional(),
  rpe: rpeSchema.nullish(),
  /** Without a load, the weight follows from the log. */
  load: withFallback(setLoadSchema.nullish(), null),
  /** The weight that `load` came to when the workout started. */
  weightKg: weightKgSchema.optional(),
});
export type SetTarget = z.infer<typeof setTargetSchema>;

/** The split item that a block was started from, and what it asked for then. */
export const blockPlanSchema = z.object({
  itemId: idSchema,
  /** The planned working sets. Deleting a row does not lower it. */
  setCount: createIntegerSchema(0, MAX_SETS_PER_WORKOUT),
  weekId: idSchema.optional(),
  cycle: cycleSchema,
  stageIndex: createIntegerSchema(0, MAX_PROGRESSION_STAGES - 1).optional(),
  trainingMaxKg: weightKgSchema.optional(),
  /** Present when `trainingMaxKg` is that of another exercise. */
  trainingMaxExerciseId: exerciseIdSchema.optional(),
  reason: optionalReasonSchema,
});
export type BlockPlan = z.infer<typeof blockPlanSchema>;

export const setEntrySchema = setValuesSchema.extend({
  id: idSchema,
  order: orderSchema,
  type: setTypeSchema,
  rpe: rpeSchema.nullable(),
  target: setTargetSchema.nullish(),
  done: z.boolean(),
  /** How often the set was unticked; absent means 0. */
  untickCount: createIntegerSchema(1, 1_000_000).optional(),
  /** Identifies the tick of a done set where its other fields do not; see `getTickId`. */
  tickId: idSchema.optional(),
  completedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});
export type SetEntry = z.infer<typeof setEntrySchema>;

/** When each field of a workout or block last changed; see `rules/fieldTimes.ts`. */
export const fieldTimesSchema = z
  .object({
    name: timestampSchema,
    note: timestampSchema,
    status: timestampSchema,
    order: timestampSchema,
    exerciseId: timestampSchema,
    supersetGroup: timestampSchema,
    rack: timestampSchema,
    others: timestampSchema,
  })
  .partial();

export const workoutBlockSchema = z.object({
  id: idSchema,
  order: orderSchema,
  exerciseId: exerciseIdSchema,
  note: noteSchema,
  supersetGroup: supersetGroupSchema.nullable(),
  plan: blockPlanSchema.nullish(),
  /** Covers the block's own fields; each set has its own. */
  updatedAt: timestampSchema,
  fieldTimes: fieldTimesSchema.optional(),
  sets: z.array(setEntrySchema).max(MERGED_WORKOUT_LIMIT_FACTOR * MAX_SETS_PER_WORKOUT),
});
export type WorkoutBlock = z.infer<typeof workoutBlockSchema>;

const workoutStatusSchema = z.enum(['active', 'finished', 'discarded']);
export type WorkoutStatus = z.infer<typeof workoutStatusSchema>;

/** `blocks` and their `sets` are sorted by `order`. Duration and volume are derived. */
export const workoutSchema = z.object({
  id: idSchema,
  name: nameSchema,
  note: noteSchema,
  status: workoutStatusSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** The time of the latest change made while the workout was active. */
  lastActivityAt: timestampSchema,
  timeZone: timeZoneSchema,
  splitDayId: idSchema.nullable(),
  sourceCardId: idSchema.nullable(),
  /** The group that this one joined: the id of its first workout, or `getOccurrenceGroupId`. */
  joinedWorkoutId: idSchema.nullable(),
  /** Absent until the lifter first shares a rack. An update that omits it leaves it unchanged. */
  rack: rackSharingSchema.optional(),
  /** Set by the server only. */
  importId: idSchema.nullable(),
  /** Covers the workout's own fields; each block and set has its own. */
  updatedAt: timestampSchema,
  fieldTimes: fieldTimesSchema.optional(),
  blocks: z.array(workoutBlockSchema).max(MERGED_WORKOUT_LIMIT_FACTOR * MAX_BLOCKS_PER_WORKOUT),
  /** Tombstones of blocks, sets and ticks. Undo restores an entry under a new id. */
  deletedIds: z.array(idSchema).max(MERGED_WORKOUT_LIMIT_FACTOR * MAX_TOMBSTONES_PER_WORKOUT),
  revision: revisionSchema,
});
export type Workout = z.infer<typeof workoutSchema>;
