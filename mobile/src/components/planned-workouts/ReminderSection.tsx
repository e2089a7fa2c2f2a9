import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { EARLY_START_MS } from '@rackmates/core/rules/plannedWorkouts/schedule';
import type { ReactElement } from 'react';
import {
  enableReminders,
  setInCalendar,
} from '../../actions/planned-workouts/plannedWorkoutActions';
import { getServices } from '../../services/appServices';
import { useIsInCalendar } from '../../stores/planned-workouts/calendarEntries';
import { formatDuration } from '../../utils/format';
import { refreshDeviceStatuses, useDeviceStatus } from '../settings/useDeviceStatus';
import { ListRow, ListSection, SwitchRow } from '../ui';

export function ReminderSection({ plannedWorkoutId }: { plannedWorkoutId: string }): ReactElement {
  const { localNotifications, calendarGateway } = getServices();
  const permission = useDeviceStatus('notifications', localNotifications.getPermission);
  const calendarStatus = useDeviceStatus('calendar', calendarGateway.getStatus);
  const isInCalendar = useIsInCalendar(plannedWorkoutId);
  return (
    <ListSection>
      {(permission ?? 'granted') === 'granted' ? (
        <ListRow
          icon="notifications"
          title="Reminder"
          value={`${formatDuration(EARLY_START_MS / SECOND_MS)} before`}
        />
      ) : (
        <ListRow
          icon="notifications-off"
          title="Turn on the reminder"
          subtitle="Notifications are off"
          onPress={() => enableReminders().finally(refreshDeviceStatuses)}
        />
      )}
      <SwitchRow
        icon="event-available"
        title="Add to calendar"
        isOn={isInCalendar && calendarStatus !== 'notPermitted'}
        onChange={(isOn) => setInCalendar(plannedWorkoutId, isOn).finally(refreshDeviceStatuses)}
      />
    </ListSection>
  );
}
