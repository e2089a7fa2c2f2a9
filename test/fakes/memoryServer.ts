import type { RouteDefinition, RouteInput, RouteResponse } from '@rackmates/core/models/api';
import { ApiError } from '@rackmates/core/models/errors';
import {
  trainingRoutes,
  type HistorySnapshot,
  type TrainingEvents,
  type WorkoutDeletion,
} from '@rackmates/core/models/training';
import { createTombstone } from '@rackmates/core/rules/tombstones';
import type { Workout } from '@rackmates/core/models/workouts';
import { listPerformances } from '@rackmates/core/rules/lastTime';
import { assertWorkoutTimestamps } from '@rackmates/core/rules/trainingValidation';
import {
  applyAutoFinish,
  applyClientCopy,
  applyClientDelta,
  assignRevision,
} from '@rackmates/core/rules/workoutReconciliation';
import { applyDeletion, type StoredWorkout } from '@rackmates/core/rules/workoutRemoval';
import type { ApiClient } from '@rackmates/mobile/src/services/apiClient';
import { NetworkError } from '@rackmates/mobile/src/services/networkError';
import type { SocketClient } from '@rackmates/mobile/src/services/socketClient';
import { createEmitter } from '@rackmates/mobile/src/utils/emitter';

/** One device's connection. A test changes the fields to inject faults. */
interface MemoryConnection {
  apiClient: ApiClient;
  socketClient: Pick<SocketClient, 'onServerEvent'>;
  isOnline: boolean;
  /** Runs after the server has committed. Reject to lose the response, or stay pending to delay it. */
  interceptResponse: () => Promise<void>;
  /** The requests that reached the server. */
  requests: { route: RouteDefinition; body: unknown }[];
}

const cloneJson = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

/** An in-memory training server that honours client ids, with the real merge rules. */
export function createMemoryServer(getNow: () => number) {
  const workoutsById = new Map<string, StoredWorkout>();
  const handlersByRoute = new Map<RouteDefinition, (input: never) => unknown>();
  const events = createEmitter<[keyof TrainingEvents, unknown]>();
  let revision = 0;

  function addRoute<Route extends RouteDefinition>(
    route: Route,
    handleRequest: (input: RouteInput<Route>) => RouteResponse<Route>,
  ): void {
    handlersByRoute.set(route, handleRequest);
  }

  function storeWorkout(updated: StoredWorkout): Workout {
    const stored = workoutsById.get(updated.workout.id);
    if (updated === stored) return updated.workout;
    const written = assignRevision(stored, updated, ++revision);
    const { workout } = written;
    workoutsById.set(workout.id, written);
    if (workout.status === 'discarded') events.emit(['workout:delete', createTombstone(workout)]);
    else events.emit(['workout:update', { id: workout.id, revision }]);
    if (workout.status !== 'active') events.emit(['history:update', { revision }]);
    return workout;
  }

  function mergeCopy({ params, body }: RouteInput<typeof trainingRoutes.saveWorkout>) {
    const copy = { ...body, id: params.workoutId };
    assertWorkoutTimestamps(copy, getNow());
    return applyClientCopy(workoutsById.get(copy.id), copy);
  }

  function deleteWorkout(workoutId: string, deletion: WorkoutDeletion) {
    const workout = storeWorkout(applyDeletion(workoutsById.get(workoutId), workoutId, deletion));
    return workout.status === 'discarded' ? createTombstone(workout) : workout;
  }

  function listWorkouts(): Workout[] {
    const workouts = [...workoutsById.values()].map(({ workout }) => workout);
    return workouts.filter(({ status }) => status !== 'discarded');
  }

  function getHistorySnapshot(): HistorySnapshot {
    const workouts = listWorkouts();
    return cloneJson({ revision, workouts, performances: workouts.flatMap(listPerformances) });
  }

  addRoute(trainingRoutes.getHistorySnapshot, getHistorySnapshot);
  addRoute(trainingRoutes.getWorkout, ({ params }) => {
    const workout = listWorkouts().find(({ id }) => id === params.workoutId);
    if (!workout) throw new ApiError('not_found', `workoutId ${params.workoutId} does not exist`);
    return workout;
  });
  addRoute(trainingRoutes.saveWorkout, (input) => storeWorkout(mergeCopy(input)));
  addRoute(trainingRoutes.saveWorkoutDelta, ({ params: { workoutId }, body }) => {
    const stored = workoutsById.get(workoutId);
    const merged = stored && applyClientDelta(stored, { ...body, id: workoutId });
    return { revision: merged ? storeWorkout(merged).revision : null };
  });
  addRoute(trainingRoutes.autoFinishWorkout, (input) =>
    storeWorkout(applyAutoFinish(mergeCopy(input), getNow())),
  );
  addRoute(trainingRoutes.deleteWorkout, ({ params, query }) =>
    deleteWorkout(params.workoutId, query),
  );
  addRoute(trainingRoutes.saveWorkoutDeletion, ({ params, body }) =>
    deleteWorkout(params.workoutId, body),
  );
  addRoute(trainingRoutes.saveCustomExercise, ({ params, body }) => ({
    ...body,
    id: params.exerciseId,
    revision: ++revision,
  }));

  function createConnection(): MemoryConnection {
    async function callRoute(route: RouteDefinition, input: { body?: unknown } = {}) {
      const handleRequest = handlersByRoute.get(route);
      if (!connection.isOnline || !handleRequest)
        throw new NetworkError(`${route.path} is unreachable`);
      connection.requests.push({ route, body: input.body });
      const response = cloneJson(handleRequest(cloneJson(input) as never));
      await connection.interceptResponse();
      return response;
    }
    const connection: MemoryConnection = {
      isOnline: true,
      interceptResponse: async () => {},
      requests: [],
      apiClient: {
        callRoute: callRoute as ApiClient['callRoute'],
        buildUrl: (path) => path,
        getAuthHeaders: () => ({}),
      },
      socketClient: {
        onServerEvent: (name, listener) =>
          events.subscribe(([eventName, payload]) => {
            if (eventName === name && connection.isOnline) listener(payload as never);
          }),
      },
    };
    return connection;
  }

  return { createConnection, listWorkouts, getHistorySnapshot };
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;
