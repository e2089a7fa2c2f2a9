import type { Unit } from '@rackmates/core/models/primitives';
import { DEFAULT_BAR_WEIGHTS } from '@rackmates/core/rules/plates';
import { convertToKg } from '@rackmates/core/rules/units';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useUnit } from '../../../stores/account/authStore';
import { updateExercisePreference } from '../../../stores/exercises/exercisesStore';
import { Button } from '../../ui';
import { OptionGrid } from '../OptionGrid';
import { getSetTableLayout } from '../setTableLayout';
import { useBarWeight } from './useBarWeight';

const BAR_WEIGHTS: Record<Unit, readonly number[]> = {
  kg: [0, 5, 7.5, 10, 15, 20, 25, 30],
  lb: [0, 15, 25, 35, 45, 55, 60, 65],
};

interface BarButtonProps {
  exerciseId: string;
  isExpanded: boolean;
  onPress: () => void;
}

export function BarButton({ exerciseId, isExpanded, onPress }: BarButtonProps): ReactElement {
  const unit = useUnit();
  const barWeight = useBarWeight(exerciseId);
  const { isCompact } = getSetTableLayout(useWindowDimensions().width);
  const icon = isExpanded ? 'expand-less' : 'expand-more';
  return (
    <Button
      label={barWeight === 0 ? 'No bar' : `${barWeight} ${unit} bar`}
      aria-expanded={isExpanded}
      icon={isCompact ? undefined : icon}
      variant="secondary"
      size="medium"
      onPress={onPress}
      style={styles.button}
    />
  );
}

export function BarOptions({
  exerciseId,
  onSelect,
}: {
  exerciseId: string;
  onSelect: () => void;
}): ReactElement {
  const unit = useUnit();
  const options = BAR_WEIGHTS[unit].map((value) => ({
    value,
    label: value === 0 ? 'No bar' : `${value} ${unit}`,
  }));

  function selectBar(barWeight: number): void {
    // The default is stored as null, so that it follows a change of unit.
    const barWeightKg =
      barWeight === DEFAULT_BAR_WEIGHTS[unit] ? null : convertToKg(barWeight, unit);
    updateExercisePreference(exerciseId, { barWeightKg });
    onSelect();
  }

  return (
    <OptionGrid
      label="Bar"
      options={options}
      columnCount={options.length / 2}
      value={useBarWeight(exerciseId)}
      onChange={selectBar}
    />
  );
}

const styles = StyleSheet.create({ button: { flexDirection: 'row-reverse' } });
