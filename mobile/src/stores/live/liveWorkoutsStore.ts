import { liveWorkoutRoutes, type LiveWorkout } from '@rackmates/core/models/liveWorkouts';
import { getServices } from '../../services/appServices';
import { createAccountStore } from '../account/accountStore';
import { applyCheer } from './cheersStore';

export interface LiveWorkoutsState {
  /** Ended and inactive workouts stay, so that a partner's last sets remain under the exercises. */
  workoutsByUserId: Readonly<Record<string, LiveWorkout>>;
  /** An update or a response can arrive after the end of its workout. */
  endedWorkoutIds: readonly string[];
}

const MAX_ENDED_WORKOUT_IDS = 200;

export const useLiveWorkoutsStore = createAccountStore<LiveWorkoutsState>({
  workoutsByUserId: {},
  endedWorkoutIds: [],
});

/** Of one workout the higher revision applies, and of one user's two the later activity. */
export function applyLiveWorkout(workout: LiveWorkout): void {
  const { workoutsByUserId, endedWorkoutIds } = useLiveWorkoutsStore.getState();
  if (endedWorkoutIds.includes(workout.id)) return;
  const storedWorkout = workoutsByUserId[workout.userId];
  if (storedWorkout && !endedWorkoutIds.includes(storedWorkout.id)) {
    const version = storedWorkout.id === workout.id ? 'revision' : 'lastActivityAt';
    if (workout[version] <= storedWorkout[version]) return;
  }
  useLiveWorkoutsStore.setState({
    workoutsByUserId: { ...workoutsByUserId, [workout.userId]: workout },
  });
}

export function hasLiveWorkoutEnded(workoutId: string): boolean {
  return useLiveWorkoutsStore.getState().endedWorkoutIds.includes(workoutId);
}

export function endLiveWorkout(workoutId: string): void {
  useLiveWorkoutsStore.setState(({ endedWorkoutIds }) => ({
    endedWorkoutIds: [...endedWorkoutIds, workoutId].slice(-MAX_ENDED_WORKOUT_IDS),
  }));
}

/** Replaces the workouts that were held when the request began, and keeps those from later events. */
export async function refreshLiveWorkouts(): Promise<void> {
  const { apiClient, credentials } = getServices();
  const token = credentials.getToken();
  const previous = useLiveWorkoutsStore.getState();
  const { liveWorkouts, cheers } = await apiClient.callRoute(liveWorkoutRoutes.listLiveWorkouts);
  if (token !== credentials.getToken()) return;
  useLiveWorkoutsStore.setState(({ workoutsByUserId, endedWorkoutIds }) => ({
    workoutsByUserId: Object.fromEntries(
      Object.entries(workoutsByUserId).filter(
        ([userId, workout]) =>
          workout !== previous.workoutsByUserId[userId] || endedWorkoutIds.includes(workout.id),
      ),
    ),
    endedWorkoutIds: endedWorkoutIds.filter(
      (workoutId) =>
        !previous.endedWorkoutIds.includes(workoutId) ||
        liveWorkouts.every(({ id }) => id !== workoutId),
    ),
  }));
  liveWorkouts.forEach(applyLiveWorkout);
  cheers?.forEach(applyCheer);
}
