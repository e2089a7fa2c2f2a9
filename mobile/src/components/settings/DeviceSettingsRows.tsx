import { useEffect, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { setHealthSyncEnabled } from '../../actions/device/healthSync';
import { ensureNotificationsAllowed } from '../../actions/device/notificationPermission';
import { getServices } from '../../services/appServices';
import type { WatchStatus } from '../../services/device/watchGateway';
import { useCurrentUser } from '../../stores/account/authStore';
import { useWatchStore } from '../../stores/watch/watchSync';
import { ListRow, SwitchRow } from '../ui';
import { refreshDeviceStatuses, useDeviceStatus } from './useDeviceStatus';

const WATCH_SUBTITLES: Record<WatchStatus, string> = {
  unavailable: 'Not available on this phone',
  notPaired: 'No watch is paired with this phone',
  notInstalled: 'Install Rackmates from the Watch app',
  ready: 'See your set and rest timer, and tick sets from your wrist',
};

function HealthRow(): ReactElement {
  const { name, getStatus } = getServices().healthStore;
  const status = useDeviceStatus('health', getStatus);
  const { healthSync } = useCurrentUser();
  const isUnavailable = status === 'unavailable';
  const lacksPermission = healthSync && status === 'notPermitted';
  const subtitle = lacksPermission
    ? 'Not permitted on this phone. Turn on to allow it.'
    : 'Save finished workouts as strength training';
  return (
    <SwitchRow
      icon="favorite"
      title={name}
      subtitle={isUnavailable ? 'Not available on this phone' : subtitle}
      disabled={isUnavailable}
      isOn={healthSync && !isUnavailable && !lacksPermission}
      onChange={(isOn) => setHealthSyncEnabled(isOn).finally(refreshDeviceStatuses)}
    />
  );
}

function WatchRow(): ReactElement {
  const { getStatus, onEvent } = getServices().watchGateway;
  const status = useDeviceStatus('watch', getStatus);
  const isEnabled = useWatchStore((state) => state.isEnabled);
  useEffect(() => onEvent(refreshDeviceStatuses), [onEvent]);
  return (
    <SwitchRow
      icon="watch"
      title="Apple Watch"
      subtitle={WATCH_SUBTITLES[status ?? 'ready']}
      disabled={status === 'unavailable'}
      isOn={isEnabled}
      onChange={(isOn) => useWatchStore.setState({ isEnabled: isOn })}
    />
  );
}

function NotificationRows(): ReactElement {
  const { getPermission, canScheduleExactly, requestExactScheduling } =
    getServices().localNotifications;
  const permission = useDeviceStatus('notifications', getPermission);
  const isSchedulingExact = useDeviceStatus('exactScheduling', canScheduleExactly);
  const isGranted = permission === 'granted';
  return (
    <>
      <ListRow
        icon="notifications"
        title="Notifications"
        subtitle="Rest alerts, messages and invitations"
        value={permission && (isGranted ? 'On' : 'Off')}
        onPress={() =>
          isGranted
            ? Linking.openSettings()
            : ensureNotificationsAllowed('get rest alerts and messages').finally(
                refreshDeviceStatuses,
              )
        }
      />
      {isGranted && isSchedulingExact === false && (
        <ListRow
          icon="alarm-on"
          title="On-time rest alerts"
          subtitle="Android may delay them unless you allow Alarms & reminders"
          value="Off"
          onPress={requestExactScheduling}
        />
      )}
    </>
  );
}

export function DeviceSettingsRows(): ReactElement {
  return (
    <>
      <HealthRow />
      <WatchRow />
      <NotificationRows />
    </>
  );
}
