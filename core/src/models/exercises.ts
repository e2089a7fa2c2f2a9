import { z } from 'zod';
import { MAX_PINNED_NOTE_LENGTH, MAX_REST_SEC } from './limits';
import {
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  noteSchema,
  revisionSchema,
  timestampSchema,
} from './primitives';
import { withFallback } from './tolerantParsing';

/** A catalogue slug such as `bench-press`, or the UUID of a custom exercise. */
export const exerciseIdSchema = z
  .string()
  .regex(/^[a-z0-9-]{1,64}$/, 'must be a catalogue id or a UUID');

export const mainLiftSchema = z.enum(['squat', 'bench', 'deadlift', 'overheadPress']);
export type MainLift = z.infer<typeof mainLiftSchema>;

export const barTypeSchema = withFallback(
  z.enum(['barbell', 'dumbbell', 'machine', 'body']),
  'machine',
);
export type BarType = z.infer<typeof barTypeSchema>;

/** `rules/tracking.ts` describes what each type records. */
export const trackingTypeSchema = withFallback(
  z.enum(['weighted', 'bodyweight', 'assisted', 'timed', 'distance', 'weightedDistance']),
  'weighted',
);
export type TrackingType = z.infer<typeof trackingTypeSchema>;

export const muscleGroupSchema = withFallback(
  z.enum([
    'chest',
    'back',
    'shoulders',
    'biceps',
    'triceps',
    'forearms',
    'core',
    'quads',
    'hamstrings',
    'glutes',
    'calves',
    'fullBody',
    'cardio',
    'other',
  ]),
  'other',
);
export type MuscleGroup = z.infer<typeof muscleGroupSchema>;

/** Finer than `MuscleGroup`, which only files an exercise in the picker. */
export const muscleSchema = z.enum([
  'chest',
  'back',
  'traps',
  'lowerBack',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'abs',
  'obliques',
  'quads',
  'hamstrings',
  'glutes',
  'adductors',
  'calves',
  'shins',
  'neck',
]);
export type Muscle = z.infer<typeof muscleSchema>;

export const muscleListSchema = z.array(muscleSchema).max(muscleSchema.options.length);

export const pinnedNoteSchema = createTextSchema(0, MAX_PINNED_NOTE_LENGTH);

/** The fields that catalogue and custom exercises share. */
export const exerciseSchema = z.object({
  id: exerciseIdSchema,
  name: nameSchema,
  isMain: z.boolean(),
  barType: barTypeSchema,
  trackingType: trackingTypeSchema,
  muscleGroup: muscleGroupSchema,
});
export type Exercise = z.infer<typeof exerciseSchema>;

/** Resolves an id that a stored workout or split refers to. */
export type ExerciseLookup = (exerciseId: string) => Exercise;

/** Only the owner sees these. An omitted field keeps its stored value, and `null` clears it. */
const customExerciseGuideSchema = z.object({
  /** Without any, the exercise counts for the muscles of its `muscleGroup`. */
  primaryMuscles: muscleListSchema.nullish(),
  secondaryMuscles: muscleListSchema.nullish(),
  note: noteSchema.nullish(),
});
export type CustomExerciseGuide = z.infer<typeof customExerciseGuideSchema>;

/** Workouts keep referring to a custom exercise, so it is archived instead of deleted. */
export const customExerciseSchema = exerciseSchema.extend({
  id: idSchema,
  isMain: z.literal(false),
  ...customExerciseGuideSchema.shape,
  isArchived: z.boolean(),
  updatedAt: timestampSchema,
  revision: revisionSchema,
});
export type CustomExercise = z.infer<typeof customExerciseSchema>;

/** The fields of a custom exercise that its owner chooses. */
export const customExerciseDraftSchema = exerciseSchema.omit({ id: true, isMain: true });
export type CustomExerciseDraft = z.infer<typeof customExerciseDraftSchema>;

/** One user's settings for the exercise `id`; `null` selects the default. */
export const exercisePreferenceSchema = z.object({
  id: exerciseIdSchema,
  restSec: createIntegerSchema(0, MAX_REST_SEC).nullable(),
  weightStepKg: createNumberSchema(0.01, 100).nullable(),
  barWeightKg: createNumberSchema(0, 100).nullable(),
  /** The step and the bar while the user's unit is lb. An omitted one keeps its stored value. */
  weightStepLb: createNumberSchema(0.01, 225).optional(),
  barWeightLb: createNumberSchema(0, 225).optional(),
  /** Shown in every workout. An omitted one keeps its stored value, and `null` clears it. */
  pinnedNote: pinnedNoteSchema.nullish(),
  updatedAt: timestampSchema,
  revision: revisionSchema,
});
export type ExercisePreference = z.infer<typeof exercisePreferenceSchema>;
