import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column, Row, TextField } from '../ui';
import { BAR_TYPE_LABELS, MUSCLE_GROUP_LABELS } from './exerciseLabels';
import { FilterButton } from './FilterButton';
import type { ExerciseFilter } from './pickerRows';

interface ExerciseFilterBarProps {
  filter: ExerciseFilter;
  onChange: (filter: ExerciseFilter) => void;
}

export function ExerciseFilterBar({ filter, onChange }: ExerciseFilterBarProps): ReactElement {
  return (
    <Column gap="xs" style={styles.bar}>
      <TextField
        label="Search exercises"
        isLabelHidden
        placeholder="Search exercises"
        returnKeyType="search"
        clearButtonMode="while-editing"
        autoCorrect={false}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <Row gap="sm">
        <FilterButton
          title="Muscle group"
          allLabel="All muscles"
          labels={MUSCLE_GROUP_LABELS}
          value={filter.muscleGroup}
          onChange={(muscleGroup) => onChange({ ...filter, muscleGroup })}
        />
        <FilterButton
          title="Equipment"
          allLabel="All equipment"
          labels={BAR_TYPE_LABELS}
          value={filter.barType}
          onChange={(barType) => onChange({ ...filter, barType })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: spacing.lg } });
