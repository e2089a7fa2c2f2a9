import { CHEER_INTERVAL_MS } from '@rackmates/core/models/cheers';
import type { ReactElement } from 'react';
import { handleEndedWorkout } from '../../actions/live/endedWorkout';
import { sendCheer, useCheersStore } from '../../stores/live/cheersStore';
import { showToast } from '../../stores/overlays/toastStore';
import { defineStyles, radii } from '../../theme';
import { IconButton } from '../ui';

interface CheerButtonProps {
  workoutId: string;
  lifterName: string;
  now: number;
}

export function CheerButton({ workoutId, lifterName, now }: CheerButtonProps): ReactElement {
  const styles = useStyles();
  const hasCheered = useCheersStore(({ cheers }) =>
    cheers.some(
      (cheer) => cheer.workoutId === workoutId && now - cheer.cheeredAt < CHEER_INTERVAL_MS,
    ),
  );

  async function cheerLifter(): Promise<void> {
    if (!hasCheered) await sendCheer(workoutId);
    showToast({
      message: hasCheered
        ? `You can cheer ${lifterName} again in a few minutes`
        : `You cheered ${lifterName} on`,
    });
  }

  return (
    <IconButton
      icon={hasCheered ? 'check' : 'local-fire-department'}
      label={`${hasCheered ? 'You cheered' : 'Cheer'} ${lifterName}`}
      color="accent"
      onPress={() => cheerLifter().catch(handleEndedWorkout)}
      style={[styles.button, hasCheered && styles.cheered]}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  button: { borderRadius: radii.pill, backgroundColor: colors.raised },
  cheered: { backgroundColor: colors.accentTint },
}));
