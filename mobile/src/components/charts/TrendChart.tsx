import type { TrendPoint } from '@rackmates/core/models/profiles';
import { MAX_EPLEY_REPS, type RecordType } from '@rackmates/core/rules/recordValues';
import { getDisplayWeight } from '@rackmates/core/rules/units';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useViewWidth } from '../../hooks/ui/useViewWidth';
import { getNow } from '../../services/appServices';
import { useUnit } from '../../stores/account/authStore';
import { layoutStyles, sizes } from '../../theme';
import { formatCount, formatShortDate } from '../../utils/format';
import { Column, Icon, LoadingState, Row, Text } from '../ui';
import {
  CHART_HEIGHT,
  computeTrendLayout,
  findFocusedPoint,
  type TrendSeries,
} from './trendLayout';
import { DASH_PATTERN, LINE_WIDTH, TrendPlot } from './TrendPlot';

interface TrendChartProps {
  /** What the values measure; weights are in kg. */
  type: RecordType;
  series: readonly TrendSeries[];
  isLoading: boolean;
  /** `false` inside a pressable card. */
  isInteractive?: boolean;
}

function SeriesLegend({
  label,
  color,
  isDashed,
  text,
}: TrendSeries & { text: string }): ReactElement {
  return (
    <Column fill>
      <Row gap="xs">
        <Svg width={sizes.iconMedium} height={4}>
          <Path
            d="M2 2H18"
            stroke={color}
            strokeWidth={LINE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={isDashed ? DASH_PATTERN : undefined}
          />
        </Svg>
        <Text variant="captionBold" numberOfLines={1} style={[layoutStyles.fill, { color }]}>
          {label}
        </Text>
      </Row>
      <Text variant="caption">{text}</Text>
    </Column>
  );
}

/** A line graph on a true time axis. Touching it reads out the nearest point of each series. */
export function TrendChart(props: TrendChartProps): ReactElement {
  const { type, isLoading, isInteractive = true } = props;
  const unit = useUnit();
  const { width, measuredViewProps } = useViewWidth();
  const [focusX, setFocusX] = useState<number | null>(null);

  const convertPoint = (point: TrendPoint): TrendPoint =>
    type === 'reps'
      ? point
      : { ...point, value: getDisplayWeight(point.value, unit, type === 'e1rm' ? 1 : undefined) };
  const series = props.series.map((line) => ({ ...line, points: line.points.map(convertPoint) }));
  const allPoints = series.flatMap(({ points }) => points);
  if (allPoints.length === 0) {
    return (
      <View {...measuredViewProps} style={[styles.chart, layoutStyles.centered]}>
        {isLoading ? (
          <LoadingState />
        ) : (
          <Column gap="xs" align="center">
            <Icon name="show-chart" color="textSecondary" />
            <Text variant="bodyBold">Nothing in this period</Text>
            {type === 'e1rm' && (
              <Text variant="caption" color="textSecondary" align="center">
                A set of up to {MAX_EPLEY_REPS} reps starts the graph.
              </Text>
            )}
          </Column>
        )}
      </View>
    );
  }

  const layout = computeTrendLayout(allPoints, width);
  const describePoint = (point: TrendPoint | undefined): string => {
    if (!point) return isLoading ? 'Loading' : `No sets of up to ${MAX_EPLEY_REPS} reps`;
    const valueText = type === 'reps' ? formatCount(point.value, 'rep') : `${point.value} ${unit}`;
    return `${valueText} · ${formatShortDate(point.startedAt, getNow())}`;
  };
  const describeSeries = ({ label, points }: TrendSeries): string =>
    points.length > 1
      ? `${label}: from ${describePoint(points[0])} to ${describePoint(points.at(-1))}`
      : `${label}: ${describePoint(points[0])}`;
  const moveFocus = (event: GestureResponderEvent): void => setFocusX(event.nativeEvent.locationX);
  return (
    <Column gap="md">
      <Row gap="md" align="flex-start">
        {series.map((line, index) => (
          <SeriesLegend
            key={index}
            {...line}
            text={describePoint(findFocusedPoint(line.points, layout, focusX))}
          />
        ))}
      </Row>
      <View
        accessible
        role="img"
        aria-label={`Graph. ${series.map(describeSeries).join('. ')}`}
        {...measuredViewProps}
        onStartShouldSetResponder={() => isInteractive}
        onResponderGrant={moveFocus}
        onResponderMove={moveFocus}
        style={styles.chart}
      >
        {width > 0 && <TrendPlot series={series} layout={layout} focusX={focusX} />}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
