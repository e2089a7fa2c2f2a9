import type { ReactElement } from 'react';
import { shareDataExport } from '../actions/import/dataExportActions';
import { Button, Card, Notice, Screen, ScreenHeader, Text } from '../components/ui';
import { useIsOffline } from '../stores/sync/connectionStore';

export function DataExportScreen(): ReactElement {
  const isOffline = useIsOffline();
  return (
    <Screen header={<ScreenHeader title="Export" />}>
      {isOffline && (
        <Notice
          icon="cloud-off"
          message="You're offline. Exporting all your data needs a connection."
        />
      )}
      <Card>
        <Text role="heading" variant="heading">
          Workouts
        </Text>
        <Text color="textSecondary">
          One row per set, with your notes. It opens in any spreadsheet, and Rackmates can import it
          again.
        </Text>
        <Button label="Export CSV" icon="table-view" onPress={() => shareDataExport('csv')} />
      </Card>
      <Card>
        <Text role="heading" variant="heading">
          All your data
        </Text>
        <Text color="textSecondary">
          Your account, workouts, splits, records, measurements, progress photos, goals, cards,
          messages, challenges and drops. Other photos are only listed. A new account can import
          your training from it.
        </Text>
        <Button
          label="Export JSON"
          icon="data-object"
          variant="secondary"
          onPress={() => shareDataExport('json')}
        />
      </Card>
    </Screen>
  );
}
