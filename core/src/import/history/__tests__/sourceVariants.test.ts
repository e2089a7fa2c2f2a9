import { describe, expect, test } from 'vitest';
import { parseHistoryCsv } from '../../historyParser';

const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,RPE';

function parseLines(...lines: string[]) {
  const history = parseHistoryCsv(lines.join('\n'), { defaultUnit: 'kg', timeZone: 'UTC' });
  return { ...history, blocks: history.workouts.flatMap(({ blocks }) => blocks) };
}

/** Each row holds the cells from the exercise name to the seconds. */
function parseStrongRows(...rows: string[]) {
  return parseLines(STRONG_HEADER, ...rows.map((row) => `2026-03-02 18:05:10,Push,1h,${row},`));
}

describe('Strong', () => {
  test('reads a header and row labels in a language that has no aliases', () => {
    const workoutCells = '2026-03-02 18:00:00,Ноги,1 ч 5 мин,Squat (Barbell)';
    const history = parseLines(
      'Дата,Тренировка,Время,Упражнение,Подход,Вес,Повторы,Дистанция,Секунды,Заметки,Описание,RPE',
      `${workoutCells},Заметка,0,0,0,0,Глубже,,`,
      `${workoutCells},1,100.0,5.0,0,0,,,8`,
      `${workoutCells},Отдых,0,0.0,0,120.0,,,`,
    );
    expect(history).toMatchObject({
      source: 'strong',
      skippedRows: [],
      restTimerRowCount: 1,
      workouts: [{ endedAt: Date.UTC(2026, 2, 2, 19, 5) }],
      blocks: [{ exerciseId: 'squat', note: 'Глубже', sets: [{ weightKg: 100, reps: 5, rpe: 8 }] }],
    });
  });

  test('keeps a set with an unknown label instead of counting it as a rest timer', () => {
    expect(parseStrongRows('Squat,Cluster,100,5,0,30')).toMatchObject({
      blocks: [{ sets: [{ weightKg: 100, reps: 5 }] }],
      ignoredCells: [{ lineNumber: 2, reason: 'unknown_set_type', value: 'Cluster' }],
    });
  });

  test('keeps one block when the case of its name changes', () => {
    const { blocks } = parseStrongRows('Squat,1,100,5,0,0', 'SQUAT,2,100,5,0,0');
    expect(blocks.map(({ sets }) => sets.length)).toEqual([2]);
  });

  test.each([
    ['Chest Fly,1,60,10,0,0', 'pec-deck', 'weighted'],
    ['Lunge,1,20,10,0,0', 'lunge', 'weighted'],
    ['Lunge,1,0,10,0,0', 'bodyweight-lunge', 'bodyweight'],
    ['Squat (Barbell),1,0,10,0,0', 'squat', 'bodyweight'],
    ['Farmers Walk,1,30,20,0,0', null, 'weighted'],
    ['Mountain Climber,1,0,0,0,45', null, 'timed'],
  ])('maps the row %j to %s', (row, exerciseId, trackingType) => {
    expect(parseStrongRows(row).exercises).toMatchObject([{ exerciseId, draft: { trackingType } }]);
  });
});

describe('FitNotes', () => {
  test('reads the typed weight of a kg and a lbs column', () => {
    const { blocks } = parseLines(
      'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps,Distance,Distance Unit,Time,Notes,Kind',
      ...[',135', '61.23,135.0', '100.0,220.46', '60,', ','].map(
        (weights) => `2026-03-02,Deadlift,Back,${weights},5,,,,,wr`,
      ),
    );
    expect(blocks[0]?.sets.map(({ weightKg }) => weightKg)).toEqual([
      61.23496995, 61.23496995, 100, 60, 0,
    ]);
  });

  test('joins an unquoted comma in a comment, but not one in a weight', () => {
    const history = parseLines(
      'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time,Comment',
      '2026-03-02,Deadlift,Back,140,5,,,,Easy, add more',
      '2026-03-02,Deadlift,Back,142,5,5,,,,Hard',
    );
    expect(history).toMatchObject({
      blocks: [{ note: 'Easy, add more', sets: [{ weightKg: 140 }] }],
      skippedRows: [{ lineNumber: 3, reason: 'cell_count' }],
    });
  });
});
