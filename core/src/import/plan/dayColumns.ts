import { findHeadingKind } from './headings';
import { cleanLine, normalizeNotation } from './normalization';
import { CELL_DELIMITER, splitCells } from './tableHeaders';

const LINE_BREAK_TAG = /<br ?\/?>/;

/** Returns the index of each day's first cell when `line` is a row of several day headings. */
function findDayColumns(line: string): number[] | undefined {
  if (!CELL_DELIMITER.test(line)) return undefined;
  const cells = splitCells(line, CELL_DELIMITER);
  const cellIndexes = cells.flatMap((cell, index) => (cell ? [index] : []));
  const kinds = cellIndexes.map((index) =>
    findHeadingKind(normalizeNotation(cleanLine(cells[index] ?? ''))),
  );
  // `Monday | Push` is one heading.
  const isUniform = new Set(kinds.map((kind) => kind === 'numberedDay')).size === 1;
  return kinds.length > 1 && isUniform && kinds.every(Boolean) ? cellIndexes : undefined;
}

export interface SourceLine {
  text: string;
  /** The index in the parser's input. */
  lineIndex: number;
}

/** Rewrites each table that has one day per column as those days in sequence. */
export function unstackDayColumns(lines: readonly SourceLine[]): SourceLine[] {
  const blocks: { cellIndexes: number[] | undefined; rows: SourceLine[] }[] = [];
  for (const [index, line] of lines.entries()) {
    const cellIndexes = CELL_DELIMITER.test(lines[index + 1]?.text ?? '')
      ? findDayColumns(line.text)
      : undefined;
    const lastBlock = blocks.at(-1);
    const continuesTable =
      lastBlock?.cellIndexes &&
      !cellIndexes &&
      (CELL_DELIMITER.test(line.text) ||
        (line.text.trim() && !findHeadingKind(cleanLine(line.text))));
    if (continuesTable) lastBlock.rows.push(line);
    else blocks.push({ cellIndexes, rows: [line] });
  }
  return blocks.flatMap(({ cellIndexes, rows }) => {
    if (!cellIndexes) return rows;
    const cellsByRow = rows.map(({ text }) => splitCells(text, CELL_DELIMITER));
    return cellIndexes.flatMap((cellIndex, dayIndex) =>
      rows.flatMap(({ lineIndex }, rowIndex) => {
        const cells = cellsByRow[rowIndex]?.slice(
          dayIndex === 0 ? 0 : cellIndex,
          cellIndexes[dayIndex + 1],
        );
        if (!cells?.length) return [];
        return cells
          .join('\t')
          .split(LINE_BREAK_TAG)
          .map((text) => ({ lineIndex, text }));
      }),
    );
  });
}
