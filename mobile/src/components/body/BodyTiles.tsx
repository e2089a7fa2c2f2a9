import { getMetricUnit } from '@rackmates/core/rules/measurementUnits';
import type { ReactElement } from 'react';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { openScreen } from '../../navigation/routes/navigation';
import { listMeasurements } from '../../services/history/reads/measurementReads';
import { useCurrentUser, useUnit } from '../../stores/account/authStore';
import { usePersonalEntities } from '../../stores/sync/personalEntitiesStore';
import { layoutStyles } from '../../theme';
import { formatWeight } from '../../utils/format';
import { formatGoalRemainder } from '../../utils/goalText';
import { formatWeeklyRate } from '../../utils/measurementText';
import { GoalTitle } from '../goals/GoalTitle';
import { useTrackedGoals } from '../goals/useTrackedGoals';
import { Card, Column, ProgressBar, Row, Text } from '../ui';

/** Covers the weeks of the weekly rate with daily weigh-ins. */
const RECENT_WEIGH_IN_COUNT = 30;

function BodyweightSummary(): ReactElement {
  const { bodyweightKg, unit } = useCurrentUser();
  const { data = [] } = useHistoryQuery(listMeasurements, 'bodyweight', RECENT_WEIGH_IN_COUNT);
  const rate = formatWeeklyRate(data, getMetricUnit('bodyweight', unit), useLocalDate());
  return (
    <>
      <Text variant="heading">
        {bodyweightKg === null ? 'Log yours' : formatWeight(bodyweightKg, unit)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {rate ?? 'With measurements and photos'} · private
      </Text>
    </>
  );
}

function GoalSummary(): ReactElement | undefined {
  const unit = useUnit();
  const hasGoals = usePersonalEntities('goal').length > 0;
  const tracked = useTrackedGoals().data?.[0];
  if (!hasGoals) {
    return (
      <>
        <Text variant="heading">Set a goal</Text>
        <Text variant="caption" color="textSecondary">
          A lift, reps or your weight
        </Text>
      </>
    );
  }
  return (
    tracked && (
      <>
        <GoalTitle goal={tracked.goal} />
        <ProgressBar label="Goal progress" progress={tracked.progress.fraction} />
        <Text variant="caption" color="textSecondary">
          {formatGoalRemainder(tracked.goal, tracked.progress, unit)}
        </Text>
      </>
    )
  );
}

const TILES = [
  { title: 'Bodyweight', screenName: 'Body', Summary: BodyweightSummary },
  { title: 'Goal', screenName: 'Goals', Summary: GoalSummary },
] as const;

export function BodyTiles(): ReactElement {
  return (
    <Row gap="md" align="stretch">
      {TILES.map(({ title, screenName, Summary }) => (
        <Card key={title} style={layoutStyles.fill} onPress={() => openScreen(screenName)}>
          <Column gap="xs">
            <Text variant="overline" color="accent">
              {title}
            </Text>
            <Summary />
          </Column>
        </Card>
      ))}
    </Row>
  );
}
