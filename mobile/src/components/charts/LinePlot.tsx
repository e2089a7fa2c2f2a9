import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { spacing, usePalette } from '../../theme';
import {
  CHART_HEIGHT,
  ChartLabel,
  LABEL_HEIGHT,
  PLOT_INSETS,
  ValueAxis,
  type ValueAxisFormat,
} from './ChartAxes';
import { findFocusedPoint, type ChartPoint, type LineLayout, type LineSeries } from './lineLayout';

export const SERIES_STROKES = {
  solid: { strokeWidth: 2.5 },
  dashed: { strokeWidth: 2.5, strokeDasharray: '5 6' },
  dots: { strokeWidth: 5 },
};
const MAX_MARKED_POINT_COUNT = 16;

interface LinePlotProps extends ValueAxisFormat {
  series: readonly LineSeries[];
  layout: LineLayout;
  /** The position of the user's finger; `null` highlights the latest points. */
  focusX: number | null;
}

function SeriesShape(
  props: LineSeries & { layout: LineLayout; focusedPoint: ChartPoint },
): ReactElement {
  const colors = usePalette();
  const { points, color, variant = 'solid', layout, focusedPoint } = props;
  const { getX, getY } = layout;
  const markedPoints = points.length <= MAX_MARKED_POINT_COUNT ? points : [focusedPoint];
  const isOnLine = ({ label }: ChartPoint): boolean => variant !== 'dots' && !label;
  const formatPosition = ({ time, value }: ChartPoint): string => `${getX(time)} ${getY(value)}`;
  const linePositions = points.filter(isOnLine).map(formatPosition);
  const dotPositions = points.filter((point) => !isOnLine(point)).map(formatPosition);
  return (
    <G stroke={color} strokeLinecap="round" strokeLinejoin="round">
      {linePositions.length > 0 && (
        <Path d={`M${linePositions.join('L')}`} fill="none" {...SERIES_STROKES[variant]} />
      )}
      {dotPositions.length > 0 && (
        <Path d={`M${dotPositions.join('h.01M')}h.01`} fill="none" {...SERIES_STROKES.dots} />
      )}
      {markedPoints.map((point, index) => (
        <Circle
          key={index}
          cx={getX(point.time)}
          cy={getY(point.value)}
          r={point === focusedPoint ? 5 : 2.5}
          strokeWidth={2}
          fill={variant === 'solid' && isOnLine(point) ? color : colors.card}
        />
      ))}
    </G>
  );
}

/** The grid, axes and lines. The enclosing chart carries the text for screen readers. */
export function LinePlot({ series, layout, focusX, ...axisFormat }: LinePlotProps): ReactElement {
  const colors = usePalette();
  const { width, valueTicks, timeTicks, getX, getY } = layout;
  const gridPath = valueTicks.map((tick) => `M${PLOT_INSETS.left} ${getY(tick)}H${width}`).join('');
  const drawnSeries = series.flatMap((line) => {
    const focusedPoint = findFocusedPoint(line.points, layout, focusX);
    return focusedPoint ? { ...line, focusedPoint } : [];
  });
  return (
    <View aria-hidden style={styles.plot}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={gridPath} stroke={colors.raised} />
        {drawnSeries.map((line, index) => (
          <SeriesShape key={index} {...line} layout={layout} />
        ))}
      </Svg>
      <ValueAxis scale={layout} {...axisFormat} />
      {timeTicks.map(({ time, label }) => (
        <ChartLabel key={time} text={label} centerX={getX(time)} />
      ))}
      {drawnSeries.map(({ focusedPoint: { time, value, label } }, index) =>
        label ? (
          <ChartLabel
            key={index}
            text={label}
            centerX={Math.min(getX(time), width - spacing.xl)}
            top={getY(value) - LABEL_HEIGHT - spacing.sm}
          />
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ plot: { pointerEvents: 'none' } });
