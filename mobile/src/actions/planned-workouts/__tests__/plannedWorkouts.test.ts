import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import type { PlannedWorkout } from '@rackmates/core/models/plannedWorkouts';
import { getGroupId, listNextOccurrences } from '@rackmates/core/rules/plannedWorkouts/occurrences';
import { createPlannedDay } from '@rackmates/core/rules/plannedWorkouts/plannedDays';
import { randomUUID } from 'node:crypto';
import { useFakeNotifications } from '../../../../../dev/app/standIns/fakeLocalNotifications';
import { buildPlannedWorkout, buildSchedule } from '../../../../../test/factories/plannedWorkouts';
import {
  buildCustomExercise,
  buildSetGroup,
  buildSplit,
  buildSplitDay,
  buildSplitItem,
} from '../../../../../test/factories/training';
import { openTestCrew } from '../../../../../test/support/mobile/testCrew';
import { getSession } from '../../../stores/account/accountSession';
import { getExercise } from '../../../stores/exercises/exercisesStore';
import { closeDialog, useDialogStore } from '../../../stores/overlays/dialogStore';
import { reconcileDeviceEntries } from '../../../stores/planned-workouts/deviceEntries';
import { getPlannedWorkouts } from '../../../stores/planned-workouts/plannedWorkoutsStore';
import { blockedUsersQuery } from '../../../stores/safety/blockedUsersStore';
import { saveSplit } from '../../../stores/splits/splitsStore';
import { getActiveWorkout } from '../../../stores/workout/activeWorkout';
import { endAccountSession, startAccountSession } from '../../account/accountLifecycle';
import { resumeSplitDayStart } from '../../splits/startSplitDay';
import { answerPlannedWorkout, setInCalendar } from '../plannedWorkoutActions';
import { startPlannedWorkout } from '../startPlannedWorkout';

jest.mock('../../../navigation/routes/navigation');

const WEEKLY = buildSchedule({ isWeekly: true });
const formatUtc = (time: number) => new Date(time).toISOString().slice(5, 16);

beforeEach(() => useFakeNotifications.setState([], true));

async function createScenario(overrides: Partial<PlannedWorkout> = {}) {
  const { services, crew, maya, user } = await openTestCrew();
  let plannedWorkout = buildPlannedWorkout({ threadId: crew.id, proposerId: maya.id });

  function receiveChanges(changes: Partial<PlannedWorkout>): void {
    plannedWorkout = { ...plannedWorkout, ...changes, revision: plannedWorkout.revision + 1 };
    services.emitServerEvent('planned-workout:update', plannedWorkout);
  }

  /** The times of the reminders and of the calendar events, once pending promises have settled. */
  async function listEntryTimes() {
    await jest.advanceTimersByTimeAsync(0);
    return {
      reminders: useFakeNotifications
        .getState()
        .map(({ triggerAt }) => formatUtc(triggerAt))
        .sort(),
      events: [...services.calendarGateway.state.eventsById.values()]
        .map(({ startsAt }) => formatUtc(startsAt))
        .sort(),
    };
  }

  receiveChanges(overrides);
  return { services, maya, user, id: plannedWorkout.id, receiveChanges, listEntryTimes };
}

async function createAttendedScenario(overrides?: Partial<PlannedWorkout>) {
  const scenario = await createScenario(overrides);
  answerPlannedWorkout(scenario.id, null, true);
  await setInCalendar(scenario.id, true);
  return scenario;
}

const NO_ENTRIES = { reminders: [], events: [] };
const FIRST_ENTRIES = { reminders: ['01-07T17:30'], events: ['01-07T18:00'] };

test('an offline In gets a reminder and a calendar event, which follow an edit', async () => {
  const { services, id, receiveChanges, listEntryTimes } = await createScenario();
  expect(await listEntryTimes()).toEqual(NO_ENTRIES);
  for (const isIn of [true, false, true]) answerPlannedWorkout(id, null, isIn);
  await setInCalendar(id, true);
  expect(getSession().outbox.statusStore.getState().items).toMatchObject([
    { description: 'Planned workout: In' },
  ]);
  expect(await listEntryTimes()).toEqual(FIRST_ENTRIES);

  receiveChanges({ schedule: buildSchedule({ localTime: '19:15' }), location: 'Iron Works' });
  expect(await listEntryTimes()).toEqual({ reminders: ['01-07T18:45'], events: ['01-07T19:15'] });
  receiveChanges({ schedule: buildSchedule({ startDate: '2027-01-06', localTime: '12:20' }) });
  expect(await listEntryTimes()).toEqual({ reminders: ['01-06T12:20'], events: ['01-06T12:20'] });
  expect([...services.calendarGateway.state.eventsById.values()]).toMatchObject([
    { title: 'Workout with Dawn Patrol', location: 'Iron Works' },
  ]);
});

test('an offline In for a single workout stays one entry when the workout becomes weekly', async () => {
  const { services, receiveChanges, listEntryTimes } = await createAttendedScenario();
  receiveChanges({ schedule: WEEKLY });
  expect(await listEntryTimes()).toEqual(FIRST_ENTRIES);
  const request = jest.spyOn(services.apiClient, 'callRoute');
  await getSession().outbox.flushQueues();
  expect(request.mock.lastCall[1].body).toMatchObject({ isIn: true, isForSingleWorkout: true });
});

