import type { PublicUser } from '@rackmates/core/models/users';
import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../stores/account/authStore';
import { useCrewMates } from '../../stores/crews/crewsStore';
import { defineStyles, layoutStyles, radii, sizes, spacing } from '../../theme';
import { ActionSheet, Icon, Row, Text, Touchable } from '../ui';
import { Avatar } from '../users/Avatar';

interface MateSelectorProps {
  mate: PublicUser;
  onSelect: (mateId: string) => void;
}

/** Heads the two columns of the comparison, and lets the user change the second. */
export function MateSelector({ mate, onSelect }: MateSelectorProps): ReactElement {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mates = useCrewMates();
  return (
    <Row gap="lg" justify="space-between">
      <Row gap="sm" style={styles.viewer}>
        <Avatar user={useCurrentUser()} />
        <Text variant="bodyBold">You</Text>
      </Row>
      <Touchable
        accessibilityHint="Choose another crew-mate"
        onPress={() => setIsSheetOpen(true)}
        style={[layoutStyles.shrink, styles.selector]}
      >
        <Icon name="expand-more" color="textSecondary" />
        <Text variant="bodyBold" numberOfLines={1} style={layoutStyles.shrink}>
          {mate.displayName}
        </Text>
        <Avatar user={mate} />
      </Touchable>
      {isSheetOpen && (
        <ActionSheet
          title="Compare with"
          onClose={() => setIsSheetOpen(false)}
          actions={mates.map((option) => ({
            title: option.displayName,
            leading: <Avatar user={option} />,
            isSelected: option.id === mate.id,
            onPress: () => onSelect(option.id),
          }))}
        />
      )}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  viewer: { paddingLeft: spacing.xs },
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
}));
