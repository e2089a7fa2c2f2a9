import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildCustomExercise } from '../../../../../test/factories/training';
import { planDraftSchema, type PlanDraft } from '../../../models/planDrafts';
import { isItemInWeek, listSetGroups } from '../../../rules/setGroups';
import { listSupersetLabels } from '../../../rules/supersets';
import { appendPlanPage, EMPTY_PLAN_DRAFT } from '../planDraft';
import { parsePlanLines } from '../planParser';
import { assignLineToDay, assignLineToExercise } from '../planReview';

const customExercise = buildCustomExercise({ name: 'Atlas stone' });

const context = { generateId: randomUUID, customExercises: [customExercise], unit: 'lb' } as const;

function createDraft(...pages: string[][]): PlanDraft {
  return planDraftSchema.parse(
    pages.reduce(
      (draft, lines) => appendPlanPage(draft, parsePlanLines(lines), context),
      EMPTY_PLAN_DRAFT,
    ),
  );
}

function summarizeDays({ days }: PlanDraft): string[][] {
  return days.map(({ name, items }) => [name, ...items.map(({ exerciseId }) => exerciseId)]);
}

describe('appendPlanPage', () => {
  test('continues the last day with a page that has no heading, and keeps their supersets apart', () => {
    const draft = createDraft(
      ['Push', 'Bench + Dips 3x8'],
      ['Curl + Shrug 3x8', 'Legs', 'Squat 5x5'],
    );
    expect(draft.days.map(({ name, items }) => [name, ...listSupersetLabels(items)])).toEqual([
      ['Push', 'A1', 'A2', 'B1', 'B2'],
      ['Legs', null],
    ]);
  });

  test('reuses a custom exercise, and proposes one new exercise per name', () => {
    const draft = createDraft(['atlas stones 3x3', 'bear crawl 3x30s'], ['Bear crawls 2x20s']);
    const newExercises = Object.values(draft.annotations.newExercisesById);
    expect(newExercises).toMatchObject([{ name: 'Bear crawl', trackingType: 'timed' }]);
    expect(summarizeDays(draft)).toEqual([
      ['Day 1', customExercise.id, newExercises[0]?.id, newExercises[0]?.id],
    ]);
  });

  test('marks a time on an exercise that counts reps for review', () => {
    const { days, annotations } = createDraft(['Burpees 3x30s']);
    expect(days[0]?.items).toMatchObject([{ sets: 3, reps: 10, durationSec: null }]);
    expect(Object.values(annotations.itemsById)).toEqual([
      { sourceText: 'Burpees 3x30s', needsReview: true },
    ]);
  });

  test('lists the exercises past the limits as unmatched', () => {
    const laterDays = Array.from({ length: 30 }, (_, index) => [`Day ${index + 2}`, 'Squat 5x5']);
    const draft = createDraft([
      'Day 1',
      ...Array<string>(50).fill('Dips 3x8'),
      'Curl 3x8',
      ...laterDays.flat(),
      'Day 32',
      'Row 3x8',
    ]);
    expect(draft.unmatchedLines.map(({ text }) => text)).toEqual(['Curl 3x8', 'Row 3x8']);
  });

  test('takes the first title, and lists a later one with the skipped lines', () => {
    const draft = createDraft(
      ['Winter plan', 'Week 2', '-----', 'Squat 5x5'],
      ['Spring plan', 'Dips 3x8'],
    );
    expect(draft).toMatchObject({ name: 'Winter plan', skippedLines: ['Week 2', 'Spring plan'] });
  });
});

describe('loads', () => {
  const listLoads = (...lines: string[]) =>
    createDraft(lines).days[0]?.items.map(({ setGroups }) => setGroups?.[0]?.load);

  test("a weight without a unit is in the plan's unit, else in the user's", () => {
    expect(listLoads('Squat 3x5x100', 'Dips 3x8')).toEqual([
      { type: 'fixed', weightKg: 45.359237 },
      undefined,
    ]);
    expect(listLoads('Squat 3x5x100', 'Bench 3x5 60kg')?.[0]).toEqual({
      type: 'fixed',
      weightKg: 100,
    });
  });

  test('a timed exercise, its weighted form and a carry become three exercises', () => {
    const draft = createDraft([
      'Spanish Squat 3x45s',
      'Weighted Spanish Squat 3x12 20kg',
      'Keg lug 3x30m',
    ]);
    expect(
      Object.values(draft.annotations.newExercisesById).map(({ trackingType }) => trackingType),
    ).toEqual(['timed', 'weighted', 'weightedDistance']);
    expect(draft.days[0]?.items).toMatchObject([
      { durationSec: 45 },
      { reps: 12 },
      { distanceM: 30 },
    ]);
  });
});

