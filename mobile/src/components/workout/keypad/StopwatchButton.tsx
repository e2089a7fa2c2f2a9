import { MAX_SET_DURATION_SEC } from '@rackmates/core/models/limits';
import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { getDurationSec } from '@rackmates/core/rules/workoutStats';
import { useEffect, useState, type ReactElement } from 'react';
import { changeSet } from '../../../actions/workout/setActions';
import { useNow } from '../../../hooks/time/useNow';
import { getNow } from '../../../services/appServices';
import type { WorkoutEditor } from '../../../stores/workout/editor';
import { formatTimer } from '../../../utils/format';
import { Button } from '../../ui';

interface StopwatchProps {
  editor: WorkoutEditor;
  setId: string;
}

/** Saves the elapsed time on unmount, so that Stop, Done and closing the keypad all keep it. */
function RunningStopwatch({
  editor,
  setId,
  onStop,
}: StopwatchProps & { onStop: () => void }): ReactElement {
  const [startedAt] = useState(getNow);
  const elapsedSec = getDurationSec({ startedAt, endedAt: useNow(SECOND_MS) });
  useEffect(
    () => () => {
      const durationSec = Math.min(
        MAX_SET_DURATION_SEC,
        getDurationSec({ startedAt, endedAt: getNow() }),
      );
      if (durationSec > 0) changeSet(editor, setId, { durationSec });
    },
    [editor, setId, startedAt],
  );
  return (
    <Button label={`Stop ${formatTimer(elapsedSec)}`} icon="stop" size="medium" onPress={onStop} />
  );
}

export function StopwatchButton(props: StopwatchProps): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  return isRunning ? (
    <RunningStopwatch {...props} onStop={() => setIsRunning(false)} />
  ) : (
    <Button
      label="Time it"
      icon="play-arrow"
      variant="tonal"
      size="medium"
      onPress={() => setIsRunning(true)}
    />
  );
}
