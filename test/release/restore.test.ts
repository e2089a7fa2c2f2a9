import { EMPTY_DECORATION } from '@rackmates/core/models/cards';
import { exportRoutes } from '@rackmates/core/models/exports';
import { importRoutes } from '@rackmates/core/models/imports';
import { trainingRoutes } from '@rackmates/core/models/training';
import { createTombstone } from '@rackmates/core/rules/tombstones';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { listMeasurements } from '@rackmates/mobile/src/services/history/reads/measurementReads';
import { listWorkouts as listReplicaWorkouts } from '@rackmates/mobile/src/services/history/reads/workoutPages';
import { listAllWorkoutIds } from '@rackmates/mobile/src/services/history/reads/workoutReads';
import { createLogger } from '@rackmates/server/infrastructure/logger';
import { runOperatorCommand } from '@rackmates/server/operatorCommands';
import { expect, onTestFinished, test } from 'vitest';
import { buildMeasurement } from '../factories/body';
import { buildStrongCsv } from '../factories/history';
import { TEST_START_TIME } from '../factories/time';
import { buildCustomExercise, buildSplit, buildSplitDay } from '../factories/training';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { deleteAccount, getBootstrap } from '../support/accounts';
import { deleteCard, fetchMedia, getCard, postCard, uploadMedia } from '../support/cards';
import { createCrew } from '../support/crews';
import { importHistory } from '../support/history';
import { startHistoryDevice, type HistoryDevice } from '../support/historyDevice';
import { listCrewPosts } from '../support/messages';
import { startRestorableServer } from '../support/restorableServer';
import type { TestUser } from '../support/testUser';
import {
  deleteWorkout,
  editSet,
  saveCustomExercise,
  saveSplit,
  saveWorkout,
} from '../support/workouts';

function logWorkout(user: TestUser, ageDays: number, weightKg = 40, exerciseId = 'bench-press') {
  const blocks = [buildBlock(exerciseId, [[weightKg, 5]])];
  return saveWorkout(user, buildWorkout({ startedAt: TEST_START_TIME - ageDays * DAY_MS, blocks }));
}

function importWorkouts(user: TestUser, workoutCount: number, ageDays: number) {
  return importHistory(
    user,
    buildStrongCsv({ workoutCount, endTime: TEST_START_TIME - ageDays * DAY_MS }),
  );
}

const undoImport = (user: TestUser, { id }: { id: string }) =>
  user.callRoute(importRoutes.undoImport, { params: { importId: id } });

const indexContent = (entities: readonly { id: string }[]) =>
  Object.fromEntries(
    entities.map((entity) => [entity.id, { ...entity, revision: 0, createdAt: 0 }]),
  );

async function listWorkouts(user: TestUser, cursor?: string): Promise<{ id: string }[]> {
  const { items, nextCursor } = await user.callRoute(exportRoutes.exportWorkouts, {
    query: { cursor },
  });
  return nextCursor ? [...items, ...(await listWorkouts(user, nextCursor))] : items;
}

async function readAccount(user: TestUser) {
  const { training } = await getBootstrap(user);
  return {
    workouts: indexContent(await listWorkouts(user)),
    activeWorkouts: indexContent(
      training.history.workouts.filter(({ status }) => status === 'active'),
    ),
    imports: indexContent(await user.callRoute(importRoutes.listImports)),
    splits: indexContent(training.splits.splits),
    customExercises: indexContent(training.customExercises),
    exercisePreferences: indexContent(training.exercisePreferences),
  };
}

