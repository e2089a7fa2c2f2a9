import { countDaysBetween } from '@rackmates/core/rules/calendar';
import { addPeriods, listPeriodStarts } from '@rackmates/core/rules/totals';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useViewWidth } from '../../hooks/ui/useViewWidth';
import { spacing, usePalette } from '../../theme';
import { clampValue } from '../../utils/clampValue';
import { formatCount } from '../../utils/format';
import { Text } from '../ui';
import { ChartLabel, LABEL_HEIGHT } from './ChartAxes';
import { useTouchPosition } from './useTouchPosition';

const MONTH_COUNT = 12;
const COLUMN_COUNT = 31;
const ROW_HEIGHT = 16;
const MONTH_LABEL_WIDTH = 28;
const GRID_HEIGHT = MONTH_COUNT * ROW_HEIGHT;
const LABELLED_DAYS = [1, 10, 20, 30];

interface YearCalendarProps {
  year: string;
  /** The days of `year` with a workout. */
  markedDates: readonly string[];
  describeDate: (date: string) => string;
}

/** A row of days per month. A marked day differs in size as well as in colour. */
export function YearCalendar({ year, markedDates, describeDate }: YearCalendarProps): ReactElement {
  const colors = usePalette();
  const { width, measuredViewProps } = useViewWidth();
  const { position, responderProps } = useTouchPosition();
  const columnWidth = Math.max(1, (width - MONTH_LABEL_WIDTH) / COLUMN_COUNT);
  const getX = (day: number): number => MONTH_LABEL_WIDTH + (day - 0.5) * columnWidth;
  const getY = (date: string): number => (Number(date.slice(5, 7)) - 0.5) * ROW_HEIGHT;
  const drawDot = (date: string, day = Number(date.slice(8))): string =>
    `M${getX(day).toFixed(1)} ${getY(date)}h.01`;
  const months = listPeriodStarts('month', `${year}-12-01`, MONTH_COUNT).map((startDate) => ({
    startDate,
    label: dayjs(startDate).format('MMM'),
    dayCount: countDaysBetween(startDate, addPeriods('month', startDate, 1)),
    markedCount: markedDates.filter((date) => date.startsWith(startDate.slice(0, 7))).length,
  }));
  const gridDots = months.flatMap(({ startDate, dayCount }) =>
    Array.from({ length: dayCount }, (_, index) => drawDot(startDate, index + 1)),
  );
  const focusedMonth =
    position && months[clampValue(Math.floor(position.y / ROW_HEIGHT), 0, MONTH_COUNT - 1)];
  const focusedDay = clampValue(
    Math.ceil(((position?.x ?? 0) - MONTH_LABEL_WIDTH) / columnWidth),
    1,
    focusedMonth?.dayCount ?? 1,
  );
  return (
    <View {...measuredViewProps} style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={`Calendar of ${year}. ${months.map(({ label, markedCount }) => `${label}: ${formatCount(markedCount, 'day')}`).join(', ')}`}
        {...responderProps}
      >
        <View aria-hidden style={styles.plot}>
          <Svg width={width} height={GRID_HEIGHT}>
            <G strokeLinecap="round">
              <Path d={gridDots.join('')} stroke={colors.raised} strokeWidth={0.5 * columnWidth} />
              <Path
                d={markedDates.map((date) => drawDot(date)).join('')}
                stroke={colors.accent}
                strokeWidth={0.85 * columnWidth}
              />
            </G>
            {focusedMonth && (
              <Circle
                cx={getX(focusedDay)}
                cy={getY(focusedMonth.startDate)}
                r={columnWidth / 2}
                fill="none"
                stroke={colors.text}
                strokeWidth={2}
              />
            )}
          </Svg>
          {months.map(({ label }, index) => (
            <ChartLabel key={label} text={label} top={index * ROW_HEIGHT} />
          ))}
          {LABELLED_DAYS.map((day) => (
            <ChartLabel key={day} text={String(day)} centerX={getX(day)} top={GRID_HEIGHT} />
          ))}
        </View>
      </View>
      <Text variant="caption" color={focusedMonth ? 'text' : 'textSecondary'}>
        {focusedMonth
          ? describeDate(addPeriods('day', focusedMonth.startDate, focusedDay - 1))
          : 'Touch a day to see what you did.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  plot: { height: GRID_HEIGHT + LABEL_HEIGHT, pointerEvents: 'none' },
});
