import { randomUUID } from 'node:crypto';
import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import type { Workout } from '@rackmates/core/models/workouts';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { addBlocks, deleteBlock, replaceExercise } from '@rackmates/core/rules/editing/blocks';
import { deleteSets, updateSets } from '@rackmates/core/rules/editing/sets';
import { completeSet, finishWorkout, untickSet } from '@rackmates/core/rules/editing/workouts';
import {
  joinRack,
  leaveRack,
  recordRackTurn,
  type RackContext,
} from '@rackmates/core/rules/rack/rackEditing';
import { createFallbackExercise } from '@rackmates/mobile/src/services/training/repairs';
import { buildRackEquipment } from '../../factories/racks';
import { buildSet, buildWorkout } from '../../factories/workouts';
import {
  pickExerciseId,
  pickIfAny,
  pickWorkout,
  type Operation,
  type OperationContext,
} from './operationContext';
import { listLiftWrites } from './referenceModel';

type Target = NonNullable<ReturnType<typeof pickTarget>>;

/** Each device replaces with its own exercise, so that no lift has the key of a removed one. */
const REPLACEMENT_IDS = ['goblet-squat', 'front-squat', 'goblet-squat', 'front-squat'];
const PLANNED_SETS = [buildSet(), buildSet(), buildSet()];

/** Picks among the last block's rows, so that two devices often act on the same one. */
function pickTarget(context: OperationContext) {
  const workout = pickWorkout(context, 'active') ?? pickWorkout(context);
  const block = workout?.blocks.at(-1);
  const set = pickIfAny(context.random, block?.sets ?? []);
  return workout && block && set && { workout, block, set };
}

function createRackContext({ app, now }: OperationContext): RackContext {
  const getExercise = (id: string) => findCatalogExercise(id) ?? createFallbackExercise(id);
  return { userId: app.userId, partners: [], getExercise, now };
}

function createEdit(
  edit: (target: Target, context: OperationContext) => Workout | false,
): Operation {
  return (context) => {
    const target = pickTarget(context);
    const edited = target && edit(target, context);
    if (!edited) return;
    context.app.training.saveWorkout(edited);
    const writes = listLiftWrites(target.workout.blocks, edited.blocks);
    const { id, rack } = edited;
    if (!rack || rack === target.workout.rack) return writes;
    const value = `${rack.isSharing} ${rack.turns.at(-1)?.takenAt ?? 0}`;
    return [...writes, { key: `rack ${id}`, value }];
  };
}

const addExercise: Operation = (context) => {
  const { app, now } = context;
  const workout =
    pickWorkout(context, 'active') ??
    buildWorkout({ status: 'active', startedAt: now, blocks: [] });
  const block = { exerciseId: pickExerciseId(context), supersetGroup: null, sets: PLANNED_SETS };
  app.training.saveWorkout(addBlocks(workout, [block], { now, generateId: randomUUID }));
  return [];
};

const tickSet = createEdit(({ workout, set }, context) => {
  const { random, now } = context;
  const isActive = workout.status === 'active';
  let edited = updateSets(workout, [set.id], { weightKg: 20 + random.nextFloat() * 200 }, now);
  if (isActive && edited.rack?.isSharing)
    edited = recordRackTurn(edited, set.id, createRackContext(context));
  return !set.done && completeSet(edited, set.id, isActive ? now : null, now);
});

const toggleRackSharing = createEdit(({ workout }, context) => {
  if (workout.status !== 'active') return false;
  return workout.rack?.isSharing
    ? leaveRack(workout, createRackContext(context))
    : joinRack(workout, buildRackEquipment(), createRackContext(context));
});

const editReps = createEdit(({ workout, set }, { random, now }) =>
  updateSets(workout, [set.id], { reps: random.nextInt(20) }, now),
);

const replaceBlock = createEdit(({ workout, block }, { deviceIndex, random, now }) => {
  const shouldMoveDoneSets = workout.status === 'finished' || random.nextInt(2) === 0;
  const exerciseId = REPLACEMENT_IDS[deviceIndex]!;
  const replacement = { block, exerciseId, sets: block.sets, shouldMoveDoneSets };
  const hasDoneSets = block.sets.some(({ done }) => done);
  // When two devices move one done set to different exercises, either result would be right.
  const isAmbiguous = shouldMoveDoneSets && hasDoneSets && deviceIndex % 2 === 1;
  return (
    !isAmbiguous &&
    !REPLACEMENT_IDS.includes(block.exerciseId) &&
    replaceExercise(workout, replacement, { now, generateId: randomUUID })
  );
});

const finishActiveWorkout: Operation = (context) => {
  const { app, now } = context;
  const workout = pickWorkout(context, 'active');
  if (!workout) return;
  app.training.saveWorkout(finishWorkout(workout, now, now));
  app.cards.postStats(workout.id);
  return [
    { key: `status ${workout.id}`, value: 'finished' },
    { key: `card posts ${workout.id}`, value: '1', parentKey: `card ${workout.id}` },
  ];
};

const autoFinishWorkouts: Operation = ({ app, now }) => {
  app.training.autoFinishIdleWorkouts(now + DAY_MS);
  return Object.keys(app.training.workouts.getRecords()).flatMap((id) => [
    { key: `status ${id}`, value: 'finished', isOptional: true },
    { key: `card posts ${id}`, value: '1', parentKey: `card ${id}`, isOptional: true },
  ]);
};

/** Discards an active workout or deletes a finished one. */
const removeWorkout: Operation = (context) => {
  const workout = pickWorkout(context);
  if (!workout) return;
  const { id, blocks, status } = workout;
  const isSynced = context.app.training.workouts.getRecords()[id]?.sync.status === 'synced';
  context.app.training.deleteWorkout(id);
  const removals = listLiftWrites(blocks, []);
  const rackRemoval = { key: `rack ${id}`, value: null, isOptional: true };
  if (status === 'active')
    return [...removals.map((write) => ({ ...write, isOptional: true })), rackRemoval];
  return [
    ...removals,
    { ...rackRemoval, allowsEarlierValues: true },
    { key: `status ${id}`, value: null, isOptional: true },
    // A workout whose Finish never reached the server has no card yet.
    { key: `card ${id}`, value: null, isOptional: !isSynced },
  ];
};

export const WORKOUT_OPERATIONS: [Operation, weight: number][] = [
  [addExercise, 8],
  [tickSet, 40],
  [editReps, 6],
  [createEdit(({ workout, set }, { now }) => set.done && untickSet(workout, set.id, now)), 4],
  [createEdit(({ workout, set }) => deleteSets(workout, [set.id])), 3],
  [createEdit(({ workout, block }) => deleteBlock(workout, block.id)), 2],
  [replaceBlock, 4],
  [toggleRackSharing, 4],
  [finishActiveWorkout, 3],
  [autoFinishWorkouts, 1],
  [removeWorkout, 3],
];