test('phones upload what a restored server lacks, after its revisions have overtaken theirs', async () => {
  const server = await startRestorableServer();
  onTestFinished(server.close);
  const user = await server.createUser();
  const crew = await createCrew(user, []);
  await importWorkouts(user, 25, 10);
  const earlierImport = await importWorkouts(user, 3, 900);
  const [edited, deleted, uncarded] = [
    await logWorkout(user, 100),
    await logWorkout(user, 101),
    await logWorkout(user, 102),
  ];
  const posted = await logWorkout(user, 3, 150);
  for (const { id } of [uncarded, posted]) await postCard(user, id);
  const [split, deletedSplit] = [
    await saveSplit(user, buildSplit()),
    await saveSplit(user, buildSplit()),
  ];
  await server.createBackup();

  const shortLived = await logWorkout(user, 2.5);
  const shortLivedImport = await importWorkouts(user, 3, 800);
  const staleDevice = await startHistoryDevice(server.url, user);
  await staleDevice.syncDevice();
  const exercise = await saveCustomExercise(user, buildCustomExercise());
  await user.callRoute(trainingRoutes.saveExercisePreference, {
    params: { exerciseId: exercise.id },
    body: { restSec: 45, weightStepKg: null, barWeightKg: null, updatedAt: 1, revision: 0 },
  });
  const oldWorkout = await logWorkout(user, 200, 30, exercise.id);
  const newWorkout = await logWorkout(user, 2, 160);
  await postCard(user, oldWorkout.id, { caption: 'Old', selfieMediaId: await uploadMedia(user) });
  await postCard(user, newWorkout.id, { caption: 'New' });
  await deleteCard(user, uncarded.id);
  await saveWorkout(user, editSet(edited, { reps: 9 }));
  await saveWorkout(user, buildWorkout({ status: 'active' }));
  for (const { id } of [deleted, shortLived]) await deleteWorkout(user, id);
  for (const undone of [earlierImport, shortLivedImport]) await undoImport(user, undone);
  await importWorkouts(user, 105, 4.5);
  await saveSplit(user, { ...split, days: [buildSplitDay('Own', [exercise.id])], updatedAt: 5 });
  const device = await startHistoryDevice(server.url, user);
  device.training.splits.saveEntity(createTombstone(deletedSplit));
  await device.syncDevice();
  const expectedAccount = await readAccount(user);
  const { revision: lostRevision } = (await getBootstrap(user)).training.history;

  await server.restoreBackup();
  let laterWorkout = await logWorkout(user, 1);
  while (laterWorkout.revision <= lostRevision) {
    laterWorkout = await saveWorkout(
      user,
      editSet(laterWorkout, { reps: 1 + (laterWorkout.revision % 4) }),
    );
  }
  Object.assign(expectedAccount.workouts, indexContent([laterWorkout]));
  for (const { syncDevice, prepareRecovery, disk } of [device, staleDevice]) {
    await expect(syncDevice()).rejects.toMatchObject({ code: 'database_restored' });
    await prepareRecovery();
    const restarted = await startHistoryDevice(server.url, user, disk);
    await restarted.syncDevice();
    await restarted.syncDevice();
    expect(restarted.outbox.statusStore.getState().items).toEqual([]);
    expect(await readAccount(user)).toEqual(expectedAccount);
    const workoutIds = await restarted.readHistory(listAllWorkoutIds);
    expect(indexContent(await restarted.readHistory(listReplicaWorkouts, workoutIds))).toEqual(
      expectedAccount.workouts,
    );
  }

  const listPostedIds = async (kind: 'card' | 'pr') =>
    (await listCrewPosts(user, crew.id, kind)).map(({ refId }) => refId).sort();
  expect(await listPostedIds('card')).toEqual([posted.id, oldWorkout.id, newWorkout.id].sort());
  expect(await listPostedIds('pr')).toEqual([posted.id, newWorkout.id].sort());
  expect((await getCard(user, oldWorkout.id)).decoration).toMatchObject({ caption: 'Old' });
  expect((await getCard(user, uncarded.id)).status).toBe('deleted');
});

