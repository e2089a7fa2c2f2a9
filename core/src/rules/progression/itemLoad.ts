/** Decides the weight of the working sets that have no planned load, from the item's log. */
import { MAX_WEIGHT_KG } from '../../models/limits';
import type { LoadReason } from '../../models/progression';
import type { SplitItem } from '../../models/splits';
import type { PerformedSet } from '../../models/training';
import type { SetTarget } from '../../models/workouts';
import { getSignedWeightKg, TRACKING_DEFINITIONS, tracksMeasure } from '../tracking';
import { convertFromKg, convertToKg } from '../units';
import {
  getMinWeightKg,
  hasWholeLoad,
  roundWeightKg,
  scaleByEstimatedMax,
  type ProgressionContext,
} from './context';
import { isTargetMade, listWorkingSets, type ItemSession } from './itemSessions';
import { getNextLoad, type LoadRule, type LoadSession, type NextLoad } from './nextLoad';

export interface ItemLoad {
  /** `lastWeightKg` is what the set's row held last time. */
  getWeightKg: (target: SetTarget, lastWeightKg: number) => number;
  stageIndex?: number;
  reason?: LoadReason;
}

interface ItemHistory {
  item: SplitItem;
  /** Today's working targets that have no load; there is at least one. */
  targets: readonly SetTarget[];
  /** The item's own sessions, oldest first. */
  sessions: readonly ItemSession[];
  /** The sets of the latest session; without one, the latest sets of the exercise. */
  lastTimeSets: readonly PerformedSet[];
}

export const LAST_TIME_LOAD: ItemLoad = { getWeightKg: (_, lastWeightKg) => lastWeightKg };

const getMaxReps = ({ reps, maxReps }: SetTarget): number => maxReps ?? reps;

export function listUnloadedSets(sets: readonly PerformedSet[]): PerformedSet[] {
  return listWorkingSets(sets).filter(({ target }) => !target?.load);
}

/** The sets with the fewest reps carry the most weight, so a rule follows those. */
function listLeadTargets(targets: readonly SetTarget[]): SetTarget[] {
  const minReps = Math.min(...targets.map(({ reps }) => reps));
  return targets.filter(({ reps }) => reps === minReps);
}

/** A set outside the lead that was not made counts as a missing lead set. */
function buildLoadSession(
  { unit, getExercise }: ProgressionContext,
  { item, targets }: ItemHistory,
  { plan, sets }: ItemSession,
): LoadSession {
  const { trackingType } = getExercise(item.exerciseId);
  const leadTargets = listLeadTargets(targets);
  const plannedSets = listWorkingSets(sets).filter(({ target }) => target);
  const countedSets =
    plan && plannedSets.length >= plan.setCount ? plannedSets : listWorkingSets(sets);
  const unloadedSets = listUnloadedSets(countedSets);
  const [storedTarget] = listLeadTargets(unloadedSets.flatMap(({ target }) => target ?? []));
  const targetReps = (storedTarget ?? leadTargets[0])?.reps ?? 0;
  const leadSets = unloadedSets.filter(({ target }) => !target || target.reps === targetReps);
  const otherMadeSets = countedSets.filter((set) => !leadSets.includes(set) && isTargetMade(set));
  return {
    targetSetCount: plan ? plan.setCount - otherMadeSets.length : leadTargets.length,
    targetReps,
    stageIndex: plan?.stageIndex ?? 0,
    sets: leadSets.map((set, index) => ({
      weight: convertFromKg(getSignedWeightKg(set, trackingType), unit),
      reps: set.reps,
      maxReps: leadTargets[index] && getMaxReps(leadTargets[index]),
    })),
  };
}

function buildLoadRule(
  { unit }: ProgressionContext,
  { rule }: SplitItem,
  maxReps: number,
): LoadRule | undefined {
  switch (rule?.type) {
    case 'linear':
      return { ...rule, increment: rule.increment[unit] };
    case 'double':
      return { ...rule, increment: rule.increment[unit], maxReps };
    case 'stages':
      return { ...rule, increment: rule.increment[unit], stageCount: rule.stages.length };
    default:
      return undefined;
  }
}

/** Assistance is a negative weight, which a success raises towards 0. */
function runLoadRule(
  context: ProgressionContext,
  history: ItemHistory,
  rule: LoadRule,
): NextLoad | null {
  const { unit } = context;
  const { exerciseId } = history.item;
  const { weightRole } = TRACKING_DEFINITIONS[context.getExercise(exerciseId).trackingType];
  const sign = weightRole === 'assistance' ? -1 : 1;
  const sourceKg = Math.max(...history.lastTimeSets.map(({ weightKg }) => weightKg));
  const roundLoad = (weight: number): number => {
    const weightKg = convertToKg(Math.max(0, sign * weight), unit);
    return sign * convertFromKg(roundWeightKg(context, exerciseId, weightKg, sourceKg), unit);
  };
  return getNextLoad({
    rule,
    sessions: history.sessions.map((session) => buildLoadSession(context, history, session)),
    weightStep: context.getAvailableLoads(exerciseId).weightStep,
    roundLoad,
  });
}