test.each([
  ['Out', ({ id }) => answerPlannedWorkout(id, null, false)],
  [
    'a cancellation',
    ({ services, id }) =>
      services.emitServerEvent('planned-workout:delete', { plannedWorkoutId: id }),
  ],
  [
    'blocking the proposer',
    ({ maya }) => blockedUsersQuery.updateData(() => ({ blockedUsers: [maya], revision: 2 })),
  ],
  ['sign-out', () => endAccountSession('signOut')],
])('%s removes the reminder and the calendar event', async (_, applyChange) => {
  const scenario = await createAttendedScenario();
  expect(await scenario.listEntryTimes()).toEqual(FIRST_ENTRIES);
  await applyChange(scenario);
  expect(await scenario.listEntryTimes()).toEqual(NO_ENTRIES);
});

test('the next sign-in restores the queued answer, the reminder and the calendar event', async () => {
  const { user, receiveChanges, listEntryTimes } = await createAttendedScenario();
  await endAccountSession('signOut');
  await startAccountSession({ token: 'test-token', user });
  receiveChanges({});
  expect(await listEntryTimes()).toEqual(FIRST_ENTRIES);
});

test('a series has entries for eight weeks, without skipped and cancelled ones, and keeps its past events', async () => {
  const { services, id, listEntryTimes } = await createAttendedScenario({
    schedule: WEEKLY,
    cancelledDates: ['2027-01-21'],
  });
  answerPlannedWorkout(id, '2027-01-14', false);
  const dates = ['01-07', '01-28', '02-04', '02-11', '02-18', '02-25'];
  expect(await listEntryTimes()).toEqual({
    reminders: dates.map((date) => `${date}T17:30`),
    events: dates.map((date) => `${date}T18:00`),
  });

  jest.setSystemTime(Date.parse('2027-01-08'));
  await reconcileDeviceEntries();
  expect((await listEntryTimes()).events.at(-1)).toBe('03-04T18:00');
  services.emitServerEvent('planned-workout:delete', { plannedWorkoutId: id });
  expect((await listEntryTimes()).events).toEqual(['01-07T18:00']);
});

test('refused calendar access is explained, and an edit waits until access is granted again', async () => {
  const { services, id, receiveChanges, listEntryTimes } = await createAttendedScenario();
  services.calendarGateway.state.status = 'notPermitted';
  receiveChanges({ schedule: buildSchedule({ localTime: '19:00' }) });
  const request = setInCalendar(id, true);
  expect((await listEntryTimes()).events).toEqual(['01-07T18:00']);
  expect(useDialogStore.getState().dialog.title).toBe('Calendar access is off');
  closeDialog(null);
  await request;

  services.calendarGateway.state.status = 'permitted';
  await reconcileDeviceEntries();
  expect((await listEntryTimes()).events).toEqual(['01-07T19:00']);
});

async function startNextOccurrence() {
  const [occurrence] = listNextOccurrences(getPlannedWorkouts(), Date.now());
  await startPlannedWorkout(occurrence);
  const workout = getActiveWorkout();
  expect(workout.joinedWorkoutId).toBe(getGroupId(occurrence));
  return workout;
}

test("offline, Start gives a user without the split the day's sets and their own copy of a custom exercise", async () => {
  const exercise = buildCustomExercise({ name: 'Belt march' });
  const day = createPlannedDay(
    buildSplitDay('Legs', ['squat', exercise.id]),
    null,
    (id) => findCatalogExercise(id) ?? exercise,
  );
  await createScenario({ day });
  const workout = await startNextOccurrence();
  expect(workout).toMatchObject({ name: 'Legs', splitDayId: null });
  expect(
    workout.blocks.map(({ exerciseId, sets }) => [
      getExercise(exerciseId).name,
      sets.map(({ reps }) => reps),
    ]),
  ).toEqual([
    ['Squat', [8, 8, 8]],
    ['Belt march', [8, 8, 8]],
  ]);
  expect(workout.blocks[1].exerciseId).not.toBe(exercise.id);
  expect((await startNextOccurrence()).id).toBe(workout.id);
});

test.each([
  [
    'their copy of the planned day',
    createPlannedDay(buildSplitDay('Legs', ['squat']), null, findCatalogExercise),
    1,
  ],
  ['their next day when none is planned', null, 0],
])('Start continues the split of a user with %s', async (_, day, expectedDayIndex) => {
  await createScenario({ day });
  const split = buildSplit({ days: [buildSplitDay('Push'), buildSplitDay('Legs', ['squat'])] });
  saveSplit(split);
  expect((await startNextOccurrence()).splitDayId).toBe(split.days[expectedDayIndex].id);
});

test.each([true, false])(
  'Start asks for a missing training max, and then continues the split in the group (hasDay: %s)',
  async (hasDay) => {
    const setGroups = [buildSetGroup({ count: 1, load: { type: 'trainingMax', percent: 80 } })];
    const items = [buildSplitItem({ exerciseId: 'squat', setGroups })];
    const day = { ...buildSplitDay('Legs'), items };
    await createScenario({ day: hasDay ? createPlannedDay(day, null, findCatalogExercise) : null });
    const split = buildSplit({ days: [day] });
    saveSplit(split);
    const [occurrence] = listNextOccurrences(getPlannedWorkouts(), Date.now());
    await startPlannedWorkout(occurrence);
    expect(getActiveWorkout()).toBeUndefined();

    const trainingMaxes = [{ id: randomUUID(), exerciseId: 'squat', weightKg: 100, setAt: 1 }];
    saveSplit({ ...split, trainingMaxes });
    await resumeSplitDayStart(split.id, { dayId: day.id, weekId: null, cycle: 1 });
    expect(getActiveWorkout()).toMatchObject({
      joinedWorkoutId: getGroupId(occurrence),
      splitDayId: day.id,
      blocks: [{ sets: [{ weightKg: 80 }] }],
    });
  },
);
