import type { TableRow } from '../csv';
import { isDateText } from '../dates';
import { matchLabel, type LabelMatch } from '../labels';
import type { ConvertedCells, ConvertedTable } from './convertedTable';

const LABELS: ConvertedCells = {
  workoutName: 'Workout',
  startedAt: 'Date',
  workoutDuration: 'Duration',
  exerciseName: 'Exercise',
  equipment: 'Equipment',
  blockNumber: 'Exercise number',
  supersetGroup: 'Superset',
  setOrder: '#',
  weight: 'KG or LBS',
  reps: 'REPS',
  rir: 'RIR',
  setDuration: 'SECS or MINS',
  distance: 'KM or MI',
  note: 'Note',
};

const SUPERSET = /supers(?:et|atz) (\d+)/i;

const isSetHeader = ({ cells }: TableRow): boolean =>
  cells[0]?.trim() === '#' && matchLabel(cells[1] ?? '') !== undefined;
const splitParts = (text: string): string[] => text.split('·').map((part) => part.trim());

function readSetCells(
  cells: readonly string[],
  columns: readonly (LabelMatch | undefined)[],
): ConvertedCells {
  const setCells: ConvertedCells = {};
  for (const [index, column] of columns.entries()) {
    const text = cells[index] ?? '';
    if (!column || !/\d/.test(text)) continue;
    const role = column.role === 'workoutDuration' ? 'setDuration' : column.role;
    setCells[role] = column.unit && !/[:a-z]/i.test(text) ? `${text} ${column.unit}` : text;
  }
  return setCells;
}

/** A workout's start precedes its duration, unlike a date in a note or a line of metadata. */
function findStartIndex(cells: readonly string[]): number {
  return cells.slice(0, 2).findLastIndex((text, index) => {
    const hasTime = /^\d\S+ \d\d?:\d\d/.test(text) && cells.length > index + 1;
    return isDateText(text) && (hasTime || /^\d/.test(cells[index + 1] ?? ''));
  });
}

/** The file has a line per workout, then a line and a small table per exercise. */
export function convertAlphaProgression(
  tableRows: readonly TableRow[],
): ConvertedTable | undefined {
  if (!tableRows.some(isSetHeader)) return undefined;
  const rows: ConvertedTable['rows'] = [];
  let workout: ConvertedCells = {};
  let exercise: ConvertedCells | undefined;
  let columns: (LabelMatch | undefined)[] = [];
  let previousText = '';
  for (const row of tableRows) {
    const cells = row.cells.map((cell) => cell.trim());
    const [firstText = '', secondText = ''] = cells;
    const addSet = (setCells: ConvertedCells): void => {
      rows.push({ lineNumber: row.lineNumber, cells: { ...workout, ...exercise, ...setCells } });
    };
    const dateIndex = findStartIndex(cells);
    const [, blockNumber, description] = /^(\d+)\.\s(.+)/.exec(firstText) ?? [];
    if (isSetHeader(row)) {
      columns = cells.map(matchLabel);
    } else if (secondText && !description && dateIndex < 0) {
      const setCells = readSetCells(cells, columns);
      // A set that was not done has dashes.
      if (exercise && !isDateText(secondText) && Object.keys(setCells).length > 0)
        addSet({ ...setCells, setOrder: firstText });
    } else if (dateIndex >= 0) {
      const [workoutName] = splitParts(dateIndex > 0 ? firstText : previousText);
      workout = { workoutName, startedAt: cells[dateIndex], workoutDuration: cells[dateIndex + 1] };
    } else if (description) {
      const [exerciseName, equipment = ''] = splitParts(description);
      const supersetGroup = SUPERSET.exec(cells.join())?.[1];
      const details = cells
        .slice(1)
        .flatMap((cell) => cell.split('<br>'))
        .map(splitParts);
      const isWarmup = ([, weight = '', reps = '']: string[]): boolean =>
        /^[+-]?\d/.test(weight) && /^\d/.test(reps);
      const notes = details.filter((parts) => !isWarmup(parts)).flat();
      exercise = {
        exerciseName,
        equipment: /\d/.test(equipment) ? '' : equipment,
        blockNumber,
        supersetGroup,
        note: notes.filter((text) => text.replace(SUPERSET, '')).join('\n'),
      };
      for (const [, weight, reps = ''] of details.filter(isWarmup)) {
        addSet({ setOrder: 'W', weight, reps: /\d+/.exec(reps)?.[0] });
      }
    }
    previousText = firstText;
  }
  return exercise && { source: 'alphaProgression', labels: LABELS, rows };
}
