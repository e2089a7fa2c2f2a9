import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildRackEquipment } from '../../../../../test/factories/racks';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { findCatalogExercise } from '../../../catalog/exercises';
import { MAX_TIMESTAMP } from '../../../models/primitives';
import { workoutSchema, type Workout, type WorkoutBlock } from '../../../models/workouts';
import { MINUTE_MS, SECOND_MS } from '../../calendar';
import { updateSets } from '../../editing/sets';
import { completeSet, finishWorkout, recordActivity, untickSet } from '../../editing/workouts';
import { convertToKg } from '../../units';
import { findCurrentSet } from '../../workoutProgress';
import {
  chooseRackEquipment,
  joinRack,
  leaveRack,
  listRackLifters,
  recordRackTurn,
  skipRackTurn,
  type RackContext,
} from '../rackEditing';
import { createRackLifter } from '../rackLifters';
import { computeRackLoading, createRackEquipment, findRackEquipment } from '../rackLoading';
import { listRackQueue } from '../rackQueue';

const buildSets = (weightKg: number, exerciseId = 'squat', setCount = 12): WorkoutBlock =>
  buildBlock(exerciseId, Array(setCount).fill({ weightKg, done: false }));

/** One phone per user id. Each action takes a second, and reaches the other phones at once. */
function createGroup(blocksByUserId: Record<string, WorkoutBlock[]>, clockOffsets = {}) {
  let now = TEST_START_TIME;
  const userIds = Object.keys(blocksByUserId);
  const workouts: Record<string, Workout> = Object.fromEntries(
    userIds.map((id) => [
      id,
      buildWorkout({ status: 'active', startedAt: now, blocks: blocksByUserId[id] }),
    ]),
  );
  const createContext = (userId: string): RackContext => ({
    userId,
    getExercise: findCatalogExercise,
    now: now + (clockOffsets[userId] ?? 0),
    partners: userIds
      .filter((id) => id !== userId)
      .flatMap((id) => createRackLifter(id, workouts[id], findCatalogExercise) ?? []),
  });
  function editWorkout(userId: string, edit: (workout: Workout, context: RackContext) => Workout) {
    now += SECOND_MS;
    workouts[userId] = workoutSchema.parse(edit(workouts[userId], createContext(userId)));
  }
  return {
    workouts,
    editWorkout,
    advanceTime: (durationMs: number) => (now += durationMs),
    joinRack: (userId: string, equipment = buildRackEquipment()) =>
      editWorkout(userId, (workout, context) => joinRack(workout, equipment, context)),
    skipTurn: (userId: string, skippedId: string) =>
      editWorkout(userId, (workout, context) =>
        skipRackTurn(workout, workouts[skippedId].id, context),
      ),
    tickSet: (userId: string) =>
      editWorkout(userId, (workout, context) => {
        const setId = findCurrentSet(workout)?.set.id;
        const ticked = completeSet(
          recordRackTurn(workout, setId, context),
          setId,
          context.now,
          context.now,
        );
        return recordActivity(ticked, context.now);
      }),
    untickSet: (userId: string) =>
      editWorkout(userId, (workout) =>
        untickSet(workout, workout.blocks[0].sets.findLast(({ done }) => done)?.id, now),
      ),
    getView(userId = userIds[0]) {
      const lifters = listRackLifters(workouts[userId], createContext(userId));
      const queue = listRackQueue(lifters, now);
      const weightsKg = queue.map(({ nextSet }) => nextSet.weightKg);
      const loading = computeRackLoading(lifters, weightsKg, findRackEquipment(lifters));
      return {
        ...loading,
        order: queue.map((lifter) => lifter.userId),
        stacks: [loading.currentLoad.platesPerSide, loading.nextLoad.platesPerSide],
      };
    },
  };
}

function createSharedRack(...parameters: Parameters<typeof createGroup>) {
  const rack = createGroup(...parameters);
  Object.keys(parameters[0]).forEach((userId) => rack.joinRack(userId));
  return rack;
}

const buildPair = () => ({ alex: [buildSets(100)], maya: [buildSets(60)] });
const buildTrio = () => ({ ...buildPair(), jo: [buildSets(80)] });

