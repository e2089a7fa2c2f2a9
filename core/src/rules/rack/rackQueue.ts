import type { RackLifter, RackSet } from '../../models/racks';
import { MAX_RACK_LIFTERS } from '../../models/rackSharing';
import { isWorkoutLive } from '../liveWorkouts';

/** Every rule of the rack depends only on the set of its lifters, so each phone gets the same result. */

export type QueuedLifter = RackLifter & { nextSet: RackSet };

/** Sorts by `getKey`, then by arrival. */
export function sortLifters<Lifter extends RackLifter>(
  lifters: readonly Lifter[],
  getKey: (lifter: Lifter) => number = () => 0,
): Lifter[] {
  return [...lifters].sort(
    (left, right) =>
      getKey(left) - getKey(right) ||
      left.joinedAt - right.joinedAt ||
      (left.workoutId < right.workoutId ? -1 : 1),
  );
}

/** Returns the first `MAX_RACK_LIFTERS` who share the rack and are live. A later one waits for a vacancy. */
export function listRackMembers(lifters: readonly RackLifter[], now: number): RackLifter[] {
  const sharingLifters = lifters.filter((lifter) => lifter.isSharing && isWorkoutLive(lifter, now));
  return sortLifters(sharingLifters).slice(0, MAX_RACK_LIFTERS);
}

/** Returns the time of the latest arrival or skip of a workout, by any lifter. */
export function getQueuedAt(lifters: readonly RackLifter[], workoutId: string): number {
  const entries = lifters.flatMap(({ queueEntries }) => queueEntries);
  return Math.max(
    0,
    ...entries.map((entry) => (entry.workoutId === workoutId ? entry.queuedAt : 0)),
  );
}

/**
 * Returns the coming round: the member who has waited longest is first, except that a drop set
 * follows its set at once. While anyone needs the bar, a member who does not is passed over.
 */
export function listRackQueue(lifters: readonly RackLifter[], now: number): QueuedLifter[] {
  const members = listRackMembers(lifters, now).filter(
    (lifter): lifter is QueuedLifter => lifter.nextSet !== null,
  );
  const usesBar = members.some(({ nextSet }) => nextSet.usesBar);
  const getTurnTime = ({ latestLoading, latestTurnAt }: RackLifter): number =>
    usesBar ? (latestLoading?.takenAt ?? 0) : latestTurnAt;
  const latestTurnTime = Math.max(...lifters.map(getTurnTime));
  return sortLifters(
    members.filter(({ nextSet }) => nextSet.usesBar === usesBar),
    (lifter) => {
      const [turnTime, queuedAt] = [getTurnTime(lifter), getQueuedAt(lifters, lifter.workoutId)];
      const isLatest = turnTime === latestTurnTime && turnTime > queuedAt;
      return isLatest && lifter.nextSet.dropNumber > 0 ? -1 : Math.max(turnTime, queuedAt);
    },
  );
}
