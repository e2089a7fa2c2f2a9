import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import type { ExerciseLookup } from '@rackmates/core/models/exercises';
import type { LiveWorkout } from '@rackmates/core/models/liveWorkouts';
import type { Workout } from '@rackmates/core/models/workouts';
import type { WorkoutTemplate } from '@rackmates/core/models/workoutTemplates';
import {
  createJoinTemplate,
  createLiveWorkout,
  isWorkoutLive,
} from '@rackmates/core/rules/liveWorkouts';
import { listExerciseIds } from '@rackmates/core/rules/workoutStats';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { EmitEvent } from '../../infrastructure/realtime/realtime';
import { createNotFoundError } from '../errors';
import type { MembershipsService } from '../memberships/service';
import * as repository from './repository';

interface SavedWorkout {
  userId: string;
  crewMateIds: readonly string[];
  workout: Workout;
  getExercise: ExerciseLookup;
}

export interface LiveWorkoutsService {
  /** Notifies crew-mates of a write to a workout that is or was active. It runs no query. */
  publishWorkout: (emitEvent: EmitEvent, savedWorkout: SavedWorkout) => void;
  listLiveWorkouts: (viewerId: string) => Promise<LiveWorkout[]>;
  /** Rejects with `not_found` unless `workoutId` is the live workout of a crew-mate. */
  getJoinTemplate: (viewerId: string, workoutId: string) => Promise<WorkoutTemplate>;
}

interface LiveWorkoutsDependencies extends Pick<Infrastructure, 'clock' | 'database'> {
  memberships: Pick<MembershipsService, 'listCrewMateIds'>;
}

export function createLiveWorkoutsService({
  clock,
  database,
  memberships,
}: LiveWorkoutsDependencies): LiveWorkoutsService {
  async function listVisibleWorkouts(viewerId: string): Promise<repository.LiveWorkoutRow[]> {
    const crewMateIds = await memberships.listCrewMateIds(database, viewerId);
    return repository.listLiveWorkouts(database, crewMateIds, clock.now());
  }

  /** Resolves the exercises of several owners with one query. */
  async function loadExerciseLookup(
    workouts: readonly repository.LiveWorkoutRow[],
  ): Promise<ExerciseLookup> {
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
        emitEvent(crewMateIds, 'live:update', createLiveWorkout(userId, workout, getExercise));
      }
    },

    async listLiveWorkouts(viewerId) {
      const workouts = await listVisibleWorkouts(viewerId);
      const getExercise = await loadExerciseLookup(workouts);
      return workouts.map((workout) => createLiveWorkout(workout.userId, workout, getExercise));
    },

    async getJoinTemplate(viewerId, workoutId) {
      const workout = (await listVisibleWorkouts(viewerId)).find(({ id }) => id === workoutId);
      if (!workout) throw createNotFoundError('workoutId', workoutId);
      return createJoinTemplate(workout, await loadExerciseLookup([workout]));
    },
  };
}
