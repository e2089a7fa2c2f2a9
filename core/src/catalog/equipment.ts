import type { BarType } from '../models/exercises';

/** Only `barbell` gets the plate calculator, so equipment loaded at one end is a `machine`. */
export const BAR_TYPE_BY_EQUIPMENT = {
  barbell: 'barbell',
  ezBar: 'barbell',
  trapBar: 'barbell',
  dumbbell: 'dumbbell',
  kettlebell: 'dumbbell',
  cable: 'machine',
  machine: 'machine',
  smithMachine: 'machine',
  landmine: 'machine',
  plate: 'machine',
  other: 'machine',
  band: 'body',
  bodyweight: 'body',
} as const satisfies Record<string, BarType>;

export type Equipment = keyof typeof BAR_TYPE_BY_EQUIPMENT;

/** Returns the equipment among the canonical `tokens` of a name. */
export function listNamedEquipment(tokens: readonly string[]): Equipment[] {
  return (Object.keys(BAR_TYPE_BY_EQUIPMENT) as Equipment[]).filter(
    (equipment) => equipment !== 'other' && tokens.includes(equipment.toLowerCase()),
  );
}
