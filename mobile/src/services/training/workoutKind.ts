import { idSchema } from '@rackmates/core/models/primitives';
import { tombstoneSchema, trainingRoutes } from '@rackmates/core/models/training';
import { createTombstone, isTombstone } from '@rackmates/core/rules/tombstones';
import { workoutSchema, type Workout } from '@rackmates/core/models/workouts';
import { listTicks } from '@rackmates/core/rules/ticks';
import {
  extractWorkoutDelta,
  mergeWorkouts,
  shareBlocks,
} from '@rackmates/core/rules/workoutMerge';
import { findSet } from '@rackmates/core/rules/workoutProgress';
import { z } from 'zod';
import type { ApiClient } from '../apiClient';
import { HISTORY_RECOVERY } from '../outbox/recovery';
import type { ReplicaKind } from '../outbox/replica';
import type { EntityReference } from '../outbox/types';
import { ignoreNotFound } from '../requestErrors';
import { getExerciseReference } from './entityKinds';

const WORKOUT_KIND = 'workout';

/** An idle workout, unchanged, on which the server has yet to decide. */
const createAutoFinishRequestSchema = () =>
  workoutSchema.pick({ id: true, revision: true }).extend({ idleWorkout: workoutSchema });
type AutoFinishRequest = z.infer<ReturnType<typeof createAutoFinishRequestSchema>>;

/** A queued deletion names what the device had seen, so that the server spares any other tick. */
const createDeletionSchema = () =>
  tombstoneSchema.extend({ deletedIds: z.array(idSchema).optional() });
type Deletion = z.infer<ReturnType<typeof createDeletionSchema>>;

export type WorkoutEntity = Workout | AutoFinishRequest | Deletion;

export function getWorkoutReference(workoutId: string): EntityReference {
  return { kind: WORKOUT_KIND, id: workoutId };
}

export function isAutoFinishRequest(entity: WorkoutEntity): entity is AutoFinishRequest {
  return 'idleWorkout' in entity;
}

export function unwrapWorkout(entity: WorkoutEntity | undefined): Workout | null {
  if (!entity || isTombstone(entity)) return null;
  return isAutoFinishRequest(entity) ? entity.idleWorkout : entity;
}

/** Returns the workout as it was last saved, or `null` once it is deleted or discarded. */
export function getSavedWorkout(entity: WorkoutEntity | undefined): Workout | null {
  const workout = unwrapWorkout(entity);
  return workout?.status === 'discarded' ? null : workout;
}

/** Resolves the server's new copy, or `null` when the server needs the whole workout. */
async function sendDelta(
  { callRoute }: ApiClient,
  workout: Workout,
  serverCopy: Workout,
): Promise<Workout | null> {
  const delta = extractWorkoutDelta(serverCopy, workout);
  // A conflict is left to the server, which knows from `workout.revision` what this device had seen.
  const hasConflict = listTicks(delta).some(
    ({ block, set }) => findSet(workout, set.id)?.block.id !== block.id,
  );
  if (hasConflict) return null;
  const response = await callRoute(trainingRoutes.saveWorkoutDelta, {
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
  return merged ?? apiClient.callRoute(trainingRoutes.saveWorkout, { params, body: workout });
}

function sendDeletion(
  { callRoute }: ApiClient,
  { id, revision, deletedIds }: Deletion,
): Promise<WorkoutEntity> {
  const params = { workoutId: id };
  return deletedIds
    ? callRoute(trainingRoutes.saveWorkoutDeletion, { params, body: { revision, deletedIds } })
    : callRoute(trainingRoutes.deleteWorkout, {
        params,
        query: { revision: revision || undefined },
      });
}

export function createWorkoutKind(apiClient: ApiClient): ReplicaKind<WorkoutEntity> {
  const { callRoute } = apiClient;
  return {
    name: WORKOUT_KIND,
    queue: 'training',
    getSchema: () =>
      z.union([workoutSchema, createAutoFinishRequestSchema(), createDeletionSchema()]),
    describeEntity(entity) {
      const workout = getSavedWorkout(entity);
      return workout ? `Workout: ${workout.name}` : 'Deleted workout';
    },
    // The history replica keeps them.
    evictsTombstones: true,
    listDependencies(entity) {
      const workout = unwrapWorkout(entity);
      const exercises = workout?.blocks.map(getExerciseReference) ?? [];
      return workout?.importId ? [...exercises, HISTORY_RECOVERY] : exercises;
    },
    sendEntity(entity, serverCopy) {
      const params = { workoutId: entity.id };
      if (isTombstone(entity)) return sendDeletion(apiClient, entity);
      return isAutoFinishRequest(entity)
        ? callRoute(trainingRoutes.autoFinishWorkout, { params, body: entity.idleWorkout })
        : sendWorkout(apiClient, entity, getSavedWorkout(serverCopy));
    },
    shareStructure(entity, serverCopy) {
      const [localWorkout, serverWorkout] = [entity, serverCopy].map(getSavedWorkout);
      if (!serverWorkout) return createTombstone(serverCopy);
      if (!localWorkout) return serverWorkout;
      return { ...serverWorkout, blocks: shareBlocks(localWorkout.blocks, serverWorkout.blocks) };
    },
  };
}
