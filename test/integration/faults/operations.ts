import { randomUUID } from 'node:crypto';
import { EMPTY_DECORATION } from '@rackmates/core/models/cards';
import { createTombstone, isTombstone } from '@rackmates/core/models/training';
import type { Workout } from '@rackmates/core/models/workouts';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { getSavedWorkout } from '@rackmates/mobile/src/services/training/workoutKind';
import type { SeededRandom } from '../../../dev/seed/seededRandom';
import { buildCustomExercise, buildSplit, buildSplitDay } from '../../factories/training';
import { buildBlock, buildSet, buildWorkout } from '../../factories/workouts';
import type { Write } from './referenceModel';
import type { SimulatedApp } from './simulatedApp';

interface OperationContext {
  app: SimulatedApp;
  random: SeededRandom;
  crewId: string;
  deviceIndex: number;
  /** Rises with each operation, so that the later of two writes is also the newer. */
  now: number;
}

/** Performs a user action and reports its writes; `undefined` when the device has nothing to act on. */
type Operation = (context: OperationContext) => Write[] | undefined | Promise<Write[] | undefined>;

const MAX_SPLIT_COUNT = 5;
const MAX_EXERCISE_COUNT = 12;

const pickIfAny = <Item>(random: SeededRandom, items: Item[]) =>
  items[random.nextInt(items.length)];
const listExercises = (app: SimulatedApp) =>
  Object.values(app.training.customExercises.getRecords()).map(({ entity }) => entity);
const listSplits = (app: SimulatedApp) =>
  Object.values(app.training.splits.getRecords()).flatMap(({ entity }) =>
    isTombstone(entity) ? [] : entity,
  );
const pickExerciseId = ({ app, random }: OperationContext) =>
  random.pickItem(['bench-press', 'barbell-row', ...listExercises(app).map(({ id }) => id)]);

function pickWorkout({ app, random }: OperationContext, status?: Workout['status']) {
  const workouts = Object.values(app.training.workouts.getRecords())
    .flatMap(({ entity }) => getSavedWorkout(entity) ?? [])
    .sort((left, right) => right.startedAt - left.startedAt);
  // Few candidates, so that two devices often edit the same workout.
  return pickIfAny(
    random,
    workouts.filter((workout) => workout.status === (status ?? workout.status)).slice(0, 3),
  );
}

function pickSet(context: OperationContext) {
  const workout = pickWorkout(context);
  const block = pickIfAny(context.random, workout?.blocks ?? []);
  const set = pickIfAny(context.random, block?.sets ?? []);
  return workout && block && set && { workout, block, set };
}

const logSet: Operation = (context) => {
  const { app, random, now } = context;
  const workout =
    pickWorkout(context, 'active') ??
    buildWorkout({ status: 'active', startedAt: now, blocks: [] });
  const block = random.pickItem([...workout.blocks, buildBlock(pickExerciseId(context), [])]);
  const set = buildSet({ weightKg: random.nextFloat() * 200, updatedAt: now });
  app.training.saveWorkout({
    ...workout,
    lastActivityAt: now,
    blocks: [{ ...block, sets: [set] }],
  });
  return [
    { key: `workout ${workout.id}`, value: 'exists', isOptional: true },
    { key: `set ${set.id}`, value: String(set.weightKg), parentKey: `workout ${workout.id}` },
  ];
};

const editSet: Operation = (context) => {
  const target = pickSet(context);
  if (!target) return;
  const set = { ...target.set, weightKg: context.random.nextFloat() * 200, updatedAt: context.now };
  context.app.training.saveWorkout({
    ...target.workout,
    blocks: [{ ...target.block, sets: [set] }],
  });
  return [{ key: `set ${set.id}`, value: String(set.weightKg) }];
};

const deleteSet: Operation = (context) => {
  const target = pickSet(context);
  if (!target) return;
  context.app.training.saveWorkout({ ...target.workout, deletedIds: [target.set.id] });
  return [{ key: `set ${target.set.id}`, value: null }];
};

