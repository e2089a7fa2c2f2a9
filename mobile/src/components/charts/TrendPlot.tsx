import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { textVariants, usePalette } from '../../theme';
import { Text } from '../ui';
import {
  CHART_HEIGHT,
  findFocusedPoint,
  PLOT_INSETS,
  type TrendLayout,
  type TrendSeries,
} from './trendLayout';

export const DASH_PATTERN = '5 6';
export const LINE_WIDTH = 2.5;
const MAX_DOTTED_POINT_COUNT = 16;
const TIME_LABEL_WIDTH = 56;
const LABEL_HEIGHT = textVariants.small.lineHeight ?? 0;

interface TrendPlotProps {
  series: readonly TrendSeries[];
  layout: TrendLayout;
  /** The position of the user's finger; `null` highlights the latest points. */
  focusX: number | null;
}

function SeriesLine(props: TrendSeries & Omit<TrendPlotProps, 'series'>): ReactElement | null {
  const colors = usePalette();
  const { points, color, isDashed, layout, focusX } = props;
  const { getX, getY } = layout;
  const focusedPoint = findFocusedPoint(points, layout, focusX);
  if (!focusedPoint) return null;
  const dottedPoints = points.length <= MAX_DOTTED_POINT_COUNT ? points : [focusedPoint];
  const positions = points.map(({ startedAt, value }) => `${getX(startedAt)} ${getY(value)}`);
  return (
    <G stroke={color} strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={`M${positions.join('L')}`}
        fill="none"
        strokeWidth={LINE_WIDTH}
        strokeDasharray={isDashed ? DASH_PATTERN : undefined}
      />
      {dottedPoints.map((point) => (
        <Circle
          key={point.workoutId}
          cx={getX(point.startedAt)}
          cy={getY(point.value)}
          r={point === focusedPoint ? 5 : 2.5}
          strokeWidth={2}
          fill={isDashed ? colors.card : color}
        />
      ))}
    </G>
  );
}

/** The grid, axes and lines. The enclosing chart carries the text for screen readers. */
export function TrendPlot({ series, layout, focusX }: TrendPlotProps): ReactElement {
  const colors = usePalette();
  const { width, valueTicks, timeTicks, getX, getY } = layout;
  const gridPath = valueTicks.map((tick) => `M${PLOT_INSETS.left} ${getY(tick)}H${width}`).join('');
  return (
    <View aria-hidden style={styles.plot}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={gridPath} stroke={colors.raised} />
        {series.map((line, index) => (
          <SeriesLine key={index} {...line} layout={layout} focusX={focusX} />
        ))}
      </Svg>
      {valueTicks.map((tick) => (
        <Text
          key={tick}
          variant="small"
          color="textSecondary"
          allowFontScaling={false}
          style={[styles.valueLabel, { top: getY(tick) - LABEL_HEIGHT / 2 }]}
        >
          {tick}
        </Text>
      ))}
      {timeTicks.map(({ time, label }) => (
        <Text
          key={time}
          variant="small"
          color="textSecondary"
          align="center"
          allowFontScaling={false}
          style={[styles.timeLabel, { left: getX(time) - TIME_LABEL_WIDTH / 2 }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches must land on the parent, because locationX is relative to the touched view.
  plot: { pointerEvents: 'none' },
  valueLabel: { position: 'absolute', left: 0 },
  timeLabel: { position: 'absolute', bottom: 0, width: TIME_LABEL_WIDTH },
});
