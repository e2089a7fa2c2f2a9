import { z } from 'zod';
import { unitSchema } from './primitives';

/** What a column of a history file can hold. */
export const columnRoleSchema = z.enum([
  'startedAt',
  'exerciseName',
  'weight',
  'reps',
  'setCount',
  'setOrder',
  'setType',
  'isWarmup',
  'weightUnit',
  'equipment',
  'setDuration',
  'distance',
  'distanceUnit',
  'rpe',
  'rir',
  'note',
  'done',
  'workoutName',
  'workoutNote',
  'startTime',
  'endedAt',
  'workoutDuration',
  'bodyweight',
  'supersetGroup',
  'muscleGroup',
  'completedAt',
  'workoutKey',
  'blockNumber',
  'timeZone',
  'catalogId',
  'trackingType',
]);
export type ColumnRole = z.infer<typeof columnRoleSchema>;

export const historyOptionsSchema = z.object({
  /** The zone of times for which the file states none. */
  timeZone: z.string(),
  /** Rows with a later time are skipped. */
  maxTimestamp: z.number().optional(),
  /** The unit of weights for which the file states none. */
  defaultUnit: unitSchema.optional(),
  /** Decides dates such as 01/02/2024. */
  dateOrder: z.enum(['dayFirst', 'monthFirst']).optional(),
  /** Decides numbers such as 1.234. */
  decimalSeparator: z.enum(['.', ',']).optional(),
  /** The role of each column, in place of the detected one. `null` leaves the column out. */
  columnRoles: z.array(columnRoleSchema.nullable()).optional(),
});
export type HistoryOptions = z.infer<typeof historyOptionsSchema>;
export type DateOrder = NonNullable<HistoryOptions['dateOrder']>;
export type DecimalSeparator = NonNullable<HistoryOptions['decimalSeparator']>;
