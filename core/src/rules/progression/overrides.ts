/** Edits with which the user overrules the plan during a workout. Done sets never change. */
import type { TrackingType } from '../../models/exercises';
import { MAX_WEIGHT_KG } from '../../models/limits';
import type { LoadReason, Stage } from '../../models/progression';
import type { BlockPlan, SetEntry, Workout, WorkoutBlock } from '../../models/workouts';
import { updateBlocks } from '../editing/blocks';
import { insertEntry } from '../editing/entries';
import { createSet, deleteSets, mapBlockSets, updateSets, type EditContext } from '../editing/sets';
import { listSetTargets } from '../setGroups';
import { TRACKING_DEFINITIONS } from '../tracking';
import { findSet } from '../workoutProgress';
import type { ProgressionContext } from './context';
import { listWorkingSets } from './itemSessions';
import { resolveLoads } from './prescription';

const REVERSIBLE_REASONS: readonly LoadReason['type'][] = [
  'success',
  'rangeCompleted',
  'deload',
  'stageReset',
];

function updatePlan(
  workout: Workout,
  { id, plan }: WorkoutBlock,
  changes: Partial<BlockPlan>,
  now: number,
): Workout {
  return plan ? updateBlocks(workout, [id], { plan: { ...plan, ...changes } }, now) : workout;
}

function storeSets(workout: Workout, sets: readonly SetEntry[], now: number): Workout {
  return sets.reduce(
    (next, { id, weightKg, reps, target }) =>
      updateSets(next, [id], { weightKg, reps, target }, now),
    workout,
  );
}

/** Stores the pending sets of `block`, after recalculating those whose load is a percentage. */
function applyPendingSets(
  context: ProgressionContext,
  workout: Workout,
  block: WorkoutBlock,
  trainingMaxKg: number | undefined,
  now: number,
): Workout {
  const sets = resolveLoads(context, block.exerciseId, block.sets, trainingMaxKg);
  return storeSets(
    workout,
    sets.filter(({ done, target }) => !done && target?.load?.type !== 'fixed'),
    now,
  );
}

/** After the user changed the weight of `setId`, moves the sets that are a percentage of the top set. */
export function followTopSet(
  context: ProgressionContext,
  workout: Workout,
  setId: string,
  now: number,
): Workout {
  const isDependent = ({ target }: SetEntry): boolean => target?.load?.type === 'topSet';
  const location = findSet(workout, setId);
  if (!location?.block.sets.some(isDependent) || isDependent(location.set)) return workout;
  const { exerciseId, sets } = location.block;
  // A set that has left its planned weight was changed by the user.
  const untouchedIds = sets
    .filter((set) => isDependent(set) && !set.done && set.weightKg === set.target?.weightKg)
    .map(({ id }) => id);
  return storeSets(
    workout,
    resolveLoads(context, exerciseId, sets, undefined).filter(({ id }) =>
      untouchedIds.includes(id),
    ),
    now,
  );
}

export function canRevertChange(reason: LoadReason): boolean {
  return reason.changeKg !== 0 && REVERSIBLE_REASONS.includes(reason.type);
}

function shiftWeights(
  block: WorkoutBlock,
  trackingType: TrackingType,
  changeKg: number,
): WorkoutBlock {
  const sign = TRACKING_DEFINITIONS[trackingType].weightRole === 'assistance' ? -1 : 1;
  const pendingSets = listWorkingSets(block.sets).filter(
    ({ done, target }) => !done && !target?.load,
  );
  const sets = block.sets.map((set) => {
    if (!pendingSets.includes(set)) return set;
    const weightKg = Math.max(0, Math.min(MAX_WEIGHT_KG, set.weightKg + sign * changeKg));
    return { ...set, weightKg, reps: changeKg > 0 ? (set.target?.reps ?? set.reps) : set.reps };
  });
  return { ...block, sets };
}

/** Takes the increase that the block offers, or reverts the change that its rule made. */
export function toggleLoadChange(
  context: ProgressionContext,
  workout: Workout,
  block: WorkoutBlock,
  now: number,
): Workout {
  const reason = block.plan?.reason;
  const isOffer = reason?.type === 'increaseOffered';
  if (!reason || !(isOffer || canRevertChange(reason))) return workout;
  const { changeKg } = reason;
  const { trackingType } = context.getExercise(block.exerciseId);
  const shiftedBlock = shiftWeights(block, trackingType, isOffer ? changeKg : -changeKg);
  const nextReason: LoadReason = { type: isOffer ? 'success' : 'increaseOffered', changeKg };
  const nextWorkout = applyPendingSets(context, workout, shiftedBlock, undefined, now);
  return updatePlan(nextWorkout, block, { reason: changeKg > 0 ? nextReason : null }, now);
}

export function changeBlockTrainingMax(
  context: ProgressionContext,
  workout: Workout,
  block: WorkoutBlock,
  trainingMaxKg: number,
  now: number,
): Workout {
  const nextWorkout = applyPendingSets(context, workout, block, trainingMaxKg, now);
  return updatePlan(nextWorkout, block, { trainingMaxKg, reason: null }, now);
}

export function canChangeStage({ sets }: WorkoutBlock): boolean {
  return !listWorkingSets(sets).some(({ done }) => done);
}

/** Replaces the block's working sets with those of `stage`, at the same weight. */
export function changeBlockStage(
  workout: Workout,
  { block, stage, stageIndex }: { block: WorkoutBlock; stage: Stage; stageIndex: number },
  context: EditContext,
): Workout {
  if (!canChangeStage(block) || block.plan?.stageIndex === stageIndex) return workout;
  const workingSets = listWorkingSets(block.sets);
  const { sets: count, reps, isAmrap } = stage;
  const values = {
    weightKg: workingSets[0]?.weightKg ?? 0,
    reps,
    durationSec: null,
    type: 'normal' as const,
  };
  const newSets = listSetTargets({ count, reps, isAmrap }).map((target) =>
    createSet({ ...values, target }, 0, workout, context),
  );
  const nextWorkout = mapBlockSets(
    deleteSets(
      workout,
      workingSets.map(({ id }) => id),
    ),
    ({ id, sets }) =>
      id === block.id
        ? newSets.reduce((next, set) => insertEntry(next, next.length, set, context.now), sets)
        : sets,
  );
  return updatePlan(nextWorkout, block, { stageIndex, setCount: count, reason: null }, context.now);
}
