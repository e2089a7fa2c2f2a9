import { z } from 'zod';
import {
  idSchema,
  localDateSchema,
  revisionSchema,
  timestampSchema,
  timeZoneSchema,
} from './primitives';
import { splitSnapshotSchema } from './splitSnapshots';

/** A wall-clock time in `timeZone`, which a weekly schedule keeps across DST changes. */
export const scheduleSchema = z.object({
  /** The date of the first occurrence. */
  startDate: localDateSchema,
  localTime: z.string().regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, 'must be a time from 00:00 to 23:59'),
  timeZone: timeZoneSchema,
  isWeekly: z.boolean(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

/** The snapshot of a split that has one day, and that day's name. */
export const plannedDaySchema = splitSnapshotSchema
  .omit({ weeks: true })
  .extend({ days: splitSnapshotSchema.shape.days.length(1) });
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

/** A message about a change to a planned workout, with its state at that time. */
export const plannedWorkoutAttachmentSchema = z.object({
  type: z.literal('plannedWorkout'),
  plannedWorkoutId: idSchema,
  change: z.enum(['proposed', 'edited', 'cancelled', 'dateCancelled', 'dateRestored']),
  name: z.string(),
  location: z.string().nullable(),
  /** Of the occurrence that the change concerns, or else of the next one. */
  startsAt: timestampSchema,
  /** Whether the change concerns a weekly series as a whole. */
  isWeekly: z.boolean(),
});
export type PlannedWorkoutAttachment = z.infer<typeof plannedWorkoutAttachmentSchema>;

/** Sent to the members of the thread. */
export const plannedWorkoutEventSchemas = {
  'planned-workout:update': plannedWorkoutSchema,
  /** It was cancelled, or the user lost access to it. */
  'planned-workout:delete': z.object({ plannedWorkoutId: idSchema }),
};
