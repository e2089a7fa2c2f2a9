import { expect, test } from 'vitest';
import type { Unit } from '../../../models/primitives';
import { parseHistoryCsv } from '../../historyParser';

const STRONG = 'Date,Exercise Name,Set Order,Weight,Reps,Distance,Seconds';
const HEVY = 'start_time,exercise_title,set_type,weight_kg,reps,distance_km,duration_seconds';
const FITNOTES = 'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time';

function parseRow(header: string, row: string, defaultUnit: Unit = 'kg') {
  return parseHistoryCsv(`${header}\n2026-03-02,${row}`, { timeZone: 'UTC', defaultUnit });
}

test.each<[string, string, Unit, string, number]>([
  [STRONG, 'Running,1,0,0,5,1500', 'kg', 'running', 5000],
  [STRONG, 'Running,1,0,0,2,1000', 'lb', 'running', 3218.688],
  [STRONG, 'Rowing (Machine),1,0,0,500,110', 'kg', 'rowing-machine', 500],
  [STRONG, 'Farmers Walk,1,40,0,30,0', 'kg', 'farmers-carry', 30],
  [HEVY, 'Farmers Walk,normal,40,,0.03,', 'lb', 'farmers-carry', 30],
  [HEVY.replace('_km', '_miles'), 'Cycling,normal,,,10,1800', 'kg', 'cycling', 16_093.44],
  [FITNOTES, 'Swimming,Cardio,,,100,yd,0:02:00', 'kg', 'swimming', 91.44],
])('under %s, the row %s in %s is %s over %d m', (header, row, unit, exerciseId, distanceM) => {
  expect(parseRow(header, row, unit).workouts).toMatchObject([
    { blocks: [{ exerciseId, sets: [{ distanceM }] }] },
  ]);
});

test.each([
  ['Kayak,normal,,,4,1800', 'distance'],
  ['Yoke,normal,200,,0.02,', 'weightedDistance'],
])('the unmatched row %s makes a %s exercise', (row, trackingType) => {
  expect(parseRow(HEVY, row).exercises).toMatchObject([
    { exerciseId: null, draft: { trackingType } },
  ]);
});

test.each([
  ['1001,km', 'distance_out_of_range'],
  ['-1,km', 'distance_out_of_range'],
  ['4,furlongs', 'unknown_unit'],
])('the distance %s is skipped as %s', (cells, reason) => {
  expect(parseRow(FITNOTES, `Running,Cardio,,,${cells},0:20:00`).skippedRows).toMatchObject([
    { reason },
  ]);
});
