import { getWeekStart, getWeekStartOfDate } from '@rackmates/core/rules/calendar';
import { countDaysLeft } from '@rackmates/core/rules/weeks';
import {
  countsTowardPersonalGoal,
  createGoalLookup,
} from '@rackmates/core/statistics/personalGoal';
import { type ReactElement, type ReactNode } from 'react';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useIsHistoryComplete } from '../../hooks/history/useIsHistoryComplete';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { useDeferredStore } from '../../hooks/ui/useDeferredStore';
import { getPersonalStreak } from '../../services/history/reads/totalsReads';
import { usePersonalEntities } from '../../stores/sync/personalEntitiesStore';
import { useAwayWeekStarts } from '../../stores/weeks/awayWeeksStore';
import { selectFinishedWorkouts, useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { formatCount } from '../../utils/format';
import { formatDaysLeft, formatStreak } from '../../utils/weekText';
import { Column, Row, Text } from '../ui';
import { GoalRing } from '../weeks/GoalRing';

/** " · 6-week streak", inside a `Text`. */
export function StreakSuffix({ weekStart }: { weekStart: string }): ReactNode {
  // The goals are part of the query's key, which an acknowledgement must not change.
  const changes = usePersonalEntities('weeklyGoal').map((goal) => ({
    weekStart: goal.weekStart,
    workoutCount: goal.workoutCount,
    updatedAt: goal.updatedAt,
  }));
  const { data: streakWeeks = 0 } = useHistoryQuery(
    getPersonalStreak,
    changes,
    weekStart,
    useAwayWeekStarts(),
  );
  return streakWeeks > 0 && ` · ${formatStreak(streakWeeks)}`;
}

/** The user's own week. The ring needs no SQLite read, so Home shows it at start-up. */
export function PersonalGoalSummary(): ReactElement {
  const today = useLocalDate();
  const weekStart = getWeekStartOfDate(today);
  const weeklyGoal = createGoalLookup(usePersonalEntities('weeklyGoal'))(weekStart);
  const workouts = useDeferredStore(useWorkoutsStore, selectFinishedWorkouts);
  const workoutCount = workouts.filter(
    (workout) =>
      countsTowardPersonalGoal(workout) &&
      getWeekStart(workout.startedAt, workout.timeZone) === weekStart,
  ).length;
  return (
    <Row gap="lg">
      <GoalRing workoutCount={workoutCount} weeklyGoal={weeklyGoal} />
      <Column fill gap="xs">
        <Text variant="overline" color="accent">
          Your goal
        </Text>
        <Text variant="heading">
          {workoutCount >= weeklyGoal
            ? 'Goal met'
            : `${formatCount(weeklyGoal - workoutCount, 'workout')} to go`}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDaysLeft(countDaysLeft(today))}
          {useIsHistoryComplete() && <StreakSuffix weekStart={weekStart} />}
        </Text>
      </Column>
    </Row>
  );
}
