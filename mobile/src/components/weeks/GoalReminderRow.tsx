import type { ReactElement } from 'react';
import { ensureNotificationsAllowed } from '../../actions/device/notificationPermission';
import { useGoalReminderStore } from '../../stores/weeks/goalReminderStore';
import { SwitchRow } from '../ui';

async function setReminderEnabled(isEnabled: boolean): Promise<void> {
  if (isEnabled && !(await ensureNotificationsAllowed('get goal reminders'))) return;
  useGoalReminderStore.setState({ isEnabled });
}

export function GoalReminderRow(): ReactElement {
  const isEnabled = useGoalReminderStore((state) => state.isEnabled);
  return (
    <SwitchRow
      icon="alarm"
      title="Goal reminder"
      subtitle="A morning reminder when you have no rest days left"
      isOn={isEnabled}
      onChange={setReminderEnabled}
    />
  );
}
