import { ListRow, ListSection, SwitchRow } from '@rackmates/mobile/src/components/ui';
import { formatCount } from '@rackmates/mobile/src/utils/format';
import { formatAnnouncedTime } from '@rackmates/mobile/src/utils/plannedWorkoutText';
import { joinParts } from '@rackmates/mobile/src/utils/planText';
import type { ReactElement } from 'react';
import { useCalendarRecorder } from '../standIns/recordingCalendar';

export function CalendarSection(): ReactElement {
  const { events, isPermitted } = useCalendarRecorder();
  return (
    <ListSection title={`Calendar: ${formatCount(events.length, 'event')}`}>
      <SwitchRow
        title="Allow calendar access"
        isOn={isPermitted}
        onChange={(isOn) => useCalendarRecorder.setState({ isPermitted: isOn })}
      />
      {events.map(({ id, title, startsAt, location }) => (
        <ListRow
          key={id}
          icon="event"
          title={title}
          subtitle={joinParts(formatAnnouncedTime({ startsAt, isWeekly: false }), location)}
        />
      ))}
    </ListSection>
  );
}
