import {
  MAX_LOAD_PERCENT,
  MAX_REST_SEC,
  MAX_WEIGHT_KG,
  MIN_LOAD_PERCENT,
} from '../../models/limits';
import type { Unit } from '../../models/primitives';
import type { SetLoad } from '../../models/workouts';
import { convertToKg } from '../../rules/units';
import type { Token } from './tokenizer';

const MAX_RPE = 10;
/** A number without a unit after `@` is an RPE from this value to `MAX_RPE`, and otherwise a weight. */
const MIN_BARE_RPE = 5;
/** A rest without a unit is in minutes up to this value. */
const MAX_BARE_REST_MINUTES = 10;

/** A weight's `unit` is `null` when the line states none. */
export type PlanLoad =
  Exclude<SetLoad, { type: 'fixed' }> | { type: 'fixed'; weight: number; unit: Unit | null };

export function findLoadUnit(text: string): Unit | '%' | null {
  if (text.includes('%')) return '%';
  if (/kg|kilo/i.test(text)) return 'kg';
  return /lb|pound|#/i.test(text) ? 'lb' : null;
}

export function isEffort({ role, text, value }: Token): boolean {
  const isBareRpe = !findLoadUnit(text) && value >= MIN_BARE_RPE && value <= MAX_RPE;
  return role === 'effort' || (role === 'at' && isBareRpe);
}

/** Of a range, this is the easier end. Returns `null` for a value out of range. */
export function readRpe({ text, value, maxValue }: Token): number | null {
  const rpe = /rir/i.test(text) ? MAX_RPE - (maxValue ?? value) : value;
  return rpe >= 1 && rpe <= MAX_RPE ? rpe : null;
}

export function readRestSec({ text, value }: Token): number | null {
  const isSeconds = /\d:\d|\d ?(?:s|"|”|′′)/i.test(text);
  const isMinutes = !isSeconds && (/\d ?[m'’′]/i.test(text) || value <= MAX_BARE_REST_MINUTES);
  const restSec = Math.round(isMinutes ? value * 60 : value);
  return restSec <= MAX_REST_SEC ? restSec : null;
}

/** `listUnit` is the unit that ends a list such as `65/75/85%`. Returns `null` for a load that a split cannot hold. */
export function readLoad(
  { text, value }: Token,
  listUnit: Unit | '%' | null,
  isOfTopSet: boolean,
): PlanLoad | null {
  const unit = findLoadUnit(text) ?? listUnit;
  if (unit !== '%') {
    const isValid = value > 0 && convertToKg(value, unit ?? 'kg') <= MAX_WEIGHT_KG;
    return isValid && !/plate/i.test(text) ? { type: 'fixed', weight: value, unit } : null;
  }
  if (text.startsWith('-')) return { type: 'topSet', percent: 100 - value };
  if (text.includes('+') || value < MIN_LOAD_PERCENT || value > MAX_LOAD_PERCENT) return null;
  return { type: isOfTopSet ? 'topSet' : 'trainingMax', percent: value };
}
