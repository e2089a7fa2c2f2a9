import { mentionsExercise } from '../../exerciseInference';
import { assertWithinLimit } from '../../limits';
import type { TableRow } from '../csv';
import { isDateText } from '../dates';
import type { ConvertedTable } from './convertedTable';

const MAX_HEADER_INDEX = 10;
const PRODUCT = /\d ?[a-z]{0,3} ?[x×*@] ?\d/i;

/** Reads a sheet with dates along one edge, exercises along the other, and sets such as `100×5` in between. */
export function convertGrid(tableRows: readonly TableRow[]): ConvertedTable | undefined {
  const headerIndex = tableRows
    .slice(0, MAX_HEADER_INDEX)
    .findIndex(
      ({ cells }) =>
        cells.slice(1).filter(isDateText).length > 1 ||
        cells.slice(1).filter(mentionsExercise).length > 1,
    );
  const labels = tableRows[headerIndex]?.cells;
  if (!labels || isDateText(labels[0] ?? '')) return undefined;
  const hasDateColumns = labels.some(isDateText);
  const columnIndexes = labels.flatMap((label, index) => {
    const hasSets = hasDateColumns
      ? isDateText(label)
      : tableRows.some(({ cells }) => PRODUCT.test(cells[index] ?? ''));
    return index > 0 && hasSets && !/note|comment/i.test(label) ? index : [];
  });

  const rows: ConvertedTable['rows'] = [];
  for (const { lineNumber, cells } of tableRows.slice(headerIndex + 1)) {
    for (const index of columnIndexes) {
      const [startedAt, exerciseName] = hasDateColumns
        ? [labels[index], cells[0]]
        : [cells[0], labels[index]];
      const text = cells[index]?.trim();
      // A lone number is a weight without reps, which the parser lists as skipped.
      if (text)
        rows.push({
          lineNumber,
          cells: { startedAt, exerciseName, [PRODUCT.test(text) ? 'reps' : 'weight']: text },
        });
    }
    assertWithinLimit('rows', rows.length);
  }
  if (!rows.some(({ cells }) => cells.reps)) return undefined;
  return {
    source: 'other',
    labels: { startedAt: 'Date', exerciseName: 'Exercise', reps: 'Sets', weight: 'Weight' },
    rows,
  };
}
