import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildCustomExercise } from '../../../../../test/factories/training';
import { planDraftSchema, type PlanDraft } from '../../../models/planDrafts';
import { listSupersetLabels } from '../../../rules/supersets';
import { appendPlanPage, EMPTY_PLAN_DRAFT } from '../planDraft';
import { parsePlanLines } from '../planParser';
import { assignLineToDay, assignLineToExercise } from '../planReview';

const customExercise = buildCustomExercise({ name: 'Atlas stone' });

function createDraft(...pages: string[][]): PlanDraft {
  const context = { generateId: randomUUID, customExercises: [customExercise] };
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
    const { days, unmatchedLines } = assignLineToExercise(draft, exerciseLine!, target, randomUUID);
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
