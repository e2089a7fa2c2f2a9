import type { Exercise } from '../models/exercises';
import type { PerformedSet } from '../models/training';
import type { SetType, SetValues } from '../models/workouts';
import type { TemplateItem } from '../models/workoutTemplates';
import { findMeasure, getSetFields, TRACKING_DEFINITIONS, type SetField } from './tracking';
import { assignSetSlots, getPlannedType, isWarmupSet, type SetSlot } from './workoutProgress';

/** For an exercise with neither a target nor last-time numbers. */
const DEFAULT_PREFILL_REPS = 8;

type SlottedSet = SetSlot & { set: PerformedSet };

export function pickSetValues({ weightKg, reps, durationSec, distanceM }: SetValues): SetValues {
  return { weightKg, reps, durationSec, distanceM };
}

/** Returns the changes that give a set exactly `values`, which includes clearing its distance. */
export function buildValueChanges(values: SetValues): SetValues {
  return { ...pickSetValues(values), distanceM: values.distanceM ?? null };
}

export function countOccurrences(
  blocks: readonly { exerciseId: string }[],
  exerciseId: string,
): number {
  return blocks.filter((block) => block.exerciseId === exerciseId).length;
}

/** An exercise's second block in a workout follows its second block last time, else its final one. */
export function selectLastTimeSets(
  lastTimeBlocks: readonly (readonly PerformedSet[])[],
  occurrenceIndex: number,
): readonly PerformedSet[] {
  const sets = lastTimeBlocks[occurrenceIndex];
  return sets?.length ? sets : (lastTimeBlocks.findLast(({ length }) => length > 0) ?? []);
}

function listSlottedSets(sets: readonly PerformedSet[]): SlottedSet[] {
  return assignSetSlots(sets).map((slottedSet) => ({ ...slottedSet, ...slottedSet.set.slot }));
}

function countSlots(slots: readonly SetSlot[], isWarmup: boolean): number {
  return slots.findLast((slot) => slot.isWarmup === isWarmup)?.setNumber ?? 0;
}

function hasSameSlot(left: SetSlot, right: SetSlot): boolean {
  return (
    left.isWarmup === right.isWarmup &&
    left.setNumber === right.setNumber &&
    left.dropNumber === right.dropNumber
  );
}

/** Returns the set that was done in `slot` last time. */
export function findLastTimeSet(
  lastTimeSets: readonly PerformedSet[],
  slot: SetSlot,
): PerformedSet | undefined {
  return listSlottedSets(lastTimeSets).find((candidate) => hasSameSlot(candidate, slot))?.set;
}

/** A slot that was skipped or is new repeats the closest earlier set of its kind, else the first. */
function findSourceSet(lastTime: readonly SlottedSet[], slot: SetSlot): PerformedSet | undefined {
  const siblings = lastTime.filter(
    ({ isWarmup, dropNumber }) => isWarmup === slot.isWarmup && dropNumber === 0,
  );
  const source =
    lastTime.find((candidate) => hasSameSlot(candidate, slot)) ??
    siblings.findLast(({ setNumber }) => setNumber <= slot.setNumber) ??
    siblings[0];
  return source?.set;
}

/**
 * Returns the values of a new row: those of `source`, else the item's targets, else defaults. The
 * target decides between distance and time, and a field that the row does not show stays empty.
 */
export function getTargetValues(item: TemplateItem, source: Partial<SetValues> = {}): SetValues {
  const { trackingType } = item.exercise;
  const { defaultMeasure, defaultTargets } = TRACKING_DEFINITIONS[trackingType];
  const { reps, durationSec, distanceM } = item;
  const targets: Partial<SetValues> = { reps: reps ?? undefined, durationSec, distanceM };
  const measure =
    findMeasure(trackingType, targets) ?? findMeasure(trackingType, source) ?? defaultMeasure;
  targets[measure] ??= measure === 'reps' ? DEFAULT_PREFILL_REPS : defaultTargets[measure];
  const values: SetValues = { weightKg: 0, reps: 0, durationSec: null };
  const getValue = (field: SetField): number => source[field] || (targets[field] ?? 0);
  for (const field of getSetFields(trackingType, { [measure]: 1 })) values[field] = getValue(field);
  return values;
}

/** The item gives the number of sets, and last time the drop sets that follow each. */
function planSetTypes(item: TemplateItem, lastTime: readonly SlottedSet[]): SetType[] {
  const { defaultTargets } = TRACKING_DEFINITIONS[item.exercise.trackingType];
  const {
    warmupSetCount = countSlots(lastTime, true),
    setCount = countSlots(lastTime, false) || defaultTargets.sets,
  } = item;
  const repeatType = (type: SetType, length: number): SetType[] =>
    Array.from({ length }, () => type);
  const countDropSets = (setNumber: number): number =>
    lastTime.findLast((slot) => !slot.isWarmup && slot.setNumber === setNumber)?.dropNumber ?? 0;
  return [
    ...repeatType('warmup', warmupSetCount),
    ...repeatType('normal', setCount).flatMap((type, index) => [
      type,
      ...repeatType('dropSet', countDropSets(index + 1)),
    ]),
  ];
}

/** Takes each set from its slot last time, else from the targets. */
export function prefillSets(
  item: TemplateItem,
  lastTimeSets: readonly PerformedSet[],
): PerformedSet[] {
  const lastTime = listSlottedSets(lastTimeSets);
  const setTypes = item.setTypes ?? planSetTypes(item, lastTime);
  return assignSetSlots(setTypes.map((type) => ({ type }))).map((slot) => ({
    ...getTargetValues(item, findSourceSet(lastTime, slot)),
    type: slot.set.type,
  }));
}

/** Describes logged sets for another lifter to follow: their types and targets, without their weights. */
export function createTemplateItem(
  exercise: Exercise,
  sets: readonly PerformedSet[],
  supersetGroup: number | null,
): TemplateItem {
  const slots = assignSetSlots(sets);
  const targetSet = sets.find((set) => !isWarmupSet(set)) ?? sets[0];
  return {
    exercise,
    setCount: countSlots(slots, false),
    warmupSetCount: countSlots(slots, true),
    setTypes: sets.map(getPlannedType),
    reps: targetSet?.reps || undefined,
    durationSec: targetSet?.durationSec || null,
    distanceM: targetSet?.distanceM || undefined,
    supersetGroup,
  };
}
