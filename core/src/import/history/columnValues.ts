import { listNamedEquipment } from '../../catalog/equipment';
import { tokenizeName } from '../../catalog/nameTokens';
import type { ColumnRole } from '../../models/importOptions';
import { MAX_NAME_LENGTH } from '../../models/limits';
import { matchExercise } from '../exerciseMatching';
import type { TableRow } from './csv';
import { isDateText, isTimeOfDay } from './dates';
import type { LabelMatch } from './labels';
import { parseRowType } from './rowTypes';

/** A cell that is not empty, with the cells of its row that give it context. */
interface Value {
  text: string;
  date: string;
  exercise: string;
  hasReps: boolean;
}

function isMajority<Element>(
  elements: readonly Element[],
  predicate: (element: Element) => boolean,
): boolean {
  return elements.filter(predicate).length * 2 > elements.length;
}

function groupTexts(values: readonly Value[], getKey: (value: Value) => string): string[][] {
  const textsByKey = new Map<string, string[]>();
  for (const value of values)
    textsByKey.set(getKey(value), [...(textsByKey.get(getKey(value)) ?? []), value.text]);
  return [...textsByKey.values()];
}

function listValues(
  index: number,
  matches: readonly (LabelMatch | undefined)[],
  rows: readonly TableRow[],
): Value[] {
  const findIndex = (role: ColumnRole): number =>
    matches.findIndex((match) => match?.role === role);
  const [dateIndex, repsIndex] = [findIndex('startedAt'), findIndex('reps')];
  const exerciseIndex =
    findIndex('exerciseName') < 0 ? findIndex('workoutName') : findIndex('exerciseName');
  let date = '';
  let exercise = '';
  return rows.flatMap(({ cells }) => {
    date = cells[dateIndex]?.replace(/[ T]\d\d?:.*/, '').trim() || date;
    exercise = cells[exerciseIndex]?.trim() || exercise;
    const text = cells[index]?.trim();
    return text ? { text, date, exercise, hasReps: /[1-9]/.test(cells[repsIndex] ?? '') } : [];
  });
}

function isSequence(texts: readonly string[]): boolean {
  return (
    texts.length > 2 && texts.every((text, index) => Number(text) === Number(texts[0]) + index)
  );
}

function isEquipmentName(text: string): boolean {
  const tokens = tokenizeName(text.slice(0, MAX_NAME_LENGTH));
  return tokens.length > 0 && listNamedEquipment(tokens).length === tokens.length;
}

/** Whether a `Weight` beside another column of loads is the lifter's: it has one value per date. */
function isBodyweightColumn(
  index: number,
  matches: readonly (LabelMatch | undefined)[],
  rows: readonly TableRow[],
): boolean {
  const listIndexes = (role: ColumnRole): number[] =>
    matches.flatMap((match, otherIndex) =>
      match?.role === role && !match.isNumbered ? otherIndex : [],
    );
  const weightIndexes = listIndexes('weight');
  const otherIndex = weightIndexes.find((weightIndex) => weightIndex !== index);
  if (
    otherIndex === undefined ||
    !weightIndexes.includes(index) ||
    listIndexes('reps').length !== 1
  )
    return false;
  const isConstant = (columnIndex: number): boolean =>
    groupTexts(listValues(columnIndex, matches, rows), ({ date }) => date).every(
      (texts) => new Set(texts).size === 1,
    );
  const [exerciseIndex = -1] = listIndexes('exerciseName');
  const units = new Set(weightIndexes.flatMap((weightIndex) => matches[weightIndex]?.unit ?? []));
  const isBeforeExercise = index < exerciseIndex && exerciseIndex < otherIndex;
  return isConstant(index) && (isBeforeExercise || (units.size < 2 && !isConstant(otherIndex)));
}

