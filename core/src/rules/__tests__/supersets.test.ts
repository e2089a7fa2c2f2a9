import { expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../test/factories/workouts';
import { reorderBlock, unlinkBlock } from '../editing/blockOrder';
import { createSplitItem, moveItem } from '../splitEditing';
import { groupBySuperset, type SupersetMember } from '../supersets';
import { isRoundComplete } from '../workoutProgress';

const members = Object.entries({ a: 0, b: 0, c: null, d: 1, e: 1, f: 1 }).map(
  ([id, supersetGroup]) => ({ id, supersetGroup }),
);
const items = members.map((member) =>
  createSplitItem(member.id, { id: 'dip', trackingType: 'bodyweight' }, member),
);
const workout = buildWorkout({ blocks: members.map((member) => buildBlock('dip', [], member)) });

function formatGroups(entries: readonly (SupersetMember & { id: string })[]): string {
  return groupBySuperset(entries)
    .map((group) => group.map(({ id }) => id).join(''))
    .join(' ');
}

test.each([
  ['a', 1, 'ba c def'],
  ['b', 2, 'c ab def'],
  ['a', 4, 'c def ab'],
  ['c', 1, 'c ab def'],
  ['c', 3, 'ab def c'],
  ['e', 0, 'def ab c'],
])('moving %s to index %i gives %s in a split and in a workout', (id, index, expectedGroups) => {
  expect(formatGroups(moveItem(items, id, index))).toBe(expectedGroups);
  expect(formatGroups(reorderBlock(workout, id, index, 2).blocks)).toBe(expectedGroups);
});

test('unlinking the middle of a superset keeps the others together', () => {
  expect(formatGroups(unlinkBlock(workout, 'e', 2).blocks)).toBe('ab c df e');
  expect(formatGroups(unlinkBlock(workout, 'd', 2).blocks)).toBe('ab c d ef');
});

test('a stored link between exercises that are not adjacent suppresses no rest', () => {
  const blocks = [0, null, 0].map((supersetGroup, index) =>
    buildBlock('dip', [{ done: index === 0 }], { supersetGroup }),
  );
  expect(isRoundComplete({ blocks }, blocks[0]!.sets[0]!.id)).toBe(true);
});
