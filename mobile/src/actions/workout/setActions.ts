import {
  getFieldStep,
  getInputUnits,
  stepFieldValue,
  type InputUnits,
} from '@rackmates/core/rules/editing/setInput';
import {
  addSet,
  deleteSets,
  restoreSet,
  updateSets,
  type SetChanges,
} from '@rackmates/core/rules/editing/sets';
import { changeSetWeight } from '@rackmates/core/rules/editing/weightCarryOver';
import { completeSet, untickSet } from '@rackmates/core/rules/editing/workouts';
import { followTopSet } from '@rackmates/core/rules/progression/overrides';
import type { SetField } from '@rackmates/core/rules/tracking';
import { getWeightSetting } from '@rackmates/core/rules/weightSettings';
import { findBlock, findSet } from '@rackmates/core/rules/workoutProgress';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { getCurrentUser } from '../../stores/account/authStore';
import { getExercise, getExercisePreference } from '../../stores/exercises/exercisesStore';
import { showToast } from '../../stores/overlays/toastStore';
import { getProgressionContext } from '../../stores/splits/progression';
import { markSetDone, markSetNotDone, stopStopwatch } from '../../stores/workout/activeWorkout';
import { closeSheet, type WorkoutEditor } from '../../stores/workout/editor';
import { cancelStopwatch } from '../../stores/workout/stopwatchStore';
import { getLastTimeSets } from '../../stores/workout/workoutPrefill';
import { applyEdit } from './applyEdit';

export function getExerciseUnits(exerciseId: string): InputUnits {
  return getInputUnits(getExercise(exerciseId).trackingType, getCurrentUser().unit);
}

/** A time that the user enters replaces the set's running stopwatch. */
export function changeSet(editor: WorkoutEditor, setId: string, changes: SetChanges): void {
  if ('durationSec' in changes) cancelStopwatch(setId);
  applyEdit(editor, (workout, { now }) => updateSets(workout, [setId], changes, now));
}

function changeWeight(editor: WorkoutEditor, setId: string, weightKg: number): void {
  applyEdit(editor, (workout, { now }) => {
    const result = changeSetWeight(
      workout,
      { setId, weightKg },
      editor.getState().weightEdits,
      now,
    );
    editor.setState({ weightEdits: result.weightEdits });
    return followTopSet(getProgressionContext(), result.workout, setId, now);
  });
}

/** In a past workout, entering a number also ticks the set. */
export function changeSetField(
  editor: WorkoutEditor,
  setId: string,
  field: SetField,
  value: number,
): void {
  if (field === 'weightKg') changeWeight(editor, setId, value);
  else changeSet(editor, setId, { [field]: value });
  if (!editor.isActive)
    applyEdit(editor, (workout, { now }) => completeSet(workout, setId, null, now));
}

export function stepSetField(
  editor: WorkoutEditor,
  setId: string,
  field: SetField,
  direction: -1 | 1,
): void {
  const location = findSet(editor.getState().workout, setId);
  if (!location) return;
  const { exerciseId } = location.block;
  const units = getExerciseUnits(exerciseId);
  const weightStep = getWeightSetting(getExercisePreference(exerciseId), 'weightStep', units.unit);
  const step = direction * getFieldStep(field, units, weightStep);
  const value = stepFieldValue(location.set, field, step, units);
  if (value === location.set[field]) return;
  changeSetField(editor, setId, field, value);
  void selectionAsync();
}

export function changeSetDone(editor: WorkoutEditor, setId: string, isDone: boolean): void {
  closeSheet(editor);
  if (isDone) stopStopwatch(setId);
  if (findSet(editor.getState().workout, setId)?.set.done === isDone) return;
  if (!editor.isActive) {
    applyEdit(editor, (workout, { now }) =>
      isDone ? completeSet(workout, setId, null, now) : untickSet(workout, setId, now),
    );
  } else if (isDone) {
    markSetDone(setId);
  } else {
    markSetNotDone(setId);
  }
  void impactAsync(isDone ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light);
}

export function addSetToBlock(
  editor: WorkoutEditor,
  blockId: string,
  { isWarmup } = { isWarmup: false },
): void {
  applyEdit(editor, (workout, context) => {
    const block = findBlock(workout, blockId);
    if (!block) return workout;
    const lastTimeSets = getLastTimeSets(workout, block.exerciseId, workout.blocks.indexOf(block));
    const exercise = getExercise(block.exerciseId);
    return addSet(workout, { block, isWarmup, lastTimeSets, exercise }, context);
  });
}

export function deleteSetWithUndo(editor: WorkoutEditor, setId: string): void {
  const location = findSet(editor.getState().workout, setId);
  if (!location) return;
  if (!applyEdit(editor, (workout) => deleteSets(workout, [setId]))) return;
  const undoDeletion = (): boolean =>
    applyEdit(editor, (workout, context) => restoreSet(workout, location, context));
  showToast({ message: 'Set deleted', action: { label: 'Undo', onPress: undoDeletion } });
}
