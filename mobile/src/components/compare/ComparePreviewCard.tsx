import type { PublicUser } from '@rackmates/core/models/users';
import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { DEFAULT_TREND_RANGE } from '../charts/TrendRangeChips';
import { getLiftName } from '../records/recordLabels';
import { Card, Column, Icon, Row, Text } from '../ui';
import { ComparisonChart } from './ComparisonChart';
import { useComparison } from './useComparison';

export function ComparePreviewCard({ mate }: { mate: PublicUser }): ReactElement {
  const comparison = useComparison(mate, DEFAULT_TREND_RANGE);
  const { ownGraph, mateGraph } = comparison;
  const hasPoints = [ownGraph, mateGraph].some(
    (graph) => graph?.linePoints.length || graph?.highRepPoints.length,
  );
  return (
    <Card onPress={() => openScreen('Compare')}>
      <Row>
        <Column fill>
          <Text variant="overline" color="accent" numberOfLines={1}>
            Compare with {mate.displayName}
          </Text>
          <Text variant="heading">{getLiftName(comparison.lift)}</Text>
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
      {hasPoints && <ComparisonChart {...comparison} isInteractive={false} />}
    </Card>
  );
}
