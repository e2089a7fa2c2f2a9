import { useShallow } from 'zustand/shallow';
import { useHistorySummary } from '../../stores/history/summaryStore';
import { getNewBests, useEarlierBestsStore } from '../../stores/records/earlierBestsStore';
import { getWorkoutPrs } from '../../stores/records/recordsStore';
import { getWorkout } from '../../stores/workout/workoutsStore';

/** A `pr` is posted to the crew, and a `best` is not. */
export type RecordMark = 'pr' | 'best';

/** Returns the marks by set id. Re-renders the caller only when they change. */
export function useRecordMarks(workoutId: string): ReadonlyMap<string, RecordMark> {
  const earlierBests = useEarlierBestsStore();
  return useHistorySummary(
    useShallow(() => {
      const workout = getWorkout(workoutId);
      const marks = new Map<string, RecordMark>();
      if (!workout) return marks;
      for (const { set } of getNewBests(workout, earlierBests)) marks.set(set.id, 'best');
      for (const { setId } of getWorkoutPrs(workout)) marks.set(setId, 'pr');
      return marks;
    }),
  );
}
