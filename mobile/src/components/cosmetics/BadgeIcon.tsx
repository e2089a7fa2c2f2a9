import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useScheme } from '../../theme';
import { badgeColors } from '../../theme/cosmeticColors';
import { BADGE_ARTWORK, type BadgeId } from './badgeArtwork';

const OUTLINE_WIDTH = 2;

interface BadgeIconProps {
  badgeId: BadgeId;
  size: number;
}

/** Decorative: the enclosing view carries the label. */
export const BadgeIcon = memo(function BadgeIcon({ badgeId, size }: BadgeIconProps): ReactElement {
  // The pale parts of the artwork need an outline on a light surface.
  const hasOutline = useScheme() === 'light';
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-1 -1 26 26">
      {hasOutline &&
        BADGE_ARTWORK[badgeId].map(({ path, strokeWidth = 0 }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={badgeColors.ink}
            strokeWidth={strokeWidth + OUTLINE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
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
