import { trainingRoutes } from '@rackmates/core/models/training';
import { HOUR_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { deleteBlock, updateBlocks } from '@rackmates/core/rules/editing/blocks';
import { listTicks } from '@rackmates/core/rules/ticks';
import { randomUUID } from 'node:crypto';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildUser } from '../../../../../test/factories/users';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { createMemoryServer } from '../../../../../test/fakes/memoryServer';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { endAccountSession } from '../../../actions/account/accountLifecycle';
import { createEmitter } from '../../../utils/emitter';
import { getSession } from '../../account/accountSession';
import { markSetNotDone } from '../../workout/activeWorkout';
import { deleteWorkout, getWorkout, saveWorkout } from '../../workout/workoutsStore';
import { useWatchStore } from '../watchSync';

const OPEN_SET = { weightKg: 100, reps: 5, done: false };

async function startWatchedWorkout(blocks = [buildBlock('squat', [OPEN_SET, OPEN_SET, OPEN_SET])]) {
  const events = createEmitter();
  const sendContext = jest.fn();
  const server = createMemoryServer(() => Date.now());
  const { apiClient } = server.createConnection();
  await openTestAccount(
    { apiClient, watchGateway: { sendContext, onEvent: events.subscribe } },
    buildUser({ unit: 'lb' }),
  );
  const workout = buildWorkout({ status: 'active', blocks });
  saveWorkout(workout);
  await jest.advanceTimersByTimeAsync(0);
  expect(sendContext).not.toHaveBeenCalled();
  useWatchStore.setState({ isEnabled: true });
  return {
    server,
    workoutId: workout.id,
    buildCommand: (setIndex, ageSec = 0) => ({
      protocolVersion: 1,
      type: 'markSetDone',
      commandId: randomUUID(),
      setId: blocks[0].sets[setIndex].id,
      completedAt: TEST_START_TIME - ageSec * 1000,
    }),
    deliverCommand: (payload) => events.emit({ type: 'command', payload }),
    listDoneFlags: () => getWorkout(workout.id).blocks[0].sets.map(({ done }) => done),
    async getContext() {
      await jest.advanceTimersByTimeAsync(1);
      return sendContext.mock.lastCall[0];
    },
  };
}

test('the context lists a superset in rounds, in the unit of the user, with no null', async () => {
  const { getContext } = await startWatchedWorkout(
    ['squat', 'bench-press'].map((id) =>
      buildBlock(id, [OPEN_SET, OPEN_SET], { supersetGroup: 1 }),
    ),
  );
  const context = await getContext();
  expect(
    context.remainingSets.map((set) => [
      set.exerciseName,
      set.setLabel,
      set.valueLabel,
      set.restSec,
    ]),
  ).toEqual([
    ['Squat', 'Set 1 of 2', '220.5 lb × 5', 0],
    ['Bench Press', 'Set 1 of 2', '220.5 lb × 5', 90],
    ['Squat', 'Set 2 of 2', '220.5 lb × 5', 0],
    ['Bench Press', 'Set 2 of 2', '220.5 lb × 5', 90],
  ]);
  expect(JSON.stringify(context)).not.toContain('null');
});

test('reordered commands tick both sets and leave the timer of the later one', async () => {
  const { buildCommand, deliverCommand, getContext, listDoneFlags } = await startWatchedWorkout();
  const commands = [buildCommand(1, 10), buildCommand(0, 70)];
  commands.forEach(deliverCommand);
  expect(listDoneFlags()).toEqual([true, true, false]);
  expect(await getContext()).toMatchObject({
    restEndsAt: TEST_START_TIME + 80_000,
    remainingSets: [{ setLabel: 'Set 3 of 3' }],
    handledCommandIds: commands.map(({ commandId }) => commandId),
  });
});

test('a duplicate command does not tick a set that was unticked on the phone', async () => {
  const { buildCommand, deliverCommand, listDoneFlags } = await startWatchedWorkout();
  const command = buildCommand(0);
  deliverCommand(command);
  markSetNotDone(command.setId);
  deliverCommand(command);
  expect(listDoneFlags()).toEqual([false, false, false]);
});

test('a late command counts only if it was ticked before Finish, and starts no timer', async () => {
  const { workoutId, buildCommand, deliverCommand, getContext, listDoneFlags } =
    await startWatchedWorkout();
  deliverCommand(buildCommand(0, 900));
  saveWorkout({
    ...getWorkout(workoutId),
    status: 'finished',
    endedAt: TEST_START_TIME - 30_000,
    updatedAt: TEST_START_TIME + 1,
  });
  deliverCommand(buildCommand(1, 60));
  deliverCommand(buildCommand(2, 5));
  expect(listDoneFlags()).toEqual([true, true, false]);
  expect(await getContext()).toMatchObject({ status: 'idle', restEndsAt: 0 });
});

describe.each([
  ['finished', { ...OPEN_SET, done: true }],
  ['discarded', OPEN_SET],
])('ticks that arrive after an idle workout was %s', (_, firstSet) => {
  test.each([true, false])(
    'are kept and move its end; server has answered: %s',
    async (hasAnswered) => {
      const { server, buildCommand, deliverCommand, listDoneFlags } = await startWatchedWorkout([
        buildBlock('squat', [firstSet, OPEN_SET, OPEN_SET]),
      ]);
      const { training, outbox } = getSession();
      const commands = [buildCommand(1, -20 * 60), buildCommand(2, -40 * 60)];

      jest.setSystemTime(TEST_START_TIME + 12 * HOUR_MS);
      training.autoFinishIdleWorkouts(Date.now());
      if (hasAnswered) await outbox.flushQueues();
      commands.forEach(deliverCommand);
      await outbox.flushQueues();

      const expectedDoneFlags = [firstSet.done, true, true];
      expect(listDoneFlags()).toEqual(expectedDoneFlags);
      expect(server.listWorkouts()).toMatchObject([
        {
          status: 'finished',
          endedAt: TEST_START_TIME + 40 * MINUTE_MS,
          blocks: [{ sets: expectedDoneFlags.map((done) => ({ done })) }],
        },
      ]);
    },
  );
});

