import type { ReactElement } from 'react';
import { useCurrentUserId } from '../../stores/account/authStore';
import { usePublicUser } from '../../stores/crews/crewsStore';
import { sizes } from '../../theme';
import { DELETED_USER_NAME, FORMER_MEMBER_NAME } from '../../utils/userNames';
import { MemberScoreBar } from '../crews/MemberScoreBar';
import { Icon, ListRow, Row, Text } from '../ui';
import { Avatar } from '../users/Avatar';

interface MemberProgressRowProps {
  /** `null` for a deleted user. */
  userId: string | null;
  /** `null` for a member who was away in a closed week. */
  workoutCount: number | null;
  weeklyGoal: number;
  note?: string;
}

export function MemberProgressRow({
  userId,
  workoutCount,
  weeklyGoal,
  note,
}: MemberProgressRowProps): ReactElement {
  const user = usePublicUser(userId) ?? null;
  const displayName = user?.displayName ?? (userId ? FORMER_MEMBER_NAME : DELETED_USER_NAME);
  const name = userId === useCurrentUserId() ? 'You' : displayName;
  if (workoutCount === null)
    return <ListRow leading={<Avatar user={user} />} title={name} value="Away" />;
  const isMet = workoutCount >= weeklyGoal;
  return (
    <Row gap="md">
      <MemberScoreBar
        user={user}
        name={name}
        progress={workoutCount / weeklyGoal}
        progressLabel={`${name}, ${workoutCount} of ${weeklyGoal}`}
        caption={note}
      >
        {isMet && <Icon name="check" size={sizes.iconSmall} color="success" />}
        <Text variant="bodyBold" color={isMet ? 'success' : 'text'}>
          {workoutCount}/{weeklyGoal}
        </Text>
      </MemberScoreBar>
    </Row>
  );
}
