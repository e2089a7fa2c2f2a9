import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme';

const WIDTH = 56;
const HEIGHT = 24;
const INSET = 2;

/** The shape of a trend. The row around it carries the values. */
export function Sparkline({ values }: { values: readonly number[] }): ReactElement | null {
  const colors = usePalette();
  if (values.length < 2) return null;
  const maxValue = Math.max(...values);
  const valueSpan = maxValue - Math.min(...values);
  const positions = values.map((value, index) => [
    INSET + ((WIDTH - 2 * INSET) * index) / (values.length - 1),
    INSET + (HEIGHT - 2 * INSET) * (valueSpan > 0 ? (maxValue - value) / valueSpan : 0.5),
  ]);
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Path
        d={`M${positions.join('L')}`}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
