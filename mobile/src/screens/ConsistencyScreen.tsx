import { getWeekStartOfDate } from '@rackmates/core/rules/calendar';
import {
  MIN_COUNTED_DONE_SETS,
  MIN_COUNTED_DURATION_SEC,
} from '@rackmates/core/rules/workoutStats';
import { createGoalLookup } from '@rackmates/core/statistics/personalGoal';
import type { ReactElement } from 'react';
import { WeeklyGoalStepper } from '../components/crews/WeeklyGoalStepper';
import { HistoryDownloadNotice } from '../components/history/HistoryDownloadNotice';
import { PersonalGoalSummary } from '../components/progress/PersonalGoalSummary';
import { TotalsCard } from '../components/progress/TotalsCard';
import { YearCard } from '../components/progress/YearCard';
import { AfterPaint, Card, Screen, ScreenHeader, Text } from '../components/ui';
import { AwayWeeksRow } from '../components/weeks/AwayWeeksRow';
import { useLocalDate } from '../hooks/time/useLocalDate';
import { setPersonalGoal } from '../stores/progress/progressStore';
import { usePersonalEntities } from '../stores/sync/personalEntitiesStore';
import { formatDuration } from '../utils/format';

export function ConsistencyScreen(): ReactElement {
  const weekStart = getWeekStartOfDate(useLocalDate());
  const weeklyGoal = createGoalLookup(usePersonalEntities('weeklyGoal'))(weekStart);
  return (
    <Screen header={<ScreenHeader title="Consistency" />}>
      <HistoryDownloadNotice />
      <Card>
        <PersonalGoalSummary />
        <WeeklyGoalStepper
          value={weeklyGoal}
          onChange={(goal) => setPersonalGoal(weekStart, goal)}
        />
        <Text variant="caption" color="textSecondary">
          Only you see this weekly goal. A workout counts from{' '}
          {formatDuration(MIN_COUNTED_DURATION_SEC)} and {MIN_COUNTED_DONE_SETS} sets.
        </Text>
        <AwayWeeksRow />
      </Card>
      <TotalsCard />
      <AfterPaint>
        <YearCard />
      </AfterPaint>
    </Screen>
  );
}
