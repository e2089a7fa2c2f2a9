import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { performSets, SimulatedLifter } from '../../../../test/support/simulatedLifter';
import type { ProgressionRule } from '../../models/progression';
import type { Programme, SetGroup, SplitDay, SplitItem, SplitWeek } from '../../models/splits';
import { listItems, listTrainingMaxExerciseIds } from '../../rules/programmes';
import { createIncrement, DEFAULT_RULES } from '../../rules/progression/ruleDefaults';
import { addWeek, replaceSetGroups, setSharedProgress } from '../../rules/setGroupEditing';
import { createSplitItem, insertDay, insertItems } from '../../rules/splitEditing';
import { normalizeTargets, setRepRange, stepTarget } from '../../rules/splitTargets';
import { findCatalogExercise } from '../exercises';
import type { StarterGroup, StarterItem, StarterSplit } from '../starters/definition';
import { createStarterProgramme, STARTER_SPLITS } from '../starterSplits';

const MAX_STEP_COUNT = 30;

/** Reaches the numbers with the steppers, and sets only what the editor has a control for. */
function enterGroup({ exerciseId, rule }: StarterItem, group: StarterGroup): SetGroup {
  const expectedTargets = { ...group, sets: group.count };
  let targets = normalizeTargets({}, findCatalogExercise(exerciseId)!.trackingType);
  if (group.maxReps) targets = setRepRange(targets, true);
  for (const field of ['sets', 'reps', 'maxReps', 'durationSec'] as const) {
    for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount += 1) {
      const difference = (expectedTargets[field] ?? 0) - (targets[field] ?? 0);
      if (difference !== 0) targets = stepTarget(targets, field, difference > 0 ? 1 : -1);
    }
  }
  const { sets: count, ...values } = targets;
  const { isAmrap, isWarmup, load } = group;
  const isTestSet = rule?.type === 'trainingMaxReps' && group.isTestSet;
  return { id: randomUUID(), count, ...values, isAmrap, isWarmup, isTestSet, load };
}

/** An increment is typed in one unit only. */
function enterRule(rule: ProgressionRule): ProgressionRule {
  if (rule.type !== 'trainingMaxReps')
    return { ...DEFAULT_RULES[rule.type], ...rule, increment: createIncrement(rule.increment.kg) };
  const table = rule.table.map((row) => ({ ...row, increment: createIncrement(row.increment.kg) }));
  return { ...rule, table };
}

function enterItem(starterItem: StarterItem, weeks: SplitWeek[]): SplitItem {
  const { exerciseId, rule, groups, groupsByWeek = {}, trainingMaxExerciseId } = starterItem;
  const enterGroups = (list: readonly StarterGroup[]) =>
    list.map((group) => enterGroup(starterItem, group));
  const newItem = createSplitItem(randomUUID(), findCatalogExercise(exerciseId)!);
  const item = weeks.reduce(
    (edited, { id, name }) => replaceSetGroups(edited, id, enterGroups(groupsByWeek[name] ?? [])),
    replaceSetGroups(newItem, null, enterGroups(groups)),
  );
  const skippedWeekIds = weeks.flatMap(({ id, name }) =>
    groupsByWeek[name]?.length === 0 ? id : [],
  );
  return { ...item, skippedWeekIds, trainingMaxExerciseId, rule: rule && enterRule(rule) };
}

function enterProgramme({ name, weekNames = [], itemsByDayName }: StarterSplit): Programme {
  let weeks: SplitWeek[] = [];
  while (weeks.length < weekNames.length) weeks = addWeek(weeks, randomUUID);
  weeks = weeks.map((week, index) => ({ ...week, name: weekNames[index] }));
  let days: SplitDay[] = [];
  for (const [dayName, starterItems] of Object.entries(itemsByDayName)) {
    const items = starterItems.map((item) => enterItem(item, weeks));
    days = insertDay(days, { id: randomUUID(), name: dayName, items: insertItems([], items) });
  }
  for (const [index, { sharesProgress }] of Object.values(itemsByDayName).flat().entries()) {
    if (sharesProgress) days = setSharedProgress(days, listItems({ days })[index], true);
  }
  return { name, weeks, days };
}

/** Every third workout misses the last set of each exercise. */
function listPlannedSets(programme: Programme) {
  const maxes = Object.fromEntries(listTrainingMaxExerciseIds(programme).map((id) => [id, 225]));
  const lifter = new SimulatedLifter(programme, maxes, 'lb');
  return Array.from({ length: 20 }, (_, index) =>
    lifter
      .logWorkout((block) => performSets(block, index % 3 === 2 ? { reps: 0 } : {}))
      .blocks.flatMap(({ exerciseId, sets }) =>
        sets.map(({ type, weightKg, target }) => ({ exerciseId, type, weightKg, target })),
      ),
  );
}

test.each(STARTER_SPLITS)(
  "$name, built with the editor's operations, plans the same sets",
  (starter) => {
    expect(listPlannedSets(enterProgramme(starter))).toEqual(
      listPlannedSets(createStarterProgramme(starter, randomUUID)),
    );
  },
);
