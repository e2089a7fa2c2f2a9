import type { Exercise, ExerciseLookup } from '@rackmates/core/models/exercises';
import type { User } from '@rackmates/core/models/users';
import type { Workout } from '@rackmates/core/models/workouts';
import { DAY_MS } from '@rackmates/core/rules/calendar';

/** An older workout or bodyweight entry gets no new post. */
export const MAX_NEW_POST_AGE_MS = 7 * DAY_MS;

/** The acting user and their crews, all locked by the current transaction. */
export interface LockedUser {
  user: User;
  crewIds: string[];
}

/** The locked crews, and the crew programmes whose board a change to the user's workouts can alter. */
export interface HistoryScope {
  crewIds: string[];
  crewProgrammeIds: string[];
}

/** A workout that was finished, edited or deleted. Its row and exercise performances are written. */
export interface WorkoutChange extends LockedUser, HistoryScope {
  workoutId: string;
  /** The finished workout before the change; `null` on Finish. */
  previous: Workout | null;
  /** The finished workout after the change; `null` on deletion. */
  current: Workout | null;
  /** Resolves the exercises of `previous` and `current`. */
  getExercise: ExerciseLookup;
  /** The server finished the workout after inactivity, so no Card Editor follows. */
  isAutoFinished: boolean;
  /** The user deleted the workout. `current` then holds only the done sets that they had not seen. */
  isDeletion?: boolean;
}

/** The part of a user's finished workouts that was written or removed. */
export interface HistoryExtent {
  exerciseIds: string[];
  /** The earliest start of those workouts. */
  since: number;
  /** The workouts that were written. */
  workouts: Workout[];
  workoutCountDelta: number;
}

/** Finished workouts changed. Their rows and exercise performances are written. */
export interface HistoryChange extends LockedUser, HistoryScope, HistoryExtent {
  /** Resolves `exerciseIds`. */
  getExercise: ExerciseLookup;
}

/** A custom exercise has a new name. Its owner and their crews are locked. */
export interface ExerciseRename {
  userId: string;
  exercise: Exercise;
}

/** A membership row was inserted or deleted. The crew still exists and is locked. */
export interface MembershipChange {
  type: 'joined' | 'left';
  crewId: string;
  userId: string;
}

/**
 * The rest of a module's reaction to a change, after its first reads. Modules prepare together, to
 * share round trips, and complete in turn, because two that post at once would take the same sequence number.
 */
export type PreparedChange = () => Promise<void>;
