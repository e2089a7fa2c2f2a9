import { assertWithinLimit } from '../limits';
import { unstackDayColumns } from './dayColumns';
import { groupStatementsByDay, type DayBlock } from './days';
import { isPlanTitle, isRestDay } from './headings';
import { listBlockItems, type PlanItem } from './items';
import { cleanLine } from './normalization';
import { parseStatements, type Statement } from './statements';
import { CELL_DELIMITER } from './tableHeaders';
import { findWeekScopes } from './weekScopes';

/** A longer line is listed as unmatched, which bounds the cost of the patterns. */
const MAX_LINE_LENGTH = 1000;
const MIN_LIKELY_ITEM_SHARE = 0.4;

export interface PlanDay {
  name: string;
  /** `false` when no day, week or date heading separates the exercises from a previous page. */
  hasHeading: boolean;
  /** `false` when `name` is generated. */
  isNamed: boolean;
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
  /** As written: a day that recurs under several week headings is listed for each. */
  days: PlanDay[];
  /** The weeks of the last week heading, which continue on the next page. */
  openWeekNames: string[];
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
  if (statement.kind === 'scheme') return 'used';
  if (statement.kind === 'structure') return statement.sharedPrescription ? 'used' : 'skipped';
  if (statement.kind !== 'unmatched' && block.hasItems) return 'used';
  const isRestHeading =
    statement.kind === 'heading' && block.statements.some(({ lines }) => isRestDay(lines[0].text));
  return isRestHeading ? 'skipped' : 'unmatched';
}

/** Parses a written training plan, one line per element of `inputLines`. Throws `ImportFileError` past a limit. */
export function parsePlanLines(inputLines: readonly string[]): ParsedPlan {
  assertWithinLimit('planLines', inputLines.length);
  assertWithinLimit(
    'planLength',
    inputLines.reduce((length, line) => length + line.trimEnd().length, 0),
  );
  for (const line of inputLines)
    assertWithinLimit('columns', line.trimEnd().split(CELL_DELIMITER).length);
  const sourceLines = inputLines.map((text, lineIndex) => ({ text, lineIndex }));
  const unstackedLines = unstackDayColumns(
    sourceLines.filter(({ text }) => text.length <= MAX_LINE_LENGTH),
  );
  assertWithinLimit('planLines', unstackedLines.length);
  const statements = parseStatements(unstackedLines);
  const titleStatement = findTitle(statements);
  const titleLine = titleStatement?.lines[0];

  const days: PlanDay[] = [];
  const lines = sourceLines
    .filter(({ text }) => text.length > MAX_LINE_LENGTH)
    .map((line): PlanLine => ({ ...line, outcome: 'unmatched', dayIndex: null }));
  if (titleLine) lines.push({ ...titleLine, outcome: 'used', dayIndex: null });
  const blocks = groupStatementsByDay(
    statements.filter((statement) => statement !== titleStatement),
  );
  const { weekNamesByStatement, openWeekNames } = findWeekScopes(blocks);
  // A scheme above the first day applies to every day.
  const preamble = [titleStatement, ...(blocks[0]?.hasItems ? [] : (blocks[0]?.statements ?? []))];
  const planPrescription = preamble.findLast(
    (statement) => statement?.sharedPrescription,
  )?.sharedPrescription;
  for (const block of blocks) {
    const dayIndex = block.hasItems ? days.length : null;
    if (block.hasItems) {
      days.push({
        name: block.name ?? `Day ${days.length + 1}`,
        hasHeading: block.name !== null || days.length > 0,
        isNamed: block.name !== null,
        items: listBlockItems(block, { planPrescription, weekNamesByStatement }),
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
    openWeekNames,
    unmatchedLines: nonBlankLines
      .filter(({ outcome }) => outcome === 'unmatched')
      .map(({ text }) => text),
    lines: nonBlankLines,
  };
}

/** Whether recognised text is a plan, as opposed to a letter or a receipt with a line that resembles an exercise. */
export function isLikelyPlan({ days, unmatchedLines }: ParsedPlan): boolean {
  const items = days.flatMap((day) => day.items);
  if (items.some(({ exerciseId, needsReview }) => exerciseId && !needsReview)) return true;
  const likelyItems = items.filter(({ exerciseId, needsReview }) => exerciseId ?? !needsReview);
  return likelyItems.length / (items.length + unmatchedLines.length) >= MIN_LIKELY_ITEM_SHARE;
}
