import {
  newAnswerSchema,
  plannedWorkoutRoutes,
  type NewAnswer,
} from '@rackmates/core/models/plannedWorkoutRoutes';
import type { PlannedWorkout } from '@rackmates/core/models/plannedWorkouts';
import { idSchema } from '@rackmates/core/models/primitives';
import { deriveId } from '@rackmates/core/rules/ticks';
import type { ApiClient } from '../apiClient';
import type { Outbox } from '../outbox/outbox';
import { ignoreNotFound } from '../requestErrors';

export type QueuedAnswer = NewAnswer & { plannedWorkoutId: string };

export interface AnswerQueue {
  /** Replaces a queued answer for the same date. */
  queueAnswer: (answer: QueuedAnswer) => void;
}

interface AnswerQueueDependencies {
  outbox: Outbox;
  apiClient: Pick<ApiClient, 'callRoute'>;
  onAcknowledged: (plannedWorkout: PlannedWorkout) => void;
  onQueueChange: (answers: QueuedAnswer[]) => void;
}

export function createAnswerQueue(dependencies: AnswerQueueDependencies): AnswerQueue {
  const { outbox, apiClient, onAcknowledged, onQueueChange } = dependencies;
  const collection = outbox.registerKind({
    name: 'plannedWorkoutAnswer',
    queue: 'training',
    getSchema: () => newAnswerSchema.extend({ id: idSchema, plannedWorkoutId: idSchema }),
    describeEntity: ({ isIn }) => `Planned workout: ${isIn ? 'In' : 'Out'}`,
    sendEntity: ({ plannedWorkoutId, date, isIn, answeredAt, isForSingleWorkout }) =>
      apiClient
        .callRoute(plannedWorkoutRoutes.answerPlannedWorkout, {
          params: { plannedWorkoutId },
          body: { date, isIn, answeredAt, isForSingleWorkout },
        })
        // The occurrence has passed or was cancelled, so there is nothing left to answer.
        .catch(ignoreNotFound),
    onAcknowledged: (plannedWorkout) => plannedWorkout && onAcknowledged(plannedWorkout),
  });
  collection.observeRecords((records) =>
    onQueueChange(
      Object.values(records).flatMap(({ entity, sync }) =>
        sync.status === 'failed' ? [] : entity,
      ),
    ),
  );
  return {
    queueAnswer: (answer) =>
      collection.saveEntity({
        ...answer,
        id: deriveId(answer.plannedWorkoutId, answer.date),
      }),
  };
}
