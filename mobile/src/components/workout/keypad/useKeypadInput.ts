import type { SetEntry } from '@rackmates/core/models/workouts';
import { MAX_FIELD_VALUES, parseFieldText } from '@rackmates/core/rules/editing/setInput';
import type { SetField } from '@rackmates/core/rules/tracking';
import { findSet, type SetLocation } from '@rackmates/core/rules/workoutProgress';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { changeSetField, getInputContext } from '../../../actions/workout/setActions';
import type { EditorSheet, EditorState, WorkoutEditor } from '../../../stores/workout/editor';

export interface KeypadTarget extends SetLocation {
  field: SetField;
  /** A new object each time that a field is opened. */
  sheet: EditorSheet;
}

interface KeypadInput {
  isOpen: boolean;
  /** A closed keypad keeps its latest target. */
  target: KeypadTarget | undefined;
  /** `null` until the first key, which replaces the value, and again after a step. */
  typedText: string | null;
  /** The latest key was refused, since it would have exceeded the field's limit. */
  isPastLimit: boolean;
  replaceText: (text: string) => void;
  /** Takes a digit or a decimal separator, or `null` for backspace. */
  pressKey: (character: string | null) => void;
}

/** Applies only while `sheet` is open and its set still has `value`. */
interface TypingState extends Pick<KeypadInput, 'typedText' | 'isPastLimit'> {
  sheet: EditorSheet | null;
  value: SetEntry[SetField];
}

const INITIAL_STATE: TypingState = {
  sheet: null,
  value: null,
  typedText: null,
  isPastLimit: false,
};

export function findKeypadTarget({
  workout,
  sheet,
}: Pick<EditorState, 'workout' | 'sheet'>): KeypadTarget | undefined {
  if (sheet?.type !== 'keypad') return undefined;
  const location = findSet(workout, sheet.setId);
  return location && { ...location, field: sheet.field, sheet };
}

/** Gives a keypad that has not been opened yet the same parts as an open one. */
function findDefaultTarget({ workout, currentSetId }: EditorState): KeypadTarget | undefined {
  if (currentSetId === null) return undefined;
  return findKeypadTarget({
    workout,
    sheet: { type: 'keypad', setId: currentSetId, field: 'weightKg' },
  });
}

function getTargetState(state: TypingState, target: KeypadTarget | undefined): TypingState {
  const isCurrent = state.sheet === target?.sheet && state.value === target.set[target.field];
  return isCurrent ? state : INITIAL_STATE;
}

function createKeypadInput(editor: WorkoutEditor) {
  const store = createStore(() => INITIAL_STATE);

  function replaceText(rawText: string): void {
    const target = findKeypadTarget(editor.getState());
    if (!target) return;
    const { block, set, field, sheet } = target;
    const text = rawText
      .replaceAll(':', '')
      .replace(/^0+(?=\d)/, '')
      .replace(/^[.,]/, '0$&');
    const value = parseFieldText(text, field, getInputContext(block.exerciseId));
    if (value === null) return;
    if (value > MAX_FIELD_VALUES[field]) {
      const { typedText } = getTargetState(store.getState(), target);
      store.setState({ sheet, value: set[field], typedText, isPastLimit: true });
      return void notificationAsync(NotificationFeedbackType.Error);
    }
    store.setState({ sheet, value, typedText: text, isPastLimit: false });
    changeSetField(editor, set.id, field, value);
  }

  function pressKey(character: string | null): void {
    const target = findKeypadTarget(editor.getState());
    const text = getTargetState(store.getState(), target).typedText ?? '';
    void selectionAsync();
    replaceText(character === null ? text.slice(0, -1) : text + character);
  }

  return { store, replaceText, pressKey };
}

/** Saves the value after every key, so that no way of leaving the keypad loses it. */
export function useKeypadInput(editor: WorkoutEditor): KeypadInput {
  const [{ store, ...actions }] = useState(() => createKeypadInput(editor));
  const openTarget = useStore(editor, useShallow(findKeypadTarget));
  const [target, setTarget] = useState(() => findDefaultTarget(editor.getState()));
  if (openTarget && openTarget !== target) setTarget(openTarget);
  const { typedText, isPastLimit } = getTargetState(useStore(store), target);
  return { ...actions, isOpen: openTarget !== undefined, target, typedText, isPastLimit };
}