describe('weeks', () => {
  /** What the lifter does in each week. */
  function summarizeWeeks({ weeks = [], days }: PlanDraft): string[] {
    return weeks.flatMap((week) =>
      days.map((day) => {
        const items = day.items
          .filter((item) => isItemInWeek(item, week.id))
          .map((item) => {
            const groups = listSetGroups(item, week.id).map(
              ({ count, reps }) => `${count}x${reps}`,
            );
            return `${item.exerciseId} ${groups.join(',')}`;
          });
        return `${week.name} [${day.name}] ${items.join('; ')}`;
      }),
    );
  }
  const FIRST_WEEK = ['Week 1', 'Day 1', 'Squat 3x5', 'Dips 3x8', 'Day 2', 'Bench 3x5'];
  const SECOND_WEEK = ['Week 2', 'Day 1', 'Squat 5/3/1', 'Shrugs 2x9', 'Day 2', 'Bench 3x5'];

  test.each<[string, string[][]]>([
    ['headings', [[...FIRST_WEEK, ...SECOND_WEEK]]],
    ['headings from the second week on', [[...FIRST_WEEK.slice(1), ...SECOND_WEEK]]],
    ['a page each', [FIRST_WEEK, SECOND_WEEK]],
    [
      'pages that end inside a week',
      [FIRST_WEEK.slice(0, 4), [...FIRST_WEEK.slice(4), ...SECOND_WEEK]],
    ],
    [
      'day labels',
      [
        [
          'W1D1',
          'Squat 3x5',
          'Dips 3x8',
          'W1D2',
          'Bench 3x5',
          'Week 2 Day 1',
          'Squat 5/3/1',
          'Shrugs 2x9',
          'Week 2, Day 2',
          'Bench 3x5',
        ],
      ],
    ],
    [
      'columns',
      [
        [
          'Day,Exercise,Week 1,Week 2',
          '1,Squat,3x5,5/3/1',
          ',Dips,3x8,',
          ',Shrugs,-,2x9',
          '2,Bench,3x5,3x5',
        ],
      ],
    ],
  ])('weeks written as %s give one split of two days', (_, pages) => {
    expect(summarizeWeeks(createDraft(...pages))).toEqual([
      'Week 1 [Day 1] squat 3x5; dip 3x8',
      'Week 1 [Day 2] bench-press 3x5',
      'Week 2 [Day 1] squat 1x5,1x3,1x1; barbell-shrug 2x9',
      'Week 2 [Day 2] bench-press 3x5',
    ]);
  });

  test('a range gives each of its weeks, and a remark stays in the name', () => {
    expect(
      summarizeWeeks(createDraft(['Weeks 1-2', 'Squat 3x5', 'Week 3 (deload)', 'Squat 2x5'])),
    ).toEqual([
      'Week 1 [Day 1] squat 3x5',
      'Week 2 [Day 1] squat 3x5',
      'Week 3: deload [Day 1] squat 2x5',
    ]);
  });

  test('the exercises of a 17th week are listed as unmatched', () => {
    const lines = Array.from({ length: 17 }, (_, index) => [
      `Week ${index + 1}`,
      'Legs',
      `Squat 3x${index + 1}`,
    ]);
    const { weeks, days, unmatchedLines } = createDraft(lines.flat());
    expect([weeks?.length, days.length]).toEqual([16, 1]);
    expect(unmatchedLines).toMatchObject([{ text: 'Squat 3x17' }]);
  });
});

describe('assigning an unmatched line', () => {
  const draft = createDraft([
    'Monday',
    'Squat 5x5',
    'The big one',
    'Bench 3x8',
    'if you can, stones 4x2',
    'Dips 3x8',
  ]);
  const [headingLine, exerciseLine] = draft.unmatchedLines;

  test('assignLineToExercise inserts the exercise where the line stood, with its scheme', () => {
    const target = { exercise: customExercise, dayId: exerciseLine!.dayId };
    const { days, unmatchedLines } = assignLineToExercise(draft, exerciseLine!, target, context);
    expect(days[0]?.items[2]).toMatchObject({ exerciseId: customExercise.id, sets: 4, reps: 2 });
    expect(unmatchedLines).toEqual([headingLine]);
  });

  test('assignLineToDay moves the exercises and lines below it to the new day', () => {
    const nextDraft = assignLineToDay(draft, headingLine!, 'new-day');
    expect(summarizeDays(nextDraft)).toEqual([
      ['Monday', 'squat'],
      ['The big one', 'bench-press', 'dip'],
    ]);
    expect(nextDraft.unmatchedLines).toMatchObject([{ dayId: 'new-day' }]);
  });
});
