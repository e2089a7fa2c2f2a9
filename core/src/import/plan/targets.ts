import type { Exercise } from '../../models/exercises';
import {
  MAX_REPS,
  MAX_SET_DISTANCE_M,
  MAX_SET_DURATION_SEC,
  MAX_SET_GROUPS_PER_WEEK,
  MAX_SETS_PER_SPLIT_ITEM,
} from '../../models/limits';
import type { SetGroup } from '../../models/splits';
import { clampTarget, type SplitTargets } from '../../rules/splitTargets';
import { TRACKING_DEFINITIONS, tracksMeasure, type Measure } from '../../rules/tracking';
import { convertToMeters } from '../../rules/units';
import { findDistanceUnit } from '../distanceUnits';
import type { PlanLoad } from './modifiers';
import type { Prescription, WrittenGroup } from './prescription';
import type { Token } from './tokenizer';

/** Beside a cardio exercise, a smaller number of `m` is minutes. */
const MIN_CARDIO_METERS = 91;
const MAX_VALUE_BY_MEASURE: Record<Measure, number> = {
  reps: MAX_REPS,
  durationSec: MAX_SET_DURATION_SEC,
  distanceM: MAX_SET_DISTANCE_M,
};

export type PlanGroup = Omit<SetGroup, 'id' | 'weekId' | 'load'> & { load?: PlanLoad };

/** The inherited fields summarise `groups`: the count of all sets, and the first target. */
export interface PlanTargets extends SplitTargets {
  groups: PlanGroup[];
  restSec: number | null;
  /** A value is a default, was limited, or is one of several readings. */
  needsReview: boolean;
}

/** What the enclosing circuit or heading prescribes. */
export interface TargetDefaults {
  roundCount?: number | null;
  prescription?: Prescription;
}

interface Quantity {
  measure: Measure;
  value: number;
  maxValue: number | null;
}

function readDistance({ text, value, maxValue }: Token, exercise?: Exercise): Quantity {
  const unitText = /[a-z]+$/i.exec(text)?.[0] ?? '';
  const trackingType = exercise?.trackingType;
  const isMinutes =
    trackingType === 'timed' || (trackingType === 'distance' && value < MIN_CARDIO_METERS);
  if (unitText === 'm' && isMinutes) {
    return { measure: 'durationSec', value: value * 60, maxValue: maxValue && maxValue * 60 };
  }
  const distanceM = convertToMeters(value, findDistanceUnit(unitText) ?? 'km');
  return { measure: 'distanceM', value: distanceM, maxValue: null };
}

/** Returns `undefined` for a target without a number that a split stores, such as AMRAP. */
function readQuantity(target: Token | null, exercise?: Exercise): Quantity | undefined {
  if (target?.role === 'distance') return readDistance(target, exercise);
  if (!target || target.kind === 'F') return undefined;
  const isTimedExercise = exercise && tracksMeasure(exercise.trackingType, 'durationSec');
  const isTimed = target.kind === 'T' || (target.kind === 'n' && isTimedExercise);
  return { ...target, measure: isTimed ? 'durationSec' : 'reps' };
}

function resolveGroup(
  { count: writtenCount, target, isAmrap, load, rpe }: WrittenGroup,
  exercise: Exercise | undefined,
): { groups: PlanGroup[]; isExact: boolean; lostText?: string } {
  const { defaultMeasure, defaultTargets } =
    TRACKING_DEFINITIONS[exercise?.trackingType ?? 'weighted'];
  const written = readQuantity(target, exercise);
  const isTracked = written && (!exercise || tracksMeasure(exercise.trackingType, written.measure));
  const { measure, ...quantity } = isTracked
    ? written
    : { measure: defaultMeasure, value: defaultTargets[defaultMeasure], maxValue: null };
  const limit = MAX_VALUE_BY_MEASURE[measure];
  const value =
    measure === 'distanceM'
      ? Math.min(limit, quantity.value || 1)
      : clampTarget(quantity.value, limit);
  const maxValue = clampTarget(quantity.maxValue ?? 0, limit);
  const setCount =
    writtenCount ?? (written && target?.kind !== 'n' && measure !== 'reps' ? 1 : null);
  const count = clampTarget(
    setCount ?? (written ? 1 : defaultTargets.sets),
    MAX_SETS_PER_SPLIT_ITEM,
  );
  const isOpenEnded = target?.kind === 'F' && target.value === 0 && measure === 'reps';
  const group: PlanGroup = {
    count,
    reps: 0,
    [measure]: value,
    ...(maxValue > value && measure === 'reps' && { maxReps: maxValue }),
    ...(maxValue > value && measure === 'durationSec' && { maxDurationSec: maxValue }),
    ...((isOpenEnded || isAmrap) && measure === 'reps' && { isAmrap: true }),
    ...(load && { load }),
    ...(rpe && { rpe }),
  };
  const isValueKept = Boolean(isTracked) && value === quantity.value;
  return {
    // `isAmrap` marks only the last set of a group, and every set of `3×AMRAP` is one.
    groups: isOpenEnded ? Array.from({ length: count }, () => ({ ...group, count: 1 })) : [group],
    isExact: isValueKept && count === setCount,
    lostText: isValueKept || isOpenEnded ? undefined : target?.text,
  };
}

