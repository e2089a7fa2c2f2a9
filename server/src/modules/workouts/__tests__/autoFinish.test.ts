import type { Workout } from '@rackmates/core/models/workouts';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { countDoneSets } from '@rackmates/core/rules/workoutStats';
import { afterAll, expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { createCrew } from '../../../../../test/support/crews';
import { listCrewPosts } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import {
  autoFinishWorkout,
  deleteWorkout,
  editSet,
  saveWorkout,
} from '../../../../../test/support/workouts';

const server = await startTestServer();
const user = await server.createUser();
afterAll(server.close);

const parseYesterdayTime = (time: string) => Date.parse(`2027-01-05T${time}:00Z`);

const startWorkout = () =>
  buildWorkout({
    status: 'active',
    startedAt: parseYesterdayTime('18:00'),
    blocks: [buildBlock('bench-press', Array(3).fill({ done: false }))],
  });

function tickSet(workout: Workout, setIndex: number, time: string): Workout {
  const lastActivityAt = parseYesterdayTime(time);
  return { ...editSet(workout, { done: true }, { setIndex }), lastActivityAt };
}

test('a workout whose last set was at 18:40 is finished at 18:40, and its card is posted once', async () => {
  const lifter = await server.createUser();
  const crew = await createCrew(lifter, []);
  const workout = tickSet(startWorkout(), 0, '18:40');

  const finished = await autoFinishWorkout(lifter, workout);

  expect(finished).toMatchObject({ status: 'finished', endedAt: parseYesterdayTime('18:40') });
  expect(await autoFinishWorkout(lifter, workout)).toEqual(finished);
  expect(await listCrewPosts(lifter, crew.id, 'card')).toHaveLength(1);
});

test('a workout with no done set is discarded, and a late retry leaves it so', async () => {
  const workout = startWorkout();
  expect((await autoFinishWorkout(user, workout)).status).toBe('discarded');
  expect((await saveWorkout(user, workout)).status).toBe('discarded');
});

test('a stale copy neither shortens nor discards what another device logged', async () => {
  const staleCopy = startWorkout();
  await saveWorkout(user, tickSet(staleCopy, 0, '19:10'));
  expect(await autoFinishWorkout(user, staleCopy)).toMatchObject({
    status: 'finished',
    endedAt: parseYesterdayTime('19:10'),
  });
});

test('a workout with activity in the last 3 hours stays active', async () => {
  const staleCopy = tickSet(startWorkout(), 0, '18:10');
  await saveWorkout(user, { ...staleCopy, lastActivityAt: server.clock.now() - 170 * MINUTE_MS });
  expect((await autoFinishWorkout(user, staleCopy)).status).toBe('active');
});

test('sets from a device that was offline extend an auto-finished workout', async () => {
  const staleCopy = tickSet(startWorkout(), 0, '18:10');
  await autoFinishWorkout(user, staleCopy);

  const merged = await saveWorkout(user, tickSet(staleCopy, 1, '18:55'));

  expect(merged).toMatchObject({ status: 'finished', endedAt: parseYesterdayTime('18:55') });
  expect(countDoneSets(merged)).toBe(2);
});

test('a workout finished offline is kept after the auto-discard of its empty copy', async () => {
  const staleCopy = startWorkout();
  await autoFinishWorkout(user, staleCopy);
  const ending = { status: 'finished', endedAt: parseYesterdayTime('19:00') } as const;

  const merged = await saveWorkout(user, { ...tickSet(staleCopy, 0, '18:55'), ...ending });

  expect(merged).toMatchObject(ending);
  expect(countDoneSets(merged)).toBe(1);
});

test('a late active copy undoes neither an edit of the duration nor a deletion', async () => {
  const activeCopy = tickSet(startWorkout(), 0, '18:40');
  const finished = await autoFinishWorkout(user, activeCopy);
  const endedAt = parseYesterdayTime('18:30');

  await saveWorkout(user, { ...finished, endedAt, updatedAt: server.clock.now() });
  expect((await saveWorkout(user, activeCopy)).endedAt).toBe(endedAt);
  await deleteWorkout(user, finished.id);
  expect((await saveWorkout(user, activeCopy)).status).toBe('discarded');
});