/** Scales last time's heaviest set to today's targets, unless it was done for one of them. */
function estimateLoad(
  context: ProgressionContext,
  history: ItemHistory,
  addedKg = 0,
): ItemLoad | undefined {
  const { item, targets, sessions, lastTimeSets } = history;
  const sets = sessions.length > 0 ? listUnloadedSets(lastTimeSets) : listWorkingSets(lastTimeSets);
  // A set that was added beyond the plan does not change its target.
  const candidates = sets.some(({ target }) => target) ? sets.filter(({ target }) => target) : sets;
  const [source] = candidates
    .filter(({ reps, weightKg }) => reps > 0 && weightKg > 0)
    .sort((left, right) => right.weightKg - left.weightKg || right.reps - left.reps);
  if (!source || !hasWholeLoad(context.getExercise(item.exerciseId))) return undefined;
  const { weightKg, reps } = source;
  const fitsSource = (target: SetTarget): boolean =>
    target.reps === source.target?.reps || (reps >= target.reps && reps <= getMaxReps(target));
  if (targets.some(fitsSource) && !source.target?.load) return undefined;
  return {
    getWeightKg: (target) =>
      roundWeightKg(
        context,
        item.exerciseId,
        scaleByEstimatedMax(weightKg, reps, target.reps) + addedKg,
        weightKg,
      ),
    reason: { type: 'estimated', changeKg: 0, count: reps },
  };
}

function getFirstLoad(context: ProgressionContext, history: ItemHistory): ItemLoad {
  const { startWeightKg, exerciseId } = history.item;
  if (typeof startWeightKg === 'number') return { getWeightKg: () => startWeightKg };
  if (listWorkingSets(history.lastTimeSets).length > 0) {
    return estimateLoad(context, history) ?? offerIncrease(context, history);
  }
  const barKg = getMinWeightKg(context, exerciseId);
  return { getWeightKg: () => barKg, ...(barKg > 0 && { reason: { type: 'bar', changeKg: 0 } }) };
}

/** Without a rule the weights stay, and one step is on offer once every set reached its target. */
function offerIncrease(context: ProgressionContext, history: ItemHistory): ItemLoad {
  const { item, targets, lastTimeSets } = history;
  const sets = listUnloadedSets(lastTimeSets);
  const { trackingType } = context.getExercise(item.exerciseId);
  const isMade = targets.every((target, index) => {
    const { reps = 0, weightKg = 0 } = sets[index] ?? {};
    return (
      getSignedWeightKg({ reps, weightKg, durationSec: null }, trackingType) > 0 &&
      reps >= Math.max(1, getMaxReps(target))
    );
  });
  const increment = context.getAvailableLoads(item.exerciseId).weightStep;
  const sessions = [{ item, startedAt: 0, plan: null, sets: sets.slice(0, 1) }];
  const rule: LoadRule = { type: 'double', increment, maxReps: 0 };
  const next =
    isMade && runLoadRule(context, { ...history, targets: targets.slice(0, 1), sessions }, rule);
  const changeKg = next ? convertToKg(next.weight - next.previousWeight, context.unit) : 0;
  return changeKg > 0
    ? { ...LAST_TIME_LOAD, reason: { type: 'increaseOffered', changeKg } }
    : LAST_TIME_LOAD;
}

export function getItemLoad(context: ProgressionContext, history: ItemHistory): ItemLoad {
  const { item, targets, sessions } = history;
  const { unit } = context;
  if (sessions.length === 0) return getFirstLoad(context, history);
  if (!tracksMeasure(context.getExercise(item.exerciseId).trackingType, 'reps'))
    return LAST_TIME_LOAD;

  const leadTargets = listLeadTargets(targets);
  const maxReps = Math.max(...leadTargets.map(getMaxReps));
  const rule = buildLoadRule(context, item, maxReps);
  const next = rule && runLoadRule(context, history, rule);
  const changeKg = next ? convertToKg(next.weight - next.previousWeight, unit) : 0;
  // A new stage keeps the weight. A session without a plan is taken to have had today's target,
  // unless it would fail a first stage that it did not attempt.
  const plan = sessions.at(-1)?.plan;
  const isSuccess = next?.reason === 'success';
  const canTargetDiffer =
    rule?.type === 'stages' ? plan?.stageIndex === undefined && (plan || !isSuccess) : plan;
  const estimate = canTargetDiffer && estimateLoad(context, history, isSuccess ? changeKg : 0);
  if (estimate) return estimate;
  if (!next) return offerIncrease(context, history);

  const getStoredKg = (weight: number): number =>
    Math.min(MAX_WEIGHT_KG, convertToKg(Math.abs(weight), unit));
  const [weightKg, previousKg] = [getStoredKg(next.weight), getStoredKg(next.previousWeight)];
  const hasOneRange = leadTargets.every((target) => getMaxReps(target) === maxReps);
  const count =
    rule.type === 'linear' && next.failureCount
      ? Math.min(next.failureCount, rule.failureLimit)
      : rule.type === 'double' && hasOneRange && maxReps;
  return {
    getWeightKg(target, lastWeightKg) {
      if (rule.type === 'stages' || target.reps === leadTargets[0]?.reps) return weightKg;
      if (changeKg === 0) return lastWeightKg;
      return roundWeightKg(
        context,
        item.exerciseId,
        lastWeightKg + weightKg - previousKg,
        lastWeightKg,
      );
    },
    stageIndex: next.stageIndex,
    reason: { type: next.reason, changeKg, ...(count && { count }) },
  };
}
