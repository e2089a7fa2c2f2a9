import { z } from 'zod';
import {
  MAX_CYCLE,
  MAX_DELOAD_PERCENT,
  MAX_FAILURE_LIMIT,
  MAX_INCREMENT,
  MAX_LOAD_PERCENT,
  MAX_PROGRESSION_STAGES,
  MAX_REP_TABLE_ROWS,
  MAX_REPS,
  MAX_SETS_PER_SPLIT_ITEM,
  MAX_WEIGHT_KG,
  MIN_LOAD_PERCENT,
} from './limits';
import { createIntegerSchema, createNumberSchema } from './primitives';
import { withFallback } from './tolerantParsing';

/** One value per unit, since 2.5 kg corresponds to 5 lb of plates and not to 5.51. */
const incrementSchema = z.object({
  kg: createNumberSchema(0, MAX_INCREMENT.kg),
  lb: createNumberSchema(0, MAX_INCREMENT.lb),
});
export type Increment = z.infer<typeof incrementSchema>;

const stageSchema = z.object({
  sets: createIntegerSchema(1, MAX_SETS_PER_SPLIT_ITEM),
  reps: createIntegerSchema(1, MAX_REPS),
  /** The last set is for as many reps as possible. */
  isAmrap: z.boolean(),
});
export type Stage = z.infer<typeof stageSchema>;

const progressionRuleSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('linear'),
    increment: incrementSchema,
    failureLimit: createIntegerSchema(1, MAX_FAILURE_LIMIT),
    deloadPercent: createNumberSchema(0, MAX_DELOAD_PERCENT),
    /** This many reps in the last set double the increment. */
    doubleIncrementReps: createIntegerSchema(1, MAX_REPS).optional(),
  }),
  /** Reps, then weight. The rep range is that of the item's sets. */
  z.object({ type: z.literal('double'), increment: incrementSchema }),
  /** The current stage replaces the item's working sets. */
  z.object({
    type: z.literal('stages'),
    increment: incrementSchema,
    stages: z.array(stageSchema).min(1).max(MAX_PROGRESSION_STAGES),
    resetPercent: createNumberSchema(MIN_LOAD_PERCENT, MAX_LOAD_PERCENT),
  }),
  z.object({ type: z.literal('trainingMaxCycle'), increment: incrementSchema }),
  /** The row with the highest `minReps` that the test set reached applies. */
  z.object({
    type: z.literal('trainingMaxReps'),
    table: z
      .array(z.object({ minReps: createIntegerSchema(1, MAX_REPS), increment: incrementSchema }))
      .min(1)
      .max(MAX_REP_TABLE_ROWS),
  }),
]);
export type ProgressionRule = z.infer<typeof progressionRuleSchema>;
export type RuleOfType<Type extends ProgressionRule['type']> = Extract<
  ProgressionRule,
  { type: Type }
>;

/** Why the app chose a weight. It is shown to the user, and no rule reads it. */
const loadReasonSchema = z.object({
  type: z.enum([
    'bar',
    'estimated',
    'success',
    'rangeCompleted',
    'rangeIncomplete',
    'failure',
    'deload',
    'nextStage',
    'stageReset',
    'increaseOffered',
    'cycleSuccess',
    'cycleFailure',
    'testSet',
  ]),
  /** The change of the weight or the training max; for `increaseOffered`, the change on offer. */
  changeKg: createNumberSchema(-MAX_WEIGHT_KG, MAX_WEIGHT_KG),
  /** The reps that were made, or the failures in a row. */
  count: createIntegerSchema(0, MAX_REPS).optional(),
});
export type LoadReason = z.infer<typeof loadReasonSchema>;

export const optionalRuleSchema = withFallback(progressionRuleSchema.nullish(), null);
export const optionalReasonSchema = withFallback(loadReasonSchema.nullish(), null);

/** Counts the passes through all of a split's weeks, from 1. */
export const cycleSchema = createIntegerSchema(1, MAX_CYCLE);
