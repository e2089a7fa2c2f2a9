import type { NewAnswer } from '../../models/plannedWorkoutRoutes';
import type { Answer, PlannedWorkout, Schedule } from '../../models/plannedWorkouts';
import {
  getGroupId,
  isCancelled,
  listOccurrences,
  listUpcomingOccurrences,
  type Occurrence,
} from './occurrences';
import { getDateInWeek, isStartable, type TimeRange } from './schedule';

/** A total order: at equal times a date's answer outranks the series', and Out outranks In. */
function compareAnswers(left: Answer, right: Answer): number {
  return (
    left.answeredAt - right.answeredAt ||
    Number(left.date !== null) - Number(right.date !== null) ||
    Number(right.isIn) - Number(left.isIn)
  );
}

/** Fits an answer to `schedule`, which may have been edited since the answer was given. */
export function resolveAnswer(schedule: Schedule, newAnswer: NewAnswer, userId: string): Answer {
  const { date, isIn, answeredAt, isForSingleWorkout } = newAnswer;
  const seriesDate = isForSingleWorkout && schedule.isWeekly ? schedule.startDate : null;
  return {
    userId,
    date: date === null ? seriesDate : getDateInWeek(schedule, date),
    isIn,
    answeredAt,
  };
}

/** Keeps the later answer per user and date, in any arrival order. Returns `answers` itself if that is the stored one. */
export function mergeAnswer(answers: Answer[], answer: Answer): Answer[] {
  const stored = answers.find(
    ({ userId, date }) => userId === answer.userId && date === answer.date,
  );
  if (stored && compareAnswers(stored, answer) >= 0) return answers;
  return [...answers.filter((other) => other !== stored), answer];
}

/** Returns the answer that applies on `date`, or for `null` the user's answer for the series. */
export function findAnswer(
  { answers }: Pick<PlannedWorkout, 'answers'>,
  userId: string,
  date: string | null,
): Answer | undefined {
  return answers
    .filter((answer) => answer.userId === userId && (answer.date === null || answer.date === date))
    .sort(compareAnswers)
    .at(-1);
}

/** Returns the answer of each user who gave one, earliest first. */
export function listOccurrenceAnswers({
  plannedWorkout,
  date,
}: Omit<Occurrence, 'startsAt'>): Answer[] {
  const userIds = new Set(plannedWorkout.answers.map(({ userId }) => userId));
  return [...userIds]
    .flatMap((userId) => findAnswer(plannedWorkout, userId, date) ?? [])
    .sort(compareAnswers);
}

export function isAttending({ plannedWorkout, date }: Occurrence, userId: string): boolean {
  return findAnswer(plannedWorkout, userId, date)?.isIn ?? false;
}

/**
 * Counts, by user id, the occurrences in `range` that the user is in for, and their workout in
 * progress. Simultaneous occurrences count once, and so does one that was started early.
 */
export function countPlannedWorkouts(
  plannedWorkouts: readonly PlannedWorkout[],
  range: TimeRange,
  activeGroupIdsByUserId: Readonly<Record<string, string>>,
): Record<string, number> {
  const occurrences = listOccurrences(plannedWorkouts, range);
  const startTimesByUserId = new Map<string, Set<number>>();
  for (const [userId, groupId] of Object.entries(activeGroupIdsByUserId)) {
    const startedOccurrence = occurrences.find((occurrence) => getGroupId(occurrence) === groupId);
    startTimesByUserId.set(userId, new Set([startedOccurrence?.startsAt ?? -Infinity]));
  }
  for (const occurrence of occurrences) {
    for (const { userId } of listOccurrenceAnswers(occurrence).filter(({ isIn }) => isIn)) {
      const startTimes = startTimesByUserId.get(userId) ?? new Set();
      startTimesByUserId.set(userId, startTimes.add(occurrence.startsAt));
    }
  }
  return Object.fromEntries([...startTimesByUserId].map(([userId, { size }]) => [userId, size]));
}

/** Returns the latest of `occurrences` that the user is in for and can start, or else the first. */
export function selectFeaturedOccurrence(
  occurrences: readonly Occurrence[],
  userId: string,
  now: number,
): Occurrence | undefined {
  const isDue = (occurrence: Occurrence): boolean =>
    isStartable(occurrence, now) && isAttending(occurrence, userId);
  return occurrences.findLast(isDue) ?? occurrences[0];
}

/** Returns the upcoming occurrences that the user is in for, earliest first. */
export function listAttendedOccurrences(
  plannedWorkouts: readonly PlannedWorkout[],
  userId: string,
  now: number,
): Occurrence[] {
  return plannedWorkouts
    .flatMap((plannedWorkout) => listUpcomingOccurrences(plannedWorkout, now))
    .filter((occurrence) => !isCancelled(occurrence) && isAttending(occurrence, userId))
    .sort((left, right) => left.startsAt - right.startsAt);
}
