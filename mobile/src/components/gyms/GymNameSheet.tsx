import { zodResolver } from '@hookform/resolvers/zod';
import { gymSchema, type Gym } from '@rackmates/core/models/gyms';
import { MAX_NAME_LENGTH } from '@rackmates/core/models/limits';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { addGym } from '../../actions/gyms/gymActions';
import { useUnit } from '../../stores/account/authStore';
import { updatePersonalEntity } from '../../stores/sync/personalEntitiesStore';
import { UnitChips } from '../settings/ProfileFields';
import { FormTextField, ListRow, SaveFormSheet } from '../ui';

const formSchema = gymSchema.pick({ name: true, unit: true });

interface GymNameSheetProps {
  /** Without it the sheet adds a gym. The unit is chosen only then, since every weight depends on it. */
  gym?: Gym;
  onClose: () => void;
}

export function GymNameSheet({ gym, onClose }: GymNameSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: gym?.name ?? '', unit: useUnit() },
  });
  const { value, onChange } = useController({ control: form.control, name: 'unit' }).field;
  return (
    <SaveFormSheet
      title={gym ? 'Rename gym' : 'New gym'}
      form={form}
      onSave={({ name, unit }) =>
        gym ? updatePersonalEntity('gym', gym.id, { name }) : addGym(name, unit)
      }
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Gym name"
        placeholder="Garage"
        invalidMessage={`Enter a name of up to ${MAX_NAME_LENGTH} characters.`}
      />
      {!gym && (
        <ListRow
          title="Its weights are in"
          trailing={<UnitChips value={value} onChange={onChange} />}
        />
      )}
    </SaveFormSheet>
  );
}
