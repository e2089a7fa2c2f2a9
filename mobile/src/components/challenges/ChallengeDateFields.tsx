import { countChallengeDays } from '@rackmates/core/models/challenges';
import { MAX_CHALLENGE_DAYS } from '@rackmates/core/models/limits';
import { addDays } from '@rackmates/core/rules/calendar';
import { MAX_START_DELAY_DAYS } from '@rackmates/core/rules/challengeActions';
import { DAYS_PER_WEEK } from '@rackmates/core/rules/weeks';
import { useState, type ReactElement } from 'react';
import { getNow } from '../../services/appServices';
import { formatChallengeDuration } from '../../utils/challengeText';
import { formatRelativeDate } from '../../utils/format';
import { ChipGroup, DatePickerSheet, FormSection, ListRow, ListSection } from '../ui';
import { getCreatorDate, getStartDateChanges, type ChallengeFieldsProps } from './useChallengeForm';

const DURATION_OPTIONS = [
  { value: 3, label: '3 days' },
  { value: DAYS_PER_WEEK, label: '1 week' },
  { value: 2 * DAYS_PER_WEEK, label: '2 weeks' },
  { value: 4 * DAYS_PER_WEEK, label: '4 weeks' },
];

export function ChallengeDateFields({ values, onChange }: ChallengeFieldsProps): ReactElement {
  const { startDate, endDate } = values;
  const [pickedField, setPickedField] = useState<'startDate' | 'endDate' | null>(null);
  const closePicker = (): void => setPickedField(null);
  const today = getCreatorDate();
  return (
    <FormSection title={`Dates · ${formatChallengeDuration(values)}`}>
      <ChipGroup
        fill
        label="Duration"
        options={DURATION_OPTIONS}
        value={countChallengeDays(values)}
        onChange={(dayCount) => onChange({ endDate: addDays(startDate, dayCount - 1) })}
      />
      <ListSection>
        <ListRow
          icon="event"
          title="First day"
          value={formatRelativeDate(startDate, getNow())}
          onPress={() => setPickedField('startDate')}
        />
        <ListRow
          icon="flag"
          title="Last day"
          value={formatRelativeDate(endDate, getNow())}
          onPress={() => setPickedField('endDate')}
        />
      </ListSection>
      {pickedField === 'startDate' && (
        <DatePickerSheet
          title="First day"
          date={startDate}
          minDate={today}
          maxDate={addDays(today, MAX_START_DELAY_DAYS)}
          onSelect={(date) => onChange(getStartDateChanges(date, values))}
          onClose={closePicker}
        />
      )}
      {pickedField === 'endDate' && (
        <DatePickerSheet
          title="Last day"
          date={endDate}
          minDate={startDate}
          maxDate={addDays(startDate, MAX_CHALLENGE_DAYS - 1)}
          onSelect={(date) => onChange({ endDate: date })}
          onClose={closePicker}
        />
      )}
    </FormSection>
  );
}
