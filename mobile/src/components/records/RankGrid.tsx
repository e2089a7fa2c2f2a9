import { MAIN_LIFTS } from '@rackmates/core/catalog/mainLifts';
import type { MainLift } from '@rackmates/core/models/exercises';
import type { PersonalRecord, Rank } from '@rackmates/core/models/records';
import type { RankStandard } from '@rackmates/core/models/users';
import { getLiftRank } from '@rackmates/core/rules/ranks';
import { getDisplayWeight } from '@rackmates/core/rules/units';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUnit } from '../../stores/account/authStore';
import { sizes, spacing, useScheme } from '../../theme';
import { getTierColor } from '../../theme/rankColors';
import { Card, Column, Row, Text } from '../ui';
import { RankEmblem } from './RankEmblem';
import { explainMissingMax, getLiftName, getStandardLabel, getTierName } from './recordLabels';

interface RankGridProps {
  ranks: readonly Rank[];
  standard: RankStandard | undefined;
  /** The current records that `ranks` follow from. */
  records: readonly PersonalRecord[];
  onSelectLift: (lift: MainLift) => void;
  renderFooter?: (rank: Rank) => ReactNode;
}

export function RankGrid({
  ranks,
  standard,
  records,
  onSelectLift,
  renderFooter,
}: RankGridProps): ReactElement {
  const scheme = useScheme();
  const unit = useUnit();
  return (
    <Row gap="md" align="stretch" wrap>
      {MAIN_LIFTS.map((lift) => getLiftRank(ranks, lift)).map((rank) => (
        <Card key={rank.lift} onPress={() => onSelectLift(rank.lift)} style={styles.card}>
          <Row gap="xs" style={styles.title}>
            <RankEmblem tier={rank.tier} size={sizes.avatar} />
            <Column fill>
              <Text variant="caption" color="textSecondary">
                {getLiftName(rank.lift)}
              </Text>
              <Text
                variant="bodyBold"
                numberOfLines={1}
                style={{ color: getTierColor(rank.tier, scheme) }}
              >
                {getTierName(rank.tier)}
              </Text>
            </Column>
          </Row>
          {rank.e1rmKg > 0 ? (
            <Row align="baseline" wrap style={styles.value}>
              <Text variant="title">{getDisplayWeight(rank.e1rmKg, unit, 1)}</Text>
              <Text variant="smallBold" color="textSecondary">
                {unit} est. max
              </Text>
            </Row>
          ) : (
            <Text color="textSecondary">{explainMissingMax(records, rank.lift)}</Text>
          )}
          {renderFooter?.(rank)}
        </Card>
      ))}
      <Text variant="caption" color="textSecondary" align="center" style={styles.standard}>
        Ranked by {getStandardLabel(standard).toLowerCase()}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: '40%', flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  standard: { width: '100%' },
  title: { flexGrow: 1, alignItems: 'flex-start' },
  value: { columnGap: spacing.xs },
});
