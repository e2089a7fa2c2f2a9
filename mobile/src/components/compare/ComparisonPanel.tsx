import { MAIN_LIFTS } from '@rackmates/core/catalog/mainLifts';
import { profileRoutes } from '@rackmates/core/models/profiles';
import type { PublicUser } from '@rackmates/core/models/users';
import { getLiftRank } from '@rackmates/core/rules/ranks';
import { useState, type ReactElement } from 'react';
import { useOwnRanks } from '../../hooks/history/useRecords';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { useUnit } from '../../stores/account/authStore';
import { useComparisonStore } from '../../stores/compare/comparisonStore';
import { DEFAULT_TREND_RANGE, TrendRangeChips } from '../charts/TrendRangeChips';
import { getLiftName } from '../records/recordLabels';
import { Card, Column, ErrorState, QueryState, Text } from '../ui';
import { ComparisonChart } from './ComparisonChart';
import { LiftComparisonRow } from './LiftComparisonRow';
import { useComparison } from './useComparison';

export function ComparisonPanel({ mate }: { mate: PublicUser }): ReactElement {
  const unit = useUnit();
  const [range, setRange] = useState(DEFAULT_TREND_RANGE);
  const ownRanks = useOwnRanks();
  const profileQuery = useApiQuery(profileRoutes.getProfile, { params: { userId: mate.id } });
  const comparison = useComparison(mate, range);
  const { query } = comparison;
  return (
    <QueryState query={profileQuery}>
      {({ ranks: mateRanks }) => (
        <>
          <Text variant="overline" color="textSecondary" align="center">
            Estimated max · {unit}
          </Text>
          <Column role="radiogroup" aria-label="Lift" gap="sm">
            {MAIN_LIFTS.map((lift) => (
              <LiftComparisonRow
                key={lift}
                ownRank={getLiftRank(ownRanks, lift)}
                mateRank={getLiftRank(mateRanks, lift)}
                mateName={mate.displayName}
                isSelected={lift === comparison.lift}
                onSelect={() => useComparisonStore.setState({ lift })}
              />
            ))}
          </Column>
          <Card>
            <Text role="heading" variant="heading">
              {getLiftName(comparison.lift)}
            </Text>
            {query.isLoadingError ? (
              <ErrorState error={query.error} onRetry={() => query.refetch()} />
            ) : (
              <ComparisonChart {...comparison} />
            )}
            <TrendRangeChips value={range} onChange={setRange} />
          </Card>
        </>
      )}
    </QueryState>
  );
}
