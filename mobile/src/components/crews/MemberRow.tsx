import type { CrewMember } from '@rackmates/core/models/crews';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/routes/navigation';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { layoutStyles, sizes, spacing } from '../../theme';
import { UserBadge } from '../cosmetics/UserBadge';
import { Column, IconButton, Row, Text, Touchable } from '../ui';
import { Avatar } from '../users/Avatar';

interface MemberRowProps {
  member: CrewMember;
  isLive: boolean;
  onOpenOptions: (member: CrewMember) => void;
}

export const MemberRow = memo(function MemberRow({
  member,
  isLive,
  onOpenOptions,
}: MemberRowProps): ReactElement {
  const { id: userId, displayName, role } = member;
  const isViewer = useCurrentUserId() === userId;
  const isBlocked = useBlockedUserIds().has(userId);
  const details = [
    isViewer && 'You',
    role === 'owner' && 'Owner',
    isBlocked && 'Blocked',
    isLive && 'Lifting now',
  ].filter(Boolean);
  return (
    <Row style={styles.row}>
      <Touchable
        accessibilityHint="Opens the profile"
        onPress={() => (isViewer ? openScreen('Profile') : openScreen('MemberProfile', { userId }))}
        style={[layoutStyles.fill, styles.profile]}
      >
        <Avatar user={member} isLive={isLive} />
        <Column fill>
          <Row gap="xs">
            <Text variant="bodyBold" numberOfLines={1} style={layoutStyles.shrink}>
              {displayName}
            </Text>
            <UserBadge user={member} />
          </Row>
          {details.length > 0 && (
            <Text variant="caption" color={isLive ? 'success' : 'textSecondary'}>
              {details.join(' · ')}
            </Text>
          )}
        </Column>
      </Touchable>
      {!isViewer && (
        <>
          <IconButton
            icon="chat-bubble-outline"
            label={`Message ${displayName}`}
            color="textSecondary"
            onPress={() => openScreen('DirectChat', { userId })}
          />
          <IconButton
            icon="more-vert"
            label={`Options for ${displayName}`}
            color="textSecondary"
            onPress={() => onOpenOptions(member)}
          />
        </>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { marginRight: -spacing.md },
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
});
