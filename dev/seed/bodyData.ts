import { getLocalDate } from '@rackmates/core/rules/calendar';
import type { Services } from '@rackmates/server/services';
import { randomUUID } from 'node:crypto';
import type { Lifter } from './lifters';
import { estimateMaxKg } from './sampleWorkouts';
import type { SeededRandom } from './seededRandom';

export async function logSampleMeasurements(
  { clock, measurements }: Services,
  random: SeededRandom,
  { user, bodyweightKg }: Lifter,
  weekIndex: number,
): Promise<void> {
  if (bodyweightKg === null) return;
  const entry = { date: getLocalDate(clock.now(), user.timeZone), updatedAt: clock.now() };
  const change = (random.nextInt(7) - weekIndex * 2) / 10;
  await measurements.saveMeasurements(user.id, [
    { ...entry, metric: 'bodyweight', value: bodyweightKg + change },
    { ...entry, metric: 'waist', value: bodyweightKg + 6 + change },
  ]);
}

export async function setSampleGoal(
  { clock, personalEntities }: Services,
  { user, strength }: Lifter,
): Promise<void> {
  const startValue = Math.round(estimateMaxKg('bench-press', strength));
  const goal = {
    id: randomUUID(),
    type: 'lift',
    exerciseId: 'bench-press',
    startValue,
    targetValue: Math.ceil(startValue / 10) * 10 + 10,
    startDate: getLocalDate(clock.now(), user.timeZone),
    targetDate: null,
    updatedAt: clock.now(),
    revision: 0,
  };
  await personalEntities.saveEntity({ userId: user.id, kind: 'goal' }, goal);
}
