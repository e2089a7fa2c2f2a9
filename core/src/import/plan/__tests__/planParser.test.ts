import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { splitItemSchema } from '../../../models/splits';
import { parsePlanLines } from '../planParser';
import { summarizeItem } from './planSummary';

function summarizeItems(...lines: string[]): string {
  return parsePlanLines(lines)
    .days.flatMap(({ items }) => items.map(summarizeItem))
    .join('; ');
}

describe('notations', () => {
  const LINES_BY_EXPECTED_ITEMS: Record<string, string[]> = {
    'bench-press 3x8': [
      'Bench 3x8',
      'Bench: 3 X 8',
      '- Bench – 3×8 reps',
      '2. Bench 3*8',
      '3x8 bench',
      'Bench3 x8',
      'Ｂｅｎｃｈ　３ｘ８',
      '💪 Bench ✖️ 3✖️8',
      '\uFEFFBench\u00A03\u200Bx8\r',
      'Bench 3х8',
      '**Bench Press** — 3 sets x 8 reps',
      'Bench press three sets of eight',
      'Bench 3 by 8',
      'Bench 8 reps x 3 sets',
      'Bench 8 reps for 3 sets',
      'Bench sets: 3 reps: 8',
      '3 sets of 8 bench press',
      'Bench 3x8 - 60kg',
      'Bench 3x8 - 90s rest',
      'Bench 3x8, rest 2-3 min',
      'Bench 62,5kg 3x8',
      'Bench 3x8 (2 sec pause)',
      'Bench 3x8 tempo 3-1-1-0',
      'Bench 3x8 60/70/80',
      'Bench 3x8 slow and controlled',
      '1 Bench 3x8',
      'Bench.......3x8',
      '[ ] Bench 3x8',
      'Bench (3x8)',
      'Bench 3x8.',
      'Heavy bench 3x8',
      'Bench 3 x 100kg x 8',
      'Chest: Bench 3x8',
      'Bench 3x8 2 RIR',
      'Bench 3x8 @ 75% 1RM',
      'Bench 3x8 or dips 3x10',
      'Bench 3x8, add 2.5kg each week',
      'Bench @ 60kg 3x8',
      'Bench3x8',
      '3 sets bench 8 reps',
      'Bench 3s x 8r',
      'Bench 3x8 # heavy',
      'Bench 60/70/80 3x8',
      'Bench 3-1-1 3x8',
      'Bench (keep the elbows tucked) 3x8',
      'Bench - Chest 3x8',
      '![Photo](push%20day/1.gif) [**Bench**](#lift-2) 3x8',
      'Bench 3x8 https://example.com/v/5x5',
      'Press de banca plano o fondos 3x8',
    ],
    'seated-cable-row 4x12': [
      'Cable row 4 sets of 12',
      'Cable row (4 sets 12 reps)',
      'cable_row 4x12',
      'Cable row, 4 sets, 12 reps',
    ],
    'incline-dumbbell-press 3x8-10': [
      'Incline DB press 3-4 x 8–10',
      'Incline DB press 3 to 4 sets of 8 to 10 reps',
      'Incline DB press 3 x 8 - 10',
      'Incline DB press 3x8-10.',
    ],
    'overhead-press 5x3': ['OHP 5x3+', '0HP 5x3', 'OHP 5 triples', 'T1: OHP 5x3+'],
    'romanian-deadlift 3x8': ['RDL 3x8 RPE 7-8', "RDL's 3x8 @8"],
    'bulgarian-split-squat 2x10': [
      'BSS 2x10/side',
      'BSS 2x10 each leg',
      'BSS 2 x 10 e/s',
      'BSS (each leg) 2x10',
    ],
    'deadlift 3x5': [
      'Deadlift 3x5@140',
      '140kg 3x5 deadlift',
      'Deadlift 3x5 @ 80%',
      'Deadlift 3x5x140',
      'Deadlift 140 3x5',
      'Deadlift 140kg x 5, 5, 4',
      'Deadlift 5@65%, 5@75%, 5+@85%',
      'Deadlift 65% x5, 75% x5, 85% x5+',
      'Dead1ift 3x5',
    ],
    'squat 4x5': [
      'Squat 3x5, 1x5+',
      'Squat 3x5 + 1x8',
      'Squat 1x5 top set, then 3x8 back-off',
      'Squat 3x5 1xAMRAP',
      'Squat - top set 5, then 3x8',
    ],
    'squat 3x5': [
      'Squat 100x5, 110x3, 120x1',
      'Squat 100x5 110x3 120x1',
      'Squat 5/3/1',
      'Squat 5x100kg, 3x110kg, 1x120kg',
      '5/3/1 Squat 3x5',
    ],
    'dumbbell-curl 3x12': [
      'Curl 12/10/8',
      'Curl 3 x 12, 10, 8',
      'Curl 12-10-8',
      'Curl 3 sets: 12, 10, 8 reps',
      'Curl 10x12, 12x10, 14x8',
    ],
    'dip 3x10 ?': [
      'Dips 3xF',
      'Dips 3 x AMRAP',
      'Dips 3 sets to failure',
      'Dips 3 x max',
      'Dips',
      'Dips 3 sets',
      '3x dips',
    ],
    'plank 3x45s': [
      'Plank 3x45s',
      'Plank 3 x 45 sec',
      'Plank 3x0:45',
      'Plank 3x45',
      'PLANK 3X45S',
      'Plank 45s x 3',
      'Plank 3x45-60s',
      'Plank 3x45s rest 60s',
    ],
    'plank 2x90s': ['Plank 2 x 1.5 min', 'Plank 2x1:30'],
    'treadmill 1x1200s': ['Treadmill 20 min', '20 min treadmill'],
    'lying-leg-curl 3x12': ['A1: Leg curl 3x12'],
    'triceps-pushdown 3x12 #0; face-pull 3x15 #0': [
      'Pushdown 3x12 SS Face pull 3x15',
      '3x12 pushdowns SS 3x15 face pulls',
      'Pushdown 3x12 + Face pull 3x15',
      'Superset: Pushdown 3x12, Face pull 3x15',
      'Pushdown 3x12 superset with face pull 3x15',
    ],
    'dumbbell-curl 3x12 #0; triceps-pushdown 3x12 #0': [
      'Curl + Pushdown 3x12',
      'Superset: Curl / Pushdown 3x12',
    ],
    'squat 5x5; barbell-row 5x5': [
      'Squat 5x5, Row 5x5',
      'Squat 5x5; Row 5x5',
      'Squat 5x5 / Row 5x5',
      'Squat 5x5 Row 5x5',
      'Squat and row 5x5',
      '5x5 squat, 5x5 row',
    ],
    'chin-up 3x8': [
      'Chin-up or pulldown 3x8',
      'Chin-ups/Pulldowns 3x8',
      'Chin-up (or pulldown) 3x8',
      'Chin-up 3x8 (or pulldown 3x10)',
      'Weighted chin-ups +10kg 3x8',
    ],
    'barbell-curl 3x8': ['Barbell or dumbbell curl 3x8'],
    'squat 5x5': ['Squat 5xS', 'Squat Sx5', 'Squat SxS'],
    'bench-press 3x10': ['Bench 3x1O'],
    'barbell-row 3x10': ['Row 3xl0', 'Row 3 x IO', 'R0w 3x10'],
    'clean-and-jerk 5x2': ['Clean and jerk 5x2', 'Clean & Jerk 5x2'],
    'back-extension 3x15': ['45 degree back extension 3x15', '45° back extension 3x15'],
    'dumbbell-row 3x10': [
      '1-arm DB row 3x10',
      'Row, one arm 3x10',
      'One arm row 3x10',
      '3x10 single arm row',
    ],
    'box-squat 5x3': ['Box squat 5x3'],
    '"Jefferson curl" 3x8': ['Jefferson curl 3x8', '3x8 Jefferson curl'],
    '"Bench (Slingshot)" 3x3': ['Bench (Slingshot) 3x3'],
    '"Жим лёжа" 3x8': ['Жим лёжа 3х8'],
    '"ベンチプレス" 3x8': ['ベンチプレス　３×８'],
    'push-up 3x100 ?': ['Push-ups 3x150'],
    'leg-press 4x12 ?': ['Leg press 4 12', 'Leg press 4/12'],
    'deadlift 1x1': ['Deadlift: work up to a heavy single'],
    '"Curl 21s" 3x21': ['Curl 21s 3x21'],
    '"Smith 45 row" 3x8': ['Smith 45 row 3x8', '[Smith 45 row](media/row%2045.gif) 3x8'],
    '"90/90 hip switch" 2x10': ['90/90 hip switch 2x10'],
    '"Squat with 2 sec pause" 3x5': ['Squat with 2 sec pause - 3x5'],
    '"Bench (2 board)" 3x3': ['Bench (2 board) 3x3'],
    '"Squat (against heavy chains)" 5x3': ['Squat (against heavy chains) 5x3'],
    '"Lateral raise (plate)" 3x12': ['Lateral raise (plate) 3x12'],
    '"Sandbag clean & press" 3x8': ['Sandbag clean & press 3x8'],
    '"Cat cow" 1x10 ?': ['Cat cow x10', 'Cat cow 10 reps'],
    '"Cat cow" 3x10 ?': ['3 sets of Cat cow', 'Cat cow - 3 easy sets'],
    'cable-lateral-raise 3x12': [
      'Standing cable lateral raise 3x12',
      'Cable lateral raise, lean away 3x12',
    ],
    '"Standing cable row" 3x12': ['Standing cable row 3x12'],
    'leg-extension 3x15 #0; lying-leg-curl 3x15 #0': ['Leg ext/leg curl superset 3x15'],
    'incline-walk 1x1200s': ['Incline walk, bike, or rower 20 min'],
    'push-up 3x25 ?': ['Push-ups 25x3'],
    'plank 2x70s ?': ['Plank 70x2'],
    'dip 1x8': ['Weighted dips 25x8'],
    'squat 1x3': ['Squat - work up to a 3RM'],
  };

  test.each(
    Object.entries(LINES_BY_EXPECTED_ITEMS).flatMap(([expected, lines]) =>
      lines.map((line) => [line, expected]),
    ),
  )('%j gives %s', (line, expected) => {
    expect(summarizeItems(line)).toBe(expected);
  });

  test('keeps the name as written and the original line', () => {
    expect(parsePlanLines(['- Incline DB press – 3×8 reps']).days[0]?.items[0]).toMatchObject({
      exerciseName: 'Incline DB press',
      sourceText: '- Incline DB press – 3×8 reps',
    });
  });
});

