import type { PublicUser } from '@rackmates/core/models/users';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { goBack } from '../../navigation/routes/navigation';
import { layoutStyles, sizes, spacing } from '../../theme';
import { UserBadge } from '../cosmetics/UserBadge';
import { Column, IconButton, Row, Text } from '../ui';
import { Avatar } from '../users/Avatar';

const MAX_TITLE_NAME_LENGTH = 10;

interface ProfileIdentityProps {
  user: PublicUser;
  subtitle: string;
  hasBackButton?: boolean;
  /** Trailing actions. */
  children: ReactNode;
}

/** The header of a profile. */
export function ProfileIdentity(props: ProfileIdentityProps): ReactElement {
  const { user, subtitle, hasBackButton, children } = props;
  return (
    <Row style={[styles.header, !hasBackButton && styles.withoutBackButton]}>
      {hasBackButton && <IconButton icon="arrow-back" label="Back" onPress={goBack} />}
      <Avatar user={user} size="large" />
      <Column fill style={styles.identity}>
        <Row gap="xs">
          <Text
            role="heading"
            variant={user.displayName.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}
            numberOfLines={1}
            style={layoutStyles.shrink}
          >
            {user.displayName}
          </Text>
          <UserBadge user={user} size={sizes.icon} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  withoutBackButton: { paddingLeft: spacing.lg },
  identity: { marginLeft: spacing.md },
});
