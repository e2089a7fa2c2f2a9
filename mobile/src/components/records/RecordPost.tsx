import type { RecordPost as RecordPostContent } from '@rackmates/core/models/records';
import type { ReactElement } from 'react';
import { useUnit } from '../../stores/authStore';
import { colors, sizes } from '../../theme';
import { Icon } from '../ui';
import { AchievementPost, type AchievementPostSource } from './AchievementPost';
import { formatRecordSet } from './recordLabels';

interface RecordPostProps extends AchievementPostSource {
  post: RecordPostContent;
}

export function RecordPost({ post, ...source }: RecordPostProps): ReactElement {
  const setText = formatRecordSet(post, post.trackingType, useUnit());
  return (
    <AchievementPost
      {...source}
      predicate={`set a new ${post.exerciseName} record: ${setText}`}
      getExerciseId={() => post.exerciseId}
      color={colors.accent}
      backgroundColor={colors.accentTint}
      icon={<Icon name="emoji-events" size={sizes.iconSmall} color="accent" />}
    />
  );
}
