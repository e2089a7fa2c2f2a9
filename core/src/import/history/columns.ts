import type { ColumnRole } from '../../models/importOptions';
import { decideRole } from './columnValues';
import type { TableRow } from './csv';
import { findWeightUnit, matchLabel, type LabelMatch } from './labels';
import type { SourceDefinition } from './sources';

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 40;
/** The rows whose values decide an ambiguous label and give the samples. */
const INSPECTED_ROW_COUNT = 500;
/** Apps write these in the columns that a row does not use. */
const EMPTY_VALUE = /^\s*(?:0(?:[.,]0+)?|-|n\/?a|null|false)?\s*$/i;
const JOINED_ROLES: readonly ColumnRole[] = ['note', 'workoutNote'];
const PER_SET_ROLES: readonly ColumnRole[] = ['reps', 'weight', 'rpe'];

export interface HistoryColumn {
  label: string;
  /** `null` for a column that is not used. */
  role: ColumnRole | null;
  /** The unit that the label states. */
  unit: string | undefined;
  /** The first distinct values; empty for a column without data. */
  samples: string[];
}

/** Returns the roles that are still needed before a row can be read. */
export function listMissingRoles(roles: readonly (ColumnRole | null | undefined)[]): ColumnRole[] {
  const hasMeasure = roles.includes('setDuration') || roles.includes('distance');
  const requiredRoles: ColumnRole[] = [
    'startedAt',
    'exerciseName',
    ...(hasMeasure ? [] : ['reps' as const]),
  ];
  return requiredRoles.filter((role) => !roles.includes(role));
}

export function applyColumnRoles(
  columns: HistoryColumn[],
  roles?: readonly (ColumnRole | null)[],
): HistoryColumn[] {
  return roles
    ? columns.map((column, index) => ({ ...column, role: roles[index] ?? null }))
    : columns;
}

/** Gives the column at `index` a role, and takes it from any other column unless several can have it. */
export function assignColumnRole(
  roles: readonly (ColumnRole | null)[],
  index: number,
  role: ColumnRole | null,
): (ColumnRole | null)[] {
  const isRepeatable = role !== null && [...JOINED_ROLES, ...PER_SET_ROLES].includes(role);
  return roles.map((other, otherIndex) => {
    if (otherIndex === index) return role;
    // Columns of sets between two names show a row with several exercises.
    const rolesBetween = roles.slice(Math.min(index, otherIndex), Math.max(index, otherIndex));
    const isOtherExercise =
      role === 'exerciseName' && rolesBetween.filter((between) => between === 'reps').length > 1;
    return other === role && !isRepeatable && !isOtherExercise ? null : other;
  });
}

/** Whether the roles can be used without asking. An unused column of numbers may be the weight or the reps. */
export function isLayoutRecognized(columns: readonly HistoryColumn[]): boolean {
  const roles = columns.map(({ role }) => role);
  const hasUnusedNumbers = columns.some(
    ({ role, samples }) => !role && samples.some((text) => /^\d/.test(text)),
  );
  return (
    listMissingRoles(roles).length === 0 &&
    (!hasUnusedNumbers || (roles.includes('weight') && roles.includes('reps')))
  );
}

export function listSamples(rows: readonly TableRow[], index: number): string[] {
  const samples = new Set<string>();
  let previousText = '';
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
    const text = rows[rowIndex]?.cells[index];
    if (text && text !== previousText) {
      previousText = text;
      const sample = text.trim().slice(0, MAX_SAMPLE_LENGTH);
      if (!EMPTY_VALUE.test(sample)) samples.add(sample);
    }
    if (samples.size >= (rowIndex < INSPECTED_ROW_COUNT ? SAMPLE_COUNT : 1)) break;
  }
  return [...samples];
}

/** Whether `other` takes the role from `match`. Repeated and numbered labels are further sets or exercises. */
function isSupersededBy(match: LabelMatch, other: LabelMatch, isOtherEarlier: boolean): boolean {
  // Beside a column for each set, these hold totals or targets.
  if (other.isNumbered && other.role === 'reps' && !match.isNumbered) {
    if (match.role === 'reps' || match.role === 'setCount') return true;
  }
  if (other.role !== match.role || match.isNumbered || JOINED_ROLES.includes(match.role))
    return false;
  if (other.isNumbered || other.rank !== match.rank)
    return other.isNumbered || other.rank < match.rank;
  return isOtherEarlier && other.key !== match.key;
}

/** `labels` are as written, and `knownLabels` in a language that `matchLabel` knows. */
export function detectColumns(
  labels: readonly string[],
  knownLabels: readonly string[],
  rows: readonly TableRow[],
  { rolesByKey, hasRoundedConversions }: SourceDefinition,
): HistoryColumn[] {
  const labelMatches = knownLabels.map(matchLabel);
  const inspectedRows = rows.slice(0, INSPECTED_ROW_COUNT);
  const bodyweightIndex = labelMatches.findIndex((match) => match?.role === 'bodyweight');
  const loggedUnit = hasRoundedConversions
    ? findWeightUnit(rows.at(-1)?.cells[bodyweightIndex] ?? '')
    : undefined;
  const matches = labelMatches.map((match, index) => {
    if (loggedUnit && match?.role === 'weight' && match.unit !== loggedUnit) return undefined;
    const role =
      match && (rolesByKey?.[match.key] ?? decideRole(index, labelMatches, inspectedRows));
    // A role that only the values suggest ranks below every label that names it.
    return match && role
      ? { ...match, role, rank: role === match.role ? match.rank : Infinity }
      : undefined;
  });
  return labels.map((label, index) => {
    const match = matches[index];
    const isUsed =
      match &&
      !matches.some(
        (other, otherIndex) =>
          other && other !== match && isSupersededBy(match, other, otherIndex < index),
      );
    return {
      label: label.trim().slice(0, MAX_SAMPLE_LENGTH) || `Column ${index + 1}`,
      role: isUsed ? match.role : null,
      unit: match?.unit ?? findWeightUnit(label),
      samples: listSamples(rows, index),
    };
  });
}
