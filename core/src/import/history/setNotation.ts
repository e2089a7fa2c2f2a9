import { normalizeLabel } from './labels';
import type { HistoryTable } from './table';

/** A larger first factor, as in `60×8`, is a weight. */
export const MAX_SET_COUNT_IN_PRODUCT = 10;
/** Of two factors on either side of this value, the larger is the weight. */
export const MAX_USUAL_REPS = 30;
const INSPECTED_ROW_COUNT = 500;
const MAX_INSPECTED_LENGTH = 100;
const FACTORS = /(\d+)(?:\.\d+)? ?[x×*] ?(\d+)(?:\.\d+)?( ?[x×*] ?\d+)?/gi;

/** The order of the factors in a file's cells such as `12×20`, which no single cell can decide. */
export interface SetNotation {
  /** The header says that two factors are a weight and reps, so neither is a set count. */
  isWeightStated: boolean;
  isWeightLast: boolean;
  /** Three factors are weight, reps and sets. */
  isCountLast: boolean;
}

export function detectSetNotation({ columns, rows }: HistoryTable): SetNotation {
  const indexes = columns.flatMap(({ role }, index) => (role === 'reps' ? index : []));
  const label = normalizeLabel(columns[indexes[0] ?? -1]?.label ?? '');
  const [weightIndex, repsIndex] = [label.search(/weight|load|kg|lb/), label.indexOf('rep')];
  if (weightIndex >= 0 && repsIndex >= 0) {
    const isWeightLast = weightIndex > repsIndex;
    return { isWeightStated: !label.includes('sets'), isWeightLast, isCountLast: !isWeightLast };
  }
  let weightLastVotes = 0;
  let countLastVotes = 0;
  for (const { cells } of rows.slice(0, INSPECTED_ROW_COUNT)) {
    for (const index of indexes) {
      const text = cells[index]?.slice(0, MAX_INSPECTED_LENGTH) ?? '';
      for (const [, first, second, third] of text.matchAll(FACTORS)) {
        if (third) countLastVotes += Number(first) > MAX_SET_COUNT_IN_PRODUCT ? 1 : -1;
        else
          weightLastVotes +=
            Number(Number(second) > MAX_USUAL_REPS) - Number(Number(first) > MAX_USUAL_REPS);
      }
    }
  }
  return {
    isWeightStated: false,
    isWeightLast: weightLastVotes > 0,
    isCountLast: countLastVotes > 0,
  };
}
