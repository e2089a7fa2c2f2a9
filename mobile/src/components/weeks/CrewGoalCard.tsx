import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import { getWeekDrop } from '@rackmates/core/rules/drops';
import type { ReactElement } from 'react';
import { useCrewWeek } from '../../hooks/crews/useCrewWeek';
import { inventoryQuery } from '../../stores/drops/dropsStore';
import { useWorkingSet } from '../../stores/sync/workingSetQuery';
import { useSelectedCrewId } from '../../stores/weeks/weeksStore';
import { describeForecast } from '../../utils/forecastText';
import { describeRemainingWorkouts, formatDaysLeft } from '../../utils/weekText';
import { NoCrewCard } from '../crews/NoCrewCard';
import { Card, Column, Row, Text } from '../ui';
import { AwayOptionOffer } from './AwayOptionOffer';
import { CrewSwitcher } from './CrewSwitcher';
import { GoalRing } from './GoalRing';
import { MemberWeekList } from './MemberWeekList';
import { SecondMemberNotice } from './SecondMemberNotice';
import { useWeekForecast } from './useWeekForecast';

function CrewWeekCard({ week }: { week: CrewWeek }): ReactElement {
  const { crew, viewer } = week;
  const isDropAvailable = useWorkingSet(
    inventoryQuery,
    ({ drops }) => getWeekDrop(drops, week).status === 'locked',
  );
  const forecast = useWeekForecast(week);
  const ownProgressText = viewer.isMet
    ? 'Goal met'
    : describeRemainingWorkouts(week, isDropAvailable);
  const hasDropHint = isDropAvailable && !week.isWaitingForMember && !viewer.isExcused;
  return (
    <Card>
      <Row gap="lg">
        <GoalRing workoutCount={viewer.workoutCount} weeklyGoal={week.weeklyGoal} />
        <Column fill>
          <CrewSwitcher crew={crew} />
          <Text variant="heading">
            {week.isWaitingForMember ? ownProgressText : describeForecast(week, forecast)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDaysLeft(week.daysLeft)}
            {week.bestStreakWeeks > 0 && ` · best streak\u00a0${week.bestStreakWeeks}`}
          </Text>
          {hasDropHint && (
            <Text variant="caption" color="textSecondary">
              {ownProgressText}
            </Text>
          )}
        </Column>
      </Row>
      {week.isWaitingForMember ? (
        <SecondMemberNotice week={week} />
      ) : (
        <MemberWeekList key={crew.id} week={week} forecast={forecast} />
      )}
      {week.endedStreak && !crew.allowsAwayWeeks && viewer.user.role === 'owner' && (
        <AwayOptionOffer crewId={crew.id} missedWeekStart={week.endedStreak.missedWeekStart} />
      )}
    </Card>
  );
}

/** The selected crew's week, or a prompt to create or join a crew. */
export function CrewGoalCard(): ReactElement | null {
  const crewId = useSelectedCrewId();
  const week = useCrewWeek(crewId);
  if (crewId !== null) return week && <CrewWeekCard week={week} />;
  return (
    <NoCrewCard
      title="Train with friends"
      message="Share your workouts and keep each other showing up, week after week."
    />
  );
}
