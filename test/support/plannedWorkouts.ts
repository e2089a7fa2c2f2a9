import {
  plannedWorkoutRoutes,
  type NewAnswer,
  type Proposal,
} from '@rackmates/core/models/plannedWorkoutRoutes';
import type { PlannedWorkout } from '@rackmates/core/models/plannedWorkouts';
import { randomUUID } from 'node:crypto';
import { buildSchedule } from '../factories/plannedWorkouts';
import { TEST_START_TIME } from '../factories/time';
import type { TestUser } from './testUser';

/** Proposes a workout, or edits the one that `id` names. */
export function savePlannedWorkout(
  user: TestUser,
  {
    id = randomUUID(),
    threadId,
    schedule = buildSchedule(),
    location = null,
    day = null,
  }: Partial<Proposal> & { id?: string; threadId: string },
): Promise<PlannedWorkout> {
  return user.callRoute(plannedWorkoutRoutes.savePlannedWorkout, {
    params: { plannedWorkoutId: id },
    body: { threadId, schedule, location, day },
  });
}

export function answerPlannedWorkout(
  user: TestUser,
  plannedWorkoutId: string,
  overrides: Partial<NewAnswer> = {},
): Promise<PlannedWorkout> {
  return user.callRoute(plannedWorkoutRoutes.answerPlannedWorkout, {
    params: { plannedWorkoutId },
    body: { date: null, isIn: true, answeredAt: TEST_START_TIME, ...overrides },
  });
}

export async function cancelPlannedWorkout(
  user: TestUser,
  plannedWorkoutId: string,
): Promise<void> {
  await user.callRoute(plannedWorkoutRoutes.cancelPlannedWorkout, { params: { plannedWorkoutId } });
}

export async function listPlannedWorkouts(user: TestUser): Promise<PlannedWorkout[]> {
  return (await user.callRoute(plannedWorkoutRoutes.listPlannedWorkouts)).plannedWorkouts;
}
