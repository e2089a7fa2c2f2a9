import { searchExercises } from '@rackmates/core/catalog/exerciseSearch';
import { comparisonRoutes } from '@rackmates/core/models/comparisons';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { EmptyState, ListRow, QueryState, Sheet, Text, TextField } from '../ui';
import { MAIN_LIFTS_TITLE } from './comparisonText';

const MIN_SEARCHABLE_COUNT = 8;
const MAX_ROW_COUNT = 50;

interface SharedExerciseSheetProps {
  mateId: string;
  /** `null` selects the main lifts. */
  onSelect: (exerciseId: string | null) => void;
  onClose: () => void;
}

function SharedExerciseList({
  exerciseIds,
  onSelect,
}: Pick<SharedExerciseSheetProps, 'onSelect'> & { exerciseIds: readonly string[] }): ReactElement {
  const [searchText, setSearchText] = useState('');
  const exercises = exerciseIds
    .map((id) => getExercise(id))
    .sort((left, right) => left.name.localeCompare(right.name));
  const matches = searchText.trim() ? searchExercises(exercises, searchText) : exercises;
  if (exercises.length === 0) {
    return (
      <EmptyState
        icon="compare-arrows"
        title="Nothing in common yet"
        message="An exercise shows up here once you have both logged it. Give custom ones the same name."
      />
    );
  }
  return (
    <>
      {exercises.length >= MIN_SEARCHABLE_COUNT && (
        <TextField
          label="Search exercises"
          isLabelHidden
          placeholder="Search exercises"
          autoCorrect={false}
          returnKeyType="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <View>
        {matches.slice(0, MAX_ROW_COUNT).map(({ id, name }) => (
          <ListRow key={id} title={name} onPress={() => onSelect(id)} />
        ))}
      </View>
      {matches.length === 0 && <Text color="textSecondary">No match. Try another name.</Text>}
      {matches.length > MAX_ROW_COUNT && (
        <Text color="textSecondary">Search to find {matches.length - MAX_ROW_COUNT} more.</Text>
      )}
    </>
  );
}

export function SharedExerciseSheet({
  mateId,
  onSelect,
  onClose,
}: SharedExerciseSheetProps): ReactElement {
  const query = useApiQuery(comparisonRoutes.listSharedExercises, { params: { userId: mateId } });
  return (
    <Sheet title="What to compare" onClose={onClose}>
      <ListRow
        title={MAIN_LIFTS_TITLE}
        subtitle="All four, with ranks and a total"
        onPress={() => onSelect(null)}
      />
      <Text role="heading" variant="overline" color="textSecondary">
        Exercises you both do
      </Text>
      <QueryState query={query}>
        {({ exerciseIds }) => <SharedExerciseList exerciseIds={exerciseIds} onSelect={onSelect} />}
      </QueryState>
    </Sheet>
  );
}
