import type { Layout } from './columns';

/** FitNotes does not quote a comma in a name, which shifts the category into the weight column. */
function joinSplitName(cells: string[], { indexByColumn }: Layout): void {
  const { exerciseName: nameIndex = 0, weight: weightIndex = 0 } = indexByColumn;
  const shift = cells.slice(weightIndex).findIndex((cell) => !/^\s*[^\s\d.,+-]/.test(cell));
  const lastIndex = Math.max(...Object.values(indexByColumn));
  if (shift > 0 && nameIndex < weightIndex && cells.length > lastIndex + shift) {
    cells.splice(nameIndex, shift + 1, cells.slice(nameIndex, nameIndex + shift + 1).join(','));
  }
}

/** Nor does it quote one in the comment. A letter there shows that no earlier cell has shifted. */
function joinSplitComment(cells: string[], { indexByColumn, columnCount }: Layout): void {
  const noteIndex = indexByColumn.note;
  if (noteIndex === columnCount - 1 && /\p{L}/u.test(cells[noteIndex] ?? '')) {
    cells.push(cells.splice(noteIndex).join(','));
  }
}

/** Returns `Infinity` for a cell without a weight. */
function countFractionDigits(text: string): number {
  return /[1-9]/.test(text) ? (/[.,](\d*[1-9])/.exec(text)?.[1]?.length ?? 0) : Infinity;
}

/** Of a weight in both units, the one with fewer fraction digits was typed and the other is rounded. */
function selectTypedWeight(cells: string[], { indexByColumn, unitByColumn }: Layout): void {
  const { weight: weightIndex = 0, secondWeight: secondIndex } = indexByColumn;
  if (secondIndex === undefined) return;
  const secondText = cells[secondIndex] ?? '';
  if (countFractionDigits(secondText) < countFractionDigits(cells[weightIndex] ?? '')) {
    cells[weightIndex] = `${secondText} ${unitByColumn.secondWeight}`;
  }
}

/** Rewrites `cells` in place, so that each value is in the column that `layout` gives for it. */
export function repairRow(cells: string[], layout: Layout): void {
  if (layout.source === 'fitnotes') {
    joinSplitName(cells, layout);
    joinSplitComment(cells, layout);
  }
  selectTypedWeight(cells, layout);
}
