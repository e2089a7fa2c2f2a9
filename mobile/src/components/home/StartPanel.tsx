import { NavigationContext } from '@react-navigation/native';
import { memo, use, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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

/** Pinned to the bottom of Home, so that starting never takes a scroll. */
export function StartPanel(): ReactElement {
  const activeWorkoutId = useActiveWorkoutId();
  const navigation = use(NavigationContext);
  // A new workout, or a finished one's card, is painted before this panel changes beneath it.
  const canResume =
    useDeferredValue(activeWorkoutId) && (activeWorkoutId || navigation?.isFocused() === false);
  const split = useActiveSplit();
  const isLoading = useAccountDataStatus() === 'loading';
  if (canResume) return <ResumeCard />;
  return (
    <Column gap="xs" style={styles.panel}>
      {split && <NextDayCard split={split} />}
      {!split && !isLoading && (
        <Button label="Create your split" icon="add" onPress={() => openScreen('SplitBuilder')} />
      )}
      <Button
        label="Start empty workout"
        variant="plain"
        size="medium"
        onPress={() => startWorkout()}
      />
    </Column>
  );
}

// The last button has no surface, so its own height is the space above the tab bar.
const styles = StyleSheet.create({ panel: { marginBottom: -spacing.sm } });