function applyDefaults({ groups }: Prescription, defaults: TargetDefaults): WrittenGroup[] {
  const defaultGroups = defaults.prescription?.groups ?? [];
  return groups.flatMap((group) => {
    const count = group.count ?? defaults.roundCount ?? null;
    const inheritedGroups =
      count === null && !group.target ? defaultGroups : defaultGroups.slice(0, 1);
    if (inheritedGroups.length === 0 || (count !== null && group.target))
      return { ...group, count };
    return inheritedGroups.map((inherited) => ({
      count: count ?? inherited.count,
      target: group.target ?? inherited.target,
      isAmrap: group.target ? group.isAmrap : inherited.isAmrap,
      load: group.load ?? inherited.load,
      rpe: group.rpe ?? inherited.rpe,
    }));
  });
}

/** Reads `3×5, 1×AMRAP` as `3×5, 1×5+`. */
function inheritMinimumReps(
  group: WrittenGroup,
  index: number,
  groups: readonly WrittenGroup[],
): WrittenGroup {
  const target = groups[index - 1]?.target;
  const isOpenEnded = group.count === 1 && group.target?.kind === 'F' && group.target.value === 0;
  return isOpenEnded && target?.value ? { ...group, target, isAmrap: true } : group;
}

/** Joins neighbours that differ only in their count, and drops the sets past an item's limits. */
function compactGroups(groups: readonly PlanGroup[]): PlanGroup[] {
  const getKey = (group: PlanGroup): string =>
    JSON.stringify({ ...group, count: 0, isAmrap: undefined });
  const compacted: PlanGroup[] = [];
  let freeSetCount = MAX_SETS_PER_SPLIT_ITEM;
  for (const group of groups) {
    const count = Math.min(group.count, freeSetCount);
    if (count === 0) break;
    freeSetCount -= count;
    const previous = compacted.at(-1);
    if (previous && !previous.isAmrap && getKey(previous) === getKey(group)) {
      compacted[compacted.length - 1] = { ...group, count: previous.count + count };
    } else {
      compacted.push({ ...group, count });
    }
  }
  return compacted.slice(0, MAX_SET_GROUPS_PER_WEEK);
}

const countSets = (groups: readonly PlanGroup[]): number =>
  groups.reduce((sum, { count }) => sum + count, 0);

/** `lostTexts` are the written targets that the exercise or a limit did not allow. */
export function resolveTargets(
  prescription: Prescription,
  exercise: Exercise | undefined,
  defaults: TargetDefaults = {},
): PlanTargets & { lostTexts: string[] } {
  const results = applyDefaults(prescription, defaults)
    .map(inheritMinimumReps)
    .map((group) => resolveGroup(group, exercise));
  const allGroups = results.flatMap((result) => result.groups);
  const groups = compactGroups(allGroups);
  const [firstGroup] = groups;
  return {
    sets: countSets(groups),
    reps: firstGroup?.reps ?? 0,
    maxReps: firstGroup?.maxReps ?? null,
    durationSec: firstGroup?.durationSec ?? null,
    distanceM: firstGroup?.distanceM,
    groups,
    restSec: prescription.restSec ?? defaults.prescription?.restSec ?? null,
    needsReview:
      prescription.isAmbiguous ||
      countSets(groups) < countSets(allGroups) ||
      results.some(({ isExact }) => !isExact),
    lostTexts: results.flatMap(({ lostText }) => lostText ?? []),
  };
}
