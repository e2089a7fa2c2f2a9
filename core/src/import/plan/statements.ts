import { isSchemeOnly, parseCustomName } from './clauses';
import type { SourceLine } from './dayColumns';
import { findHeadingKind, isDayHeading } from './headings';
import { parseLine, parseRow, removeItemLabel, type LineContent } from './lineContent';
import { cleanLine, normalizeNotation } from './normalization';
import { parseTableHeader, type TableHeader } from './tableHeaders';
import type { TableRow } from './tableRows';
import { findWeekLabel } from './weeks';

/** Bounds the lines that are parsed again each time a set is appended to an exercise. */
const MAX_LINES_PER_STATEMENT = 30;
const MAX_STATEMENT_LENGTH = 1000;
const TABLE_RULE = /^[\s|:]*---[\s|:-]*$/;
const ADVICE_HEADING = /^(?:\S+ ){0,2}(?:tips?|notes?|cues?|progression|rules|guidelines):?$/i;

/** A line, or an exercise with the lines that hold its sets. */
export type Statement = LineContent & { lines: [SourceLine, ...SourceLine[]] };

/** Splits `Week 2: 3×3` into its weeks and its scheme. */
function readSchemeLine({ text }: SourceLine): TableRow['schemes'][number] {
  const schemeText = removeItemLabel(text);
  const weekLabel = findWeekLabel(schemeText);
  return weekLabel && !weekLabel.textBefore
    ? {
        text: weekLabel.textAfter.replace(/^(\(\D*\)):? (.*)/, '$2 $1'),
        weekNames: weekLabel.names,
      }
    : { text: schemeText, weekNames: [] };
}

/** Returns `statement` with the sets of `line`, unless `line` holds more than a scheme. */
function appendScheme(statement: Statement, line: SourceLine): Statement | undefined {
  if (statement.lines.length >= MAX_LINES_PER_STATEMENT) return undefined;
  if (statement.kind === 'structure' || statement.kind === 'group') return undefined;
  if (!isSchemeOnly(normalizeNotation(readSchemeLine(line).text))) return undefined;
  const lines: Statement['lines'] = [...statement.lines, line];
  if (lines.reduce((length, { text }) => length + text.length, 0) > MAX_STATEMENT_LENGTH)
    return undefined;
  const schemes = lines.slice(1).map(readSchemeLine);
  const weekSchemes = schemes.filter(({ weekNames }) => weekNames.length > 0);
  const commonTexts = schemes
    .filter(({ weekNames }) => weekNames.length === 0)
    .map(({ text }) => text);
  const content = parseRow({
    nameText: cleanLine(lines[0].text),
    note: '',
    schemes:
      weekSchemes.length > 0
        ? weekSchemes.map((scheme) => ({
            ...scheme,
            text: [scheme.text, ...commonTexts].join(', '),
          }))
        : [{ text: commonTexts.join(', '), weekNames: [] }],
  });
  if (content?.kind !== 'items') return undefined;
  // The sets under `Monday: Squat` are squats, and those under `Monday: Strength` are not an exercise.
  const [clause] = content.clauses;
  const namesExercise =
    content.dayName && (clause?.exercise ?? clause?.prescription.groups[0]?.load);
  const isDay = statement.kind === 'heading' && isDayHeading(statement.headingKind);
  return isDay && !namesExercise ? undefined : { ...content, lines };
}

/** A date also has the shape of a scheme, and `Week 3: 5/3/1` that of a week's heading. */
function mayBeScheme(content: LineContent, line: SourceLine): boolean {
  if (content.kind === 'items') return !content.clauses[0]?.exercise;
  return content.kind === 'unmatched' || readSchemeLine(line).weekNames.length > 0;
}

function hasSets(statement: Statement): boolean {
  return statement.kind === 'items' && statement.clauses.some(({ scheme }) => scheme?.setCount);
}

