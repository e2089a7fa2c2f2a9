import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import type { HistoryOptions } from '../../../models/importOptions';
import { parseHistoryCsv, type ParsedHistory } from '../../historyParser';
import { FILE_VARIANTS } from './fileVariants';

const OPTIONS: HistoryOptions = { defaultUnit: 'kg', timeZone: 'UTC' };
const HEADER = 'Date;Workout Name;Duration;Exercise Name;Set Order;Weight;Reps;Notes';
const DEFAULT_CELLS = {
  date: '2026-03-02 18:05:10',
  name: 'Push',
  duration: '1h',
  exercise: 'Squat',
  order: '',
  weight: '60',
  reps: '5',
  note: '',
};
type RowCells = Partial<typeof DEFAULT_CELLS>;

function readFixture(fileName: string): string {
  return readFileSync(`${import.meta.dirname}/fixtures/${fileName}`, 'utf8');
}

const parseFixture = (fileName: string) => parseHistoryCsv(readFixture(fileName), OPTIONS);

function parseRows(rows: RowCells[], options: Partial<HistoryOptions> = {}): ParsedHistory {
  const lines = rows.map((cells) => Object.values({ ...DEFAULT_CELLS, ...cells }).join(';'));
  return parseHistoryCsv([HEADER, ...lines].join('\n'), { ...OPTIONS, ...options });
}

const listBlocks = ({ workouts }: ParsedHistory) => workouts.flatMap(({ blocks }) => blocks);
const listSets = (history: ParsedHistory) => listBlocks(history).flatMap(({ sets }) => sets);
const listStartTimes = ({ workouts }: ParsedHistory) =>
  workouts.map(({ startedAt }) => new Date(startedAt).toISOString().slice(0, 16));

const SAMPLES = Papa.parse<[string, number, number, number]>(readFixture('expected.tsv').trim(), {
  dynamicTyping: true,
}).data.slice(1);

describe.each(SAMPLES)('%s', (fileName, workoutCount, setCount, volumeKg) => {
  test('has the expected totals', () => {
    const history = parseFixture(fileName);
    const sets = listSets(history);
    expect(history.skippedRows).toEqual([]);
    expect([history.workouts.length, sets.length]).toEqual([workoutCount, setCount]);
    expect(sets.reduce((sum, set) => sum + set.weightKg * set.reps, 0)).toBeCloseTo(volumeKg);
    expect(history.source).toBe(fileName.split('-')[0]);
  });

  test.each(Object.entries(FILE_VARIANTS))('has the same result with %s', (_, convertText) => {
    const history = parseHistoryCsv(convertText(readFixture(fileName)), OPTIONS);
    expect(history).toEqual(parseFixture(fileName));
  });

  test('needs defaultUnit only when it states no unit', () => {
    const parseFile = () => parseHistoryCsv(readFixture(fileName), { timeZone: 'UTC' });
    if (fileName.startsWith('strong-comma')) expect(parseFile).toThrow('defaultUnit');
    else expect(parseFile()).toEqual(parseFixture(fileName));
  });
});

test('Strong set types, notes, RPE and a duration of days are kept', () => {
  const history = parseFixture('strong-comma.csv');
  expect(listSets(history)).toEqual([
    { type: 'warmup', weightKg: 40, reps: 10 },
    { weightKg: 62.5, reps: 8, rpe: 8 },
    { type: 'failure', weightKg: 90, reps: 0 },
    { weightKg: 100, reps: 5 },
    { weightKg: 0, reps: 0, durationSec: 45 },
  ]);
  expect(history.workouts).toMatchObject([
    { name: 'Upper', note: 'Short on time\nGood bar speed' },
    { name: 'Lower', endedAt: Date.parse('2026-03-06T07:40Z') },
  ]);
  expect(history.restTimerRowCount).toBe(1);
});

test('a note row becomes a block note, and a cardio row keeps its distance', () => {
  expect(listBlocks(parseFixture('strong-semicolon-quoted.csv'))).toMatchObject([
    { note: 'Pause each rep', sets: [{ reps: 5 }, { type: 'dropSet' }] },
    { note: '', sets: [{ durationSec: 720, distanceM: 2000 }] },
  ]);
});

test('Hevy workouts are sorted oldest first, with translated months and names resolved', () => {
  const history = parseFixture('hevy-spanish.csv');
  expect(listStartTimes(history)).toEqual(['2026-01-05T18:05', '2026-08-03T18:05']);
  expect(listBlocks(history).map((block) => block.exerciseId)).toEqual(['deadlift', 'bench-press']);
  expect(listBlocks(parseFixture('hevy-pounds.csv'))[0]).toMatchObject({ supersetGroup: 0 });
});

test('FitNotes rows join across other exercises, and a name keeps its unquoted comma', () => {
  const blocks = listBlocks(parseFixture('fitnotes-pounds.csv'));
  expect(blocks.map(({ sets }) => sets.length)).toEqual([2, 1]);
  expect(listBlocks(parseFixture('fitnotes-row-units.csv'))[1]).toMatchObject({
    exerciseName: 'Row (One Arm, Cable)',
    sets: [{ weightKg: 20, reps: 10 }],
  });
});

test('a restarted set number begins a second block, and an interleaved superset does not', () => {
  const rows = ['Squat 1', 'Dip 1', 'Squat 2', 'Dip 2', 'Squat 1'].map((text) => {
    const [exercise, order] = text.split(' ');
    return { exercise, order };
  });
  const blocks = listBlocks(parseRows(rows));
  expect(blocks.map((block) => `${block.exerciseId} ${block.sets.length}`)).toEqual([
    'squat 2',
    'dip 2',
    'squat 1',
  ]);
});

