import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { unblockUser } from '../actions/safety/blocking';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  ListSection,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../components/ui';
import { Avatar } from '../components/users/Avatar';
import { blockedUsersQuery } from '../stores/safety/blockedUsersStore';
import { openUserReport } from '../stores/safety/userReportStore';
import { useWorkingSet } from '../stores/sync/workingSetQuery';

/** In a narrower window an avatar would leave no room for the name. */
const MIN_AVATAR_WINDOW_WIDTH = 360;

export function BlockedUsersScreen(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasAvatars = width / fontScale >= MIN_AVATAR_WINDOW_WIDTH;
  const blockedUsers = useWorkingSet(blockedUsersQuery, (state) => state.blockedUsers);
  return (
    <Screen header={<ScreenHeader title="Blocked people" />}>
      {blockedUsers.length === 0 ? (
        <EmptyState
          icon="block"
          title="Nobody is blocked"
          message="To block someone, open their profile or press and hold one of their messages."
        />
      ) : (
        <>
          <Text color="textSecondary">
            Their posts are hidden from you, and neither of you can message or challenge the other.
            Tap the flag to report someone.
          </Text>
          <ListSection>
            {blockedUsers.map((user) => (
              <ListRow
                key={user.id}
                title={user.displayName}
                leading={hasAvatars && <Avatar user={user} />}
                trailing={
                  <Row gap="xs">
                    <IconButton
                      icon="flag"
                      label={`Report ${user.displayName}`}
                      color="textSecondary"
                      onPress={() => openUserReport({ userId: user.id })}
                    />
                    <Button
                      label="Unblock"
                      aria-label={`Unblock ${user.displayName}`}
                      variant="tonal"
                      size="pill"
                      onPress={() => unblockUser(user)}
                    />
                  </Row>
                }
              />
            ))}
          </ListSection>
        </>
      )}
    </Screen>
  );
}
