import type { LiftChange } from '@rackmates/core/models/comparisons';
import type { Unit } from '@rackmates/core/models/primitives';
import type { Rank } from '@rackmates/core/models/records';
import { getDisplayWeight } from '@rackmates/core/rules/units';
import type { ReactElement } from 'react';
import { useUnit } from '../../stores/account/authStore';
import { defineStyles, layoutStyles, radii, spacing, useScheme } from '../../theme';
import { getTierColor } from '../../theme/rankColors';
import { formatOneRepMax, formatPercentChange } from '../../utils/format';
import { RankEmblem } from '../records/RankEmblem';
import { getLiftName, getTierName } from '../records/recordLabels';
import { Column, Row, Text, Touchable } from '../ui';
import { describeLead, getDifference } from './comparisonText';
import { PercentChange } from './PercentChange';

interface LiftComparisonRowProps {
  ownRank: Rank;
  mateRank: Rank;
  change: LiftChange | undefined;
  mateName: string;
  isSelected: boolean;
  onSelect: () => void;
}

function describeRank({ e1rmKg, tier }: Rank, unit: Unit): string {
  return e1rmKg > 0 ? `${formatOneRepMax(e1rmKg, unit)}, ${getTierName(tier)}` : 'no estimated max';
}

interface RankSummaryProps {
  rank: Rank;
  percent: number | null | undefined;
  ownerName: string;
  isMirrored?: boolean;
}

function RankSummary({ rank, percent, ownerName, isMirrored }: RankSummaryProps): ReactElement {
  const scheme = useScheme();
  const styles = useStyles();
  const unit = useUnit();
  const changeText = typeof percent === 'number' ? `, ${formatPercentChange(percent)}` : '';
  return (
    <Row
      accessible
      role="img"
      aria-label={`${ownerName}: ${describeRank(rank, unit)}${changeText}`}
      gap="xs"
      style={[styles.side, isMirrored && styles.mirrored]}
    >
      <RankEmblem tier={rank.tier} size={spacing.xxl} />
      <Column align={isMirrored ? 'flex-end' : 'flex-start'} style={layoutStyles.shrink}>
        <Text variant="heading">
          {rank.e1rmKg > 0 ? getDisplayWeight(rank.e1rmKg, unit, 1) : '–'}
        </Text>
        <Text
          variant="smallBold"
          numberOfLines={1}
          style={{ color: getTierColor(rank.tier, scheme) }}
        >
          {getTierName(rank.tier)}
        </Text>
        <PercentChange percent={percent} />
      </Column>
    </Row>
  );
}

/** Both users' rank on one lift. Selecting it shows that lift's graph. */
export function LiftComparisonRow(props: LiftComparisonRowProps): ReactElement {
  const styles = useStyles();
  const { ownRank, mateRank, change, mateName, isSelected, onSelect } = props;
  const unit = useUnit();
  const own = getDisplayWeight(ownRank.e1rmKg, unit, 1);
  const mate = getDisplayWeight(mateRank.e1rmKg, unit, 1);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      isRepeatable
      onPress={onSelect}
      style={[styles.row, isSelected && styles.selected]}
    >
      <RankSummary rank={ownRank} percent={change?.ownPercent} ownerName="You" />
      <Column style={styles.liftName}>
        <Text variant="captionBold" color={isSelected ? 'accent' : 'textSecondary'} align="center">
          {getLiftName(ownRank.lift)}
        </Text>
        {own > 0 && mate > 0 && (
          <Text variant="small" color="textSecondary" align="center">
            {describeLead(getDifference({ own, mate }), (value) => `${value} ${unit}`)}
          </Text>
        )}
      </Column>
      <RankSummary rank={mateRank} percent={change?.matePercent} ownerName={mateName} isMirrored />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  side: { flex: 4 },
  liftName: { flex: 3 },
  mirrored: { flexDirection: 'row-reverse' },
}));
