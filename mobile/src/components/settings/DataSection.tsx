import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { useSyncStatusStore, type SyncStatus } from '../../stores/sync/syncStatusStore';
import { ListRow, ListSection } from '../ui';

function describeSyncStatus({ items }: SyncStatus): string {
  const failedCount = items.filter(({ status }) => status === 'failed').length;
  if (failedCount > 0) return `${failedCount} failed`;
  return items.length > 0 ? `${items.length} waiting` : 'Up to date';
}

export function DataSection(): ReactElement {
  const syncText = useSyncStatusStore(describeSyncStatus);
  return (
    <ListSection title="Your data">
      <ListRow icon="sync" title="Sync" value={syncText} onPress={() => openScreen('SyncStatus')} />
      <ListRow
        icon="file-download"
        title="Import history"
        subtitle="From another app or a spreadsheet"
        onPress={() => openScreen('HistoryImport')}
      />
      <ListRow
        icon="file-upload"
        title="Export"
        subtitle="As CSV or JSON"
        onPress={() => openScreen('DataExport')}
      />
    </ListSection>
  );
}
