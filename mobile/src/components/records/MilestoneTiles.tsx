import type { Unit } from '@rackmates/core/models/primitives';
import { listMilestones, type Milestone } from '@rackmates/core/statistics/workoutComparison';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { getLifetimeTotals } from '../../services/history/reads/totalsReads';
import { useUnit } from '../../stores/account/authStore';
import { formatCount, formatInteger } from '../../utils/format';
import { Card, Text } from '../ui';

function describeMilestone({ type, value }: Milestone, unit: Unit): string {
  if (type === 'volume') return `${formatInteger(value)} ${unit} lifted`;
  return value === 1 ? 'Your first workout' : formatCount(value, 'workout');
}

export function MilestoneTiles({
  workoutId,
  style,
}: Pick<ViewProps, 'style'> & { workoutId: string }): ReactNode {
  const unit = useUnit();
  const { data: totals } = useHistoryQuery(getLifetimeTotals, workoutId);
  if (!totals) return null;
  return listMilestones(totals, unit).map((milestone) => (
    <Card key={milestone.type} isHighlighted style={style}>
      <Text variant="overline" color="accent">
        Milestone
      </Text>
      <Text variant="captionBold">{describeMilestone(milestone, unit)}</Text>
    </Card>
  ));
}
