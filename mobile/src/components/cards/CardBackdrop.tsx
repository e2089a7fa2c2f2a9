import { memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, RadialGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../theme';
import { getCardBackdrop } from '../../theme/cardColors';
import { CARD_ASPECT_RATIO } from '../../utils/cardGeometry';

/** In the corner, so that the brightest area stays clear of the highlight's text. */
const PLATE_CENTER = { cx: 470, cy: 60 };

interface CardBackdropProps {
  cardId: string;
  width: number;
}

/** Two glows and the outline of a weight plate. */
export const CardBackdrop = memo(function CardBackdrop({
  cardId,
  width,
}: CardBackdropProps): ReactElement {
  const colors = usePalette();
  const gradientId = useId().replace(/\W/g, '');
  const { base, upperGlow, lowerGlow } = getCardBackdrop(cardId);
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
      <Circle {...PLATE_CENTER} r={420} fill={`url(#${gradientId}-0)`} />
      <G fill="none" stroke={colors.text} strokeOpacity={0.13}>
        <Circle {...PLATE_CENTER} r={190} strokeWidth={30} />
        <Circle {...PLATE_CENTER} r={146} strokeWidth={3} />
        <Circle
          {...PLATE_CENTER}
          r={104}
          strokeWidth={16}
          strokeDasharray="140 78"
          strokeLinecap="round"
        />
        <Circle {...PLATE_CENTER} r={40} strokeWidth={30} />
      </G>
    </Svg>
  );
});
