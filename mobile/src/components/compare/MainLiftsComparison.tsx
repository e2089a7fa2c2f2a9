import { MAIN_LIFTS } from '@rackmates/core/catalog/mainLifts';
import { comparisonRoutes } from '@rackmates/core/models/comparisons';
import { profileRoutes, type TrendRange } from '@rackmates/core/models/profiles';
import type { PublicUser } from '@rackmates/core/models/users';
import { getLiftRank } from '@rackmates/core/rules/ranks';
import { computeLiftTotals } from '@rackmates/core/statistics/liftTotals';
import type { ReactElement } from 'react';
import { useOwnRanks } from '../../hooks/history/useRecords';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { useCurrentUser } from '../../stores/account/authStore';
import { useComparisonStore } from '../../stores/compare/comparisonStore';
import { getLiftName, getStandardLabel } from '../records/recordLabels';
import { Card, Column, ErrorState, QueryState, Row, Text } from '../ui';
import { ComparisonChart } from './ComparisonChart';
import { ComparisonSummary } from './ComparisonSummary';
import { LiftComparisonRow } from './LiftComparisonRow';
import { useComparison } from './useComparison';

export function MainLiftsComparison({
  mate,
  range,
}: {
  mate: PublicUser;
  range: TrendRange;
}): ReactElement {
  const { unit, rankStandard } = useCurrentUser();
  const ownRanks = useOwnRanks();
  const params = { userId: mate.id };
  const profileQuery = useApiQuery(profileRoutes.getProfile, { params });
  const changes = useApiQuery(comparisonRoutes.listLiftChanges, { params, query: { range } }).data
    ?.lifts;
  const comparison = useComparison(mate, range);
  const { query } = comparison;
  return (
    <QueryState query={profileQuery}>
      {({ ranks: mateRanks, rankStandard: mateStandard }) => (
        <>
          <Column gap="xs">
            <Column>
              <Text variant="overline" color="textSecondary" align="center">
                Estimated max · {unit}
              </Text>
              <Row gap="sm" justify="space-between" wrap>
                <Text variant="small" color="textSecondary">
                  {getStandardLabel(rankStandard)}
                </Text>
                <Text variant="small" color="textSecondary">
                  {getStandardLabel(mateStandard)}
                </Text>
              </Row>
            </Column>
            <Column role="radiogroup" aria-label="Lift" gap="xs">
              {MAIN_LIFTS.map((lift) => (
                <LiftComparisonRow
                  key={lift}
                  ownRank={getLiftRank(ownRanks, lift)}
                  mateRank={getLiftRank(mateRanks, lift)}
                  change={changes?.find((change) => change.lift === lift)}
                  mateName={mate.displayName}
                  isSelected={lift === comparison.lift}
                  onSelect={() => useComparisonStore.setState({ lift })}
                />
              ))}
            </Column>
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
          </Card>
          <ComparisonSummary
            mateName={mate.displayName}
            range={range}
            totals={computeLiftTotals(ownRanks, mateRanks, unit)}
            changes={changes}
          />
        </>
      )}
    </QueryState>
  );
}
