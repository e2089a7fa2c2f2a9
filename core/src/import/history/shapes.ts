import { columnRoleSchema, type ColumnRole } from '../../models/importOptions';
import type { HistoryColumn } from './columns';
import { rejectCell } from './errors';
import { isSingleValue, parseSetCell, parseSetList, splitWeightList } from './setLists';
import { detectSetNotation, type SetNotation } from './setNotation';
import type { HistoryTable } from './table';

/** The text of each role for one set; empty where the file has none. */
export type RowTexts = Record<ColumnRole, string>;

const EMPTY_TEXTS = Object.fromEntries(
  columnRoleSchema.options.map((role) => [role, '']),
) as RowTexts;
/** In a row with several exercises, a column with one of these roles belongs to the exercise on its left. */
const EXERCISE_ROLES: readonly ColumnRole[] = [
  'exerciseName',
  'equipment',
  'muscleGroup',
  'setCount',
  'weight',
  'reps',
  'rpe',
  'rir',
  'setDuration',
  'distance',
  'note',
];
/** A sheet may state these on a workout's first row only. */
const WORKOUT_ROLES: readonly ColumnRole[] = [
  'startedAt',
  'startTime',
  'workoutKey',
  'workoutName',
];

interface IndexedColumn {
  role: ColumnRole;
  unit: string | undefined;
  index: number;
  /** The number in the label, as in `Set 2`, or 0. */
  ordinal: number;
}

/** Copies cells to the roles of their columns. */
type CellCopier = (cells: readonly string[], texts: RowTexts) => RowTexts;

/** The columns of one exercise. */
interface ExerciseShape {
  copyCells: CellCopier;
  /** One for each set when sets have columns of their own. */
  setCopiers: CellCopier[];
}

/** Returns the number of fraction digits, -1 for a multiple of 5, and `Infinity` for a cell without a weight. */
function getPrecision(text: string): number {
  if (!/[1-9]/.test(text)) return Infinity;
  return /[.,](\d{0,20}[1-9])/.exec(text)?.[1]?.length ?? (parseInt(text, 10) % 5 === 0 ? -1 : 0);
}

/** Merges two columns with one role. Of a weight in both units, the rounder one was typed. */
function mergeTexts(role: ColumnRole, text: string, otherText: string): string {
  if (!text.trim() || !otherText.trim()) return text.trim() ? text : otherText;
  if (role === 'note' || role === 'workoutNote') return `${text}\n${otherText}`;
  const isWeight = role === 'weight' || role === 'bodyweight';
  return isWeight && getPrecision(otherText) < getPrecision(text) ? otherText : text;
}

function createCellCopier(
  columns: readonly IndexedColumn[],
  allColumns: readonly IndexedColumn[],
): CellCopier {
  const steps = columns.map((column) => ({
    ...column,
    isRepeated: columns.find(({ role }) => role === column.role) !== column,
    // The readers know the unit of each role's first column only.
    unit:
      allColumns.find(({ role }) => role === column.role)?.unit === column.unit
        ? undefined
        : column.unit,
  }));
  return (cells, texts) => {
    for (const { role, index, unit, isRepeated } of steps) {
      const cell = cells[index] ?? '';
      const text = unit && /\d$/.test(cell.trim()) ? `${cell} ${unit}` : cell;
      texts[role] = isRepeated ? mergeTexts(role, texts[role], text) : text;
    }
    return texts;
  };
}

function createExerciseShape(
  columns: readonly IndexedColumn[],
  allColumns: readonly IndexedColumn[],
): ExerciseShape {
  const listColumns = (role: ColumnRole): IndexedColumn[] =>
    columns
      .filter((column) => column.role === role)
      .sort((left, right) => left.ordinal - right.ordinal);
  const isPerSet = (list: readonly IndexedColumn[]): boolean =>
    list.length > 1 && list.every(({ unit }) => unit === list[0]?.unit);
  const [repsColumns, weightColumns] = [listColumns('reps'), listColumns('weight')];
  const setCount = (
    repsColumns.length <= 1 && isPerSet(weightColumns) ? weightColumns : repsColumns
  ).length;
  const setColumnLists = (setCount > 1 ? EXERCISE_ROLES : []).map(listColumns).filter(isPerSet);
  const setColumns = setColumnLists.flat();
  return {
    copyCells: createCellCopier(
      columns.filter((column) => !setColumns.includes(column)),
      allColumns,
    ),
    setCopiers: Array.from({ length: setCount > 1 ? setCount : 0 }, (_, setIndex) =>
      createCellCopier(
        setColumnLists.flatMap((list) => list[setIndex] ?? []),
        allColumns,
      ),
    ),
  };
}

