import { z } from 'zod';
import { MAX_ITEMS_PER_SPLIT_DAY } from './limits';
import {
  idSchema,
  localDateSchema,
  nameSchema,
  revisionSchema,
  timestampSchema,
  timeZoneSchema,
} from './primitives';
import { templateItemSchema } from './workoutTemplates';

/** A wall-clock time in `timeZone`, which a weekly schedule keeps across DST changes. */
export const scheduleSchema = z.object({
  /** The date of the first occurrence. */
  startDate: localDateSchema,
  localTime: z.string().regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, 'must be a time from 00:00 to 23:59'),
  timeZone: timeZoneSchema,
  isWeekly: z.boolean(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

/** A copy of a split day's exercises and set counts. It has no field for a load or a note. */
export const plannedDaySchema = z.object({
  splitDayId: idSchema,
  name: nameSchema,
  items: z.array(templateItemSchema.omit({ setTypes: true })).max(MAX_ITEMS_PER_SPLIT_DAY),
});
export type PlannedDay = z.infer<typeof plannedDaySchema>;

/** Of a user's answer for the series and their answer for a date, the later one applies on that date. */
export const answerSchema = z.object({
  userId: idSchema,
  /** An occurrence's date in the schedule's time zone, or `null` for every occurrence. */
  date: localDateSchema.nullable(),
  isIn: z.boolean(),
  answeredAt: timestampSchema,
});
export type Answer = z.infer<typeof answerSchema>;

export const plannedWorkoutSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  proposerId: idSchema,
  schedule: scheduleSchema,
  location: z.string().nullable(),
  day: plannedDaySchema.nullable(),
  cancelledDates: z.array(localDateSchema),
  answers: z.array(answerSchema),
  revision: revisionSchema,
});
export type PlannedWorkout = z.infer<typeof plannedWorkoutSchema>;
