import { stepGymLoad } from '@rackmates/core/rules/availableLoads';
import {
  getFieldStep,
  getInputUnits,
  stepFieldValue,
  type InputContext,
  type InputUnits,
} from '@rackmates/core/rules/editing/setInput';
import {
  addSet,
  deleteSets,
  restoreSet,
  updateSets,
  type SetChanges,
} from '@rackmates/core/rules/editing/sets';
import { changeSetValue, type ValueChange } from '@rackmates/core/rules/editing/valueCarryOver';
import { completeSet, untickSet } from '@rackmates/core/rules/editing/workouts';
import { followTopSet } from '@rackmates/core/rules/progression/overrides';
import type { SuggestedValues } from '@rackmates/core/rules/suggestions/nextSet';
import type { SetField } from '@rackmates/core/rules/tracking';
import { convertFromKg, convertToKg } from '@rackmates/core/rules/units';
import { findBlock, findSet } from '@rackmates/core/rules/workoutProgress';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { getCurrentUser } from '../../stores/account/authStore';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { getAvailableLoads } from '../../stores/gyms/gymsStore';
import { getHistorySummary } from '../../stores/history/summaryStore';
import { showToast } from '../../stores/overlays/toastStore';
import { getProgressionContext } from '../../stores/splits/progression';
import { markSetDone, markSetNotDone, stopStopwatch } from '../../stores/workout/activeWorkout';
import { closeSheet, type WorkoutEditor } from '../../stores/workout/editor';
import { cancelStopwatch } from '../../stores/workout/stopwatchStore';
import { getLastTimeSets } from '../../stores/workout/workoutPrefill';
import { applyEdit } from './applyEdit';
import { updateWarmups } from './warmupActions';

function getExerciseUnits(exerciseId: string): InputUnits {
  return getInputUnits(getExercise(exerciseId).trackingType, getCurrentUser().unit);
}

export function getInputContext(exerciseId: string): InputContext {
  const { recordCandidates, performances } = getHistorySummary();
  const isOfExercise = (entry: { exerciseId: string }): boolean => entry.exerciseId === exerciseId;
  const loggedSets = [
    ...recordCandidates.filter(isOfExercise),
    ...performances.filter(isOfExercise).flatMap(({ blocks }) => blocks.flat()),
  ];
  const loggedWeightsKg = loggedSets.map(({ weightKg }) => weightKg);
  return { ...getExerciseUnits(exerciseId), loggedWeightsKg };
}

/** A time that the user enters replaces the set's running stopwatch. */
export function changeSet(editor: WorkoutEditor, setId: string, changes: SetChanges): void {
  if ('durationSec' in changes) cancelStopwatch(setId);
  applyEdit(editor, (workout, { now }) => updateSets(workout, [setId], changes, now));
}

function changeCarriedValue(editor: WorkoutEditor, change: ValueChange): void {
  applyEdit(editor, (previousWorkout, { now }) => {
    const { workout: changedWorkout, valueEdits } = changeSetValue(
      previousWorkout,
      change,
      editor.getState().valueEdits,
      now,
    );
    editor.setState({ valueEdits });
    if (change.field === 'reps') return changedWorkout;
    const workout = followTopSet(getProgressionContext(), changedWorkout, change.setId, now);
    const previousBlock = findSet(previousWorkout, change.setId)?.block;
    return previousBlock ? updateWarmups(editor, workout, previousBlock, now) : workout;
  });
}

/** In a past workout, entering a number also ticks the set. */
export function changeSetField(
  editor: WorkoutEditor,
  setId: string,
  field: SetField,
  value: number,
): void {
  if (field === 'weightKg' || field === 'reps') changeCarriedValue(editor, { setId, field, value });
  else changeSet(editor, setId, { [field]: value });
  if (!editor.isActive)
    applyEdit(editor, (workout, { now }) => completeSet(workout, setId, null, now));
}

/** Enters the values that differ from the set's, as the keypad would. */
export function fillSet(editor: WorkoutEditor, setId: string, values: SuggestedValues): void {
  const set = findSet(editor.getState().workout, setId)?.set;
  for (const field of ['weightKg', 'reps'] as const) {
    if (set?.[field] !== values[field]) changeSetField(editor, setId, field, values[field]);
  }
  void selectionAsync();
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
  const units = getInputContext(exerciseId);
  const loads = getAvailableLoads(exerciseId);
  const weight = convertFromKg(location.set.weightKg, units.unit);
  const gymLoad = stepGymLoad(weight, direction, loads, getExercise(exerciseId).barType);
  const step = direction * getFieldStep(field, units, loads.weightStep);
  const value =
    field === 'weightKg' && gymLoad !== undefined
      ? convertToKg(gymLoad, units.unit)
      : stepFieldValue(location.set, field, step, units);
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
