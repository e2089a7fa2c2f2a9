import { getWorkoutGroupId } from '@rackmates/core/rules/liveWorkouts';
import type { ReactElement } from 'react';
import { addSetToBlock } from '../../actions/workout/setActions';
import { useExercise } from '../../stores/exercises/exercisesStore';
import type { WorkoutEditor } from '../../stores/workout/editor';
import type { BlockReference } from '../../stores/workout/editorListItems';
import { PartnerSets } from '../live/PartnerSets';
import { Button } from '../ui';

interface BlockFooterProps {
  editor: WorkoutEditor;
  item: BlockReference;
}

export function BlockFooter({ editor, item }: BlockFooterProps): ReactElement {
  const exercise = useExercise(item.exerciseId);
  return (
    <>
      {editor.isActive && (
        <PartnerSets groupId={getWorkoutGroupId(editor.getState().workout)} exercise={exercise} />
      )}
      <Button
        label="+ Add set"
        aria-label={`Add set to ${exercise.name}`}
        variant="link"
        size="medium"
        onPress={() => addSetToBlock(editor, item.blockId)}
      />
    </>
  );
}
