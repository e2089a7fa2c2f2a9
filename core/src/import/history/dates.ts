import type { DateOrder } from '../../models/importOptions';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../rules/calendar';
import { rejectCell } from './errors';
import { normalizeLabel } from './labels';

/** `yearFirst` is for a year of two digits, which only a file's other dates can reveal. */
type DetectedDateOrder = DateOrder | 'yearFirst';

/** Called only for a date whose order is not evident. */
export type GetDateOrder = () => DetectedDateOrder | undefined;

interface DateTime {
  /** The date and time as written, encoded as if they were UTC. */
  localTime: number;
  /** `null` unless the text states its offset from UTC. */
  offsetMs: number | null;
}

/** English, Spanish, Portuguese, French, German, Italian, Dutch, Nordic, Polish, Turkish and Russian. */
const MONTH_PATTERNS = [
  /^(jan|ene|gen|sty|oca|янв)/,
  /^(feb|fev|lut|sub|фев)/,
  /^(mar|mrz|mrt|maa|мар)/,
  /^(apr|abr|avr|kwi|nis|апр)/,
  /^(may|mai|mag|maj|mei|ма[ия])/,
  /^(jun|juin|giu|cze|haz|июн)/,
  /^(jul|juil|lug|lip|tem|июл)/,
  /^(aug|ago|aou|sie|agu|авг)/,
  /^(sep|set|wrz|eyl|сен)/,
  /^(oct|okt|out|ott|paz|eki|окт)/,
  /^(nov|lis|kas|ноя)/,
  /^(dec|dic|dez|des|gru|ara|дек)/,
];

const TIME_OF_DAY =
  /(\d{1,2}):(\d{2})(?::(\d{2}(?:[.,]\d+)?))?\s*(?:([ap])\.?\s?m\.?)?\s*(z\b|utc|gmt)?(?:([+-])(\d{1,2}):?(\d{2})?$)?/i;
const YEAR_LAST_DATE = /^\D*(\d{1,2})([./ -]) ?(\d{1,2})\2 ?\d{2}/;
const SHORT_YEAR_FIRST_DATE = /^\D*([1-3]\d)[./-](?:0?[1-9]|1[0-2])[./-](\d\d)(?!\d)/;
const SPREADSHEET_SERIAL = /^\d{5}(?:[.,]\d+)?$/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const UNIX_TIME = /^\d{10}(\d{3})?(?:\.\d+)?$/;
const DATE_SHAPE =
  /(?<![\d.,])(?:\d{4}[-/.]\d\d?[-/.]\d|\d\d?([-/.])\d\d?\1\d\d|\d\d?[-. ]{1,2}\p{L}{3,9}[-., ]{1,2}\d\d)|^\p{L}{3,9}\.? \d\d?, \d{4}|^20\d{6}$/u;
const MAX_DATE_LENGTH = 80;

/** Whether `text` has the shape of a date. The date may still be invalid. */
export function isDateText(text: string): boolean {
  return text.length <= MAX_DATE_LENGTH && DATE_SHAPE.test(text.trim());
}

/** Whether `text` is a time without a date. */
export function isTimeOfDay(text: string): boolean {
  return text.length <= MAX_DATE_LENGTH && TIME_OF_DAY.exec(text.trim())?.[0] === text.trim();
}

export function replaceTimeOfDay(dateText: string, timeText: string): string {
  return `${dateText.replace(TIME_OF_DAY, '').trim()} ${timeText.trim()}`;
}

/** Whether dates such as `26-03-14` vary more in their last number than a history's years do. */
function isShortYearFirst(texts: readonly string[]): boolean {
  const matches = texts.map((text) => SHORT_YEAR_FIRST_DATE.exec(text));
  if (!matches.every((match) => match !== null)) return false;
  const getRange = (groupIndex: number): number => {
    const numbers = new Set(matches.map((match) => Number(match[groupIndex])));
    return Math.max(...numbers) - Math.min(...numbers);
  };
  return getRange(2) > getRange(1) + 1;
}

