import type { PersonalRecord } from '../models/records';
import { groupRecords, isPr } from '../rules/records';
import type { Totals } from '../rules/totals';

export type RecapPeriod = 'month' | 'year';

interface ExerciseTotals extends Totals {
  exerciseId: string;
}

export interface Recap {
  totals: Totals;
  previousTotals: Totals;
  /** One per workout and exercise, as they are posted. */
  prCount: number;
  /** The latest PR of each exercise, from the exercise with the most. */
  headlineRecords: PersonalRecord[];
  /** The e1rm records of the main lifts before and at the end of the period. */
  initialRecords: PersonalRecord[];
  finalRecords: PersonalRecord[];
  /** The logged bodyweights at the same two times; `null` with an empty log. */
  initialBodyweightKg: number | null;
  finalBodyweightKg: number | null;
  favoriteExercise: ExerciseTotals | null;
  /** Most workouts first. */
  partners: { userId: string; workoutCount: number }[];
}

/** A recap's id is `YYYY` or `YYYY-MM`. Returns `null` for other text. */
export function parseRecapId(recapId: string): { period: RecapPeriod; startDate: string } | null {
  if (!/^[12]\d{3}(-(0[1-9]|1[0-2]))?$/.test(recapId)) return null;
  return recapId.includes('-')
    ? { period: 'month', startDate: `${recapId}-01` }
    : { period: 'year', startDate: `${recapId}-01-01` };
}

export function summarizeRecords(
  records: readonly PersonalRecord[],
): Pick<Recap, 'prCount' | 'headlineRecords'> {
  const latestFirst = records
    .filter(isPr)
    .sort((left, right) => right.achievedAt - left.achievedAt);
  const groups = [...groupRecords(latestFirst, ({ exerciseId }) => exerciseId).values()]
    .map(({ headline, records: prs }) => ({
      headline,
      prCount: new Set(prs.map(({ workoutId }) => workoutId)).size,
    }))
    .sort((left, right) => right.prCount - left.prCount);
  return {
    prCount: groups.reduce((sum, { prCount }) => sum + prCount, 0),
    headlineRecords: groups.map(({ headline }) => headline),
  };
}

/** Returns the exercise with the most working sets, and of those the one with the most volume. */
export function findFavoriteExercise(totals: readonly ExerciseTotals[]): ExerciseTotals | null {
  return (
    [...totals].sort(
      (left, right) =>
        right.workingSetCount - left.workingSetCount || right.volumeKg - left.volumeKg,
    )[0] ?? null
  );
}
