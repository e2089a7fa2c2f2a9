import { useFocusEffect } from '@react-navigation/native';
import type { Workout } from '@rackmates/core/models/workouts';
import { useCallback, useLayoutEffect, useState } from 'react';
import {
  closeSheet,
  connectEditor,
  createWorkoutEditor,
  type WorkoutEditor,
  type WorkoutSource,
} from '../stores/workoutEditor/editor';

/** Both arguments are read on the first render only. */
export function useWorkoutEditor(
  workout: Workout,
  createSource: () => WorkoutSource,
): WorkoutEditor {
  const [editor] = useState(() => createWorkoutEditor(workout, createSource()));
  useLayoutEffect(() => connectEditor(editor), [editor]);
  // Sheets are drawn above the navigator, so they would stay over the next screen.
  useFocusEffect(useCallback(() => () => closeSheet(editor), [editor]));
  return editor;
}
