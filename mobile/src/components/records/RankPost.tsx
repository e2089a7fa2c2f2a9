import { EXERCISE_IDS_BY_MAIN_LIFT } from '@rackmates/core/catalog/mainLifts';
import type { RankPost as RankPostContent } from '@rackmates/core/models/records';
import type { ReactElement } from 'react';
import { colors, sizes } from '../../theme';
import { getTierColor } from '../../theme/rankColors';
import { AchievementPost, type AchievementPostSource } from './AchievementPost';
import { RankEmblem } from './RankEmblem';
import { getLiftName, getTierName } from './recordLabels';

interface RankPostProps extends AchievementPostSource {
  post: RankPostContent;
}

export function RankPost({ post: { lift, tier }, ...source }: RankPostProps): ReactElement {
  return (
    <AchievementPost
      {...source}
      predicate={`reached ${getTierName(tier)} in ${getLiftName(lift)}`}
      exerciseId={EXERCISE_IDS_BY_MAIN_LIFT[lift][0]}
      color={getTierColor(tier)}
      backgroundColor={colors.card}
      icon={<RankEmblem tier={tier} size={sizes.icon} />}
    />
  );
}
