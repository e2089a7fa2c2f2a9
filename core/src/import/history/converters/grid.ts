import { mentionsExercise } from '../../exerciseInference';
import { assertWithinLimit } from '../../limits';
import type { TableRow } from '../csv';
import { isDateText } from '../dates';
import { MAX_USUAL_REPS } from '../setNotation';
import type { ConvertedTable } from './convertedTable';

const MAX_HEADER_INDEX = 10;
const PRODUCT = /\d ?[a-z]{0,3} ?[x×*@] ?\d/i;
const WEIGHT_AND_REPS = /^(\d{2,3}(?:\.\d+)?)\*?((?:, ?[12]?\d){1,20})$/;
const NOTE_LABEL = /note|comment/i;

/** Rewrites `110,5,5,4` as `110x5/5/4`, in a sheet whose longer lists show that `130,5` is no fraction. */
function rewriteRepLists(rows: readonly TableRow[]): readonly TableRow[] {
  const isLongList = (text: string): boolean =>
    WEIGHT_AND_REPS.test(text) && text.split(',').length > 2 && parseFloat(text) > MAX_USUAL_REPS;
  if (!rows.some(({ cells }) => cells.some(isLongList))) return rows;
  const rewriteCell = (text: string): string => {
    const [weight, ...reps] = WEIGHT_AND_REPS.test(text) ? text.split(',').map(parseFloat) : [];
    return weight && weight >= 2 * Math.max(...reps) ? `${weight}x${reps.join('/')}` : text;
  };
  return rows.map((row) => ({ ...row, cells: row.cells.map(rewriteCell) }));
}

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
  const bodyRows = rewriteRepLists(tableRows.slice(headerIndex + 1));
  const noteIndex = labels.findIndex((label) => NOTE_LABEL.test(label));
  const noteRole = hasDateColumns ? 'note' : 'workoutNote';
  const columnIndexes = labels.flatMap((label, index) => {
    const hasSets = hasDateColumns
      ? isDateText(label)
      : mentionsExercise(label) || bodyRows.some(({ cells }) => PRODUCT.test(cells[index] ?? ''));
    return index > 0 && hasSets && !NOTE_LABEL.test(label) ? index : [];
  });

  const rows: ConvertedTable['rows'] = [];
  for (const { lineNumber, cells } of bodyRows) {
    for (const index of columnIndexes) {
      const [startedAt, exerciseName] = hasDateColumns
        ? [labels[index], cells[0]]
        : [cells[0], labels[index]];
      const text = cells[index]?.trim();
      // A lone number is a weight without reps, which the parser lists as skipped.
      if (text)
        rows.push({
          lineNumber,
          cells: {
            startedAt,
            exerciseName,
            [noteRole]: cells[noteIndex],
            [PRODUCT.test(text) ? 'reps' : 'weight']: text,
          },
        });
    }
    assertWithinLimit('rows', rows.length);
  }
  if (!rows.some(({ cells }) => cells.reps)) return undefined;
  return {
    source: 'other',
    labels: {
      startedAt: 'Date',
      exerciseName: 'Exercise',
      reps: 'Sets',
      weight: 'Weight',
      [noteRole]: 'Notes',
    },
    rows,
  };
}
