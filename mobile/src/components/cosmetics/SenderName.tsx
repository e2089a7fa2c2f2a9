import type { PublicUser } from '@rackmates/core/models/users';
import { DEFAULT_EQUIPPED } from '@rackmates/core/catalog/cosmetics';
import type { ReactElement } from 'react';
import { layoutStyles, useScheme } from '../../theme';
import { getChatColor } from '../../theme/cosmeticColors';
import { FORMER_MEMBER_NAME } from '../../utils/userNames';
import { Row, Text } from '../ui';
import { UserBadge } from './UserBadge';

/** The first line of a crew-mate's bubble: their name in their chat colour, and their badge. */
export function SenderName({ sender }: { sender: PublicUser | undefined }): ReactElement {
  const scheme = useScheme();
  const { displayName = FORMER_MEMBER_NAME, equipped = DEFAULT_EQUIPPED } = sender ?? {};
  return (
    <Row gap="xs" style={layoutStyles.shrink}>
      <Text
        variant="captionBold"
        numberOfLines={1}
        style={[layoutStyles.shrink, { color: getChatColor(equipped.color, scheme).accent }]}
      >
        {displayName}
      </Text>
      {sender && <UserBadge user={sender} />}
    </Row>
  );
}
