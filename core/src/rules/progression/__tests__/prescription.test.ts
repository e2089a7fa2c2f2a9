import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildSetGroup, buildSplitItem } from '../../../../../test/factories/training';
import { buildBlock, buildSet, buildWorkout } from '../../../../../test/factories/workouts';
import { performSets, SimulatedLifter } from '../../../../../test/support/simulatedLifter';
import { WAVE_531_VOLUME, WEEKLY } from '../../../catalog/starters/percentagePlans';
import { createStarterProgramme } from '../../../catalog/starterSplits';
import type { SetGroup, SplitItem } from '../../../models/splits';
import type { WorkoutBlock } from '../../../models/workouts';
import { replaceExercise } from '../../editing/blocks';
import { extractProgramme } from '../../programmes';
import { removeWeek } from '../../setGroupEditing';
import { compareWithDay } from '../../splitUpdates';
import { changeBlockStage, changeBlockTrainingMax, toggleLoadChange } from '../overrides';
import { prescribeDay } from '../prescription';
import { DEFAULT_RULES } from '../ruleDefaults';
import { listStartingWeights } from '../startingWeights';

const { linear, double, stages, trainingMaxCycle, trainingMaxReps } = DEFAULT_RULES;

/** Each item is Squat 3×5 unless it says otherwise. */
function createLifter(...items: Partial<SplitItem>[]): SimulatedLifter {
  const day = {
    id: randomUUID(),
    name: 'Day',
    items: items.map((item) => buildSplitItem({ exerciseId: 'squat', reps: 5, ...item })),
  };
  return new SimulatedLifter({ name: 'Split', days: [day] });
}

function addHistory(
  lifter: SimulatedLifter,
  block: WorkoutBlock,
  splitDayId: string | null = null,
): void {
  lifter.workouts.push(buildWorkout({ startedAt: 1, blocks: [block], splitDayId }));
}

const buildPercentGroup = (percent: number, fields?: Partial<SetGroup>): SetGroup =>
  buildSetGroup({ reps: 3, load: { type: 'trainingMax', percent }, ...fields });
const liftWeight =
  (weightKg: number, ...reps: number[]) =>
  (block: WorkoutBlock) =>
    performSets(
      block,
      ...block.sets.map((set, index) => ({ weightKg, reps: reps[index] ?? set.reps })),
    );

describe('the first session', () => {
  test('starts a barbell lift at the bar, in either unit', () => {
    const lifter = createLifter({ sets: 1 }, { exerciseId: 'dumbbell-curl', sets: 1 });
    expect(lifter.listNextSets()).toEqual(['20×5', '0×5']);
    lifter.unit = 'lb';
    expect(lifter.listNextSets()).toEqual(['45×5', '0×5']);
  });

  test("scales last time's 8, 8, 7 to each item's own target", () => {
    const lifter = createLifter(
      { rule: linear },
      { sets: 2, reps: 10, rule: linear },
      { sets: 1, startWeightKg: 42.5 },
    );
    addHistory(
      lifter,
      buildBlock('squat', [
        [100, 8],
        [100, 8],
        [100, 7],
      ]),
    );
    expect(lifter.listNextSets()).toEqual(['107.5×5 107.5×5 107.5×5', '95×10 95×10', '42.5×5']);
  });

  test('gives a time target to an item whose exercise records time', () => {
    const [block] = createLifter({ exerciseId: 'plank' }).startWorkout().blocks;
    expect(block.sets[0]).toMatchObject({ reps: 0, durationSec: 30, target: { durationSec: 30 } });
  });

  test.each([
    [WAVE_531_VOLUME, 125],
    [WEEKLY, 120],
  ])('proposes a training max from 120×5 for $name', (starter, expectedKg) => {
    const lifter = new SimulatedLifter(createStarterProgramme(starter, randomUUID));
    addHistory(lifter, buildBlock('squat', [[120, 5]]));
    const weights = listStartingWeights(lifter.getContext(), lifter.split, {
      weekId: null,
      cycle: 1,
    });
    expect(weights.filter(({ isProposal }) => isProposal)).toMatchObject([
      { kind: 'trainingMax', exerciseId: 'squat', weightKg: expectedKg },
    ]);
  });
});

