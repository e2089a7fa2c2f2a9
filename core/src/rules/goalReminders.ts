import type { GoalSchedule, WeekStatus } from '../models/weeks';
import type { Workout } from '../models/workouts';
import { isMemberExcused } from './awayWeeks';
import { addDays, convertFromLocalTime, getWeekStart, HOUR_MS } from './calendar';
import { addWeeks, advanceGoalSchedule, countWeekWorkouts, DAYS_PER_WEEK } from './weeks';

const REMINDER_LOCAL_HOUR = 9;
/** The next week is included because the app may not be opened before its reminder is due. */
export const REMINDER_WEEK_COUNT = 2;

export interface GoalReminder {
  triggerAt: number;
  /** The workouts still needed, which equal the days left at `triggerAt`. */
  remainingCount: number;
}

interface ReminderInput {
  /** One per crew. */
  schedules: readonly (GoalSchedule & Pick<WeekStatus, 'awayPeriods'>)[];
  awayWeekStarts?: string[];
  workouts: readonly Workout[];
  now: number;
  timeZone: string;
}

function listWeekReminders(input: ReminderInput, weekStart: string): GoalReminder[] {
  const workoutCount = countWeekWorkouts(input.workouts, weekStart);
  const goals = input.schedules
    .filter((schedule) => !isMemberExcused(schedule, input, weekStart))
    .map((schedule) => advanceGoalSchedule(schedule, weekStart).weeklyGoal);
  return Array.from(new Set(goals), (weeklyGoal) => weeklyGoal - workoutCount)
    .filter((remainingCount) => remainingCount >= 1 && remainingCount <= DAYS_PER_WEEK)
    .map((remainingCount) => {
      const date = addDays(weekStart, DAYS_PER_WEEK - remainingCount);
      const localTime = Date.parse(date) + REMINDER_LOCAL_HOUR * HOUR_MS;
      return { triggerAt: convertFromLocalTime(localTime, input.timeZone), remainingCount };
    });
}

/** Returns the future mornings on which, with no further workout, a goal needs one every day. */
export function listGoalReminders(input: ReminderInput): GoalReminder[] {
  const weekStart = getWeekStart(input.now, input.timeZone);
  return Array.from({ length: REMINDER_WEEK_COUNT }, (_, index) => addWeeks(weekStart, index))
    .flatMap((reminderWeekStart) => listWeekReminders(input, reminderWeekStart))
    .filter(({ triggerAt }) => triggerAt > input.now);
}
