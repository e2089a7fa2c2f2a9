import type { HistoryColumn } from '@rackmates/core/import/history/columns';
import { columnRoleSchema, type ColumnRole } from '@rackmates/core/models/importOptions';
import type { ReactElement } from 'react';
import { ActionSheet, Text } from '../ui';
import { COLUMN_ROLE_LABELS } from './importLabels';

/** Only a Rackmates export has these. */
const INTERNAL_ROLES: readonly ColumnRole[] = ['catalogId', 'trackingType'];
const ROLE_HINTS: Partial<Record<ColumnRole, string>> = {
  reps: 'Also 10/8/6, 3×8 or 60×8, or one column for each set',
  setCount: 'The row stands for this many sets',
  setOrder: 'The row is set 1, 2 or 3',
};

interface ColumnRoleSheetProps {
  column: HistoryColumn;
  onSelect: (role: ColumnRole | null) => void;
  onClose: () => void;
}

export function ColumnRoleSheet({ column, onSelect, onClose }: ColumnRoleSheetProps): ReactElement {
  const roles = columnRoleSchema.options.filter(
    (role) => role === column.role || !INTERNAL_ROLES.includes(role),
  );
  return (
    <ActionSheet
      title={`What is “${column.label}”?`}
      onClose={onClose}
      actions={[null, ...roles].map((role) => ({
        title: role ? COLUMN_ROLE_LABELS[role] : 'Not used',
        subtitle: role ? ROLE_HINTS[role] : undefined,
        isSelected: role === column.role,
        onPress: () => onSelect(role),
      }))}
    >
      <Text color="textSecondary">{column.samples.join(' · ') || 'This column is empty.'}</Text>
    </ActionSheet>
  );
}
