import type { Page } from '@playwright/test';
import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { HOUR_MS } from '@rackmates/core/rules/calendar';
import { createPlannedDay } from '@rackmates/core/rules/plannedWorkouts/plannedDays';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { buildSchedule } from '../factories/plannedWorkouts';
import { buildSplit, buildSplitDay } from '../factories/training';
import { buildWorkout } from '../factories/workouts';
import { joinCrew } from '../support/crews';
import { sendMessage } from '../support/messages';
import {
  answerPlannedWorkout,
  listPlannedWorkouts,
  savePlannedWorkout,
} from '../support/plannedWorkouts';
import { saveSplit, saveWorkout } from '../support/workouts';
import { getMessageList } from './support/chat';
import { expect, test } from './support/chatFixtures';
import { dropNextResponse, setOffline } from './support/device';
import { expectAccessibleScreen } from './support/screenChecks';
import { addExercises, getButton, tickSet } from './support/workout';

const getCard = (page: Page) => page.getByRole('group', { name: 'Planned workout' });
const openDetail = (page: Page) => getCard(page).getByRole('button').first().click();

test('a proposed split day is answered and started offline, and both lifters end up in one workout', async ({
  alex,
  maya,
  crew,
  openApp,
  advanceTime,
}) => {
  await saveSplit(
    alex,
    buildSplit({ days: [buildSplitDay(), buildSplitDay('Legs', ['squat', 'deadlift'])] }),
  );
  const [alexPage, mayaPage] = [await openApp(alex, `/crews/${crew.id}`), await openApp(maya)];
  await getButton(alexPage, 'Attach').click();
  await getButton(alexPage, 'Plan a workout').click();
  await alexPage.getByRole('textbox', { name: 'Place (optional)' }).fill('Iron Works');
  await alexPage.getByRole('button', { name: 'Split day' }).click();
  await alexPage.getByRole('button', { name: 'Legs' }).click();
  await expectAccessibleScreen(alexPage, 'planned-workout-form');
  await dropNextResponse(alexPage, '**/v1/planned-workouts/*');
  await getButton(alexPage, 'Send to chat').click();
  await expect(alexPage.getByText("Can't reach Rackmates")).toBeVisible();
  await getButton(alexPage, 'Send to chat').click();
  await expect(getCard(alexPage)).toContainText("Iron Works · you're in");
  await expect(getMessageList(alexPage).getByText('Planned: Legs')).toHaveCount(1);

  await expect(getCard(mayaPage)).toContainText('Legs · today 18:00');
  await setOffline(mayaPage, true);
  await getButton(mayaPage, "I'm in").dblclick();
  await expect(getCard(mayaPage)).toContainText('you and Alex are in');
  await mayaPage.reload();
  await expect(getCard(mayaPage)).toContainText('you and Alex are in');
  await expectAccessibleScreen(mayaPage, 'planned-workout-home');

  await advanceTime(6 * HOUR_MS);
  for (const page of [mayaPage, alexPage]) {
    await getButton(page, 'Start Legs together').click();
    await expect(page.getByRole('checkbox', { name: 'Deadlift' })).toHaveCount(3);
  }
  await setOffline(mayaPage, false);
  for (const page of [mayaPage, alexPage]) await tickSet(page, 'Squat', 1);
  await expect(alexPage.getByRole('group', { name: "Maya's latest Squat set" })).toBeVisible();
  await expect(mayaPage.getByRole('group', { name: "Alex's latest Squat set" })).toBeVisible();
  await expect
    .poll(async () => (await listPlannedWorkouts(alex))[0].answers)
    .toMatchObject([{ userId: alex.id }, { userId: maya.id, isIn: true }]);
});

