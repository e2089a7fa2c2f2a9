import { changeFeedRoutes } from '@rackmates/core/models/changeFeeds';
import { cheerRoutes } from '@rackmates/core/models/cheers';
import { exportRoutes } from '@rackmates/core/models/exports';
import { importRoutes } from '@rackmates/core/models/imports';
import { liveWorkoutRoutes } from '@rackmates/core/models/liveWorkouts';
import { PERSONAL_ENTITIES } from '@rackmates/core/models/personalEntities';
import { comparisonRoutes } from '@rackmates/core/models/comparisons';
import { profileRoutes } from '@rackmates/core/models/profiles';
import { rackRoutes } from '@rackmates/core/models/racks';
import { recordRoutes } from '@rackmates/core/models/records';
import { trainingRoutes } from '@rackmates/core/models/training';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { randomInt, randomUUID } from 'node:crypto';
import { buildRackSharing } from '../../factories/racks';
import { TEST_START_TIME } from '../../factories/time';
import { buildCustomExercise, buildGym, buildSplit, buildSplitDay } from '../../factories/training';
import { buildBlock, buildWorkout } from '../../factories/workouts';
import { editSet } from '../../support/workouts';
import { AUTHOR, CREW, defineCase, SIGNED_IN } from './requestCase';
import { buildImportBatch, EXERCISE_PREFERENCE, type Scenario } from './scenario';

const AUTHOR_ID = { variant: "the author's id" };
const AUTHOR_EXERCISE = { variant: "the author's exercise", refusalStatus: 400 };

const buildWorkoutInput = ({ id, ...body }) => ({ params: { workoutId: id }, body });
const buildSplitInput = ({ id, ...body }) => ({ params: { splitId: id }, body });
const buildExerciseInput = ({ id, ...body }) => ({ params: { exerciseId: id }, body });
const getAuthorParams = ({ users }: Scenario) => ({ userId: users.author.id });
const getCursorQuery = ({ workout }: Scenario) => ({ cursor: `${TEST_START_TIME}_${workout.id}` });

/** Holds only the catalogue exercise, so that nothing but the workout's id can cause a refusal. */
function buildSetEditInput({ liveWorkout, server }: Scenario) {
  const workout = {
    ...liveWorkout,
    name: 'Push day',
    note: '',
    blocks: [{ ...liveWorkout.blocks[0], note: '' }],
  };
  return buildWorkoutInput(editSet(workout, { reps: 9, updatedAt: server.clock.now() }));
}

const { saveWorkout, saveWorkoutDelta, autoFinishWorkout, saveSplit, saveCustomExercise } =
  trainingRoutes;

