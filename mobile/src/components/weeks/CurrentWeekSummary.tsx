import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getNow } from '../../services/appServices';
import { defineStyles, radii, spacing } from '../../theme';
import { describeAwayWeeks } from '../../utils/awayText';
import { formatCount } from '../../utils/format';
import {
  describeGoalChanges,
  describeStreak,
  explainStreak,
  formatDaysLeft,
  formatWeekRange,
} from '../../utils/weekText';
import { Card, Column, Icon, ListSection, Notice, Row, Text } from '../ui';
import { AwayWeeksRow } from './AwayWeeksRow';
import { MemberProgressRow } from './MemberProgressRow';
import { SecondMemberNotice } from './SecondMemberNotice';

function StreakCard({ week }: { week: CrewWeek }): ReactElement {
  const styles = useStyles();
  const hasStreak = week.streakWeeks > 0;
  return (
    <Card>
      <Row gap="lg">
        <View style={[styles.streakIcon, hasStreak && styles.activeStreakIcon]}>
          <Icon
            name="local-fire-department"
            size={spacing.xxl}
            color={hasStreak ? 'accent' : 'textSecondary'}
          />
        </View>
        <Column fill>
          <Text role="heading" variant="title">
            {describeStreak(week)}
          </Text>
          {week.bestStreakWeeks > 0 && (
            <Text variant="captionBold" color="accent">
              Best streak: {formatCount(week.bestStreakWeeks, 'week')}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {explainStreak(week, getNow())}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

interface MemberProgressCardProps {
  week: CrewWeek;
  maxRowCount?: number;
}

export function MemberProgressCard({
  week,
  maxRowCount = Infinity,
}: MemberProgressCardProps): ReactElement {
  return (
    <Card>
      <Column>
        <Text variant="overline" color="accent">
          {formatWeekRange(week.weekStart, getNow())} · {formatDaysLeft(week.daysLeft)}
        </Text>
        <Text role="heading" variant="heading">
          {week.participantCount > 0
            ? `${week.metCount} of ${week.participantCount} at goal`
            : 'Everyone is away'}
        </Text>
      </Column>
      {week.members
        .slice(0, maxRowCount)
        .map(({ user, workoutCount, isRequired, awayWeekStarts }) => (
          <MemberProgressRow
            key={user.id}
            userId={user.id}
            workoutCount={workoutCount}
            weeklyGoal={week.weeklyGoal}
            note={
              describeAwayWeeks(awayWeekStarts, week.weekStart, getNow()) ??
              (isRequired || week.isWaitingForMember ? undefined : 'Joins the streak on Monday')
            }
          />
        ))}
      {week.members.length > maxRowCount && (
        <Text variant="caption" color="textSecondary">
          and {week.members.length - maxRowCount} more
        </Text>
      )}
    </Card>
  );
}

export const CurrentWeekSummary = memo(function CurrentWeekSummary({
  week,
}: {
  week: CrewWeek;
}): ReactElement {
  const goalChanges = describeGoalChanges(week);
  return (
    <>
      <StreakCard week={week} />
      {week.isWaitingForMember && <SecondMemberNotice week={week} />}
      {week.isPreviousWeekOpen && (
        <Notice
          icon="schedule"
          message="Last week closes once Sunday is over for everyone in the crew."
        />
      )}
      {goalChanges && <Notice icon="flag" message={goalChanges} />}
      <MemberProgressCard week={week} />
      <ListSection>
        <AwayWeeksRow />
      </ListSection>
    </>
  );
});

const useStyles = defineStyles((colors) => ({
  streakIcon: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.raised },
  activeStreakIcon: { backgroundColor: colors.accentTint },
}));
