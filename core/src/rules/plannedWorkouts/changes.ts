import type { CrewMember } from '../../models/crews';
import { ApiError } from '../../models/errors';
import { MAX_PLANNING_DAYS } from '../../models/limits';
import type { Proposal } from '../../models/plannedWorkoutRoutes';
import type { Answer, PlannedWorkout, Schedule } from '../../models/plannedWorkouts';
import { addDays, getLocalDate, MINUTE_MS } from '../calendar';
import { mergeAnswer } from './attendance';
import { listUpcomingOccurrences } from './occurrences';
import { getDateInWeek, getStartTime, WEEK_MS } from './schedule';

/** Allows for a form that was filled in shortly before its time. */
const MAX_PAST_START_MS = 5 * MINUTE_MS;

/** A weekly series may have begun in the past week, so that moving today's to an earlier hour is valid. */
export function findScheduleError(schedule: Schedule, now: number): 'past' | 'distant' | null {
  const minStartsAt = now - (schedule.isWeekly ? WEEK_MS : MAX_PAST_START_MS);
  if (getStartTime(schedule, schedule.startDate) < minStartsAt) return 'past';
  const maxDate = addDays(getLocalDate(now, schedule.timeZone), MAX_PLANNING_DAYS);
  return schedule.startDate > maxDate ? 'distant' : null;
}

export function assertValidSchedule(schedule: Schedule, now: number): void {
  if (!findScheduleError(schedule, now)) return;
  const { startDate, localTime, timeZone } = schedule;
  throw new ApiError(
    'invalid_input',
    `schedule must start within the next ${MAX_PLANNING_DAYS} days, received ${startDate} ${localTime} in ${timeZone}`,
  );
}

/** `role` is `undefined` in a direct thread. */
export function canManagePlannedWorkout(
  { proposerId }: PlannedWorkout,
  userId: string,
  role: CrewMember['role'] | undefined,
): boolean {
  return userId === proposerId || role === 'owner';
}

export function createPlannedWorkout(
  identity: Pick<PlannedWorkout, 'id' | 'proposerId'>,
  proposal: Proposal,
  now: number,
): PlannedWorkout {
  const answers = [{ userId: identity.proposerId, date: null, isIn: true, answeredAt: now }];
  return { ...identity, ...proposal, cancelledDates: [], answers, revision: 0 };
}

/** Returns the date in `schedule` that replaces `date` of `previous`. */
function moveDate(date: string, previous: Schedule, schedule: Schedule): string {
  return getDateInWeek(schedule, getLocalDate(getStartTime(previous, date), schedule.timeZone));
}

/**
 * Answers and cancellations survive an edit, each in its week. When a single workout becomes weekly,
 * the answers of users other than the editor apply to its first date only, since nobody agreed to more.
 */
export function applyProposal(
  stored: PlannedWorkout,
  { schedule, location, day }: Proposal,
  editorId: string,
  now: number,
): PlannedWorkout {
  const { schedule: previous, answers, cancelledDates } = pruneDates(stored, now);
  function getAnswerDate({ userId, date }: Answer): string | null {
    if (previous.isWeekly) return date && moveDate(date, previous, schedule);
    return schedule.isWeekly && userId !== editorId ? schedule.startDate : null;
  }
  const edited = {
    ...stored,
    schedule,
    location,
    day,
    answers: answers
      .map((answer) => ({ ...answer, date: getAnswerDate(answer) }))
      .reduce(mergeAnswer, []),
    cancelledDates: schedule.isWeekly
      ? cancelledDates.map((date) => moveDate(date, previous, schedule))
      : [],
  };
  return pruneDates(edited, now);
}

export function listUpcomingDates(plannedWorkout: PlannedWorkout, now: number): string[] {
  return listUpcomingOccurrences(plannedWorkout, now).map(({ date }) => date);
}

/** Drops the answers and cancellations of dates that are past or no longer scheduled. */
export function pruneDates(plannedWorkout: PlannedWorkout, now: number): PlannedWorkout {
  const dates = listUpcomingDates(plannedWorkout, now);
  return {
    ...plannedWorkout,
    cancelledDates: dates.filter((date) => plannedWorkout.cancelledDates.includes(date)),
    answers: plannedWorkout.answers.filter(({ date }) => date === null || dates.includes(date)),
  };
}
