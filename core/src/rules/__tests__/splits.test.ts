import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildSplitDay } from '../../../../test/factories/training';
import { splitItemSchema, type SplitItem } from '../../models/splits';
import {
  createSplitItem,
  getNewDayName,
  insertItems,
  moveElement,
  setSupersetWithNext,
  truncateName,
} from '../splitEditing';
import { normalizeTargets, setRepRange, stepTarget } from '../splitTargets';
import { listSupersetLabels } from '../supersets';

describe('supersets', () => {
  const items = [...'abcde'].map((id) =>
    createSplitItem(id, { id: 'dip', trackingType: 'bodyweight' }),
  );
  const linkItems = (...itemIds: string[]): SplitItem[] =>
    itemIds.reduce((linked, id) => setSupersetWithNext(linked, id, true), items);

  test('adjacent links form one group, and removing a link divides it', () => {
    expect(listSupersetLabels(linkItems('a', 'c', 'b'))).toEqual(['A1', 'A2', 'A3', 'A4', null]);
    expect(listSupersetLabels(setSupersetWithNext(linkItems('a', 'b', 'c'), 'b', false))).toEqual([
      'A1',
      'A2',
      'B1',
      'B2',
      null,
    ]);
  });

  test('a group is unchanged after another item moves through it', () => {
    expect(listSupersetLabels(moveElement(moveElement(linkItems('a'), 'c', 1), 'c', 0))).toEqual([
      null,
      'A1',
      'A2',
      null,
      null,
    ]);
  });

  test('the last member of a group has no label', () => {
    expect(listSupersetLabels(linkItems('a').slice(1, 3))).toEqual([null, null]);
  });
});

describe('targets', () => {
  const defaultTargets = normalizeTargets({}, 'weighted');

  test('normalizeTargets converts between reps and time, and keeps the set count', () => {
    const timedTargets = normalizeTargets({ sets: 4, reps: 8, maxReps: 12 }, 'timed');
    expect(timedTargets).toEqual({ sets: 4, reps: 0, maxReps: null, durationSec: 30 });
    expect(normalizeTargets(timedTargets, 'weighted')).toEqual({ ...defaultTargets, sets: 4 });
  });

  test.each([
    [55, 1, 60],
    [60, 1, 75],
    [60, -1, 55],
    [180, 1, 240],
    [47, -1, 45],
    [5, -1, 5],
  ] as const)('stepTarget moves %i s by %i to %i s', (durationSec, direction, expectedSec) => {
    expect(
      stepTarget({ ...defaultTargets, durationSec }, 'durationSec', direction).durationSec,
    ).toBe(expectedSec);
  });

  test('any sequence of steps leaves a valid rep range', () => {
    const step = fc.tuple(fc.constantFrom('sets', 'reps', 'maxReps'), fc.constantFrom(-1, 1));
    const targetsSchema = splitItemSchema.pick({ sets: true, reps: true, maxReps: true });
    fc.assert(
      fc.property(fc.constantFrom(1, 2, 99, 100), fc.array(step), (reps, steps) => {
        const targets = steps.reduce(
          (current, [field, direction]) => stepTarget(current, field, direction),
          setRepRange({ ...defaultTargets, reps }, true),
        );
        expect(targetsSchema.parse(targets).maxReps).toBeGreaterThan(targets.reps);
        expect(targets.reps).toBeGreaterThan(0);
      }),
      { seed: 2 },
    );
  });
});

test('insertItems stops at MAX_ITEMS_PER_SPLIT_DAY', () => {
  const { items } = buildSplitDay('Full', Array<string>(30).fill('squat'));
  expect(insertItems(items, items)).toHaveLength(50);
});

test('getNewDayName skips a name that is in use', () => {
  expect(getNewDayName([buildSplitDay('Day 2')])).toBe('Day 3');
});

test('truncateName counts code points', () => {
  expect(truncateName('💪'.repeat(101))).toBe('💪'.repeat(100));
});
