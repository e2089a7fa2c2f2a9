import type { ReactElement } from 'react';
import { useCrewWeek } from '../../hooks/crews/useCrewWeek';
import { updateCrew } from '../../stores/crews/crewMutations';
import { AWAY_OPTION_TEXT } from '../../utils/awayText';
import { ListRow, SwitchRow } from '../ui';

/** Whether the crew allows away weeks. The owner can change it. */
export function AwayOptionRow({ crewId }: { crewId: string }): ReactElement | null {
  const week = useCrewWeek(crewId);
  if (!week) return null;
  const isOn = week.crew.allowsAwayWeeks ?? false;
  const pendingText =
    !isOn && week.allowsAway
      ? 'Off from next week. Anyone away this week still sits it out'
      : undefined;
  if (week.viewer.user.role !== 'owner') {
    return (
      <ListRow
        icon="event-busy"
        title="Away weeks"
        subtitle={pendingText}
        value={isOn ? 'Allowed' : 'Off'}
      />
    );
  }
  return (
    <SwitchRow
      icon="event-busy"
      title={AWAY_OPTION_TEXT.title}
      subtitle={pendingText ?? AWAY_OPTION_TEXT.subtitle}
      isOn={isOn}
      onChange={(allowsAwayWeeks) => updateCrew(crewId, { allowsAwayWeeks })}
    />
  );
}
