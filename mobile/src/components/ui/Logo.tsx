import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { usePalette } from '../../theme';

/** Two lifters, drawn as the uprights of a rack, sharing one bar. `assets/logo.svg` has the same shapes. */
export function Logo({ size }: { size: number }): ReactElement {
  const colors = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Circle cx={35} cy={21} r={9} fill={colors.brand} />
      <Circle cx={61} cy={21} r={9} fill={colors.brandEnd} />
      <Rect x={27} y={34} width={16} height={50} rx={8} fill={colors.brand} />
      <Rect x={53} y={34} width={16} height={50} rx={8} fill={colors.brandEnd} />
      <Rect x={2} y={47} width={92} height={6} rx={3} fill={colors.text} />
      <Rect x={10} y={34} width={10} height={32} rx={4} fill={colors.text} />
      <Rect x={76} y={34} width={10} height={32} rx={4} fill={colors.text} />
    </Svg>
  );
}
