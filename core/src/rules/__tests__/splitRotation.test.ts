import { describe, expect, test } from 'vitest';
import { buildSplit, buildSplitDay } from '../../../../test/factories/training';
import { buildBlock, buildWorkout } from '../../../../test/factories/workouts';
import type { Split } from '../../models/splits';
import type { Workout } from '../../models/workouts';
import { moveElement } from '../splitEditing';
import { findNextPosition } from '../splitRotation';

const MONDAY = '2027-01-04';
const MONDAY_NOON = Date.parse(`${MONDAY}T12:00:00Z`);
const days = [
  buildSplitDay('Push'),
  buildSplitDay('Rest', []),
  buildSplitDay('Pull'),
  buildSplitDay('Legs'),
].map((day) => ({ ...day, id: day.name }));
const weeks = ['Heavy', 'Light'].map((name) => ({ id: name, name }));

/** Reads "Push Heavy 2" as day, week and cycle. A day alone stores no position. */
function parseWorkout(text: string): Workout {
  const [splitDayId, weekId, cycle] = text.split(' ');
  const plan = weekId ? { itemId: '', setCount: 3, weekId, cycle: Number(cycle) } : null;
  return buildWorkout({
    splitDayId,
    startedAt: MONDAY_NOON,
    blocks: [buildBlock('squat', [{}], { plan })],
  });
}

function findNextText(split: Partial<Split>, latestFirst: string[], localDate = MONDAY): string {
  const position = findNextPosition(
    buildSplit({ days, ...split }),
    latestFirst.map(parseWorkout),
    localDate,
  );
  return [position?.dayId, position?.weekId, position?.weekId && position.cycle]
    .filter(Boolean)
    .join(' ');
}

describe('findNextPosition', () => {
  test.each([
    [[], 'Push'],
    [['Push'], 'Pull'],
    [['Legs', 'Pull'], 'Push'],
    [['OtherSplit', 'Pull', 'Legs'], 'Legs'],
  ])('after the workouts %j returns %s', (workouts, expected) => {
    expect(findNextText({}, workouts)).toBe(expected);
  });

  test.each([
    [[], 'Push Heavy 1'],
    [['Legs Heavy 1'], 'Push Light 1'],
    [['Legs Light 1'], 'Push Heavy 2'],
    [['Legs', 'Pull Light 3'], 'Push Heavy 4'],
    [['Legs', 'Pull', 'Push'], 'Push Heavy 1'],
    [['Legs Deleted 2'], 'Push Heavy 3'],
  ])('with weeks, after %j returns %s', (workouts, expected) => {
    expect(findNextText({ weeks }, workouts)).toBe(expected);
  });

  test('follows the last day to its new position after reordering', () => {
    expect(findNextText({ days: moveElement(days, 'Push', 2) }, ['Push'])).toBe('Legs');
  });

  test('passes over a day whose items are all left out in the week', () => {
    const push = { ...days[0], items: [{ ...days[0].items[0], skippedWeekIds: ['Light'] }] };
    expect(findNextText({ weeks, days: [push, days[2]] }, ['Pull Heavy 1'])).toBe('Pull Light 1');
    expect(findNextText({ days: [days[1]] }, [])).toBe('');
  });

  test('keeps a jump until a later workout', () => {
    const position = { dayId: 'Legs', weekId: 'Light', cycle: 5 };
    const findAfterJump = (setAt: number): string =>
      findNextText({ weeks, chosenPosition: { ...position, setAt } }, ['Push Heavy 1']);
    expect([MONDAY_NOON + 1, MONDAY_NOON - 1].map(findAfterJump)).toEqual([
      'Legs Light 5',
      'Pull Heavy 1',
    ]);
  });

  test.each([
    [MONDAY, 'Pull'],
    ['2027-01-06', 'Pull'],
    ['2027-01-07', 'Legs'],
    ['2027-01-09', 'Push'],
  ])('with Monday, Wednesday and Friday tied, on %s returns %s', (localDate, expected) => {
    const tiedDays = days.map((day, index) => ({ ...day, weekdays: [[1], [2], [3], [5]][index] }));
    expect(findNextText({ days: tiedDays }, ['Push'], localDate)).toBe(expected);
  });

  test('alternates days that share their weekdays', () => {
    const tiedDays = days.slice(2).map((day) => ({ ...day, weekdays: [1, 3, 5] }));
    expect(findNextText({ days: tiedDays }, ['Pull'], '2027-01-06')).toBe('Legs');
  });
});
