import type { RecordPost as RecordPostContent } from '@rackmates/core/models/records';
import type { ReactElement } from 'react';
import { useUnit } from '../../stores/account/authStore';
import { sizes, usePalette } from '../../theme';
import { Icon } from '../ui';
import { AchievementPost, type AchievementPostSource } from './AchievementPost';
import { formatRecordSet } from './recordLabels';

interface RecordPostProps extends AchievementPostSource {
  post: RecordPostContent;
}

export function RecordPost({ post, ...source }: RecordPostProps): ReactElement {
  const colors = usePalette();
  const unit = useUnit();
  const setText = formatRecordSet(post, post.trackingType, unit);
  // The weight is in the viewer's unit, which may differ from the lifter's.
  const unitText = post.weightKg > 0 ? ` (${unit})` : '';
  return (
    <AchievementPost
      {...source}
      achievementText={`set a new ${post.exerciseName} record: ${setText}${unitText}`}
      getExerciseId={() => post.exerciseId}
      color={colors.accent}
      backgroundColor={colors.accentTint}
      icon={<Icon name="emoji-events" size={sizes.iconSmall} color="accent" />}
    />
  );
}
