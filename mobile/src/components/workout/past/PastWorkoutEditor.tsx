import type { Workout } from '@rackmates/core/models/workouts';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  confirmDeleteWorkout,
  confirmUntickedSets,
  createPastWorkout,
  savePastWorkout,
} from '../../../actions/workout/pastWorkouts';
import { goBack } from '../../../navigation/routes/navigation';
import { createDraftSource, removeWorkoutDraft } from '../../../stores/workout/editorSources';
import { Button, Screen, ScreenHeader } from '../../ui';
import { KeypadSheet } from '../keypad/KeypadSheet';
import { useDraftLeaveGuard } from '../useDraftLeaveGuard';
import { useWorkoutEditor } from '../useWorkoutEditor';
import { WorkoutList } from '../WorkoutList';
import { WorkoutTotals } from '../WorkoutTotals';
import { WorkoutSchedule } from './WorkoutSchedule';

const NEW_WORKOUT_DRAFT_KEY = 'new';

interface PastWorkoutEditorProps {
  /** Without it, the editor adds a workout. */
  storedWorkout?: Workout;
  /** The date of an added workout; today by default. */
  initialDate?: string;
}

export function PastWorkoutEditor({
  storedWorkout,
  initialDate,
}: PastWorkoutEditorProps): ReactElement {
  const draftKey = storedWorkout?.id ?? initialDate ?? NEW_WORKOUT_DRAFT_KEY;
  const [baseWorkout] = useState(() => storedWorkout ?? createPastWorkout(initialDate));
  const editor = useWorkoutEditor(baseWorkout, () => createDraftSource(draftKey, baseWorkout));
  const name = useStore(editor, ({ workout }) => workout.name);
  useDraftLeaveGuard(draftKey);

  function closeEditor(): void {
    removeWorkoutDraft(draftKey);
    goBack();
  }

  async function handleSave(): Promise<void> {
    if (!(await confirmUntickedSets(editor.getState().workout, baseWorkout))) return;
    if (savePastWorkout(editor.getState().workout, baseWorkout)) closeEditor();
  }

  async function handleDelete(): Promise<void> {
    if (await confirmDeleteWorkout(baseWorkout.id, baseWorkout)) closeEditor();
  }

  return (
    <>
      <Screen
        isScrollable={false}
        header={
          <ScreenHeader
            title={name}
            subtitle={<WorkoutTotals editor={editor} />}
            backButton="close"
          >
            <Button label="Save" size="pill" onPress={handleSave} />
          </ScreenHeader>
        }
      >
        <WorkoutList
          editor={editor}
          header={<WorkoutSchedule editor={editor} />}
          removeButton={
            storedWorkout && (
              <Button label="Delete workout" variant="plain" size="medium" onPress={handleDelete} />
            )
          }
        />
      </Screen>
      <KeypadSheet editor={editor} />
    </>
  );
}
