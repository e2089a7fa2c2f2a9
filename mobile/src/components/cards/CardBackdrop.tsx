import type { BackdropId } from '@rackmates/core/models/cards';
import { memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../theme';
import { backdropColors } from '../../theme/cardColors';
import { CARD_ASPECT_RATIO } from '../../utils/cardGeometry';
import { BACKDROP_ARTWORK } from './backdropArtwork';

/** In the corner, so that the brightest area stays clear of the highlight's text. */
const UPPER_GLOW_CENTER = { cx: 470, cy: 60 };

interface CardBackdropProps {
  backdropId: BackdropId;
  width: number;
}

/** Two glows under a motif. */
export const CardBackdrop = memo(function CardBackdrop({
  backdropId,
  width,
}: CardBackdropProps): ReactElement {
  const colors = usePalette();
  const gradientId = useId().replace(/\W/g, '');
  const { base, upperGlow, lowerGlow } = backdropColors[backdropId];
  return (
    <Svg aria-hidden width={width} height={width / CARD_ASPECT_RATIO} viewBox="0 0 500 700">
      <Defs>
        {[upperGlow, lowerGlow].map((color, index) => (
          <RadialGradient key={color} id={`${gradientId}-${index}`}>
            <Stop offset={0} stopColor={color} stopOpacity={0.95} />
            <Stop offset={0.5} stopColor={color} stopOpacity={0.42} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Rect width={500} height={700} fill={base} />
      <Circle cx={0} cy={330} r={400} opacity={0.6} fill={`url(#${gradientId}-1)`} />
      <Circle {...UPPER_GLOW_CENTER} r={420} fill={`url(#${gradientId}-0)`} />
      {BACKDROP_ARTWORK[backdropId].layers.map(({ path, strokeWidth, opacity }, index) => (
        <Path
          key={index}
          d={path}
          opacity={opacity}
          fill={strokeWidth ? 'none' : colors.paper}
          stroke={strokeWidth ? colors.paper : 'none'}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
