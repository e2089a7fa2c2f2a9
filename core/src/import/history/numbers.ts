import type { DecimalSeparator } from '../../models/importOptions';
import { rejectCell } from './errors';

const DECIMAL_SEPARATORS: readonly DecimalSeparator[] = ['.', ','];

/** Called only for a number such as 1.234. */
export type GetDecimalSeparator = () => DecimalSeparator | undefined;

/** Reads as a decimal fraction or as a weight of one or two thousand pounds. */
const AMBIGUOUS_NUMBER = /^[12][.,]\d{3}$/;
const PLAIN_NUMBER = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const DURATION_PART = /(\d+(?:[.,]\d+)?) ?(\p{L}+)\.?,? ?/gu;
const MAX_DURATION_LENGTH = 40;
const MAX_NUMBER_LENGTH = 40;
/** In a sheet, a workout's duration without a unit is in minutes up to this value. */
const MAX_BARE_WORKOUT_MINUTES = 300;
/** Words after a number that do not change it. */
export const NUMBER_SUFFIX = /(?: ?reps?)?(?: (?:each|ea|per)(?: (?:side|leg|arm|hand))?\.?)?$/i;

/** The German "Std" precedes the pattern for seconds, which it also matches. A Nordic "t" is hours, a German "T" days. */
const DURATION_UNITS: readonly [RegExp, number][] = [
  [/^(h|std|[uч時小시])/i, 3600],
  [/^t/, 3600],
  [/^[mм分분]/i, 60],
  [/^[sс秒초]/i, 1],
  [/^[djtд]/i, 86_400],
];

/** Returns the separator that the unambiguous numbers among `texts` use, if they agree on one. */
export function detectDecimalSeparator(texts: readonly string[]): DecimalSeparator | undefined {
  const numberTexts = texts
    .filter(({ length }) => length <= MAX_NUMBER_LENGTH)
    .map((text) => text.replace(/[^\d.,]/g, ''))
    .filter((text) => !AMBIGUOUS_NUMBER.test(text));
  const separators = DECIMAL_SEPARATORS.filter((separator) =>
    numberTexts.some((text) => /([.,])\d+$/.exec(text)?.[1] === separator),
  );
  return separators.length === 1 ? separators[0] : undefined;
}

/** Accepts a decimal point or comma and digit grouping. */
export function parseNumber(text: string, getDecimalSeparator: GetDecimalSeparator): number {
  let digits = text.replace(/[\s'’](?=\d{3}(?!\d))|(?<!\d)[\s'’]|[\s'’]$/g, '').replace('−', '-');
  if (AMBIGUOUS_NUMBER.test(digits)) {
    const decimalSeparator = getDecimalSeparator();
    if (!decimalSeparator) rejectCell({ optionName: 'decimalSeparator' }, digits);
    if (!digits.includes(decimalSeparator)) digits = digits.replace(/[.,]/, '');
  }
  digits = digits.replace(/,(?=\d{3}\.)|\.(?=\d{3},)/, '').replace(',', '.');
  return PLAIN_NUMBER.test(digits) ? Number(digits) : rejectCell('invalid_number', text);
}

/** Reads `2h 38m`, `1h 2min`, `55s`, `0:01:15`, `1:15`, `1:15 hr` or a number of `unitSec` seconds. */
export function parseDurationSec(text: string, unitSec = 1): number {
  if (text.length > MAX_DURATION_LENGTH) rejectCell('invalid_duration', text);
  if (unitSec > 1 && /^\d+(?:[.,]\d+)?$/.test(text))
    return Math.round(Number(text.replace(',', '.')) * unitSec);
  const [, clock, clockUnit = ''] = /^(\d+:\d\d) ?(h|hrs?|std|mins?)\.?$/i.exec(text) ?? [];
  if (clock) return parseDurationSec(/^m/i.test(clockUnit) ? clock : `${clock}:00`);
  // Three digits after a separator are a group of thousands.
  const clockText = text.replace(/^([1-9]\d{0,2})[.,\s'’](\d{3})\b/, '$1$2').replace(',', '.');
  if (/^\d+(?::\d\d?){0,2}(?:\.\d+)?$/.test(clockText)) {
    return Math.round(clockText.split(':').reduce((sum, part) => sum * 60 + Number(part), 0));
  }
  let totalSec = 0;
  const remainder = text
    .replace(/\s+/g, ' ')
    .replace(DURATION_PART, (_, amount: string, unit: string) => {
      const unitSec = DURATION_UNITS.find(([pattern]) => pattern.test(unit))?.[1] ?? NaN;
      totalSec += Number(amount.replace(',', '.')) * unitSec;
      return '';
    });
  if (remainder !== '' || Number.isNaN(totalSec)) rejectCell('invalid_duration', text);
  return Math.round(totalSec);
}

/** Pads 45.123 to 45.1230 where the file's other numbers show that it is no grouped integer. */
export function padFraction(text: string, getDecimalSeparator: GetDecimalSeparator): string {
  const separator = /^\d+([.,])\d{3}$/.exec(text)?.[1];
  return separator && separator === getDecimalSeparator() ? `${text}0` : text;
}

/** A sheet writes 75 minutes as `75` or `1:15`, which are seconds in an app's export. */
export function parseSheetDurationSec(text: string): number {
  if (/^0?[0-4]:\d\d$/.test(text)) return parseDurationSec(`${text}:00`);
  return parseDurationSec(
    text,
    parseFloat(text) <= MAX_BARE_WORKOUT_MINUTES && !/\d{3}$/.test(text.slice(1)) ? 60 : 1,
  );
}
