import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useViewWidth } from '../../hooks/ui/useViewWidth';
import { getNow } from '../../services/appServices';
import { layoutStyles, sizes, spacing } from '../../theme';
import { formatShortDate } from '../../utils/format';
import { Column, Row, Text } from '../ui';
import { CHART_HEIGHT, type ValueAxisFormat } from './ChartAxes';
import { ChartPlaceholder, type ChartPlaceholderProps } from './ChartPlaceholder';
import {
  computeLineLayout,
  findFocusedPoint,
  type ChartPoint,
  type LineSeries,
} from './lineLayout';
import { LinePlot, SERIES_STROKES } from './LinePlot';
import { useTouchPosition } from './useTouchPosition';

interface LineChartProps extends ValueAxisFormat, ChartPlaceholderProps {
  /** Values are in `unit`. */
  series: readonly LineSeries[];
  formatValue?: (value: number) => string;
  /** Says how to get the second point. */
  singlePointMessage?: string;
  /** `false` inside a pressable card. */
  isInteractive?: boolean;
}

function SeriesLegend(props: LineSeries & { text: string }): ReactElement {
  const { label, color, variant = 'solid', text } = props;
  return (
    <Column fill>
      <Row gap="xs">
        <Svg width={sizes.iconMedium} height={6}>
          <Path
            d={variant === 'dots' ? 'M5 3h.01M15 3h.01' : 'M2 3H18'}
            stroke={color}
            strokeLinecap="round"
            {...SERIES_STROKES[variant]}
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
export function LineChart(props: LineChartProps): ReactElement {
  const { series, unit, formatTick, isLoading, emptyMessage, singlePointMessage } = props;
  const { isInteractive = true, formatValue = (value) => `${value} ${unit}` } = props;
  const { width, measuredViewProps } = useViewWidth();
  const { position, responderProps } = useTouchPosition();
  const allPoints = series.flatMap(({ points }) => points);
  if (allPoints.length === 0) {
    return (
      <View {...measuredViewProps} style={styles.plot}>
        <ChartPlaceholder isLoading={isLoading} emptyMessage={emptyMessage} />
      </View>
    );
  }

  const layout = computeLineLayout(allPoints, width);
  const focusX = position?.x ?? null;
  function describePoint(point: ChartPoint | undefined, emptyText = 'Nothing yet'): string {
    if (!point) return isLoading ? 'Loading' : emptyText;
    return `${point.label ?? formatValue(point.value)} · ${formatShortDate(point.time, getNow())}`;
  }
  const describeSeries = ({ label, points, emptyText }: LineSeries): string =>
    points.length > 1
      ? `${label}: from ${describePoint(points[0])} to ${describePoint(points.at(-1))}`
      : `${label}: ${describePoint(points[0], emptyText)}`;
  return (
    <View {...measuredViewProps} style={styles.chart}>
      <Row gap="md" align="flex-start">
        {series.map((line, index) => (
          <SeriesLegend
            key={index}
            {...line}
            text={describePoint(findFocusedPoint(line.points, layout, focusX), line.emptyText)}
          />
        ))}
      </Row>
      <View
        accessible
        role="img"
        aria-label={`Graph. ${series.map(describeSeries).join('. ')}`}
        {...(isInteractive && responderProps)}
        style={styles.plot}
      >
        {width > 0 && (
          <LinePlot
            series={series}
            layout={layout}
            focusX={focusX}
            unit={unit}
            formatTick={formatTick}
          />
        )}
      </View>
      {allPoints.length === 1 && singlePointMessage ? (
        <Text variant="caption" color="textSecondary" align="center">
          {singlePointMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: spacing.md }, plot: { height: CHART_HEIGHT } });
