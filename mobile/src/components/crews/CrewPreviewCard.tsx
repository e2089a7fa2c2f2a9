import type { CrewPreview } from '@rackmates/core/models/crews';
import type { ReactElement } from 'react';
import { formatCount } from '../../utils/format';
import { Card, Column, Row, Text } from '../ui';
import { CrewAvatar } from './CrewAvatar';

export function CrewPreviewCard({ preview }: { preview: CrewPreview }): ReactElement {
  return (
    <Card isHighlighted aria-live="polite">
      <Row gap="md">
        <CrewAvatar crew={preview} size="large" />
        <Column fill>
          <Text variant="heading">{preview.name}</Text>
          <Text variant="caption" color="textSecondary">
            {formatCount(preview.memberCount, 'member')} ·{' '}
            {formatCount(preview.weeklyGoal, 'workout')} a week each
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