describe.each([
  ['deleted', (workout) => saveWorkout(deleteBlock(workout, workout.blocks[0].id))],
  [
    'replaced',
    (workout) =>
      saveWorkout(updateBlocks(workout, [workout.blocks[0].id], { exerciseId: 'dip' }, Date.now())),
  ],
  ['discarded', (workout) => deleteWorkout(workout.id)],
])('ticks that arrive after the phone %s their exercise', (_, removeSets) => {
  test.each([true, false])('stay squats; server has answered: %s', async (hasAnswered) => {
    const { server, workoutId, buildCommand, deliverCommand } = await startWatchedWorkout();
    const { outbox } = getSession();
    await outbox.flushQueues();
    removeSets(getWorkout(workoutId));
    if (hasAnswered) await outbox.flushQueues();
    [buildCommand(0, 120), buildCommand(1, 30)].forEach(deliverCommand);
    await outbox.flushQueues();

    const ticks = server.listWorkouts().flatMap(listTicks);
    expect(ticks.map(({ block, set }) => `${block.exerciseId} ${set.weightKg}`)).toEqual([
      'squat 100',
      'squat 100',
    ]);
  });
});

test('a tick is kept although the phone learns first that another device discarded the workout', async () => {
  const { server, workoutId, buildCommand, deliverCommand } = await startWatchedWorkout();
  const { outbox, training } = getSession();
  await outbox.flushQueues();
  const { revision } = await server
    .createConnection()
    .apiClient.callRoute(trainingRoutes.saveWorkout, {
      params: { workoutId },
      body: { ...getWorkout(workoutId), status: 'discarded' },
    });
  training.workouts.applySnapshot([], revision);
  expect(getWorkout(workoutId)).toBeUndefined();

  deliverCommand(buildCommand(0));
  await outbox.flushQueues();
  expect(server.listWorkouts().flatMap(listTicks)).toMatchObject([{ set: { weightKg: 100 } }]);
});

test('malformed commands, other protocol versions and commands while disabled change nothing', async () => {
  const { buildCommand, deliverCommand, listDoneFlags } = await startWatchedWorkout();
  [
    null,
    { ...buildCommand(0), protocolVersion: 2 },
    { ...buildCommand(0), setId: randomUUID() },
  ].forEach(deliverCommand);
  useWatchStore.setState({ isEnabled: false });
  deliverCommand(buildCommand(0));
  expect(listDoneFlags()).toEqual([false, false, false]);
});

test('sign-out clears the watch', async () => {
  const { getContext } = await startWatchedWorkout();
  await endAccountSession('signOut');
  expect(await getContext()).toMatchObject({ status: 'disabled', remainingSets: [] });
});

test('a context that waits for the storage acknowledges no later tick', async () => {
  const { buildCommand, deliverCommand, getContext } = await startWatchedWorkout();
  await getContext();
  const flushResolvers: (() => void)[] = [];
  const flushWrites = jest
    .spyOn(getSession().storage, 'flushWrites')
    .mockImplementation(() => new Promise((resolve) => flushResolvers.push(resolve)));
  deliverCommand(buildCommand(0));
  await getContext();
  const [resolveFirstFlush, laterCommand] = [flushResolvers.at(-1), buildCommand(1)];
  deliverCommand(laterCommand);
  resolveFirstFlush();
  expect((await getContext()).handledCommandIds).not.toContain(laterCommand.commandId);

  flushResolvers.at(-1)();
  expect((await getContext()).handledCommandIds).toContain(laterCommand.commandId);
  flushWrites.mockRestore();
});

test('the context gives the weight, distance and time of a carry, a drop set, and the pace of a run', async () => {
  const effort = { done: false, weightKg: 0, reps: 0 };
  const carry = { ...effort, weightKg: 40, durationSec: 30 };
  const { getContext } = await startWatchedWorkout([
    buildBlock('farmers-carry', [
      { ...carry, distanceM: 45.72 },
      { ...carry, type: 'dropSet', weightKg: 20 },
    ]),
    buildBlock('running', [{ ...effort, distanceM: 5000, durationSec: 1500 }]),
  ]);
  expect((await getContext()).remainingSets).toMatchObject([
    { setLabel: 'Set 1 of 1', valueLabel: '88.2 lb · 50 yd · 0:30' },
    { setLabel: 'Set 1 of 1, drop 1', valueLabel: '44.1 lb · 0:30' },
    { valueLabel: '3.11 mi · 25:00', paceLabel: '8:03 /mi' },
  ]);
});

test("the context gives a planned set's target", async () => {
  const targets = [
    { reps: 3, isAmrap: true },
    { reps: 8, maxReps: 12, rpe: 8 },
  ];
  const { getContext } = await startWatchedWorkout([
    buildBlock(
      'squat',
      targets.map((target) => ({ done: false, target })),
    ),
  ]);
  expect((await getContext()).remainingSets).toMatchObject([
    { targetLabel: 'Target: 3 or more' },
    { targetLabel: 'Target: 8–12 reps · RPE 8' },
  ]);
});
