import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import type { Cheer } from '@rackmates/core/models/cheers';
import type { ExerciseLookup } from '@rackmates/core/models/exercises';
import type { LiveWorkout } from '@rackmates/core/models/liveWorkouts';
import type { RackLifter } from '@rackmates/core/models/racks';
import type { Workout } from '@rackmates/core/models/workouts';
import type { WorkoutTemplate } from '@rackmates/core/models/workoutTemplates';
import { HOUR_MS } from '@rackmates/core/rules/calendar';
import {
  createJoinTemplate,
  createLiveWorkout,
  isWorkoutLive,
} from '@rackmates/core/rules/liveWorkouts';
import { createRackLifter } from '@rackmates/core/rules/rack/rackLifters';
import { listExerciseIds, type WorkoutBlocks } from '@rackmates/core/rules/workoutStats';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { EmitEvent } from '../../infrastructure/realtime/realtime';
import { createNotFoundError } from '../errors';
import type { MembershipsService } from '../memberships/service';
import type { UsersService } from '../users/service';
import { getCheer, listRecentCheers, upsertCheer } from './cheerRepository';
import { listRackWorkouts } from './rackRepository';
import * as repository from './repository';

/** How long after a lifter's last activity the plates that they left on the bar can be read. */
const RACK_RETENTION_MS = 3 * HOUR_MS;

interface SavedWorkout {
  userId: string;
  crewMateIds: readonly string[];
  workout: Workout;
  getExercise: ExerciseLookup;
}

export interface LiveWorkoutsService {
  /** Notifies crew-mates of a write to a workout that is or was active. It runs no query. */
  publishWorkout: (emitEvent: EmitEvent, savedWorkout: SavedWorkout) => void;
  getLiveStatus: (viewerId: string) => Promise<{ liveWorkouts: LiveWorkout[]; cheers: Cheer[] }>;
  /** Rejects with `not_found` unless `workoutId` is the live workout of an unblocked crew-mate. */
  getJoinTemplate: (viewerId: string, workoutId: string) => Promise<WorkoutTemplate>;
  /** Rejects as `getJoinTemplate`. A repeat within `CHEER_INTERVAL_MS` returns the previous cheer. */
  cheerWorkout: (senderId: string, workoutId: string) => Promise<Cheer>;
  listRackLifters: (viewerId: string, groupId: string) => Promise<RackLifter[]>;
  /** Ends the live workout of each for the other, with the event of a Finish, which reveals no block. */
  applyUserBlock: (transaction: Transaction, userId: string, otherId: string) => Promise<void>;
}

interface LiveWorkoutsDependencies extends Pick<
  Infrastructure,
  'clock' | 'database' | 'runTransaction'
> {
  memberships: Pick<MembershipsService, 'isSelfOrCrewMate' | 'listUnblockedCrewMateIds'>;
  users: Pick<UsersService, 'lockUser'>;
}

export function createLiveWorkoutsService({
  clock,
  database,
  memberships,
  runTransaction,
  users,
}: LiveWorkoutsDependencies): LiveWorkoutsService {
  async function getVisibleWorkout(
    source: Database,
    viewerId: string,
    workoutId: string,
  ): Promise<repository.LiveWorkoutRow> {
    const crewMateIds = await memberships.listUnblockedCrewMateIds(source, viewerId);
    const workouts = await repository.listLiveWorkouts(source, crewMateIds, clock.now());
    const workout = workouts.find(({ id }) => id === workoutId);
    if (!workout) throw createNotFoundError('workoutId', workoutId);
    return workout;
  }

  /** Resolves the exercises of several owners with one query. */
  async function loadExerciseLookup(workouts: readonly WorkoutBlocks[]): Promise<ExerciseLookup> {
    const customExerciseIds = listExerciseIds(workouts).filter(
      (exerciseId) => !findCatalogExercise(exerciseId),
    );
    const customExercises = await repository.listCustomExercises(database, customExerciseIds);
    return (exerciseId) => {
      const exercise =
        findCatalogExercise(exerciseId) ?? customExercises.find(({ id }) => id === exerciseId);
      if (!exercise) throw createNotFoundError('exerciseId', exerciseId);
      return exercise;
    };
  }

  return {
    publishWorkout(emitEvent, { userId, crewMateIds, workout, getExercise }) {
      if (crewMateIds.length === 0) return;
      if (workout.status !== 'active') {
        emitEvent(crewMateIds, 'live:end', { workoutId: workout.id, userId });
      } else if (isWorkoutLive(workout, clock.now())) {
        const rackLifter = createRackLifter(userId, workout, getExercise);
        if (rackLifter) emitEvent(crewMateIds, 'rack:update', rackLifter);
        emitEvent(crewMateIds, 'live:update', createLiveWorkout(userId, workout, getExercise));
      }
    },

    async getLiveStatus(viewerId) {
      const crewMateIds = await memberships.listUnblockedCrewMateIds(database, viewerId);
      const workouts = await repository.listLiveWorkouts(database, crewMateIds, clock.now());
      const getExercise = await loadExerciseLookup(workouts);
      const cheers = await listRecentCheers(database, viewerId, clock.now());
      return {
        liveWorkouts: workouts.map((workout) =>
          createLiveWorkout(workout.userId, workout, getExercise),
        ),
        cheers: cheers.filter(({ senderId }) => [viewerId, ...crewMateIds].includes(senderId)),
      };
    },

    async getJoinTemplate(viewerId, workoutId) {
      const workout = await getVisibleWorkout(database, viewerId, workoutId);
      return createJoinTemplate(workout, await loadExerciseLookup([workout]));
    },

    cheerWorkout: (senderId, workoutId) =>
      runTransaction(async (transaction) => {
        const [, { userId }] = await Promise.all([
          users.lockUser(transaction, senderId),
          getVisibleWorkout(transaction.database, senderId, workoutId),
        ]);
        const cheer = { workoutId, senderId, cheeredAt: clock.now() };
        const isStored = await upsertCheer(transaction.database, cheer);
        if (!isStored) return getCheer(transaction.database, cheer);
        transaction.emitEvent([userId, senderId], 'live:cheer', cheer);
        return cheer;
      }),

    async listRackLifters(viewerId, groupId) {
      const crewMateIds = await memberships.listUnblockedCrewMateIds(database, viewerId);
      const since = clock.now() - RACK_RETENTION_MS;
      const workouts = await listRackWorkouts(database, groupId, crewMateIds, since);
      const getExercise = await loadExerciseLookup(workouts);
      return workouts.flatMap(
        (workout) => createRackLifter(workout.userId, workout, getExercise) ?? [],
      );
    },

    async applyUserBlock(transaction, userId, otherId) {
      if (!(await memberships.isSelfOrCrewMate(transaction.database, userId, otherId))) return;
      const userIds = [userId, otherId];
      const workouts = await repository.listLiveWorkouts(
        transaction.database,
        userIds,
        clock.now(),
      );
      for (const workout of workouts) {
        const viewerId = workout.userId === userId ? otherId : userId;
        transaction.emitEvent([viewerId], 'live:end', {
          workoutId: workout.id,
          userId: workout.userId,
        });
      }
    },
  };
}
