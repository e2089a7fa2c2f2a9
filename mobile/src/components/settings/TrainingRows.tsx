import { MAX_REST_SEC } from '@rackmates/core/models/limits';
import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../stores/authStore';
import { updateProfile } from '../../stores/profileActions';
import { formatTimer } from '../../utils/format';
import { Button, ChipGroup, ListRow, Sheet, Stepper, Text, type StepDirection } from '../ui';
import { UnitChips } from './ProfileFields';

const REST_STEP_SEC = 15;

const formatRest = (restSec: number): string => (restSec === 0 ? 'Off' : formatTimer(restSec));

const REST_PRESETS = [0, 60, 90, 120, 180].map((value) => ({ value, label: formatRest(value) }));

function RestDefaultSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [restSec, setRestSec] = useState(useCurrentUser().restDefaultSec);
  const stepRest = (direction: StepDirection): void =>
    setRestSec(Math.min(MAX_REST_SEC, Math.max(0, restSec + direction * REST_STEP_SEC)));

  function saveRestDefault(): void {
    updateProfile({ restDefaultSec: restSec });
    onClose();
  }

  return (
    <Sheet title="Rest timer" onClose={onClose}>
      <Text color="textSecondary">
        Starts when you tick a set, unless the exercise has a rest time of its own.
      </Text>
      <Stepper
        label="rest time"
        valueText={formatRest(restSec)}
        valueVariant="title"
        onStep={stepRest}
      />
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
        value={formatRest(restDefaultSec)}
        onPress={() => setIsEditingRest(true)}
      />
      {isEditingRest && <RestDefaultSheet onClose={() => setIsEditingRest(false)} />}
    </>
  );
}
