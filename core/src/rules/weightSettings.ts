import type { ExercisePreference } from '../models/exercises';
import type { Unit } from '../models/primitives';
import { getDisplayWeight, isExactWeight } from './units';

/** A setting of an exercise that has its own value in each unit, since the equipment differs. */
export type WeightSetting = 'barWeight' | 'weightStep';

export type WeightPreference = Pick<ExercisePreference, `${WeightSetting}${'Kg' | 'Lb'}`>;

const DEFAULT_VALUES: Record<WeightSetting, Record<Unit, number>> = {
  barWeight: { kg: 20, lb: 45 },
  weightStep: { kg: 2.5, lb: 5 },
};

/** A kg field that holds a conversion was chosen in lb. "No bar" applies to both units. */
function readValues(
  preference: WeightPreference,
  setting: WeightSetting,
): { kg: number | null; lb: number | undefined } {
  const kg = preference[`${setting}Kg`];
  if (kg !== null && !isExactWeight(kg, 'kg'))
    return { kg: null, lb: getDisplayWeight(kg, 'lb', 2) };
  return { kg, lb: preference[`${setting}Lb`] ?? (kg === 0 ? 0 : undefined) };
}

/** Returns the setting's value in `unit`. */
export function getWeightSetting(
  preference: WeightPreference,
  setting: WeightSetting,
  unit: Unit,
): number {
  return readValues(preference, setting)[unit] ?? DEFAULT_VALUES[setting][unit];
}

/** Returns the changes that store `value` for `unit` and keep the other unit's value. */
export function buildWeightSettingChanges(
  preference: WeightPreference,
  setting: WeightSetting,
  unit: Unit,
  value: number,
): Partial<WeightPreference> {
  const values = readValues(preference, setting);
  values[unit] = value;
  return { [`${setting}Kg`]: values.kg, [`${setting}Lb`]: values.lb };
}
