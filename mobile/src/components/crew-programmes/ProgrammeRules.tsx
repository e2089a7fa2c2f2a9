import type { CrewProgramme } from '@rackmates/core/models/crewProgrammes';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { countBadgeDays, countPlannedDays } from '@rackmates/core/rules/crewProgrammes/schedule';
import { BASELINE_PERIOD_MS } from '@rackmates/core/rules/liftGain';
import {
  MIN_COUNTED_DONE_SETS,
  MIN_COUNTED_DURATION_SEC,
} from '@rackmates/core/rules/workoutStats';
import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { formatCount, formatDuration } from '../../utils/format';
import { ListRow, ListSection } from '../ui';

export function ProgrammeRules({ programme }: { programme: CrewProgramme }): ReactElement {
  const { id: programmeId, name, daysPerWeek, endedAt } = programme;
  return (
    <ListSection title="How it works">
      <ListRow
        icon="assignment"
        title={name}
        subtitle={`${formatCount(daysPerWeek, 'day')} a week, each on your own copy with your own weights`}
        onPress={
          endedAt === null ? () => openScreen('CrewProgrammeSplit', { programmeId }) : undefined
        }
      />
      <ListRow
        icon="trending-up"
        title="Gains are in percent"
        subtitle={`Your best estimated max on each main lift, against your best of the ${BASELINE_PERIOD_MS / DAY_MS} days before you joined, so light opening weeks read below zero. New to a lift? Your first two weeks set the start.`}
      />
      <ListRow
        icon="military-tech"
        title={`${countBadgeDays(programme)} of ${countPlannedDays(programme)} days earn the badge`}
        subtitle={`Start the day from the split. It counts from ${formatDuration(MIN_COUNTED_DURATION_SEC)} and ${MIN_COUNTED_DONE_SETS} sets.`}
      />
    </ListSection>
  );
}
