import type { ExerciseLookup } from '../../models/exercises';
import { MAX_TIMESTAMP } from '../../models/primitives';
import type { RackLifter } from '../../models/racks';
import {
  MAX_RACK_QUEUE_ENTRIES,
  MAX_RACK_TURNS,
  type RackEquipment,
  type RackSharing,
  type RackTurn,
} from '../../models/rackSharing';
import type { Workout } from '../../models/workouts';
import { applyChanges } from '../editing/entries';
import { recordActivity } from '../editing/workouts';
import { findLatestDoneIndex, findSet, listRounds } from '../workoutProgress';
import { createRackLifter, createRackSet } from './rackLifters';
import { computeDefaultLoad, computeRackLoading, findRackEquipment } from './rackLoading';
import { getQueuedAt, listRackMembers, listRackQueue } from './rackQueue';

/** What one phone knows of the rack besides its own workout. */
export interface RackContext {
  userId: string;
  partners: readonly RackLifter[];
  getExercise: ExerciseLookup;
  now: number;
}

export function listRackLifters(
  workout: Workout,
  { userId, partners, getExercise }: Omit<RackContext, 'now'>,
): readonly RackLifter[] {
  const ownLifter = createRackLifter(userId, workout, getExercise);
  return ownLifter ? [ownLifter, ...partners] : partners;
}

/**
 * Leaves one unused millisecond, at which an arriving lifter can queue. The limit keeps a partner's
 * time from making this workout invalid.
 */
function getNextRackTime(lifters: readonly RackLifter[], now: number): number {
  const times = lifters.flatMap(({ workoutId, joinedAt, latestTurnAt, equipment }) => [
    joinedAt,
    latestTurnAt,
    equipment.chosenAt,
    getQueuedAt(lifters, workoutId),
  ]);
  return Math.min(MAX_TIMESTAMP, Math.max(now, ...times.map((time) => time + 2)));
}

function saveRack(workout: Workout, rack: RackSharing, now: number): Workout {
  return recordActivity(applyChanges(workout, { rack }, now), now);
}

function addQueueEntry(
  entries: RackSharing['queueEntries'],
  workoutId: string,
  queuedAt: number,
): RackSharing['queueEntries'] {
  const otherEntries = entries.filter((entry) => entry.workoutId !== workoutId);
  return [...otherEntries, { workoutId, queuedAt }].slice(-MAX_RACK_QUEUE_ENTRIES);
}

/** Turns with and without the bar each keep half of the limit, so that the latest loading stays. */
function addTurn(turns: readonly RackTurn[], turn: RackTurn): RackTurn[] {
  const otherTurns = turns.filter(({ setId }) => setId !== turn.setId);
  const evictedTurn = otherTurns
    .filter(({ platesPerSide }) => !platesPerSide === !turn.platesPerSide)
    .at(-MAX_RACK_TURNS / 2);
  return [...otherTurns.filter((other) => other !== evictedTurn), turn].slice(-MAX_RACK_TURNS);
}

/** Returns the workout's latest tick as a turn, if it used the bar. */
function findEarlierTurn(
  workout: Workout,
  equipment: RackEquipment,
  getExercise: ExerciseLookup,
): RackTurn | undefined {
  const locations = listRounds(workout).flat();
  const location = locations[findLatestDoneIndex(locations.map(({ set }) => set))];
  if (!location?.set.completedAt || !createRackSet(location, getExercise).usesBar) return undefined;
  const { id, weightKg, completedAt } = location.set;
  const { platesPerSide } = computeDefaultLoad(weightKg, equipment);
  return { setId: id, takenAt: completedAt, platesPerSide };
}

/**
 * Turns sharing on, with `ownEquipment` unless the rack has some. The lifter queues ahead of whoever
 * lifted last. Until two share the rack, a set that either did just before is taken to be on the bar.
 */
export function joinRack(
  workout: Workout,
  ownEquipment: RackEquipment,
  context: RackContext,
): Workout {
  if (workout.rack?.isSharing) return workout;
  const { now, getExercise } = context;
  const lifters = listRackLifters(workout, context);
  const equipment = findRackEquipment(lifters) ?? ownEquipment;
  const { turns = [], queueEntries = [] } = workout.rack ?? {};
  const isNewRack = !workout.rack && lifters.length < 2;
  const earlierTurn = isNewRack ? findEarlierTurn(workout, equipment, getExercise) : undefined;
  const queuedAt = Math.max(
    0,
    ...lifters.map(({ latestLoading }) => (latestLoading?.takenAt ?? 0) - 1),
  );
  const rack = {
    isSharing: true,
    joinedAt: getNextRackTime(lifters, now),
    equipment,
    turns: earlierTurn ? addTurn(turns, earlierTurn) : turns,
    queueEntries: addQueueEntry(queueEntries, workout.id, queuedAt),
  };
  return saveRack(workout, rack, now);
}

/** The turns stay, since the plates of the latest may still be on the bar. */
export function leaveRack(workout: Workout, { now }: RackContext): Workout {
  const { rack } = workout;
  return rack?.isSharing ? saveRack(workout, { ...rack, isSharing: false }, now) : workout;
}

/** Moves any lifter, this one included, to the end of the queue. */
export function skipRackTurn(
  workout: Workout,
  skippedWorkoutId: string,
  context: RackContext,
): Workout {
  const { rack } = workout;
  if (!rack?.isSharing) return workout;
  const queuedAt = getNextRackTime(listRackLifters(workout, context), context.now);
  const queueEntries = addQueueEntry(rack.queueEntries, skippedWorkoutId, queuedAt);
  return saveRack(workout, { ...rack, queueEntries }, context.now);
}

/** Sets the unit, bar and plates on every lifter's phone. */
export function chooseRackEquipment(
  workout: Workout,
  equipment: RackEquipment,
  context: RackContext,
): Workout {
  const { rack } = workout;
  if (!rack?.isSharing) return workout;
  const chosenAt = getNextRackTime(listRackLifters(workout, context), context.now);
  return saveRack(workout, { ...rack, equipment: { ...equipment, chosenAt } }, context.now);
}

/**
 * Records the turn of `setId`, which is about to be ticked, with the loading that the rack showed.
 * A tick out of turn is taken to have moved the fewest plates. A fifth lifter's tick is no turn.
 */
export function recordRackTurn(workout: Workout, setId: string, context: RackContext): Workout {
  const { now, getExercise } = context;
  const { rack } = workout;
  const location = findSet(workout, setId);
  const lifters = listRackLifters(recordActivity(workout, now), context);
  const isOwn = ({ workoutId }: RackLifter): boolean => workoutId === workout.id;
  if (!rack || !location || !listRackMembers(lifters, now).some(isOwn)) return workout;
  const { usesBar, weightKg } = createRackSet(location, getExercise);
  const queue = listRackQueue(lifters, now);
  const shownSet = queue[0] && isOwn(queue[0]) ? queue[0].nextSet : undefined;
  const isShown = shownSet?.usesBar && shownSet.weightKg === weightKg;
  const roundWeightsKg = isShown ? queue.map(({ nextSet }) => nextSet.weightKg) : [weightKg];
  const equipment = findRackEquipment(lifters) ?? rack.equipment;
  const platesPerSide = usesBar
    ? computeRackLoading(lifters, roundWeightsKg, equipment).nextLoad.platesPerSide
    : null;
  const turn = { setId, takenAt: getNextRackTime(lifters, now), platesPerSide };
  return applyChanges(workout, { rack: { ...rack, turns: addTurn(rack.turns, turn) } }, now);
}
