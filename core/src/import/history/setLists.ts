import type { CustomExerciseDraft } from '../../models/exercises';
import { MAX_NAME_LENGTH, MAX_SETS_PER_SPLIT_ITEM } from '../../models/limits';
import { inferExerciseDraft } from '../exerciseInference';
import { matchExercise } from '../exerciseMatching';
import { rejectCell } from './errors';
import { MAX_SET_COUNT_IN_PRODUCT, MAX_USUAL_REPS, type SetNotation } from './setNotation';

const MAX_LIST_LENGTH = 500;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const WEIGHT = String.raw`(?:bw ?\+ ?|[+-])?${NUMBER} ?(?:kgs?|lbs?)?|bw`;
const PRODUCT = new RegExp(
  String.raw`^(${WEIGHT}) ?[x×*] ?(${WEIGHT}|[\d:]+ ?[a-z]*)(?: ?(?:[x×*@]|at| ) ?(${WEIGHT}))?$`,
  'i',
);
const REPS_AT_WEIGHT = new RegExp(String.raw`^(\d+) ?@ ?(${WEIGHT})$`, 'i');
/** A comma is decimal before the fractions that plates give, when a unit or a product sign follows. */
const LIST_SEPARATOR =
  /\s*(?:[;/|\n]|,(?!(?:0+|50?|[27]5) ?(?:[x×*]|kg|lb))|(?<=[x×*] ?\d+),(?=\d+ ?[x×*]))\s*|(?<=\d)\s+(?=[\d.]+(?:kg|lbs?)?(?:[x×*]|\s\d|$))/i;
const NO_COUNT = /^\s*(?:0(?:[.,]0+)?|-|n\/?a|null|none)?$/i;
const WHOLE_NUMBER = /^\s*(?:\d*|\d+[.,]0+)\s*$/;

/** The texts of one set. An omitted one is that of the row. */
export interface SetTexts {
  reps: string;
  weight?: string;
}

type ListTexts = Record<'exerciseName' | 'reps' | 'setCount' | 'weight', string>;

function resolveExercise(text: string): CustomExerciseDraft {
  const name = text.slice(0, MAX_NAME_LENGTH);
  return matchExercise(name) ?? inferExerciseDraft(name);
}

export function isSingleValue(text: string): boolean {
  return text.length > MAX_LIST_LENGTH || WHOLE_NUMBER.test(text);
}

function repeatSet(set: SetTexts, countText: string): SetTexts[] {
  const count = Number(countText.replace(',', '.').replace(/ ?(?:sets?|x)$/i, ''));
  const isValid = Number.isInteger(count) && count >= 0 && count <= MAX_SETS_PER_SPLIT_ITEM;
  return isValid ? Array<SetTexts>(count).fill(set) : rejectCell('invalid_set_count', countText);
}

function splitList(text: string): string[] {
  const trimmedText = text.trim();
  if (PRODUCT.test(trimmedText) && !/[x×*] ?\d+,\d+(?: ?[x×*]|$)/i.test(trimmedText))
    return [trimmedText];
  if (/^\d+(?:-\d+){2,}$/.test(trimmedText)) return trimmedText.split('-');
  return /\d/.test(text) ? trimmedText.split(LIST_SEPARATOR).filter(Boolean) : [text];
}

