import type { GymDraft } from '@rackmates/core/models/gyms';
import { unitSchema } from '@rackmates/core/models/primitives';
import type { RackEquipment } from '@rackmates/core/models/rackSharing';
import { createGymDraft, hasEquipment, mergeWeights } from '@rackmates/core/rules/gyms';
import { createRackEquipment } from '@rackmates/core/rules/rack/rackLoading';
import { isEqualJson } from '@rackmates/core/rules/structure';
import type { ReactElement } from 'react';
import { saveRackEquipment } from '../../stores/rack/rackCommands';
import { usePersonalEntities } from '../../stores/sync/personalEntitiesStore';
import { formatPlateSizes } from '../../utils/rackText';
import { ChipGroup, Column, FieldLabel, Text } from '../ui';

interface RackEquipmentFieldsProps {
  workoutId: string;
  equipment: RackEquipment;
}

/** Offers the viewer's gyms and the standard plates. None is selected while a partner's gym applies. */
export function RackEquipmentFields({
  workoutId,
  equipment,
}: RackEquipmentFieldsProps): ReactElement {
  const { unit, barWeight, plates } = equipment;
  const gyms: GymDraft[] = [
    ...usePersonalEntities('gym').filter((gym) => hasEquipment(gym, 'barbell')),
    ...unitSchema.options.map((gymUnit) => createGymDraft(`Standard ${gymUnit}`, gymUnit)),
  ];
  const gymIndex = gyms.findIndex((gym) => gym.unit === unit && isEqualJson(gym.plates, plates));
  const { barWeights } = gyms[gymIndex] ?? createGymDraft('', unit);

  function selectGym(index: number): void {
    const gym = gyms[index];
    if (gym) saveRackEquipment(workoutId, createRackEquipment(gym.unit, gym));
  }

  return (
    <>
      <Column>
        <FieldLabel>Plates</FieldLabel>
        <ChipGroup
          label="Plates"
          options={gyms.map(({ name }, index) => ({ value: index, label: name }))}
          value={gymIndex}
          onChange={selectGym}
        />
      </Column>
      <Column>
        <FieldLabel>Bar</FieldLabel>
        <ChipGroup
          label="Bar"
          options={mergeWeights(barWeights, [barWeight]).map((value) => ({
            value,
            label: `${value} ${unit}`,
          }))}
          value={barWeight}
          onChange={(value) => saveRackEquipment(workoutId, { ...equipment, barWeight: value })}
        />
      </Column>
      <Text variant="caption" color="textSecondary">
        {formatPlateSizes(equipment)}. A change applies to everyone at the rack.
      </Text>
    </>
  );
}
