import { accountRoutes } from '@rackmates/core/models/accounts';
import { mediaRoutes } from '@rackmates/core/models/media';
import { PERSONAL_ENTITIES } from '@rackmates/core/models/personalEntities';
import { serverEventSchemas } from '@rackmates/core/models/serverEvents';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { updateProfile } from '../../../../../test/support/accounts';
import {
  addProgressPhoto,
  getMeasurementValues,
  saveGoal,
  saveMeasurement,
} from '../../../../../test/support/body';
import { postCard, uploadMedia } from '../../../../../test/support/cards';
import { recordServerEvents } from '../../../../../test/support/serverEvents';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { createLifter } from '../../personal-records/__tests__/lifter';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.setTime(TEST_START_TIME));

const getBodyweightKg = async (user: TestUser) =>
  (await user.callRoute(accountRoutes.getAccount)).user.bodyweightKg;

const saveWeighIn = (user: TestUser, date: string, value: number | null) =>
  saveMeasurement(user, { date, value, updatedAt: server.clock.now() });

async function getImageStatus({ token }: TestUser, mediaId: string): Promise<number> {
  const url = server.url + mediaRoutes.getMedia.path.replace(':mediaId', mediaId);
  return (await fetch(url, { headers: { authorization: `Bearer ${token}` } })).status;
}

test('ranks use the latest weigh-in, and an earlier post keeps its tier', async () => {
  const { user, finishWorkout, getTier, listPostedTiers } = await createLifter(server);
  await finishWorkout(4, { weightKg: 80, reps: 1 });
  server.clock.setTime(TEST_START_TIME + 2 * DAY_MS);

  await saveWeighIn(user, '2027-01-08', 100);
  await saveWeighIn(user, '2027-01-07', 81);
  expect([await getBodyweightKg(user), await getTier(), await listPostedTiers()]).toEqual([
    100,
    2,
    [3],
  ]);

  await saveWeighIn(user, '2027-01-08', null);
  expect([await getBodyweightKg(user), await getTier(), await listPostedTiers()]).toEqual([
    81,
    3,
    [3],
  ]);
});

test('correcting a mistyped weigh-in retracts the rank that it posted', async () => {
  const { user, finishWorkout, listPostedTiers } = await createLifter(server);
  await finishWorkout(4, { weightKg: 80, reps: 1 });
  server.clock.setTime(TEST_START_TIME + DAY_MS);
  await saveWeighIn(user, '2027-01-07', 30);
  expect(await listPostedTiers()).toEqual([3, 7]);
  server.clock.setTime(TEST_START_TIME + 3 * DAY_MS);
  await saveWeighIn(user, '2027-01-07', 80);
  expect(await listPostedTiers()).toEqual([3]);
});

test("the profile's bodyweight is a weigh-in, and never replaces a backdated one", async () => {
  const user = await server.createUser({ bodyweightKg: 80 });
  server.clock.setTime(TEST_START_TIME + 5 * DAY_MS);
  await saveWeighIn(user, '2027-01-08', 81);
  await updateProfile(user, { bodyweightKg: 82 });
  server.clock.setTime(TEST_START_TIME + 7 * DAY_MS);
  await updateProfile(user, { bodyweightKg: null });
  expect(await getMeasurementValues(user)).toEqual({
    'bodyweight:2027-01-06': 80,
    'bodyweight:2027-01-08': 81,
    'bodyweight:2027-01-11': 82,
  });
  await saveWeighIn(user, '2027-01-13', 83);
  expect(await getBodyweightKg(user)).toBe(83);
});

test('an inferred entry is no measurement', async () => {
  const user = await server.createUser({ bodyweightKg: null });
  await server.services.database
    .insertInto('bodyweightEntries')
    .values({ userId: user.id, weightKg: 95, measuredAt: new Date(TEST_START_TIME - DAY_MS) })
    .execute();
  await saveWeighIn(user, '2027-01-06', 80);
  expect(await getMeasurementValues(user)).toEqual({ 'bodyweight:2027-01-06': 80 });
});

test.each([
  [{ value: 8 }, 'invalid_input'],
  [{ metric: 'bodyFat', value: 80 }, 'invalid_input'],
  [{ date: '2027-02-01' }, 'timestamp_in_future'],
])('%o is refused with the rest of its request', async (change, code) => {
  const user = await server.createUser({ bodyweightKg: null });
  await expect(saveMeasurement(user, { metric: 'waist' }, change)).rejects.toMatchObject({ code });
  expect(await getMeasurementValues(user)).toEqual({});
});

test('a crew-mate gets no event, measurement or image', async () => {
  const { user, mate } = await createLifter(server);
  const initialValues = await getMeasurementValues(mate);
  const eventNames = Object.keys(serverEventSchemas).filter((name) => name !== 'reconnect:window');
  const events = await recordServerEvents(mate, ...eventNames);
  await saveWeighIn(user, '2027-01-06', 77);
  await saveMeasurement(user, { metric: 'waist' });
  await saveGoal(user);
  const photo = await addProgressPhoto(user);
  await updateProfile(user, { displayName: 'Last event' });

  await expect.poll(() => events).toMatchObject([{ displayName: 'Last event' }]);
  expect(await getMeasurementValues(mate)).toEqual(initialValues);
  expect(await getImageStatus(mate, photo.id)).toBe(404);

  const deletion = { params: { id: photo.id } };
  await mate.callRoute(PERSONAL_ENTITIES.progressPhoto.deleteRoute, deletion);
  expect(await getImageStatus(user, photo.id)).toBe(200);
  await user.callRoute(PERSONAL_ENTITIES.progressPhoto.deleteRoute, deletion);
  expect(await getImageStatus(user, photo.id)).toBe(404);
});

test('one image is never both a progress photo and a selfie', async () => {
  const { user, finishWorkout } = await createLifter(server);
  const workout = await finishWorkout(4, { weightKg: 80, reps: 1 });
  const photo = await addProgressPhoto(user);
  const expectedError = { code: 'not_found' };
  await expect(postCard(user, workout.id, { selfieMediaId: photo.id })).rejects.toMatchObject(
    expectedError,
  );
  const id = await uploadMedia(user);
  await postCard(user, workout.id, { selfieMediaId: id });
  await expect(
    user.callRoute(PERSONAL_ENTITIES.progressPhoto.saveRoute, { params: { id }, body: photo }),
  ).rejects.toMatchObject(expectedError);
});
