import { expect, test } from 'vitest';
import { parseHistoryCsv } from '../../historyParser';
import { runTask } from '../../tasks';
import { assignColumnRole } from '../columns';
import { readHistoryTable } from '../table';
import { summarizeHistory } from './historySummary';

/** Prepends a date column, and returns the summary without its workout line. */
function summarizeDay(header: string, ...rows: string[]): string {
  const text = [`Date;${header}`, ...rows.map((row) => `2026-03-02;${row}`)].join('\n');
  return summarizeHistory(text)
    .filter((line) => line !== 'Workout 2026-03-02T12:00')
    .join(' | ');
}

test.each([
  ['squat: 100x5, 100x4', 'Exercise;Sets;Reps;Weight', 'Squat;1;5;100', 'Squat;2;4;100'],
  ['squat: 100x5, 100x5', 'Exercise;Set;Reps;Weight', 'Squat;2;5;100'],
  [
    'squat: 120x1, 100x5, 100x5, 100x5',
    'Exercise;Sets;Reps;Weight',
    'Squat;1;1;120',
    'Squat;3;5;100',
  ],
  ['squat: 60x10, 70x8, 80x6', 'Exercise;Sets;Reps;Weight', 'Squat;3;10,8,6;60/70/80'],
  ['squat: 62.5x10, 62.5x8', 'Exercise;Reps;Weight', 'Squat;10/8;62,5'],
  ['squat: 100x5, 100x5', 'Exercise;Sets x Reps;Weight', 'Squat;2x5;100'],
  ['squat: 100x5, 102.5x4, 60x8', 'Exercise;Sets', 'Squat;100x5, 102,5 x 4, 8x60kg'],
  ['squat: 100x5, 50x8', 'Exercise;Sets', 'Squat;100x5,50x8'],
  ['squat: 100x5, 100x5', 'Exercise;Sets', 'Squat;2x5@100'],
  ['squat: 100x5, 90x8', 'Exercise;Set 1;Set 2;Set 3', 'Squat;100x5;90x8;'],
  ['squat: 100x5, 100x4', 'Exercise;Weight;Set 1;Set 2', 'Squat;100;5;4'],
  ['squat: 100x5, 90x8', 'Exercise;Weight;Reps;Weight;Reps', 'Squat;100;5;90;8'],
  ['squat: 100x5, 100x4', 'Exercise;Weight;Reps', 'Squat;100;5', ';100;4'],
  ['squat: 100x5, 100x5', 'Ejercicio;Series;Repeticiones;Peso (kg)', 'Sentadilla;2;5;100'],
  ['squat: 100x5, 100x5', 'Übung;Sätze;Wdh.;Gewicht in kg', 'Kniebeuge;2;5;100'],
  [
    'dip: 0x8, 10x6 | assisted-dip: 20x9',
    'Exercise;Weight;Reps',
    'Dips;bodyweight;8',
    'Dips;BW+10;6',
    'Dips;BW-20;9',
  ],
  ['squat: 100x12, 100x12', 'Exercise;Reps;Weight', 'Squat;12x2;100'],
  [
    'squat: 100x5 | skipped no_set Squat',
    'Exercise;Weight 1;Reps 1;Weight 2;Reps 2',
    'Squat;100;5;90;',
  ],
  ['farmers-carry: 30x0 36.576m', 'Exercise;Weight;Reps', 'Farmers walk;30;40yd'],
  ['plank: 45s, 90s', 'Exercise;Weight;Reps', 'Plank;;45', 'Plank;;1:30'],
  ['running: 1500s 5000m', 'Exercise;Distance;Duration', 'Running;5 km;25'],
  ['squat: 100x8 | ignored partial_rep 8.5', 'Exercise;Weight;Reps', 'Squat;100;8.5'],
  ['squat: 100x5 | ignored invalid_number hard', 'Exercise;Weight;Reps;RPE', 'Squat;100;5;hard'],
  [
    'squat: 100x5, 100x5 not done',
    'Exercise;Weight;Reps;Status',
    'Squat;100;5;Done',
    'Squat;100;5;Skipped',
  ],
  [
    'face-pull: 50x8 | "Squat (Sandbag)": 30x8',
    'Exercise;Equipment;Weight;Reps',
    'Face Pull;Machine;50;8',
    'Squat;Sandbag;30;8',
  ],
  ['skipped invalid_set_count 3 × 10/10', 'Exercise;Sets;Reps;Weight', 'Lunge;3;10/10;20'],
  ['skipped invalid_number red band', 'Exercise;Weight;Reps', 'Row;red band;8'],
  [
    'Workout 2026-03-02T18:00-19:15 | squat: 100x5',
    'Time;Duration;Exercise;Weight;Reps',
    '18:00;75;Squat;100;5',
  ],
  [
    'Workout 2026-03-02T18:00-18:20 | squat: 100x5, 100x4 | dip: 0x8',
    'Time;Exercise;Weight;Reps',
    '18:00;Squat;100;5',
    '18:04;Squat;100;4',
    '18:20;Dips;0;8',
  ],
  [
    'squat: 100x5, 100x4 | bench-press: 60x8',
    'Exercise;Set;Reps;Weight',
    'Squat;1;5;100',
    'Squat;2;4;100',
    'Bench;3;8;60',
  ],
  ['squat: 60x5, 70x5', 'Exercise;Reps;Weight 1;Weight 2;Weight 3', 'Squat;5;60;70;'],
  ['squat: 100x5, 100x4', 'Exercise;Weight;Set 2;Set 1', 'Squat;100;4;5'],
  ['squat: 60x5, 70x5, 80x5', 'Exercise;Reps;Weight', 'Squat;5;60/70/80'],
  ['squat: 20x10, 25x8', 'Exercise;Reps;Weight', 'Squat;10,8;20,25'],
  ['squat: 35x8, 35x8', 'Exercise;Sets;Reps;Weight', 'Squat;2;8;35,00'],
  ['skipped invalid_number 5 10', 'Exercise;Reps;Weight', 'Squat;5;5 10'],
  ['squat: 60x8', 'Exercise;Reps;Weight', 'Squat;8+;60;;'],
  ['squat: 100x5 | bodyweight 2026-03-02 80', 'Weight;Exercise;Reps;Load', '80;Squat;5;100'],
  ['squat: 45.4x5', 'Exercise;Reps;Weight (total in pounds)', 'Squat;5;100'],
  ['squat: 102.1x5', 'Exercise;Reps;Weight (kg);Weight (lb)', 'Squat;5;102;225'],
  ['dumbbell-bench-press: 30x5', 'Exercise;Type;Reps;Weight', 'Bench Press;Dumbbell;5;30'],
  ['machine-chest-press: 90x5', 'Exercise;Category;Reps;Weight', 'Bench Press;Machine;5;90'],
  [
    'front-squat: 60x5 | squat: 90x5',
    'Exercise;Variation;Reps;Weight',
    'Squat;Front;5;60',
    'Squat;Standard;5;90',
  ],
  [
    'squat: 100x5 | bench-press: 60x5',
    'Exercise;Warmup;Reps;Weight',
    'Squat;1;5;100',
    'Bench;2;5;60',
  ],
  ['squat: 10x12, 20x40', 'Exercise;Weight x Reps', 'Squat;10x12', 'Squat;20x40'],
  ['squat: 20x12', 'Exercise;Reps x Weight', 'Squat;12x20'],
  ['hammer-curl: 20x8, 20x8', 'Exercise;Sets x Reps x Weight', 'Hammer Curl;2x8x20kg each side'],
  ['squat: 20x12, 25x10, 35x8', 'Exercise;Sets', 'Squat;12x20, 10x25, 8x35'],
  ['squat: 60x5, 50x5, 10x8, 10x8', 'Exercise;Sets', 'Squat;60x5x1, 50x5x1, 10x8x2'],
  ['squat: 100x5 | plank: 60s, 60s', 'Exercise;Sets', 'Squat;5x100', 'Plank;2x60'],
  [
    'farmers-carry: 30x0 40m | plank: 60s',
    'Exercise;Weight;Reps',
    'Farmers walk;30;40m',
    'Plank;;1m',
  ],
  ['"Ring Thing (Assisted)": 14x8', 'Exercise;Weight;Reps', 'Ring Thing;-14;8'],
  ['skipped unknown_layout', 'Exercise;Heaviness;Reps', 'Squat;100;5'],
])('%j is read from the header %j', (expected, header, ...rows) => {
  expect(summarizeDay(header, ...rows)).toBe(expected);
});

