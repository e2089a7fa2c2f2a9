import type { Exercise } from '../../models/exercises';
import { MAX_SETS_PER_WORKOUT } from '../../models/limits';
import type { SplitItem, SplitPosition } from '../../models/splits';
import type { PerformedSet } from '../../models/training';
import type { BlockPlan } from '../../models/workouts';
import type { NewBlock } from '../editing/blocks';
import { rescaleWarmupSets } from '../editing/warmupRamp';
import { findLastPerformance } from '../lastTime';
import { countOccurrences, getTargetValues, prefillSets, selectLastTimeSets } from '../prefill';
import { getTrainingMaxExerciseId, usesTrainingMax } from '../programmes';
import { listPositionItems } from '../splitRotation';
import { WEIGHT_TOLERANCE_KG } from '../workoutStats';
import { roundWeightKg, type ProgressionContext } from './context';
import { getItemLoad, LAST_TIME_LOAD, listUnloadedSets } from './itemLoad';
import { listItemSessions, listLinkedItems, listWorkingSets } from './itemSessions';
import { listItemTargets } from './itemTargets';
import { findTrainingMax, type PersonalProgramme } from './trainingMaxes';

export interface PlannedBlock extends NewBlock {
  plan: BlockPlan;
}

/** Gives each set whose target has a load its weight. Without `trainingMaxKg`, its percentages keep theirs. */
export function resolveLoads<Set extends PerformedSet>(
  context: ProgressionContext,
  exerciseId: string,
  sets: readonly Set[],
  trainingMaxKg: number | undefined,
): Set[] {
  function resolveLoad(set: Set, basesKg: { trainingMax?: number; topSet?: number }): Set {
    const load = set.target?.load;
    const baseKg = load?.type === 'fixed' ? load.weightKg : load ? basesKg[load.type] : undefined;
    if (!load || baseKg === undefined) return set;
    const weightKg =
      load.type === 'fixed'
        ? baseKg
        : roundWeightKg(context, exerciseId, (baseKg * load.percent) / 100, baseKg);
    return { ...set, weightKg, target: { ...set.target, weightKg } };
  }
  const resolvedSets = sets.map((set) => resolveLoad(set, { trainingMax: trainingMaxKg }));
  const topSets = listWorkingSets(resolvedSets).filter(
    ({ target }) => target?.load?.type !== 'topSet',
  );
  const topSet = Math.max(0, ...topSets.map(({ weightKg }) => weightKg));
  return resolvedSets.map((set) => resolveLoad(set, { topSet }));
}

/** A range starts at its minimum under a new weight, and otherwise continues from `lastSet`. */
function applyTarget(exercise: Exercise, lastSet: PerformedSet, set: PerformedSet): PerformedSet {
  const { target, weightKg } = set;
  if (!target) return set;
  const isSameWeight = Math.abs(weightKg - lastSet.weightKg) <= WEIGHT_TOLERANCE_KG;
  const selectValue = (lastValue: number | null, min: number, max?: number | null): number =>
    isSameWeight ? Math.max(min, Math.min(lastValue ?? min, max ?? min)) : min;
  const { reps, maxReps, durationSec, maxDurationSec, distanceM } = target;
  const source = {
    weightKg,
    reps: selectValue(lastSet.reps, reps, maxReps),
    durationSec: durationSec
      ? selectValue(lastSet.durationSec, durationSec, maxDurationSec)
      : lastSet.durationSec,
    distanceM: distanceM ?? lastSet.distanceM,
  };
  return {
    ...getTargetValues({ exercise, reps, durationSec, distanceM }, source),
    type: set.type,
    target,
  };
}

/** Returns the block for `item` at `position`: the plan gives the reps, and the log the weights. */
export function prescribeItem(
  context: ProgressionContext,
  split: PersonalProgramme,
  position: SplitPosition,
  item: SplitItem,
): PlannedBlock {
  const { dayId, weekId, cycle } = position;
  const { exerciseId, trainingMaxExerciseId } = item;
  const exercise = context.getExercise(exerciseId);
  const dayItems = listPositionItems(split, position);
  const occurrenceIndex = countOccurrences(dayItems.slice(0, dayItems.indexOf(item)), exerciseId);

  const unloadedTargets = listItemTargets(item, exercise.trackingType, weekId).working.filter(
    ({ load }) => !load,
  );
  const sessions = listItemSessions(
    context.performances,
    split,
    listLinkedItems(split, item),
  ).filter(({ sets }) => unloadedTargets.length === 0 || listUnloadedSets(sets).length > 0);
  const lastTimeSets =
    sessions.at(-1)?.sets ??
    selectLastTimeSets(
      findLastPerformance(context.performances, exerciseId, [dayId])?.blocks ?? [],
      occurrenceIndex,
    );
  const load =
    unloadedTargets.length > 0
      ? getItemLoad(context, { item, targets: unloadedTargets, sessions, lastTimeSets })
      : LAST_TIME_LOAD;
  const trainingMax = usesTrainingMax(item)
    ? findTrainingMax(context, split, getTrainingMaxExerciseId(item), cycle)
    : undefined;

  const { stageIndex = 0, reason = trainingMax?.reason } = load;
  const { warmups, working } = listItemTargets(item, exercise.trackingType, weekId, stageIndex);
  // Last time's warm-ups return unless the item plans its own, or they were those of an earlier item.
  const hasOwnWarmups =
    item.setGroups?.some(({ isWarmup }) => isWarmup) ||
    (sessions.length === 0 && occurrenceIndex > 0);
  const { reps, durationSec, distanceM } = working[0] ?? {};
  const lastSets = prefillSets(
    {
      exercise,
      setCount: working.length,
      warmupSetCount: hasOwnWarmups ? warmups.length : undefined,
      reps: reps && 1,
      durationSec,
      distanceM,
    },
    lastTimeSets,
  );
  const remainingTargets = { warmup: [...warmups], normal: [...working], dropSet: [], failure: [] };
  const targetedSets = lastSets.map((set): PerformedSet => {
    const target = remainingTargets[set.type].shift();
    const isWorking = target && set.type === 'normal';
    return {
      ...set,
      target,
      weightKg: isWorking ? load.getWeightKg(target, set.weightKg) : set.weightKg,
    };
  });
  const sets = resolveLoads(context, exerciseId, targetedSets, trainingMax?.weightKg).map(
    (set, index) => applyTarget(exercise, lastSets[index] ?? set, set),
  );
  return {
    exerciseId,
    supersetGroup: item.supersetGroup,
    sets: rescaleWarmupSets(sets, lastSets, {
      unit: context.unit,
      loads: context.getAvailableLoads(exerciseId),
    }),
    plan: {
      itemId: item.id,
      setCount: Math.min(working.length, MAX_SETS_PER_WORKOUT),
      cycle,
      ...(weekId && { weekId }),
      ...(item.rule?.type === 'stages' && { stageIndex }),
      ...(trainingMax && { trainingMaxKg: trainingMax.weightKg }),
      ...(trainingMax && trainingMaxExerciseId && { trainingMaxExerciseId }),
      ...(reason && { reason }),
    },
  };
}

export function prescribeDay(
  context: ProgressionContext,
  split: PersonalProgramme,
  position: SplitPosition,
): PlannedBlock[] {
  return listPositionItems(split, position).map((item) =>
    prescribeItem(context, split, position, item),
  );
}
