import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../stores/account/authStore';
import { defineStyles, spacing } from '../../theme';
import { formatWeight } from '../../utils/format';
import { RankStandardRow } from '../records/RankStandardRow';
import { Column, ListRow, ListSection, Row, Text } from '../ui';
import { Avatar } from '../users/Avatar';
import { PictureRow } from '../users/PictureRow';
import { BodyweightSheet, DisplayNameSheet } from './ProfileSheets';

export function ProfileSection(): ReactElement {
  const styles = useStyles();
  const user = useCurrentUser();
  const [editedField, setEditedField] = useState<'displayName' | 'bodyweight' | null>(null);
  const closeSheet = (): void => setEditedField(null);
  return (
    <ListSection>
      <Row gap="md" style={styles.identity}>
        <Avatar user={user} size="large" />
        <Column fill>
          <Text variant="heading">{user.displayName}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {user.email}
          </Text>
        </Column>
      </Row>
      <PictureRow title="Profile picture" hasPicture={Boolean(user.pictureId)} ownerId={user.id} />
      <ListRow
        icon="badge"
        title="Name"
        value={user.displayName}
        onPress={() => setEditedField('displayName')}
      />
      <ListRow
        icon="monitor-weight"
        title="Bodyweight"
        value={user.bodyweightKg === null ? 'Not set' : formatWeight(user.bodyweightKg, user.unit)}
        onPress={() => setEditedField('bodyweight')}
      />
      <RankStandardRow />
      {editedField === 'displayName' && <DisplayNameSheet onClose={closeSheet} />}
      {editedField === 'bodyweight' && <BodyweightSheet onClose={closeSheet} />}
    </ListSection>
  );
}

const useStyles = defineStyles((colors) => ({
  identity: { paddingVertical: spacing.md, borderBottomWidth: 1, borderColor: colors.raised },
}));
