import type { ProgressionRule } from '../../models/progression';
import type { SetGroup, SplitItem } from '../../models/splits';
import { createIncrement, DEFAULT_RULES } from '../../rules/progression/ruleDefaults';

export type Experience = 'beginner' | 'novice' | 'intermediate';
export type StarterEquipment = 'gym' | 'barbell' | 'dumbbells' | 'bodyweight';

export type StarterGroup = Omit<SetGroup, 'id' | 'weekId'>;

export interface StarterItem extends Pick<
  SplitItem,
  'exerciseId' | 'rule' | 'note' | 'sharesProgress' | 'trainingMaxExerciseId'
> {
  groups: readonly StarterGroup[];
  /** By week name, for the weeks that differ from `groups`. An empty list skips the week. */
  groupsByWeek?: Readonly<Record<string, readonly StarterGroup[]>>;
  /** Takes the longer rest when the user asks for that. */
  isHeavy?: boolean;
}

export interface StarterSplit {
  name: string;
  /** One line for the list, in a beginner's words. */
  description: string;
  /** How the weights move. */
  method: string;
  credit: string;
  experience: readonly Experience[];
  daysPerWeek: readonly number[];
  equipment: StarterEquipment;
  weekNames?: readonly string[];
  itemsByDayName: Readonly<Record<string, readonly StarterItem[]>>;
}

export function createLinearRule(incrementKg: number): ProgressionRule & { type: 'linear' } {
  return { ...DEFAULT_RULES.linear, increment: createIncrement(incrementKg) };
}

/** Straight sets that add `incrementKg` after each success. */
export function defineLinearItem(
  exerciseId: string,
  count: number,
  reps: number,
  incrementKg = 2.5,
): StarterItem {
  return {
    exerciseId,
    groups: [{ count, reps }],
    rule: createLinearRule(incrementKg),
    isHeavy: true,
  };
}

/** A rep range that adds `incrementKg` once every set is at its top. */
export function defineRangeItem(
  exerciseId: string,
  count: number,
  reps: number,
  maxReps?: number,
  incrementKg = 2.5,
): StarterItem {
  return {
    exerciseId,
    groups: [{ count, reps, maxReps }],
    rule: { type: 'double', increment: createIncrement(incrementKg) },
    isHeavy: incrementKg > 0 && (maxReps ?? reps) <= 8,
  };
}

/** A rep range that adds no weight. */
export function defineBodyweightItem(
  exerciseId: string,
  count: number,
  reps: number,
  maxReps: number,
  note?: string,
): StarterItem {
  return { ...defineRangeItem(exerciseId, count, reps, maxReps, 0), ...(note && { note }) };
}

export function defineTimedItem(
  exerciseId: string,
  count: number,
  durationSec: number,
): StarterItem {
  return { exerciseId, groups: [{ count, reps: 0, durationSec }] };
}

export function shareProgress(item: StarterItem): StarterItem {
  return { ...item, sharesProgress: true };
}
