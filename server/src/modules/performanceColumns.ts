/** The column of `exercise_performances` that holds a workout's best value of each record type. */
export const PERFORMANCE_COLUMN_BY_RECORD_TYPE = {
  e1rm: 'bestE1rmKg',
  weight: 'bestWeightKg',
  reps: 'bestReps',
} as const;
