import type { Unit } from '@rackmates/core/models/primitives';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useUnit } from '../../../stores/account/authStore';
import { updateWeightSetting, useWeightSetting } from '../../../stores/exercises/exercisesStore';
import { Button } from '../../ui';
import { OptionGrid } from '../OptionGrid';
import { getSetTableLayout } from '../setTableLayout';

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
  const barWeight = useWeightSetting(exerciseId, 'barWeight');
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
    updateWeightSetting(exerciseId, 'barWeight', barWeight);
    onSelect();
  }

  return (
    <OptionGrid
      label="Bar"
      options={options}
      columnCount={options.length / 2}
      value={useWeightSetting(exerciseId, 'barWeight')}
      onChange={selectBar}
    />
  );
}

const styles = StyleSheet.create({ button: { flexDirection: 'row-reverse' } });
