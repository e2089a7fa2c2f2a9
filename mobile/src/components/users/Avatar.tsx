import type { PublicUser } from '@rackmates/core/models/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMemberColor } from '../../hooks/crews/useMemberColor';
import { usePictureId } from '../../hooks/crews/usePictureId';
import { defineStyles, radii } from '../../theme';
import { AvatarFrame, type AvatarSize } from './AvatarFrame';

interface AvatarProps {
  /** `null` for a deleted user. */
  user: Pick<PublicUser, 'id' | 'displayName'> | null;
  size?: AvatarSize;
  isLive?: boolean;
}

/** Decorative: show the name beside it. */
export function Avatar({ user, size, isLive }: AvatarProps): ReactElement {
  const styles = useStyles();
  const userId = user?.id ?? null;
  return (
    <AvatarFrame
      name={user?.displayName ?? ''}
      pictureId={usePictureId(userId)}
      backgroundColor={useMemberColor(userId)}
      shape="circle"
      size={size}
    >
      {isLive && <View style={styles.liveRing} />}
    </AvatarFrame>
  );
}

const useStyles = defineStyles((colors) => ({
  liveRing: {
    position: 'absolute',
    top: -4,
    right: -4,
    bottom: -4,
    left: -4,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.success,
  },
}));
