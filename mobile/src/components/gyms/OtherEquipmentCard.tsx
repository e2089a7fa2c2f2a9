import { optionalEquipmentSchema, type Gym } from '@rackmates/core/models/gyms';
import type { ReactElement } from 'react';
import { updatePersonalEntity } from '../../stores/sync/personalEntitiesStore';
import { EQUIPMENT_LABELS } from '../exercises/exerciseLabels';
import { CheckboxChips } from '../ui';
import { EquipmentCard } from './EquipmentCard';

const LABELS = { ...EQUIPMENT_LABELS, pullUpBar: 'Pull-up bar' };
const OPTIONS = optionalEquipmentSchema.options.map((value) => ({ value, label: LABELS[value] }));

export function OtherEquipmentCard({ gym }: { gym: Gym }): ReactElement {
  return (
    <EquipmentCard title="Other equipment">
      <CheckboxChips
        options={OPTIONS}
        values={gym.equipment}
        onChange={(equipment) => updatePersonalEntity('gym', gym.id, { equipment })}
      />
    </EquipmentCard>
  );
}
