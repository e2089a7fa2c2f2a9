import {
  applyColumnRoles,
  assignColumnRole,
  listMissingRoles,
} from '@rackmates/core/import/history/columns';
import { parseFirstRows } from '@rackmates/core/import/historyParser';
import { useMemo, useState, type ReactElement } from 'react';
import { updateImportOptions } from '../../actions/import/historyFile';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { useUnit } from '../../stores/account/authStore';
import { setImportFlow, type ImportFlow } from '../../stores/import/importFlowStore';
import { Button, ListSection, Notice, Screen, ScreenHeader, Text } from '../ui';
import { ColumnRoleSheet } from './ColumnRoleSheet';
import { ColumnRow } from './ColumnRow';
import { FirstWorkoutCard } from './FirstWorkoutCard';
import { COLUMN_ROLE_LABELS, SKIP_REASON_MESSAGES } from './importLabels';
import { SheetChips } from './SheetChips';

/** The user says what each column holds, and sees the result for the first rows. */
export function ImportColumnsStep({
  table,
  sheets,
  job,
  previousFlow,
}: Extract<ImportFlow, { step: 'columns' }>): ReactElement {
  const unit = useUnit();
  const [columnRoles, setColumnRoles] = useState(
    job.options.columnRoles ?? table.columns.map(({ role }) => role),
  );
  const [editedIndex, setEditedIndex] = useState(-1);
  const history = useMemo(
    () => parseFirstRows(table, { defaultUnit: unit, ...job.options, columnRoles }),
    [table, unit, job.options, columnRoles],
  );
  const columns = applyColumnRoles(table.columns, columnRoles);
  const missingLabels = listMissingRoles(columnRoles).map((role) => COLUMN_ROLE_LABELS[role]);
  const [skippedRow] = history.skippedRows;
  const editedColumn = columns[editedIndex];
  const goBack = (): void => setImportFlow(previousFlow ?? { step: 'start' });
  useAndroidBack(goBack);
  return (
    <Screen
      header={<ScreenHeader title="Match the columns" subtitle={job.fileName} onBack={goBack} />}
      footer={
        <>
          {missingLabels.length > 0 && (
            <Text role="status" variant="caption" color="textSecondary" align="center">
              Still needed: {missingLabels.join(', ')}
            </Text>
          )}
          <Button
            label="Continue"
            disabled={missingLabels.length > 0}
            onPress={() => updateImportOptions({ columnRoles })}
          />
        </>
      }
    >
      <SheetChips sheets={sheets} job={job} />
      <Text color="textSecondary">Tap a column to say what it holds.</Text>
      <ListSection>
        {columns.map((column, index) => (
          <ColumnRow key={index} column={column} onPress={() => setEditedIndex(index)} />
        ))}
      </ListSection>
      <FirstWorkoutCard history={history} mapping={job.mapping} />
      {missingLabels.length === 0 && history.workouts.length === 0 && skippedRow && (
        <Notice
          tone="error"
          message={`Line ${skippedRow.lineNumber}: ${SKIP_REASON_MESSAGES[skippedRow.reason]}.`}
        />
      )}
      {editedColumn && (
        <ColumnRoleSheet
          column={editedColumn}
          onSelect={(role) => setColumnRoles(assignColumnRole(columnRoles, editedIndex, role))}
          onClose={() => setEditedIndex(-1)}
        />
      )}
    </Screen>
  );
}
