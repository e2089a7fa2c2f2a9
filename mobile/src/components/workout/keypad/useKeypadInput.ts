import type { SetEntry } from '@rackmates/core/models/workouts';
import { MAX_FIELD_VALUES, parseFieldText } from '@rackmates/core/rules/editing/setInput';
import type { SetField } from '@rackmates/core/rules/tracking';
import { findSet } from '@rackmates/core/rules/workoutProgress';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { changeSetField, getExerciseUnits } from '../../../actions/workout/setActions';
import type { WorkoutEditor } from '../../../stores/workout/editor';

interface KeypadInput {
  /** `null` until the first key, which replaces the value, and again after a step. */
  typedText: string | null;
  /** The latest key was refused, since it would have exceeded the field's limit. */
  isPastLimit: boolean;
  replaceText: (text: string) => void;
  /** Takes a digit or a decimal separator, or `null` for backspace. */
  pressKey: (character: string | null) => void;
}

/** The text applies only while the set still has the `value` that it gave. */
interface TypingState {
  text: string;
  value: number | undefined;
  isPastLimit: boolean;
}

function createKeypadInput(editor: WorkoutEditor, setId: string, field: SetField) {
  const store = createStore<TypingState>(() => ({
    text: '',
    value: undefined,
    isPastLimit: false,
  }));

  function replaceText(rawText: string): void {
    const text = rawText
      .replaceAll(':', '')
      .replace(/^0+(?=\d)/, '')
      .replace(/^[.,]/, '0$&');
    const block = findSet(editor.getState().workout, setId)?.block;
    const value = block ? parseFieldText(text, field, getExerciseUnits(block.exerciseId)) : null;
    if (value === null) return;
    if (value > MAX_FIELD_VALUES[field]) {
      store.setState({ isPastLimit: true });
      return void notificationAsync(NotificationFeedbackType.Error);
    }
    store.setState({ text, value, isPastLimit: false });
    changeSetField(editor, setId, field, value);
  }

  function pressKey(character: string | null): void {
    const { text, value } = store.getState();
    const currentText = findSet(editor.getState().workout, setId)?.set[field] === value ? text : '';
    void selectionAsync();
    replaceText(character === null ? currentText.slice(0, -1) : currentText + character);
  }

  return { store, replaceText, pressKey };
}

/** Saves the value after every key, so that no way of leaving the keypad loses it. */
export function useKeypadInput(editor: WorkoutEditor, set: SetEntry, field: SetField): KeypadInput {
  const { store, ...actions } = useMemo(
    () => createKeypadInput(editor, set.id, field),
    [editor, set.id, field],
  );
  const { text, value, isPastLimit } = useStore(store);
  const isTyping = set[field] === value;
  return {
    ...actions,
    typedText: isTyping ? text : null,
    isPastLimit: isPastLimit && (isTyping || value === undefined),
  };
}
