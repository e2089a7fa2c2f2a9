import type { Workout } from '@rackmates/core/models/workouts';
import {
  acceptsSuggestions,
  type SuggestedValues,
} from '@rackmates/core/rules/suggestions/nextSet';
import { findSet, isWarmupSet, type SetLocation } from '@rackmates/core/rules/workoutProgress';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { fillSet } from '../../actions/workout/setActions';
import { getExercise } from '../../stores/exercises/exercisesStore';
import type { EditorState, WorkoutEditor } from '../../stores/workout/editor';
import { getLastTimeBlocks } from '../../stores/workout/lastTimeStore';
import { runAfterPaint } from '../../utils/runAfterPaint';

/** The current set as it was when its suggestions were computed. */
export interface SuggestedRow extends SetLocation {
  workout: Workout;
  isWeightEdited: boolean;
}

function findSuggestedRow({ workout, currentSetId, valueEdits }: EditorState): SuggestedRow | null {
  const location = currentSetId === null ? undefined : findSet(workout, currentSetId);
  if (!location) return null;
  const { block, set } = location;
  const hasEarlierSet = [
    ...block.sets.filter(({ done }) => done),
    ...getLastTimeBlocks(block.exerciseId, null).flat(),
  ].some((earlierSet) => !isWarmupSet(earlierSet));
  const canSuggest = hasEarlierSet || set.target?.isAmrap;
  return canSuggest && acceptsSuggestions(set, getExercise(block.exerciseId))
    ? { ...location, workout, isWeightEdited: valueEdits.weightKg.has(set.id) }
    : null;
}

/** The suggestions change only when this key does. */
function getRowKey(row: SuggestedRow | null): string {
  const doneValues = row?.block.sets.map(({ done, weightKg, reps }) => done && [weightKg, reps]);
  return JSON.stringify([row?.block.exerciseId, row?.set.id, row?.set.weightKg, doneValues]);
}

function createRowTracker(editor: WorkoutEditor) {
  const store = createStore<{ row: SuggestedRow | null }>(() => ({ row: null }));
  let rowKey = getRowKey(null);

  function updateRow(): void {
    // A sheet covers the suggestions, and the keypad saves after every key.
    if (editor.getState().sheet) return;
    const row = findSuggestedRow(editor.getState());
    if (getRowKey(row) === rowKey) return;
    rowKey = getRowKey(row);
    store.setState({ row });
  }

  function observeEditor(): () => void {
    let cancelUpdate = runAfterPaint(updateRow);
    const unsubscribe = editor.subscribe(() => {
      cancelUpdate();
      cancelUpdate = runAfterPaint(updateRow);
    });
    return () => {
      cancelUpdate();
      unsubscribe();
    };
  }

  function applySuggestion(values: SuggestedValues): void {
    const setId = store.getState().row?.set.id;
    if (setId !== editor.getState().currentSetId) return;
    fillSet(editor, setId, values);
    // The chips stay as they are, so that another one can be chosen.
    rowKey = getRowKey(findSuggestedRow(editor.getState()));
  }

  return { store, observeEditor, applySuggestion };
}

/** Follows the editor only after each change has been painted, so that suggestions delay no tick. */
export function useSuggestedRow(editor: WorkoutEditor): {
  row: SuggestedRow | null;
  applySuggestion: (values: SuggestedValues) => void;
} {
  const [{ store, observeEditor, applySuggestion }] = useState(() => createRowTracker(editor));
  useEffect(() => observeEditor(), [observeEditor]);
  return { row: useStore(store).row, applySuggestion };
}
