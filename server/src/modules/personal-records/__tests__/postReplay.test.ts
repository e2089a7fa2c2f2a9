import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import type { Workout } from '@rackmates/core/models/workouts';
import { HOUR_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { listCrewPosts } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import { editSet } from '../../../../../test/support/workouts';
import { createLifter } from './lifter';

const server = await startTestServer();
afterAll(server.close);
const { accounts, imports, workouts } = server.services;

const DEADLIFT_RATIOS = [1, 1.35, 1.65, 2, 2.4, 2.85, 3.25];
/** With starts of at most 48 hours ago, this keeps every workout younger than 7 days. */
const MAX_ELAPSED_MS = 100 * HOUR_MS;

const operationArbitrary = fc.record({
  type: fc.constantFrom(
    ...['add', 'add', 'add', 'add', 'edit', 'edit', 'move', 'delete'],
    ...['bodyweight', 'bodyweight', 'importAndUndo', 'removePost'],
  ),
  index: fc.nat(7),
  delayHours: fc.constantFrom(0, 0, 0, 13, 25),
  ageHours: fc.constantFrom(1, 1, 6, 20, 48),
  exerciseId: fc.constantFrom('deadlift', 'deadlift', 'sumo-deadlift'),
  weightKg: fc.constantFrom(60, 90, 110, 135, 160, 190, 600),
  reps: fc.constantFrom(1, 5, 10, 13),
  bodyweightKg: fc.constantFrom(null, 28, 62, 71, 83, 104),
});
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Log {
  workouts: Workout[];
  /** The first entry is the sign-up form's, which has no start. */
  bodyweights: { weightKg: number | null; since: number; enteredAt: number }[];
}

/** The rules, written without the code under test. */
function replayLog(log: Log): string[] {
  const history = log.workouts
    .toSorted((left, right) => left.startedAt - right.startedAt)
    .map(({ id, endedAt, blocks: [block] }) => {
      const { weightKg, reps } = block!.sets[0]!;
      const e1rm = reps <= 12 ? weightKg * (1 + reps / 30) : 0;
      return { id, endedAt: endedAt!, exerciseId: block!.exerciseId, weightKg, reps, e1rm };
    });
  const prPosts = history.flatMap((workout, index) => {
    const earlier = history
      .slice(0, index)
      .filter((other) => other.exerciseId === workout.exerciseId);
    const isPr = (['e1rm', 'weightKg'] as const).some((field) => {
      const best = Math.max(0, ...earlier.map((other) => other[field]));
      return best > 0 && workout[field] > best + 0.005;
    });
    return isPr ? `${workout.id} pr ${workout.weightKg}×${workout.reps}` : [];
  });

  const tiers = [
    ...history.map(({ id, endedAt }) => ({ source: id, time: endedAt })),
    ...log.bodyweights.map(({ since }) => ({ source: 'bodyweight', time: since })),
  ].map(({ source, time }) => {
    const bodyweightKg = log.bodyweights.findLast(({ since }) => since <= time)!.weightKg ?? 80;
    const best = Math.max(0, ...history.map(({ endedAt, e1rm }) => (endedAt <= time ? e1rm : 0)));
    const tier = DEADLIFT_RATIOS.filter((ratio) => best >= ratio * bodyweightKg - 0.005).length;
    return { source, time, tier };
  });
  const rankPosts = tiers
    .filter(
      ({ time, tier }) =>
        tier > 0 && !tiers.some((other) => other.time < time && other.tier >= tier),
    )
    .map(({ source, tier }) => `${source} rank ${tier}`);
  return [...prPosts, ...rankPosts];
}

async function createSimulation() {
  const { user, crew } = await createLifter(server, 90);
  const log: Log = {
    workouts: [],
    bodyweights: [{ weightKg: 90, since: 0, enteredAt: user.createdAt }],
  };
  const removedPrefixes: string[] = [];

  async function setBodyweight(weightKg: number | null) {
    const [latest, now] = [log.bodyweights.at(-1)!, server.clock.now()];
    await accounts.updateProfile(user.id, { bodyweightKg: weightKg });
    if (weightKg === latest.weightKg) return;
    if (now - latest.enteredAt < 24 * HOUR_MS) Object.assign(latest, { weightKg, enteredAt: now });
    else log.bodyweights.push({ weightKg, since: now, enteredAt: now });
  }

  async function runOperation(operation: Operation) {
    const { type, exerciseId, weightKg, reps } = operation;
    const delayMs = operation.delayHours * HOUR_MS + MINUTE_MS;
    const isInRange = server.clock.now() + delayMs < user.createdAt + MAX_ELAPSED_MS;
    server.clock.advanceTime(isInRange ? delayMs : MINUTE_MS);
    const startedAt = server.clock.now() - operation.ageHours * HOUR_MS;
    const times = { startedAt, endedAt: startedAt + 30 * MINUTE_MS };
    const index = operation.index % Math.max(1, log.workouts.length);
    const workout = log.workouts[index];

    if (type === 'bodyweight') {
      await setBodyweight(operation.bodyweightKg);
    } else if (type === 'importAndUndo') {
      const importId = randomUUID();
      const blocks = [
        { exerciseIndex: 0, note: '', supersetGroup: null, sets: [{ weightKg, reps }] },
      ];
      await imports.importBatch(user.id, importId, {
        fileName: 'history.csv',
        source: 'strong',
        exercises: [exerciseId],
        workouts: [{ name: 'Imported', note: '', ...times, timeZone: 'UTC', blocks }],
      });
      await imports.undoImport(user.id, importId);
    } else if (type === 'add' || !workout) {
      const blocks = [buildBlock(exerciseId, [[weightKg, reps]])];
      log.workouts.push(await workouts.saveWorkout(user.id, buildWorkout({ ...times, blocks })));
    } else if (type === 'delete') {
      await workouts.deleteWorkout(user.id, workout.id);
      log.workouts.splice(index, 1);
    } else if (type === 'removePost') {
      const post = (await listCrewPosts(user, crew.id)).find(({ refId }) => refId === workout.id);
      if (!post) return;
      await user.callRoute(messageRoutes.deleteMessage, { params: { messageId: post.id } });
      removedPrefixes.push(`${workout.id} ${post.kind}`);
    } else {
      const edited =
        type === 'edit'
          ? editSet(workout, { weightKg, reps })
          : { ...workout, ...times, updatedAt: server.clock.now() };
      log.workouts[index] = await workouts.saveWorkout(user.id, edited);
    }
  }

  async function listVisiblePosts() {
    return (await listCrewPosts(user, crew.id)).flatMap(({ id, refId, post }) => {
      if (post.kind !== 'pr' && post.kind !== 'rank') return [];
      const source = log.workouts.some((workout) => workout.id === refId) ? refId : 'bodyweight';
      const content = post.kind === 'pr' ? `${post.weightKg}×${post.reps}` : post.tier;
      return { id, key: `${refId} ${post.kind}`, text: `${source} ${post.kind} ${content}` };
    });
  }

  const listExpectedPosts = () =>
    replayLog(log).filter((text) => !removedPrefixes.some((prefix) => text.startsWith(prefix)));
  return { runOperation, listVisiblePosts, listExpectedPosts };
}

test('after each edit the visible posts equal a replay of the log, and keep their messages', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 14, maxLength: 22 });
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const { runOperation, listVisiblePosts, listExpectedPosts } = await createSimulation();
    const messageIdsByKey = new Map<string, string>();
    for (const operation of operations) {
      await runOperation(operation);
      const posts = await listVisiblePosts();
      expect(posts.map(({ text }) => text).sort()).toEqual(listExpectedPosts().sort());
      for (const { id, key } of posts) {
        expect(id).toBe(messageIdsByKey.get(key) ?? id);
        messageIdsByKey.set(key, id);
      }
    }
  });
  const seed = Number(process.env.SIMULATION_SEED ?? 1);
  await fc.assert(property, { seed, numRuns: 12, endOnFailure: true });
});
