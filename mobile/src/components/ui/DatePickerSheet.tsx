import { useState, type ReactElement } from 'react';
import { MonthCalendar } from './MonthCalendar';
import { Sheet } from './Sheet';

/** Dates are `YYYY-MM-DD`. */
interface DatePickerSheetProps {
  title: string;
  date: string;
  minDate?: string;
  maxDate?: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export function DatePickerSheet({
  title,
  date,
  onSelect,
  onClose,
  ...range
}: DatePickerSheetProps): ReactElement {
  const [month, setMonth] = useState(date.slice(0, 7));
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCalendar
        {...range}
        month={month}
        onChangeMonth={setMonth}
        selectedDate={date}
        onSelectDate={(selectedDate) => {
          onClose();
          onSelect(selectedDate);
        }}
      />
    </Sheet>
  );
}