test.each([
  'Exercise;2026-03-02;2026-03-04\nSquat;100x5, 100x4;\nBench;;2x8@60',
  'Date|Squat|Bench\n2026-03-02|100,5,4|\n2026-03-04||60,8,8',
  'Date;Exercise;Weight;Reps\n26-03-02;Squat;100;5/4\n26-03-04;Bench;60;2x8',
  'Date;Squat;Bench\n2026-03-02;100x5, 100x4;\n2026-03-04;;2x8@60',
  'Date;Exercise;Weight;Reps\n2026-03-02;;;\n;Squat;100;5/4\n2026-03-04;;;\n;Bench;60;2x8',
])('the layout %j gives a workout for each date', (text) => {
  expect(summarizeHistory(text)).toEqual([
    'Workout 2026-03-02T12:00',
    'squat: 100x5, 100x4',
    'Workout 2026-03-04T12:00',
    'bench-press: 60x8, 60x8',
  ]);
});

test('a file without a header lists sample values, and is read with columnRoles', () => {
  const text = '2026/03/02,Snatch,3,60\n2026/03/02,Snatch,2,65';
  expect(runTask(readHistoryTable(text)).columns.at(-1)).toMatchObject({
    label: 'Column 4',
    role: null,
    samples: ['60', '65'],
  });
  const { workouts } = parseHistoryCsv(text, {
    timeZone: 'UTC',
    defaultUnit: 'kg',
    columnRoles: ['startedAt', 'exerciseName', 'reps', 'weight'],
  });
  expect(workouts[0]?.blocks[0]?.sets).toEqual([
    { weightKg: 60, reps: 3 },
    { weightKg: 65, reps: 2 },
  ]);
});

test('a grid keeps its notes and lists an exercise column that has no readable set', () => {
  expect(summarizeHistory('Date;Squat;Bench;Notes\n2026-03-02;100x5;60;Tired')).toEqual([
    'Workout 2026-03-02T12:00 (Tired)',
    'squat: 100x5',
    'skipped no_set Bench',
  ]);
});

test('assignColumnRole keeps an exercise column that has its own columns of sets', () => {
  expect(assignColumnRole(['exerciseName', 'reps', 'reps', null], 3, 'exerciseName')[0]).toBe(
    'exerciseName',
  );
  expect(
    assignColumnRole(['exerciseName', 'reps', 'weight', null], 3, 'exerciseName')[0],
  ).toBeNull();
});

test('a weight per side is listed as unread instead of being taken for the whole load', () => {
  expect(summarizeDay('Exercise;Sets', 'Squat;100x5', 'Barbell Row;4x10x45lb/side')).toBe(
    'squat: 100x5 | skipped invalid_number 4x10x45lb/side',
  );
});
