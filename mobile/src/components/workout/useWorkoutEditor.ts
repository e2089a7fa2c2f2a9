import type { Workout } from '@rackmates/core/models/workouts';
import { useLayoutEffect, useState } from 'react';
import {
  connectEditor,
  createWorkoutEditor,
  type WorkoutEditor,
  type WorkoutSource,
} from '../../stores/workout/editor';

/** Both arguments are read on the first render only. */
export function useWorkoutEditor(
  workout: Workout,
  createSource: () => WorkoutSource,
): WorkoutEditor {
  const [editor] = useState(() => createWorkoutEditor(workout, createSource()));
  useLayoutEffect(() => connectEditor(editor), [editor]);
  return editor;
}
