import { parseClauses } from './clauses';
import { findDayOrdinal, findHeadingKind } from './headings';
import { cleanLine, normalizeNotation } from './normalization';
import {
  deskewLines,
  groupBoxesIntoRows,
  isSameRow,
  type Quadrilateral,
  type TextBox,
} from './pageGeometry';

/** A heading or label may start this many text heights to the left of its column's exercises. */
const MAX_OUTDENT = 2.5;

export interface RecognizedLine {
  text: string;
  /** `null` when the recogniser reports no position. */
  corners: Quadrilateral | null;
}

/** The rows from a day's heading, or from the top of a column, up to the next heading. */
interface PageBlock {
  heading: TextBox | undefined;
  rows: string[];
}

const getNotation = ({ text }: TextBox): string => normalizeNotation(cleanLine(text));
const isHeading = (box: TextBox): boolean => findHeadingKind(getNotation(box)) !== undefined;
const isExercise = (box: TextBox): boolean =>
  !isHeading(box) && parseClauses(getNotation(box)).length > 0;

/** Groups the exercise names into stacks that overlap horizontally, from left to right. */
function groupExerciseStacks(boxes: readonly TextBox[]): [TextBox, ...TextBox[]][] {
  const stacks: [TextBox, ...TextBox[]][] = [];
  for (const box of boxes.filter(isExercise).sort((left, right) => left.left - right.left)) {
    const stack = stacks.at(-1);
    const overlapCount = stack?.filter(({ right }) => right > box.left).length ?? 0;
    if (stack && overlapCount * 2 > stack.length) stack.push(box);
    else stacks.push([box]);
  }
  return stacks;
}

/** Divides the page before each stack of exercises that has schemes of its own. A table has one stack. */
function splitColumns(boxes: readonly TextBox[]): TextBox[][] {
  const columns: TextBox[][] = [];
  let remainingBoxes = [...boxes];
  for (const stack of groupExerciseStacks(boxes).slice(1).reverse()) {
    const [{ left, height }] = stack;
    // A number just left of the stack is the last cell of the neighbouring table.
    const column = remainingBoxes.filter(
      (box) =>
        box.left >= left - MAX_OUTDENT * height && (box.right > left || /^\p{L}/u.test(box.text)),
    );
    const hasSchemes = column.filter(({ text }) => /\d/.test(text)).length * 2 > stack.length;
    if (!column.some(isHeading) && !(stack.length > 1 && hasSchemes)) continue;
    columns.unshift(column);
    remainingBoxes = remainingBoxes.filter((box) => !column.includes(box));
  }
  return [remainingBoxes, ...columns];
}

function splitBlocks(column: readonly TextBox[]): PageBlock[] {
  const blocks: PageBlock[] = [];
  for (const row of groupBoxesIntoRows(column)) {
    const heading = isHeading(row[0]) ? row[0] : undefined;
    if (heading || blocks.length === 0) blocks.push({ heading, rows: [] });
    blocks.at(-1)?.rows.push(row.map(({ text }) => text).join('\t'));
  }
  return blocks;
}

/** Days follow their numbers or weekdays, else a grid is read across, else each column is read down. */
function orderBlocks(blocksByColumn: readonly PageBlock[][]): PageBlock[] {
  const blocks = blocksByColumn.flat();
  const preamble = blocks.slice(0, 1).filter(({ heading }) => !heading);
  const days = blocks.flatMap(({ heading, rows }) =>
    heading ? [{ heading, rows, ordinal: findDayOrdinal(heading.text) }] : [],
  );
  const isFlowingText = preamble.length + days.length < blocks.length;
  if (blocksByColumn.length === 1 || isFlowingText) return blocks;

  const ordinals = new Set(days.flatMap(({ ordinal }) => ordinal ?? []));
  if (ordinals.size === days.length) {
    return [...preamble, ...days.sort((left, right) => (left.ordinal ?? 0) - (right.ordinal ?? 0))];
  }
  const firstColumnHeadings = blocksByColumn[0]?.flatMap(({ heading }) => heading ?? []) ?? [];
  const getGridRow = (day: { heading: TextBox }): number =>
    firstColumnHeadings.findIndex((heading) => isSameRow(heading, day.heading));
  const isGrid = ordinals.size === 0 && days.every((day) => getGridRow(day) >= 0);
  return isGrid
    ? [...preamble, ...days.sort((left, right) => getGridRow(left) - getGridRow(right))]
    : blocks;
}

/** Returns the text of a photographed plan in reading order, with a tab between the cells of a row. */
export function reconstructRows(lines: readonly RecognizedLine[]): string[] {
  const positionedLines = lines.flatMap(({ text, corners }) =>
    corners ? [{ text, corners }] : [],
  );
  const blocks = orderBlocks(splitColumns(deskewLines(positionedLines)).map(splitBlocks));
  return [
    ...blocks.flatMap(({ rows }) => rows),
    ...lines.filter(({ corners }) => !corners).map(({ text }) => text),
  ];
}
