import type { Rank } from '@rackmates/core/models/records';
import { getRankProgress } from '@rackmates/core/rules/ranks';
import { convertToKg } from '@rackmates/core/rules/units';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../../stores/account/authStore';
import { useScheme } from '../../theme';
import { getTierColor } from '../../theme/rankColors';
import { formatOneRepMax } from '../../utils/format';
import { Column, ProgressBar, Text } from '../ui';
import { getLiftName, getTierName } from './recordLabels';

/** The smallest difference that one decimal shows, so that the text never reads "0 kg to Gold". */
const MIN_DISPLAYED_WEIGHT = 0.1;

/** For the signed-in user's own rank only. */
export function NextTierProgress({ rank }: { rank: Rank }): ReactElement {
  const scheme = useScheme();
  const { bodyweightKg, rankStandard, unit } = useCurrentUser();
  const progress = getRankProgress({ ...rank, bodyweightKg, standard: rankStandard });
  const remainingKg = Math.max(progress?.remainingKg ?? 0, convertToKg(MIN_DISPLAYED_WEIGHT, unit));
  return (
    <Column gap="sm">
      <ProgressBar
        label={`${getLiftName(rank.lift)} progress to the next rank`}
        progress={progress?.fraction ?? 1}
        color={getTierColor(rank.tier, scheme)}
      />
      <Text variant="small" color="textSecondary">
        {progress
          ? `${formatOneRepMax(remainingKg, unit)} to ${getTierName(progress.nextTier)}`
          : 'Top rank'}
      </Text>
    </Column>
  );
}
