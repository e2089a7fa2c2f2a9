import { addDays, getWeekdayIndex } from '@rackmates/core/rules/calendar';
import dayjs from 'dayjs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, layoutStyles, sizes } from '../../theme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'] as const;
/** Keeps a day's circle inside its cell. */
const MAX_DAY_FONT_SCALE = 1.2;

/** Dates are `YYYY-MM-DD` and months `YYYY-MM`. */
interface MonthCalendarProps {
  month: string;
  onChangeMonth: (month: string) => void;
  onSelectDate: (date: string) => void;
  selectedDate?: string;
  /** The days with a workout. */
  markedDates?: ReadonlySet<string>;
  minDate?: string;
  maxDate?: string;
  /** Makes the month's name a button. */
  onPressTitle?: () => void;
  /** Follows the month's controls. */
  headerAction?: ReactNode;
}

/** Weeks start on Monday in every locale, as the crew's week does. */
export function MonthCalendar({
  month,
  onChangeMonth,
  onSelectDate,
  selectedDate,
  markedDates,
  minDate = '1970-01-02',
  maxDate = '8999-12-31',
  onPressTitle,
  headerAction,
}: MonthCalendarProps): ReactElement {
  const styles = useStyles();
  const firstDate = `${month}-01`;
  const dates = Array.from({ length: dayjs(firstDate).daysInMonth() }, (_, index) =>
    addDays(firstDate, index),
  );
  const previousDate = addDays(firstDate, -1);
  const nextDate = addDays(firstDate, dates.length);
  const title = (
    <Text variant="bodyBold" align="center" style={layoutStyles.shrink}>
      {dayjs(firstDate).format('MMMM YYYY')}
    </Text>
  );
  return (
    <View>
      <Row>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isRepeatable
          disabled={previousDate < minDate}
          onPress={() => onChangeMonth(previousDate.slice(0, 7))}
        />
        {onPressTitle ? (
          <Touchable
            accessibilityHint="Chooses a month and year"
            onPress={onPressTitle}
            style={[layoutStyles.centered, styles.title]}
          >
            {title}
            <Icon name="expand-more" size={sizes.iconMedium} color="accent" />
          </Touchable>
        ) : (
          <View style={[layoutStyles.centered, styles.title]}>{title}</View>
        )}
        <IconButton
          icon="chevron-right"
          label="Next month"
          isRepeatable
          disabled={nextDate > maxDate}
          onPress={() => onChangeMonth(nextDate.slice(0, 7))}
        />
        {headerAction}
      </Row>
      <Row aria-hidden>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text
            key={index}
            variant="smallBold"
            color="textSecondary"
            align="center"
            style={layoutStyles.fill}
          >
            {initial}
          </Text>
        ))}
      </Row>
      <Row wrap>
        {Array.from({ length: getWeekdayIndex(firstDate) }, (_, index) => (
          <View key={index} style={styles.cell} />
        ))}
        {dates.map((date, index) => {
          const isSelected = date === selectedDate;
          const isMarked = markedDates?.has(date) ?? false;
          return (
            <Touchable
              key={date}
              aria-label={[
                dayjs(date).format('dddd D MMMM'),
                isMarked && 'trained',
                isSelected && 'selected',
              ]
                .filter(Boolean)
                .join(', ')}
              disabled={date < minDate || date > maxDate}
              onPress={() => onSelectDate(date)}
              style={[layoutStyles.centered, styles.cell]}
            >
              <Text
                variant={isMarked || isSelected ? 'captionBold' : 'caption'}
                color={isSelected ? 'onAccent' : 'text'}
                align="center"
                maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
                style={[styles.day, isMarked && styles.marked, isSelected && styles.selected]}
              >
                {index + 1}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  title: { flex: 1, flexDirection: 'row', minHeight: sizes.touchTarget },
  // Slightly under a seventh, so that rounding never wraps the last column.
  cell: { width: '14.28%', height: sizes.touchTarget },
  day: {
    width: sizes.avatar,
    padding: 1,
    lineHeight: sizes.avatar - 2,
    borderRadius: sizes.avatar / 2,
    overflow: 'hidden',
  },
  marked: {
    padding: 0,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  selected: { backgroundColor: colors.accent },
}));
