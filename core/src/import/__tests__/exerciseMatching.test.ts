import { describe, expect, test } from 'vitest';
import { listCatalogExercises } from '../../catalog/exercises';
import { inferExerciseDraft } from '../exerciseInference';
import { getExerciseNameKey, matchExercise } from '../exerciseMatching';

describe('matchExercise', () => {
  const NAMES_BY_EXPECTED_ID: Record<string, string[]> = {
    'bench-press': [
      ' Bench Press (Barbell) ',
      'Flat Barbell Bench Press',
      'Press de Banca (Barra)',
      'Supino (Barra)',
      'Développé Couché (Barre)',
      'Bankdrücken (Langhantel)',
      'BB bench',
      'benchpress',
    ],
    squat: ['Squat (Barbell)', 'Barbell Squat', 'Back Squats', 'Sentadilla (Barra)'],
    deadlift: [
      'Deadlift (Barbell)',
      'Peso Muerto (Barra)',
      'Soulevé de Terre (Barre)',
      'dead lifts',
    ],
    'sumo-deadlift': ['Sumo Deadlift (Barbell)', 'Peso Muerto Sumo'],
    'overhead-press': [
      'Overhead Press (Barbell)',
      'Strict Military Press (Barbell)',
      'OHP',
      'Press Militar (Barra)',
    ],
    'dumbbell-bench-press': [
      'Bench Press (Dumbbell)',
      'Flat Dumbbell Bench Press',
      'Press de Banca (Mancuerna)',
    ],
    'incline-dumbbell-press': [
      'Incline Bench Press (Dumbbell)',
      'Press de Banca Inclinado (Mancuerna)',
    ],
    'close-grip-bench-press': [
      'Bench Press - Close Grip (Barbell)',
      'Close Grip Barbell Bench Press',
    ],
    'smith-machine-squat': ['Squat (Smith Machine)'],
    'front-squat': ['Front Squat (Barbell)'],
    'romanian-deadlift': ['Romanian Deadlift (Barbell)', 'RDLs', 'Peso Muerto Rumano (Barra)'],
    'dumbbell-shoulder-press': ['Overhead Press (Dumbbell)', 'Seated Dumbbell Press'],
    'lat-pulldown': ['Lat Pulldown (Cable)', 'lat pull-downs', 'Jalón al Pecho (Cable)'],
    'machine-lat-pulldown': ['Lat Pulldown (Machine)'],
    'barbell-row': ['Bent Over Row (Barbell)', 'Remo Inclinado (Barra)'],
    'dumbbell-row': ['Bent Over One Arm Row (Dumbbell)'],
    'seated-cable-row': ['Seated Row (Cable)', 'Seated Cable Row - V Grip (Cable)'],
    'pull-up': ['Pull Up', 'Pull Up (Weighted)', 'pullups'],
    'assisted-pull-up': ['Pull Up (Assisted)'],
    'dumbbell-curl': ['Bicep Curl (Dumbbell)', 'Curl de Bíceps (Mancuerna)'],
    'ez-bar-curl': ['EZ Bar Biceps Curl'],
    'triceps-pushdown': ['Triceps Pushdown (Cable - Straight Bar)', 'V-Bar Push Down'],
    'skull-crusher': ['Skullcrusher (Barbell)', 'EZ-Bar Skullcrusher'],
    'pec-deck': ['Chest Fly (Machine)', 'Butterfly (Pec Deck)'],
    'dumbbell-fly': ['DB flyes', 'dumbbell flies'],
    'lateral-raise': ['Lateral Raise (Dumbbell)', 'Lateral Dumbbell Raise'],
    'lying-knee-raise': ['Flat Knee Raise'],
    'oblique-crunch': ['Elbow to Knee'],
    'single-arm-cable-row': ['Unilateral Row (Cable)'],
    'single-leg-extension': ['Unilateral Leg Extension (Machine)'],
    treadmill: ['Running (Treadmill)'],
  };

  test.each(Object.entries(NAMES_BY_EXPECTED_ID))(
    'resolves the names of %s',
    (expectedId, names) => {
      expect(names.map((name) => matchExercise(name)?.id)).toEqual(names.map(() => expectedId));
    },
  );

  test('resolves the display name of every catalogue exercise to itself', () => {
    expect(
      listCatalogExercises().filter((exercise) => matchExercise(exercise.name) !== exercise),
    ).toEqual([]);
  });

  test('resolves no variant to a main lift', () => {
    const qualifiers = [
      'Dumbbell',
      'Smith Machine',
      'Cable',
      'Band',
      'Machine',
      'Kettlebell',
      'Bodyweight',
      'Assisted',
      'Incline',
      'Paused',
      'Seated',
      'Reverse Grip',
      'Half',
      'Single Leg',
      'Chains',
      '2',
    ];
    const names = ['Bench Press', 'Squat', 'Deadlift', 'Overhead Press'].flatMap((lift) =>
      qualifiers.map((qualifier) => `${lift} (${qualifier})`),
    );
    names.push(
      'Sumo Squat (Barbell)',
      'Overhead Squat',
      'Sumo Deadlift High Pull',
      'Press Up',
      'Press de Piernas',
    );
    expect(names.filter((name) => matchExercise(name)?.isMain)).toEqual([]);
  });

  test.each(['', '💪', 'Barbell', 'Bench Prss', 'Leg', 'constructor'])(
    'returns undefined for %j',
    (name) => {
      expect(matchExercise(name)).toBeUndefined();
    },
  );
});

test('getExerciseNameKey distinguishes names without Latin words', () => {
  const names = ['💪', '🦵', 'Жим', 'Тяга', 'ベンチ', 'ペンチ', 'Grip', 'Flat'];
  expect(new Set(names.map(getExerciseNameKey)).size).toBe(names.length);
});

test.each([
  ['Archer push-up', 'body', 'bodyweight', 'chest'],
  ['Heel-elevated DB squat', 'dumbbell', 'weighted', 'quads'],
  ['RKC plank', 'body', 'timed', 'core'],
  ['Assisted pistol squat', 'body', 'assisted', 'quads'],
  ['Atlas stone', 'machine', 'weighted', 'other'],
])('inferExerciseDraft proposes fields for %j', (name, barType, trackingType, muscleGroup) => {
  expect(inferExerciseDraft(name)).toEqual({ name, barType, trackingType, muscleGroup });
});
