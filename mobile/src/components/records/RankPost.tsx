import type { RankPost as RankPostContent } from '@rackmates/core/models/records';
import type { ReactElement } from 'react';
import { getRankedExerciseId } from '../../stores/records/recordsStore';
import { sizes, usePalette, useScheme } from '../../theme';
import { getTierColor } from '../../theme/rankColors';
import { AchievementPost, type AchievementPostSource } from './AchievementPost';
import { RankEmblem } from './RankEmblem';
import { appendStandard, getLiftName, getTierName } from './recordLabels';

interface RankPostProps extends AchievementPostSource {
  post: RankPostContent;
}

export function RankPost({
  post: { lift, tier, standard },
  ...source
}: RankPostProps): ReactElement {
  const scheme = useScheme();
  const colors = usePalette();
  return (
    <AchievementPost
      {...source}
      achievementText={appendStandard(
        `reached ${getTierName(tier)} in ${getLiftName(lift)}`,
        standard,
      )}
      getExerciseId={() => getRankedExerciseId(lift)}
      color={getTierColor(tier, scheme)}
      backgroundColor={colors.card}
      icon={<RankEmblem tier={tier} size={sizes.icon} />}
    />
  );
}
