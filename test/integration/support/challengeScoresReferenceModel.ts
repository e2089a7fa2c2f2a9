import type { ChallengeInput } from '@rackmates/core/models/challenges';
import type { Workout } from '@rackmates/core/models/workouts';

// The scoring rules as the app states them to users, with no code from core or the server.

const QUARTER_HOUR_MS = 900_000;
export const DAY_MS = 86_400_000;

export interface ScoringTerms extends ChallengeInput {
  /** The creation of a crew challenge or the acceptance of a 1v1; `Infinity` until then. */
  openedAt: number;
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function formatDate(time: number, timeZone: string): string {
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone }));
  }
  return formattersByTimeZone.get(timeZone)!.format(time);
}

/** Finds midnight by stepping through time, so that it shares no arithmetic with the server. */
export function findMidnight(date: string, timeZone: string, edge: 'start' | 'end'): number {
  const isBefore = (localDate: string): boolean =>
    edge === 'start' ? localDate < date : localDate <= date;
  let time = Date.parse(date) - DAY_MS;
  while (isBefore(formatDate(time, timeZone))) time += QUARTER_HOUR_MS;
  return time;
}

/** Scores are compared as they are displayed. */
export const roundScore = (score: number): number => Math.round(score * 10) / 10;

const listSets = ({ blocks }: Workout) => blocks.flatMap(({ sets }) => sets);
const getDate = ({ startedAt, timeZone }: Workout): string => formatDate(startedAt, timeZone);

/** Sets ticked before the start or the acceptance form the baseline, and later ones score. */
function computeLiftGain(
  { startDate, openedAt, scoring }: ScoringTerms,
  workouts: Workout[],
): number {
  const startTimesByTimeZone = new Map(
    [...new Set(workouts.map(({ timeZone }) => timeZone))].map((timeZone) => [
      timeZone,
      Math.max(openedAt, findMidnight(startDate, timeZone, 'start')),
    ]),
  );
  const lifts = workouts.flatMap((workout) =>
    listSets(workout).map(({ weightKg, reps, completedAt }) => {
      // The sets of a workout that was moved to another time stay inside it.
      const tickedAt = Math.min(Math.max(completedAt!, workout.startedAt), workout.endedAt!);
      const elapsedMs = tickedAt - startTimesByTimeZone.get(workout.timeZone)!;
      return { workout, elapsedMs, e1rmKg: (weightKg * (30 + reps)) / 30 };
    }),
  );
  const earlierLifts = lifts.filter(({ elapsedMs }) => elapsedMs < 0 && elapsedMs >= -90 * DAY_MS);
  const laterLifts = lifts.filter(({ elapsedMs }) => elapsedMs >= 0);
  const firstWorkoutLifts = laterLifts.filter(({ workout }) => workout === laterLifts[0]!.workout);
  const getBest = (list: typeof lifts): number => Math.max(0, ...list.map(({ e1rmKg }) => e1rmKg));
  const baseline = getBest(earlierLifts.length > 0 ? earlierLifts : firstWorkoutLifts);
  const gainKg = Math.max(0, getBest(laterLifts) - baseline);
  if (scoring !== 'percent' || gainKg === 0) return roundScore(gainKg);
  // An exact half, such as 6.25%, rounds up whatever the floating-point error.
  return Math.floor((1000 * gainKg) / baseline + 0.5 + 1e-7) / 10;
}

/** A workout belongs to the date on which it started where it was logged. */
export function computeScore(terms: ScoringTerms, participantWorkouts: Workout[]): number {
  const workouts = participantWorkouts
    .filter((workout) => getDate(workout) <= terms.endDate)
    .sort((left, right) => left.startedAt - right.startedAt);
  if (terms.type === 'lift_gain') return computeLiftGain(terms, workouts);
  return workouts.filter(
    (workout) =>
      getDate(workout) >= terms.startDate &&
      listSets(workout).length >= 3 &&
      workout.endedAt! - workout.startedAt >= 600_000,
  ).length;
}
