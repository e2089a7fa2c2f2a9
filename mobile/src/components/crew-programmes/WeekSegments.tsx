import type { CrewProgramme } from '@rackmates/core/models/crewProgrammes';
import { countElapsedDates } from '@rackmates/core/rules/crewProgrammes/schedule';
import { DAYS_PER_WEEK } from '@rackmates/core/rules/weeks';
import type { ReactElement } from 'react';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { Column, ProgressBar, Row } from '../ui';

/** One bar per week. Decorative: the text beside it names the week. */
export function WeekSegments({ programme }: { programme: CrewProgramme }): ReactElement {
  const elapsedWeeks = countElapsedDates(programme, useLocalDate()) / DAYS_PER_WEEK;
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: programme.weekCount }, (_, index) => (
        <Column key={index} fill>
          <ProgressBar label={`Week ${index + 1}`} progress={elapsedWeeks - index} />
        </Column>
      ))}
    </Row>
  );
}
