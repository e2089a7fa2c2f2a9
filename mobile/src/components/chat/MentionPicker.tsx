import type { PublicUser } from '@rackmates/core/models/users';
import { getDirectPeerId } from '@rackmates/core/rules/threadIds';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useCrew, useCrewMates } from '../../stores/crews/crewsStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { defineStyles, layoutStyles, radii, sizes, spacing } from '../../theme';
import { Text, Touchable } from '../ui';
import { Avatar } from '../users/Avatar';

const MAX_VISIBLE_ROWS = 3.5;

interface MentionPickerProps {
  threadId: string;
  /** What the user typed after "@". */
  text: string;
  onSelect: (user: PublicUser) => void;
}

const normalizeName = (name: string): string =>
  ` ${name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()}`;

/** The thread's other members in whose name a word starts with `text`. */
export function MentionPicker({
  threadId,
  text,
  onSelect,
}: MentionPickerProps): ReactElement | null {
  const styles = useStyles();
  const viewerId = useCurrentUserId();
  const blockedUserIds = useBlockedUserIds();
  const crewMates = useCrewMates();
  const members: PublicUser[] =
    useCrew(threadId)?.members ??
    crewMates.filter(({ id }) => id === getDirectPeerId(threadId, viewerId));
  const matches = members.filter(
    ({ id, displayName }) =>
      id !== viewerId &&
      !blockedUserIds.has(id) &&
      normalizeName(displayName).includes(normalizeName(text)),
  );
  if (matches.length === 0) return null;
  return (
    <ScrollView
      role="group"
      aria-label="Mention"
      keyboardShouldPersistTaps="always"
      style={styles.picker}
    >
      {matches.map((user) => (
        <Touchable
          key={user.id}

          onPress={() => onSelect(user)}
          style={styles.row}
        >
          <Avatar user={user} />
          <Text variant="bodyBold" numberOfLines={1} style={layoutStyles.fill}>
            {user.displayName}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = defineStyles((colors) => ({
  picker: {
    maxHeight: MAX_VISIBLE_ROWS * sizes.button,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
  },
}));