/** `Day 1: Squat & Bench Press` lists a day's exercises, unless they follow on their own lines. */
function convertDayTitle(statement: Statement, nextStatement: Statement | undefined): Statement {
  if (statement.kind !== 'items' || !statement.dayName) return statement;
  const continuesDay =
    nextStatement?.kind === 'heading'
      ? !isDayHeading(nextStatement.headingKind)
      : nextStatement?.kind === 'items' && !nextStatement.dayName;
  if (!continuesDay || statement.clauses.some(({ scheme }) => scheme)) return statement;
  const { lines, dayName } = statement;
  const name = cleanLine(lines[0].text).replace(/:$/, '');
  return { kind: 'heading', name, headingKind: findHeadingKind(dayName) ?? 'day', lines };
}

/** Whether `statement` is only the Markdown heading of the exercise that follows it. */
function isRepeatedBy(statement: Statement, nextStatement: Statement | undefined): boolean {
  if (statement.kind !== 'items' || nextStatement?.kind !== 'items') return false;
  const nextExercise = nextStatement.clauses[0]?.exercise;
  return (
    statement.lines[0].text.startsWith('#') &&
    statement.clauses.every(({ scheme, exercise }) => !scheme && exercise === nextExercise)
  );
}

/** Corrects the statements whose meaning depends on the ones around them. */
function applyContext(statements: readonly Statement[]): Statement[] {
  const contents = statements.filter(({ kind }) => kind === 'items' || kind === 'heading');
  const nextByStatement = new Map(
    contents.map((statement, index) => [statement, contents[index + 1]]),
  );
  let isInAdvice = false;
  let hasSharedScheme = false;
  let isInOverview = false;
  return statements.map((statement, index): Statement => {
    const { kind, lines, sharedPrescription } = statement;
    const [{ text }] = lines;
    // A Markdown table without a column for sets lists muscles or goals, whose numbers are no scheme.
    if (TABLE_RULE.test(text))
      isInOverview = !parseTableHeader(statements[index - 1]?.lines[0].text ?? '');
    isInOverview &&= text.includes('|');
    if (isInOverview && kind === 'items' && !/\d ?[x×*]|set|rep|sec|min/i.test(text))
      return { kind: 'unmatched', lines };
    if (kind !== 'items' && kind !== 'unmatched' && /\p{L}/u.test(text)) {
      isInAdvice = false;
      hasSharedScheme = sharedPrescription !== undefined;
    }
    if (kind !== 'items' && ADVICE_HEADING.test(cleanLine(text))) isInAdvice = true;
    const clause =
      hasSharedScheme &&
      !isInAdvice &&
      kind === 'unmatched' &&
      parseCustomName(removeItemLabel(text));
    if (clause) return { kind: 'items', clauses: [clause], lines };
    if (hasSets(statement) || (kind === 'items' && statement.dayName)) isInAdvice = false;
    if (isRepeatedBy(statement, nextByStatement.get(statement)))
      return { kind: 'structure', lines };
    return isInAdvice && kind === 'items'
      ? { kind: 'unmatched', lines }
      : convertDayTitle(statement, nextByStatement.get(statement));
  });
}

/** Classifies every line. Each one is in exactly one of the returned statements. */
export function parseStatements(lines: readonly SourceLine[]): Statement[] {
  const statements: Statement[] = [];
  let tableHeader: TableHeader | undefined;
  let previousIndex = -1;
  for (const line of lines) {
    const header = parseTableHeader(line.text);
    tableHeader = header ?? tableHeader;
    const content: LineContent = header ? { kind: 'structure' } : parseLine(line.text, tableHeader);
    const previousStatement = statements[previousIndex];
    const isAfterRow =
      tableHeader?.delimiter &&
      previousStatement?.lines[0].text.trim().split(tableHeader.delimiter)[1] !== undefined;
    const extendedStatement =
      previousStatement &&
      !header &&
      mayBeScheme(content, line) &&
      !isAfterRow &&
      appendScheme(previousStatement, line);
    if (extendedStatement) {
      statements[previousIndex] = extendedStatement;
      continue;
    }
    if (content.kind !== 'blank') previousIndex = statements.length;
    statements.push({ ...content, lines: [line] });
  }
  return applyContext(statements);
}
