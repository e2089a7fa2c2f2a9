import { findMainLift, MAIN_LIFTS } from '../catalog/mainLifts';
import type { MainLift } from '../models/exercises';
import type { RankStandard } from '../models/users';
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
  standard: RankStandard;
  isFromWorkout: boolean;
  reachedAt: number;
}

/** A standard that is in force from `changedAt` until the next change. */
export interface StandardChange {
  standard: RankStandard;
  changedAt: number;
  /** The workouts that had a step by then. They precede the change, however their times are edited. */
  earlierWorkoutIds: string[];
}

export interface RankLog {
  /** In the order of their workouts. */
  records: readonly LiftRecord[];
  /** In ascending `measuredAt`. */
  bodyweightEntries: readonly BodyweightEntry[];
  /** In ascending `changedAt`. */
  standardChanges: readonly StandardChange[];
  signedUpAt: number;
}

type RankEvent = { time: number } & (
  { entry: BodyweightEntry } | { change: StandardChange } | { record: LiftRecord }
);

function listLiftEvents(lift: MainLift, log: RankLog): RankEvent[] {
  const { records, bodyweightEntries, standardChanges } = log;
  const getRecordTime = ({ workoutId, endedAt }: LiftRecord): number => {
    const laterChange = standardChanges.find((change) =>
      change.earlierWorkoutIds.includes(workoutId),
    );
    return Math.min(endedAt, (laterChange?.changedAt ?? Infinity) - 1);
  };
  // The sort is stable, so events at the same time stay in this order.
  return [
    ...bodyweightEntries.map((entry) => ({ time: entry.measuredAt, entry })),
    ...standardChanges.map((change) => ({ time: change.changedAt, change })),
    ...records
      .filter(({ exerciseId }) => findMainLift(exerciseId) === lift)
      .map((record) => ({ time: getRecordTime(record), record })),
  ].sort((left, right) => left.time - right.time);
}

function computeLiftSteps(lift: MainLift, log: RankLog): RankStep[] {
  // Two variants of the lift in one workout give one step.
  const stepsByRefId = new Map<string, RankStep>();
  const highestTiers: Record<RankStandard, number> = { default: 0, womens: 0 };
  let bodyweightKg = getInitialBodyweightKg(log.bodyweightEntries[0], log.signedUpAt);
  let standard: RankStandard = 'default';
  let e1rmKg = 0;
  for (const event of listLiftEvents(lift, log)) {
    if ('record' in event) e1rmKg = Math.max(e1rmKg, event.record.e1rmKg);
    else if ('entry' in event) bodyweightKg = event.entry.weightKg;
    else standard = event.change.standard;
    const tier = getRankTier({ lift, e1rmKg, bodyweightKg, standard });
    if (tier <= highestTiers[standard]) continue;
    highestTiers[standard] = tier;
    if ('change' in event || [...stepsByRefId.values()].some((step) => step.tier === tier))
      continue;
    const source =
      'record' in event
        ? { refId: event.record.workoutId, reachedAt: event.record.endedAt, isFromWorkout: true }
        : { refId: event.entry.id, reachedAt: event.entry.measuredAt, isFromWorkout: false };
    stepsByRefId.set(source.refId, { ...source, lift, tier, standard });
  }
  return [...stepsByRefId.values()];
}

/**
 * Replays `log`, oldest step first. A tier has no step if it was skipped, lost and regained, reached
 * by a change of standard, or already has one under the other standard.
 */
export function computeRankProgression(log: RankLog): RankStep[] {
  return MAIN_LIFTS.flatMap((lift) => computeLiftSteps(lift, log)).sort(
    (left, right) => left.reachedAt - right.reachedAt,
  );
}

/**
 * Returns `false` only if the records of `workoutId` alter no step: each has the tier of one that
 * preceded it, at every bodyweight and standard that can apply. `log` may omit any other record.
 */
export function canAlterSteps(log: RankLog, workoutId: string): boolean {
  const { records, bodyweightEntries, standardChanges } = log;
  if (standardChanges.some(({ earlierWorkoutIds }) => earlierWorkoutIds.includes(workoutId)))
    return true;
  const standards = new Set([
    'default' as const,
    ...standardChanges.map(({ standard }) => standard),
  ]);
  const bodyweightsKg = [
    getInitialBodyweightKg(bodyweightEntries[0], log.signedUpAt),
    ...bodyweightEntries.map(({ weightKg }) => weightKg),
  ];
  return records.some(({ workoutId: recordWorkoutId, exerciseId, e1rmKg, endedAt }, index) => {
    const lift = findMainLift(exerciseId);
    if (!lift || recordWorkoutId !== workoutId) return false;
    const previousE1rmKg = records
      .slice(0, index)
      .filter((other) => other.workoutId !== workoutId && other.endedAt <= endedAt)
      .filter((other) => findMainLift(other.exerciseId) === lift)
      .reduce((max, other) => Math.max(max, other.e1rmKg), 0);
    const earlierCount = bodyweightEntries.filter(({ measuredAt }) => measuredAt <= endedAt).length;
    return [...standards].some((standard) =>
      bodyweightsKg
        .slice(earlierCount)
        .some(
          (bodyweightKg) =>
            getRankTier({ lift, e1rmKg, bodyweightKg, standard }) >
            getRankTier({ lift, e1rmKg: previousE1rmKg, bodyweightKg, standard }),
        ),
    );
  });
}

/**
 * Returns the change that records a choice of `standard`. It follows every event of `log`, so it
 * alters no step. It replaces a latest change that no event followed, which bounds their number.
 */
export function planStandardChange(
  log: RankLog,
  standard: RankStandard,
  chosenAt: number,
): { change: StandardChange; replacedChange: StandardChange | undefined } {
  const earliestTime = log.records.reduce(
    (time, { endedAt }) => Math.max(time, endedAt + 1),
    log.bodyweightEntries.at(-1)?.measuredAt ?? 0,
  );
  const latestChange = log.standardChanges.at(-1);
  const isReplaced = latestChange !== undefined && latestChange.changedAt >= earliestTime;
  const workoutSteps = computeRankProgression(log).filter(({ isFromWorkout }) => isFromWorkout);
  return {
    change: {
      standard,
      changedAt: Math.max(chosenAt, earliestTime, latestChange?.changedAt ?? 0),
      earlierWorkoutIds: [...new Set(workoutSteps.map(({ refId }) => refId))],
    },
    replacedChange: isReplaced ? latestChange : undefined,
  };
}
