import type { ColumnRole } from '../../models/importOptions';

type Roles = readonly (ColumnRole | null)[];

/** FitNotes does not quote a comma in a name, which shifts the category into the weight column. */
export function joinSplitName(cells: string[], roles: Roles): void {
  const nameIndex = roles.indexOf('exerciseName');
  const weightIndex = roles.indexOf('weight');
  const shift = cells.slice(weightIndex).findIndex((cell) => !/^\s*[^\s\d.,+-]/.test(cell));
  if (shift > 0 && nameIndex < weightIndex && cells.length > roles.findLastIndex(Boolean) + shift) {
    cells.splice(nameIndex, shift + 1, cells.slice(nameIndex, nameIndex + shift + 1).join(','));
  }
}

/** Joins a last column of notes whose delimiters are not quoted. A letter there shows that no earlier cell has shifted. */
export function joinSplitNote(cells: string[], roles: Roles): void {
  const noteIndex = roles.length - 1;
  if (
    cells.length > roles.length &&
    roles[noteIndex] === 'note' &&
    /\p{L}/u.test(cells[noteIndex] ?? '')
  ) {
    cells.push(cells.splice(noteIndex).join(','));
  }
}

/** Removes blank cells past the header, unless a split cell can have shifted the weight or reps. */
export function removeTrailingCells(cells: string[], roles: Roles): void {
  if (cells.length <= roles.length || cells.slice(roles.length).join('').trim()) return;
  const lastIndex = roles.findLastIndex((role) => role === 'weight' || role === 'reps');
  if (cells[lastIndex]?.trim() && !/^\s*\d/.test(cells[lastIndex + 1] ?? ''))
    cells.length = roles.length;
}
