import { isSchemeOnly, parseClauses, type Clause } from './clauses';
import {
  findHeadingKind,
  isDayHeading,
  isStructuralLine,
  SECTION_PATTERN,
  type HeadingKind,
} from './headings';
import { isPlausibleName } from './names';
import { cleanLine, normalizeNotation } from './normalization';
import { parseScheme } from './scheme';
import { parseTableHeader, parseTableRow, type SourceLine, type TableHeader } from './tables';
import { tokenizeLine } from './tokenizer';

/** Bounds the lines that are parsed again each time a set is appended to an exercise. */
const MAX_LINES_PER_STATEMENT = 30;
const MAX_INLINE_HEADING_LENGTH = 40;

/** `2.`, `b)`, `Set 1:`, a tier such as `T1`, or a section or field name before a colon. */
const ITEM_LABEL = new RegExp(
  String.raw`^(?:\(?\d{1,2}(?:[.:](?!\d)|\)| ?-(?= ?[a-z])(?!arm|deg))|[a-z][.)](?= )|set \d+\b ?[-:.)]?|t[1-4][a-c]?\b ?[-:.)]?|${SECTION_PATTERN}(?::| -)|(?:name|target|scheme|prescription):) ?(?=.)`,
  'i',
);
/** `A1` and `1a`. Captures the part that the members of a superset share. */
const SUPERSET_LABEL = /^(?:([a-h])\d|(\d{1,2})[a-d])\b ?[-:.)]? ?(?=.)/i;
const GROUP_LABEL =
  /^(super[- ]?set|ss|tri[- ]?set|giant set|circuit)\b(?: #?[a-z\d]\b(?! ?(?:×|sets|rounds)))?[-: ]*/i;
const ROUND_COUNT = /^(?:repeat |do )?(\d+)(?:-\d+)? (?:rounds|times)(?: of)?:?$/i;

type StatementContent =
  | { kind: 'blank' | 'structure' | 'unmatched' }
  | { kind: 'heading'; name: string; headingKind: HeadingKind }
  /** Opens a superset or circuit of the next `size` exercises. */
  | { kind: 'group'; size: number; roundCount: number | null }
  | { kind: 'items'; clauses: Clause[]; supersetLabel?: string; dayName?: string };

/** A line, or an exercise with the lines that hold its sets. */
export type Statement = StatementContent & { lines: [SourceLine, ...SourceLine[]] };

function parseGroup(text: string): StatementContent | undefined {
  const roundCount = ROUND_COUNT.exec(text)?.[1];
  if (roundCount) return { kind: 'group', size: Infinity, roundCount: Number(roundCount) };
  const [label, groupName = ''] = GROUP_LABEL.exec(text) ?? [];
  if (!label) return undefined;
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
  if (remainingText && !scheme) return undefined;
  const size = /^s/i.test(groupName) ? 2 : /^t/i.test(groupName) ? 3 : Infinity;
  return { kind: 'group', size, roundCount: scheme?.setCount ?? scheme?.target?.value ?? null };
}

/** Parses `Monday: Squat 3×5, Bench 3×5`. `Monday - Squat` is only a heading. */
function parseInlineDay(text: string): StatementContent | undefined {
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

function parseContent(cleanText: string, isMarkedAsHeading = false): StatementContent {
  if (isStructuralLine(normalizeNotation(cleanText))) return { kind: 'structure' };
  const supersetMatch = SUPERSET_LABEL.exec(cleanText);
  const unlabelledText = cleanText.replace(supersetMatch ? SUPERSET_LABEL : ITEM_LABEL, '');
  const text = normalizeNotation(unlabelledText);
  const compoundContent = parseGroup(text) ?? parseInlineDay(text);
  if (compoundContent) return compoundContent;

  const name = unlabelledText.replace(/:$/, '');
  const headingKind = findHeadingKind(text);
  if (headingKind) return { kind: 'heading', name, headingKind };
  const clauses = parseClauses(text);
  if (clauses.length > 0) {
    return { kind: 'items', clauses, supersetLabel: supersetMatch?.[1] ?? supersetMatch?.[2] };
  }
  return isMarkedAsHeading && isPlausibleName(name)
    ? { kind: 'heading', name, headingKind: 'label' }
    : { kind: 'unmatched' };
}

function parseLine(line: string, tableHeader: TableHeader | undefined): StatementContent {
  if (!line.trim()) return { kind: 'blank' };
  const cleanText = cleanLine(line);
  if (!/[\p{L}\p{N}]/u.test(cleanText)) return { kind: 'structure' };
  // The index of a table row is not a set count.
  const text =
    tableHeader?.roles[0] === 'index'
      ? cleanText.replace(/^\d+ (?=\p{L}{2})(?!sets?\b)/iu, '')
      : cleanText;
  const content = parseContent(text, /^\s*(?:#+ |\*\*.*\*\*\s*$|==)|:\s*$/.test(line));
  const row =
    tableHeader && content.kind !== 'structure' ? parseTableRow(line, tableHeader) : undefined;
  const rowContent = row && parseContent(row.text);
  return rowContent?.kind === 'items'
    ? { ...rowContent, dayName: row?.dayName ?? rowContent.dayName }
    : content;
}

function removeItemLabel(line: string): string {
  return cleanLine(line).replace(ITEM_LABEL, '');
}

/** Returns `statement` with the sets of `line`, unless `line` holds more than a scheme. */
function appendScheme(statement: Statement, line: SourceLine): Statement | undefined {
  if (statement.kind === 'heading' && isDayHeading(statement.headingKind)) return undefined;
  if (statement.lines.length >= MAX_LINES_PER_STATEMENT) return undefined;
  if (!isSchemeOnly(normalizeNotation(removeItemLabel(line.text)))) return undefined;
  const lines: Statement['lines'] = [...statement.lines, line];
  const firstText = cleanLine(lines[0].text);
  const schemeTexts = lines.slice(1).map(({ text }) => removeItemLabel(text));
  const content = parseContent(
    `${firstText}${/\d\W*$/.test(firstText) ? ',' : ':'} ${schemeTexts.join(', ')}`,
  );
  return content.kind === 'items' ? { ...content, lines } : undefined;
}

/** Classifies every line. Each one is in exactly one of the returned statements. */
export function parseStatements(lines: readonly SourceLine[]): Statement[] {
  const statements: Statement[] = [];
  let tableHeader: TableHeader | undefined;
  let previousIndex = -1;
  for (const line of lines) {
    const header = parseTableHeader(line.text);
    tableHeader = header ?? tableHeader;
    const content: StatementContent = header
      ? { kind: 'structure' }
      : parseLine(line.text, tableHeader);
    const previousStatement = statements[previousIndex];
    const mayBeScheme =
      content.kind === 'unmatched' || (content.kind === 'items' && !content.clauses[0]?.exercise);
    const extendedStatement =
      previousStatement && mayBeScheme && appendScheme(previousStatement, line);
    if (extendedStatement) {
      statements[previousIndex] = extendedStatement;
      continue;
    }
    if (content.kind !== 'blank') previousIndex = statements.length;
    statements.push({ ...content, lines: [line] });
  }
  return statements;
}