/** Reads `8`, `60×8`, `8×60kg`, `8@60`, `3×8`, `3×8@60` and `60×8×3`. */
function parsePart(
  text: string,
  mayCountSets: boolean,
  row: ListTexts,
  notation: SetNotation,
): SetTexts[] {
  const [, repsBeforeAt, weightAfterAt] = REPS_AT_WEIGHT.exec(text) ?? [];
  if (repsBeforeAt) return [{ reps: repsBeforeAt, weight: weightAfterAt }];
  const [, first, second = '', third] = PRODUCT.exec(text) ?? [];
  if (!first) return [{ reps: text }];
  const isCount =
    /^\d+ ?$/.test(first) && Number(first) >= 1 && Number(first) <= MAX_SET_COUNT_IN_PRODUCT;
  if (third) {
    const isCountLast = notation.isCountLast && /[x×*] ?\d$/i.test(text);
    return isCount && !isCountLast
      ? repeatSet({ reps: second, weight: third }, first)
      : repeatSet({ reps: second, weight: first }, third);
  }
  if (/kg|lb|bw|[.,]/i.test(second)) return [{ reps: first, weight: second }];
  const createSet = (isWeightLast: boolean): SetTexts[] => [
    isWeightLast ? { reps: first, weight: second } : { reps: second, weight: first },
  ];
  if (/kg|lb|bw|[.,]/i.test(first)) return createSet(false);
  if (notation.isWeightStated) return createSet(notation.isWeightLast);
  const hasWeight = row.weight.trim() !== '';
  const [isFirstLarge, isSecondLarge] = [
    Number(first) > MAX_USUAL_REPS,
    Number(second) > MAX_USUAL_REPS,
  ];
  // `5×100` is a set of a squat, and five sets of a plank.
  const hasLoadFactor =
    isCount &&
    !hasWeight &&
    isSecondLarge &&
    resolveExercise(row.exerciseName).trackingType === 'weighted';
  if (isCount && (mayCountSets || hasWeight) && !hasLoadFactor)
    return repeatSet({ reps: second }, first);
  // Beside a weight, `12×3` is 3 sets of 12.
  if (hasWeight)
    return Number(second) <= MAX_SET_COUNT_IN_PRODUCT
      ? repeatSet({ reps: first }, second)
      : [{ reps: text }];
  return createSet(
    Number(first) > 0 && (isFirstLarge === isSecondLarge ? notation.isWeightLast : isSecondLarge),
  );
}

/** Reads the reps cell of a column that holds one set. */
export function parseSetCell(row: ListTexts, notation: SetNotation): SetTexts[] {
  const { reps } = row;
  return isSingleValue(reps) ? [{ reps }] : parsePart(reps.trim(), false, row, notation);
}

/** Reads the sets of a row from its reps cell and its set count. Throws `CellError` when they disagree. */
export function parseSetList(row: ListTexts, notation: SetNotation): SetTexts[] {
  const { reps: repsText, setCount: countText } = row;
  // A weight per side of a barbell leaves that of the bar unknown.
  if (
    /(?:kg|lb)s? ?(?:\/ ?|each |per )side/i.test(repsText) &&
    resolveExercise(row.exerciseName).barType === 'barbell'
  )
    rejectCell('invalid_number', repsText);
  const parts = isSingleValue(repsText)
    ? []
    : splitList(repsText.replace(/ ?(?:\/ ?|each |per )(?:side|leg|arm)/gi, ''));
  const sets =
    parts.length === 0
      ? [{ reps: repsText }]
      : parts.flatMap((part) => parsePart(part, parts.length === 1, row, notation));
  // In `60×8, 7, 6` the weight continues.
  for (const [index, set] of sets.entries()) set.weight ??= sets[index - 1]?.weight;
  const [firstSet] = sets;
  if (!firstSet || NO_COUNT.test(countText.trim())) return sets;
  const repeatedSets = repeatSet(firstSet, countText.normalize('NFKC').trim());
  if (sets.length === 1) return repeatedSets;
  return sets.length === repeatedSets.length
    ? sets
    : rejectCell('invalid_set_count', `${countText} × ${repsText}`);
}

/** `62,5` and `11,25` are fractions that plates give, but `20,25` is two similar weights. */
function isDecimalWeight(text: string): boolean {
  const [, integer, fraction] = /^\s*(\d+),(\d|[27]5|[05]0)\s*[a-z]*\s*$/i.exec(text) ?? [];
  const isPair =
    Number(integer) % 5 === 0 && Math.abs(Math.log2(Number(integer) / Number(fraction))) < 1;
  return fraction !== undefined && (fraction.length === 1 || !isPair);
}

/** Returns the weights that `text` lists, as `60/70/80` does, or an empty array. */
export function splitWeightList(text: string): string[] {
  if (isSingleValue(text) || isDecimalWeight(text)) return [];
  const unit = /(?:kg|lb)s?\s*$/i.exec(text)?.[0] ?? '';
  return splitList(text).map((part) => (/\d$/.test(part) ? part + unit : part));
}
