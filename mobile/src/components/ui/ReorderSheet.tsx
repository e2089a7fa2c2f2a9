import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { defineStyles, layoutStyles, radii, sizes } from '../../theme';
import { clampValue } from '../../utils/clampValue';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Text } from './Text';

const ROW_HEIGHT = sizes.button;

interface DragState {
  fromIndex: number;
  toIndex: number;
}

interface ReorderRowProps {
  label: string;
  index: number;
  rowCount: number;
  drag: DragState | null;
  onDrag: (drag: DragState | null) => void;
  onMove: (toIndex: number) => void;
}

/** Returns the rows by which the row at `index` moves to make room for the dragged one. */
function getRowShift(index: number, { fromIndex, toIndex }: DragState): number {
  if (index > fromIndex && index <= toIndex) return -1;
  return index < fromIndex && index >= toIndex ? 1 : 0;
}

function ReorderRow({
  label,
  index,
  rowCount,
  drag,
  onDrag,
  onMove,
}: ReorderRowProps): ReactElement {
  const styles = useStyles();
  const dragOffset = useSharedValue(0);
  const clampOffset = (offset: number): number =>
    clampValue(offset, -index * ROW_HEIGHT, (rowCount - 1 - index) * ROW_HEIGHT);
  const getTargetIndex = (offset: number): number =>
    index + Math.round(clampOffset(offset) / ROW_HEIGHT);
  const gesture = usePanGesture({
    runOnJS: true,
    // The drag must begin before the sheet's scroll view takes the touch.
    minDistance: 1,
    onUpdate({ translationY }) {
      dragOffset.set(clampOffset(translationY));
      const toIndex = getTargetIndex(translationY);
      if (toIndex !== drag?.toIndex) onDrag({ fromIndex: index, toIndex });
    },
    onDeactivate({ translationY, canceled }) {
      dragOffset.set(0);
      onDrag(null);
      if (!canceled) onMove(getTargetIndex(translationY));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  return (
    <Animated.View
      style={[
        styles.row,
        drag && { top: getRowShift(index, drag) * ROW_HEIGHT },
        drag?.fromIndex === index && styles.draggedRow,
        dragStyle,
      ]}
    >
      <GestureDetector gesture={gesture}>
        <View
          testID={`drag-handle-${index}`}
          collapsable={false}
          style={[layoutStyles.centered, styles.handle]}
        >
          <Icon name="drag-indicator" color="textSecondary" />
        </View>
      </GestureDetector>
      <Text variant="bodyBold" numberOfLines={1} style={layoutStyles.fill}>
        {label}
      </Text>
      <IconButton
        icon="arrow-upward"
        label={`Move ${label} up`}
        isRepeatable
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-downward"
        label={`Move ${label} down`}
        isRepeatable
        disabled={index === rowCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </Animated.View>
  );
}

interface ReorderSheetProps {
  title: string;
  rows: readonly { id: string; name: string }[];
  onMove: (id: string, toIndex: number) => void;
  onClose: () => void;
}

/** Reorders by dragging a handle, or with arrows for users who cannot drag. */
export function ReorderSheet({ title, rows, onMove, onClose }: ReorderSheetProps): ReactElement {
  const [drag, setDrag] = useState<DragState | null>(null);
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {rows.map(({ id, name }, index) => (
          <ReorderRow
            key={id}
            label={name}
            index={index}
            rowCount={rows.length}
            drag={drag}
            onDrag={setDrag}
            onMove={(toIndex) => onMove(id, toIndex)}
          />
        ))}
      </View>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', height: ROW_HEIGHT, borderRadius: radii.sm },
  draggedRow: { zIndex: 1, backgroundColor: colors.raised },
  handle: { width: sizes.touchTarget, height: ROW_HEIGHT },
}));
