import type { PersonalRecord, Rank } from '@rackmates/core/models/records';
import { computeRanks, listRankUps } from '@rackmates/core/rules/ranks';
import { computeRecordProgression, isCurrentRecord } from '@rackmates/core/rules/records';
import { useMemo } from 'react';
import { useCurrentUser } from '../../stores/account/authStore';
import { useHistorySummary, useStoredRecordsStore } from '../../stores/history/summaryStore';
import { getWorkoutPrs } from '../../stores/records/recordsStore';
import { getWorkout } from '../../stores/workout/workoutsStore';

export function useCurrentRecords(): PersonalRecord[] {
  const candidates = useHistorySummary(({ recordCandidates }) => recordCandidates);
  return useMemo(() => computeRecordProgression(candidates).filter(isCurrentRecord), [candidates]);
}

export function useOwnRanks(): Rank[] {
  const records = useCurrentRecords();
  const { bodyweightKg, rankStandard } = useCurrentUser();
  return useMemo(
    () => computeRanks(records, bodyweightKg, rankStandard),
    [records, bodyweightKg, rankStandard],
  );
}

export function useWorkoutCount(): number {
  return useStoredRecordsStore(({ workoutCount }) => workoutCount);
}

export interface WorkoutAchievements {
  prs: PersonalRecord[];
  rankUps: Rank[];
}

/** `workoutId` is a finished workout that the device holds. */
export function useWorkoutAchievements(workoutId: string): WorkoutAchievements {
  const { bodyweightKg, rankStandard } = useCurrentUser();
  const candidates = useHistorySummary(({ recordCandidates }) => recordCandidates);
  const prs = useHistorySummary(() => {
    const workout = getWorkout(workoutId);
    return workout && getWorkoutPrs(workout);
  });
  return useMemo(() => {
    const otherCandidates = candidates.filter((candidate) => candidate.workoutId !== workoutId);
    const rankUps = listRankUps(
      computeRanks(otherCandidates, bodyweightKg, rankStandard),
      computeRanks(candidates, bodyweightKg, rankStandard),
    );
    return { prs: prs ?? [], rankUps };
  }, [bodyweightKg, candidates, prs, rankStandard, workoutId]);
}
