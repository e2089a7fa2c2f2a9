import type { LiftChange } from '@rackmates/core/models/comparisons';
import type { TrendRange } from '@rackmates/core/models/profiles';
import { computeMeanChanges, type SharedLiftValues } from '@rackmates/core/statistics/liftTotals';
import type { ReactElement } from 'react';
import { useUnit } from '../../stores/account/authStore';
import { formatCount, formatPercentChange } from '../../utils/format';
import { Card, Column, Text } from '../ui';
import {
  describeImprovement,
  describeStanding,
  getDifference,
  NO_CHANGE_TEXT,
  PERIOD_NAMES,
} from './comparisonText';
import { ValuePair } from './ValuePair';

interface ComparisonSummaryProps {
  mateName: string;
  range: TrendRange;
  totals: SharedLiftValues | null;
  /** `undefined` while it is unavailable. */
  changes: readonly LiftChange[] | undefined;
}

/** Says who improved more over the period, or else who has the higher total. */
export function ComparisonSummary({
  mateName,
  range,
  totals,
  changes,
}: ComparisonSummaryProps): ReactElement | null {
  const unit = useUnit();
  if (!totals) return null;
  const means = changes && computeMeanChanges(changes);
  const lead = getDifference(totals);
  const formatTotal = (value: number): string => `${value} ${unit}`;
  const missingChangeText = changes ? NO_CHANGE_TEXT : 'Not loaded yet';
  return (
    <Card>
      <Column>
        <Text variant="overline" color="accent">
          {means ? PERIOD_NAMES[range] : 'In total'}
        </Text>
        <Text role="heading" variant="heading">
          {means ? describeImprovement(means, mateName) : describeStanding(lead, formatTotal)}
        </Text>
      </Column>
      <ValuePair
        label="Change"
        detail={means ? `Across ${formatCount(means.liftCount, 'lift')}` : missingChangeText}
        own={<Text variant="heading">{means ? formatPercentChange(means.own) : '–'}</Text>}
        mate={<Text variant="heading">{means ? formatPercentChange(means.mate) : '–'}</Text>}
      />
      <ValuePair
        label={`Total of ${formatCount(totals.liftCount, 'lift')}`}
        detail={describeStanding(lead, formatTotal)}
        own={<Text variant="heading">{totals.own}</Text>}
        mate={<Text variant="heading">{totals.mate}</Text>}
      />
    </Card>
  );
}
