import { groupStatementsByDay, listBlockItems, type DayBlock, type PlanItem } from './days';
import { isPlanTitle, isRestDay } from './headings';
import { cleanLine } from './normalization';
import { parseStatements, type Statement } from './statements';
import { unstackDayColumns } from './tables';

/** A longer line is listed as unmatched, which bounds the cost of the patterns. */
const MAX_LINE_LENGTH = 1000;

export interface PlanDay {
  name: string;
  /** `false` when no day, week or date heading separates the exercises from a previous page. */
  hasHeading: boolean;
  items: PlanItem[];
}

interface PlanLine {
  text: string;
  /** The index in the input. A row with days side by side gives one entry per day. */
  lineIndex: number;
  /** `skipped` is a line that was understood and has no place in a split, such as a date or a rest day. */
  outcome: 'used' | 'skipped' | 'unmatched';
  /** The index in `days` of the day under which the line stands. */
  dayIndex: number | null;
}

export interface ParsedPlan {
  title: string | null;
  days: PlanDay[];
  unmatchedLines: string[];
  /** Accounts for every line that is not blank. */
  lines: PlanLine[];
}

/** The first line is a title when it names a plan, or is a heading directly above the first day's. */
function findTitle(statements: readonly Statement[]): Statement | undefined {
  const [first, second] = statements.filter(({ kind }) => kind !== 'blank' && kind !== 'structure');
  if (!first || !second || first.lines.length > 1) return undefined;
  const precedesDay =
    second.kind === 'heading' || (second.kind === 'items' && second.dayName !== undefined);
  const hasTitleWord = isPlanTitle(cleanLine(first.lines[0].text));
  switch (first.kind) {
    case 'heading': {
      const precedesSection =
        second.kind === 'heading' && second.headingKind === 'muscle' && first.headingKind === 'day';
      const isDay = first.headingKind === 'numberedDay' || isRestDay(first.name) || precedesSection;
      return !isDay && (precedesDay || hasTitleWord) ? first : undefined;
    }
    case 'items':
      return precedesDay &&
        hasTitleWord &&
        !first.dayName &&
        !first.clauses.some(({ exercise }) => exercise)
        ? first
        : undefined;
    default:
      return hasTitleWord ? first : undefined;
  }
}

function getOutcome(statement: Statement, block: DayBlock): PlanLine['outcome'] {
  if (statement.kind === 'structure') return 'skipped';
  if (statement.kind !== 'unmatched' && block.hasItems) return 'used';
  const isRestHeading =
    statement.kind === 'heading' && block.statements.some(({ lines }) => isRestDay(lines[0].text));
  return isRestHeading ? 'skipped' : 'unmatched';
}

/** Parses a written training plan, one line per element of `inputLines`. */
export function parsePlanLines(inputLines: readonly string[]): ParsedPlan {
  const sourceLines = inputLines.map((text, lineIndex) => ({ text, lineIndex }));
  const statements = parseStatements(
    unstackDayColumns(sourceLines.filter(({ text }) => text.length <= MAX_LINE_LENGTH)),
  );
  const titleStatement = findTitle(statements);
  const titleLine = titleStatement?.lines[0];

  const days: PlanDay[] = [];
  const lines = sourceLines
    .filter(({ text }) => text.length > MAX_LINE_LENGTH)
    .map((line): PlanLine => ({ ...line, outcome: 'unmatched', dayIndex: null }));
  if (titleLine) lines.push({ ...titleLine, outcome: 'used', dayIndex: null });
  for (const block of groupStatementsByDay(
    statements.filter((statement) => statement !== titleStatement),
  )) {
    const dayIndex = block.hasItems ? days.length : null;
    if (block.hasItems) {
      days.push({
        name: block.name ?? `Day ${days.length + 1}`,
        hasHeading: block.name !== null || days.length > 0,
        items: listBlockItems(block),
      });
    }
    for (const statement of block.statements) {
      const outcome = getOutcome(statement, block);
      lines.push(...statement.lines.map((line) => ({ ...line, outcome, dayIndex })));
    }
  }

  const nonBlankLines = lines
    .filter(({ text }) => text.trim())
    .sort((left, right) => left.lineIndex - right.lineIndex);
  return {
    title: titleLine ? cleanLine(titleLine.text) : null,
    days,
    unmatchedLines: nonBlankLines
      .filter(({ outcome }) => outcome === 'unmatched')
      .map(({ text }) => text),
    lines: nonBlankLines,
  };
}
