import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildSplit, buildSplitDay } from '../../../../test/factories/training';
import type { Edited } from '../../models/primitives';
import type { Split, SplitItem } from '../../models/splits';
import { mergeFields, recordEdits, type FieldChange } from '../fieldMerge';
import { updateDayItems } from '../splitEditing';
import { repairMergedSplit } from '../splitMerge';

type Edit = (split: Split) => Partial<Split>;

const SERVER_TIME = 1000;
const PUSH_DAY = buildSplitDay('Push', ['bench-press', 'dip']);
const PULL_DAY = buildSplitDay('Pull', ['pull-up', 'barbell-row']);
const LEG_DAY = buildSplitDay('Legs');
const BASE = buildSplit({ revision: 1, days: [PUSH_DAY, PULL_DAY] });

function editFirstItem(changes: Partial<SplitItem>): Edit {
  return ({ days }) => ({
    days: updateDayItems(days, PUSH_DAY.id, ([item, ...items]) => [
      { ...item!, ...changes },
      ...items,
    ]),
  });
}

const addDay: Edit = ({ days }) => ({ days: [...days, LEG_DAY] });
const INDEPENDENT_EDITS: Edit[] = [
  () => ({ name: 'Renamed' }),
  () => ({ activatedAt: 9 }),
  addDay,
  editFirstItem({ sets: 5 }),
  editFirstItem({ reps: 3 }),
  ({ days }) => ({ days: updateDayItems(days, PUSH_DAY.id, (items) => items.slice(0, 1)) }),
  ({ days }) => ({ days: updateDayItems(days, PULL_DAY.id, (items) => [...items].reverse()) }),
];

function applyEdit(split: Edited<Split>, edit: Edit, updatedAt: number): Edited<Split> {
  const edited = { ...split, ...edit(split), updatedAt };
  return { ...edited, editTimes: recordEdits(split, edited, updatedAt) };
}

function receiveCopies(copies: Edited<Split>[], base = BASE): Split {
  let [stored, log]: [Split, FieldChange[]] = [base, []];
  for (const copy of copies) {
    const result = mergeFields(stored, log, copy, SERVER_TIME);
    if (result.entity !== stored) stored = { ...result.entity, revision: stored.revision + 1 };
    log = result.log;
  }
  return stored;
}

const getContent = ({ name, days, activatedAt }: Split) => ({ name, days, activatedAt });

describe.each<[string, (copy: Edited<Split>) => Edited<Split>]>([
  ['editTimes', (copy) => copy],
  ['a revision only', (copy) => ({ ...copy, editTimes: undefined })],
])('copies with %s', (_, serializeCopy) => {
  test('keep every independent edit of three devices, in any order and with retries', () => {
    const property = fc.property(
      fc.shuffledSubarray(INDEPENDENT_EDITS),
      fc.shuffledSubarray([0, 0, 1, 1, 2, 2], { minLength: 6 }),
      (edits, arrivalOrder) => {
        const copies: Edited<Split>[] = [BASE, BASE, BASE];
        let expected = BASE;
        for (const [index, edit] of edits.entries()) {
          copies[index % 3] = applyEdit(copies[index % 3]!, edit, 10 * (index + 1));
          expected = { ...expected, ...edit(expected) };
        }
        const merged = receiveCopies(arrivalOrder.map((index) => serializeCopy(copies[index]!)));
        expect(getContent(merged)).toEqual(getContent(expected));
        expect(merged.revision).toBe(1 + Math.min(3, edits.length));
      },
    );
    fc.assert(property, { seed: 20_270_108, numRuns: 100 });
  });

  test('take the later edit of one field in either order', () => {
    const copies = [10, 20].map((time) =>
      serializeCopy(applyEdit(BASE, () => ({ name: `Name ${time}` }), time)),
    );
    expect(receiveCopies(copies).name).toBe('Name 20');
    expect(receiveCopies(copies.reverse()).name).toBe('Name 20');
  });

  test('leave a field unchanged that they omit', () => {
    const base = { ...BASE, addedField: [1, 2] };
    const merged = receiveCopies([serializeCopy(applyEdit(BASE, addDay, 10))], base);
    expect(merged).toMatchObject({ addedField: [1, 2], days: [PUSH_DAY, PULL_DAY, LEG_DAY] });
  });
});