describe('an item without a rule', () => {
  test("keeps last time's weights, warm-ups and drop sets, and takes the plan's reps", () => {
    const lifter = createLifter({});
    const sets = [
      { type: 'warmup', weightKg: 60 },
      [100, 8],
      [100, 8],
      [95, 4],
      { type: 'dropSet', weightKg: 70 },
    ] as const;
    addHistory(lifter, buildBlock('squat', sets), lifter.split.days[0].id);
    const [block] = lifter.startWorkout().blocks;
    expect(block.sets.map(({ weightKg, reps }) => `${weightKg}×${reps}`)).toEqual([
      '60×8',
      '100×5',
      '100×5',
      '95×5',
      '70×8',
    ]);
    expect(block.plan?.reason).toBeUndefined();
  });

  test('scales a set from outside its day to its own target', () => {
    const lifter = createLifter({ sets: 1, reps: 8 }, { sets: 1, reps: 12 });
    addHistory(lifter, buildBlock('squat', [[100, 5]]));
    expect(lifter.listNextSets()).toEqual(['92.5×8', '82.5×12']);
  });

  test('offers one step once all reps were made, which can be taken and reverted', () => {
    const lifter = createLifter({ sets: 2 });
    lifter.logWorkout(liftWeight(100));
    let workout = lifter.startWorkout();
    const texts = [1, 2, 3].map(() => {
      const text = lifter.formatSets(workout.blocks[0]);
      workout = toggleLoadChange(lifter.getContext(), workout, workout.blocks[0], lifter.now);
      return text;
    });
    expect(texts).toEqual(['100×5 100×5', '102.5×5 102.5×5', '100×5 100×5']);
  });

  test('scales the weight when its target changes', () => {
    const lifter = createLifter({ sets: 1 });
    lifter.logWorkout(liftWeight(100));
    lifter.split.days[0].items[0].reps = 10;
    expect(lifter.listNextSets()).toEqual(['87.5×10']);
  });
});