describe('tables', () => {
  test.each([
    ['Exercise Sets Reps', 'Leg press 4 12'],
    ['Exercise\tSets\tReps', 'Leg press\t4\t12'],
    ['| Exercise | Sets | Reps |', '| Leg press | 4 | 12 |'],
    ['Exercise Sets Reps', 'Leg press | 4 | 12'],
    ['EXERCISE REPS SETS', 'Leg press 12 4'],
    ['Sets Reps Exercise', '4 12 Leg press'],
    ['Exercise Weight Sets Reps Rest', 'Leg press 140 4 12 90'],
    ['Exercise Weight Sets Reps', 'Leg press 4 12'],
    ['Exercise\tWeight\tSets\tReps', 'Leg press\t4\t12'],
    ['Exercise,Sets,Reps,Notes', '"Leg press",4,12,"slow, deep"'],
    ['| # | Workout | Sets | Reps |', '| 1 | Leg press | 4 | 12 |'],
    ['Exercise | Volume', 'Leg press | 4x12'],
    ['# Exercise Sets Reps', '1 Leg press 4 12'],
    ['Exercise | Week 1 | Week 2', 'Leg press | 4x12 | 5x12'],
  ])('%j then %j gives 4×12', (header, row) => {
    expect(summarizeItems(header, row)).toBe('leg-press 4x12');
    expect(parsePlanLines([header, row]).unmatchedLines).toEqual([]);
  });

  test('reads neither a number in a name nor a row index as the set count', () => {
    expect(summarizeItems('Exercise Sets Reps', 'Smith 45 row 3 8')).toBe('"Smith 45 row" 3x8');
    expect(summarizeItems('| # | Exercise | Sets x Reps |', '| 7 | Stroll | 5 min |')).toBe('');
  });
});

