import type { RackLifter } from '@rackmates/core/models/racks';
import type { RackEquipment } from '@rackmates/core/models/rackSharing';
import type { Workout } from '@rackmates/core/models/workouts';
import { getWorkoutGroupId } from '@rackmates/core/rules/liveWorkouts';
import { listRackLifters } from '@rackmates/core/rules/rack/rackEditing';
import { findRackEquipment } from '@rackmates/core/rules/rack/rackLoading';
import {
  listRackMembers,
  listRackQueue,
  type QueuedLifter,
} from '@rackmates/core/rules/rack/rackQueue';
import { LIVE_STATUS_INTERVAL_MS } from '../../hooks/live/useLiveWorkouts';
import { useNow } from '../../hooks/time/useNow';
import { useDeferredStore } from '../../hooks/ui/useDeferredStore';
import { useCurrentUserId } from '../../stores/account/authStore';
import { findPublicUser, useCrews } from '../../stores/crews/crewsStore';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { useRackPartners } from '../../stores/rack/rackStore';
import type { EditorState, WorkoutEditor } from '../../stores/workout/editor';
import { FORMER_MEMBER_NAME } from '../../utils/userNames';

export interface Rack {
  /** The viewer's. */
  workout: Workout;
  lifters: readonly RackLifter[];
  members: RackLifter[];
  isMember: boolean;
  queue: QueuedLifter[];
  equipment: RackEquipment | undefined;
  /** Returns "you" for the viewer. */
  getName: (lifter: RackLifter) => string;
}

const selectWorkout = ({ workout }: EditorState): Workout => workout;

/** Follows the viewer's own edits in a transition, so that a tick is painted first. */
export function useRack(editor: WorkoutEditor): Rack {
  const workout = useDeferredStore(editor, selectWorkout);
  const userId = useCurrentUserId();
  const partners = useRackPartners(getWorkoutGroupId(workout));
  const now = useNow(LIVE_STATUS_INTERVAL_MS);
  const crews = useCrews();
  const lifters = listRackLifters(workout, { userId, partners, getExercise });
  const members = listRackMembers(lifters, now);
  return {
    workout,
    lifters,
    members,
    isMember: members.some(({ workoutId }) => workoutId === workout.id),
    queue: listRackQueue(lifters, now),
    equipment: findRackEquipment(lifters),
    getName: (lifter) =>
      lifter.userId === userId
        ? 'you'
        : (findPublicUser(crews, lifter.userId)?.displayName ?? FORMER_MEMBER_NAME),
  };
}
