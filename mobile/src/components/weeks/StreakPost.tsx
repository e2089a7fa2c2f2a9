import type { StreakPost as StreakPostContent } from '@rackmates/core/models/weeks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import { sizes } from '../../theme';
import { describeStreakPost } from '../../utils/weekText';
import { Pill, Touchable } from '../ui';
import { WeekRecapCard } from './WeekRecapCard';

const PILL_PROPS_BY_OUTCOME = {
  met: { icon: 'local-fire-department', tone: 'accent' },
  missed: { icon: 'restart-alt' },
  restored: { icon: 'history', tone: 'success' },
} as const;

interface StreakPostProps {
  post: StreakPostContent;
  /** The crew's id. */
  refId: string;
  onLongPress?: () => void;
}

export function StreakPost({ post, refId, onLongPress }: StreakPostProps): ReactElement {
  return (
    <Touchable
      accessibilityHint="Opens the crew's past weeks"
      onPress={() => openScreen('CrewWeeks', { crewId: refId })}
      onLongPress={onLongPress}
      style={!post.recap && styles.pill}
    >
      {post.recap ? (
        <WeekRecapCard post={post} recap={post.recap} />
      ) : (
        <Pill {...PILL_PROPS_BY_OUTCOME[post.outcome]} label={describeStreakPost(post, getNow())} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
});
