import { NavigationContext } from '@react-navigation/native';
import { memo, use, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { startWorkout } from '../../actions/workout/workoutLifecycle';
import { useAccountDataStatus } from '../../hooks/sync/useAccountDataStatus';
import { useDeferredStore } from '../../hooks/ui/useDeferredStore';
import { openScreen } from '../../navigation/routes/navigation';
import { useActiveSplit } from '../../stores/splits/splitsStore';
import {
  getActiveName,
  getActiveStartTime,
  useActiveWorkoutId,
} from '../../stores/workout/activeWorkout';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { spacing } from '../../theme';
import { formatTime } from '../../utils/format';
import { Button, Column } from '../ui';
import { HeroCard } from './HeroCard';
import { NextDayCard } from './NextDayCard';

/** Selects nothing that a tick changes, because Home stays mounted beneath the workout. */
const ResumeCard = memo(function ResumeCard() {
  const name = useDeferredStore(useWorkoutsStore, getActiveName) ?? '';
  const startedAt = useDeferredStore(useWorkoutsStore, getActiveStartTime) ?? 0;
  return (
    <HeroCard
      overline="In progress"
      title={name}
      summary={`Started at ${formatTime(startedAt)}`}
      action={{ label: 'Resume', icon: 'play-arrow', onPress: () => openScreen('ActiveWorkout') }}
    />
  );
});

const EmptyWorkoutButton = memo(function EmptyWorkoutButton({ style }: Pick<ViewProps, 'style'>) {
  return (
    <Button
      label="Start empty workout"
      variant="plain"
      size="medium"
      onPress={() => startWorkout()}
      style={style}
    />
  );
});

function useCanResume(): boolean {
  const activeWorkoutId = useActiveWorkoutId();
  const navigation = use(NavigationContext);
  // A new workout, or a finished one's card, is painted before Home changes beneath it.
  return Boolean(
    useDeferredValue(activeWorkoutId) && (activeWorkoutId || navigation?.isFocused() === false),
  );
}

/** Ends Home's content while the pinned panel shows a split day, which keeps that panel to one row. */
export function SplitDayAlternative(): ReactElement | null {
  const canResume = useCanResume();
  return useActiveSplit() && !canResume ? <EmptyWorkoutButton style={styles.alternative} /> : null;
}

/** Pinned to the bottom of Home, so that starting never takes a scroll. */
export function StartPanel(): ReactElement {
  const canResume = useCanResume();
  const split = useActiveSplit();
  const isLoading = useAccountDataStatus() === 'loading';
  if (canResume) return <ResumeCard />;
  if (split) return <NextDayCard split={split} />;
  return (
    <Column gap="xs" style={styles.panel}>
      {!isLoading && (
        <Button label="Create your split" icon="add" onPress={() => openScreen('SplitBuilder')} />
      )}
      <EmptyWorkoutButton />
    </Column>
  );
}

// The button has no surface, so its own height is the space below it.
const styles = StyleSheet.create({
  panel: { marginBottom: -spacing.sm },
  alternative: { marginTop: 'auto', marginBottom: -spacing.lg },
});
