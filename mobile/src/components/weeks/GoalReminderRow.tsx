import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { getServices } from '../../services/appServices';
import { confirmAction } from '../../stores/dialogStore';
import { useGoalReminderStore } from '../../stores/goalReminderStore';
import { SwitchRow } from '../ui';

async function setReminderEnabled(isEnabled: boolean): Promise<void> {
  if (!isEnabled || (await getServices().localNotifications.requestPermission()) === 'granted') {
    return useGoalReminderStore.setState({ isEnabled });
  }
  const shouldOpenSettings = await confirmAction({
    title: 'Notifications are off',
    message: 'Allow notifications for Rackmates in your settings to get goal reminders.',
    confirmLabel: 'Open settings',
  });
  if (shouldOpenSettings) await Linking.openSettings();
}

export function GoalReminderRow(): ReactElement {
  const isEnabled = useGoalReminderStore((state) => state.isEnabled);
  return (
    <SwitchRow
      icon="alarm"
      title="Goal reminder"
      subtitle="A morning nudge when you have no rest days left"
      isOn={isEnabled}
      onChange={setReminderEnabled}
    />
  );
}
