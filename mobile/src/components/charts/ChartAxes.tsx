import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, textVariants } from '../../theme';
import { computeValueTicks, formatAxisNumber } from '../../utils/chartScales';
import { Text } from '../ui';

export const CHART_HEIGHT = 188;
/** Room for the axis labels. */
export const PLOT_INSETS = { top: 26, right: spacing.md, bottom: 24, left: 36 };
const LABEL_WIDTH = 64;
export const LABEL_HEIGHT = textVariants.small.lineHeight ?? 0;

export interface ValueScale {
  valueTicks: number[];
  getY: (value: number) => number;
}

export interface ValueAxisFormat {
  /** Written above the value axis. */
  unit: string;
  formatTick?: (value: number) => string;
}

/** `values` must not be empty. */
export function computeValueScale(values: readonly number[]): ValueScale {
  const valueTicks = computeValueTicks(values);
  const minValue = Math.min(...valueTicks);
  const maxValue = Math.max(...valueTicks);
  const plotHeight = CHART_HEIGHT - PLOT_INSETS.top - PLOT_INSETS.bottom;
  return {
    valueTicks,
    getY: (value) => PLOT_INSETS.top + (plotHeight * (maxValue - value)) / (maxValue - minValue),
  };
}

interface ChartLabelProps {
  text: string;
  /** Without it, the label is at the left edge. */
  centerX?: number;
  /** Without it, the label is on the horizontal axis. */
  top?: number;
}

export function ChartLabel(props: ChartLabelProps): ReactElement {
  const { text, centerX, top = CHART_HEIGHT - LABEL_HEIGHT } = props;
  return (
    <Text
      variant="small"
      color="textSecondary"
      allowFontScaling={false}
      style={
        centerX === undefined
          ? [styles.edgeLabel, { top }]
          : [styles.centeredLabel, { top, left: centerX - LABEL_WIDTH / 2 }]
      }
    >
      {text}
    </Text>
  );
}

export function ValueAxis(props: ValueAxisFormat & { scale: ValueScale }): ReactElement {
  const { scale, unit, formatTick = formatAxisNumber } = props;
  return (
    <>
      <ChartLabel text={unit} top={0} />
      {scale.valueTicks.map((tick) => (
        <ChartLabel key={tick} text={formatTick(tick)} top={scale.getY(tick) - LABEL_HEIGHT / 2} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  edgeLabel: { position: 'absolute', left: 0 },
  centeredLabel: { position: 'absolute', width: LABEL_WIDTH, textAlign: 'center' },
});
