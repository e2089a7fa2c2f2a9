import { expect, test } from 'vitest';
import { buildCustomExercise, buildGym } from '../../../../test/factories/training';
import { findCatalogExercise, listCatalogExercises } from '../../catalog/exercises';
import { findAlternatives, listEquipmentAlternatives } from '../alternatives';

const DUMBBELL_GYM = buildGym({ barWeights: [], plates: [], equipment: [] });

const getExercise = (exerciseId: string) => findCatalogExercise(exerciseId)!;
const listIds = (exercises: { id: string }[]) => exercises.map(({ id }) => id);

test('a bench press is replaced by the usual presses first, and then by other chest work', () => {
  const { sameMovement, sameMuscles } = findAlternatives(
    getExercise('bench-press'),
    listCatalogExercises(),
    undefined,
  );

  expect(listIds(sameMovement).slice(0, 3)).toEqual([
    'dumbbell-bench-press',
    'machine-chest-press',
    'push-up',
  ]);
  expect(listIds(sameMuscles).slice(0, 3)).toEqual([
    'incline-bench-press',
    'incline-dumbbell-press',
    'dip',
  ]);
});

test("alternatives use only the gym's equipment", () => {
  const { sameMovement, sameMuscles } = findAlternatives(
    getExercise('squat'),
    listCatalogExercises(),
    DUMBBELL_GYM,
  );
  const equipment = [...sameMovement, ...sameMuscles].map((exercise) => exercise.equipment);

  expect(sameMovement[0]?.id).toBe('goblet-squat');
  expect(new Set(equipment)).toEqual(new Set(['dumbbell', 'bodyweight']));
});

test.each(['lat-pulldown', 'cable-crunch'])(
  'a gym without a pull-up bar offers no hanging exercise for %s',
  (exerciseId) => {
    const candidates = ['pull-up', 'chin-up', 'hanging-leg-raise', 'toes-to-bar'].map(getExercise);

    expect(findAlternatives(getExercise(exerciseId), candidates, DUMBBELL_GYM)).toEqual({
      sameMovement: [],
      sameMuscles: [],
    });
  },
);

test('a custom exercise replaces, and is replaced by, exercises for its main muscle', () => {
  const machineLift = buildCustomExercise({ muscleGroup: 'calves', barType: 'machine' });
  const calfRaise = getExercise('standing-calf-raise');

  expect(findAlternatives(calfRaise, [machineLift], undefined).sameMuscles).toEqual([machineLift]);
  expect(findAlternatives(calfRaise, [machineLift], DUMBBELL_GYM).sameMuscles).toEqual([]);
  expect(
    findAlternatives(machineLift, listCatalogExercises(), DUMBBELL_GYM).sameMuscles[0]?.id,
  ).toBe('dumbbell-calf-raise');
});

test('cardio and lifts do not replace each other', () => {
  const candidates = ['swimming', 'cycling', 'leg-extension'].map(getExercise);

  expect(findAlternatives(getExercise('running'), candidates, undefined)).toMatchObject({
    sameMovement: [{ id: 'cycling' }, { id: 'swimming' }],
    sameMuscles: [],
  });
  expect(findAlternatives(getExercise('squat'), candidates, undefined)).toMatchObject({
    sameMovement: [],
    sameMuscles: [{ id: 'leg-extension' }],
  });
});

test('a guide offers one alternative for each other kind of equipment', () => {
  expect(listIds(listEquipmentAlternatives(getExercise('romanian-deadlift'), undefined))).toEqual([
    'dumbbell-romanian-deadlift',
    'smith-machine-romanian-deadlift',
  ]);
});

test('an advanced skill is the last alternative of its movement', () => {
  const { sameMovement } = findAlternatives(getExercise('lat-pulldown'), listCatalogExercises(), {
    ...DUMBBELL_GYM,
    equipment: ['pullUpBar'],
  });

  expect([sameMovement[0]?.id, sameMovement.at(-1)?.id]).toEqual(['pull-up', 'muscle-up']);
});
