import { useId, type ReactElement } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../theme';

/** The light behind an unopened drop. It fills its parent. */
export function RadialGlow(): ReactElement {
  const colors = usePalette();
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%">
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="38%" r="52%">
          <Stop offset="0" stopColor={colors.reward} stopOpacity={0.5} />
          <Stop offset="0.55" stopColor={colors.reward} stopOpacity={0.16} />
          <Stop offset="1" stopColor={colors.reward} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
