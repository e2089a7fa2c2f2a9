import { HOUR_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { finishWorkout } from '@rackmates/core/rules/editing/workouts';
import { assertWorkoutTimestamps } from '@rackmates/core/rules/trainingValidation';
import { mergeWorkouts } from '@rackmates/core/rules/workoutMerge';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { createMemoryStorage } from '../../../../../test/fakes/memoryStorage';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { getNow } from '../../../services/appServices';
import { createServerClock } from '../../../services/serverClock';
import { getActiveWorkout, markSetDone } from '../activeWorkout';
import { useRestStore } from '../restStore';
import { getWorkout, saveWorkout } from '../workoutsStore';

/** A phone whose monotonic clock stands still during sleep, as on iOS and Android. */
function createPhone(errorMin: number) {
  const state = { trueTime: TEST_START_TIME, errorMin, monotonicTime: 0, awakePeriodId: 0 };
  const storage = createMemoryStorage();
  const device = {
    now: () => state.trueTime + state.errorMin * MINUTE_MS,
    getMonotonicTime: () => state.monotonicTime,
    getAwakePeriodId: () => state.awakePeriodId,
  };
  const clock = createServerClock(device, storage);
  return {
    state,
    device,
    clock,
    receiveResponse: () => clock.startSample()(state.trueTime),
    elapse(durationMin: number, isAsleep = false) {
      state.trueTime += durationMin * MINUTE_MS;
      if (isAsleep) state.awakePeriodId += 1;
      else state.monotonicTime += durationMin * MINUTE_MS;
    },
    async restartClock() {
      const restartedClock = createServerClock(device, storage);
      await restartedClock.restoreOffset();
      return restartedClock;
    },
  };
}

function startWorkout(): string[] {
  const pendingSet = { done: false, completedAt: null };
  const block = buildBlock('squat', [pendingSet, pendingSet]);
  const now = getNow();
  saveWorkout(
    buildWorkout({
      status: 'active',
      startedAt: now,
      lastActivityAt: now,
      updatedAt: now,
      blocks: [block],
    }),
  );
  return block.sets.map(({ id }) => id);
}

test.each([-18, -240, 35])(
  "a clock that is %i minutes out gives the server's time, also after an offline restart",
  async (errorMin) => {
    const phone = createPhone(errorMin);
    phone.receiveResponse();
    phone.elapse(600, true);
    expect(phone.clock.now()).toBe(phone.state.trueTime);
    expect((await phone.restartClock()).now()).toBe(phone.state.trueTime);
  },
);

test('a fast clock that is corrected while the app is closed needs no response', async () => {
  const phone = createPhone(35);
  phone.receiveResponse();
  phone.elapse(2);
  phone.state.errorMin = 0;
  expect((await phone.restartClock()).now()).toBe(phone.state.trueTime);
});

test('a response that is read an hour late leaves a correct clock alone', () => {
  const phone = createPhone(0);
  const finishSample = phone.clock.startSample();
  phone.elapse(60, true);
  finishSample(phone.state.trueTime - HOUR_MS);
  expect(phone.clock.getOffsetMs()).toBe(0);
});

describe.each([35, -35])(
  'a clock that is %i minutes out, corrected offline in mid-workout',
  (errorMin) => {
    test.each([
      ['known', 'awake'],
      ['known', 'asleep'],
      ['unknown', 'awake'],
    ])(
      'leaves 40 minutes when its error was %s and the phone %s',
      async (knowledge, wakefulness) => {
        const phone = createPhone(errorMin);
        await openTestAccount({ clock: phone.clock });
        if (knowledge === 'known') phone.receiveResponse();
        const setIds = startWorkout();
        phone.elapse(10);
        markSetDone(setIds[0]);
        phone.state.errorMin = 0;
        phone.elapse(3, wakefulness === 'asleep');
        phone.elapse(26);
        markSetDone(setIds[1]);
        const uploadedCopy = getActiveWorkout();
        phone.receiveResponse();
        expect(useRestStore.getState().timer.endsAt - getNow()).toBe(90_000);
        phone.elapse(1);

        const syncedCopy = mergeWorkouts(uploadedCopy, getActiveWorkout());
        const { startedAt, endedAt, blocks } = finishWorkout(syncedCopy, getNow(), getNow());
        expect([startedAt, endedAt]).toEqual([TEST_START_TIME, TEST_START_TIME + 40 * MINUTE_MS]);
        expect(blocks[0].sets.map(({ done }) => done)).toEqual([true, true]);
      },
    );
  },
);

test.each([
  [35, 'before the first response'],
  [48 * 60, 'before the first response'],
  [35, 'in the background'],
  [48 * 60, 'in the background'],
])(
  'a workout finished offline keeps its 40 minutes when the clock was set %i minutes ahead %s',
  async (errorMin, moment) => {
    const isSetInBackground = moment === 'in the background';
    const phone = createPhone(isSetInBackground ? 0 : errorMin);
    await openTestAccount({ clock: phone.clock });
    if (isSetInBackground) phone.receiveResponse();
    const setIds = startWorkout();
    phone.elapse(10);
    markSetDone(setIds[0]);
    phone.state.errorMin = errorMin;
    phone.elapse(30, true);
    markSetDone(setIds[1]);
    const finishedWorkout = finishWorkout(getActiveWorkout(), getNow(), getNow());
    saveWorkout(finishedWorkout);
    phone.elapse(5);
    phone.receiveResponse();

    const workout = getWorkout(finishedWorkout.id);
    const endedAt = TEST_START_TIME + 40 * MINUTE_MS;
    expect(workout).toMatchObject({ startedAt: TEST_START_TIME, endedAt });
    expect(() => assertWorkoutTimestamps(workout, phone.state.trueTime)).not.toThrow();
  },
);

test("the rest alert is scheduled by the phone's own clock", async () => {
  const phone = createPhone(-18);
  const { services } = await openTestAccount({ clock: phone.clock });
  const scheduleNotification = jest.spyOn(services.localNotifications, 'scheduleNotification');
  jest.spyOn(services.localNotifications, 'getPermission').mockResolvedValue('granted');
  jest.spyOn(services.localNotifications, 'canScheduleExactly').mockResolvedValue(true);
  phone.receiveResponse();
  markSetDone(startWorkout()[0]);
  await jest.advanceTimersByTimeAsync(0);
  expect(scheduleNotification.mock.lastCall[0].triggerAt).toBe(phone.device.now() + 90_000);
});