test('a restore loses no measurement, and no split edit whether it had synced or not', async () => {
  const server = await startRestorableServer();
  onTestFinished(server.close);
  const user = await server.createUser();
  const split = await saveSplit(user, buildSplit());
  const [phone, tablet] = [
    await startHistoryDevice(server.url, user),
    await startHistoryDevice(server.url, user),
  ];
  for (const { syncDevice } of [phone, tablet]) await syncDevice();
  await server.createBackup();
  const editSplit = ({ training: { splits } }: HistoryDevice, changes: object) =>
    splits.saveEntity({ ...splits.getRecords()[split.id].entity, ...changes });

  tablet.network.remainingRequestCount = 0;
  editSplit(tablet, { name: 'Renamed', updatedAt: TEST_START_TIME - 3 });
  const days = [...split.days, buildSplitDay('Arms')];
  editSplit(phone, { days, updatedAt: TEST_START_TIME - 2 });
  phone.history.measurements.saveChanges([buildMeasurement({ metric: 'waist', value: 85 })]);
  await phone.syncDevice();
  phone.network.remainingRequestCount = 0;
  editSplit(phone, { activatedAt: 7, updatedAt: TEST_START_TIME - 1 });

  await server.restoreBackup();
  for (const { prepareRecovery, disk } of [tablet, phone]) {
    await prepareRecovery();
    const restarted = await startHistoryDevice(server.url, user, disk);
    await restarted.syncDevice();
    await restarted.syncDevice();
  }

  const newPhone = await startHistoryDevice(server.url, user);
  await newPhone.syncDevice();
  expect(newPhone.training.splits.getRecords()[split.id].entity).toMatchObject({
    name: 'Renamed',
    days,
    activatedAt: 7,
  });
  expect(await newPhone.readHistory(listMeasurements, 'waist')).toMatchObject([{ value: 85 }]);
});

test('every selfie and progress photo returns, also after a device without the files went first', async () => {
  const server = await startRestorableServer();
  onTestFinished(server.close);
  const user = await server.createUser();
  await server.createBackup();
  const [phone, tablet] = [
    await startHistoryDevice(server.url, user),
    await startHistoryDevice(server.url, user),
  ];
  const selfieIdsByCardId = new Map<string, string>();
  for (let ageDays = 1; ageDays <= 12; ageDays += 1) {
    const { id } = await logWorkout(user, ageDays);
    const card = { id, decoration: EMPTY_DECORATION, updatedAt: 0 };
    await phone.cards.saveDraftSelfie(card, 'photo');
    const { decoration } = phone.cards.store.getState().drafts[id].entity;
    phone.cards.postCard(card, decoration);
    await phone.outbox.flushQueues();
    selfieIdsByCardId.set(id, decoration.selfieMediaId);
  }
  const photo = { id: phone.generateId(), date: '2027-01-05', updatedAt: 1 };
  await phone.training.photoFiles.saveFile('photo', () => undefined, photo.id);
  phone.training.personalEntities.progressPhoto.saveEntity({ ...photo, revision: 0 });
  for (const { syncDevice } of [phone, tablet]) await syncDevice();

  await server.restoreBackup();
  const restartedDevices: HistoryDevice[] = [];
  for (const { prepareRecovery, disk } of [tablet, phone]) {
    await prepareRecovery();
    const restarted = await startHistoryDevice(server.url, user, disk);
    await restarted.syncDevice();
    await restarted.syncDevice();
    restartedDevices.push(restarted);
  }

  for (const [cardId, selfieMediaId] of selfieIdsByCardId)
    expect((await getCard(user, cardId)).decoration).toMatchObject({ selfieMediaId });
  for (const mediaId of [photo.id, ...selfieIdsByCardId.values()])
    expect((await fetchMedia(server.url, user, mediaId)).status).toBe(200);
  const [[deletedCardId, deletedSelfieId]] = selfieIdsByCardId;
  await deleteCard(user, deletedCardId);
  for (const { syncDevice, outbox, training, fileStore } of restartedDevices) {
    await syncDevice();
    expect(outbox.statusStore.getState().items).toEqual([]);
    expect(training.personalEntities.progressPhoto.getRecords()[photo.id].entity).toMatchObject(
      photo,
    );
    expect((await fileStore.listFileNames()).join()).not.toContain(deletedSelfieId);
  }
});

test('the log names each deleted account, so that the operator can delete it again', async () => {
  let log = '';
  const logger = createLogger('warn', { write: (line) => void (log += line) });
  const server = await startRestorableServer({ standIns: { logger } });
  onTestFinished(server.close);
  const user = await server.createUser();
  await server.createBackup();
  await deleteAccount(user);
  await server.restoreBackup();

  const command = ['delete-account', /"deletedUserId":"([^"]*)/.exec(log)[1]];
  expect(await runOperatorCommand(server.getServices(), command)).toBe(`Deleted user ${user.id}`);
  await expect(getBootstrap(user)).rejects.toMatchObject({ code: 'account_deleted' });
  expect(await runOperatorCommand(server.getServices(), command)).toContain('has no account');
});
