import type { Unit } from '@rackmates/core/models/primitives';
import { getBarWeight } from '@rackmates/core/rules/availableLoads';
import { mergeWeights } from '@rackmates/core/rules/gyms';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { updateWeightSetting } from '../../../stores/exercises/exercisesStore';
import { useLoadContext } from '../../../stores/gyms/gymsStore';
import { Button } from '../../ui';
import { OptionGrid } from '../OptionGrid';
import { getSetTableLayout } from '../setTableLayout';

const MAX_COLUMN_COUNT = 4;
const BAR_WEIGHTS: Record<Unit, readonly number[]> = {
  kg: [0, 5, 7.5, 10, 15, 20, 25, 30],
  lb: [0, 15, 25, 35, 45, 55, 60, 65],
};

/** Returns the exercise's bar and the choice of bars, in the current gym's unit. */
function useBars(exerciseId: string): {
  unit: Unit;
  barWeight: number;
  barWeights: readonly number[];
} {
  const context = useLoadContext(exerciseId);
  const { gym } = context;
  const unit = gym?.unit ?? context.unit;
  const barWeights = gym?.barWeights.length ? mergeWeights([0], gym.barWeights) : BAR_WEIGHTS[unit];
  return { unit, barWeight: getBarWeight(context), barWeights };
}

interface BarButtonProps {
  exerciseId: string;
  isExpanded: boolean;
  onPress: () => void;
}

export function BarButton({ exerciseId, isExpanded, onPress }: BarButtonProps): ReactElement {
  const { unit, barWeight } = useBars(exerciseId);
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
  const { unit, barWeight, barWeights } = useBars(exerciseId);
  const options = barWeights.map((value) => ({
    value,
    label: value === 0 ? 'No bar' : `${value} ${unit}`,
  }));

  function selectBar(weight: number): void {
    updateWeightSetting(exerciseId, 'barWeight', weight, unit);
    onSelect();
  }

  return (
    <OptionGrid
      label="Bar"
      options={options}
      columnCount={Math.min(options.length, MAX_COLUMN_COUNT)}
      value={barWeight}
      onChange={selectBar}
    />
  );
}

const styles = StyleSheet.create({ button: { flexDirection: 'row-reverse' } });
