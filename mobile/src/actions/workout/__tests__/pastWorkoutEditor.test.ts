import { beforeEach, expect, jest, test } from '@jest/globals';
import { MAX_TOMBSTONES_PER_WORKOUT } from '@rackmates/core/models/limits';
import { createTombstone } from '@rackmates/core/rules/tombstones';
import type { Workout } from '@rackmates/core/models/workouts';
import { getLocalDate } from '@rackmates/core/rules/calendar';
import { countDoneSets } from '@rackmates/core/rules/workoutStats';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { navigationRef } from '../../../navigation/routes/navigation';
import { getSession } from '../../../stores/account/accountSession';
import { getExercise } from '../../../stores/exercises/exercisesStore';
import { useToastStore } from '../../../stores/overlays/toastStore';
import {
  connectEditor,
  createWorkoutEditor,
  type WorkoutEditor,
} from '../../../stores/workout/editor';
import { createDraftSource } from '../../../stores/workout/editorSources';
import { deleteWorkout } from '../../../stores/workout/workoutsStore';
import { useExercisePickerStore } from '../../exercises/pickExercises';
import { replaceWithPickedExercise } from '../blockActions';
import { createPastWorkout, savePastWorkout } from '../pastWorkouts';
import { addSetToBlock, changeSet, deleteSetWithUndo } from '../setActions';

const workout = buildWorkout();
const block = workout.blocks[0]!;
const setId = block.sets[0]!.id;

function openEditor(baseWorkout: Workout): WorkoutEditor {
  const editor = createWorkoutEditor(baseWorkout, createDraftSource(baseWorkout.id, baseWorkout));
  connectEditor(editor);
  return editor;
}

const formatBlocks = (editor: WorkoutEditor): string[] =>
  editor
    .getState()
    .workout.blocks.map(
      ({ exerciseId, sets }) => `${exerciseId} ${sets.map(({ reps }) => reps).join()}`,
    );

beforeEach(async () => void (await openTestAccount()));

test.each([
  ['squat', 'squat 8,8,8'],
  ['plank', 'bench-press 8,8,8'],
  ['assisted-dip', 'bench-press 8,8,8'],
])('replacing bench press with %s adds no done set', async (exerciseId, expectedBlock) => {
  jest.spyOn(navigationRef, 'dispatch').mockReturnValueOnce();
  const editor = openEditor(workout);
  const replacement = replaceWithPickedExercise(editor, block.id);
  useExercisePickerStore.getState().request?.resolveSelection([getExercise(exerciseId)]);
  await replacement;
  expect(formatBlocks(editor)).toEqual([expectedBlock]);
});

test('a resumed draft includes the sets that synced since', () => {
  changeSet(openEditor(workout), setId, { reps: 5 });
  const blocks = [block, buildBlock('dip', [[0, 12]], { order: 1 })];
  expect(formatBlocks(openEditor({ ...workout, blocks }))).toEqual(['bench-press 5,8,8', 'dip 12']);
});

test('a deletion that the server would refuse keeps the set and offers no Undo', () => {
  const deletedIds = Array.from({ length: MAX_TOMBSTONES_PER_WORKOUT }, (_, index) => `${index}`);
  const editor = openEditor({ ...workout, deletedIds });
  deleteSetWithUndo(editor, setId);
  expect(countDoneSets(editor.getState().workout)).toBe(3);
  expect(useToastStore.getState().toast).toEqual({
    message: expect.stringContaining('Nothing more can be deleted'),
    isError: true,
  });
});

test('Save reports that the workout was deleted during the edit', () => {
  const editor = openEditor(workout);
  changeSet(editor, setId, { reps: 5 });
  deleteWorkout(workout.id);
  expect(savePastWorkout(editor.getState().workout, workout)).toBe(false);
  expect(useToastStore.getState().toast?.message).toContain('was deleted');
});

test('Save keeps a set that was added while another device deleted the workout', () => {
  const editor = openEditor(workout);
  addSetToBlock(editor, block.id);
  const { training, outbox } = getSession();
  training.workouts.applyServerCopies([createTombstone({ id: workout.id, revision: 9 })]);
  expect(savePastWorkout(editor.getState().workout, workout)).toBe(true);
  expect(outbox.statusStore.getState().items[0]?.description).toBe('Workout: Push day');
});

test('a resumed draft that names only the id of a deleted set keeps it deleted', () => {
  const blocks = [{ ...block, sets: block.sets.slice(1) }];
  openEditor(workout).source.saveWorkout({ ...workout, blocks, deletedIds: [setId] });
  expect(formatBlocks(openEditor(workout))).toEqual(['bench-press 8,8']);
});

test('createPastWorkout starts on the given date and never ends in the future', () => {
  const { startedAt, timeZone } = createPastWorkout('2027-01-03');
  expect(getLocalDate(startedAt, timeZone)).toBe('2027-01-03');
  expect(createPastWorkout('2030-01-01').endedAt).toBe(TEST_START_TIME);
});
