import { findMainLift, MAIN_LIFTS } from '../catalog/mainLifts';
import type { MainLift } from '../models/exercises';
import { getInitialBodyweightKg, type BodyweightEntry } from './bodyweightLog';
import { getRankTier } from './ranks';

/** An e1rm record of a ranked exercise. */
export interface LiftRecord {
  workoutId: string;
  exerciseId: string;
  e1rmKg: number;
  /** The end of the workout, so that a bodyweight entered during it applies. */
  endedAt: number;
}

/** The first time that a lift reached `tier`. */
export interface RankStep {
  /** The workout or bodyweight entry that raised the tier. */
  refId: string;
  lift: MainLift;
  tier: number;
  isFromWorkout: boolean;
  reachedAt: number;
}

interface RankLog {
  /** In the order of their workouts. */
  records: readonly LiftRecord[];
  /** In ascending `measuredAt`. */
  bodyweightEntries: readonly BodyweightEntry[];
  signedUpAt: number;
}

function computeLiftSteps(lift: MainLift, log: RankLog): RankStep[] {
  const { records, bodyweightEntries, signedUpAt } = log;
  // The sort is stable, so an entry precedes a workout that ended at the same time.
  const events = [
    ...bodyweightEntries.map((entry) => ({ refId: entry.id, reachedAt: entry.measuredAt, entry })),
    ...records
      .filter(({ exerciseId }) => findMainLift(exerciseId) === lift)
      .map((record) => ({ refId: record.workoutId, reachedAt: record.endedAt, record })),
  ].sort((left, right) => left.reachedAt - right.reachedAt);

  // Two variants of the lift in one workout give one step.
  const stepsByRefId = new Map<string, RankStep>();
  let bodyweightKg = getInitialBodyweightKg(bodyweightEntries[0], signedUpAt);
  let e1rmKg = 0;
  let highestTier = 0;
  for (const event of events) {
    const { refId, reachedAt } = event;
    const isFromWorkout = 'record' in event;
    if (isFromWorkout) e1rmKg = Math.max(e1rmKg, event.record.e1rmKg);
    else bodyweightKg = event.entry.weightKg;
    const tier = getRankTier({ lift, e1rmKg, bodyweightKg });
    if (tier <= highestTier) continue;
    highestTier = tier;
    stepsByRefId.set(refId, { refId, lift, tier, isFromWorkout, reachedAt });
  }
  return [...stepsByRefId.values()];
}

/** Replays `log`, oldest step first. A tier that was skipped, or lost and regained, has no step. */
export function computeRankProgression(log: RankLog): RankStep[] {
  return MAIN_LIFTS.flatMap((lift) => computeLiftSteps(lift, log)).sort(
    (left, right) => left.reachedAt - right.reachedAt,
  );
}
