import type { CrewProgramme } from '@rackmates/core/models/crewProgrammes';
import type { Split } from '@rackmates/core/models/splits';
import { findProgrammeCopy } from '@rackmates/core/rules/crewProgrammes/splits';
import { findDay } from '@rackmates/core/rules/splitRotation';
import type { ReactElement } from 'react';
import { joinProgramme } from '../../actions/crew-programmes/programmeActions';
import { startSplitDay } from '../../actions/splits/startSplitDay';
import { useNextPosition } from '../../hooks/splits/useNextPosition';
import { openScreen } from '../../navigation/routes/navigation';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useSplits } from '../../stores/splits/splitsStore';
import { useActiveWorkoutId } from '../../stores/workout/activeWorkout';
import { Button } from '../ui';

function StartDayButton({ split }: { split: Split }): ReactElement {
  const position = useNextPosition(split);
  const day = findDay(split, position?.dayId ?? null);
  if (useActiveWorkoutId()) {
    return (
      <Button
        label="Back to workout"
        icon="play-arrow"
        onPress={() => openScreen('ActiveWorkout')}
      />
    );
  }
  return day ? (
    <Button
      label={`Start ${day.name}`}
      icon="play-arrow"
      onPress={() => startSplitDay(split.id, position)}
    />
  ) : (
    <Button
      label="Edit split"
      icon="edit"
      onPress={() => openScreen('SplitBuilder', { splitId: split.id })}
    />
  );
}

/** The main action on the board of a running programme. */
export function ProgrammeButton({ programme }: { programme: CrewProgramme }): ReactElement {
  const isParticipant = programme.participantIds.includes(useCurrentUserId());
  const copy = findProgrammeCopy(useSplits(), programme.dayIds);
  if (isParticipant && copy) return <StartDayButton split={copy} />;
  return (
    <Button
      label={isParticipant ? 'Get the split again' : 'Join the programme'}
      onPress={() => joinProgramme(programme)}
    />
  );
}