describe('a rule for the weight', () => {
  test('follows an edit and a deletion of the last workout', () => {
    const lifter = createLifter({ sets: 1, rule: linear, startWeightKg: 100 });
    lifter.logWorkout();
    lifter.logWorkout(liftWeight(110));
    expect(lifter.listNextSets()).toEqual(['112.5×5']);
    lifter.workouts[0].blocks[0].sets[0].reps = 4;
    expect(lifter.listNextSets()).toEqual(['110×5']);
    lifter.workouts.shift();
    expect(lifter.listNextSets()).toEqual(['102.5×5']);
  });

  test('ignores a heavy single after the planned sets', () => {
    const lifter = createLifter({ sets: 1, rule: linear, startWeightKg: 100 });
    lifter.logWorkout((block) =>
      performSets({ ...block, sets: [...block.sets, buildSet({ weightKg: 110, reps: 1 })] }),
    );
    expect(lifter.listNextSets()).toEqual(['102.5×5']);
  });

  test('begins stages at the first, whatever the item had before', () => {
    const lifter = createLifter({ rule: stages });
    addHistory(lifter, buildBlock('squat'), lifter.split.days[0].id);
    expect(lifter.listNextSets()).toEqual(['70×3 70×3 70×3 70×3 70×3+']);
  });

  test('counts a deleted row as a failure', () => {
    const lifter = createLifter({ sets: 2, rule: linear, startWeightKg: 100 });
    lifter.logWorkout((block) => performSets({ ...block, sets: block.sets.slice(1) }));
    expect(lifter.listNextSets()).toEqual(['100×5 100×5']);
  });

  test('moves two items of one exercise separately, also while one is skipped', () => {
    const lifter = createLifter(
      { sets: 1, rule: linear, startWeightKg: 100 },
      { sets: 1, reps: 10, rule: linear, startWeightKg: 60 },
    );
    lifter.logWorkout();
    for (let count = 0; count < 5; count += 1)
      lifter.logWorkout((block, index) => (index === 0 ? performSets(block) : block));
    expect(lifter.listNextSets()).toEqual(['115×5', '62.5×10']);
  });

  test('continues a rep range, then adds weight and returns to its minimum', () => {
    const lifter = createLifter({ reps: 6, maxReps: 10, rule: double });
    lifter.logWorkout(liftWeight(50, 10, 10, 9));
    expect(lifter.listNextSets()).toEqual(['50×10 50×10 50×9']);
    lifter.logWorkout(liftWeight(50, 10, 10, 10));
    expect(lifter.listNextSets()).toEqual(['52.5×6 52.5×6 52.5×6']);
  });

  test('lowers assistance, down to none', () => {
    const lifter = createLifter({
      exerciseId: 'assisted-pull-up',
      sets: 1,
      rule: linear,
      startWeightKg: 5,
    });
    const texts = [1, 2, 3, 4].map(() => lifter.formatSets(lifter.logWorkout().blocks[0]));
    expect(texts).toEqual(['5×5', '2.5×5', '0×5', '0×5']);
  });

  test('moves back-off sets with their top set, and leaves a fixed load', () => {
    const setGroups = [
      buildSetGroup({ reps: 3 }),
      buildSetGroup({ count: 2, load: { type: 'topSet', percent: 80 } }),
      buildSetGroup({ reps: 20, load: { type: 'fixed', weightKg: 41 } }),
    ];
    const lifter = createLifter({ setGroups, rule: linear, startWeightKg: 100 });
    lifter.logWorkout();
    expect(lifter.listNextSets()).toEqual(['102.5×3 82.5×5 82.5×5 41×20']);
  });

  test('moves every step of a pyramid', () => {
    const lifter = createLifter({
      setGroups: [12, 10, 8].map((reps) => buildSetGroup({ reps })),
      rule: linear,
    });
    lifter.logWorkout((block) =>
      performSets(block, { weightKg: 60 }, { weightKg: 70 }, { weightKg: 80 }),
    );
    expect(lifter.listNextSets()).toEqual(['62.5×12 72.5×10 82.5×8']);
  });

  test("takes the gym's next load when the increment is smaller", () => {
    const lifter = createLifter({
      exerciseId: 'dumbbell-row',
      sets: 1,
      rule: linear,
      startWeightKg: 16,
    });
    lifter.logWorkout();
    const context = {
      ...lifter.getContext(),
      getAvailableLoads: () => ({ weightStep: 2.5, weights: [8, 16, 24] }),
    };
    const [block] = prescribeDay(context, lifter.split, {
      dayId: lifter.split.days[0].id,
      weekId: null,
      cycle: 1,
    });
    expect(block.sets[0].weightKg).toBe(24);
  });

  test('continues from a stage that the user chose', () => {
    const lifter = createLifter({ rule: stages, startWeightKg: 100 });
    const workout = lifter.startWorkout();
    const choice = { block: workout.blocks[0], stage: stages.stages[1], stageIndex: 1 };
    lifter.logWorkout(
      undefined,
      changeBlockStage(workout, choice, { now: lifter.now, generateId: randomUUID }),
    );
    expect(lifter.listNextSets()).toEqual([`${'102.5×2 '.repeat(5)}102.5×2+`]);
  });
});

describe('a training max', () => {
  test('gives percentages that round to the nearest load', () => {
    const lifter = createLifter({
      setGroups: [70, 80, 85, 90].map((percent) => buildPercentGroup(percent)),
    });
    lifter.setTrainingMax('squat', 125);
    expect(lifter.listNextSets()).toEqual(['87.5×3 100×3 105×3 112.5×3']);
    lifter.unit = 'lb';
    lifter.setTrainingMax('squat', 225);
    expect(lifter.listNextSets()).toEqual(['155×3 180×3 190×3 200×3']);
  });

  test('is unaffected by sessions that an item did under its own max', () => {
    const setGroups = [buildPercentGroup(100)];
    const lifter = createLifter({ setGroups }, { exerciseId: 'front-squat', setGroups });
    lifter.setTrainingMax('squat', 100);
    lifter.setTrainingMax('front-squat', 70);
    lifter.logWorkout();
    lifter.split.days[0].items[1].trainingMaxExerciseId = 'squat';
    expect(lifter.listNextSets()).toEqual(['100×3', '100×3']);
  });

  test('stays after a cycle with a lighter weight, and restarts from an entered value', () => {
    const lifter = createLifter({ setGroups: [buildPercentGroup(100)], rule: trainingMaxCycle });
    lifter.setTrainingMax('squat', 100);
    lifter.logWorkout();
    lifter.logWorkout(liftWeight(80));
    expect(lifter.listNextSets()).toEqual(['102.5×3']);
    lifter.setTrainingMax('squat', 90);
    expect(lifter.listNextSets()).toEqual(['90×3']);
    const workout = lifter.startWorkout();
    lifter.logWorkout(
      undefined,
      changeBlockTrainingMax(lifter.getContext(), workout, workout.blocks[0], 95, lifter.now),
    );
    expect(lifter.listNextSets()).toEqual(['97.5×3']);
  });

  test.each([
    [0, 100],
    [1, 100],
    [3, 102.5],
    [4, 105],
    [9, 107.5],
  ])('after a test set of %i reps is %d', (reps, expectedKg) => {
    const lifter = createLifter({
      setGroups: [buildPercentGroup(100, { reps: 1, isTestSet: true })],
      rule: trainingMaxReps,
    });
    lifter.setTrainingMax('squat', 100);
    lifter.logWorkout(liftWeight(100, reps));
    expect(lifter.listNextSets()).toEqual([`${expectedKg}×1`]);
  });
});

