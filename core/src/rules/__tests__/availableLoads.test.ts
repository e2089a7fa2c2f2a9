import { expect, test } from 'vitest';
import { buildGym } from '../../../../test/factories/training';
import { findCatalogExercise } from '../../catalog/exercises';
import {
  buildPlateLoadInput,
  computeAvailableLoads,
  findAdjacentLoad,
  roundLoad,
  stepGymLoad,
  type LoadContext,
} from '../availableLoads';
import { addPlatePairs, findCurrentGym, hasEquipment } from '../gyms';
import { computePlateLoad } from '../plates';
import { getDisplayWeight } from '../units';

const GARAGE = buildGym({
  barWeights: [15],
  plates: [
    { weight: 20, pairCount: 1 },
    { weight: 5, pairCount: 2 },
  ],
  dumbbellWeights: [16, 12, 14],
  equipment: ['band'],
});
const DEFAULTS = { preference: { weightStepKg: null, barWeightKg: null }, unit: 'kg' } as const;

const getLoads = (exerciseId: string, overrides: Partial<LoadContext> = {}) =>
  computeAvailableLoads({ ...DEFAULTS, exercise: findCatalogExercise(exerciseId)!, ...overrides });

test.each([
  [125 * 0.7, 'kg', 87.5],
  [225 * 0.85, 'lb', 190],
  [101.25, 'kg', 100],
  [101.26, 'kg', 102.5],
  [175 * 1.1, 'lb', 190],
  [8, 'kg', 20],
] as const)('without a gym, a squat of %d %s rounds to %d', (weight, unit, expected) => {
  expect(roundLoad(weight, getLoads('squat', { unit }))).toBe(expected);
});

test.each([
  ['squat', 45, 35],
  ['squat', 46, 55],
  ['squat', 200, 75],
  ['squat', 0, 15],
  ['dumbbell-bench-press', 15, 14],
  ['kettlebell-swing', 24, 25],
  ['leg-press', 101, 100],
])('in a gym, %s at %d rounds to %d', (exerciseId, weight, expected) => {
  expect(roundLoad(weight, getLoads(exerciseId, { gym: GARAGE }))).toBe(expected);
});

test('a lifter in kg gets the loads and plates of a gym in lb', () => {
  const gym = buildGym({ unit: 'lb' });
  expect(getDisplayWeight(roundLoad(61, getLoads('squat', { gym })), 'lb')).toBe(135);
  expect(computePlateLoad(buildPlateLoadInput(61.2, { ...DEFAULTS, gym }))).toMatchObject({
    platesPerSide: [45],
    loadedWeight: 135,
  });
});

test('findAdjacentLoad returns the next load, and none past the last', () => {
  const gymLoads = getLoads('squat', { gym: GARAGE });
  expect(findAdjacentLoad(35, 1, gymLoads)).toBe(55);
  expect(findAdjacentLoad(75, 1, gymLoads)).toBeUndefined();
  expect(findAdjacentLoad(101, -1, getLoads('squat'))).toBe(100);
  expect(findAdjacentLoad(20, -1, getLoads('squat'))).toBeUndefined();
});

test("a step goes to the gym's next dumbbell, and is a whole step on a bar with small plates", () => {
  const dumbbells = getLoads('dumbbell-bench-press', { gym: GARAGE });
  expect(stepGymLoad(12, 1, dumbbells, 'dumbbell')).toBe(14);
  expect(stepGymLoad(30, -1, dumbbells, 'dumbbell')).toBeUndefined();
  const gym = buildGym({ plates: addPlatePairs(buildGym().plates, 0.25, 1) });
  expect(stepGymLoad(100, 1, getLoads('squat', { gym }), 'barbell')).toBe(102.5);
});

test('the current gym is the one that was chosen last', () => {
  const gyms = [5, 9, null].map((activatedAt) => buildGym({ activatedAt }));
  expect(findCurrentGym(gyms)).toBe(gyms[1]);
  expect(findCurrentGym(gyms.slice(2))).toBeUndefined();
});

test('a gym has the equipment that it lists', () => {
  const gym = { ...GARAGE, dumbbellWeights: [] };
  const kinds = ['barbell', 'dumbbell', 'band', 'cable', 'bodyweight'] as const;
  expect(kinds.filter((kind) => hasEquipment(gym, kind))).toEqual([
    'barbell',
    'band',
    'bodyweight',
  ]);
});
