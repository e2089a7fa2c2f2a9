import { buildSchedule } from '../../factories/plannedWorkouts';
import { savePlannedWorkout } from '../../support/plannedWorkouts';
import { authRoutes } from '@rackmates/core/models/auth';
import { HOUR_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import type { ApiClient } from '@rackmates/mobile/src/services/apiClient';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSeededRandom } from '../../../dev/seed/seededRandom';
import { TEST_START_TIME } from '../../factories/time';
import { getBootstrap } from '../../support/accounts';
import { fetchMedia } from '../../support/cards';
import { startProgramme } from '../../support/crewProgrammes';
import { createCrew } from '../../support/crews';
import { listCrewPosts, listMessages } from '../../support/messages';
import { startTestServer, type TestServer } from '../../support/testServer';
import { createFaultInjector, type FaultInjector } from './faultInjector';
import { startFaultyServer } from './faultyServer';
import { getDeviceState, getExpectedDeviceState, readServerValues } from './observedState';
import { runRandomOperation } from './operations';
import { listViolations, type Write } from './referenceModel';
import { createDevice, type SimulatedDevice } from './simulatedDevice';

// The seed fixes the random draws. Process and network timing still vary between runs.
const SEED = Number(process.env.FAULT_SEED ?? 1);
const OPERATION_COUNT = Number(process.env.FAULT_OPERATION_COUNT ?? 400);
const OPERATIONS_PER_SERVER_KILL = Math.max(250, Math.ceil(OPERATION_COUNT / 16));
const OPERATIONS_PER_DATABASE_FAULT = 40;
const OPERATIONS_PER_SIGN_IN = 90;
/** The mean number of a device's own operations in each online and each offline period. */
const OPERATIONS_PER_CONNECTION_CHANGE = 6;
const MAX_BACKLOG = 12;
const WAIT_OPTIONS = { timeout: 90_000, interval: 5 };

/** Repeats the whole code flow, as a user would, until the mail and both requests succeed. */
function signInByCode(
  { callRoute }: ApiClient,
  email: string,
  server: TestServer,
  faults: FaultInjector,
) {
  return vi.waitFor(
    async () => {
      // Code limits count real minutes, of which few pass between two simulated sign-ins.
      await server.services.database.deleteFrom('rateLimits').execute();
      server.inbox.setFailing(faults.shouldInject('failedMail'));
      await callRoute(authRoutes.requestCode, { body: { email } });
      const code = server.inbox.findLatestCode(email)!;
      const result = await callRoute(authRoutes.verifyCode, { body: { email, code } });
      if (!('token' in result)) throw new Error(`verifyCode answered ${result.status}`);
      return result.token;
    },
    { ...WAIT_OPTIONS, interval: 50 },
  );
}

/** Waits until at most `maxCount` items are pending, and discards the failed ones as a user would. */
function waitForBacklog(device: SimulatedDevice, maxCount: number): Promise<void> {
  return vi.waitFor(async () => {
    const { outbox } = await device.openApp();
    const { items } = outbox.statusStore.getState();
    // Only a card whose workout was deleted may fail. The model reports any other discard as a loss.
    items.filter(({ errorCode }) => errorCode === 'not_found').forEach(outbox.discardItem);
    expect(items.slice(maxCount)).toEqual([]);
  }, WAIT_OPTIONS);
}

test(
  `${OPERATION_COUNT} operations under faults lose nothing, duplicate nothing and converge`,
  { timeout: 240_000 + OPERATION_COUNT * 600 },
  async ({ annotate }) => {
    const random = createSeededRandom(SEED);
    const faults = createFaultInjector(SEED + 1);
    const server = await startTestServer();
    onTestFinished(server.close);
    const faultyServer = await startFaultyServer(server, faults);
    onTestFinished(faultyServer.close);

    const [owner, member] = [await server.createUser(), await server.createUser()];
    const { id: crewId } = await createCrew(owner, [member], { weeklyGoal: 14 });
    const { id: programmeId } = await startProgramme(owner, crewId);
    const { id: plannedWorkoutId } = await savePlannedWorkout(owner, {
      threadId: crewId,
      schedule: buildSchedule({ isWeekly: true }),
    });
    // The devices' time ends more than 3 h before the server's, so the server grants every auto-finish.
    let now = TEST_START_TIME - 4 * HOUR_MS - OPERATION_COUNT * MINUTE_MS;
    const deviceOptions = { serverUrl: faultyServer.url, clock: { now: () => now } };
    const devices = await Promise.all(
      [owner, owner, member, member].map((user) => createDevice(user, deviceOptions, faults)),
    );
    for (const device of devices) onTestFinished(device.close);

    const writes: Write[] = [];
    for (let operationNumber = 1; operationNumber <= OPERATION_COUNT; operationNumber += 1) {
      now += MINUTE_MS;
      const device = random.pickItem(devices);
      const context = {
        random,
        crewId,
        plannedWorkoutId,
        programmeId,
        mateId: (device.user === owner ? member : owner).id,
        isOwner: device.user === owner,
        getDirectUrl: faultyServer.getDirectUrl,
        now,
        deviceIndex: devices.indexOf(device),
      };
      let operationWrites: Write[] = [];
      const isStored = await device.runAction(async (app) => {
        operationWrites = await runRandomOperation({ ...context, app });
      });
      writes.push(
        ...operationWrites.map((write) => (isStored ? write : { ...write, isOptional: true })),
      );

      if (operationNumber % OPERATIONS_PER_DATABASE_FAULT === 0) {
        await faultyServer.terminateDatabaseConnections();
      }
      if (operationNumber % OPERATIONS_PER_SERVER_KILL === 0) await faultyServer.crashProcess();
      if (operationNumber % OPERATIONS_PER_SIGN_IN === 0) {
        await device.setOnline(true);
        await device.replaceSession(({ apiClient }) =>
          signInByCode(apiClient, device.user.email, server, faults),
        );
      }
      if (random.nextInt(OPERATIONS_PER_CONNECTION_CHANGE) === 0) {
        await device.setOnline(!device.isOnline());
      }
      if (device.isOnline()) await waitForBacklog(device, random.nextInt(MAX_BACKLOG));
    }

    faults.disableFaults();
    for (const device of devices) await device.setOnline(true);
    for (const device of devices) await waitForBacklog(device, 0);

    const serverValues = await readServerValues(server.services.database);
    expect(listViolations(writes, serverValues)).toEqual([]);

    const bodies = (await listMessages(owner, crewId)).flatMap(({ body }) => body ?? []);
    for (const [deviceIndex, device] of devices.entries()) {
      const sentBodies = bodies.filter((body) => body.startsWith(`${deviceIndex} `));
      expect(sentBodies).toEqual(sentBodies.toSorted());
      const app = await device.openApp();
      // A commit whose connection was terminated emits no event. The app repairs that on foreground.
      await app.refreshBootstrap();
      // A late request can still change the server's state, so each attempt reads it.
      await vi.waitFor(
        async () => {
          const bootstrap = await getBootstrap(device.user);
          expect(getDeviceState(app)).toEqual(getExpectedDeviceState(bootstrap));
        },
        { ...WAIT_OPTIONS, interval: 500 },
      );
    }
    for (const { post } of await listCrewPosts(owner, crewId, 'card')) {
      const { selfieMediaId } = post.decoration;
      if (selfieMediaId) {
        expect((await fetchMedia(server.url, owner, selfieMediaId)).status).toBe(200);
      }
    }
    await annotate(
      `${serverValues.size} facts checked after ${JSON.stringify(faults.countsByFault)}`,
    );
  },
);
