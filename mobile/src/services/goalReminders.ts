import { MAX_CREWS_PER_USER } from '@rackmates/core/models/limits';
import { REMINDER_WEEK_COUNT, type GoalReminder } from '@rackmates/core/rules/goalReminders';
import { formatCount } from '../utils/format';
import type {
  LocalNotification,
  LocalNotificationGateway,
} from './device/localNotificationGateway';

/** The ids are fixed, so that reminders scheduled before a restart are replaced too. */
const NOTIFICATION_IDS = Array.from(
  { length: MAX_CREWS_PER_USER * REMINDER_WEEK_COUNT },
  (_, index) => `goal-reminder-${index}`,
);

function createNotification(
  id: string,
  { triggerAt, remainingCount }: GoalReminder,
): LocalNotification {
  return {
    id,
    channel: 'reminders',
    title: `${formatCount(remainingCount, 'workout')} to go, ${formatCount(remainingCount, 'day')} left`,
    body: "Train today to stay on track for your crew's weekly goal.",
    path: '',
    triggerAt,
  };
}

export async function replaceGoalReminders(
  gateway: LocalNotificationGateway,
  reminders: readonly GoalReminder[],
): Promise<void> {
  for (const [index, id] of NOTIFICATION_IDS.entries()) {
    const reminder = reminders[index];
    if (reminder) await gateway.scheduleNotification(createNotification(id, reminder));
    else await gateway.cancelNotification(id);
  }
}
