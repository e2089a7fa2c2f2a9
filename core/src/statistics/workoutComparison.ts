import type { ExerciseLookup, TrackingType } from '../models/exercises';
import type { Unit } from '../models/primitives';
import type { Split } from '../models/splits';
import type { ExercisePerformance, PerformedSet } from '../models/training';
import type { SetValues, Workout } from '../models/workouts';
import { findLastPerformance, listPerformances } from '../rules/lastTime';
import { listLinkedDayIds } from '../rules/progression/itemSessions';
import { TRACKING_DEFINITIONS, type SetField } from '../rules/tracking';
import { convertFromKg } from '../rules/units';
import { findTopSet, getFieldScore, WEIGHT_TOLERANCE_KG } from '../rules/workoutStats';

export interface ExerciseComparison {
  exerciseId: string;
  topSet: SetValues;
  /** `null` for the exercise's first workout. */
  lastTopSet: SetValues | null;
  /** The first difference between the top sets, or else that in working reps. */
  change: { field: SetField | 'totalReps'; difference: number; isBetter: boolean } | null;
}

/** Returns the warm-ups only when there is nothing else. */
function listWorkingSets(performance: ExercisePerformance | undefined): PerformedSet[] {
  const sets = performance?.blocks.flat() ?? [];
  const workingSets = sets.filter(({ type }) => type !== 'warmup');
  return workingSets.length > 0 ? workingSets : sets;
}

function findTopSetChange(
  topSet: SetValues,
  lastTopSet: SetValues,
  trackingType: TrackingType,
): ExerciseComparison['change'] {
  for (const field of TRACKING_DEFINITIONS[trackingType].ranking) {
    if (field !== 'weightKg' && !(topSet[field] && lastTopSet[field])) continue;
    const difference = (topSet[field] ?? 0) - (lastTopSet[field] ?? 0);
    if (Math.abs(difference) <= WEIGHT_TOLERANCE_KG) continue;
    const isBetter =
      getFieldScore(topSet, field, trackingType) > getFieldScore(lastTopSet, field, trackingType);
    return { field, difference, isBetter };
  }
  return null;
}

function findRepChange(
  sets: readonly SetValues[],
  lastSets: readonly SetValues[],
): ExerciseComparison['change'] {
  const addReps = (sum: number, { reps }: SetValues): number => sum + reps;
  const difference = sets.reduce(addReps, 0) - lastSets.reduce(addReps, 0);
  return difference === 0 ? null : { field: 'totalReps', difference, isBetter: difference > 0 };
}

/** Compares each exercise of a finished workout with the performance that it showed as last time. */
export function compareWithLastTime(
  workout: Workout,
  performances: readonly ExercisePerformance[],
  getExercise: ExerciseLookup,
  splits: readonly Split[],
): ExerciseComparison[] {
  const earlierPerformances = performances.filter(({ startedAt }) => startedAt < workout.startedAt);
  return listPerformances(workout).flatMap((performance) => {
    const { exerciseId, splitDayId } = performance;
    const { trackingType } = getExercise(exerciseId);
    const sets = listWorkingSets(performance);
    const lastSets = listWorkingSets(
      findLastPerformance(
        earlierPerformances,
        exerciseId,
        listLinkedDayIds(splits, splitDayId, exerciseId),
      ),
    );
    const topSet = findTopSet(sets, trackingType);
    const lastTopSet = findTopSet(lastSets, trackingType);
    if (!topSet) return [];
    const change =
      lastTopSet &&
      (findTopSetChange(topSet, lastTopSet, trackingType) ?? findRepChange(sets, lastSets));
    return { exerciseId, topSet, lastTopSet, change };
  });
}

export interface Milestone {
  type: 'workoutCount' | 'volume';
  /** A volume is in the user's unit. */
  value: number;
}

/** The totals up to and including one workout. */
export interface LifetimeTotals {
  workoutCount: number;
  volumeKg: number;
  workoutVolumeKg: number;
}

/** After the listed thresholds, every multiple of `interval` is one. */
const MILESTONES = {
  workoutCount: { thresholds: [1, 10, 25], interval: 50 },
  volume: { thresholds: [100_000, 250_000, 500_000], interval: 1_000_000 },
};

function findMilestone(type: Milestone['type'], total: number, increase: number): Milestone[] {
  const { thresholds, interval } = MILESTONES[type];
  const value = Math.max(
    Math.floor(total / interval) * interval,
    ...thresholds.filter((threshold) => threshold <= total),
  );
  return value > 0 && value > total - increase ? [{ type, value }] : [];
}

export function listMilestones(totals: LifetimeTotals, unit: Unit): Milestone[] {
  const { workoutCount, volumeKg, workoutVolumeKg } = totals;
  return [
    ...findMilestone('workoutCount', workoutCount, 1),
    ...findMilestone('volume', convertFromKg(volumeKg, unit), convertFromKg(workoutVolumeKg, unit)),
  ];
}
