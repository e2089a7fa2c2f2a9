import { z } from 'zod';
import { exerciseIdSchema } from './exercises';
import {
  MAX_DAYS_PER_SPLIT,
  MAX_ITEMS_PER_SPLIT_DAY,
  MAX_REST_SEC,
  MAX_SET_GROUPS_PER_WEEK,
  MAX_SETS_PER_SPLIT_ITEM,
  MAX_TRAINING_MAXES_PER_SPLIT,
  MAX_WEEKS_PER_SPLIT,
} from './limits';
import {
  createIntegerSchema,
  idSchema,
  nameSchema,
  noteSchema,
  revisionSchema,
  timestampSchema,
} from './primitives';
import { cycleSchema, optionalRuleSchema } from './progression';
import { withFallback } from './tolerantParsing';
import {
  repsSchema,
  setDistanceSchema,
  setDurationSchema,
  setTargetSchema,
  supersetGroupSchema,
  weightKgSchema,
} from './workouts';

/** `count` sets with one target. `isAmrap` and `isTestSet` apply to the last of them. */
const setGroupSchema = setTargetSchema.omit({ weightKg: true }).extend({
  /** Unique within the item. */
  id: idSchema,
  count: createIntegerSchema(1, MAX_SETS_PER_SPLIT_ITEM),
  /** Without one, the group applies in every week that has no group of its own. */
  weekId: idSchema.nullish(),
  isWarmup: z.boolean().optional(),
});
export type SetGroup = z.infer<typeof setGroupSchema>;

export const splitItemSchema = z.object({
  id: idSchema,
  exerciseId: exerciseIdSchema,
  sets: createIntegerSchema(1, MAX_SETS_PER_SPLIT_ITEM),
  reps: repsSchema,
  /** The upper bound of a rep range. */
  maxReps: repsSchema.nullable(),
  /** The target of a timed exercise. */
  durationSec: setDurationSchema.nullable(),
  /** The target in metres, in place of reps or a time. */
  distanceM: setDistanceSchema.nullish(),
  supersetGroup: supersetGroupSchema.nullable(),
  /** They take precedence over the simple form above, which `applySetGroups` keeps as their summary. */
  setGroups: z
    .array(setGroupSchema)
    .max((MAX_WEEKS_PER_SPLIT + 1) * MAX_SET_GROUPS_PER_WEEK)
    .optional(),
  skippedWeekIds: z.array(idSchema).max(MAX_WEEKS_PER_SPLIT).optional(),
  note: noteSchema.optional(),
  /** Takes precedence over the exercise's rest time. */
  restSec: createIntegerSchema(0, MAX_REST_SEC).nullish(),
  rule: optionalRuleSchema,
  /** The split's items that have this flag and the same exercise progress as one. */
  sharesProgress: z.boolean().optional(),
  /** The exercise whose training max the percentages refer to, when that is another one. */
  trainingMaxExerciseId: exerciseIdSchema.nullish(),
  /** Personal: the weight of the item's first session. */
  startWeightKg: weightKgSchema.nullish(),
});
export type SplitItem = z.infer<typeof splitItemSchema>;

/** A day's index is its position in `days`. Workouts refer to its id, which reordering does not change. */
const splitDaySchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** ISO weekdays, 1 for Monday. */
  weekdays: z.array(createIntegerSchema(1, 7)).max(7).optional(),
  items: z.array(splitItemSchema).max(MAX_ITEMS_PER_SPLIT_DAY),
});
export type SplitDay = z.infer<typeof splitDaySchema>;

const splitWeekSchema = z.object({ id: idSchema, name: nameSchema });
export type SplitWeek = z.infer<typeof splitWeekSchema>;

/** The part of a split that another lifter can follow, after `extractProgramme`. */
export const programmeSchema = z.object({
  name: nameSchema,
  /** Every week runs through all days. A split without weeks has one unnamed week. */
  weeks: z.array(splitWeekSchema).max(MAX_WEEKS_PER_SPLIT).optional(),
  days: z.array(splitDaySchema).max(MAX_DAYS_PER_SPLIT),
});
export type Programme = z.infer<typeof programmeSchema>;

/** A training max as the user entered it. Workouts that start after `setAt` progress from it. */
const trainingMaxSchema = z.object({
  /** Derived from `exerciseId`, so that two devices edit the same element. */
  id: idSchema,
  exerciseId: exerciseIdSchema,
  weightKg: weightKgSchema,
  setAt: timestampSchema,
});
export type TrainingMax = z.infer<typeof trainingMaxSchema>;

const splitPositionSchema = z.object({
  dayId: idSchema,
  weekId: idSchema.nullable(),
  cycle: cycleSchema,
});
export type SplitPosition = z.infer<typeof splitPositionSchema>;

export const splitSchema = programmeSchema.extend({
  id: idSchema,
  trainingMaxes: z.array(trainingMaxSchema).max(MAX_TRAINING_MAXES_PER_SPLIT).optional(),
  /** Where the user jumped to. It is next until a workout of the split starts after `setAt`. */
  chosenPosition: splitPositionSchema.extend({ setAt: timestampSchema }).nullish(),
  /** The share or crew programme whose snapshot this split is a copy of. */
  sourceId: idSchema.nullish(),
  /** While it is set, crew-mates see a snapshot of the split on its owner's profile. */
  profileSharing: withFallback(z.enum(['withoutNotes', 'withNotes']).nullish(), null),
  /** The split with the latest value is the active one, so that switching is a single write. */
  activatedAt: timestampSchema,
  updatedAt: timestampSchema,
  revision: revisionSchema,
});
export type Split = z.infer<typeof splitSchema>;
