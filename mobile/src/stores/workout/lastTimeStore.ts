import type { PerformedSet } from '@rackmates/core/models/training';
import { findLastPerformance } from '@rackmates/core/rules/lastTime';
import { listLinkedDayIds } from '@rackmates/core/rules/progression/itemSessions';
import { useMemo } from 'react';
import { getHistorySummary, useHistorySummary, type HistorySummary } from '../history/summaryStore';
import { useSplitsStore } from '../splits/splitsStore';

const NO_BLOCKS: PerformedSet[][] = [];

/** Returns last time's done sets, one list for each block of the exercise; empty without history. */
export function getLastTimeBlocks(
  exerciseId: string,
  splitDayId: string | null,
  performances = getHistorySummary().performances,
  splits = useSplitsStore.getState().splits,
): PerformedSet[][] {
  const dayIds = listLinkedDayIds(splits, splitDayId, exerciseId);
  return findLastPerformance(performances, exerciseId, dayIds)?.blocks ?? NO_BLOCKS;
}

export function useLastTimeBlocks(
  exerciseId: string,
  splitDayId: string | null,
  performances: HistorySummary['performances'],
): PerformedSet[][] {
  const splits = useSplitsStore((state) => state.splits);
  return useMemo(
    () => getLastTimeBlocks(exerciseId, splitDayId, performances, splits),
    [exerciseId, splitDayId, performances, splits],
  );
}

/** Returns the latest performances of every exercise that the user has done, in no order. */
export function usePerformances(): HistorySummary['performances'] {
  return useHistorySummary(({ performances }) => performances);
}
