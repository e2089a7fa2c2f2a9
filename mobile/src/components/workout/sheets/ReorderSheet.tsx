import { moveBlock } from '@rackmates/core/rules/editing/blocks';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { getExercise } from '../../../stores/exercisesStore';
import { applyEdit, closeSheet, type WorkoutEditor } from '../../../stores/workoutEditor/editor';
import { layoutStyles } from '../../../theme';
import { Button, IconButton, Row, Sheet, Text } from '../../ui';

interface ReorderRowProps {
  editor: WorkoutEditor;
  blockId: string;
  name: string;
  index: number;
  isLast: boolean;
}

const ReorderRow = memo(function ReorderRow({
  editor,
  blockId,
  name,
  index,
  isLast,
}: ReorderRowProps) {
  const moveToIndex = (nextIndex: number): void =>
    applyEdit(editor, (workout, { now }) => moveBlock(workout, blockId, nextIndex, now));
  return (
    <Row>
      <Text variant="bodyBold" numberOfLines={2} style={layoutStyles.fill}>
        {name}
      </Text>
      <IconButton
        icon="arrow-upward"
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <IconButton
        icon="arrow-downward"
        label={`Move ${name} down`}
        disabled={isLast}
        onPress={() => moveToIndex(index + 1)}
      />
    </Row>
  );
});

export function ReorderSheet({ editor }: { editor: WorkoutEditor }): ReactElement {
  const blocks = useStore(editor, ({ workout }) => workout.blocks);
  return (
    <Sheet title="Reorder exercises" onClose={() => closeSheet(editor)}>
      <View>
        {blocks.map(({ id, exerciseId }, index) => (
          <ReorderRow
            key={id}
            editor={editor}
            blockId={id}
            name={getExercise(exerciseId).name}
            index={index}
            isLast={index === blocks.length - 1}
          />
        ))}
      </View>
      <Button label="Done" onPress={() => closeSheet(editor)} />
    </Sheet>
  );
}
