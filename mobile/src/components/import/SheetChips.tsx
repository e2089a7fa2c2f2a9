import type { ReactElement } from 'react';
import { selectImportSheet } from '../../actions/import/historyFile';
import type { OpenFile } from '../../stores/import/importFlowStore';
import { ChipGroup } from '../ui';

const MAX_LABEL_LENGTH = 30;

/** The choice among a workbook's sheets. */
export function SheetChips({ sheets, job }: Pick<OpenFile, 'sheets' | 'job'>): ReactElement | null {
  if (sheets.length < 2) return null;
  const options = sheets.map(({ name }, index) => ({
    value: index,
    label: name.slice(0, MAX_LABEL_LENGTH),
  }));
  return (
    <ChipGroup
      label="Sheet"
      options={options}
      value={job.sheetIndex ?? 0}
      onChange={selectImportSheet}
    />
  );
}
