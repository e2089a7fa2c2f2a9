import { splitNameWords } from '../../catalog/nameTokens';
import { assignSupersetGroups } from '../../rules/splitEditing';
import type { HeadingKind } from './headings';
import type { Statement } from './statements';
import { resolveTargets, type PlanTargets } from './targets';

/** Muscles that plans append to a day more often than they give them one. */
const ACCESSORY_SECTION = /^(?:abs|core|calves|forearms|cardio|conditioning)$/i;

export interface PlanItem extends PlanTargets {
  /** The name as written. */
  exerciseName: string;
  /** `null` without a catalogue match. */
  exerciseId: string | null;
  supersetGroup: number | null;
  /** The input line, or lines, that the item was read from. */
  sourceText: string;
  lineIndex: number;
}

/** The statements from one day's heading up to the next. */
export interface DayBlock {
  /** `null` for the statements before the first heading. */
  name: string | null;
  headingKind: HeadingKind | null;
  hasItems: boolean;
  hasSections: boolean;
  statements: Statement[];
}

function createBlock(name: string | null, headingKind: HeadingKind | null): DayBlock {
  return { name, headingKind, hasItems: false, hasSections: false, statements: [] };
}

/** Whether a muscle heading divides `block`, as "Triceps" does in "Monday: Chest and triceps". */
function isSectionOf(block: DayBlock, heading: string): boolean {
  if (block.headingKind === null || block.headingKind === 'muscle') return false;
  if (!block.hasItems || block.hasSections || ACCESSORY_SECTION.test(heading)) return true;
  const dayWords = splitNameWords(block.name ?? '');
  return splitNameWords(heading).every((word) => dayWords.includes(word));
}

export function groupStatementsByDay(statements: readonly Statement[]): DayBlock[] {
  let block = createBlock(null, null);
  const blocks = [block];
  const startBlock = (name: string, headingKind: HeadingKind): void => {
    block = createBlock(name, headingKind);
    blocks.push(block);
  };
  for (const statement of statements) {
    if (statement.kind === 'heading') {
      const { name, headingKind } = statement;
      const isSubtitle =
        block.headingKind === 'numberedDay' &&
        headingKind !== 'numberedDay' &&
        !block.hasItems &&
        !/[-:]/.test(block.name ?? '');
      const isSection = headingKind === 'muscle' && isSectionOf(block, name);
      if (isSubtitle) block.name = `${block.name}: ${name}`;
      if (isSection) block.hasSections ||= !block.hasItems;
      if (!isSubtitle && !isSection) startBlock(name, headingKind);
    } else if (statement.kind === 'items') {
      if (statement.dayName && statement.dayName !== block.name)
        startBlock(statement.dayName, 'day');
      block.hasItems = true;
    }
    block.statements.push(statement);
  }
  return blocks;
}

export function listBlockItems({ statements }: DayBlock): PlanItem[] {
  const items: PlanItem[] = [];
  const linksToPrevious: boolean[] = [];
  let group: { startIndex: number; size: number; roundCount: number | null } | undefined;
  let previousLabel: string | undefined;
  for (const statement of statements) {
    if (statement.kind === 'group') {
      group = { ...statement, startIndex: items.length };
    } else if (statement.kind !== 'items') {
      if (group && items.length > group.startIndex) group = undefined;
    } else {
      const label = statement.supersetLabel?.toLowerCase();
      for (const clause of statement.clauses) {
        if (group && items.length >= group.startIndex + group.size) group = undefined;
        const continuesGroup = group !== undefined && items.length > group.startIndex;
        linksToPrevious.push(
          clause.isSuperset || continuesGroup || (label !== undefined && label === previousLabel),
        );
        items.push({
          exerciseName: clause.exerciseName,
          exerciseId: clause.exercise?.id ?? null,
          ...resolveTargets(clause, group?.roundCount ?? null),
          supersetGroup: null,
          sourceText: statement.lines.map(({ text }) => text.trim()).join('\n'),
          lineIndex: statement.lines[0].lineIndex,
        });
      }
      previousLabel = label;
    }
  }
  return assignSupersetGroups(items, linksToPrevious);
}
