import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Column, IconButton, Row, TextField } from '../ui';
import { BAR_TYPE_LABELS, MUSCLE_GROUP_LABELS } from './exerciseLabels';
import { FilterButton } from './FilterButton';
import type { ExerciseFilter } from './pickerRows';

interface ExerciseFilterBarProps {
  filter: ExerciseFilter;
  onChange: (changes: Partial<ExerciseFilter>) => void;
}

type FilterButtonsProps = Omit<ExerciseFilter, 'query'> & Pick<ExerciseFilterBarProps, 'onChange'>;

const FilterButtons = memo(function FilterButtons({ onChange, ...filter }: FilterButtonsProps) {
  return (
    <Row gap="sm">
      <FilterButton
        title="Muscle group"
        allLabel="All muscles"
        labels={MUSCLE_GROUP_LABELS}
        value={filter.muscleGroup}
        onChange={(muscleGroup) => onChange({ muscleGroup })}
      />
      <FilterButton
        title="Equipment"
        allLabel="All equipment"
        labels={BAR_TYPE_LABELS}
        value={filter.barType}
        onChange={(barType) => onChange({ barType })}
      />
    </Row>
  );
});

export const ExerciseFilterBar = memo(function ExerciseFilterBar({
  filter,
  onChange,
}: ExerciseFilterBarProps) {
  return (
    <Column gap="xs" style={styles.bar}>
      <Column justify="center">
        <TextField
          label="Search exercises"
          isLabelHidden
          placeholder="Search exercises"
          returnKeyType="search"
          autoCorrect={false}
          value={filter.query}
          onChangeText={(query) => onChange({ query })}
          style={styles.input}
        />
        {filter.query !== '' && (
          <IconButton
            icon="cancel"
            label="Clear search"
            color="textSecondary"
            onPress={() => onChange({ query: '' })}
            style={styles.clearButton}
          />
        )}
      </Column>
      <FilterButtons
        muscleGroup={filter.muscleGroup}
        barType={filter.barType}
        onChange={onChange}
      />
    </Column>
  );
});

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg },
  input: { paddingRight: sizes.button },
  clearButton: { position: 'absolute', right: spacing.xs },
});
