import * as core from '@rackmates/core';
import { expect, test } from 'vitest';

test('the stable formula exports keep their signatures', () => {
  expect(core.convertToKg(1, 'lb')).toBe(0.45359237);
  expect(core.convertFromKg(0.45359237, 'lb')).toBe(1);
  expect([0, 6, 13].map((reps) => core.estimateOneRepMax(100, reps))).toEqual([null, 120, null]);
  expect(core.computePlateLoad({ targetWeight: 101, barWeight: 20, unit: 'kg' })).toMatchObject({
    platesPerSide: [25, 15],
    loadedWeight: 100,
  });
  expect(
    core.getNextLoad({
      rule: { type: 'double', increment: 2.5, maxReps: 10 },
      sessions: [{ targetSetCount: 1, targetReps: 6, sets: [{ weight: 50, reps: 10 }] }],
      weightStep: 2.5,
    }),
  ).toMatchObject({ weight: 52.5, stageIndex: 0 });
  expect(core.getWeekStart(new Date('2027-01-10T23:08:00Z'), 'Europe/Berlin')).toBe('2027-01-11');
  expect(core.getRankTier({ lift: 'bench', e1rmKg: 100, bodyweightKg: null })).toBe(4);
});

test('the stable parser exports keep their signatures', () => {
  expect(
    core.parsePlanLines(['Day 1: Upper', 'Bench 3x8', 'Rest two minutes between sets']),
  ).toMatchObject({
    days: [{ items: [{ exerciseName: 'Bench', exerciseId: 'bench-press', sets: 3, reps: 8 }] }],
    unmatchedLines: ['Rest two minutes between sets'],
  });
  const csvText =
    'Date,Workout Name,Exercise Name,Set Order,Weight,Reps\n2026-03-02 18:00:00,Legs,Squat (Barbell),1,100,5';
  expect(
    core.parseHistoryCsv(csvText, { defaultUnit: 'kg', timeZone: 'Europe/Berlin' }),
  ).toMatchObject({
    workouts: [
      {
        startedAt: Date.parse('2026-03-02T17:00:00Z'),
        blocks: [
          {
            exerciseName: 'Squat (Barbell)',
            exerciseId: 'squat',
            sets: [{ weightKg: 100, reps: 5 }],
          },
        ],
      },
    ],
    skippedRows: [],
  });
});
