import type { ReactElement } from 'react';
import { startStopwatch, stopStopwatch } from '../../../stores/workout/activeWorkout';
import { useStopwatchStart } from '../../../stores/workout/stopwatchStore';
import { Button } from '../../ui';
import { useElapsedText } from '../useElapsedText';

function StopButton({ setId, startedAt }: { setId: string; startedAt: number }): ReactElement {
  return (
    <Button
      label={`Stop ${useElapsedText(startedAt)}`}
      icon="stop"
      size="medium"
      onPress={() => stopStopwatch(setId)}
    />
  );
}

export function StopwatchButton({ setId }: { setId: string }): ReactElement {
  const startedAt = useStopwatchStart(setId);
  if (startedAt !== undefined) return <StopButton setId={setId} startedAt={startedAt} />;
  return (
    <Button
      label="Time it"
      icon="play-arrow"
      variant="tonal"
      size="medium"
      onPress={() => startStopwatch(setId)}
    />
  );
}
