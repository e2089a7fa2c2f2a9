import {
  createTombstone,
  isTombstone,
  tombstoneSchema,
  trainingRoutes,
  type Tombstone,
} from '@rackmates/core/models/training';
import { workoutSchema, type Workout } from '@rackmates/core/models/workouts';
import { extractWorkoutDelta, mergeWorkouts } from '@rackmates/core/rules/workoutMerge';
import { z } from 'zod';
import type { ApiClient } from '../apiClient';
import type { ReplicaKind } from '../outbox/replica';
import type { EntityReference } from '../outbox/types';
import { ignoreNotFound } from '../requestErrors';
import { getExerciseReference } from './entityKinds';

const WORKOUT_KIND = 'workout';

/** An idle workout, unchanged, on which the server has yet to decide. */
const autoFinishRequestSchema = workoutSchema
  .pick({ id: true, revision: true })
  .extend({ idleWorkout: workoutSchema });
type AutoFinishRequest = z.infer<typeof autoFinishRequestSchema>;

export type WorkoutEntity = Workout | AutoFinishRequest | Tombstone;

export function getWorkoutReference(workoutId: string): EntityReference {
  return { kind: WORKOUT_KIND, id: workoutId };
}

export function isAutoFinishRequest(entity: WorkoutEntity): entity is AutoFinishRequest {
  return 'idleWorkout' in entity;
}

function unwrapWorkout(entity: WorkoutEntity | undefined): Workout | null {
  if (!entity || isTombstone(entity)) return null;
  return isAutoFinishRequest(entity) ? entity.idleWorkout : entity;
}

/** Returns the workout as it was last saved, or `null` once it is deleted or discarded. */
export function getSavedWorkout(entity: WorkoutEntity | undefined): Workout | null {
  const workout = unwrapWorkout(entity);
  return workout?.status === 'discarded' ? null : workout;
}

/** Resolves the server's new copy, or `null` when `serverCopy` is no longer the one that it holds. */
async function sendDelta(
  { request }: ApiClient,
  workout: Workout,
  serverCopy: Workout,
): Promise<Workout | null> {
  const delta = extractWorkoutDelta(serverCopy, workout);
  const response = await request(trainingRoutes.saveWorkoutDelta, {
    params: { workoutId: workout.id },
    body: delta,
  }).catch(ignoreNotFound);
  const revision = response?.revision;
  return revision ? { ...mergeWorkouts(serverCopy, delta), revision } : null;
}

async function sendWorkout(
  apiClient: ApiClient,
  workout: Workout,
  serverCopy: Workout | null,
): Promise<Workout> {
  const isTick = workout.status === 'active' && serverCopy?.status === 'active';
  const merged = isTick ? await sendDelta(apiClient, workout, serverCopy) : null;
  const params = { workoutId: workout.id };
  return merged ?? apiClient.request(trainingRoutes.saveWorkout, { params, body: workout });
}

export function createWorkoutKind(apiClient: ApiClient): ReplicaKind<WorkoutEntity> {
  const { request } = apiClient;
  return {
    name: WORKOUT_KIND,
    queue: 'training',
    schema: z.union([workoutSchema, autoFinishRequestSchema, tombstoneSchema]),
    describeEntity(entity) {
      const workout = getSavedWorkout(entity);
      return workout ? `Workout: ${workout.name}` : 'Deleted workout';
    },
    listDependencies: (entity) => unwrapWorkout(entity)?.blocks.map(getExerciseReference) ?? [],
    sendEntity(entity, serverCopy) {
      const params = { workoutId: entity.id };
      if (isTombstone(entity)) return request(trainingRoutes.deleteWorkout, { params });
      return isAutoFinishRequest(entity)
        ? request(trainingRoutes.autoFinishWorkout, { params, body: entity.idleWorkout })
        : sendWorkout(apiClient, entity, getSavedWorkout(serverCopy));
    },
    shareStructure(entity, serverCopy) {
      const [localWorkout, serverWorkout] = [entity, serverCopy].map(getSavedWorkout);
      if (!serverWorkout) return createTombstone(serverCopy);
      if (!localWorkout) return serverWorkout;
      // The server's copy includes every local change, so the merge differs in identity only.
      return { ...serverWorkout, blocks: mergeWorkouts(localWorkout, serverWorkout).blocks };
    },
  };
}
