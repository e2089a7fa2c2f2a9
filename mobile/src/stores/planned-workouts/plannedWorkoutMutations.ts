import { plannedWorkoutRoutes, type Proposal } from '@rackmates/core/models/plannedWorkoutRoutes';
import { getNextUpdatedAt } from '@rackmates/core/rules/timestamps';
import { getNow, getServices } from '../../services/appServices';
import { ignoreNotFound } from '../../services/requestErrors';
import { getSession } from '../account/accountSession';
import {
  findPlannedWorkout,
  plannedWorkoutsQuery,
  removePlannedWorkout,
  replacePlannedWorkout,
  upsertPlannedWorkout,
} from './plannedWorkoutsStore';

export async function savePlannedWorkout(plannedWorkoutId: string, body: Proposal): Promise<void> {
  const input = { params: { plannedWorkoutId }, body };
  await plannedWorkoutsQuery.applyMutation(
    getServices().apiClient.callRoute(plannedWorkoutRoutes.savePlannedWorkout, input),
    upsertPlannedWorkout,
  );
}

export async function cancelPlannedWorkout(plannedWorkoutId: string): Promise<void> {
  await plannedWorkoutsQuery.applyMutation(
    getServices()
      .apiClient.callRoute(plannedWorkoutRoutes.cancelPlannedWorkout, {
        params: { plannedWorkoutId },
      })
      .catch(ignoreNotFound),
    (list) => removePlannedWorkout(list, plannedWorkoutId),
  );
}

export async function setDateCancelled(
  plannedWorkoutId: string,
  date: string,
  isCancelled: boolean,
): Promise<void> {
  const route = plannedWorkoutRoutes[isCancelled ? 'cancelOccurrence' : 'restoreOccurrence'];
  await plannedWorkoutsQuery.applyMutation(
    getServices().apiClient.callRoute(route, { params: { plannedWorkoutId, date } }),
    replacePlannedWorkout,
  );
}

/** Shows the answer at once and queues it. A `date` of `null` answers for every occurrence. */
export function saveAnswer(plannedWorkoutId: string, date: string | null, isIn: boolean): void {
  const { userId, plannedWorkoutAnswers } = getSession();
  const plannedWorkout = findPlannedWorkout(plannedWorkoutId);
  if (!plannedWorkout) return;
  const { answers, schedule } = plannedWorkout;
  const ownTimes = answers.flatMap((answer) => (answer.userId === userId ? answer.answeredAt : []));
  const answeredAt = getNextUpdatedAt(Math.max(0, ...ownTimes), getNow());
  plannedWorkoutAnswers.queueAnswer({
    plannedWorkoutId,
    date,
    isIn,
    answeredAt,
    isForSingleWorkout: !schedule.isWeekly,
  });
}
