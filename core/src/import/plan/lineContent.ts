import { mentionsExercise } from '../exerciseInference';
import { isSchemeOnly, parseClauses, type Clause } from './clauses';
import { findHeadingKind, isStructuralLine, SECTION_PATTERN, type HeadingKind } from './headings';
import { isPlausibleName } from './names';
import { cleanLine, normalizeNotation } from './normalization';
import { joinNotes } from './notes';
import { readPrescription, type Prescription } from './prescription';
import { parseScheme } from './scheme';
import { isColumnName, type TableHeader } from './tableHeaders';
import { parseTableRow, type TableRow } from './tableRows';
import { tokenizeLine } from './tokenizer';
import { getWeekKey } from './weeks';

const MAX_INLINE_HEADING_LENGTH = 40;

/** `2.`, `b)`, `Set 1:`, a tier such as `T1`, or a section or field name before a colon. */
const ITEM_LABEL = new RegExp(
  String.raw`^(?:\(?\d{1,2}(?:[.:](?!\d)|\)| ?-(?= ?[a-z])(?!arm|deg|sets?\b|reps?\b|day|week|min))|[a-z][.)](?= )|set \d+\b ?[-:.)]?|t[1-4][a-c]?\b ?[-:.)]?|${SECTION_PATTERN}(?::| -)|(?:name|target|scheme|prescription|sets ?[x×/] ?reps):) ?(?=.)`,
  'i',
);
/** `A1` and `1a`. Captures the part that the members of a superset share. */
const SUPERSET_LABEL = /^(?:([a-h])\d|(\d{1,2})[a-d])\b ?[-:.)]? ?(?=.)/i;
/** Captures the words before the kind of group, as in `Arm superset`, and the kind. */
const GROUP_LABEL =
  /^((?:[\p{L}&/]+ ){0,3}?)(super[- ]?set|ss|tri[- ]?set|giant set|circuit)\b(?: #?[a-z\d]\b(?! ?(?:×|sets|rounds|-\d)))?[-: ]*/iu;
const ROUND_COUNT =
  /^(?:repeat |do |complete )?(\d+)(?:-\d+)? (?:rounds|times)(?: of)?(?:[.:]?$|[.,] rest\b)/i;
/** A scheme for the exercises below: `all 3×10`, or `3×10 each`. */
const SHARED_SCHEME =
  /(?:^|[-,:( ]+)(?:(?:do )?(?:all|everything|(?:each|every) (?=exercise))(?: ?exercises?| lifts)?(?: are| for| at)?:? (\d[^()]*)|(\d[^():]*?) (?:each|for all|for everything|on everything)(?: exercises?)?)\)?[.:]?$/i;
const BRACKETED_SCHEME = / ?\((?:[^()\d]*, )?(\d[^()]*)\):?$/;
const HEADING_MARKUP = /^\s*(?:#+ |\*\*.*\*\*\s*$|==|<h\d>)|:\s*$/;

export type LineContent = (
  | { kind: 'blank' | 'structure' | 'unmatched' }
  /** Holds only a `sharedPrescription`. */
  | { kind: 'scheme' }
  | { kind: 'heading'; name: string; headingKind: HeadingKind }
  /** Opens a superset or circuit of the next `size` exercises. */
  | { kind: 'group'; size: number; roundCount: number | null }
  | { kind: 'items'; clauses: Clause[]; supersetLabel?: string; dayName?: string }
) & {
  /** Applies to the exercises below that state none of their own. */
  sharedPrescription?: Prescription;
};

function parseGroup(text: string): LineContent | undefined {
  const roundCount = ROUND_COUNT.exec(text)?.[1];
  if (roundCount) return { kind: 'group', size: Infinity, roundCount: Number(roundCount) };
  const [label, prefix = '', groupName = ''] = GROUP_LABEL.exec(text) ?? [];
  if (!label || mentionsExercise(prefix) || findHeadingKind(prefix) === 'numberedDay')
    return undefined;
  if (prefix && !isPlausibleName(prefix)) return undefined;
  const remainingText = text.slice(label.length);
  const clauses = parseClauses(remainingText.replace(/ \/ (?=\D)/g, ' + '));
  if (clauses.length > 0) {
    const supersetClauses = clauses.map((clause, index) => ({ ...clause, isSuperset: index > 0 }));
    return {
      kind: 'items',
      clauses: supersetClauses,
      supersetLabel: clauses.length === 1 ? label : undefined,
    };
  }
  const scheme = parseScheme(tokenizeLine(remainingText));
  if (remainingText && !scheme && !findHeadingKind(remainingText.replace(/[()]/g, '')))
    return undefined;
  const size = /^s/i.test(groupName) ? 2 : /^t/i.test(groupName) ? 3 : Infinity;
  const bareCount = scheme?.target?.kind === 'n' ? scheme.target.value : null;
  return {
    kind: 'group',
    size,
    roundCount: scheme?.setCount ?? bareCount,
    sharedPrescription: findFullPrescription(remainingText),
  };
}

/** Parses `Monday: Squat 3×5, Bench 3×5`. `Monday - Squat` is only a heading. */
function parseInlineDay(text: string): LineContent | undefined {
  const candidates = [...text.slice(0, MAX_INLINE_HEADING_LENGTH).matchAll(/: ?| - | /g)].flatMap(
    ({ 0: separator, index }) => {
      const dayName = text.slice(0, index);
      const headingKind = findHeadingKind(dayName);
      if (
        !headingKind ||
        (separator === ' ' &&
          (headingKind !== 'numberedDay' || /[-:]| .* .* | \D{6}/.test(dayName)))
      ) {
        return [];
      }
      const clauses = parseClauses(text.slice(index + separator.length));
      const [firstClause] = clauses;
      if (!firstClause || (!firstClause.scheme && clauses.length === 1) || dayName.includes('×')) {
        return [];
      }
      const isKnown = firstClause.exercise !== undefined;
      if (!isKnown && (separator === ' ' || findHeadingKind(firstClause.exerciseName))) return [];
      // Before one exercise, a letter or a muscle labels that exercise: `A: Squat 5×5`, `Chest: Bench 3×8`.
      const isLabel = clauses.length === 1 && (dayName.length === 1 || headingKind === 'muscle');
      return [{ clauses, isKnown, dayName: isLabel ? undefined : dayName }];
    },
  );
  const candidate = candidates.find(({ isKnown }) => isKnown) ?? candidates.at(-1);
  return candidate && { kind: 'items', clauses: candidate.clauses, dayName: candidate.dayName };
}

function findFullPrescription(text: string): Prescription | undefined {
  const tokens = tokenizeLine(normalizeNotation(text));
  // The numbers before the scheme belong to a heading, as in `Day 2 - Heavy 5×5`.
  const startIndex = tokens.findIndex(
    ({ kind }, index) => kind === 'S' || tokens[index + 1]?.kind === 'x',
  );
  const schemeTokens = startIndex < 0 ? [] : tokens.slice(startIndex);
  const scheme = parseScheme(schemeTokens);
  return scheme?.setCount && scheme.target ? readPrescription(schemeTokens) : undefined;
}

/** Parses `Push (all 3×10)`, `Accessories (3×12)` and `All exercises 3×10`. */
function parseSharedScheme(cleanText: string, isMarkedAsHeading: boolean): LineContent | undefined {
  const explicitMatch = SHARED_SCHEME.exec(cleanText);
  const match = explicitMatch ?? BRACKETED_SCHEME.exec(cleanText);
  const schemeText = match?.[1] ?? match?.[2] ?? '';
  const sharedPrescription = findFullPrescription(schemeText);
  if (!match || !sharedPrescription || !isSchemeOnly(normalizeNotation(schemeText)))
    return undefined;
  const name = cleanText.slice(0, match.index);
  // Alone on a line, `3×10 each` continues the exercise above it.
  if (!name) return /each$/i.test(cleanText) ? undefined : { kind: 'scheme', sharedPrescription };
  const isLabel = isMarkedAsHeading ? !mentionsExercise(name) : explicitMatch?.[1] !== undefined;
  const content = parseContent(name, isLabel);
  const isHeading = ['heading', 'structure', 'group'].includes(content.kind);
  return isHeading ? { ...content, sharedPrescription } : undefined;
}

function parseContent(cleanText: string, isMarkedAsHeading = false): LineContent {
  if (isStructuralLine(normalizeNotation(cleanText))) return { kind: 'structure' };
  const supersetMatch = SUPERSET_LABEL.exec(cleanText);
  const unlabelledText = cleanText.replace(supersetMatch ? SUPERSET_LABEL : ITEM_LABEL, '');
  const text = normalizeNotation(unlabelledText);
  const compoundContent = parseGroup(text) ?? parseInlineDay(text);
  if (compoundContent) return compoundContent;

  const name = unlabelledText.replace(/:$/, '');
  const headingKind = findHeadingKind(text);
  if (headingKind) {
    return { kind: 'heading', name, headingKind, sharedPrescription: findFullPrescription(text) };
  }
  if (isColumnName(cleanText)) return { kind: 'structure' };
  const clauses = parseClauses(text);
  if (clauses.length > 0) {
    return { kind: 'items', clauses, supersetLabel: supersetMatch?.[1] ?? supersetMatch?.[2] };
  }
  return isMarkedAsHeading && isPlausibleName(name)
    ? { kind: 'heading', name, headingKind: 'label' }
    : { kind: 'unmatched' };
}

/** Parses an exercise once for each of its schemes, and joins the weeks in one clause. */
export function parseRow({ nameText, schemes, note, dayName }: TableRow): LineContent | undefined {
  const separator = /\d\W*$/.test(nameText) ? ',' : ':';
  const results = schemes.flatMap(({ text, weekNames }) => {
    const content = parseContent(`${nameText}${separator} ${text}`);
    return content.kind === 'items' ? { content, weekNames } : [];
  });
  const content = results[0]?.content;
  if (!content) return undefined;
  const clauses = content.clauses.map((clause, index): Clause => {
    const weeks = results.flatMap((result) => {
      const weekClause = result.content.clauses[index];
      return weekClause ? result.weekNames.map((name) => ({ ...weekClause, name })) : [];
    });
    const hasOneNote = weeks.every((week) => week.note === clause.note);
    const notes = hasOneNote
      ? [clause.note]
      : weeks.map((week) => week.note && `${getWeekKey(week.name)}: ${week.note}`);
    return { ...clause, note: joinNotes([...notes, note]), ...(weeks.length > 0 && { weeks }) };
  });
  return { ...content, clauses, dayName: dayName ?? content.dayName };
}

export function parseLine(line: string, tableHeader: TableHeader | undefined): LineContent {
  if (!line.trim()) return { kind: 'blank' };
  // A spreadsheet pads a heading with empty cells.
  const cleanText = cleanLine(line.replace(/(?<![,;])[,;]+\s*$/, ''));
  if (!/[\p{L}\p{N}]/u.test(cleanText)) return { kind: 'structure' };
  const row = tableHeader && parseTableRow(line, tableHeader);
  const rowContent = row && parseRow(row);
  if (rowContent) return rowContent;
  // The index of a table row is not a set count.
  const text =
    tableHeader?.columns[0]?.role === 'index'
      ? cleanText.replace(/^\d+ (?=\p{L}{2})(?!sets?\b)/iu, '')
      : cleanText;
  const isMarkedAsHeading = HEADING_MARKUP.test(line);
  return parseSharedScheme(text, isMarkedAsHeading) ?? parseContent(text, isMarkedAsHeading);
}

export function removeItemLabel(line: string): string {
  return cleanLine(line).replace(ITEM_LABEL, '');
}