test('an unmatched exercise takes its tracking type from its sets', () => {
  const { exercises } = parseRows([
    { exercise: 'Keg toss' },
    { exercise: 'Salmon ladder', weight: '' },
    { exercise: 'Salmon ladder (Assisted)', weight: '-20' },
  ]);
  expect(exercises.map(({ exerciseId, draft }) => [exerciseId, draft.trackingType])).toEqual([
    [null, 'weighted'],
    [null, 'bodyweight'],
    [null, 'assisted'],
  ]);
});

test.each([
  ['5 Out 2026, 18:05', '2026-10-05T18:05'],
  ['mar. 3 févr. 2026, 07:00', '2026-02-03T07:00'],
  ['4 juil. 2026 à 07:00', '2026-07-04T07:00'],
  ['5 мая 2026 г., 18:05', '2026-05-05T18:05'],
  ['5 Ağu 2026, 18:05', '2026-08-05T18:05'],
  ['March 2, 2026 6:05 PM', '2026-03-02T18:05'],
  ['2-Mar-26 12:05 AM', '2026-03-02T00:05'],
  ['2026/3/2 18:05', '2026-03-02T18:05'],
  ['2026-03-02T18:05:00+01:00', '2026-03-02T17:05'],
  ['46083.75', '2026-03-02T18:00'],
  ['２０２６-03-02', '2026-03-02T12:00'],
])('the date %s is %s', (date, expected) => {
  expect(listStartTimes(parseRows([{ date }]))).toEqual([expected]);
});

test('times are local to timeZone, across a DST change', () => {
  const rows = [{ date: '2026-03-28 18:00:00' }, { date: '2026-03-29 18:00:00' }];
  const history = parseRows(rows, { timeZone: 'Europe/Berlin' });
  expect(listStartTimes(history)).toEqual(['2026-03-28T17:00', '2026-03-29T16:00']);
});

test.each(
  Object.entries({
    '2h 38m': 9480,
    '57m': 3420,
    '1h 2min': 3720,
    '55s': 55,
    '1t 5min': 3900,
    '1時間5分': 3900,
    '1:02:03': 3723,
    '3,300': 3300,
  }),
)('the duration %s is %d s', (duration, expectedSec) => {
  const { workouts } = parseRows([{ duration }]);
  expect(workouts.map((workout) => (workout.endedAt - workout.startedAt) / 1000)).toEqual([
    expectedSec,
  ]);
});

test('an ambiguous date is reported until the file or dateOrder decides it', () => {
  const row = { date: '01/02/2024' };
  expect(() => parseRows([row])).toThrow(
    '"01/02/2024" on line 2 is ambiguous without the option dateOrder',
  );
  expect(listStartTimes(parseRows([row], { dateOrder: 'monthFirst' }))[0]).toBe('2024-01-02T12:00');
  expect(listStartTimes(parseRows([row, { date: '13/02/2024' }]))[0]).toBe('2024-02-01T12:00');
});

test('an ambiguous number is reported until the file or decimalSeparator decides it', () => {
  const row = { weight: '1,000' };
  expect(() => parseRows([row])).toThrow('"1,000" on line 2 is ambiguous');
  expect(listSets(parseRows([row], { decimalSeparator: ',' }))[0]?.weightKg).toBe(1);
  expect(listSets(parseRows([row, { weight: '62.5' }]))[0]?.weightKg).toBe(1000);
});

test.each<[string, RowCells]>([
  ['reps_out_of_range', { reps: '150' }],
  ['reps_out_of_range', { reps: '8.5' }],
  ['weight_out_of_range', { weight: '1001' }],
  ['weight_out_of_range', { weight: '-5' }],
  ['invalid_number', { weight: '#N/A' }],
  ['unknown_unit', { weight: '9 stone' }],
  ['invalid_date', { date: '2026-02-30' }],
  ['invalid_date', { date: '1950-01-01' }],
  ['future_date', { date: '2099-01-01' }],
  ['invalid_name', { exercise: 'Squat\0' }],
  ['no_set', { reps: '' }],
  ['cell_count', { weight: '12;5' }],
  ['unclosed_quote', { note: '"open\nnext row' }],
])('a row is skipped with its line number and the reason %s (case %#)', (reason, cells) => {
  const history = parseRows([{ note: '"two\nlines"' }, cells], { maxTimestamp: Date.UTC(2027, 0) });
  expect(history.skippedRows).toMatchObject([{ lineNumber: 4, reason }]);
  expect(listSets(history)).toHaveLength(1);
});

test('the sets past the limit of a workout are skipped', () => {
  const { skippedRows } = parseRows(Array.from({ length: 501 }, () => ({})));
  expect(skippedRows).toEqual([{ lineNumber: 502, reason: 'workout_too_large', value: 'Squat' }]);
});

test('a file without a known header is reported', () => {
  expect(parseHistoryCsv('name,price\nbar,200', OPTIONS)).toMatchObject({
    workouts: [],
    skippedRows: [{ reason: 'unknown_layout' }],
  });
});

test.each<[string, RowCells]>([
  ['invalid_duration', { duration: '900 d' }],
  ['invalid_note', { note: 'a'.repeat(2001) }],
  ['invalid_name', { name: 'a'.repeat(101) }],
  ['unknown_set_type', { order: 'X' }],
])('an optional cell is left out for the reason %s, and its set is kept', (reason, cells) => {
  const history = parseRows([cells], { maxTimestamp: Date.UTC(2027, 0) });
  expect(history).toMatchObject({ skippedRows: [], ignoredCells: [{ lineNumber: 2, reason }] });
  expect(listSets(history)).toEqual([{ weightKg: 60, reps: 5 }]);
});
