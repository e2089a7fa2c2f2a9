import type { Workout } from '@rackmates/core/models/workouts';
import { NO_VALUE_EDITS, type ValueEdits } from '@rackmates/core/rules/editing/valueCarryOver';
import type { SetField } from '@rackmates/core/rules/tracking';
import { findCurrentSet } from '@rackmates/core/rules/workoutProgress';
import { createStore, type StoreApi } from 'zustand';
import type { Unsubscribe } from '../../utils/emitter';

/** Where the edited workout is kept: the workouts store while active, else a draft. */
export interface WorkoutSource {
  /** Returns `undefined` once the workout can no longer be edited. */
  getWorkout: () => Workout | undefined;
  saveWorkout: (workout: Workout) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

export type EditorSheet =
  | { type: 'keypad'; setId: string; field: SetField }
  | { type: 'setMenu'; setId: string }
  | {
      type: 'blockMenu' | 'blockNote' | 'pinnedNote' | 'exerciseSettings' | 'trainingMax' | 'stage';
      blockId: string;
    }
  | { type: 'reorder' | 'details' };

export interface EditorState {
  workout: Workout;
  currentSetId: string | null;
  valueEdits: ValueEdits;
  sheet: EditorSheet | null;
  /** As last measured; 0 before the keypad first opens. */
  keypadHeight: number;
}

/** The state of one editing screen. Components select their own part of it by id. */
export interface WorkoutEditor extends StoreApi<EditorState> {
  source: WorkoutSource;
  /** `false` for a past workout. */
  isActive: boolean;
}

function getCurrentSetId(workout: Workout): string | null {
  return workout.status === 'active' ? (findCurrentSet(workout)?.set.id ?? null) : null;
}

export function createWorkoutEditor(workout: Workout, source: WorkoutSource): WorkoutEditor {
  const store = createStore<EditorState>(() => ({
    workout,
    currentSetId: getCurrentSetId(workout),
    valueEdits: NO_VALUE_EDITS,
    sheet: null,
    keypadHeight: 0,
  }));
  return { ...store, source, isActive: workout.status === 'active' };
}

/** Mirrors the source, which the watch and other devices change too, until unsubscribed. */
export function connectEditor(editor: WorkoutEditor): Unsubscribe {
  function readSource(): void {
    const workout = editor.source.getWorkout();
    if (!workout || workout === editor.getState().workout) return;
    editor.setState({ workout, currentSetId: getCurrentSetId(workout) });
  }
  readSource();
  return editor.source.subscribe(readSource);
}

export function openSheet(editor: WorkoutEditor, sheet: EditorSheet): void {
  editor.setState({ sheet });
}

export function closeSheet(editor: WorkoutEditor): void {
  if (editor.getState().sheet) editor.setState({ sheet: null });
}
