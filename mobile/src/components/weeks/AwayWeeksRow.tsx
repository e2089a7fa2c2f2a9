import { getWeekStartOfDate } from '@rackmates/core/rules/calendar';
import { useState, type ReactElement } from 'react';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { getNow } from '../../services/appServices';
import { useAwayWeekStarts } from '../../stores/weeks/awayWeeksStore';
import { describeAwayWeeks } from '../../utils/awayText';
import { ListRow } from '../ui';
import { AwayWeeksSheet } from './AwayWeeksSheet';

export function AwayWeeksRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const weekStart = getWeekStartOfDate(useLocalDate());
  const awayText = describeAwayWeeks(useAwayWeekStarts(), weekStart, getNow());
  return (
    <>
      <ListRow
        icon="flight"
        title="Your away weeks"
        subtitle={awayText ?? 'Unwell or travelling? Take a week off'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AwayWeeksSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
