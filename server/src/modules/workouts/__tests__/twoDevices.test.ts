import { randomUUID } from 'node:crypto';
import { trainingRoutes } from '@rackmates/core/models/training';
import type { Workout } from '@rackmates/core/models/workouts';
import { DAY_MS, HOUR_MS } from '@rackmates/core/rules/calendar';
import { deleteBlock, replaceExercise } from '@rackmates/core/rules/editing/blocks';
import { deleteSets, updateSets } from '@rackmates/core/rules/editing/sets';
import { completeSet, finishWorkout, untickSet } from '@rackmates/core/rules/editing/workouts';
import { listTickIds } from '@rackmates/core/rules/ticks';
import { afterAll, describe, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { postCard } from '../../../../../test/support/cards';
import { createCrew } from '../../../../../test/support/crews';
import { listTablesContaining } from '../../../../../test/support/databaseScan';
import { listCrewPosts } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import { deleteWorkout, getWorkout, saveWorkout } from '../../../../../test/support/workouts';

type Edit = (workout: Workout) => Workout;

const server = await startTestServer();
afterAll(server.close);

let now = TEST_START_TIME - HOUR_MS;
const getSetId = ({ blocks }: Workout, index: number): string => blocks[0]!.sets[index]!.id;
const applyEdits = (workout: Workout, ...edits: Edit[]): Workout =>
  edits.reduce((edited, edit) => edit(edited), workout);

function editRow(index: number, weightKg: number, reps = 5): Edit {
  return (workout) => updateSets(workout, [getSetId(workout, index)], { weightKg, reps }, ++now);
}

function tickRow(index: number, weightKg: number, { reps = 5, hasTime = true } = {}): Edit {
  return (workout) => {
    const edited = editRow(index, weightKg, reps)(workout);
    return completeSet(edited, getSetId(workout, index), hasTime ? now : null, now);
  };
}

function replaceWith(exerciseId: string, shouldMoveDoneSets: boolean): Edit {
  return (workout) => {
    const block = workout.blocks[0]!;
    const replacement = { block, exerciseId, sets: block.sets, shouldMoveDoneSets };
    return replaceExercise(workout, replacement, { now: ++now, generateId: randomUUID });
  };
}

const untickFirstRow: Edit = (workout) => untickSet(workout, getSetId(workout, 0), ++now);
const deleteFirstRow: Edit = (workout) => deleteSets(workout, [getSetId(workout, 0)]);
const deleteExercise: Edit = (workout) => deleteBlock(workout, workout.blocks[0]!.id);
const finishCopy: Edit = (workout) => finishWorkout(workout, ++now, now);
const discardCopy: Edit = (workout) => ({ ...workout, status: 'discarded' });

const buildPlannedWorkout = (): Workout =>
  buildWorkout({
    status: 'active',
    blocks: [buildBlock('squat', Array(4).fill({ done: false }))],
  });

function listLifts({ blocks }: Workout): string[] {
  return blocks
    .flatMap(({ exerciseId, sets }) =>
      sets.filter(({ done }) => done).map((set) => `${exerciseId} ${set.weightKg}×${set.reps}`),
    )
    .sort();
}

/** Leaves what a client sends that knows only the ids of blocks and sets. */
function removeTickIds(workout: Workout): Workout {
  const blocks = workout.blocks.map((block) => ({
    ...block,
    sets: block.sets.map((set) => ({ ...set, tickId: undefined })),
  }));
  return { ...workout, blocks, deletedIds: workout.deletedIds.filter((id) => id[14] === '4') };
}

const CASES: [title: string, editsOfA: Edit[], editsOfB: Edit[], expectedLifts: string[]][] = [
  [
    'B discards its empty copy',
    [tickRow(0, 60), tickRow(1, 70), finishCopy],
    [discardCopy],
    ['squat 60×5', 'squat 70×5'],
  ],
  ['B discards while A is logging', [tickRow(0, 60)], [discardCopy], ['squat 60×5']],
  ['B deletes the set', [tickRow(0, 60)], [deleteFirstRow], ['squat 60×5']],
  [
    'B deletes the exercise',
    [tickRow(0, 60), tickRow(1, 70)],
    [deleteExercise],
    ['squat 60×5', 'squat 70×5'],
  ],
  [
    'A replaces the exercise and keeps its tick',
    [tickRow(0, 60), replaceWith('goblet-squat', false)],
    [tickRow(1, 70), tickRow(2, 80), tickRow(3, 90), finishCopy],
    ['squat 60×5', 'squat 70×5', 'squat 80×5', 'squat 90×5'],
  ],
  [
    'B replaces the exercise',
    [tickRow(0, 100)],
    [replaceWith('goblet-squat', true)],
    ['squat 100×5'],
  ],
  [
    'B replaces the exercise and ticks the same row',
    [tickRow(0, 30)],
    [replaceWith('goblet-squat', true), tickRow(0, 30)],
    ['goblet-squat 30×5', 'squat 30×5'],
  ],
  [
    'both tick one row',
    [tickRow(1, 80)],
    [tickRow(1, 60, { reps: 8 })],
    ['squat 60×8', 'squat 80×5'],
  ],
  ['both tick one row with equal values', [tickRow(1, 80)], [tickRow(1, 80)], ['squat 80×5']],
  [
    'both tick one row of a past workout',
    [finishCopy, tickRow(1, 80, { hasTime: false })],
    [finishCopy, tickRow(1, 60, { hasTime: false })],
    ['squat 60×5', 'squat 80×5'],
  ],
  [
    'B ticks and unticks the row',
    [tickRow(0, 80)],
    [tickRow(0, 60), untickFirstRow],
    ['squat 80×5'],
  ],
  ["B edits the row's weight", [tickRow(0, 80)], [editRow(0, 60)], ['squat 80×5']],
];

describe.each<[string, Edit]>([
  ['with tick ids', (workout) => workout],
  ['with revisions only', removeTickIds],
])('a client %s', async (_, serializeCopy) => {
  const user = await server.createUser();
  const sendCopy = (workout: Workout, ...edits: Edit[]): Promise<Workout> =>
    saveWorkout(user, serializeCopy(applyEdits(workout, ...edits)));

  test.each(CASES)(
    'keeps every tick in either order when %s',
    async (_, editsOfA, editsOfB, expectedLifts) => {
      for (const isReversed of [false, true]) {
        const base = await sendCopy(buildPlannedWorkout());
        const copies = [applyEdits(base, ...editsOfA), applyEdits(base, ...editsOfB)];
        if (isReversed) copies.reverse();
        for (const copy of copies) await sendCopy(copy);
        const merged = await getWorkout(user, base.id);

        expect(listLifts(merged)).toEqual(expectedLifts);
        expect(merged.status === 'finished').toBe([...editsOfA, ...editsOfB].includes(finishCopy));
        for (const copy of copies) expect(await sendCopy(copy)).toEqual(merged);
      }
    },
  );

  test.each<[string, Edit, string[]]>([
    ['deletes', deleteFirstRow, []],
    ['deletes the exercise of', deleteExercise, []],
    ['unticks', untickFirstRow, []],
    ['corrects', editRow(0, 62.5), ['squat 62.5×5']],
    ['moves', replaceWith('goblet-squat', true), ['goblet-squat 60×5']],
    ['discards', discardCopy, []],
  ])('%s a done set that it has seen, which no retry undoes', async (_, edit, expectedLifts) => {
    const ticked = applyEdits(await sendCopy(buildPlannedWorkout()), tickRow(0, 60));
    const seen = await sendCopy(ticked);

    expect(listLifts(await sendCopy(seen, edit))).toEqual(expectedLifts);
    expect(listLifts(await sendCopy(ticked))).toEqual(expectedLifts);
    expect(listLifts(await sendCopy(seen))).toEqual(expectedLifts);
  });

  test('moves a done set to another exercise and back', async () => {
    const seen = await sendCopy(buildPlannedWorkout(), tickRow(0, 60));
    const moved = await sendCopy(seen, replaceWith('goblet-squat', true));
    expect(listLifts(await sendCopy(moved, replaceWith('squat', true)))).toEqual(['squat 60×5']);
  });

  test('corrects its own tick after a lost response', async () => {
    const ticked = applyEdits(await sendCopy(buildPlannedWorkout()), tickRow(0, 60));
    await sendCopy(ticked);
    expect(listLifts(await sendCopy(ticked, editRow(0, 65)))).toEqual(['squat 65×5']);
  });

  test('keeps the sets of two devices that pass the limit together, and can edit the result', async () => {
    const base = await sendCopy(buildWorkout({ status: 'active', blocks: [] }));
    const addSets: Edit = (workout) => ({
      ...workout,
      blocks: [buildBlock('squat', Array(300).fill({}))],
    });
    await sendCopy(base, addSets);
    expect(listLifts(await sendCopy(await sendCopy(base, addSets), finishCopy))).toHaveLength(600);
  });
});

describe('deleting a finished workout', () => {
  async function createPostedWorkout() {
    const user = await server.createUser();
    const crew = await createCrew(user, []);
    const active = await saveWorkout(user, applyEdits(buildPlannedWorkout(), tickRow(0, 60)));
    const finished = await saveWorkout(user, finishCopy(active));
    await postCard(user, finished.id);
    return { user, crew, active, finished };
  }

  test.each(['tick', 'deletion'])(
    'spares only the unseen tick, without the card, when the %s is first',
    async (first) => {
      const { user, crew, active, finished } = await createPostedWorkout();
      const offlineCopy = tickRow(1, 70)(active);
      const requests = [
        () => saveWorkout(user, offlineCopy),
        () => deleteWorkout(user, finished.id, finished.revision),
      ];
      if (first === 'deletion') requests.reverse();
      for (const sendRequest of [...requests, ...requests]) await sendRequest();
      const spared = await getWorkout(user, finished.id);

      expect([spared.status, ...listLifts(spared)]).toEqual(['finished', 'squat 70×5']);
      expect((await postCard(user, finished.id)).status).toBe('deleted');
      expect(await listCrewPosts(user, crew.id, 'card')).toEqual([]);
    },
  );

  test('without a revision removes every stored tick, and spares one that arrives later', async () => {
    const { user, active } = await createPostedWorkout();
    const storedCopy = tickRow(1, 70)(active);
    await saveWorkout(user, storedCopy);

    expect(await deleteWorkout(user, active.id)).toMatchObject({ isDeleted: true });
    expect((await saveWorkout(user, storedCopy)).status).toBe('discarded');
    expect(listLifts(await saveWorkout(user, tickRow(2, 80)(storedCopy)))).toEqual(['squat 80×5']);
  });

  test('removes the ticks that the device names, although their response was lost', async () => {
    const { user, finished } = await createPostedWorkout();
    const copy = tickRow(1, 70)(finished);
    await saveWorkout(user, copy);
    const result = await user.callRoute(trainingRoutes.saveWorkoutDeletion, {
      params: { workoutId: copy.id },
      body: { revision: copy.revision, deletedIds: listTickIds(copy) },
    });
    expect(result).toMatchObject({ isDeleted: true });
  });
});

test('a delta that deletes a done set without naming its tick is not applied', async () => {
  const user = await server.createUser();
  const stored = await saveWorkout(user, applyEdits(buildPlannedWorkout(), tickRow(0, 60)));
  const sendDelta = (body: Workout) =>
    user.callRoute(trainingRoutes.saveWorkoutDelta, { params: { workoutId: stored.id }, body });
  const delta = { ...deleteFirstRow(stored), blocks: [] };

  expect(await sendDelta(removeTickIds(delta))).toEqual({ revision: null });
  expect(await sendDelta(delta)).toEqual({ revision: stored.revision + 1 });
  expect(listLifts(await getWorkout(user, stored.id))).toEqual([]);
});

test.each(['before', 'after'])(
  "a void discard that arrives %s the unseen tick keeps its device's edits and sets",
  async (order) => {
    const user = await server.createUser();
    const shared = await saveWorkout(user, tickRow(0, 100)(buildPlannedWorkout()));
    const copies = [
      applyEdits(shared, editRow(0, 100, 8), tickRow(1, 105), discardCopy),
      tickRow(2, 110)(shared),
    ];
    for (const copy of order === 'before' ? copies : copies.reverse())
      await saveWorkout(user, copy);
    expect((await getWorkout(user, shared.id)).blocks[0].sets).toMatchObject([
      { weightKg: 100, reps: 8, done: true },
      { weightKg: 105, done: true },
      { weightKg: 110, done: true },
      { done: false },
    ]);
  },
);

test('the content of a discarded workout is erased after 30 days', async () => {
  const user = await server.createUser();
  const note = randomUUID();
  await saveWorkout(user, discardCopy(await saveWorkout(user, { ...buildPlannedWorkout(), note })));
  for (const [dayCount, expectedTables] of [
    [28, ['workouts']],
    [3, []],
  ] as const) {
    server.clock.advanceTime(dayCount * DAY_MS);
    await server.runJobs();
    expect(await listTablesContaining(server.services.pool, [note])).toEqual(expectedTables);
  }
});
