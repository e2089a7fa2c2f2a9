import { listPeriodStarts } from '@rackmates/core/rules/totals';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { listTotals, listWorkoutYears } from '../../services/history/reads/totalsReads';
import { defineStyles, layoutStyles, radii, sizes } from '../../theme';
import { formatCount } from '../../utils/format';
import { Button, ChipGroup, Row, Sheet, Text, Touchable } from '../ui';

interface MonthPickerSheetProps {
  title: string;
  /** `YYYY-MM`, or `YYYY` for a whole year. */
  value: string;
  offersWholeYear?: boolean;
  onSelect: (value: string) => void;
  onClose: () => void;
}

/** Offers the years that have a workout, and shows how many each month has. */
export function MonthPickerSheet(props: MonthPickerSheetProps): ReactElement {
  const { title, value, offersWholeYear, onSelect, onClose } = props;
  const styles = useStyles();
  const today = useLocalDate();
  const [year, setYear] = useState(value.slice(0, 4));
  const toDate = `${year}-12-01`;
  const { data: workoutYears = [] } = useHistoryQuery(listWorkoutYears);
  const { data: totals } = useHistoryQuery(listTotals, {
    period: 'month',
    fromDate: `${year}-01-01`,
    toDate,
  });
  const years = [...new Set([...workoutYears, value.slice(0, 4), today.slice(0, 4)])].sort();

  function selectValue(selectedValue: string): void {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ChipGroup
        label="Year"
        options={years.map((label) => ({ value: label, label }))}
        value={year}
        onChange={setYear}
      />
      <Row wrap gap="sm">
        {listPeriodStarts('month', toDate, 12).map((startDate) => {
          const month = startDate.slice(0, 7);
          const workoutCount = totals?.find((row) => row.startDate === startDate)?.workoutCount;
          return (
            <Touchable
              key={month}
              disabled={startDate > today}
              onPress={() => selectValue(month)}
              style={[layoutStyles.centered, styles.month, month === value && styles.selected]}
            >
              <Text variant="bodyBold">{dayjs(startDate).format('MMM')}</Text>
              {workoutCount !== undefined && (
                <Text variant="small" color="textSecondary">
                  {formatCount(workoutCount, 'workout')}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
      {offersWholeYear && (
        <Button label={`All of ${year}`} variant="tonal" onPress={() => selectValue(year)} />
      )}
    </Sheet>
  );
}

const useStyles = defineStyles((colors) => ({
  month: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: sizes.button,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  selected: { borderColor: colors.accent },
}));
