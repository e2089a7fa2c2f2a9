import type { Drop } from '@rackmates/core/models/drops';
import { MAX_DROPS_PER_WEEK } from '@rackmates/core/models/limits';
import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import { getWeekDrop, type WeekDrop } from '@rackmates/core/rules/drops';
import type { ReactElement } from 'react';
import { useCrewWeek } from '../../hooks/crews/useCrewWeek';
import { useCrews } from '../../stores/crews/crewsStore';
import { sizes } from '../../theme';
import { describeRemainingWorkouts, formatDaysLeft } from '../../utils/weekText';
import { NoCrewCard } from '../crews/NoCrewCard';
import { Card, Column, Icon, ProgressBar, Row, Text, type IconName } from '../ui';
import { DropPlate } from './DropPlate';
import { getDropReward } from './dropReward';

const PLATE_DIAMETER = 68;

function describeWeekDrop(
  drop: WeekDrop,
  week: CrewWeek,
): { icon: IconName; title: string; detail: string } {
  switch (drop.status) {
    case 'locked':
      return {
        icon: 'lock',
        title: describeRemainingWorkouts(week, true),
        detail: `Locked · ${week.viewer.workoutCount}/${week.weeklyGoal} · ${formatDaysLeft(week.daysLeft)}`,
      };
    case 'unsynced':
      return { icon: 'sync', title: 'Goal met', detail: 'Unlocks once your workouts have synced' };
    case 'limitReached':
      return {
        icon: 'lock',
        title: 'More on Monday',
        detail: `You've earned this week's ${MAX_DROPS_PER_WEEK} drops`,
      };
    case 'soloLimitReached':
      return {
        icon: 'group-add',
        title: 'Invite a friend for this drop',
        detail: 'Crews with only you in them share one drop a week',
      };
    default:
      return {
        icon: 'check',
        title: `Opened: ${getDropReward(drop).title}`,
        detail: 'Next one from Monday',
      };
  }
}

interface WeekDropsProps {
  drops: readonly Drop[];
  showsOpened: boolean;
}

function WeekDropCard({
  crewId,
  drops,
  showsOpened,
}: WeekDropsProps & { crewId: string }): ReactElement | null {
  const week = useCrewWeek(crewId);
  const drop = week && getWeekDrop(drops, week);
  if (!drop || drop.status === 'ready' || (drop.status === 'opened' && !showsOpened)) return null;
  const { icon, title, detail } = describeWeekDrop(drop, week);
  const color = drop.status === 'opened' ? 'success' : 'textSecondary';
  return (
    <Card>
      <Row gap="lg">
        <DropPlate diameter={PLATE_DIAMETER} color={color}>
          <Icon name={icon} size={sizes.iconSmall} color={color} />
        </DropPlate>
        <Column fill gap="xs">
          <Text variant="overline" color="reward" numberOfLines={1}>
            {week.crew.name}
          </Text>
          <Text variant="bodyBold">{title}</Text>
          {drop.status === 'locked' && (
            <ProgressBar
              label={`Drop from ${week.crew.name}`}
              progress={week.viewer.workoutCount / week.weeklyGoal}
            />
          )}
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

/** This week's locked or opened drop in each crew. */
export function WeekDrops(props: WeekDropsProps): ReactElement | ReactElement[] {
  const crews = useCrews();
  return crews.length > 0 ? (
    crews.map(({ id }) => <WeekDropCard key={id} crewId={id} {...props} />)
  ) : (
    <NoCrewCard
      title="Drops come from crews"
      message="Meet your crew's weekly goal to unlock a chat colour, border, badge or reaction."
    />
  );
}
