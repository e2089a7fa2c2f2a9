import { assignSupersetGroups } from '../../rules/splitEditing';
import type { Clause } from './clauses';
import type { DayBlock } from './days';
import { joinNotes } from './notes';
import type { Prescription } from './prescription';
import type { Statement } from './statements';
import { resolveTargets, type PlanGroup, type PlanTargets, type TargetDefaults } from './targets';

export interface PlanItem extends PlanTargets {
  /** The name as written. */
  exerciseName: string;
  /** `null` without a catalogue match. */
  exerciseId: string | null;
  /** The sets of each week that has the item; empty when the plan names no week for it. */
  weeks: { name: string; groups: PlanGroup[] }[];
  note: string;
  supersetGroup: number | null;
  /** The input line, or lines, that the item was read from. */
  sourceText: string;
  lineIndex: number;
}

interface PlanContext {
  planPrescription: Prescription | undefined;
  weekNamesByStatement: ReadonlyMap<Statement, string[]>;
}

/** A superset or circuit that still accepts exercises. */
interface OpenGroup extends TargetDefaults {
  startIndex: number;
  size: number;
  indent: number;
  /** Its exercises are indented below its label, so the indentation shows where it ends. */
  isIndented?: boolean;
}

function getIndent({ lines }: Statement): number {
  return lines[0].text.search(/\S/);
}

function createItem(
  { exerciseName, exercise, prescription, ...clause }: Clause,
  { lines }: Statement,
  weekNames: readonly string[],
  defaults: TargetDefaults,
): PlanItem {
  const { lostTexts, ...targets } = resolveTargets(prescription, exercise, defaults);
  const weeks =
    clause.weeks?.map((week) => ({
      name: week.name,
      ...resolveTargets(week.prescription, exercise, defaults),
    })) ?? weekNames.map((name) => ({ name, ...targets }));
  return {
    exerciseName,
    exerciseId: exercise?.id ?? null,
    ...targets,
    needsReview: targets.needsReview || weeks.some(({ needsReview }) => needsReview),
    weeks: weeks.map(({ name, groups }) => ({ name, groups })),
    note: joinNotes([...lostTexts, clause.note]),
    supersetGroup: null,
    sourceText: lines.map(({ text }) => text.trim()).join('\n'),
    lineIndex: lines[0].lineIndex,
  };
}

function isGroupOpen(group: OpenGroup, statement: Statement, itemCount: number): boolean {
  const isIndented = getIndent(statement) > group.indent;
  group.isIndented ??= isIndented;
  return group.isIndented ? isIndented : itemCount < group.startIndex + group.size;
}

export function listBlockItems(
  { name, statements }: DayBlock,
  { planPrescription, weekNamesByStatement }: PlanContext,
): PlanItem[] {
  const items: PlanItem[] = [];
  const linksToPrevious: boolean[] = [];
  const dayPrescription =
    statements.find(({ kind }) => kind === 'scheme')?.sharedPrescription ??
    (name === null ? undefined : statements[0]?.sharedPrescription) ??
    planPrescription;
  let sectionPrescription: Prescription | undefined;
  let group: OpenGroup | undefined;
  let previousLabel: string | undefined;
  for (const statement of statements) {
    const { kind, sharedPrescription: prescription } = statement;
    if (kind === 'group') {
      group = {
        ...statement,
        prescription,
        startIndex: items.length,
        indent: getIndent(statement),
      };
    } else if (kind !== 'items') {
      if (group && items.length > group.startIndex) group = undefined;
      if (kind !== 'unmatched' && /\p{L}/u.test(statement.lines[0].text))
        sectionPrescription = prescription;
    } else {
      const label = statement.supersetLabel?.toLowerCase();
      for (const clause of statement.clauses) {
        if (group && !isGroupOpen(group, statement, items.length)) group = undefined;
        const continuesGroup = group !== undefined && items.length > group.startIndex;
        linksToPrevious.push(
          clause.isSuperset || continuesGroup || (label !== undefined && label === previousLabel),
        );
        items.push(
          createItem(clause, statement, weekNamesByStatement.get(statement) ?? [], {
            roundCount: group?.roundCount,
            prescription: group?.prescription ?? sectionPrescription ?? dayPrescription,
          }),
        );
      }
      previousLabel = label;
    }
  }
  return assignSupersetGroups(items, linksToPrevious);
}
