import { MAX_BODYWEIGHT_KG, MAX_WEIGHT_KG, MIN_BODYWEIGHT_KG } from '../../models/limits';
import type { Unit } from '../../models/primitives';
import { convertToKg } from '../../rules/units';
import { rejectCell } from './errors';
import { NUMBER_SUFFIX, parseNumber, type GetDecimalSeparator } from './numbers';

const WEIGHT_WITH_UNIT = /^(.*\d)\s*(\p{L}{1,10}|#)\.?$/iu;
/** Any added or assisting weight follows it, as in `BW+10`. */
const BODYWEIGHT_PREFIX =
  /^(?:bwt?|body ?(?:weight|wt)?|eigengewicht|körpergewicht|peso corporal|pdc) ?(?=$|[+-])/i;

interface WeightOptions {
  defaultUnit?: Unit;
  getDecimalSeparator: GetDecimalSeparator;
}

function parseUnit(text: string): Unit {
  if (/^(kgs?|kilo\w*|кг|公斤)$/i.test(text)) return 'kg';
  return /^(lbs?|pounds?|#|磅)$/i.test(text) ? 'lb' : rejectCell('unknown_unit', text);
}

export function resolveUnit(
  unitText: string,
  cellText: string,
  { defaultUnit }: WeightOptions,
): Unit {
  if (unitText) return parseUnit(unitText);
  return defaultUnit ?? rejectCell({ optionName: 'defaultUnit' }, cellText);
}

/** The sign is kept, because some sources write assistance as a negative weight. */
export function parseWeightKg(text: string, columnUnit: string, options: WeightOptions): number {
  const loadText = text.replace(BODYWEIGHT_PREFIX, '').replace(NUMBER_SUFFIX, '') || '0';
  const [, numberText = loadText, cellUnit] = WEIGHT_WITH_UNIT.exec(loadText) ?? [];
  const weight = parseNumber(numberText, options.getDecimalSeparator);
  if (weight === 0) return 0;
  const weightKg = convertToKg(weight, resolveUnit(cellUnit || columnUnit, text, options));
  return Math.abs(weightKg) <= MAX_WEIGHT_KG ? weightKg : rejectCell('weight_out_of_range', text);
}

export function parseBodyweightKg(
  text: string,
  columnUnit: string,
  options: WeightOptions,
): number | null {
  const weightKg = parseWeightKg(text, columnUnit, options);
  if (weightKg === 0) return null;
  return weightKg >= MIN_BODYWEIGHT_KG && weightKg <= MAX_BODYWEIGHT_KG
    ? weightKg
    : rejectCell('bodyweight_out_of_range', text);
}
