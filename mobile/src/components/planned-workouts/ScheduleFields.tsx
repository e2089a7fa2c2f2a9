import { MAX_PLANNING_DAYS } from '@rackmates/core/models/limits';
import type { Schedule } from '@rackmates/core/models/plannedWorkouts';
import { addDays } from '@rackmates/core/rules/calendar';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { getNow } from '../../services/appServices';
import { layoutStyles } from '../../theme';
import { formatRelativeDate } from '../../utils/format';
import {
  DatePickerSheet,
  FieldError,
  FormSection,
  ListRow,
  ListSection,
  Row,
  Stepper,
  SwitchRow,
  Text,
} from '../ui';

const MINUTE_STEP = 5;

/** Moves two digits to the adjacent multiple of `step`, wrapping around at `modulus`. */
function stepDigits(digits: string, step: number, modulus: number): string {
  const value = (Math.floor(Number(digits) / step) + 1) * step;
  return String((value + modulus) % modulus).padStart(2, '0');
}

interface ScheduleFieldsProps {
  schedule: Schedule;
  isInvalid: boolean;
  onChange: (schedule: Schedule) => void;
}

export function ScheduleFields({
  schedule,
  isInvalid,
  onChange,
}: ScheduleFieldsProps): ReactElement {
  const [isPickingDate, setIsPickingDate] = useState(false);
  const today = useLocalDate();
  const { startDate, localTime, isWeekly } = schedule;
  const [hour = '', minute = ''] = localTime.split(':');
  const setTime = (...parts: string[]): void =>
    onChange({ ...schedule, localTime: parts.join(':') });
  return (
    <FormSection title="When">
      <Row gap="sm">
        <Stepper
          label="hour"
          valueText={hour}
          style={layoutStyles.fill}
          onStep={(direction) => setTime(stepDigits(hour, direction, 24), minute)}
        />
        <Text variant="heading">:</Text>
        <Stepper
          label="minute"
          valueText={minute}
          style={layoutStyles.fill}
          onStep={(direction) => setTime(hour, stepDigits(minute, direction * MINUTE_STEP, 60))}
        />
      </Row>
      <ListSection>
        <ListRow
          icon="event"
          title={isWeekly ? 'From' : 'Date'}
          value={
            startDate === addDays(today, 1) ? 'Tomorrow' : formatRelativeDate(startDate, getNow())
          }
          onPress={() => setIsPickingDate(true)}
        />
        <SwitchRow
          icon="repeat"
          title={`Repeat every ${dayjs(startDate).format('dddd')}`}
          isOn={isWeekly}
          onChange={(isOn) => onChange({ ...schedule, isWeekly: isOn })}
        />
      </ListSection>
      {isInvalid && <FieldError>That time has passed. Choose a later one.</FieldError>}
      {isPickingDate && (
        <DatePickerSheet
          title="Date"
          date={startDate}
          minDate={today}
          maxDate={addDays(today, MAX_PLANNING_DAYS)}
          onSelect={(date) => onChange({ ...schedule, startDate: date })}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </FormSection>
  );
}
