import type { Gym } from '@rackmates/core/models/gyms';
import { addPlatePairs } from '@rackmates/core/rules/gyms';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { changeEquipment } from '../../actions/gyms/gymActions';
import { formatCount } from '../../utils/format';
import { Row, Stepper, Text } from '../ui';
import { AddWeightButton, EquipmentCard } from './EquipmentCard';

export function PlatesCard({ gym }: { gym: Gym }): ReactElement {
  const { id, unit } = gym;
  const plates = [...gym.plates].sort((left, right) => right.weight - left.weight);
  const changePairCount = (weight: number, change: number): void =>
    changeEquipment(id, 'plates', addPlatePairs(plates, weight, change));
  return (
    <EquipmentCard title="Plates">
      {plates.map(({ weight, pairCount }) => (
        <Row key={weight} gap="md" justify="space-between">
          <Text variant="bodyBold" color={pairCount > 0 ? 'text' : 'textSecondary'}>
            {weight} {unit}
          </Text>
          <Stepper
            label={`pairs of ${weight} ${unit}`}
            valueText={pairCount > 0 ? formatCount(pairCount, 'pair') : 'None'}
            valueVariant="bodyBold"
            onStep={(direction) => changePairCount(weight, direction)}
            style={styles.stepper}
          />
        </Row>
      ))}
      <AddWeightButton
        label="Add a plate size"
        unit={unit}
        onSave={(weight) => changePairCount(weight, 1)}
      />
    </EquipmentCard>
  );
}

const styles = StyleSheet.create({ stepper: { width: '66%' } });