describe('turns', () => {
  test('lifters take turns in the order in which they turned sharing on', () => {
    const rack = createSharedRack(buildTrio());
    expect(rack.getView().order).toEqual(['alex', 'maya', 'jo']);
    rack.tickSet('alex');
    expect(rack.getView().order).toEqual(['maya', 'jo', 'alex']);
  });

  test('anyone can skip a turn, which leaves the bar as it is', () => {
    const rack = createSharedRack(buildTrio());
    rack.tickSet('alex');
    rack.skipTurn('jo', 'maya');
    expect(rack.getView()).toMatchObject({
      order: ['jo', 'alex', 'maya'],
      currentLoad: { loadedWeight: 100 },
    });
    rack.skipTurn('jo', 'jo');
    expect(rack.getView().order).toEqual(['alex', 'maya', 'jo']);
  });

  test('a tick out of turn changes the bar, and whoever was up stays up', () => {
    const rack = createSharedRack(buildTrio());
    rack.tickSet('maya');
    expect(rack.getView()).toMatchObject({
      order: ['alex', 'jo', 'maya'],
      currentLoad: { loadedWeight: 60 },
    });
  });

  test('an untick restores the turn and the bar', () => {
    const rack = createSharedRack(buildTrio());
    ['alex', 'maya', 'jo'].forEach(rack.tickSet);
    const expectedView = rack.getView();
    rack.tickSet('alex');
    rack.untickSet('alex');
    expect(rack.getView()).toEqual(expectedView);
  });

  test('a clock that is 25 s slow reorders nothing', () => {
    const rack = createSharedRack(buildPair(), { maya: -25 * SECOND_MS });
    ['alex', 'maya'].forEach(rack.tickSet);
    expect(rack.getView()).toMatchObject({ order: ['alex', 'maya'], stacks: [[20], [20, 20]] });
  });

  test('a late arrival takes nobody’s turn, and goes before whoever lifted last', () => {
    const rack = createGroup(buildTrio());
    ['alex', 'maya'].forEach((userId) => rack.joinRack(userId));
    ['alex', 'maya'].forEach(rack.tickSet);
    rack.tickSet('jo');
    rack.joinRack('jo');
    expect(rack.getView()).toMatchObject({
      order: ['alex', 'jo', 'maya'],
      currentLoad: { loadedWeight: 60 },
    });
  });

  test('a drop set follows its set at once', () => {
    const sets = [{ done: false }, { done: false, type: 'dropSet' }, { done: false }] as const;
    const rack = createSharedRack({ ...buildPair(), alex: [buildBlock('squat', sets)] });
    rack.tickSet('alex');
    expect(rack.getView().order).toEqual(['alex', 'maya']);
    rack.tickSet('alex');
    expect(rack.getView().order).toEqual(['maya', 'alex']);
  });

  test('a fifth lifter changes nothing until one of the four leaves', () => {
    const rack = createSharedRack({ ...buildTrio(), ben: [buildSets(70)], sam: [buildSets(140)] });
    rack.tickSet('sam');
    expect(rack.getView('sam')).toMatchObject({
      order: ['alex', 'maya', 'jo', 'ben'],
      currentLoad: { loadedWeight: 20 },
    });
    rack.editWorkout('maya', leaveRack);
    expect(rack.getView().order).toEqual(['alex', 'jo', 'ben', 'sam']);
  });

  test('a lifter drops out after 15 minutes without activity, and returns with a tick', () => {
    const rack = createSharedRack(buildPair());
    rack.advanceTime(15 * MINUTE_MS);
    rack.tickSet('maya');
    expect(rack.getView().order).toEqual(['maya']);
    rack.tickSet('alex');
    expect(rack.getView().order).toEqual(['maya', 'alex']);
  });
});

describe('exercises', () => {
  test('another barbell lift shares the bar, and an exercise without it is passed over', () => {
    const rack = createSharedRack({
      alex: [buildSets(0, 'pull-up', 1), buildSets(100)],
      maya: [buildSets(40, 'overhead-press')],
      jo: [buildSets(80)],
    });
    expect(rack.getView().order).toEqual(['maya', 'jo']);
    ['maya', 'alex'].forEach(rack.tickSet);
    expect(rack.getView()).toMatchObject({
      order: ['alex', 'jo', 'maya'],
      currentLoad: { loadedWeight: 40 },
    });
  });

  test('lifters who all leave the bar still take turns, and its plates are remembered', () => {
    const buildBlocks = (weightKg) => [buildSets(weightKg, 'squat', 1), buildSets(0, 'pull-up')];
    const rack = createSharedRack({ alex: buildBlocks(100), maya: buildBlocks(60) });
    for (let index = 0; index < 10; index += 1) ['alex', 'maya'].forEach(rack.tickSet);
    rack.tickSet('alex');
    expect(rack.getView()).toMatchObject({
      order: ['maya', 'alex'],
      currentLoad: { loadedWeight: 60 },
    });
  });
});

