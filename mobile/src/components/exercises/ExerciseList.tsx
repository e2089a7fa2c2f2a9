import { listCatalogExercises } from '@rackmates/core/catalog/exercises';
import { buildSearchIndex } from '@rackmates/core/catalog/exerciseSearch';
import type { CustomExercise, Exercise } from '@rackmates/core/models/exercises';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { getExercise, useCustomExercises } from '../../stores/exercises/exercisesStore';
import { useCurrentGym } from '../../stores/gyms/gymsStore';
import { spacing } from '../../theme';
import { runInTimeSlices } from '../../utils/runInTimeSlices';
import { Button, EagerList, EmptyState, NO_SCROLL_ANCHORING, Text } from '../ui';
import { ExerciseRow } from './ExerciseRow';
import { buildPickerRows, type ExerciseFilter, type PickerRow } from './pickerRows';
import { useRecentExerciseIds } from './useRecentExerciseIds';

/** Below the 58 of an exercise's row, to allow for headings. */
const MIN_ROW_HEIGHT = 55;
/** The header and the filter bar. */
const HEIGHT_ABOVE_LIST = 160;
/** Lets the list be painted first. */
const INDEXING_DELAY_MS = 100;

export interface ExerciseListProps {
  filter: ExerciseFilter;
  replacedExerciseId: string | undefined;
  /** `undefined` when a tap acts at once instead of selecting. */
  selectedIds: readonly string[] | undefined;
  onPressExercise: (exercise: Exercise) => void;
  onEditExercise: (exercise: CustomExercise) => void;
  onCreateExercise: () => void;
}

export const ExerciseList = memo(function ExerciseList({
  filter,
  replacedExerciseId,
  selectedIds,
  onPressExercise,
  onEditExercise,
  onCreateExercise,
}: ExerciseListProps): ReactElement {
  const { height } = useWindowDimensions();
  const customExercises = useCustomExercises();
  const recentIds = useRecentExerciseIds();
  const gym = useCurrentGym();
  const rows = useMemo(
    () =>
      buildPickerRows(
        filter,
        customExercises,
        recentIds,
        replacedExerciseId ? { exercise: getExercise(replacedExerciseId), gym } : undefined,
      ),
    [filter, customExercises, recentIds, replacedExerciseId, gym],
  );
  const listRef = useRef<FlashListRef<PickerRow>>(null);
  useEffect(() => runInTimeSlices(buildSearchIndex(listCatalogExercises()), INDEXING_DELAY_MS), []);
  useEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset())
      listRef.current.scrollToTop({ animated: false });
  }, [filter]);

  return (
    <EagerList
      ref={listRef}
      data={rows}
      eagerRowCount={Math.ceil((height - HEIGHT_ABOVE_LIST) / MIN_ROW_HEIGHT)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      renderRow={(row) =>
        row.kind === 'heading' ? (
          <Text role="heading" variant="overline" color="accent" style={styles.heading}>
            {row.title}
          </Text>
        ) : (
          <ExerciseRow
            exercise={row.exercise}
            isSelected={selectedIds?.includes(row.exercise.id)}
            onPress={onPressExercise}
            onEdit={onEditExercise}
          />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-off"
          title="No exercises found"
          message="Try other words or filters, or add it as your own."
        >
          <Button label="Create exercise" icon="add" variant="tonal" onPress={onCreateExercise} />
        </EmptyState>
      }
    />
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
