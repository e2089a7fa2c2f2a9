import type { MainLift } from '@rackmates/core/models/exercises';
import { getLiftRank, getTierThresholdsKg, RANK_STANDARDS } from '@rackmates/core/rules/ranks';
import type { ReactElement } from 'react';
import { useOwnRanks } from '../../hooks/history/useRecords';
import { useCurrentUser } from '../../stores/account/authStore';
import { layoutStyles, sizes, useScheme } from '../../theme';
import { getTierColor } from '../../theme/rankColors';
import { formatOneRepMax } from '../../utils/format';
import { Card, Column, Row, Text } from '../ui';
import { NextTierProgress } from './NextTierProgress';
import { RankEmblem } from './RankEmblem';
import { RankStandardRow } from './RankStandardRow';
import { getLiftName, getStandardLabel, getTierName } from './recordLabels';

/** The user's rank on a lift, and the estimated max at which each tier starts. */
export function RankLadderCard({ lift }: { lift: MainLift }): ReactElement {
  const scheme = useScheme();
  const { bodyweightKg, rankStandard = 'default', unit } = useCurrentUser();
  const rank = getLiftRank(useOwnRanks(), lift);
  return (
    <Card>
      <Row gap="md">
        <RankEmblem tier={rank.tier} size={sizes.avatarLarge} />
        <Column fill>
          <Text role="heading" variant="overline" color="accent">
            {getLiftName(lift)} rank
          </Text>
          <Text variant="title" style={{ color: getTierColor(rank.tier, scheme) }}>
            {getTierName(rank.tier)}
          </Text>
          <Text variant="caption" color="textSecondary">
            By {getStandardLabel(rankStandard).toLowerCase()}
          </Text>
        </Column>
      </Row>
      <NextTierProgress rank={rank} />
      <Column gap="sm">
        {getTierThresholdsKg(lift, bodyweightKg, rankStandard).map((thresholdKg, index) => {
          const tier = index + 1;
          const variant = tier === rank.tier ? 'bodyBold' : 'body';
          const color = tier <= rank.tier ? 'text' : 'textSecondary';
          return (
            <Row key={tier} gap="md">
              <RankEmblem tier={tier} size={sizes.avatarSmall} />
              <Text variant={variant} color={color} style={layoutStyles.fill}>
                {getTierName(tier)}
                {tier === rank.tier && ' · You'}
              </Text>
              <Text variant={variant} color={color}>
                {formatOneRepMax(thresholdKg, unit)}
              </Text>
            </Row>
          );
        })}
      </Column>
      <Text variant="caption" color="textSecondary">
        {bodyweightKg === null
          ? `Ranks assume a bodyweight of ${formatOneRepMax(RANK_STANDARDS[rankStandard].referenceBodyweightKg, unit)} until you add yours in Settings.`
          : 'Ranks compare your estimated max with your bodyweight. Only you see these targets.'}
      </Text>
      <RankStandardRow />
    </Card>
  );
}
