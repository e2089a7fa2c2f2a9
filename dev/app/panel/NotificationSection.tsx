import { ListRow, ListSection } from '@rackmates/mobile/src/components/ui';
import type { ReactElement } from 'react';
import { openFakeNotification, useFakeNotifications } from '../standIns/fakeLocalNotifications';
import { emitTestNotification } from '../standIns/fakePushGateway';
import { runBackgroundTask } from '../standIns/manualBackgroundScheduler';

export function NotificationSection(): ReactElement {
  return (
    <ListSection title="Notifications">
      <ListRow
        icon="send"
        title="Test notification"
        trailing={null}
        onPress={emitTestNotification}
      />
      <ListRow
        icon="sync"
        title="Run background task"
        trailing={null}
        onPress={runBackgroundTask}
      />
      {useFakeNotifications().map((notification) => (
        <ListRow
          key={notification.id}
          icon="notifications"
          title={notification.title}
          subtitle={
            notification.triggerAt === null
              ? notification.body
              : `At ${new Date(notification.triggerAt).toLocaleString('en-GB')}`
          }
          onPress={() => openFakeNotification(notification)}
        />
      ))}
    </ListSection>
  );
}
