import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import { getWeekDrop } from '@rackmates/core/rules/drops';
import type { ReactElement } from 'react';
import { useCrewWeek } from '../../hooks/crews/useCrewWeek';
import { inventoryQuery } from '../../stores/drops/dropsStore';
import { useWorkingSet } from '../../stores/sync/workingSetQuery';
import { useSelectedCrewId } from '../../stores/weeks/weeksStore';
import {
  describeCrewProgress,
  describeRemainingWorkouts,
  formatDaysLeft,
} from '../../utils/weekText';
import { NoCrewCard } from '../crews/NoCrewCard';
import { Card, Column, Row, Text } from '../ui';
import { CrewSwitcher } from './CrewSwitcher';
import { GoalRing } from './GoalRing';
import { MemberCountStrip } from './MemberCountStrip';
import { SecondMemberNotice } from './SecondMemberNotice';

function CrewWeekCard({ week }: { week: CrewWeek }): ReactElement {
  const { crew, viewer } = week;
  const isDropAvailable = useWorkingSet(
    inventoryQuery,
    ({ drops }) => getWeekDrop(drops, week).status === 'locked',
  );
  const crewProgress = describeCrewProgress(week);
  return (
    <Card>
      <Row gap="lg">
        <GoalRing workoutCount={viewer.workoutCount} weeklyGoal={week.weeklyGoal} />
        <Column fill gap="xs">
          <CrewSwitcher crew={crew} />
          <Text variant="heading">
            {viewer.isMet ? 'Goal met' : describeRemainingWorkouts(week, isDropAvailable)}
          </Text>
          <Column>
            {crewProgress && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {crewProgress}
              </Text>
            )}
            <Text variant="caption" color="textSecondary">
              {formatDaysLeft(week.daysLeft)}
            </Text>
          </Column>
        </Column>
      </Row>
      {week.isWaitingForMember ? (
        <SecondMemberNotice week={week} />
      ) : (
        <MemberCountStrip key={crew.id} week={week} />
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
