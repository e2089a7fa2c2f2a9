import { MAX_WEEKS_PER_SPLIT } from '../../models/limits';
import { WEEK_WORD_PATTERN } from './headings';
import { convertNumberWord, NUMBER_WORD_PATTERN } from './normalization';

/** Captures the first week and the last of a range. `W1` must begin a day's label or stand alone. */
const WEEK_LABEL = new RegExp(
  String.raw`\b(?:(?:${WEEK_WORD_PATTERN}) ?#?(\d{1,2}(?![\d×])|(?:${NUMBER_WORD_PATTERN}|(?<= )[a-d])\b)(?: ?(?:-|to|&|and) ?(\d{1,2})(?![\d×x%/]| ?(?:[x×]|sets?\b)))?|^w(\d{1,2})(?= ?d\d|:|$))`,
  'i',
);

export interface WeekLabel {
  /** `Week 1` and so on, one for each week of a range. */
  names: string[];
  textBefore: string;
  textAfter: string;
}

export function findWeekLabel(text: string): WeekLabel | undefined {
  const match = WEEK_LABEL.exec(text);
  if (!match) return undefined;
  const firstText = match[1] ?? match[3] ?? '';
  const firstNumber = Number(/^\D{3}/.test(firstText) ? convertNumberWord(firstText) : firstText);
  const weekCount = Math.min(Number(match[2]) - firstNumber + 1, MAX_WEEKS_PER_SPLIT + 1);
  return {
    names: Array.from(
      { length: weekCount > 1 ? weekCount : 1 },
      (_, index) =>
        `Week ${Number.isNaN(firstNumber) ? firstText.toUpperCase() : firstNumber + index}`,
    ),
    textBefore: text.slice(0, match.index).replace(/[-:,( ]+$/, ''),
    textAfter: text.slice(match.index + match[0].length).replace(/^[-:,.)/ ]+/, ''),
  };
}

/** Returns the names under a heading such as `Week 4 (deload)`, with its remark. */
export function listHeadingWeekNames({ names, textAfter }: WeekLabel): string[] {
  const remark = textAfter.replace(/[():]/g, '').trim();
  return names.map((name) => (remark ? `${name}: ${remark}` : name));
}

/** Two names denote the same week when their keys are equal. */
export function getWeekKey(weekName: string): string {
  return weekName.replace(/:.*/, '');
}