/** `Sets` and `Set` are each used for a count, for a number from 1 up, and for the sets themselves. */
function decideSetsRole(values: readonly Value[]): ColumnRole {
  if (isMajority(values, ({ text }) => /\d ?[a-z]{0,3} ?[x×*@] ?\d/i.test(text))) return 'reps';
  const groups = groupTexts(values, ({ date, exercise }) => `${date}\n${exercise}`);
  const isNumbered = (texts: string[]): boolean => {
    const numbers = texts.map((text) => Number(/\d+/.exec(text)?.[0] ?? 1));
    return (
      isSequence(texts) ||
      (Math.min(...numbers) <= 1 && Math.max(...numbers) <= new Set(numbers).size)
    );
  };
  // The numbers can also continue through the workout.
  if (
    isMajority(
      groupTexts(values, ({ date }) => date),
      isSequence,
    )
  )
    return 'setOrder';
  const informativeGroups = groups.filter((texts) =>
    texts.some((text) => !/^1(?:[.,]0+)?$/.test(text)),
  );
  return isMajority(informativeGroups, isNumbered) ? 'setOrder' : 'setCount';
}

/** A workout's duration stands beside its lifts and is the same on all of its rows. */
function decideDurationRole(values: readonly Value[]): ColumnRole {
  const isConstant = isMajority(
    groupTexts(values, ({ date }) => date),
    (texts) => new Set(texts).size === 1,
  );
  return isConstant && isMajority(values, ({ hasReps }) => hasReps)
    ? 'workoutDuration'
    : 'setDuration';
}

function decideTimeRole(values: readonly Value[]): ColumnRole {
  const isStartTime = ({ text, hasReps }: Value): boolean =>
    isTimeOfDay(text) && (/m\.?$/i.test(text) || (hasReps && !/^0?[0-3]:/.test(text)));
  return isMajority(values, isStartTime) ? 'startTime' : decideDurationRole(values);
}

/** Returns the role of the column at `index`, by its values where its label has several meanings. */
export function decideRole(
  index: number,
  matches: readonly (LabelMatch | undefined)[],
  rows: readonly TableRow[],
): ColumnRole | undefined {
  const { role, key = '' } = matches[index] ?? {};
  const getValues = (): Value[] => listValues(index, matches, rows);
  const getNonZeroValues = (): Value[] => getValues().filter(({ text }) => /[1-9]/.test(text));
  const hasMostly = (predicate: (text: string) => boolean): boolean =>
    isMajority(
      rows.flatMap(({ cells }) => cells[index]?.trim() || []),
      predicate,
    );
  switch (role) {
    case 'startedAt':
      return hasMostly(isTimeOfDay) ? 'startTime' : role;
    case 'startTime':
      return hasMostly(isTimeOfDay) || matches.some((match) => match?.role === 'startedAt')
        ? role
        : 'startedAt';
    case 'workoutName':
      if (hasMostly(isDateText)) return 'startedAt';
      if (!/name|title/.test(key) && hasMostly((text) => /^\d+$/.test(text))) return 'workoutKey';
      return !matches.some((match) => match?.role === 'exerciseName') &&
        hasMostly((text) => matchExercise(text.slice(0, MAX_NAME_LENGTH)) !== undefined)
        ? 'exerciseName'
        : role;
    case 'setCount':
      return decideSetsRole(getValues());
    case 'weight':
      return key === 'weight' && isBodyweightColumn(index, matches, rows) ? 'bodyweight' : role;
    case 'isWarmup':
      // A number of warm-up sets, or their weight, does not make the row a warm-up.
      return rows.some(({ cells }) => Number(cells[index]) > 1) ? undefined : role;
    case 'muscleGroup':
      return hasMostly(isEquipmentName) ? 'equipment' : role;
    case 'setType':
      if (key === 'type' && hasMostly(isEquipmentName)) return 'equipment';
      return key !== 'type' || hasMostly((text) => parseRowType(text) !== null) ? role : undefined;
    case 'workoutDuration':
      return /workout|session/.test(key) ? role : decideDurationRole(getNonZeroValues());
    case 'setDuration':
      if (!/^(?:time|zeit|tiempo|temp)$/.test(key)) return role;
      return hasMostly(isDateText) ? 'startedAt' : decideTimeRole(getNonZeroValues());
    default:
      return role;
  }
}