describe('days', () => {
  test.each([
    [
      '## Day 1|Squat 5x5|Form tips:|Row 3x8|### Upper body|Dips 3x8|## Day 2|Bench 3x8',
      { 'Day 1': 3, 'Day 2': 1 },
    ],
    ['## Monday|### Monday warm-up|Plank 3x30s|### Main workout (all 3x10)|Squat', { Monday: 2 }],
    ['Day 1|Skill work:|Squat 5x5|Pump:|Curl 3x8', { 'Day 1': 2 }],
    ['## Push|Bench 3x8|## Beach muscles|Curl 3x8', { Push: 1, 'Beach muscles': 1 }],
    ['Legs|Jefferson curl:|8x20kg, 8x20kg', { Legs: 1 }],
    [
      '2026-03-02|Squat 5x5|2026-03-04|Bench 3x8|Week 2|Row 3x8',
      { 'Day 1': 1, 'Day 2': 1, 'Day 3': 1 },
    ],
  ])('%j gives the item counts %j', (text, expectedCounts) => {
    const { days } = parsePlanLines(text.split('|'));
    expect(days.map(({ name, items }) => [name, items.length])).toEqual(
      Object.entries(expectedCounts),
    );
  });

  test.each([
    'Day 1: Upper',
    'Day Two',
    'Workout A',
    'Push - B',
    'Tuesday - Back',
    'LEGS',
    'Chest & Triceps',
    'Squat day',
    'Mon',
    'Wed Pull',
    'Week 2 Day 1',
    'Upper body (heavy)',
    'Friday - Deadlift',
    'Day 2 - Heavy 5x5',
  ])('%j starts a day', (heading) => {
    const { days, unmatchedLines } = parsePlanLines(['Day 9', 'Squat 5x5', heading, 'Bench 3x8']);
    expect(days.map(({ name, items }) => [name, items.length])).toEqual([
      ['Day 9', 1],
      [heading, 1],
    ]);
    expect(unmatchedLines).toEqual([]);
  });

  test.each([
    'Day 3: Rest',
    'Week 2',
    '2026-03-02',
    '-----',
    'Rest day',
    '02/03/2026',
    '2 March 2026',
    'Date: 2026-03-02',
    'Accessories:',
  ])('%j gives no day and no item', (line) => {
    const plan = parsePlanLines(['Day 1', 'Squat 5x5', line, 'Day 4', 'Bench 3x8']);
    expect(plan.days.map(({ name, items }) => [name, ...items.map(summarizeItem)])).toEqual([
      ['Day 1', 'squat 5x5'],
      ['Day 4', 'bench-press 3x8'],
    ]);
    expect(plan.lines[2]).toMatchObject({ text: line, outcome: 'skipped' });
    expect(parsePlanLines([line]).days).toEqual([]);
  });
});

