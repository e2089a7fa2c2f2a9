import { importRoutes } from '@rackmates/core/models/imports';
import type { ReactElement } from 'react';
import { confirmUndoImport } from '../../actions/import/confirmUndoImport';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { getNow } from '../../services/appServices';
import { getErrorMessage } from '../../services/errorMessages';
import { formatCount, formatShortDate } from '../../utils/format';
import { Button, ListRow, ListSection, Notice } from '../ui';
import { HISTORY_SOURCE_LABELS } from './importLabels';

export function PastImports(): ReactElement | null {
  const { data: imports = [], error, refetch } = useApiQuery(importRoutes.listImports, {});
  if (error) {
    return (
      <Notice icon="cloud-off" message={getErrorMessage(error)}>
        <Button label="Try again" variant="link" size="medium" onPress={() => refetch()} />
      </Notice>
    );
  }
  if (imports.length === 0) return null;
  return (
    <ListSection title="Your imports">
      {imports.map((entry) => (
        <ListRow
          key={entry.id}
          title={`${HISTORY_SOURCE_LABELS[entry.source]} · ${formatCount(entry.workoutCount, 'workout')}`}
          subtitle={`${formatShortDate(entry.createdAt, getNow())} · ${entry.fileName}`}
          trailing={
            <Button
              label="Undo"
              aria-label={`Undo import of ${entry.fileName}`}
              variant="secondary"
              size="pill"
              onPress={() => confirmUndoImport(entry)}
            />
          }
        />
      ))}
    </ListSection>
  );
}