describe('the bar', () => {
  test.each([
    ['finishes', (workout, { now }) => finishWorkout(workout, now, now)],
    ['stops sharing', leaveRack],
  ])('keeps the plates of a lifter who %s', (_, edit) => {
    const rack = createSharedRack(buildPair());
    rack.tickSet('alex');
    rack.editWorkout('alex', edit);
    expect(rack.getView('maya')).toMatchObject({ order: ['maya'], stacks: [[20, 20], [20]] });
  });

  test("starts with the calculator's loading of a set done before sharing", () => {
    const rack = createGroup(buildPair());
    rack.tickSet('alex');
    ['maya', 'alex'].forEach((userId) => rack.joinRack(userId));
    expect(rack.getView()).toMatchObject({ order: ['maya', 'alex'], stacks: [[25, 15], [20]] });
  });

  test('follows a weight that is corrected after the tick', () => {
    const rack = createSharedRack(buildPair());
    rack.tickSet('alex');
    rack.editWorkout('alex', (workout, { now }) =>
      updateSets(workout, [workout.blocks[0].sets[0].id], { weightKg: 90 }, now),
    );
    expect(rack.getView().stacks[0]).toEqual([25, 10]);
  });

  test("is the first lifter's until someone chooses other equipment", () => {
    const rack = createGroup({
      alex: [buildSets(convertToKg(225, 'lb'))],
      maya: [buildSets(61.2)],
    });
    rack.joinRack('alex', createRackEquipment('kg'));
    rack.joinRack('maya', createRackEquipment('lb'));
    expect(rack.getView('maya').nextLoad).toMatchObject({
      loadedWeight: 100,
      status: 'nearestLower',
    });
    rack.tickSet('alex');
    rack.editWorkout('maya', (workout, context) =>
      chooseRackEquipment(workout, createRackEquipment('lb'), context),
    );
    expect(rack.getView('alex')).toMatchObject({
      stacks: [[45, 45], [45]],
      nextLoad: { loadedWeight: 135 },
    });
  });

  test('is emptied for a weight below its own, and takes all plates for one above them', () => {
    const rack = createGroup({ alex: [buildSets(200)], maya: [buildSets(15)] });
    rack.joinRack('alex', buildRackEquipment({ plates: [{ weight: 20, pairCount: 2 }] }));
    rack.joinRack('maya');
    expect(rack.getView().nextLoad).toMatchObject({ loadedWeight: 100, status: 'nearestLower' });
    rack.tickSet('alex');
    expect(rack.getView()).toMatchObject({
      stacks: [[20, 20], []],
      nextLoad: { status: 'belowBar' },
    });
  });
});

test("a partner's time at the limit leaves a ticked workout valid", () => {
  const rack = createSharedRack(buildPair());
  rack.editWorkout('maya', (workout) => ({
    ...workout,
    rack: { ...workout.rack, joinedAt: MAX_TIMESTAMP },
  }));
  rack.tickSet('alex');
  expect(rack.workouts.alex.rack.turns).toMatchObject([{ takenAt: MAX_TIMESTAMP }]);
});

test('all phones agree after any actions, and a tick in turn leaves the loading that they showed', () => {
  const userIds = ['alex', 'maya', 'jo', 'ben', 'sam'];
  const weights = fc.array(fc.integer({ min: 6, max: 80 }), { minLength: 5, maxLength: 5 });
  const action = fc.tuple(
    fc.constantFrom(
      'tickInTurn',
      'tickInTurn',
      'tickSet',
      'untickSet',
      'skip',
      'leave',
      'joinRack',
    ),
    fc.constantFrom(...userIds),
  );
  const property = fc.property(
    weights,
    fc.array(action, { minLength: 15 }),
    (stepCounts, actions) => {
      const rack = createSharedRack(
        Object.fromEntries(userIds.map((id, index) => [id, [buildSets(2.5 * stepCounts[index])]])),
        { maya: -20 * SECOND_MS, jo: 20 * SECOND_MS },
      );
      for (const [type, userId] of actions) {
        const { order, nextLoad } = rack.getView();
        if (type === 'leave') rack.editWorkout(userId, leaveRack);
        else if (type === 'skip') rack.skipTurn(userId, order[0] ?? userId);
        else if (type !== 'tickInTurn') rack[type](userId);
        else if (order.length > 0) {
          rack.tickSet(order[0]);
          expect(rack.getView()).toMatchObject({
            order: [...order.slice(1), order[0]],
            currentLoad: { platesPerSide: nextLoad.platesPerSide },
          });
        }
        expect(userIds.map((id) => rack.getView(id))).toEqual(Array(5).fill(rack.getView()));
      }
    },
  );
  fc.assert(property, { seed: 17, numRuns: 15 });
});
