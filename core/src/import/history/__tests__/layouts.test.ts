import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import type { Unit } from '../../../models/primitives';
import { readFileSheets } from '../../fileSheets';
import { parseHistoryCsv } from '../../historyParser';
import { FILE_VARIANTS } from './fileVariants';
import { summarizeHistory } from './historySummary';

const decodeFile = async (bytes: Uint8Array): Promise<string> =>
  (await readFileSheets(bytes))[0]?.text ?? '';
const readSample = (path: string): Promise<string> =>
  decodeFile(readFileSync(`${import.meta.dirname}/${path}.csv`));

const NOON = 'Workout 2026-03-02T12:00';
const EVENING = '2026-03-02T18:00-19:00';
const SQUATS = 'squat: 100x5, 100x4';

const SAMPLES: [fileName: string, source: string, unit: Unit, expected: string[]][] = [
  [
    'fitbod',
    'fitbod',
    'kg',
    ['Workout 2026-03-02T18:00', 'squat: warmup 40x5 (Belt)', 'plank: 60s'],
  ],
  [
    'progression',
    'progression',
    'kg',
    [`Legs ${EVENING}`, 'squat: 100x5 (Belt)', '"Garage Lever": 40x10'],
  ],
  [
    'fitnotes-ios',
    'fitnotes',
    'kg',
    [
      `Push ${EVENING}`,
      'dumbbell-bench-press: warmup 20x10',
      'machine-chest-press: 120x5 (Seat 3)',
    ],
  ],
  ['lyfta', 'lyfta', 'kg', [`Legs ${EVENING}`, SQUATS]],
  ['repcount', 'repcount', 'kg', [`A ${EVENING}`, SQUATS]],
  ['liftosaur', 'liftosaur', 'kg', ['Day 1 2026-03-02T18:00-18:09', SQUATS]],
  ['alpha-progression', 'alphaProgression', 'lb', [`Legs ${EVENING}`, SQUATS]],
  ['jefit', 'jefit', 'kg', [NOON, SQUATS, 'bench-press: 60x5']],
  [
    'stronglifts-2026',
    'stronglifts',
    'kg',
    [`A ${EVENING}`, SQUATS, 'bench-press: 60x5', 'bodyweight 2026-03-02 80'],
  ],
  [
    'stronglifts-2017',
    'stronglifts',
    'kg',
    [
      'Workout 2026-03-16T12:00',
      SQUATS,
      'bench-press: 60x5',
      'Workout 2026-03-18T12:00',
      'deadlift: 120x5',
      'bodyweight 2026-03-16 80',
      'bodyweight 2026-03-18 80',
    ],
  ],
  [
    'sets-column',
    'other',
    'kg',
    [
      NOON,
      'squat: 100x5 @8, 100x5 @8, 100x5 @8, 100x5 @8, 100x5 @8',
      'bench-press: 60x8, 60x8, 60x8',
    ],
  ],
  ['set-type-working', 'other', 'lb', ['Legs 2026-03-02T12:00', SQUATS]],
  ['lift-column', 'other', 'lb', [NOON, SQUATS]],
  [
    'date-on-first-row',
    'other',
    'lb',
    ['Workout 2026-03-16T12:00', 'squat: 100x5, 100x5', 'dip: 0x8, 0x8, 0x8'],
  ],
  [
    'date-on-first-row-known-labels',
    'other',
    'kg',
    [NOON, SQUATS, 'Workout 2026-03-04T12:00', 'dip: 0x8'],
  ],
  [
    'cp1252-strong-comma-german',
    'strong',
    'kg',
    ['Rücken 2026-03-02T18:05-19:07', 'deadlift: 120x5', 'pull-up: 0x8'],
  ],
  [
    'hevy-carries',
    'hevy',
    'kg',
    [
      'Strongman 2027-01-05T18:00-19:10 (felt "great", =SUM(A1))',
      'farmers-carry: 40x0 30m, 50x0 30m',
      'sled-push: 120x0 20m',
      'assisted-pull-up: 20x8 (-band)',
      'pull-up: 10x5 @8.5',
      'treadmill: 1200s 3200m',
      'skipping: 60s',
      '"Jefferson Curl": 45s',
      '"Jefferson Curl (Weighted)": 20x8',
      'cable-woodchop: 30x10',
      '"Cable Twist (Down to up)": 15x10',
      'skipped reps_out_of_range 120',
    ],
  ],
];

