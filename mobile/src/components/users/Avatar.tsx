import type { PublicUser } from '@rackmates/core/models/users';
import { findInitial } from '@rackmates/core/rules/visibleText';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMemberColor } from '../../hooks/crews/useMemberColor';
import { defineStyles, layoutStyles, radii, sizes } from '../../theme';
import { Text } from '../ui/Text';

const SIZES = {
  small: { diameter: sizes.avatarSmall, textVariant: 'captionBold' },
  medium: { diameter: sizes.avatar, textVariant: 'bodyBold' },
  large: { diameter: sizes.avatarLarge, textVariant: 'heading' },
} as const;

interface AvatarProps {
  /** `null` for a deleted user. */
  user: Pick<PublicUser, 'id' | 'displayName'> | null;
  size?: keyof typeof SIZES;
  isLive?: boolean;
}

/** Decorative: show the name beside it. */
export function Avatar({ user, size = 'medium', isLive }: AvatarProps): ReactElement {
  const styles = useStyles();
  const { diameter, textVariant } = SIZES[size];
  const backgroundColor = useMemberColor(user?.id ?? null);
  const initial = findInitial(user?.displayName ?? '') ?? '?';
  return (
    <View
      aria-hidden
      style={[
        layoutStyles.centered,
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor },
      ]}
    >
      {isLive && <View style={styles.liveRing} />}
      <Text variant={textVariant} color="onAccent" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  avatar: { borderRadius: radii.pill },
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
