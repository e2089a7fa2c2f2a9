import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import type { Split } from '@rackmates/core/models/splits';
import { randomUUID } from 'node:crypto';
import {
  buildSetGroup,
  buildSplit,
  buildSplitDay,
  buildSplitItem,
} from '../../../../../test/factories/training';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { openScreen } from '../../../navigation/routes/navigation';
import { getNextPosition } from '../../../stores/splits/progression';
import { saveSplit } from '../../../stores/splits/splitsStore';
import { getActiveWorkout } from '../../../stores/workout/activeWorkout';
import { saveWorkout } from '../../../stores/workout/workoutsStore';
import { resumeSplitDayStart } from '../../splits/startSplitDay';
import { joinLiveWorkout } from '../joinLiveWorkout';

jest.mock('../../../navigation/routes/navigation');

/** The user's next day is Legs in week 2, with 3 × 5 squats at 80% of 100 kg. */
async function joinWithSplit(name: string, exerciseIds: string[], overrides: Partial<Split> = {}) {
  const { services } = await openTestAccount();
  const weeks = [1, 2, 3].map((number) => ({ id: randomUUID(), name: `Week ${number}` }));
  const setGroups = weeks.map(({ id: weekId }, index) =>
    buildSetGroup({
      weekId,
      count: 3,
      reps: 5,
      load: { type: 'trainingMax', percent: 70 + 10 * index },
    }),
  );
  const days = [
    { ...buildSplitDay('Legs'), items: [buildSplitItem({ exerciseId: 'squat', setGroups })] },
    buildSplitDay('Push'),
  ];
  const split = buildSplit({
    weeks,
    days,
    trainingMaxes: [{ id: randomUUID(), exerciseId: 'squat', weightKg: 100, setAt: 1 }],
    chosenPosition: { dayId: days[0].id, weekId: weeks[1].id, cycle: 1, setAt: 1 },
    ...overrides,
  });
  saveSplit(split);
  const joinedWorkoutId = randomUUID();
  const items = exerciseIds.map((id) => ({ exercise: findCatalogExercise(id), setCount: 2 }));
  jest
    .spyOn(services.apiClient, 'callRoute')
    .mockResolvedValueOnce({ name, joinedWorkoutId, items });
  await joinLiveWorkout(joinedWorkoutId);
  return { split, joinedWorkoutId, workout: getActiveWorkout() };
}

test("joining a day of one's own split gives its loads in the lifter's order, and advances its week", async () => {
  const { split, joinedWorkoutId, workout } = await joinWithSplit('Legs', ['pull-up', 'squat']);
  expect(workout).toMatchObject({ joinedWorkoutId, splitDayId: split.days[0].id });
  expect(workout.blocks.map(({ exerciseId }) => exerciseId)).toEqual(['pull-up', 'squat']);

  saveWorkout({ ...workout, status: 'finished', endedAt: workout.startedAt });
  expect({ sets: workout.blocks[1].sets, nextPosition: getNextPosition(split) }).toMatchObject({
    sets: Array(3).fill({ weightKg: 80, reps: 5 }),
    nextPosition: { dayId: split.days[1].id, weekId: split.weeks[1].id },
  });
});

test('Join asks for a missing training max, and then joins with its percentages', async () => {
  const { split, joinedWorkoutId, workout } = await joinWithSplit('Legs', ['squat'], {
    trainingMaxes: [],
  });
  expect(workout).toBeUndefined();
  expect(openScreen).toHaveBeenLastCalledWith(
    'SplitWeights',
    expect.objectContaining({ splitId: split.id, dayId: split.days[0].id }),
  );
  const trainingMaxes = [{ id: randomUUID(), exerciseId: 'squat', weightKg: 50, setAt: 1 }];
  saveSplit({ ...split, trainingMaxes });
  await resumeSplitDayStart(split.id, getNextPosition(split));
  expect(getActiveWorkout()).toMatchObject({
    joinedWorkoutId,
    splitDayId: split.days[0].id,
    blocks: [{ sets: Array(3).fill({ weightKg: 40, reps: 5 }) }],
  });
});

test.each([
  ['name', 'Heavy', ['squat']],
  ['exercises', 'Legs', ['deadlift']],
])("a workout without the day's %s is joined outside the split", async (_, name, exerciseIds) => {
  const { workout } = await joinWithSplit(name, exerciseIds);
  expect(workout.splitDayId).toBeNull();
  expect(workout.blocks.map(({ exerciseId, plan }) => plan ?? exerciseId)).toEqual(exerciseIds);
});
