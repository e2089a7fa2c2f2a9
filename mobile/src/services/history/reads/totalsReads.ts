import type { Period } from '@rackmates/core/rules/totals';
import type { HistoryContext } from '../historyWriter';
import { ALL_EXERCISES, type HistoryTables } from '../schema';
import type { DateRange } from './workoutReads';

type PeriodTotals = HistoryTables['totals'];

/** Selects the periods that start within the range and have a workout. */
interface TotalsFilter extends DateRange {
  period: Period;
}

function selectTotals({ database }: HistoryContext, { period, fromDate, toDate }: TotalsFilter) {
  return database
    .selectFrom('totals')
    .selectAll()
    .where('period', '=', period)
    .where((builder) => builder.between('startDate', fromDate, toDate))
    .orderBy('startDate');
}

/** Returns a row per period, for whole workouts or for one exercise. */
export function listTotals(
  context: HistoryContext,
  filter: TotalsFilter & { exerciseId?: string },
): Promise<PeriodTotals[]> {
  return selectTotals(context, filter)
    .where('exerciseId', '=', filter.exerciseId ?? ALL_EXERCISES)
    .execute();
}

/** Returns a row per period and exercise. */
export function listExerciseTotals(
  context: HistoryContext,
  filter: TotalsFilter & { period: Exclude<Period, 'day'> },
): Promise<PeriodTotals[]> {
  return selectTotals(context, filter).where('exerciseId', '<>', ALL_EXERCISES).execute();
}
