import { zodResolver } from '@hookform/resolvers/zod';
import { getMetricRange, isInMetricRange, type Metric } from '@rackmates/core/models/measurements';
import { getDisplayMeasurement, getMetricUnit } from '@rackmates/core/rules/measurementUnits';
import { parseDecimal } from '@rackmates/core/rules/units';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { deleteMeasurement } from '../../actions/body/bodyActions';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { getNow } from '../../services/appServices';
import type { LoggedMeasurement } from '../../services/history/reads/measurementReads';
import { useUnit } from '../../stores/account/authStore';
import { saveMeasurements } from '../../stores/body/measurements';
import { formatRelativeDate } from '../../utils/format';
import { appendUnit, BODY_METRIC_LABELS, formatMeasurement } from '../../utils/measurementText';
import { Button, FormTextField, ListRow, MonthCalendar, SaveFormSheet } from '../ui';

interface MeasurementSheetProps {
  metric: Metric;
  measurements: readonly LoggedMeasurement[];
  /** The entry to correct. Without one, the user chooses the date. */
  editedEntry?: LoggedMeasurement;
  onClose: () => void;
}

export function MeasurementSheet(props: MeasurementSheetProps): ReactElement {
  const { metric, measurements, editedEntry, onClose } = props;
  const today = useLocalDate();
  const metricUnit = getMetricUnit(metric, useUnit());
  const { factor, symbol } = metricUnit;
  const [date, setDate] = useState(editedEntry?.date ?? today);
  const [calendarMonth, setCalendarMonth] = useState<string | null>(null);
  const replacedEntry = measurements.find((entry) => entry.date === date);
  const formatInput = (entry?: LoggedMeasurement): string =>
    entry ? String(getDisplayMeasurement(entry.value, metricUnit)) : '';
  const parseValue = (text: string): number => (parseDecimal(text) ?? NaN) * factor;
  const form = useForm({
    resolver: zodResolver(
      z.object({ text: z.string().refine((text) => isInMetricRange(metric, parseValue(text))) }),
    ),
    defaultValues: { text: formatInput(editedEntry) },
  });

  function saveEntry({ text }: { text: string }): void {
    // Saving the rounded text unchanged would alter the stored value.
    if (text === formatInput(editedEntry)) return;
    saveMeasurements([{ metric, date, value: parseValue(text) }], replacedEntry?.updatedAt);
  }

  const label = BODY_METRIC_LABELS[metric];
  const dateText = formatRelativeDate(date, getNow());
  const { min, max } = getMetricRange(metric);
  return (
    <SaveFormSheet
      title={editedEntry ? dateText : `Log ${label.toLowerCase()}`}
      form={form}
      onSave={saveEntry}
      onClose={onClose}
    >
      <FormTextField
        autoFocus={!editedEntry}
        control={form.control}
        name="text"
        label={`${label} in ${symbol}`}
        placeholder={formatInput(measurements.at(-1))}
        hint={
          replacedEntry && !editedEntry
            ? `Replaces that day's ${formatMeasurement(replacedEntry.value, metricUnit)}.`
            : undefined
        }
        invalidMessage={`Enter ${Math.ceil(min / factor)} to ${appendUnit(Math.floor(max / factor), metricUnit)}.`}
        inputMode="decimal"
      />
      {editedEntry ? (
        <Button
          label="Delete entry"
          variant="plain"
          onPress={() => {
            onClose();
            deleteMeasurement(editedEntry);
          }}
        />
      ) : (
        <ListRow
          icon="event"
          title="Date"
          value={dateText}
          onPress={() => setCalendarMonth(calendarMonth ? null : date.slice(0, 7))}
        />
      )}
      {calendarMonth !== null && (
        <MonthCalendar
          month={calendarMonth}
          onChangeMonth={setCalendarMonth}
          maxDate={today}
          selectedDate={date}
          onSelectDate={(selectedDate) => {
            setDate(selectedDate);
            setCalendarMonth(null);
          }}
        />
      )}
    </SaveFormSheet>
  );
}
