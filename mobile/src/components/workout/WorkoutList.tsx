import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { BlockCards } from './BlockCards';
import { getSetTableLayout, SetTableLayoutContext } from './setTableLayout';
import { EditorSheetHost } from './sheets/EditorSheetHost';
import { useMountedSetCount } from './useMountedSetCount';
import { ScrollTargetsContext, useWorkoutListScroll } from './useWorkoutListScroll';
import { WorkoutListFooter } from './WorkoutListFooter';

interface WorkoutListProps {
  editor: WorkoutEditor;
  header?: ReactElement;
  /** The button that discards or deletes the workout. */
  removeButton: ReactNode;
}

/** The exercise blocks of an active or past workout, with their sheets. */
export function WorkoutList({ editor, header, removeButton }: WorkoutListProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const layout = getSetTableLayout(width);
  const mountedSetCount = useMountedSetCount(editor, height);
  const { scrollViewRef, scrollTargets } = useWorkoutListScroll(editor);
  return (
    <SetTableLayoutContext value={layout}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={layout.columnStyles.table}
      >
        {header}
        <ScrollTargetsContext value={scrollTargets}>
          <BlockCards editor={editor} mountedSetCount={mountedSetCount} />
        </ScrollTargetsContext>
        {mountedSetCount === Infinity && (
          <WorkoutListFooter editor={editor}>{removeButton}</WorkoutListFooter>
        )}
      </ScrollView>
      <EditorSheetHost editor={editor} />
    </SetTableLayoutContext>
  );
}
