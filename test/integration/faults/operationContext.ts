import type { Message } from '@rackmates/core/models/messages';
import type { Tombstone } from '@rackmates/core/models/training';
import { isTombstone } from '@rackmates/core/rules/tombstones';
import type { Workout } from '@rackmates/core/models/workouts';
import type { Replica } from '@rackmates/mobile/src/services/outbox/replica';
import type { Identified } from '@rackmates/mobile/src/services/outbox/types';
import { getSavedWorkout } from '@rackmates/mobile/src/services/training/workoutKind';
import type { SeededRandom } from '../../../dev/seed/seededRandom';
import type { Write } from './referenceModel';
import type { SimulatedApp } from './simulatedApp';

export interface OperationContext {
  app: SimulatedApp;
  random: SeededRandom;
  crewId: string;
  /** A weekly series on Thursdays in January. */
  plannedWorkoutId: string;
  programmeId: string;
  /** The other member of the crew. */
  mateId: string;
  isOwner: boolean;
  getDirectUrl: () => Promise<string>;
  deviceIndex: number;
  /** Rises with each operation, so that the later of two writes is also the newer. */
  now: number;
}

/** Performs a user action and reports its writes; `undefined` when the device has nothing to act on. */
export type Operation = (
  context: OperationContext,
) => Write[] | undefined | Promise<Write[] | undefined>;

export const pickIfAny = <Item>(random: SeededRandom, items: Item[]) =>
  items[random.nextInt(items.length)];
export const listEntities = <Entity extends Identified>(replica: Replica<Entity | Tombstone>) =>
  Object.values(replica.getRecords()).flatMap(({ entity }) => (isTombstone(entity) ? [] : entity));
export const listExercises = (app: SimulatedApp) => listEntities(app.training.customExercises);
export const listSplits = (app: SimulatedApp) => listEntities(app.training.splits);
export const pickExerciseId = ({ app, random }: OperationContext) =>
  random.pickItem(['bench-press', 'barbell-row', ...listExercises(app).map(({ id }) => id)]);

export function pickWorkout({ app, random }: OperationContext, status?: Workout['status']) {
  const workouts = Object.values(app.training.workouts.getRecords())
    .flatMap(({ entity }) => getSavedWorkout(entity) ?? [])
    .sort((left, right) => right.startedAt - left.startedAt);
  // Few candidates, so that two devices often edit the same workout.
  return pickIfAny(
    random,
    workouts.filter((workout) => workout.status === (status ?? workout.status)).slice(0, 3),
  );
}

export function pickMessage({ app, crewId, random }: OperationContext): Message | undefined {
  return pickIfAny(random, app.chat.store.getState().threadsById[crewId]?.messages ?? []);
}
