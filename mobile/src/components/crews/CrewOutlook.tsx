import type { ReactElement } from 'react';
import { useCrewWeek } from '../../hooks/crews/useCrewWeek';
import { AfterPaint } from '../ui';
import { MemberProgressCard } from '../weeks/CurrentWeekSummary';
import { CrewNextSteps } from './CrewNextSteps';

const MAX_MEMBER_ROW_COUNT = 5;

/** A crew's week and what is next, for the Crews tab of a user with one crew. */
export function CrewOutlook({ crewId }: { crewId: string }): ReactElement | null {
  const week = useCrewWeek(crewId);
  return (
    week && (
      <>
        <MemberProgressCard week={week} maxRowCount={MAX_MEMBER_ROW_COUNT} />
        <AfterPaint>
          <CrewNextSteps week={week} />
        </AfterPaint>
      </>
    )
  );
}
