import { type ReactElement } from 'react';
import { View } from 'react-native';
import { useDeferredStore } from '../../hooks/ui/useDeferredStore';
import { openScreen } from '../../navigation/routes/navigation';
import { getActiveName, getActiveStartTime } from '../../stores/workout/activeWorkout';
import { selectRemainingSec, useRestCountdownStore } from '../../stores/workout/restStore';
import { useStopwatchStore } from '../../stores/workout/stopwatchStore';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { defineStyles, radii, sizes, spacing } from '../../theme';
import { formatTimer } from '../../utils/format';
import { Column, Icon, Pill, Text, Touchable } from '../ui';
import { ElapsedTime } from './ElapsedTime';
import { useElapsedText } from './useElapsedText';

function RestPill(): ReactElement | null {
  const remainingSec = useDeferredStore(useRestCountdownStore, selectRemainingSec);
  if (remainingSec === 0) return null;
  return <Pill tone="accent" icon="timer" label={`Rest ${formatTimer(remainingSec)}`} />;
}

function StopwatchPill({ startedAt }: { startedAt: number }): ReactElement {
  return <Pill tone="accent" icon="timer" label={`Timing ${useElapsedText(startedAt)}`} />;
}

/** The minimised workout, above the tabs. */
export function ActiveWorkoutBar(): ReactElement | null {
  const styles = useStyles();
  // The new workout is painted before this bar mounts beneath it.
  const name = useDeferredStore(useWorkoutsStore, getActiveName);
  const startedAt = useDeferredStore(useWorkoutsStore, getActiveStartTime);
  const stopwatch = useStopwatchStore((state) => state.stopwatch);
  if (name === undefined || startedAt === undefined) return null;
  return (
    <Touchable onPress={() => openScreen('ActiveWorkout')} style={styles.bar}>
      <View accessible role="img" aria-label="Open workout in progress">
        <Icon name="expand-less" />
      </View>
      <Column fill>
        <Text variant="bodyBold" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          <ElapsedTime startedAt={startedAt} />
        </Text>
      </Column>
      {stopwatch ? <StopwatchPill startedAt={stopwatch.startedAt} /> : <RestPill />}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.raised,
  },
}));
