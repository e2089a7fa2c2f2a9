import { MERGED_WORKOUT_LIMIT_FACTOR } from '@rackmates/core/models/limits';
import type { Workout } from '@rackmates/core/models/workouts';
import { createTombstone } from '@rackmates/core/rules/tombstones';
import { assertWorkoutLimits } from '@rackmates/core/rules/trainingValidation';
import { assignRevision } from '@rackmates/core/rules/workoutReconciliation';
import type { StoredWorkout } from '@rackmates/core/rules/workoutRemoval';
import { listExerciseIds } from '@rackmates/core/rules/workoutStats';
import { awaitInOrder, waitUntilSent } from '../../infrastructure/database/pipeline';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { ExercisesService } from '../exercises/service';
import type { LiveWorkoutsService } from '../live-workouts/service';
import type { MembershipsService } from '../memberships/service';
import type { UsersService } from '../users/service';
import { upsertWorkout } from './preparedRepository';
import { propagateWorkoutChange, type PropagationDependencies } from './propagation';
import { assertWorkoutQuotas } from './quotas';
import * as repository from './repository';
import { buildWorkoutRow } from './rows';

export interface WorkoutWriterDependencies
  extends
    PropagationDependencies,
    Pick<Infrastructure, 'config' | 'database' | 'pool' | 'realtime' | 'runTransaction'> {
  exercises: Pick<ExercisesService, 'loadExerciseLookup'>;
  liveWorkouts: Pick<LiveWorkoutsService, 'publishWorkout'>;
  memberships: Pick<MembershipsService, 'lockHistoryScope' | 'lockUserCrews'>;
  users: Pick<UsersService, 'lockUser'>;
}

type UpdateWorkout = (stored: StoredWorkout | undefined) => StoredWorkout;

interface WriteOptions {
  isDeletion?: boolean;
  /** The device's copy. If it is finished, the crews are locked in the first round trip. */
  copy?: Workout;
}

function findFinishedVersion(workout: Workout | undefined): Workout | null {
  return workout?.status === 'finished' ? workout : null;
}

export function notifyOwner(
  emitEvent: Transaction['emitEvent'],
  userId: string,
  workout: Workout,
): void {
  const { id, status, revision } = workout;
  if (status === 'discarded') emitEvent([userId], 'workout:delete', createTombstone(workout));
  else emitEvent([userId], 'workout:update', { id, revision });
}

/** Stores the result of `updateWorkout` under the user's lock. Crews are locked only if a version of it is finished. */
export function writeWorkout(
  dependencies: WorkoutWriterDependencies,
  userId: string,
  workoutId: string,
  updateWorkout: UpdateWorkout,
  { isDeletion = false, copy }: WriteOptions = {},
): Promise<Workout> {
  const { config, exercises, liveWorkouts, memberships, runTransaction, users } = dependencies;
  return runTransaction(async (transaction) => {
    const { database, emitEvent } = transaction;
    const lockScope = (since: number) => memberships.lockHistoryScope(transaction, userId, since);
    const copyStart = findFinishedVersion(copy)?.startedAt;
    const [user, stored, historyRevision, copyScope] = await Promise.all([
      users.lockUser(transaction, userId),
      repository.lockWorkout(database, userId, workoutId),
      repository.getHistoryRevision(database, userId),
      copyStart === undefined ? null : lockScope(copyStart),
    ]);
    const next = updateWorkout(stored);
    const { workout: updated, isAutoClosed } = next;
    if (next === stored) return updated;
    assertWorkoutLimits(updated, MERGED_WORKOUT_LIMIT_FACTOR);

    const previous = findFinishedVersion(stored?.workout);
    const exerciseIds = listExerciseIds(previous ? [previous, updated] : [updated]);
    const getExercise = await exercises.loadExerciseLookup(database, userId, exerciseIds);
    const current = findFinishedVersion(updated);
    const since = Math.min(previous?.startedAt ?? Infinity, current?.startedAt ?? Infinity);
    const scope =
      previous || current ? (since === copyStart ? copyScope : await lockScope(since)) : null;
    const revision = Math.max(historyRevision, stored?.workout.revision ?? 0) + 1;
    transaction.deferWrite(repository.saveHistoryRevision(database, userId, revision));
    const written = assignRevision(stored, next, revision);
    const { workout } = written;
    const versions = { previous: stored?.workout, current: workout };
    notifyOwner(emitEvent, userId, workout);

    const [recipients] = await awaitInOrder([
      upsertWorkout(database, buildWorkoutRow(userId, written, getExercise)),
      assertWorkoutQuotas(database, userId, versions, config.maxWorkoutStorageBytes),
      // The database stores the workout while the next statements are built.
      scope &&
        waitUntilSent().then(() =>
          propagateWorkoutChange(dependencies, transaction, {
            ...scope,
            user,
            workoutId,
            previous,
            current: current && workout,
            getExercise,
            isAutoFinished: isAutoClosed,
            isDeletion,
          }),
        ),
    ]);
    if (scope) emitEvent([userId], 'history:update', { revision });
    if (workout.status === 'active' || stored?.workout.status === 'active') {
      liveWorkouts.publishWorkout(emitEvent, { ...recipients, userId, workout, getExercise });
    }
    return workout;
  });
}
