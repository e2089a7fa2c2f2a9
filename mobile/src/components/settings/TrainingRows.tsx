import { useState, type ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { useCurrentUser } from '../../stores/account/authStore';
import { updateProfile } from '../../stores/account/profileUpdates';
import { useCurrentGym } from '../../stores/gyms/gymsStore';
import { useRestSoundStore } from '../../stores/settings/restSoundStore';
import { formatRestTime } from '../../utils/workoutText';
import { Button, ChipGroup, ListRow, Sheet, SwitchRow, Text } from '../ui';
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
        fill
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
  const gym = useCurrentGym();
  const isSoundEnabled = useRestSoundStore(({ isEnabled }) => isEnabled);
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
      <SwitchRow
        icon="volume-up"
        title="End-of-rest sound"
        subtitle="A short chime over your music"
        isOn={isSoundEnabled}
        onChange={(isEnabled) => useRestSoundStore.setState({ isEnabled })}
      />
      <ListRow
        icon="place"
        title="Gym equipment"
        value={gym?.name ?? 'Standard'}
        onPress={() => openScreen('Gyms')}
      />
      {isEditingRest && <RestDefaultSheet onClose={() => setIsEditingRest(false)} />}
    </>
  );
}