describe('titles', () => {
  test.each([
    ['Stronglifts 5x5', 'Stronglifts 5x5', 1],
    ['Push Pull Legs', 'Push Pull Legs', 1],
    ['Jefferson curl 3x8', null, 2],
  ])('%j before the first day gives the title %j', (line, expectedTitle, expectedDayCount) => {
    const { title, days } = parsePlanLines([line, 'Monday', 'Squat 5x5']);
    expect([title, days.length]).toEqual([expectedTitle, expectedDayCount]);
  });
});

describe('unmatched lines', () => {
  test.each([
    'Rest two minutes between sets',
    'If you fail 5x3, go to 6x2',
    'Add 2.5 kg each session',
    'Drink water',
    'Train 3x per week',
    'Sleep 8 hours a day',
    'x'.repeat(5000),
  ])('lists line %#', (line) => {
    expect(parsePlanLines(['Squat 5x5', line]).unmatchedLines).toEqual([line]);
    expect(summarizeItems('Squat 5x5', line)).toBe('squat 5x5');
  });

  test('lists a scheme that follows no exercise, and a day without exercises', () => {
    expect(parsePlanLines(['Day 1', '3x8', 'Day 2', 'Squat 5x5']).unmatchedLines).toEqual([
      'Day 1',
      '3x8',
    ]);
  });
});

describe('arbitrary text', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...'Bench|Squat|Plank|Day|Monday|Push|Chest|Rest|Exercise|Sets|Reps|Superset|SS|or|A1|x|×|s|kg|AMRAP|rounds'.split(
        '|',
      ),
    ),
    fc.constantFrom(...' \t|,/-:+()@%.#\n'),
    fc.nat(2000).map(String),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const line = fc.oneof(
    fc
      .tuple(fc.array(fragment, { maxLength: 10 }), fc.constantFrom('', ' ', '\t'))
      .map(([parts, separator]) => parts.join(separator)),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('Monday\tFriday', 'Exercise | Sets | Reps', 'Squat 3x5\tBench 3x8', '3x8'),
  );
  const targetsSchema = splitItemSchema.omit({ id: true, exerciseId: true });

  test('gives valid items and accounts for every line with a letter or digit', () => {
    fc.assert(
      fc.property(fc.array(line, { maxLength: 12 }), (inputLines) => {
        const { days, lines } = parsePlanLines(inputLines);
        const reportedIndexes = new Set(lines.map(({ lineIndex }) => lineIndex));
        expect(
          inputLines.filter(
            (text, index) => /[\p{L}\p{N}]/u.test(text) && !reportedIndexes.has(index),
          ),
        ).toEqual([]);
        expect(days.filter(({ name, items }) => !name.trim() || items.length === 0)).toEqual([]);
        const items = days.flatMap((day) => day.items);
        expect(
          items.filter((item) => !item.exerciseName || !targetsSchema.safeParse(item).success),
        ).toEqual([]);
      }),
      { seed: 20270107, numRuns: 400 },
    );
  });

  test('reads a plain exercise line among arbitrary lines', () => {
    fc.assert(
      fc.property(
        fc.array(line, { maxLength: 5 }),
        fc.array(line, { maxLength: 5 }),
        (linesBefore, linesAfter) => {
          expect(summarizeItems(...linesBefore, 'Hack squat 4x9', ...linesAfter)).toContain(
            'hack-squat',
          );
        },
      ),
      { seed: 20270108, numRuns: 200 },
    );
  });
});
