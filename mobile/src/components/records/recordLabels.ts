import { EXERCISE_IDS_BY_MAIN_LIFT, findMainLift } from '@rackmates/core/catalog/mainLifts';
import type { MainLift, TrackingType } from '@rackmates/core/models/exercises';
import type { Unit } from '@rackmates/core/models/primitives';
import type { PersonalRecord } from '@rackmates/core/models/records';
import type { RankStandard } from '@rackmates/core/models/users';
import { MAX_EPLEY_REPS, type RecordType } from '@rackmates/core/rules/recordValues';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { formatCount, formatOneRepMax, formatSet, formatWeight } from '../../utils/format';

const TIER_NAMES = ['Bronze', 'Silver', 'Gold', 'Platinum', 'Diamond', 'Master', 'Legend'];

export const RECORD_TYPE_LABELS: Record<RecordType, string> = {
  e1rm: 'Est. max',
  weight: 'Heaviest',
  reps: 'Most reps',
};

export function getTierName(tier: number): string {
  return TIER_NAMES[tier - 1] ?? 'Unranked';
}

export const STANDARD_NAMES: Record<RankStandard, string> = {
  default: 'Default',
  womens: "Women's",
};

/** "Women's standards" */
export function getStandardLabel(standard: RankStandard = 'default'): string {
  return `${STANDARD_NAMES[standard]} standards`;
}

/** "Gold in Squat (women's standards)". A sentence leaves the default standard unnamed. */
export function appendStandard(rankText: string, standard: RankStandard = 'default'): string {
  return standard === 'default'
    ? rankText
    : `${rankText} (${getStandardLabel(standard).toLowerCase()})`;
}

export function getLiftName(lift: MainLift): string {
  return getExercise(EXERCISE_IDS_BY_MAIN_LIFT[lift][0]).name;
}

/** "93.3 kg", "82.5 kg", "12 reps" */
export function formatRecordValue(type: RecordType, value: number, unit: Unit): string {
  if (type === 'reps') return formatCount(value, 'rep');
  return type === 'e1rm' ? formatOneRepMax(value, unit) : formatWeight(value, unit);
}

export function formatRecordSet(
  { weightKg, reps }: Pick<PersonalRecord, 'weightKg' | 'reps'>,
  trackingType: TrackingType,
  unit: Unit,
): string {
  return formatSet({ weightKg, reps, durationSec: null }, trackingType, unit);
}

/** Returns why `lift` has no estimated max. */
export function explainMissingMax(records: readonly PersonalRecord[], lift: MainLift): string {
  const types = records
    .filter(({ exerciseId }) => findMainLift(exerciseId) === lift)
    .map(({ type }) => type);
  if (types.includes('weight')) return `Needs a set of ${MAX_EPLEY_REPS} reps or fewer`;
  return types.includes('reps') ? 'Needs a set with weight' : 'No sets yet';
}
