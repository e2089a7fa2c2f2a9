import type { StreakPost, WeekRecap } from '@rackmates/core/models/weeks';
import type { ReactElement } from 'react';
import { getNow } from '../../services/appServices';
import { useUnit } from '../../stores/account/authStore';
import { formatVolume } from '../../utils/format';
import { describeRecapMembers, describeStreakPost } from '../../utils/weekText';
import { Card, Column, Icon, Row, Text } from '../ui';

function RecapTotal({ value, label }: { value: number | string; label: string }): ReactElement {
  return (
    <Column>
      <Text variant="heading">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

export function WeekRecapCard({
  post,
  recap,
}: {
  post: StreakPost;
  recap: WeekRecap;
}): ReactElement {
  const unit = useUnit();
  const { workoutCount, volumeKg, recordCount } = recap;
  return (
    <Card>
      <Row gap="md">
        {post.outcome === 'met' ? (
          <Icon name="local-fire-department" color="accent" />
        ) : (
          <Icon name="restart-alt" color="textSecondary" />
        )}
        <Column fill>
          <Text variant="overline" color="accent">
            Crew recap
          </Text>
          <Text variant="bodyBold">{describeStreakPost(post, getNow())}</Text>
        </Column>
      </Row>
      {workoutCount > 0 && (
        <Row gap="xl" wrap>
          <RecapTotal value={workoutCount} label={workoutCount === 1 ? 'workout' : 'workouts'} />
          {volumeKg > 0 && <RecapTotal value={formatVolume(volumeKg, unit)} label="lifted" />}
          {recordCount > 0 && (
            <RecapTotal value={recordCount} label={recordCount === 1 ? 'PR' : 'PRs'} />
          )}
        </Row>
      )}
      <Text variant="caption" color="textSecondary">
        {describeRecapMembers(recap, post.streakWeeks)}
      </Text>
    </Card>
  );
}
