import type { PerformedSet } from '@rackmates/core/models/training';
import { findLastPerformance } from '@rackmates/core/rules/lastTime';
import { getHistorySummary, useHistorySummary, type HistorySummary } from '../history/summaryStore';

const NO_BLOCKS: PerformedSet[][] = [];

/** Returns last time's done sets, one list for each block of the exercise; empty without history. */
export function getLastTimeBlocks(exerciseId: string, splitDayId: string | null): PerformedSet[][] {
  const { performances } = getHistorySummary();
  return findLastPerformance(performances, exerciseId, splitDayId)?.blocks ?? NO_BLOCKS;
}

export function useLastTimeBlocks(exerciseId: string, splitDayId: string | null): PerformedSet[][] {
  return useHistorySummary(() => getLastTimeBlocks(exerciseId, splitDayId));
}

/** Returns the latest performances of every exercise that the user has done, in no order. */
export function usePerformances(): HistorySummary['performances'] {
  return useHistorySummary(({ performances }) => performances);
}
