import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../stores/account/authStore';
import { updateProfile } from '../../stores/account/profileUpdates';
import { formatRestTime } from '../../utils/workoutText';
import { Button, ChipGroup, ListRow, Sheet, Text } from '../ui';
import { RestTimeStepper } from '../workout/RestTimeStepper';
import { UnitChips } from './ProfileFields';

const REST_PRESETS = [0, 60, 90, 120, 180].map((value) => ({
  value,
  label: formatRestTime(value),
}));

function RestDefaultSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [restSec, setRestSec] = useState(useCurrentUser().restDefaultSec);

  function saveRestDefault(): void {
    updateProfile({ restDefaultSec: restSec });
    onClose();
  }

  return (
    <Sheet title="Rest timer" onClose={onClose}>
      <Text color="textSecondary">
        Starts when you tick a set, unless the exercise has a rest time of its own.
      </Text>
      <RestTimeStepper restSec={restSec} valueVariant="title" onChange={setRestSec} />
      <ChipGroup
        label="Common rest times"
        options={REST_PRESETS}
        value={restSec}
        onChange={setRestSec}
      />
      <Button label="Save" onPress={saveRestDefault} />
    </Sheet>
  );
}

export function TrainingRows(): ReactElement {
  const { unit, restDefaultSec } = useCurrentUser();
  const [isEditingRest, setIsEditingRest] = useState(false);
  return (
    <>
      <ListRow
        icon="fitness-center"
        title="Unit"
        trailing={<UnitChips value={unit} onChange={(value) => updateProfile({ unit: value })} />}
      />
      <ListRow
        icon="timer"
        title="Rest timer"
        value={formatRestTime(restDefaultSec)}
        onPress={() => setIsEditingRest(true)}
      />
      {isEditingRest && <RestDefaultSheet onClose={() => setIsEditingRest(false)} />}
    </>
  );
}