const finishWorkout: Operation = (context) => {
  const { app, now } = context;
  const workout = pickWorkout(context, 'active');
  if (!workout) return;
  app.training.saveWorkout({ ...workout, status: 'finished', endedAt: now, updatedAt: now });
  app.cards.postStats(workout.id);
  const parentKey = `workout ${workout.id}`;
  return [
    { key: `status ${workout.id}`, value: 'finished', parentKey },
    { key: `card posts ${workout.id}`, value: '1', parentKey },
  ];
};

const autoFinishWorkouts: Operation = ({ app, now }) => {
  app.training.autoFinishIdleWorkouts(now + DAY_MS);
  return Object.keys(app.training.workouts.getRecords()).flatMap((id) => [
    { key: `status ${id}`, value: 'finished', parentKey: `workout ${id}`, isOptional: true },
    { key: `card posts ${id}`, value: '1', parentKey: `workout ${id}`, isOptional: true },
  ]);
};

const deleteWorkout: Operation = (context) => {
  const workout = pickWorkout(context);
  if (!workout) return;
  context.app.training.deleteWorkout(workout.id);
  return [{ key: `workout ${workout.id}`, value: null, isOptional: workout.status === 'active' }];
};

const postCard: Operation = async (context) => {
  const { cards } = context.app;
  const id = pickWorkout(context, 'finished')?.id;
  if (!id) return;
  await cards.saveDraftSelfie({ id, decoration: EMPTY_DECORATION }, 'file:///selfie.jpg');
  const decoration = {
    ...EMPTY_DECORATION,
    ...cards.store.getState().drafts[id]?.entity.decoration,
    caption: String(context.now),
  };
  cards.postCard({ id, updatedAt: 0 }, decoration);
  const value = `${decoration.caption} ${decoration.selfieMediaId}`;
  return [{ key: `card ${id}`, value, parentKey: `workout ${id}` }];
};

const saveExercise: Operation = ({ app, random, now }) => {
  const base = listExercises(app)[random.nextInt(MAX_EXERCISE_COUNT)] ?? buildCustomExercise();
  const exercise = { ...base, name: `Lift ${now}`, updatedAt: now };
  app.training.customExercises.saveEntity(exercise);
  return [{ key: `exercise ${exercise.id}`, value: exercise.name }];
};

const saveSplit: Operation = (context) => {
  const { app, random, now } = context;
  const base = listSplits(app)[random.nextInt(MAX_SPLIT_COUNT)] ?? buildSplit();
  const days = [buildSplitDay('Push', [pickExerciseId(context)])];
  app.training.splits.saveEntity({ ...base, name: `Split ${now}`, days, updatedAt: now });
  return [{ key: `split ${base.id}`, value: `Split ${now}` }];
};

const deleteSplit: Operation = ({ app, random }) => {
  const split = pickIfAny(random, listSplits(app));
  if (!split) return;
  app.training.splits.saveEntity(createTombstone(split));
  return [{ key: `split ${split.id}`, value: null }];
};

const sendMessage: Operation = ({ app, crewId, deviceIndex, now }) => {
  const message = {
    id: randomUUID(),
    threadId: crewId,
    body: `${deviceIndex} ${now}`,
    createdAt: now,
  };
  app.chat.sendMessage(message);
  return [{ key: `message ${message.id}`, value: message.body }];
};

const WEIGHTED_OPERATIONS: [Operation, weight: number][] = [
  [logSet, 36],
  [editSet, 14],
  [deleteSet, 4],
  [finishWorkout, 5],
  [autoFinishWorkouts, 1],
  [deleteWorkout, 2],
  [postCard, 5],
  [saveExercise, 4],
  [saveSplit, 5],
  [deleteSplit, 2],
  [sendMessage, 22],
];
const OPERATIONS = WEIGHTED_OPERATIONS.flatMap(([operation, weight]) =>
  Array<Operation>(weight).fill(operation),
);

export async function runRandomOperation(context: OperationContext): Promise<Write[]> {
  return (await context.random.pickItem(OPERATIONS)(context)) ?? runRandomOperation(context);
}
