import type { Workout } from '@rackmates/core/models/workouts';
import { getLocalDate } from '@rackmates/core/rules/calendar';
import { countDoneSets, getDurationSec } from '@rackmates/core/rules/workoutStats';
import {
  compareWithLastTime,
  type ExerciseComparison,
} from '@rackmates/core/statistics/workoutComparison';
import dayjs from 'dayjs';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openWorkout } from '../../actions/workout/openWorkout';
import { useDeferredPerformances } from '../../hooks/history/useDeferredPerformances';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { useDeferredStore } from '../../hooks/ui/useDeferredStore';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { useSplitsStore } from '../../stores/splits/splitsStore';
import { selectFinishedWorkouts, useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { spacing } from '../../theme';
import { formatCount, formatDuration, formatRelativeDate } from '../../utils/format';
import { Card, ListRow, Text } from '../ui';
import { WeekDayCircles } from './WeekDayCircles';

/** "4 of 5 lifts up on last time", or the totals when none is. */
function describeWorkout(workout: Workout, comparisons: readonly ExerciseComparison[]): string {
  const improvedCount = comparisons.filter(({ change }) => change?.isBetter).length;
  return improvedCount > 0
    ? `${improvedCount} of ${formatCount(comparisons.length, 'lift')} up on last time`
    : `${formatDuration(getDurationSec(workout))} · ${formatCount(countDoneSets(workout), 'set')}`;
}

const LastWorkoutRow = memo(function LastWorkoutRow({ workout }: { workout: Workout }) {
  const todayStart = dayjs(useLocalDate()).valueOf();
  const performances = useDeferredPerformances();
  const splits = useSplitsStore((state) => state.splits);
  const subtitle = useMemo(
    () => describeWorkout(workout, compareWithLastTime(workout, performances, getExercise, splits)),
    [workout, performances, splits],
  );
  return (
    <ListRow
      title={`${workout.name} · ${formatRelativeDate(getLocalDate(workout.startedAt, workout.timeZone), todayStart)}`}
      subtitle={subtitle}
      onPress={() => openWorkout(workout)}
    />
  );
});

/** The user's own training, below the crew's. */
export function LastWorkoutCard(): ReactElement | null {
  const [workout] = useDeferredStore(useWorkoutsStore, selectFinishedWorkouts);
  if (!workout) return null;
  return (
    <Card style={styles.card}>
      <Text variant="overline" color="accent">
        Your last workout
      </Text>
      <LastWorkoutRow workout={workout} />
      <WeekDayCircles />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: spacing.md } });
