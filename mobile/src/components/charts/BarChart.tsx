import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useViewWidth } from '../../hooks/ui/useViewWidth';
import { defineStyles, spacing } from '../../theme';
import { clampValue } from '../../utils/clampValue';
import { Text } from '../ui';
import {
  CHART_HEIGHT,
  ChartLabel,
  computeValueScale,
  PLOT_INSETS,
  ValueAxis,
  type ValueAxisFormat,
} from './ChartAxes';
import { ChartPlaceholder, type ChartPlaceholderProps } from './ChartPlaceholder';
import { useTouchPosition } from './useTouchPosition';

const MAX_BAR_WIDTH = 36;
const MIN_LABEL_SPACING = 44;

export interface ChartBar {
  /** Short, for the axis. */
  label: string;
  value: number;
  /** The period and its value in full, shown under the finger and read by screen readers. */
  description: string;
}

interface BarChartProps extends ValueAxisFormat, ChartPlaceholderProps {
  bars: readonly ChartBar[];
}

/** Bars that rise from 0. Touching it reads out the nearest one. */
export function BarChart({ bars, unit, formatTick, ...placeholder }: BarChartProps): ReactElement {
  const styles = useStyles();
  const { width, measuredViewProps } = useViewWidth();
  const { position, responderProps } = useTouchPosition();
  if (bars.every(({ value }) => value === 0)) {
    return (
      <View {...measuredViewProps} style={styles.plot}>
        <ChartPlaceholder {...placeholder} />
      </View>
    );
  }

  const scale = computeValueScale([0, ...bars.map(({ value }) => value)]);
  const columnWidth = Math.max(1, width - PLOT_INSETS.left) / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, 0.65 * columnWidth);
  const labelStep = Math.ceil(MIN_LABEL_SPACING / columnWidth);
  const lastIndex = bars.length - 1;
  const focusedIndex = position
    ? clampValue(Math.floor((position.x - PLOT_INSETS.left) / columnWidth), 0, lastIndex)
    : lastIndex;
  const getCenterX = (index: number): number => PLOT_INSETS.left + (index + 0.5) * columnWidth;
  return (
    <View {...measuredViewProps} style={styles.chart}>
      <Text variant="captionBold">{bars[focusedIndex]?.description}</Text>
      <View
        accessible
        role="img"
        aria-label={`Bar chart. ${bars.map(({ description }) => description).join('. ')}`}
        {...responderProps}
      >
        <View aria-hidden style={styles.plot}>
          {scale.valueTicks.map((tick) => (
            <View key={tick} style={[styles.gridLine, { top: scale.getY(tick) }]} />
          ))}
          {bars.map(({ value }, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                index !== focusedIndex && styles.unfocusedBar,
                { top: scale.getY(value), left: getCenterX(index) - barWidth / 2, width: barWidth },
              ]}
            />
          ))}
          <ValueAxis scale={scale} unit={unit} formatTick={formatTick} />
          {bars.map(
            ({ label }, index) =>
              (lastIndex - index) % labelStep === 0 && (
                <ChartLabel key={index} text={label} centerX={getCenterX(index)} />
              ),
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  chart: { gap: spacing.sm },
  plot: { height: CHART_HEIGHT, pointerEvents: 'none' },
  gridLine: {
    position: 'absolute',
    left: PLOT_INSETS.left,
    right: 0,
    height: 1,
    backgroundColor: colors.raised,
  },
  bar: {
    position: 'absolute',
    bottom: PLOT_INSETS.bottom,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.accent,
  },
  unfocusedBar: { opacity: 0.6 },
}));
