import type { ReactElement } from 'react';
import { useMemberColor } from '../../hooks/useMemberColor';
import { useCurrentUserId } from '../../stores/authStore';
import { usePublicUser } from '../../stores/crewsStore';
import { layoutStyles, sizes } from '../../theme';
import { Avatar, Column, Icon, ProgressBar, Row, Text } from '../ui';

interface MemberProgressRowProps {
  /** `null` for a deleted user. */
  userId: string | null;
  workoutCount: number;
  weeklyGoal: number;
  note?: string;
}

export function MemberProgressRow({
  userId,
  workoutCount,
  weeklyGoal,
  note,
}: MemberProgressRowProps): ReactElement {
  const color = useMemberColor(userId);
  const user = usePublicUser(userId) ?? null;
  const displayName = user?.displayName ?? (userId ? 'Former member' : 'Deleted user');
  const name = userId === useCurrentUserId() ? 'You' : displayName;
  const isMet = workoutCount >= weeklyGoal;
  return (
    <Row gap="md">
      <Avatar user={user} />
      <Column fill gap="xs">
        <Row gap="xs">
          <Text variant="bodyBold" numberOfLines={1} style={layoutStyles.fill}>
            {name}
          </Text>
          {isMet && <Icon name="check" size={sizes.iconSmall} color="success" />}
          <Text variant="bodyBold" color={isMet ? 'success' : 'text'}>
            {workoutCount}/{weeklyGoal}
          </Text>
        </Row>
        <ProgressBar
          label={`${name}, ${workoutCount} of ${weeklyGoal}`}
          progress={workoutCount / weeklyGoal}
          color={color}
        />
        {note && (
          <Text variant="small" color="textSecondary">
            {note}
          </Text>
        )}
      </Column>
    </Row>
  );
}
