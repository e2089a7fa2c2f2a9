import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { badgeColors } from '../../theme/cosmeticColors';
import { BADGE_ARTWORK, type BadgeId } from './badgeArtwork';

interface BadgeIconProps {
  badgeId: BadgeId;
  size: number;
}

/** Decorative: the enclosing view carries the label. */
export const BadgeIcon = memo(function BadgeIcon({ badgeId, size }: BadgeIconProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      {BADGE_ARTWORK[badgeId].map(({ color, path, strokeWidth }) => (
        <Path
          key={path}
          d={path}
          fill={strokeWidth ? 'none' : badgeColors[color]}
          stroke={strokeWidth ? badgeColors[color] : 'none'}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
