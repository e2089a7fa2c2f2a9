import type { WeeklyGoal } from '../models/progress';
import type { Workout } from '../models/workouts';
import { addWeeks } from '../rules/weeks';
import { isCountedWorkout } from '../rules/workoutStats';

const DEFAULT_PERSONAL_GOAL = 3;

export type GoalChange = Pick<WeeklyGoal, 'weekStart' | 'workoutCount' | 'updatedAt'>;

/** Imported workouts count, since a personal goal gives no reward. */
export function countsTowardPersonalGoal(workout: Workout): boolean {
  return workout.importId !== null || isCountedWorkout(workout);
}

/** A goal applies from its week on. The first one also applies to earlier weeks if it is below the default. */
export function createGoalLookup(changes: readonly GoalChange[]): (weekStart: string) => number {
  const latestFirst = [...changes].sort(
    (left, right) =>
      right.weekStart.localeCompare(left.weekStart) || right.updatedAt - left.updatedAt,
  );
  const findGoal = (weekStart = ''): number | undefined =>
    latestFirst.find((change) => change.weekStart <= weekStart)?.workoutCount;
  const initialGoal = Math.min(
    DEFAULT_PERSONAL_GOAL,
    findGoal(latestFirst.at(-1)?.weekStart) ?? Infinity,
  );
  return (weekStart) => findGoal(weekStart) ?? initialGoal;
}

/** Counts the consecutive weeks that met their goal. The current week and an away week can only extend it. */
export function computePersonalStreak(
  workoutCountsByWeek: Readonly<Record<string, number>>,
  changes: readonly GoalChange[],
  currentWeekStart: string,
  awayWeekStarts: readonly string[] = [],
): number {
  const getGoal = createGoalLookup(changes);
  const isMet = (weekStart: string): boolean =>
    (workoutCountsByWeek[weekStart] ?? 0) >= getGoal(weekStart);
  const optionalWeekStarts = [currentWeekStart, ...awayWeekStarts];
  let streakWeeks = 0;
  let weekStart = currentWeekStart;
  while (isMet(weekStart) || optionalWeekStarts.includes(weekStart)) {
    streakWeeks += Number(isMet(weekStart));
    weekStart = addWeeks(weekStart, -1);
  }
  return streakWeeks;
}
