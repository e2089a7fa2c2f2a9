import { useMemo } from 'react';
import { usePerformances } from '../../stores/workout/lastTimeStore';

/** Returns the id of every exercise in the user's history, the most recently performed first. */
export function useRecentExerciseIds(): string[] {
  const performances = usePerformances();
  return useMemo(() => {
    const sortedPerformances = [...performances].sort(
      (left, right) => right.startedAt - left.startedAt,
    );
    return [...new Set(sortedPerformances.map(({ exerciseId }) => exerciseId))];
  }, [performances]);
}
