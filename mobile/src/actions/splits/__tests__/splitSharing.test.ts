import { MAX_CUSTOM_EXERCISES } from '@rackmates/core/models/limits';
import { randomUUID } from 'node:crypto';
import {
  buildCustomExercise,
  buildSetGroup,
  buildSplit,
  buildSplitDay,
  buildSplitItem,
} from '../../../../../test/factories/training';
import { buildUser } from '../../../../../test/factories/users';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import {
  listCustomExercises,
  updateCustomExercise,
  useExercisesStore,
} from '../../../stores/exercises/exercisesStore';
import { closeDialog } from '../../../stores/overlays/dialogStore';
import { useToastStore } from '../../../stores/overlays/toastStore';
import { getActiveSplit, useSplitsStore } from '../../../stores/splits/splitsStore';
import { endAccountSession } from '../../account/accountLifecycle';
import { updateSplit } from '../splitActions';
import { adoptSharedSplit, confirmNewCopy, sendSplit } from '../splitSharing';

jest.mock('../../../navigation/routes/navigation');

const getToastMessage = () => useToastStore.getState().toast?.message;

function buildShare() {
  const exercise = buildCustomExercise({ name: 'Yoke walk' });
  const setGroups = [buildSetGroup({ load: { type: 'trainingMax', percent: 70 } })];
  const items = [
    buildSplitItem({ exerciseId: 'squat', setGroups }),
    buildSplitItem({ exerciseId: exercise.id }),
  ];
  const days = [{ ...buildSplitDay('Legs'), items }];
  return { id: randomUUID(), snapshot: { name: 'Wave', days, customExercises: [exercise] } };
}

test("a user's unsynced devices copy a custom exercise under one id, and another user under another", async () => {
  const [share, user] = [buildShare(), buildUser()];
  const exerciseIds: string[] = [];
  for (const deviceUser of [user, user, buildUser()]) {
    await openTestAccount({}, deviceUser);
    expect(listCustomExercises()).toEqual([]);
    adoptSharedSplit(share);
    exerciseIds.push(listCustomExercises()[0].id);
    await endAccountSession('accountDeleted');
  }
  expect(exerciseIds.map((id) => id === exerciseIds[0])).toEqual([true, true, false]);
});

test('a new copy has the newer version and the training max, and overwrites no earlier edit', async () => {
  await openTestAccount();
  const share = buildShare();
  adoptSharedSplit(share);
  const trainingMaxes = [{ id: randomUUID(), exerciseId: 'squat', weightKg: 90, setAt: 1 }];
  updateSplit(getActiveSplit().id, () => ({ name: 'Mine', trainingMaxes }));
  updateCustomExercise(listCustomExercises()[0].id, { name: 'Carry' });

  const newerShare = { ...share, snapshot: { ...share.snapshot, name: 'Wave 2' } };
  const confirmation = confirmNewCopy(newerShare, getActiveSplit());
  closeDialog('confirm');
  await confirmation;
  expect(useSplitsStore.getState().splits).toMatchObject([
    { name: 'Wave 2', trainingMaxes: [{ weightKg: 90 }] },
    { name: 'Mine', trainingMaxes },
  ]);
  expect(listCustomExercises().map(({ name }) => name)).toContain('Carry');
});

test('at the limit of custom exercises no copy is made, and the reason is shown', async () => {
  await openTestAccount();
  const exercises = Array.from({ length: MAX_CUSTOM_EXERCISES }, (_, index) =>
    buildCustomExercise({ name: `Exercise ${index}` }),
  );
  useExercisesStore.setState({
    customExercisesById: Object.fromEntries(exercises.map((exercise) => [exercise.id, exercise])),
  });
  adoptSharedSplit(buildShare());
  expect(getToastMessage()).toContain(`limit of ${MAX_CUSTOM_EXERCISES} custom exercises`);
  expect(getActiveSplit()).toBeUndefined();
});

test.each([
  ['Add an exercise', buildSplitDay('Empty', [])],
  ["can't be shared", buildSplitDay('r3tard')],
])('a split that the server would refuse is not queued: "%s"', async (expectedText, day) => {
  await openTestAccount();
  expect(sendSplit(buildSplit({ days: [day] }), randomUUID(), false)).toBeUndefined();
  expect(getToastMessage()).toContain(expectedText);
});
