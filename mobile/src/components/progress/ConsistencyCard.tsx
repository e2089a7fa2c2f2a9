import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { useUnit } from '../../stores/account/authStore';
import { formatCount, formatTotals } from '../../utils/format';
import { Card, Column, Icon, Row, Text } from '../ui';
import { StreakSuffix } from './PersonalGoalSummary';
import { useRecentTotals } from './TotalsCard';

export function ConsistencyCard(): ReactElement | null {
  const unit = useUnit();
  const week = useRecentTotals('week')?.at(-1);
  if (!week) return null;
  return (
    <Card onPress={() => openScreen('Consistency')}>
      <Row gap="md">
        <Column fill gap="xs">
          <Text variant="overline" color="accent">
            Consistency
            <StreakSuffix weekStart={week.startDate} />
          </Text>
          <Text variant="heading">{formatCount(week.workoutCount, 'workout')} this week</Text>
          <Text variant="caption" color="textSecondary">
            {week.workoutCount > 0 ? formatTotals(week, unit) : 'Your goal, totals and calendar'}
          </Text>
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
}
