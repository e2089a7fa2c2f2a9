import { splitNameWords } from '../../catalog/nameTokens';
import { findDayOrdinal, isPeriodLine, type HeadingKind } from './headings';
import { cleanLine } from './normalization';
import type { Statement } from './statements';

/** Muscles that plans append to a day more often than they give them one. */
const ACCESSORY_SECTION = /^(?:abs|core|calves|forearms|cardio|conditioning)$/i;

/** The statements from one day's heading up to the next. */
export interface DayBlock {
  /** `null` for the statements before the first heading. */
  name: string | null;
  headingKind: HeadingKind | null;
  hasItems: boolean;
  hasSections: boolean;
  statements: Statement[];
}

type Heading = Extract<Statement, { kind: 'heading' }>;

function createBlock(name: string | null, headingKind: HeadingKind | null): DayBlock {
  return { name, headingKind, hasItems: false, hasSections: false, statements: [] };
}

/** Returns the Markdown heading level, or `Infinity` for a line that has none. */
function getHeadingLevel(statement: Statement | undefined): number {
  return /^\s*(#+) /.exec(statement?.lines[0].text ?? '')?.[1]?.length ?? Infinity;
}

/** Whether `heading` divides `block`, as "Triceps" does in "Monday: Chest and triceps". */
function isSectionOf(block: DayBlock, heading: Heading): boolean {
  const { name, headingKind } = heading;
  if (block.headingKind === null) return false;
  const isInNumberedDay = block.headingKind === 'numberedDay';
  const headingLevel = getHeadingLevel(heading);
  const isNested = headingLevel > getHeadingLevel(block.statements[0]);
  if (headingKind === 'numberedDay') {
    return isNested && findDayOrdinal(name) === (findDayOrdinal(block.name ?? '') ?? null);
  }
  if (headingKind === 'day') return isInNumberedDay && isNested;
  if (block.headingKind === 'label') return false;
  if (block.headingKind === 'muscle') return headingKind === 'label' && isNested;
  if (isNested || !block.hasItems) return true;
  if (headingLevel < Infinity) return ACCESSORY_SECTION.test(name);
  if (block.hasSections || ACCESSORY_SECTION.test(name)) return true;
  if (headingKind === 'label') return isInNumberedDay;
  const dayWords = splitNameWords(block.name ?? '');
  return splitNameWords(name).every((word) => dayWords.includes(word));
}

/** Whether `heading` completes the name of `block`, as "Push" does on the line after "Monday". */
function isSubtitleOf(block: DayBlock, { headingKind }: Heading): boolean {
  return (
    block.headingKind === 'numberedDay' &&
    (headingKind === 'day' || headingKind === 'muscle') &&
    !block.hasItems &&
    !/[-:]/.test(block.name ?? '')
  );
}

export function groupStatementsByDay(statements: readonly Statement[]): DayBlock[] {
  let block = createBlock(null, null);
  const blocks = [block];
  const startBlock = (name: string | null, headingKind: HeadingKind | null): void => {
    block = createBlock(name, headingKind);
    blocks.push(block);
  };
  for (const statement of statements) {
    if (statement.kind === 'heading') {
      const isSubtitle = isSubtitleOf(block, statement);
      const isSection = isSectionOf(block, statement);
      if (isSubtitle) block.name = `${block.name}: ${statement.name}`;
      if (isSection) block.hasSections ||= !block.hasItems;
      if (!isSubtitle && !isSection) startBlock(statement.name, statement.headingKind);
    } else if (statement.kind === 'items') {
      if (statement.dayName && statement.dayName !== block.name) {
        startBlock(statement.dayName, 'day');
      }
      block.hasItems = true;
    } else if (statement.kind === 'structure' && block.name === null) {
      // A plan without day headings separates its sessions by weeks or dates.
      if (block.hasItems && isPeriodLine(cleanLine(statement.lines[0].text))) {
        startBlock(null, null);
      }
    }
    block.statements.push(statement);
  }
  return blocks;
}