describe('a change to an older workout', () => {
  /** Squats once a week at 100% of a training max of 100, in cycles of three weeks. */
  function createCycleLifter(...repsByWorkout: number[]): SimulatedLifter {
    const lifter = createLifter({ setGroups: [buildPercentGroup(100)], rule: trainingMaxCycle });
    lifter.split.weeks = ['A', 'B', 'C'].map((name) => ({ id: randomUUID(), name }));
    lifter.setTrainingMax('squat', 100);
    for (const reps of repsByWorkout) lifter.logWorkout((block) => performSets(block, { reps }));
    return lifter;
  }
  function editFirstSet({ workouts }: SimulatedLifter, reps: number): void {
    workouts[workouts.length - 1].blocks[0].sets[0].reps = reps;
  }

  test('cancels a deload when one of its failures was a typo', () => {
    const lifter = createLifter({ sets: 1, rule: linear });
    for (let count = 0; count < 3; count += 1) lifter.logWorkout(liftWeight(100, 4));
    expect(lifter.listNextSets()).toEqual(['90×5']);
    editFirstSet(lifter, 5);
    expect(lifter.listNextSets()).toEqual(['100×5']);
  });

  test('leaves the stage and the weight that were lifted since', () => {
    const lifter = createLifter({ rule: stages });
    lifter.logWorkout(liftWeight(100, 2));
    lifter.logWorkout();
    editFirstSet(lifter, 3);
    expect(lifter.listNextSets()).toEqual([`${'102.5×2 '.repeat(5)}102.5×2+`]);
  });

  test('raises the max of a cycle under way, and the next cycle continues from it', () => {
    const lifter = createCycleLifter(2, 3, 3, 3);
    expect(lifter.listNextSets()).toEqual(['100×3']);
    editFirstSet(lifter, 3);
    const texts = [1, 2, 3, 4].map(() => lifter.formatSets(lifter.logWorkout().blocks[0]));
    expect(texts).toEqual(['102.5×3', '102.5×3', '105×3', '105×3']);
  });

  test('raises that max when the missed workout is deleted', () => {
    const lifter = createCycleLifter(2, 3, 3, 3, 3);
    lifter.workouts.pop();
    expect(lifter.listNextSets()).toEqual(['102.5×3']);
  });

  test('takes back an increase that was not earned, unless the user has entered it', () => {
    const lifter = createCycleLifter(3, 3, 3, 3);
    editFirstSet(lifter, 2);
    expect(lifter.listNextSets()).toEqual(['100×3']);
    lifter.setTrainingMax('squat', 102.5);
    lifter.logWorkout();
    expect(lifter.listNextSets()).toEqual(['102.5×3']);
  });

  test('is not assumed when a repeated week pushes a miss beyond the history depth', () => {
    const lifter = createCycleLifter(2, 3, 3);
    const { days, weeks } = lifter.split;
    for (let count = 0; count < 8; count += 1) {
      const position = { dayId: days[0].id, weekId: weeks![0].id, cycle: 2 };
      lifter.split.chosenPosition = { ...position, setAt: lifter.now };
      lifter.logWorkout();
      expect(lifter.listNextSets()).toEqual(['100×3']);
    }
  });

  test('follows a corrected test set after another item has used the max', () => {
    const lifter = createLifter(
      { setGroups: [buildPercentGroup(100, { reps: 1, isTestSet: true })], rule: trainingMaxReps },
      { setGroups: [buildPercentGroup(100)] },
    );
    lifter.setTrainingMax('squat', 100);
    lifter.logWorkout();
    lifter.logWorkout((block, index) => (index === 1 ? performSets(block) : block));
    editFirstSet(lifter, 4);
    expect(lifter.listNextSets()).toEqual(['105×1', '105×3']);
  });
});