test("a weekly workout is shown in the viewer's time, and its calendar events follow a skip, an edit and cancellations", async ({
  server,
  alex,
  maya,
  crew,
  openApp,
}) => {
  const jo = await server.createUser({
    displayName: 'Johanna Featherstonehaug',
    timeZone: 'Europe/Berlin',
  });
  await joinCrew(jo, crew);
  const { id } = await savePlannedWorkout(alex, {
    threadId: crew.id,
    schedule: {
      startDate: '2027-03-08',
      localTime: '12:00',
      timeZone: 'America/New_York',
      isWeekly: true,
    },
    location: 'Iron Works, second floor, by the window',
    day: createPlannedDay(
      buildSplitDay('Heavy lower body', ['squat', 'deadlift']),
      null,
      findCatalogExercise,
    ),
  });
  const { id: messageId } = await sendMessage(alex, crew.id, 'The door code is 4711');
  await alex.callRoute(messageRoutes.pinMessage, { params: { messageId } });
  await saveWorkout(maya, buildWorkout({ status: 'active', startedAt: server.clock.now() }));
  const joPage = await openApp(jo, `/crews/${crew.id}`);
  await expect(getCard(joPage)).toContainText('8 Mar 18:00');
  await expect(getCard(joPage).getByText('· Alex is in', { exact: true })).toBeInViewport({
    ratio: 1,
  });
  await expect(getMessageList(joPage)).toContainText('Mondays 18:00 from 8 Mar');
  await expect(getButton(joPage, 'Join Maya')).toBeVisible();
  await expectAccessibleScreen(joPage, 'planned-workout-chat');

  await getButton(joPage, "I'm in").click();
  await getButton(joPage, 'Every week').click();
  await openDetail(joPage);
  await joPage.getByRole('switch', { name: 'Add to calendar' }).click();
  await joPage.getByRole('button', { name: 'Mon 15 Mar 17:00' }).click();
  await getButton(joPage, "I'm out this week").click();

  const alexPage = await openApp(alex, `/planned-workouts/${id}`, {
    timezoneId: 'America/New_York',
  });
  await alexPage.getByRole('button', { name: 'Mon 22 Mar 12:00' }).click();
  await getButton(alexPage, 'Cancel this week for everyone').click();
  await getButton(alexPage, 'Cancel this week').click();
  await expect(joPage.getByText('Cancelled', { exact: true })).toBeVisible();
  await expect(joPage.getByRole('button', { name: 'Mon 29 Mar 18:00' })).toContainText(
    'You and Alex are in',
  );
  await expectAccessibleScreen(joPage, 'planned-workout-detail');

  await getButton(alexPage, 'Edit planned workout').click();
  await getButton(alexPage, 'Increase hour').click();
  await getButton(alexPage, 'Decrease minute').click();
  await getButton(alexPage, 'Save').click();
  await getButton(joPage, 'Dev panel').click();
  const panel = joPage.getByRole('complementary', { name: 'Dev panel' });
  await expect(panel).toContainText('Mon 8 Mar 19:55 · Iron Works');
  await expect(panel).toContainText('Heavy lower body at 19:55');
  await expect(panel).toContainText('Calendar: 6 events');

  await getButton(alexPage, 'Cancel for everyone').click();
  await getButton(alexPage, 'Cancel every week').click();
  await expect(panel).toContainText('Calendar: 0 events');
  await expect(panel).not.toContainText('Heavy lower body at');
  await expect(joPage.getByText('This workout is over or was cancelled')).toBeVisible();
});

test("in a direct chat without a split day, the second to start joins the first one's workout", async ({
  alex,
  maya,
  openApp,
}) => {
  const { id } = await savePlannedWorkout(alex, {
    threadId: getDirectThreadId(alex.id, maya.id),
    schedule: buildSchedule({ startDate: '2027-01-06', localTime: '12:15' }),
  });
  await answerPlannedWorkout(maya, id);
  const [alexPage, mayaPage] = [await openApp(alex, `/messages/${maya.id}`), await openApp(maya)];
  await getButton(alexPage, 'Start Workout together').click();
  await addExercises(alexPage, 'Deadlift');
  await expect(mayaPage.getByText('Alex is lifting')).toBeVisible();
  await expectAccessibleScreen(mayaPage, 'planned-workout-start');
  await getButton(mayaPage, 'Start Workout together').click();
  await expect(mayaPage.getByRole('checkbox', { name: 'Deadlift' })).toHaveCount(3);
});