export const TRAINING_CASES = [
  defineCase(saveWorkout, SIGNED_IN, () => buildWorkoutInput(buildWorkout())),
  ...[saveWorkout, saveWorkoutDelta, autoFinishWorkout].map((route) =>
    defineCase(route, AUTHOR, buildSetEditInput, AUTHOR_ID),
  ),
  defineCase(
    saveWorkout,
    AUTHOR,
    ({ exercise }) =>
      buildWorkoutInput(buildWorkout({ status: 'active', blocks: [buildBlock(exercise.id)] })),
    AUTHOR_EXERCISE,
  ),
  defineCase(
    saveWorkout,
    SIGNED_IN,
    ({ workout, liveWorkout, importId, server }) =>
      buildWorkoutInput(
        buildWorkout({
          startedAt: server.clock.now(),
          blocks: [{ ...workout.blocks[0], note: '' }],
          splitDayId: workout.splitDayId,
          sourceCardId: workout.id,
          joinedWorkoutId: liveWorkout.id,
          deletedIds: [workout.blocks[1].id],
          importId,
        }),
      ),
    { variant: "references to the author's data" },
  ),
  defineCase(trainingRoutes.getHistorySnapshot, SIGNED_IN),
  ...[changeFeedRoutes.listWorkoutChanges, changeFeedRoutes.listCardChanges].map((route) =>
    defineCase(route, SIGNED_IN, (scenario) => ({
      query: { ...getCursorQuery(scenario), afterRevision: 0 },
    })),
  ),
  ...[trainingRoutes.getWorkout, trainingRoutes.deleteWorkout].map((route) =>
    defineCase(route, AUTHOR, ({ workout }) => ({ params: { workoutId: workout.id } })),
  ),
  defineCase(trainingRoutes.saveWorkoutDeletion, AUTHOR, ({ workout }) => ({
    params: { workoutId: workout.id },
    body: { revision: workout.revision, deletedIds: [] },
  })),

  defineCase(saveSplit, SIGNED_IN, () => buildSplitInput(buildSplit())),
  defineCase(
    saveSplit,
    AUTHOR,
    ({ split }) => buildSplitInput(buildSplit({ id: split.id, updatedAt: 2 })),
    AUTHOR_ID,
  ),
  defineCase(
    saveSplit,
    AUTHOR,
    ({ exercise }) => buildSplitInput(buildSplit({ days: [buildSplitDay('Push', [exercise.id])] })),
    AUTHOR_EXERCISE,
  ),
  defineCase(trainingRoutes.deleteSplit, AUTHOR, ({ split }) => ({
    params: { splitId: split.id },
  })),

  defineCase(saveCustomExercise, SIGNED_IN, () => buildExerciseInput(buildCustomExercise())),
  defineCase(
    saveCustomExercise,
    AUTHOR,
    ({ exercise }) => buildExerciseInput({ ...exercise, updatedAt: 2 }),
    AUTHOR_ID,
  ),
  defineCase(trainingRoutes.saveExercisePreference, SIGNED_IN, () => ({
    params: { exerciseId: 'bench-press' },
    body: EXERCISE_PREFERENCE,
  })),
  defineCase(
    trainingRoutes.saveExercisePreference,
    AUTHOR,
    ({ exercise }) => ({ params: { exerciseId: exercise.id }, body: EXERCISE_PREFERENCE }),
    AUTHOR_EXERCISE,
  ),

  // An id belongs to one user's collection, so the author's id addresses another gym of anyone else.
  defineCase(PERSONAL_ENTITIES.gym.saveRoute, SIGNED_IN, ({ gym }) => {
    const { id, ...body } = buildGym({ id: gym.id });
    return { params: { id }, body };
  }),
  defineCase(PERSONAL_ENTITIES.gym.deleteRoute, SIGNED_IN, ({ gym }) => ({
    params: { id: gym.id },
  })),

  defineCase(liveWorkoutRoutes.listLiveWorkouts, SIGNED_IN),
  defineCase(liveWorkoutRoutes.getLiveWorkoutTemplate, ['member', 'owner'], ({ liveWorkout }) => ({
    params: { workoutId: liveWorkout.id },
  })),
  defineCase(cheerRoutes.cheerWorkout, ['member', 'owner'], ({ liveWorkout }) => ({
    params: { workoutId: liveWorkout.id },
  })),
  defineCase(rackRoutes.listRackLifters, SIGNED_IN, ({ liveWorkout }) => ({
    params: { groupId: liveWorkout.id },
  })),
  defineCase(
    saveWorkout,
    SIGNED_IN,
    ({ liveWorkout }) => {
      const rack = buildRackSharing({
        turns: [{ setId: randomUUID(), takenAt: TEST_START_TIME, platesPerSide: [20] }],
        queueEntries: [{ workoutId: liveWorkout.id, queuedAt: TEST_START_TIME }],
      });
      return buildWorkoutInput(buildWorkout({ status: 'active', blocks: [], rack }));
    },
    { variant: 'a shared rack' },
  ),

  ...(
    [
      [PERSONAL_ENTITIES.pinnedLift, { exerciseId: 'pull-up' }],
      [PERSONAL_ENTITIES.weeklyGoal, { weekStart: '2027-01-04', workoutCount: 4 }],
    ] as const
  ).flatMap(([{ saveRoute, deleteRoute }, fields]) => [
    defineCase(saveRoute, SIGNED_IN, ({ gym }) => ({
      params: { id: gym.id },
      body: { ...fields, updatedAt: TEST_START_TIME, revision: 0 },
    })),
    defineCase(deleteRoute, SIGNED_IN, ({ gym }) => ({ params: { id: gym.id } })),
  ]),

  defineCase(recordRoutes.getRecords, SIGNED_IN),
  defineCase(profileRoutes.getProfile, CREW, (scenario) => ({ params: getAuthorParams(scenario) })),
  defineCase(profileRoutes.listHistory, CREW, (scenario) => ({
    params: getAuthorParams(scenario),
    query: getCursorQuery(scenario),
  })),
  defineCase(
    profileRoutes.listHistory,
    CREW,
    (scenario) => ({ params: getAuthorParams(scenario), query: { date: '2027-01-06' } }),
    { variant: 'a date' },
  ),
  defineCase(profileRoutes.getComparison, CREW, (scenario) => ({
    params: getAuthorParams(scenario),
    query: { lift: 'bench', range: 'all' },
  })),
  defineCase(comparisonRoutes.listLiftChanges, CREW, (scenario) => ({
    params: getAuthorParams(scenario),
    query: { range: 'all' },
  })),
  defineCase(comparisonRoutes.listSharedExercises, CREW, (scenario) => ({
    params: getAuthorParams(scenario),
  })),
  defineCase(comparisonRoutes.getExerciseComparison, CREW, (scenario) => ({
    params: { ...getAuthorParams(scenario), exerciseId: 'bench-press' },
    query: { range: 'all' },
  })),
  defineCase(profileRoutes.listPartnerMonths, SIGNED_IN),
  defineCase(profileRoutes.listActivity, SIGNED_IN, () => ({
    query: { fromDate: '2026-12-01', toDate: '2027-01-31' },
  })),
  defineCase(profileRoutes.listExerciseSessions, SIGNED_IN, (scenario) => ({
    params: { exerciseId: scenario.exercise.id },
    query: getCursorQuery(scenario),
  })),
  defineCase(profileRoutes.getExerciseTrend, SIGNED_IN, ({ exercise }) => ({
    params: { exerciseId: exercise.id },
    query: { type: 'e1rm', range: 'all' },
  })),

  defineCase(importRoutes.listImports, SIGNED_IN),
  defineCase(importRoutes.listUndoneEntities, SIGNED_IN),
  defineCase(importRoutes.importBatch, SIGNED_IN, () => ({
    params: { importId: randomUUID() },
    // A new start time keeps the workout from being skipped as a duplicate.
    body: {
      ...buildImportBatch(TEST_START_TIME - randomInt(1e6) * MINUTE_MS),
      fileName: 'strong.csv',
    },
  })),
  defineCase(
    importRoutes.importBatch,
    AUTHOR,
    ({ importId }) => ({ params: { importId }, body: buildImportBatch() }),
    AUTHOR_ID,
  ),
  defineCase(importRoutes.restoreWorkouts, AUTHOR, ({ importId }) => ({
    params: { importId },
    body: {
      fileName: 'strong.csv',
      source: 'strong',
      workouts: [buildWorkout({ startedAt: TEST_START_TIME - randomInt(100, 1e6) * MINUTE_MS })],
    },
  })),
  defineCase(importRoutes.undoImport, AUTHOR, ({ importId }) => ({ params: { importId } })),

  defineCase(exportRoutes.exportAccount, SIGNED_IN),
  defineCase(exportRoutes.exportWorkouts, SIGNED_IN, (scenario) => ({
    query: getCursorQuery(scenario),
  })),
  defineCase(exportRoutes.exportMessages, SIGNED_IN, () => ({
    query: { cursor: '0_00000000-0000-0000-0000-000000000000' },
  })),
];
