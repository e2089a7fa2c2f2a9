import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  buildCustomExercise,
  buildSetGroup,
  buildSplit,
  buildSplitDay,
  buildSplitItem,
} from '../../../../test/factories/training';
import { createStarterProgramme, STARTER_SPLITS } from '../../catalog/starterSplits';
import type { SplitShare } from '../../models/splitShares';
import { copyProgramme, listExerciseIds, listItems } from '../programmes';
import { DEFAULT_RULES } from '../progression/ruleDefaults';
import { listOfferedShares } from '../splitOffers';
import { replaceExerciseIds, sanitizeSnapshotDraft } from '../splitSnapshots';

/** Every generated weight has these decimals, and no other number does. */
const WEIGHT_DECIMALS = '.317';
const CUSTOM_EXERCISES = ['Sled drag', 'Log press', 'Never used'].map((name) => ({
  ...buildCustomExercise({ name, note: 'exercise-note', primaryMuscles: ['neck'] }),
  pinnedNote: 'pinned-note',
}));

const weightArbitrary = fc.nat(400).map((value) => Number(`${value}${WEIGHT_DECIMALS}`));
const exerciseIdArbitrary = fc.constantFrom(
  'squat',
  CUSTOM_EXERCISES[0].id,
  CUSTOM_EXERCISES[1].id,
);
const loadArbitrary = fc.oneof(
  fc.record({ type: fc.constant('fixed'), weightKg: weightArbitrary }),
  fc.record({
    type: fc.constantFrom('trainingMax', 'topSet'),
    percent: fc.integer({ min: 1, max: 100 }),
    weightKg: weightArbitrary,
  }),
);
const groupArbitrary = fc.record(
  { load: loadArbitrary, weightKg: weightArbitrary, isWarmup: fc.boolean() },
  { requiredKeys: [] },
);
const itemArbitrary = fc.record(
  {
    exerciseId: exerciseIdArbitrary,
    trainingMaxExerciseId: exerciseIdArbitrary,
    startWeightKg: weightArbitrary,
    note: fc.constant('item-note'),
    rule: fc.constantFrom(...Object.values(DEFAULT_RULES)),
    setGroups: fc.array(groupArbitrary.map(buildSetGroup), { maxLength: 4 }),
  },
  { requiredKeys: ['exerciseId'] },
);
const dayArbitrary = fc
  .array(itemArbitrary.map(buildSplitItem), { minLength: 1, maxLength: 4 })
  .map((items) => ({ ...buildSplitDay(), weekdays: [1], items }));
const splitArbitrary = fc
  .record({
    days: fc.array(dayArbitrary, { minLength: 1, maxLength: 3 }),
    trainingMaxes: fc.array(
      fc.record({ exerciseId: exerciseIdArbitrary, weightKg: weightArbitrary }),
    ),
  })
  .map(buildSplit);

test('a snapshot has no load, training max or unchosen note, and keeps the rules and percentages', () => {
  const listPlans = (programme) =>
    listItems(programme).map(({ exerciseId, rule, setGroups }) => [
      exerciseId,
      rule,
      setGroups?.map(({ load }) => load?.percent),
    ]);
  const property = fc.property(splitArbitrary, fc.boolean(), (split, includesNotes) => {
    const snapshot = sanitizeSnapshotDraft({
      ...split,
      customExercises: CUSTOM_EXERCISES,
      includesNotes,
    });
    const text = JSON.stringify(snapshot);
    expect(text).not.toContain(WEIGHT_DECIMALS);
    expect(text).not.toMatch(
      /weightKg|trainingMaxes|exercise-note|pinned-note|neck|weekdays|Never used/i,
    );
    expect(listItems(snapshot).map(({ note }) => note)).toEqual(
      listItems(split).map(({ note }) => (includesNotes ? note : undefined)),
    );
    expect(listPlans(snapshot)).toEqual(listPlans(split));
  });
  fc.assert(property, { seed: 20_270_108, numRuns: 200 });
});

test.each(STARTER_SPLITS)(
  'a copy of $name has its weeks, sets and rules under new ids',
  (starter) => {
    const programme = createStarterProgramme(starter, randomUUID);
    const snapshot = sanitizeSnapshotDraft({
      ...programme,
      customExercises: [],
      includesNotes: true,
    });
    const copy = copyProgramme(replaceExerciseIds(snapshot, new Map()), randomUUID);
    expect(copy.weeks).toEqual(programme.weeks);
    expect(listItems(copy)).toEqual(
      listItems(programme).map((item) => ({ ...item, id: expect.not.stringContaining(item.id) })),
    );
  },
);

test("a copy refers to the recipient's exercises, also for a training max", () => {
  const [{ id: exerciseId }, { id: trainingMaxExerciseId }] = CUSTOM_EXERCISES;
  const items = [buildSplitItem({ exerciseId, trainingMaxExerciseId }), buildSplitItem()];
  const snapshot = sanitizeSnapshotDraft({
    name: 'Strongman',
    days: [{ ...buildSplitDay(), items }],
    customExercises: CUSTOM_EXERCISES,
  });
  const ownIdsById = new Map([
    [exerciseId, 'own-sled'],
    [trainingMaxExerciseId, 'own-log'],
  ]);
  expect(listExerciseIds(replaceExerciseIds(snapshot, ownIdsById))).toEqual([
    'own-sled',
    'own-log',
    'bench-press',
  ]);
});

test('listOfferedShares returns three distinct splits, the most copied first and then the newest', () => {
  const shares = [
    { id: 'old', name: 'Old', copyCount: 0, createdAt: 1 },
    { id: 'popular', name: 'Wave', copyCount: 2, createdAt: 2 },
    { id: 'recent', name: 'Recent', copyCount: 0, createdAt: 3 },
    { id: 'latest', name: 'Latest', copyCount: 0, createdAt: 4 },
    { id: 'repeated', name: 'Wave', copyCount: 0, createdAt: 5 },
  ].map((share) => ({ ...share, authorId: 'author' }) as SplitShare);
  expect(listOfferedShares(shares).map(({ id }) => id)).toEqual(['popular', 'latest', 'recent']);
});
