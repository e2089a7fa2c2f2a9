import type { Exercise } from '@rackmates/core/models/exercises';
import { getWorkoutGroupId } from '@rackmates/core/rules/liveWorkouts';
import { memo } from 'react';
import { addSetToBlock } from '../../actions/workout/setActions';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { PartnerSets } from '../live/PartnerSets';
import { Button } from '../ui';

interface BlockFooterProps {
  editor: WorkoutEditor;
  blockId: string;
  exercise: Exercise;
}

export const BlockFooter = memo(function BlockFooter({
  editor,
  blockId,
  exercise,
}: BlockFooterProps) {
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
        onPress={() => addSetToBlock(editor, blockId)}
      />
    </>
  );
});
