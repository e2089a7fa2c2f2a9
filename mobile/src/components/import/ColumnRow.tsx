import type { HistoryColumn } from '@rackmates/core/import/history/columns';
import type { ReactElement } from 'react';
import { ListRow } from '../ui';
import { COLUMN_ROLE_LABELS } from './importLabels';

interface ColumnRowProps {
  column: HistoryColumn;
  onPress: () => void;
}

export function ColumnRow({
  column: { label, role, samples },
  onPress,
}: ColumnRowProps): ReactElement {
  return (
    <ListRow
      title={label}
      subtitle={samples.join(' · ') || 'Empty'}
      value={role ? COLUMN_ROLE_LABELS[role] : 'Not used'}
      onPress={onPress}
    />
  );
}