test('a device reverts its own edit before it has the response, in either order', () => {
  const added = applyEdit(BASE, addDay, 10);
  const reverted = applyEdit(added, () => ({ days: BASE.days }), 20);
  expect(receiveCopies([added, reverted]).days).toEqual(BASE.days);
  expect(receiveCopies([reverted, added]).days).toEqual(BASE.days);
});

test("repairMergedSplit drops a rep range that the other device's reps exceed", () => {
  const copies = [{ maxReps: 10 }, { reps: 12 }].map((changes) =>
    applyEdit(BASE, editFirstItem(changes), 10),
  );
  const { days } = repairMergedSplit(receiveCopies(copies), copies);
  expect(days[0]!.items[0]).toMatchObject({ reps: 12, maxReps: null });
});

test.each([
  [10, 20, ['Pull']],
  [20, 10, ['Push', 'Pull']],
])(
  'an edit in a day at %i and its deletion at %i leave %j, in either order and after retries',
  (editedAt, deletedAt, expectedNames) => {
    const edited = applyEdit(BASE, editFirstItem({ sets: 5 }), editedAt);
    const deleted = applyEdit(BASE, () => ({ days: [PULL_DAY] }), deletedAt);
    const expectedDays = edited.days.filter(({ name }) => expectedNames.includes(name));
    expect(receiveCopies([edited, deleted, edited, deleted]).days).toEqual(expectedDays);
    expect(receiveCopies([deleted, edited, deleted, edited]).days).toEqual(expectedDays);
  },
);

test('the log holds no text that was replaced', () => {
  const stored = { caption: 'Regretted', song: { title: 'Regretted' }, updatedAt: 1, revision: 1 };
  const copy = { ...stored, caption: '', song: { title: 'Other' }, updatedAt: 2 };
  const { log } = mergeFields(stored, [], copy, SERVER_TIME);
  expect(log).toHaveLength(2);
  expect(JSON.stringify(log)).not.toContain('Regretted');
});

test.each([2, 3, 4])(
  'a version that a restore lost at revision %i joins the edits that another device made since',
  (revision) => {
    const lostCopy = { ...BASE, ...addDay(BASE), updatedAt: 10, revision, isBaseLost: true };
    const renamed = applyEdit(BASE, () => ({ name: 'Renamed' }), 20);
    const activated = applyEdit(renamed, () => ({ activatedAt: 30 }), 30);
    expect(getContent(receiveCopies([renamed, activated, lostCopy]))).toEqual({
      name: 'Renamed',
      activatedAt: 30,
      days: [PUSH_DAY, PULL_DAY, LEG_DAY],
    });
  },
);

describe('after a restore, in every order of arrival', () => {
  const lostVersion = { ...BASE, ...addDay(BASE), updatedAt: 20, revision: 2, isBaseLost: true };
  const editOffline = (base: Split, updatedAt: number) => ({
    ...applyEdit(base, () => ({ name: 'Renamed' }), updatedAt),
    baseUpdatedAt: base.updatedAt,
    isBaseLost: true,
  });
  const expectedContent = { name: 'Renamed', days: [PUSH_DAY, PULL_DAY, LEG_DAY] };

  test("a lost version keeps another device's older unsynced edit", () => {
    const copies = [editOffline(BASE, 10), lostVersion];
    expect(receiveCopies(copies)).toMatchObject(expectedContent);
    expect(receiveCopies(copies.toReversed())).toMatchObject(expectedContent);
  });

  test('an unsynced edit brings back the lost version that it started from', () => {
    expect(receiveCopies([editOffline(lostVersion, 30)])).toMatchObject(expectedContent);
  });

  test('an edit of an earlier lost version undoes nothing of a later one', () => {
    const laterVersion = { ...lostVersion, activatedAt: 25, updatedAt: 25, revision: 3 };
    const copies = [laterVersion, editOffline({ ...lostVersion, activatedAt: 20 }, 30)];
    for (const order of [copies, copies.toReversed()]) {
      expect(receiveCopies(order)).toMatchObject({ ...expectedContent, activatedAt: 25 });
    }
  });
});

test('a merge past the limit of days is refused instead of dropping a day', () => {
  const days = Array.from({ length: 32 }, (_, index) => buildSplitDay(`Day ${index}`));
  expect(() => repairMergedSplit({ ...BASE, days }, [])).toThrow(/split\.days.*31/);
});
