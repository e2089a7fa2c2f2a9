import { memo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { WorkoutEditor } from '../../stores/workout/editor';
import type { ListItem } from '../../stores/workout/editorListItems';
import { defineStyles, radii, spacing } from '../../theme';
import { BlockFooter } from './BlockFooter';
import { BlockHeader } from './BlockHeader';
import { SetEntryRow } from './SetEntryRow';

interface WorkoutListItemProps {
  editor: WorkoutEditor;
  item: ListItem;
}

/** Adding a set rebuilds every item, so items are compared by value. */
function isSameItem(
  { item: left }: WorkoutListItemProps,
  { item: right }: WorkoutListItemProps,
): boolean {
  return (
    left.key === right.key &&
    left.isInSuperset === right.isInSuperset &&
    shallow(left.props, right.props)
  );
}

/** One horizontal slice of a block's card. */
export const WorkoutListItem = memo(function WorkoutListItem({
  editor,
  item,
}: WorkoutListItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, styles[item.type], item.isInSuperset && styles.superset]}>
      {item.type === 'header' && <BlockHeader editor={editor} item={item.props} />}
      {item.type === 'set' && <SetEntryRow editor={editor} item={item.props} />}
      {item.type === 'footer' && <BlockFooter editor={editor} item={item.props} />}
    </View>
  );
}, isSameItem);

const useStyles = defineStyles((colors) => ({
  slice: {
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
  header: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  set: {},
  footer: {
    marginBottom: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  superset: { borderColor: colors.reward },
}));