describe.each(SAMPLES)('%s', (fileName, source, unit, expected) => {
  test('is recognised and read, also as UTF-16', async () => {
    const text = await readSample(`layouts/${fileName}`);
    expect(summarizeHistory(text, unit)).toEqual(expected);
    expect(parseHistoryCsv(text, { defaultUnit: 'kg', timeZone: 'UTC' }).source).toBe(source);
    expect(
      summarizeHistory(await decodeFile(Buffer.from(`\ufeff${text}`, 'utf16le')), unit),
    ).toEqual(expected);
  });

  test.each(Object.entries(FILE_VARIANTS))(
    'has the same result with %s',
    async (_, convertText) => {
      expect(summarizeHistory(convertText(await readSample(`layouts/${fileName}`)), unit)).toEqual(
        expected,
      );
    },
  );
});

test("Excel's Unicode text gives the result of the file that it was saved from", async () => {
  expect(summarizeHistory(await readSample('layouts/utf16-strong-comma'))).toEqual(
    summarizeHistory(await readSample('fixtures/strong-comma')),
  );
});

test("JEFIT's other sections give the unit, times, names, set types, notes and bodyweights", () => {
  const lines = [
    '### SETTING ####',
    'row_id,USERID,mass',
    '1,1," lbs"',
    '### PROFILE ####',
    'row_id,_id,mydate,weight,waist',
    '1,1,2026-03-01,180,0',
    '2,2,2026-03-02,0,32',
    '### ROUTINES ####',
    'row_id,_id,name',
    '1,7,Winter',
    '',
    'row_id,package,_id,name',
    '1,7,20,Legs',
    '### WORKOUT SESSIONS ####',
    'rowid,_id,day_id,starttime,endtime',
    '1,10,20,1772474400,1772478000',
    '### EXERCISE LOGS ####',
    'belongSys,logs,_id,mydate,eid,ename,belongsession',
    '1,"95x8,225x5,225x0,",1,2026-03-02,12,Barbell Squat,10',
    '1,100x5,2,2026-03-02,13,Barbell Deadlift,10',
    '1,0x45,3,2026-03-02,14,Plank,10',
    '### EXERCISE SET LOGS ####',
    '_id,exercise_log_id,set_index,weight_lbs,set_type',
    '1,1,0,95,warm-up',
    '2,2,0,220.46,default',
    '### NOTES ####',
    'row_id,_id,eid,belongSys,mynote,mydate',
    '1,1,12,1,Belt,2026-03-02',
  ];
  expect(summarizeHistory(lines.join('\n'), 'lb')).toEqual([
    `Legs ${EVENING}`,
    'squat: warmup 95x8, 225x5 (Belt)',
    'deadlift: 220.5x5',
    'plank: 45s',
    'bodyweight 2026-03-01 180',
  ]);
});

test("Alpha Progression's equipment, warm-ups, reserves and times are read, without the sets that were not done", () => {
  const lines = [
    '"Push · Day 1 · Week 4";"2026-03-02 18:00 Uhr";"1:00 Std."',
    '"1. Bench Press · Dumbbells · 8 reps";"WU1 · 12,5 kg · 9 reps"',
    '#;KG;WDH;RIR',
    '1;32,5;8;1',
    '2;-;-;-',
    '"2. Plank · Bodyweight"',
    '#;MINS',
    '1;1,5',
  ];
  expect(summarizeHistory(lines.join('\n'))).toEqual([
    `Push ${EVENING}`,
    'dumbbell-bench-press: warmup 12.5x9, 32.5x8 @9',
    'plank: 90s',
  ]);
});

