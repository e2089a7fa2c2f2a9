import { plannedWorkoutRoutes } from '@rackmates/core/models/plannedWorkoutRoutes';
import { plannedWorkoutSchema, type PlannedWorkout } from '@rackmates/core/models/plannedWorkouts';
import { mergeAnswer, resolveAnswer } from '@rackmates/core/rules/plannedWorkouts/attendance';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { getServices } from '../../services/appServices';
import type { QueuedAnswer } from '../../services/planned-workouts/answerQueue';
import { selectLatestRevision } from '../../utils/revisions';
import { createAccountStore } from '../account/accountStore';
import { getBlockedUserIds } from '../safety/blockedUsersStore';
import { defineWorkingSetQuery } from '../sync/workingSetQuery';

export interface PlannedWorkoutList {
  plannedWorkouts: PlannedWorkout[];
}

/** The server's state. */
export const plannedWorkoutsQuery = defineWorkingSetQuery<PlannedWorkoutList>({
  storageKey: 'plannedWorkouts',
  getSchema: () => z.object({ plannedWorkouts: z.array(plannedWorkoutSchema) }),
  emptyData: { plannedWorkouts: [] },
  selectFromBootstrap: ({ plannedWorkouts = [] }) => ({ plannedWorkouts }),
  fetchData: () => getServices().apiClient.callRoute(plannedWorkoutRoutes.listPlannedWorkouts),
});

export const useQueuedAnswersStore = createAccountStore<{ answers: QueuedAnswer[] }>({
  answers: [],
});

/** What the user sees: the server's state with their queued answers, and without blocked users' proposals. */
export const usePlannedWorkoutsStore = createAccountStore<PlannedWorkoutList>({
  plannedWorkouts: [],
});

export const getPlannedWorkouts = (): PlannedWorkout[] =>
  usePlannedWorkoutsStore.getState().plannedWorkouts;
export const usePlannedWorkouts = (): PlannedWorkout[] =>
  usePlannedWorkoutsStore(getPlannedWorkouts);

export function findPlannedWorkout(
  plannedWorkoutId: string | undefined,
): PlannedWorkout | undefined {
  return getPlannedWorkouts().find(({ id }) => id === plannedWorkoutId);
}

export function usePlannedWorkout(
  plannedWorkoutId: string | undefined,
): PlannedWorkout | undefined {
  return usePlannedWorkoutsStore(() => findPlannedWorkout(plannedWorkoutId));
}

function applyQueuedAnswers(plannedWorkout: PlannedWorkout, userId: string): PlannedWorkout {
  const answers = useQueuedAnswersStore
    .getState()
    .answers.filter(({ plannedWorkoutId }) => plannedWorkoutId === plannedWorkout.id)
    .map((answer) => resolveAnswer(plannedWorkout.schedule, answer, userId))
    .reduce(mergeAnswer, plannedWorkout.answers);
  return answers === plannedWorkout.answers ? plannedWorkout : { ...plannedWorkout, answers };
}

export function refreshVisibleWorkouts(userId: string): void {
  const plannedWorkouts = plannedWorkoutsQuery
    .getData()
    .plannedWorkouts.filter(({ proposerId }) => !getBlockedUserIds().has(proposerId))
    .map((plannedWorkout) => applyQueuedAnswers(plannedWorkout, userId));
  if (!shallow(plannedWorkouts, getPlannedWorkouts()))
    usePlannedWorkoutsStore.setState({ plannedWorkouts });
}

/** Adds nothing, so that a late response cannot revive a cancelled workout. */
export function replacePlannedWorkout(
  { plannedWorkouts }: PlannedWorkoutList,
  received: PlannedWorkout,
): PlannedWorkoutList {
  return {
    plannedWorkouts: plannedWorkouts.map((stored) =>
      stored.id === received.id ? selectLatestRevision(stored, received) : stored,
    ),
  };
}

export function upsertPlannedWorkout(
  list: PlannedWorkoutList,
  received: PlannedWorkout,
): PlannedWorkoutList {
  return list.plannedWorkouts.some(({ id }) => id === received.id)
    ? replacePlannedWorkout(list, received)
    : { plannedWorkouts: [...list.plannedWorkouts, received] };
}

export function removePlannedWorkout(
  { plannedWorkouts }: PlannedWorkoutList,
  plannedWorkoutId: string,
): PlannedWorkoutList {
  return { plannedWorkouts: plannedWorkouts.filter(({ id }) => id !== plannedWorkoutId) };
}