test('extractProgramme leaves no personal number', () => {
  const lifter = createLifter({
    startWeightKg: 61.25,
    setGroups: [buildSetGroup({ load: { type: 'fixed', weightKg: 61.25 } }), buildPercentGroup(70)],
  });
  lifter.setTrainingMax('squat', 61.25);
  const text = JSON.stringify(extractProgramme(lifter.split));
  expect(text).not.toContain('61.25');
  expect(text).toContain('"percent":70');
});

describe('compareWithDay', () => {
  const lifter = createLifter(
    { rule: linear },
    { exerciseId: 'bench-press' },
    { exerciseId: 'dip' },
  );
  const [day] = lifter.split.days;
  const workout = lifter.startWorkout();
  const [squat, bench] = workout.blocks;
  const compareBlocks = (blocks: WorkoutBlock[]) =>
    compareWithDay(day, { ...workout, blocks }, { ...lifter.getContext(), generateId: randomUUID });

  test('ignores other weights, other reps and unticked sets', () => {
    expect(compareBlocks([liftWeight(100, 3)(squat), ...workout.blocks.slice(1)]).changes).toEqual(
      [],
    );
  });

  test('takes added, replaced, removed and moved exercises, and added sets', () => {
    const { changes, items } = compareBlocks([
      performSets({ ...bench, exerciseId: 'floor-press' }),
      performSets({ ...squat, sets: [...squat.sets, buildSet()] }),
      buildBlock('chin-up'),
    ]);
    expect(changes.map(({ type }) => type)).toEqual([
      'replaced',
      'sets',
      'added',
      'removed',
      'order',
    ]);
    expect(items).toMatchObject([
      { exerciseId: 'floor-press', sets: 3, reps: 5 },
      { id: day.items[0].id, sets: 4, reps: 5, rule: linear },
      { exerciseId: 'chin-up', sets: 3, reps: 8 },
    ]);
  });
});

test("a replaced exercise keeps the plan's reps, and moves no training max", () => {
  const lifter = createLifter({ setGroups: [buildPercentGroup(100)], rule: trainingMaxCycle });
  lifter.setTrainingMax('squat', 100);
  const workout = lifter.startWorkout();
  const replacement = {
    block: workout.blocks[0],
    exerciseId: 'leg-press',
    sets: [buildSet({ weightKg: 150, reps: 12 })],
    shouldMoveDoneSets: true,
  };
  const { blocks } = lifter.logWorkout(
    undefined,
    replaceExercise(workout, replacement, { now: lifter.now, generateId: randomUUID }),
  );
  expect(blocks[0].sets[0]).toEqual(
    expect.objectContaining({ weightKg: 150, reps: 3, target: { reps: 3 } }),
  );
  expect(lifter.listNextSets()).toEqual(['100×3']);
});

test('removeWeek takes its set groups with it, and renumbers the later weeks', () => {
  const programme = createStarterProgramme(WAVE_531_VOLUME, randomUUID);
  const weekId = programme.weeks?.[1].id ?? '';
  const { weeks, days } = removeWeek(programme, weekId);
  expect(weeks?.map(({ name }) => name)).toEqual(['Week 1', 'Week 2', 'Deload']);
  expect(JSON.stringify(days)).not.toContain(weekId);
});

test("last time's warm-up ramp rises with the working weight", () => {
  const lifter = createLifter({ sets: 1, rule: linear });
  const sets = [
    { type: 'warmup', weightKg: 60, reps: 3 },
    { type: 'warmup', weightKg: 80, reps: 2 },
    [100, 5],
  ] as const;
  addHistory(lifter, buildBlock('squat', sets), lifter.split.days[0].id);
  const [block] = lifter.startWorkout().blocks;
  expect(block.sets.map(({ weightKg }) => weightKg)).toEqual([62.5, 82.5, 102.5]);
});