function listExerciseShapes(tableColumns: readonly HistoryColumn[]): ExerciseShape[] {
  const columns = tableColumns.flatMap(({ role, unit, label }, index) =>
    role ? { role, unit, index, ordinal: Number(/\d+/.exec(label)?.[0] ?? 0) } : [],
  );
  const [firstName, secondName] = columns.filter(({ role }) => role === 'exerciseName');
  const isRightToLeft = firstName && secondName && firstName.ordinal > secondName.ordinal;
  const orderedColumns = isRightToLeft ? [...columns].reverse() : columns;
  const startIndexes = orderedColumns.flatMap(({ role }, index) =>
    role === 'exerciseName' ? index : [],
  );
  const [firstIndex = 0] = startIndexes;
  return startIndexes.map((startIndex, exerciseIndex) => {
    const endIndex = startIndexes[exerciseIndex + 1] ?? Infinity;
    const ownColumns = orderedColumns.filter(
      ({ role }, index) =>
        index < firstIndex ||
        (index >= startIndex && index < endIndex) ||
        !EXERCISE_ROLES.includes(role),
    );
    return createExerciseShape(ownColumns, columns);
  });
}

function expandSetColumns(
  cells: readonly string[],
  texts: RowTexts,
  setCopiers: readonly CellCopier[],
  notation: SetNotation,
): RowTexts[] {
  // An unused column is blank or has 0 reps. A weight without reps is kept, so that it is reported.
  const isUsed = ({ reps, weight, setDuration }: RowTexts): boolean =>
    (/[1-9]/.test(reps) && (!texts.reps || /[\da-z]/i.test(weight))) ||
    (setDuration !== texts.setDuration && /[1-9]/.test(setDuration)) ||
    (weight !== texts.weight && /[1-9]/.test(weight) && !/[-0]/.test(reps));
  const sets = setCopiers
    .map((copyCells) => copyCells(cells, { ...texts }))
    .filter(isUsed)
    .flatMap((setTexts) =>
      setTexts.weight.trim()
        ? setTexts
        : parseSetCell(setTexts, notation).map((set) => ({ ...setTexts, ...set })),
    );
  if (sets.length > 0) return sets;
  return /[1-9]/.test(texts.reps + texts.setDuration + texts.distance)
    ? [texts]
    : rejectCell('no_set', texts.exerciseName);
}

function expandSets(
  cells: readonly string[],
  texts: RowTexts,
  { setCopiers }: ExerciseShape,
  notation: SetNotation,
): RowTexts[] {
  // As in `3×0:45`, which any reps cells only repeat.
  if (/\d ?[x×/] ?\d/.test(texts.setDuration)) {
    const durationTexts = { ...texts, reps: texts.setDuration, setCount: '', weight: '0' };
    return parseSetList(durationTexts, { ...notation, isWeightStated: false }).map(({ reps }) => ({
      ...texts,
      reps: '',
      setDuration: reps,
    }));
  }
  if (setCopiers.length > 0) return expandSetColumns(cells, texts, setCopiers, notation);
  // A numbered row is one set, also where the file repeats the count beside it.
  if (texts.setOrder.trim()) return [texts];
  const listedWeights = splitWeightList(texts.weight);
  if (!texts.setCount && isSingleValue(texts.reps)) {
    // Two numbers can also be a fraction, or one weight for each hand.
    return listedWeights.length > 2
      ? listedWeights.map((weight) => ({ ...texts, weight }))
      : [texts];
  }
  const sets = parseSetList(texts, notation);
  const weights = sets.length > 1 && listedWeights.length === sets.length ? listedWeights : [];
  return sets.map(({ reps, weight }, index) => ({
    ...texts,
    reps,
    weight: weight ?? weights[index] ?? texts.weight,
  }));
}

/** Gives a row the date, workout and exercise that it leaves blank because the row above has them. */
function fillDown(texts: RowTexts, previous: RowTexts): void {
  if (texts.startedAt.trim() && texts.startedAt !== previous.startedAt) return;
  for (const role of WORKOUT_ROLES) {
    if (!texts[role].trim()) texts[role] = previous[role];
  }
  if (!texts.exerciseName.trim() && /\d/.test(texts.reps + texts.setDuration + texts.distance)) {
    texts.exerciseName = previous.exerciseName;
    texts.equipment ||= previous.equipment;
  }
}

/**
 * Returns a function for each exercise that a row can hold, which gives the texts of each of its sets
 * or throws `CellError`. Call them with the rows in order. A result is overwritten by the next call.
 */
export function createRowExpanders(
  table: HistoryTable,
): ((cells: readonly string[]) => RowTexts[])[] {
  const { source, columns } = table;
  let notation: SetNotation | undefined;
  const hasSetLists = source === 'other' || columns.some(({ role }) => role === 'setCount');
  const previous = { ...EMPTY_TEXTS };
  return listExerciseShapes(columns).map((shape, _, shapes) => {
    const texts = { ...EMPTY_TEXTS };
    const singleSet = [texts];
    const isExpandable = hasSetLists || shape.setCopiers.length > 0;
    return (cells) => {
      shape.copyCells(cells, texts);
      if (shapes.length > 1 && !texts.exerciseName.trim()) return [];
      if (source === 'other') {
        fillDown(texts, previous);
        Object.assign(previous, texts);
      }
      return isExpandable && texts.exerciseName
        ? expandSets(cells, texts, shape, (notation ??= detectSetNotation(table)))
        : singleSet;
    };
  });
}
