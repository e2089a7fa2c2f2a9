import type { ReactElement } from 'react';
import { requestNotificationsOnce } from '../../actions/device/notificationPermission';
import {
  useNotificationKindsStore,
  type NotificationKind,
} from '../../stores/settings/notificationKindsStore';
import { Column, ListSection, SwitchRow, Text, type IconName } from '../ui';

const KIND_ROWS: { kind: NotificationKind; icon: IconName; title: string; subtitle?: string }[] = [
  { kind: 'directMessages', icon: 'chat-bubble', title: 'Direct messages' },
  {
    kind: 'mentions',
    icon: 'alternate-email',
    title: 'Mentions and replies',
    subtitle: 'Even in a muted chat',
  },
  { kind: 'invitations', icon: 'emoji-events', title: 'Challenge invitations' },
  {
    kind: 'crewMessages',
    icon: 'forum',
    title: 'Other crew messages',
    subtitle: 'Only while the app is running',
  },
];

async function setKindEnabled(kind: NotificationKind, isEnabled: boolean): Promise<void> {
  useNotificationKindsStore.setState({ [kind]: isEnabled });
  if (isEnabled) await requestNotificationsOnce();
}

export function NotificationKindsSection(): ReactElement {
  const enabledKinds = useNotificationKindsStore();
  return (
    <Column gap="sm">
      <ListSection title="Notify me about">
        {KIND_ROWS.map(({ kind, ...rowProps }) => (
          <SwitchRow
            key={kind}
            {...rowProps}
            isOn={enabledKinds[kind]}
            onChange={(isOn) => setKindEnabled(kind, isOn)}
          />
        ))}
      </ListSection>
      <Text variant="caption" color="textSecondary">
        While the app is closed, these can be late. Your phone decides when it checks: every 15
        minutes at best, often after hours, and not at all if you force the app to quit.
      </Text>
    </Column>
  );
}
