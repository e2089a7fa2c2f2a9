import { findCosmeticItem } from '@rackmates/core/catalog/cosmetics';
import type { PublicUser } from '@rackmates/core/models/users';
import type { ReactElement } from 'react';
import { sizes } from '../../theme';
import { Row, Text } from '../ui';
import { BadgeIcon } from './BadgeIcon';

interface UserBadgeProps {
  user: Pick<PublicUser, 'equipped' | 'badgeTier'>;
  size?: number;
}

/** The user's equipped badge, with its tier once they have one. */
export function UserBadge({ user, size = sizes.iconMedium }: UserBadgeProps): ReactElement | null {
  const badge = findCosmeticItem(user.equipped.badge ?? '', 'badge');
  if (!badge) return null;
  const hasTier = user.badgeTier > 0;
  return (
    <Row
      accessible
      role="img"
      aria-label={`${badge.name} badge${hasTier ? `, tier ${user.badgeTier}` : ''}`}
    >
      <BadgeIcon badgeId={badge.id} size={size} />
      {hasTier && <Text variant="smallBold">+{user.badgeTier}</Text>}
    </Row>
  );
}
