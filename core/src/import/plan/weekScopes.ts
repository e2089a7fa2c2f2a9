import type { DayBlock } from './days';
import { cleanLine } from './normalization';
import type { Statement } from './statements';
import { parseTableHeader } from './tableHeaders';
import { findWeekLabel, getWeekKey, listHeadingWeekNames } from './weeks';

const PHASE_LABEL = /^(?:phase|block|cycle|month) ?#?\w+/i;

interface WeekScopes {
  /** The weeks under whose heading each statement with exercises stands. */
  weekNamesByStatement: Map<Statement, string[]>;
  /** The weeks that are in force at the end. */
  openWeekNames: string[];
}

/** A week heading covers the days below it, or the rest of its day when exercises follow it directly. */
export function findWeekScopes(blocks: readonly DayBlock[]): WeekScopes {
  const weekNamesByStatement = new Map<Statement, string[]>();
  const phasesByWeekKey = new Map<string, string>();
  let phase = '';
  // A later phase can number its weeks from 1 again.
  const qualifyName = (name: string): string => {
    const firstPhase = phasesByWeekKey.get(getWeekKey(name)) ?? phase;
    phasesByWeekKey.set(getWeekKey(name), firstPhase);
    return firstPhase === phase ? name : `${phase}, ${name}`;
  };

  let openWeekNames: string[] = [];
  for (const { name, statements } of blocks) {
    openWeekNames = findWeekLabel(name ?? '')?.names.map(qualifyName) ?? openWeekNames;
    let weekNames = openWeekNames;
    const lastItemIndex = statements.findLastIndex(({ kind }) => kind === 'items');
    for (const [index, statement] of statements.entries()) {
      if (statement.kind === 'items') weekNamesByStatement.set(statement, weekNames);
      const [{ text: line }] = statement.lines;
      if (statement.kind !== 'structure' || parseTableHeader(line)) continue;
      const text = cleanLine(line).replace(/[,;]+$/, '');
      phase = PHASE_LABEL.exec(text)?.[0] ?? phase;
      const weekLabel = findWeekLabel(text);
      if (!weekLabel) continue;
      weekNames = listHeadingWeekNames(weekLabel).map(qualifyName);
      if (name === null || index > lastItemIndex) openWeekNames = weekNames;
    }
  }
  return { weekNamesByStatement, openWeekNames };
}
