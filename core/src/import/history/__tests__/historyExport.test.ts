import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { buildCustomExercise } from '../../../../../test/factories/training';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { findCatalogExercise } from '../../../catalog/exercises';
import {
  barTypeSchema,
  muscleGroupSchema,
  trackingTypeSchema,
  type ExerciseLookup,
} from '../../../models/exercises';
import { MAX_JSON_BODY_BYTES } from '../../../models/limits';
import { nameSchema, noteSchema } from '../../../models/primitives';
import { setTypeSchema } from '../../../models/workouts';
import { DAY_MS } from '../../../rules/calendar';
import { convertToKg } from '../../../rules/units';
import { buildImportBatches } from '../../historyBatches';
import { formatHistoryCsv } from '../../historyExport';
import { parseHistoryCsv } from '../../historyParser';

const getCatalogExercise = findCatalogExercise as ExerciseLookup;
const SET_DEFAULTS = {
  type: 'normal',
  durationSec: null,
  rpe: null,
  done: true,
  completedAt: null,
};

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'=+-@\'",;\t\r\n\\n a🦵') }),
  fc.constantFrom('Bench Press', 'null', 'Start Time'),
);
const nameArbitrary = textArbitrary.filter((text) => nameSchema.safeParse(text).data === text);
const noteArbitrary = textArbitrary.filter((text) => noteSchema.safeParse(text).success);
const timestampArbitrary = fc.integer({ min: 0, max: Date.UTC(2040, 0) });

const setArbitrary = fc.record({
  type: fc.constantFrom(...setTypeSchema.options),
  weightKg: fc.oneof(
    fc.double({ min: 0, max: 1000, noNaN: true }),
    fc.nat(3000).map((grams) => grams / 1000),
    fc.nat(800).map((stepCount) => convertToKg(stepCount * 2.5, 'lb')),
  ),
  reps: fc.nat(100),
  durationSec: fc.option(fc.nat(86_400)),
  distanceM: fc.option(fc.double({ min: 0, max: 1_000_000, noNaN: true }), { nil: undefined }),
  rpe: fc.option(fc.double({ min: 1, max: 10, noNaN: true })),
  done: fc.boolean(),
  completedAt: fc.option(timestampArbitrary),
});

const draftArbitrary = fc.record({
  name: nameArbitrary,
  barType: fc.constantFrom(...barTypeSchema.options),
  trackingType: fc.constantFrom(...trackingTypeSchema.options),
  muscleGroup: fc.constantFrom(...muscleGroupSchema.options),
});

/** A block whose `exerciseId` is `null` has the custom exercise. */
const blockArbitrary = fc.record({
  exerciseId: fc.constantFrom('bench-press', 'plank', 'assisted-dip', null),
  note: noteArbitrary,
  supersetGroup: fc.option(fc.nat(10_000)),
  sets: fc.array(setArbitrary, { maxLength: 3 }),
});

const workoutArbitrary = fc
  .record({
    name: nameArbitrary,
    note: noteArbitrary,
    startedAt: timestampArbitrary,
    durationMs: fc.nat(3 * DAY_MS),
    timeZone: fc.constantFrom('UTC', 'Europe/Berlin', 'America/St_Johns', 'Pacific/Kiritimati'),
    blocks: fc.array(blockArbitrary, { maxLength: 4 }),
  })
  .filter(({ blocks }) => blocks.some(({ sets }) => sets.some((set) => set.done)))
  .map(({ durationMs, ...workout }) => ({ ...workout, endedAt: workout.startedAt + durationMs }));

test('export followed by import is the identity', () => {
  const property = fc.property(
    fc.uniqueArray(workoutArbitrary, { maxLength: 3, selector: ({ startedAt }) => startedAt }),
    draftArbitrary,
    fc.constantFrom('kg', 'lb'),
    (entries, draft, unit) => {
      const custom = buildCustomExercise(draft);
      const workouts = entries.map((entry) => ({
        ...entry,
        blocks: entry.blocks.map(({ exerciseId, sets, ...block }) =>
          buildBlock(exerciseId ?? custom.id, sets, block),
        ),
      }));
      const text = formatHistoryCsv(workouts, (id) => findCatalogExercise(id) ?? custom, unit);
      const history = parseHistoryCsv(text, { timeZone: 'Asia/Tokyo' });

      const imported = history.workouts.map((workout) => ({
        ...workout,
        blocks: workout.blocks.map(({ exerciseId, note, supersetGroup, sets }) => ({
          exerciseId,
          note,
          supersetGroup,
          sets: sets.map((set) => ({ ...SET_DEFAULTS, ...set })),
        })),
      }));
      expect(history.skippedRows).toEqual([]);
      expect(imported).toEqual(
        [...entries].sort((left, right) => left.startedAt - right.startedAt),
      );
      for (const exercise of history.exercises.filter(({ exerciseId }) => exerciseId === null)) {
        expect(exercise.draft).toEqual(draft);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=A1\nsecond line'])(
  'the note %j is exported as text',
  (note) => {
    const text = formatHistoryCsv([buildWorkout({ note })], getCatalogExercise, 'kg');
    expect(Papa.parse(text, { header: true }).data[0]).toMatchObject({
      'Workout Notes': `'${note}`,
    });
  },
);

test('a weight is exported in the unit in which it is exact', () => {
  const blocks = [buildBlock('squat', [{ weightKg: convertToKg(225, 'lb') }, { weightKg: 100 }])];
  const text = formatHistoryCsv([buildWorkout({ blocks })], getCatalogExercise, 'lb');
  expect(Papa.parse(text, { header: true }).data).toMatchObject([
    { Weight: '225', 'Weight Unit': 'lb' },
    { Weight: '100', 'Weight Unit': 'kg' },
  ]);
});

test('buildImportBatches keeps the largest workouts within the body limit, in order', () => {
  const set = {
    type: 'dropSet',
    weightKg: 1e-6 / 3,
    reps: 100,
    durationSec: 86_400,
    rpe: 10 / 3,
    completedAt: 2e12,
  } as const;
  const blocks = Array.from({ length: 10 }, () =>
    buildBlock(
      'squat',
      Array.from({ length: 50 }, (_, index) => ({ ...set, done: index === 0 })),
      { note: '\u0001'.repeat(100) },
    ),
  );
  const workouts = Array.from({ length: 30 }, (_, index) =>
    buildWorkout({ startedAt: index * DAY_MS, blocks }),
  );
  const history = parseHistoryCsv(formatHistoryCsv(workouts, getCatalogExercise, 'kg'), {
    timeZone: 'UTC',
  });

  const batches = buildImportBatches(history.workouts, ['squat']);
  const byteCounts = batches.map((batch) => Buffer.byteLength(JSON.stringify(batch)));
  expect(byteCounts).toHaveLength(3);
  expect(Math.max(...byteCounts)).toBeLessThan(MAX_JSON_BODY_BYTES);
  expect(batches.flatMap((batch) => batch.workouts.map(({ startedAt }) => startedAt))).toEqual(
    workouts.map(({ startedAt }) => startedAt),
  );
});