/** Returns the order that the dates prove, if any. A date written with dots has the day first. */
export function detectDateOrder(texts: readonly string[]): DetectedDateOrder | undefined {
  const matches = texts.map((text) => YEAR_LAST_DATE.exec(text)).filter((match) => match !== null);
  if (isShortYearFirst(matches.map(({ input }) => input))) return 'yearFirst';
  const isDayFirst = matches.some((match) => Number(match[1]) > 12);
  const isMonthFirst = matches.some((match) => Number(match[3]) > 12);
  if (isMonthFirst) return isDayFirst ? undefined : 'monthFirst';
  return isDayFirst || matches.every((match) => match[2] === '.') ? 'dayFirst' : undefined;
}

/** Returns `[year, month, day]`, or fewer numbers when `dateText` is not a date. */
function splitDate(dateText: string, getDateOrder: GetDateOrder): number[] {
  const label = normalizeLabel(dateText).replace(/^(\d{4})(\d{2})(\d{2})(?: 0$)?/, '$1 $2 $3');
  const numbers = (label.match(/\d+/g) ?? []).map(Number);
  const [first = 0, second = 0, third = 0] = numbers;
  const isYearFirst = first > 31;
  if (numbers.length === 2) {
    // The last match, because a weekday such as "mar." can precede the month.
    const month = (label.match(/\p{L}+/gu) ?? [])
      .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
      .reduce((lastMonth, wordMonth) => wordMonth || lastMonth, 0);
    return isYearFirst ? [first, month, second] : [second, month, first];
  }
  if (numbers.length !== 3) return [];
  if (isYearFirst) return numbers;
  const dateOrder = getDateOrder();
  if (dateOrder === 'yearFirst') return numbers;
  if (!dateOrder && first !== second) rejectCell({ optionName: 'dateOrder' }, dateText.trim());
  return dateOrder === 'monthFirst' ? [third, first, second] : [third, second, first];
}

/** Returns NaN for a date that does not exist. */
function parseDate(dateText: string, getDateOrder: GetDateOrder): number {
  if (/^\d{5} *$/.test(dateText)) return SPREADSHEET_EPOCH + Number(dateText) * DAY_MS;
  const [year = NaN, month = NaN, day = NaN] = splitDate(dateText, getDateOrder);
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.getTime() : NaN;
}

/** Returns NaN for a time that does not exist. */
function getTimeOfDayMs([, hours, minutes, seconds = '0', meridiem]: RegExpExecArray): number {
  const hour = meridiem
    ? (Number(hours) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : Number(hours);
  const second = Number(seconds.replace(',', '.'));
  if (hour > 23 || Number(minutes) > 59 || second >= 60) return NaN;
  return hour * HOUR_MS + Number(minutes) * MINUTE_MS + Math.round(second * SECOND_MS);
}

function getOffsetMs(timeMatch: RegExpExecArray): number | null {
  const [utcMarker, sign, hours, minutes = '0'] = timeMatch.slice(5);
  if (!sign) return utcMarker ? 0 : null;
  return Number(`${sign}1`) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

/** A date without a time is placed at noon, which is on that date in most time zones. */
export function parseDateTime(text: string, getDateOrder: GetDateOrder): DateTime {
  if (text.length > MAX_DATE_LENGTH) rejectCell('invalid_date', text);
  const unixMatch = UNIX_TIME.exec(text);
  if (unixMatch)
    return { localTime: Math.round(Number(text) * (unixMatch[1] ? 1 : SECOND_MS)), offsetMs: 0 };
  if (SPREADSHEET_SERIAL.test(text)) {
    const dayCount = Number(text.replace(',', '.'));
    const elapsedMs = (Number.isInteger(dayCount) ? dayCount + 0.5 : dayCount) * DAY_MS;
    const localTime = SPREADSHEET_EPOCH + Math.round(elapsedMs / SECOND_MS) * SECOND_MS;
    return { localTime, offsetMs: null };
  }
  const timeMatch = TIME_OF_DAY.exec(text);
  const localTime =
    parseDate(text.replace(TIME_OF_DAY, ' '), getDateOrder) +
    (timeMatch ? getTimeOfDayMs(timeMatch) : DAY_MS / 2);
  if (Number.isNaN(localTime)) rejectCell('invalid_date', text);
  return { localTime, offsetMs: timeMatch && getOffsetMs(timeMatch) };
}
