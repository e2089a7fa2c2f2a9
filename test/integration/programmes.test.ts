import { BARBELL_5X5, GZCLP } from '@rackmates/core/catalog/starters/linearPlans';
import { WAVE_531 } from '@rackmates/core/catalog/starters/percentagePlans';
import { createStarterProgramme } from '@rackmates/core/catalog/starterSplits';
import type { Split } from '@rackmates/core/models/splits';
import { trainingRoutes } from '@rackmates/core/models/training';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { recordEdits } from '@rackmates/core/rules/fieldMerge';
import { listPerformances } from '@rackmates/core/rules/lastTime';
import { listHistoryDepths } from '@rackmates/core/rules/progression/itemSessions';
import { prescribeDay } from '@rackmates/core/rules/progression/prescription';
import { DEFAULT_RULES } from '@rackmates/core/rules/progression/ruleDefaults';
import { enterTrainingMax } from '@rackmates/core/rules/progression/trainingMaxes';
import { findNextPosition } from '@rackmates/core/rules/splitRotation';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { listLatestPerformances } from '../../mobile/src/services/history/reads/summaryReads';
import { buildSplit, buildSplitDay } from '../factories/training';
import { postCard } from '../support/cards';
import { startHistoryDevice } from '../support/historyDevice';
import { performSets, SimulatedLifter } from '../support/simulatedLifter';
import { startTestServer } from '../support/testServer';
import type { TestUser } from '../support/testUser';
import { saveSplit, saveWorkout } from '../support/workouts';

const server = await startTestServer();
afterAll(server.close);

async function createUserWithProgramme() {
  const user = await server.createUser();
  const split = (await saveSplit(
    user,
    buildSplit(createStarterProgramme(WAVE_531, randomUUID)),
  )) as Split;
  return { user, split };
}

/** Returns the next day as planned from the whole log, the server's snapshot and a phone's replica. */
async function prescribeFromEachSource(user: TestUser, lifter: SimulatedLifter) {
  const { split } = lifter;
  const snapshot = await user.callRoute(trainingRoutes.getHistorySnapshot);
  const device = await startHistoryDevice(server.url, user);
  await device.syncDevice();
  const position = findNextPosition(split, snapshot.workouts, '2027-01-04')!;
  return [
    lifter.workouts.flatMap(listPerformances),
    snapshot.performances,
    await device.readHistory(listLatestPerformances, listHistoryDepths([split])),
  ].map((performances) => prescribeDay({ ...lifter.getContext(), performances }, split, position));
}

test("the second of a day's two squat items continues after 25 workouts without it", async () => {
  const user = await server.createUser();
  const day = buildSplitDay('Squat day', ['squat', 'squat']);
  for (const item of day.items)
    Object.assign(item, { rule: DEFAULT_RULES.linear, startWeightKg: 60 });
  const lifter = new SimulatedLifter({ name: 'Squats', days: [day] });
  lifter.now -= 30 * DAY_MS;
  await saveSplit(user, lifter.split);
  await saveWorkout(user, lifter.logWorkout());
  for (let count = 0; count < 25; count += 1) {
    await saveWorkout(
      user,
      lifter.logWorkout((block, index) => (index === 0 ? performSets(block) : block)),
    );
  }
  for (const blocks of await prescribeFromEachSource(user, lifter))
    expect(blocks.map(({ sets }) => sets[0].weightKg)).toEqual([125, 62.5]);
});

test.each([
  { starter: BARBELL_5X5, missedIndexes: [10, 12, 14], expectedReason: 'deload' },
  { starter: GZCLP, missedIndexes: [0, 4, 12], expectedReason: 'stageReset' },
  { starter: WAVE_531, missedIndexes: [0], expectedReason: 'cycleFailure' },
])(
  'a new phone plans $starter.name as the whole log does, before and after its download',
  async ({ starter, missedIndexes, expectedReason }) => {
    const user = await server.createUser();
    const lifter = new SimulatedLifter(createStarterProgramme(starter, randomUUID));
    lifter.now -= 20 * DAY_MS;
    for (const id of ['squat', 'bench-press', 'deadlift', 'overhead-press'])
      lifter.setTrainingMax(id, 100);
    await saveSplit(user, lifter.split);
    for (let index = 0; index < 16; index += 1) {
      await saveWorkout(
        user,
        lifter.logWorkout((block) =>
          performSets(block, missedIndexes.includes(index) ? { reps: 0 } : {}),
        ),
      );
    }
    const [expectedBlocks, ...results] = await prescribeFromEachSource(user, lifter);
    expect(expectedBlocks.map(({ plan }) => plan.reason?.type)).toContain(expectedReason);
    expect(results).toEqual([expectedBlocks, expectedBlocks]);
    expect(JSON.stringify(await postCard(user, lifter.workouts[0].id))).not.toMatch(
      /"(target|plan)"/,
    );
  },
);

test("two devices keep each other's training maxes and set group fields", async () => {
  const { user, split } = await createUserWithProgramme();
  async function sendEdit(exerciseId: string, groupChanges: object, updatedAt: number) {
    const copy = structuredClone(split);
    copy.trainingMaxes = enterTrainingMax(copy, { exerciseId, weightKg: 100, setAt: updatedAt });
    Object.assign(copy.days[0].items[0].setGroups![0], groupChanges);
    const body = { ...copy, updatedAt, editTimes: recordEdits(split, copy, updatedAt) };
    return (await saveSplit(user, body)) as Split;
  }
  await sendEdit('squat', { reps: 8 }, 20);
  const merged = await sendEdit('deadlift', { rpe: 7 }, 10);
  expect(merged.trainingMaxes?.map(({ exerciseId }) => exerciseId).sort()).toEqual([
    'deadlift',
    'squat',
  ]);
  expect(merged.days[0].items[0].setGroups?.[0]).toMatchObject({ reps: 8, rpe: 7 });
});

test('a client that knows only the simple form keeps the programme', async () => {
  const { user, split } = await createUserWithProgramme();
  const knownFields =
    'id name days items exerciseId sets reps maxReps durationSec supersetGroup activatedAt revision'.split(
      ' ',
    );
  const copy = JSON.parse(JSON.stringify(split, knownFields)) as Split;
  expect(await saveSplit(user, { ...copy, name: 'Winter', updatedAt: 10 })).toMatchObject({
    name: 'Winter',
    weeks: split.weeks,
    days: split.days,
  });
});

test.each([0, 151])('a load of %i percent is refused', async (percent) => {
  const { user, split } = await createUserWithProgramme();
  split.days[0].items[0].setGroups![0].load = { type: 'trainingMax', percent };
  await expect(saveSplit(user, split)).rejects.toThrow(`from 1 to 150, received ${percent}`);
});
