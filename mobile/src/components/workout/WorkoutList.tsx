import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { WorkoutEditor } from '../../stores/workout/editor';
import type { ListItem } from '../../stores/workout/editorListItems';
import { spacing } from '../../theme';
import { List } from '../ui';
import { getSetTableLayout, SetTableLayoutContext } from './setTableLayout';
import { EditorSheetHost } from './sheets/EditorSheetHost';
import { useWorkoutListScroll } from './useWorkoutListScroll';
import { WorkoutListFooter } from './WorkoutListFooter';
import { WorkoutListItem } from './WorkoutListItem';

/** About one screen of items. The default of 2 takes seven render and layout passes to fill it. */
const LIST_OVERRIDES = { initialDrawBatchSize: 16 };

const getItemKey = ({ key }: ListItem): string => key;
const getItemType = ({ type }: ListItem): string => type;

interface WorkoutListProps {
  editor: WorkoutEditor;
  header?: ReactElement;
  /** The button that discards or deletes the workout. */
  removeButton: ReactNode;
}

/** The exercise blocks of an active or past workout, with their sheets. */
export function WorkoutList({ editor, header, removeButton }: WorkoutListProps): ReactElement {
  const listItems = useStore(editor, (state) => state.listItems);
  const layout = getSetTableLayout(useWindowDimensions().width);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const initialScrollIndex = useWorkoutListScroll(editor, listRef);
  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) => <WorkoutListItem editor={editor} item={item} />,
    [editor],
  );
  return (
    <SetTableLayoutContext value={layout}>
      <List
        ref={listRef}
        data={listItems}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        initialScrollIndex={initialScrollIndex}
        overrideProps={LIST_OVERRIDES}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingTop: spacing.xs, paddingHorizontal: layout.screenPadding }}
        ListHeaderComponent={header}
        ListFooterComponent={<WorkoutListFooter editor={editor}>{removeButton}</WorkoutListFooter>}
      />
      <EditorSheetHost editor={editor} />
    </SetTableLayoutContext>
  );
}
