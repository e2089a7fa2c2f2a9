import { useMemo } from 'react';
import { getServices } from '../../services/appServices';
import { createAccountStore } from '../account/accountStore';
import {
  createPersonalEntity,
  deletePersonalEntity,
  listPersonalEntities,
  updatePersonalEntity,
  usePersonalEntities,
} from '../sync/personalEntitiesStore';

export type StrengthPeriod =
  { type: 'months'; monthCount: number } | { type: 'since'; startDate: string } | { type: 'all' };

export const useStrengthPeriodStore = createAccountStore<{ period: StrengthPeriod }>({
  period: { type: 'months', monthCount: 3 },
});

/** In the order of pinning. */
export function usePinnedExerciseIds(): string[] {
  const pins = usePersonalEntities('pinnedLift');
  return useMemo(() => {
    const oldestFirst = [...pins].sort((left, right) => left.updatedAt - right.updatedAt);
    return [...new Set(oldestFirst.map(({ exerciseId }) => exerciseId))];
  }, [pins]);
}

/** Throws `limit_exceeded` at `MAX_PINNED_LIFTS`. */
export function setLiftPinned(exerciseId: string, isPinned: boolean): void {
  const pins = listPersonalEntities('pinnedLift').filter((pin) => pin.exerciseId === exerciseId);
  if (!isPinned) for (const { id } of pins) deletePersonalEntity('pinnedLift', id);
  else if (pins.length === 0)
    createPersonalEntity('pinnedLift', getServices().generateId(), { exerciseId });
}

export function setPersonalGoal(weekStart: string, workoutCount: number): void {
  const goals = listPersonalEntities('weeklyGoal').filter((goal) => goal.weekStart >= weekStart);
  for (const { id } of goals) updatePersonalEntity('weeklyGoal', id, { workoutCount });
  if (!goals.some((goal) => goal.weekStart === weekStart))
    createPersonalEntity('weeklyGoal', getServices().generateId(), { weekStart, workoutCount });
}
