import { MAX_SETS_PER_SPLIT_ITEM } from '../../models/limits';
import { rejectCell } from './errors';

const MAX_LIST_LENGTH = 500;
/** A larger first factor, as in `60×8`, is a weight. */
const MAX_SET_COUNT_IN_PRODUCT = 10;
/** In `8×60`, a second factor above this is the weight if the first is below it. */
const MAX_USUAL_REPS = 30;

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
function parsePart(text: string, mayCountSets: boolean, hasWeight = false): SetTexts[] {
  const [, repsBeforeAt, weightAfterAt] = REPS_AT_WEIGHT.exec(text) ?? [];
  if (repsBeforeAt) return [{ reps: repsBeforeAt, weight: weightAfterAt }];
  const [, first, second = '', third] = PRODUCT.exec(text) ?? [];
  if (!first) return [{ reps: text }];
  const isCount =
    /^\d+ ?$/.test(first) && Number(first) >= 1 && Number(first) <= MAX_SET_COUNT_IN_PRODUCT;
  if (third) {
    return isCount
      ? repeatSet({ reps: second, weight: third }, first)
      : repeatSet({ reps: second, weight: first }, third);
  }
  if (/kg|lb|bw|[.,]/i.test(second)) return [{ reps: first, weight: second }];
  if (isCount && (mayCountSets || hasWeight)) return repeatSet({ reps: second }, first);
  // Beside a weight, `12×3` is 3 sets of 12.
  if (hasWeight)
    return Number(second) <= MAX_SET_COUNT_IN_PRODUCT
      ? repeatSet({ reps: first }, second)
      : [{ reps: text }];
  const isWeightLast =
    Number(first) > 0 && Number(first) < MAX_USUAL_REPS && Number(second) > MAX_USUAL_REPS;
  return [isWeightLast ? { reps: first, weight: second } : { reps: second, weight: first }];
}

/** Reads the cell of a column that holds one set. */
export function parseSetCell(text: string): SetTexts[] {
  return isSingleValue(text) ? [{ reps: text }] : parsePart(text.trim(), false);
}

/** Reads the sets of a row from its reps cell and its set count. Throws `CellError` when they disagree. */
export function parseSetList(repsText: string, countText: string, hasWeight: boolean): SetTexts[] {
  const parts = isSingleValue(repsText)
    ? []
    : splitList(repsText.replace(/ ?\/ ?(?:side|leg|arm)/i, ''));
  const sets =
    parts.length === 0
      ? [{ reps: repsText }]
      : parts.flatMap((part) => parsePart(part, parts.length === 1, hasWeight));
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

/** Returns a weight for each set when `text` lists that many, as `60/70/80` does. */
export function splitWeightList(text: string, setCount: number): string[] {
  if (setCount < 2 || isSingleValue(text) || /^\s*\d+,(?:\d|[27]5|50)\s*[a-z]*\s*$/i.test(text))
    return [];
  const parts = splitList(text);
  const unit = /(?:kg|lb)s?\s*$/i.exec(text)?.[0] ?? '';
  return parts.length === setCount
    ? parts.map((part) => (/\d$/.test(part) ? part + unit : part))
    : [];
}
