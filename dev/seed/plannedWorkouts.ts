import { addDays, getLocalDate } from '@rackmates/core/rules/calendar';
import type { Services } from '@rackmates/server/services';
import { randomUUID } from 'node:crypto';
import type { Lifter } from './lifters';

/** Proposes the last day of the proposer's split, weekly from tomorrow. */
export async function planSampleWorkout(
  { plannedWorkouts, clock }: Services,
  threadId: string,
  { user, days }: Lifter,
  partner: Lifter,
): Promise<void> {
  const { timeZone } = user;
  const day = days.at(-1);
  const startDate = addDays(getLocalDate(clock.now(), timeZone), 1);
  const { id } = await plannedWorkouts.savePlannedWorkout(user.id, randomUUID(), {
    threadId,
    schedule: { startDate, localTime: '18:00', timeZone, isWeekly: true },
    location: 'Iron Works',
    day: day ? { name: day.name, days: [day], customExercises: [] } : null,
  });
  await plannedWorkouts.saveAnswer(partner.user.id, id, {
    date: null,
    isIn: true,
    answeredAt: clock.now(),
  });
}
