import type { PublicUser } from '@rackmates/core/models/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/routes/navigation';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { spacing } from '../../theme';
import { BlockedUserNotice } from '../safety/BlockedUserNotice';
import { Button, Row } from '../ui';

export function MemberActions({ user }: { user: PublicUser }): ReactElement {
  const { id: userId } = user;
  if (useBlockedUserIds().has(userId)) {
    return (
      <View style={styles.container}>
        <BlockedUserNotice user={user} />
      </View>
    );
  }
  return (
    <Row gap="sm" wrap style={styles.container}>
      <Button
        label="Message"
        size="medium"
        onPress={() => openScreen('DirectChat', { userId })}
        style={styles.button}
      />
      <Button
        label="Compare"
        variant="secondary"
        size="medium"
        onPress={() => openScreen('Compare', { userId })}
        style={styles.button}
      />
      <Button
        label="Challenge"
        variant="secondary"
        size="medium"
        onPress={() => openScreen('CreateChallenge', { opponentId: userId })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
