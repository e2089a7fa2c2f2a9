import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fakeLocalNotifications,
  useFakeNotifications,
} from '../../../../../dev/app/standIns/fakeLocalNotifications';
import { buildCrew, buildCrewMember } from '../../../../../test/factories/crews';
import { buildWeekStatus } from '../../../../../test/factories/weeks';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { renderWithProviders } from '../../../../../test/support/mobile/renderWithProviders';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { endAccountSession } from '../../../actions/account/accountLifecycle';
import type { NotificationPermission } from '../../../services/device/localNotificationGateway';
import { crewsQuery } from '../../../stores/crews/crewsStore';
import { applyWeekStatus } from '../../../stores/weeks/weeksStore';
import { saveWorkout } from '../../../stores/workout/workoutsStore';
import { getDeviceTimeZone } from '../../../utils/timeZone';
import { GoalReminderRow } from '../GoalReminderRow';

const LOCAL_TIME_FORMAT = new Intl.DateTimeFormat('sv', {
  timeZone: getDeviceTimeZone(),
  dateStyle: 'short',
  timeStyle: 'short',
});

/** Performs `action`, lets the scheduling finish, and returns each reminder's local time and title. */
async function listRemindersAfter(action: () => unknown): Promise<string[]> {
  await act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(1000);
  });
  return useFakeNotifications
    .getState()
    .map(({ triggerAt, title }) => `${LOCAL_TIME_FORMAT.format(triggerAt!)} ${title}`);
}

const toggleReminder = (): Promise<unknown> => fireEvent.press(screen.getByRole('switch'));

/** It is Wednesday 6 January, and the user has 0 of 3 workouts. */
async function renderRow(permission: NotificationPermission = 'granted'): Promise<void> {
  const localNotifications = {
    ...fakeLocalNotifications,
    requestPermission: async () => permission,
  };
  const { user } = await openTestAccount({ localNotifications });
  const crew = buildCrew({ members: [buildCrewMember({ id: user.id })] });
  crewsQuery.updateData(() => ({ crews: [crew] }));
  applyWeekStatus(buildWeekStatus(crew));
  await renderWithProviders(<GoalReminderRow />);
}

test('the reminder moves with each workout, and is cancelled once the goal is met', async () => {
  await renderRow();
  const nextWeekReminder = '2027-01-15 09:00 3 workouts to go, 3 days left';
  const finishWorkout = (): void => saveWorkout(buildWorkout());
  expect(await listRemindersAfter(toggleReminder)).toEqual([
    '2027-01-08 09:00 3 workouts to go, 3 days left',
    nextWeekReminder,
  ]);
  expect(await listRemindersAfter(finishWorkout)).toEqual([
    '2027-01-09 09:00 2 workouts to go, 2 days left',
    nextWeekReminder,
  ]);
  expect(await listRemindersAfter(finishWorkout)).toEqual([
    '2027-01-10 09:00 1 workout to go, 1 day left',
    nextWeekReminder,
  ]);
  expect(await listRemindersAfter(finishWorkout)).toEqual([nextWeekReminder]);
});

test.each([
  ['turning the switch off', toggleReminder],
  ['leaving the crew', () => crewsQuery.updateData(() => ({ crews: [] }))],
  ['signing out', () => endAccountSession('signOut')],
])('%s cancels the reminders', async (_, action) => {
  await renderRow();
  expect(await listRemindersAfter(toggleReminder)).toHaveLength(2);
  expect(await listRemindersAfter(action)).toEqual([]);
});

test('a denied permission leaves the switch off and explains why', async () => {
  await renderRow('denied');
  expect(await listRemindersAfter(toggleReminder)).toEqual([]);
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  await fireEvent.press(screen.getByText('Not now'));
  expect(screen.getByRole('switch')).not.toBeChecked();
});
