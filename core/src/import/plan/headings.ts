import { splitNameWords } from '../../catalog/nameTokens';
import { matchExercise } from '../exerciseMatching';
import { NUMBER_WORD_PATTERN } from './normalization';

const MAX_HEADING_WORD_COUNT = 10;
const WEEKDAY_PREFIXES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

export const WEEK_WORD_PATTERN = 'weeks?|wks?|wochen?|semanas?|semaines?|settimana';
const WEEK = String.raw`(?:${WEEK_WORD_PATTERN}|phase|block|cycle|month) ?#?(?:\d+(?: ?- ?\d+)?|(?:${NUMBER_WORD_PATTERN}|[a-d])\b)`;
const NUMBERED_DAY = String.raw`(?:day|workout|session|training|tag|d[ií]a|jour|treino|giorno)(?:[ #-]*\d{1,2}(?![\d×])|[ -]+(?:${NUMBER_WORD_PATTERN}|[a-g]\d?|[ivx]{1,3})\b)|w\d+ ?d\d+`;
const WEEKDAY = String.raw`(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?|lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bado|domingo|segunda|ter[cç]a|quarta|quinta|sexta|montag|dienstag|mittwoch|donnerstag|freitag|samstag|sonntag|lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche)\b`;
const SHORT_WEEKDAY = String.raw`(?:mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)\b`;
const MONTH = String.raw`(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\.?`;
const DAY_OF_MONTH = String.raw`\d{1,2}(?:st|nd|rd|th)?`;
const DATE = String.raw`\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.]\d{4}|(?:0\d[-/.]\d\d|\d\d[-/.]0\d)(?:[-/.]\d\d)?|(?:${DAY_OF_MONTH} ${MONTH}|${MONTH}(?: ${DAY_OF_MONTH})?)(?:,? \d{4})?`;
export const SECTION_PATTERN = String.raw`(?:warm[- ]?ups?|cool[- ]?down|main|primary|secondary|supplemental|accessor(?:y|ies)|assistance|compounds?|isolation|finishers?|optional|exercises?)(?: (?:lifts?|work(?:out)?|exercises?|movements?|\d+))?`;

const DAY_MARKER = new RegExp(
  String.raw`^(?:${WEEK}\W*)?(?:${NUMBERED_DAY}|${WEEKDAY}|${SHORT_WEEKDAY}(?! [a-z]))`,
  'i',
);
const LEADING_SHORT_WEEKDAY = new RegExp(`^${SHORT_WEEKDAY}`, 'i');
const STRUCTURAL_LINE = new RegExp(
  String.raw`^(?:${WEEK}[^×]{0,50}(?<![a-z]\.)|(?:date:? )?(?:${DATE})|${SECTION_PATTERN}(?: \([^)×]*\))?|page \d+(?: of \d+)?|notes?|rest|off):?$`,
  'i',
);
const PERIOD_LINE = new RegExp(String.raw`^(?:${WEEK}|(?:date:? )?(?:${DATE}))`, 'i');
const PLAN_TITLE_WORD =
  /\b(?:plan|program(?:me)?|routine|split|template|ppl|gzclp?|phul|phat|nsuns|stronglifts|madcow|wendler|5\/?3\/?1|method)\b/i;

const createWordSet = (words: string): Set<string> => new Set(splitNameWords(words));
const SESSION_WORDS = createWordSet(
  'push pull legs upper lower full fullbody torso limbs anterior posterior',
);
const MUSCLE_WORDS = createWordSet(
  'chest back shoulders delts arms biceps bis triceps tris forearms traps abs core lats glutes quads quadriceps hamstrings hams calves cardio conditioning',
);
const MODIFIER_WORDS = createWordSet(
  'body day workout session and n focus heavy light medium power strength hypertrophy volume pump max dynamic effort i ii iii a b c d e f',
);

/**
 * `numberedDay` is "Day 2" or a weekday, and `day` a session such as "Push". `muscle` can also be a
 * section of a day, and so can `label`, which is a heading by its formatting alone.
 */
export type HeadingKind = 'numberedDay' | 'day' | 'muscle' | 'label';

export function isDayHeading(kind: HeadingKind): boolean {
  return kind === 'numberedDay' || kind === 'day';
}

/** Whether `text` names only body parts, as in "upper chest". */
export function hasOnlyMuscleWords(text: string): boolean {
  return splitNameWords(text).every((word) => MUSCLE_WORDS.has(word) || SESSION_WORDS.has(word));
}

export function findHeadingKind(text: string): HeadingKind | undefined {
  const words = splitNameWords(text.replace(/\(.*\)/, '').replace(LEADING_SHORT_WEEKDAY, ''));
  if (words.length > MAX_HEADING_WORD_COUNT) return undefined;
  if (DAY_MARKER.test(text)) return 'numberedDay';
  if (/^[A-F]:?$/.test(text)) return 'day';
  if (words.length <= 4 && /\w (?:day|workout|session)(?: [a-f\d])?$/.test(words.join(' '))) {
    return /\b(?:a|per|each|every|other|after|before|post|pre) \w+$/.test(words.join(' '))
      ? undefined
      : 'day';
  }
  const topicWords = words.filter((word) => !MODIFIER_WORDS.has(word) && !/^\d$/.test(word));
  if (/×/.test(text.replace(/\(.*\)/, '')) || matchExercise(text)) return undefined;
  if (topicWords.length === 0 || !topicWords.every(hasOnlyMuscleWords)) return undefined;
  const sessionWords = topicWords.filter(
    (word, index) =>
      SESSION_WORDS.has(word) && !/^(?:upper|lower) back$/.test(`${word} ${topicWords[index + 1]}`),
  );
  return sessionWords.length > 0 ? 'day' : 'muscle';
}

/** Whether the line is a week, a date, a page number or a section label. */
export function isStructuralLine(text: string): boolean {
  return STRUCTURAL_LINE.test(text) && !DAY_MARKER.test(text);
}

/** Whether a structural line is a week or a date. */
export function isPeriodLine(text: string): boolean {
  return PERIOD_LINE.test(text);
}

export function isRestDay(heading: string): boolean {
  return /\b(?:rest|off|recovery|descanso|repos|ruhetag)\b/i.test(heading);
}

export function isPlanTitle(text: string): boolean {
  return PLAN_TITLE_WORD.test(text) && text.split(' ').length <= MAX_HEADING_WORD_COUNT;
}

/** Returns the position in the plan that a heading states by its number or English weekday. */
export function findDayOrdinal(heading: string): number | undefined {
  if (!DAY_MARKER.test(heading)) return undefined;
  const weekdayIndex = WEEKDAY_PREFIXES.indexOf(heading.slice(0, 3).toLowerCase());
  return weekdayIndex >= 0 ? weekdayIndex : heading.match(/\d+/g)?.map(Number).at(-1);
}