test("StrongLifts' holds are times, and its negative weights are assistance", () => {
  const lines = [
    'Date (yyyy/mm/dd),Program Name,Exercise,Sets×Time,Start Time (h:mm),End Time (h:mm),Set 1 (Reps),Set 1 (KG),Set 2 (Reps),Set 2 (KG)',
    '2026/03/02,,Chinups,,11:30 PM,12:15 AM,8,-5,,',
    '2026/03/02,,Planks,2×0:45,11:30 PM,12:15 AM,45,0,45,0',
  ];
  expect(summarizeHistory(lines.join('\n'))).toEqual([
    'Workout 2026-03-02T23:30-00:15',
    'assisted-chin-up: 5x8',
    'plank: 45s, 45s',
  ]);
});

test.each([
  ['in order', (cells: string[]) => cells],
  ['reversed', (cells: string[]) => [...cells].reverse()],
])(
  "StrongLifts' weights in both units are read in the bodyweight's unit, with columns %s",
  (_, orderCells) => {
    const lines = [
      'Date,Body Weight,Exercise 1,Weight (KG),Weight (LB),Set 1,Set 2,Exercise 2,Weight (KG),Weight (LB),Set 1,Set 2',
      '03/16/26,183lb,Squat,60,135,5,4,Bench Press,55,120,3,',
    ];
    const text = lines.map((line) => orderCells(line.split(',')).join()).join('\n');
    expect(summarizeHistory(text, 'lb')).toEqual([
      'Workout 2026-03-16T12:00',
      'squat: 135x5, 135x4',
      'bench-press: 120x3',
      'bodyweight 2026-03-16 183',
    ]);
  },
);

test("Alpha Progression's notes and supersets are kept, and a date in a note or metadata starts no workout", () => {
  const text = [
    'Legs',
    '"2026-03-02 6:00 pm",1:00 hr',
    '"1. Squats Barbell","Superset 1 · Sore since 1.2.2026"',
    'Exported,2026-04-01',
    '#,KG,REPS',
    '1,100,5+',
  ].join('\n');
  expect(summarizeHistory(text)).toEqual([`Legs ${EVENING}`, 'squat: 100x5 (Sore since 1.2.2026)']);
  expect(parseHistoryCsv(text, { timeZone: 'UTC' }).workouts[0]?.blocks[0]?.supersetGroup).toBe(1);
});

test("JEFIT's logs of five fields per set are times, five bodyweight sets are reps, and 0 reps are no set", () => {
  const lines = [
    '### EXERCISE LOGS ####',
    'belongSys,logs,_id,mydate,eid,ename',
    '1,"0x90,0x0,0x0,0x0,0x1200",1,2026-03-02,12,Running',
    '1,"0x9,0x8,0x7,0x6,0x5",2,2026-03-02,13,Dip',
    '1,"0x0,0x0,0x0,0x10,0x45,0x0,0x0,0x0,0x10,0x50",4,2026-03-02,15,Plank',
    '1,"60x0,60x0",3,2026-03-02,14,Barbell Squat',
  ];
  expect(summarizeHistory(lines.join('\n')).slice(1)).toEqual([
    'running: 1200s',
    'dip: 0x9, 0x8, 0x7, 0x6, 0x5',
    'plank: 45s, 50s',
    'skipped no_set Barbell Squat',
  ]);
});

test("Liftosaur's completed set without a completed weight has the required one", () => {
  const lines = [
    'Workout DateTime,Exercise,Completed Reps,Required Weight Value,Required Weight Unit,Completed Weight Value,Completed Weight Unit',
    '2026-03-02T18:00:00.000Z,Squat,5,135,lb,,',
    '2026-03-02T18:00:00.000Z,"Bench Press, Leverage Machine",8,90,lb,100,lb',
  ];
  expect(summarizeHistory(lines.join('\n'), 'lb').slice(1)).toEqual([
    'squat: 135x5',
    'machine-chest-press: 100x8',
  ]);
});
