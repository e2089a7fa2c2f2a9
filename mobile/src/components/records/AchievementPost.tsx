import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsSelfOrCrewMate } from '../../hooks/crews/useIsSelfOrCrewMate';
import { openScreen } from '../../navigation/routes/navigation';
import { useCurrentUserId } from '../../stores/account/authStore';
import { usePublicUser } from '../../stores/crews/crewsStore';
import { layoutStyles, radii, sizes, spacing } from '../../theme';
import { FORMER_MEMBER_NAME } from '../../utils/userNames';
import { Row, Text, Touchable } from '../ui';

export interface AchievementPostSource {
  senderId: string | null;
  onLongPress?: () => void;
}

interface AchievementPostProps extends AchievementPostSource {
  /** The rest of a sentence that starts with the sender's name. */
  achievementText: string;
  /** Called only for the viewer's own post. */
  getExerciseId: () => string;
  color: string;
  backgroundColor: string;
  icon: ReactNode;
}

/** The chat pill of a PR or a rank-up. It opens the sender's profile, or the viewer's own exercise. */
export function AchievementPost(props: AchievementPostProps): ReactElement {
  const { senderId, onLongPress, achievementText, getExerciseId, color, backgroundColor, icon } =
    props;
  const sender = usePublicUser(senderId);
  const isOwn = useCurrentUserId() === senderId;
  const isProfileReadable = useIsSelfOrCrewMate(senderId);
  const openDetail = (): void => {
    if (isOwn) openScreen('ExerciseDetail', { exerciseId: getExerciseId() });
    else if (senderId) openScreen('MemberProfile', { userId: senderId });
  };
  return (
    <Touchable
      onPress={isProfileReadable ? openDetail : onLongPress}
      onLongPress={onLongPress}
      style={styles.target}
    >
      <Row gap="sm" style={[styles.pill, { backgroundColor }]}>
        {icon}
        <Text variant="captionBold" style={[layoutStyles.shrink, { color }]}>
          {sender?.displayName ?? FORMER_MEMBER_NAME} {achievementText}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
  },
  pill: {
    minHeight: sizes.avatar,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
});
