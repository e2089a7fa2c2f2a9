import { randomUUID } from 'node:crypto';
import type { SplitDay, SplitItem } from '@rackmates/core/models/splits';
import type { User } from '@rackmates/core/models/users';
import type { Workout } from '@rackmates/core/models/workouts';
import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { convertFromKg, convertToKg } from '@rackmates/core/rules/units';
import type { SeededRandom } from './seededRandom';

/** Working weights at strength 1. An exercise that is not listed uses bodyweight. */
const BASE_WEIGHTS_KG: Record<string, number> = {
  'bench-press': 72,
  'overhead-press': 42,
  'lateral-raise': 10,
  'triceps-pushdown': 27,
  deadlift: 130,
  'barbell-row': 65,
  'face-pull': 22,
  'dumbbell-curl': 14,
  squat: 95,
  'romanian-deadlift': 85,
  'leg-press': 160,
  'seated-leg-curl': 45,
  'standing-calf-raise': 60,
};
const WEIGHT_STEPS = { kg: 2.5, lb: 5 };

interface SampleWorkoutOptions {
  user: User;
  day: SplitDay;
  /** Multiplies the base weights. */
  strength: number;
  startedAt: number;
  /** A workout that has not ended by then is still active. */
  now: number;
}

function getWorkingWeightKg(
  { exerciseId }: SplitItem,
  { user: { unit }, strength }: SampleWorkoutOptions,
): number {
  const weight = convertFromKg((BASE_WEIGHTS_KG[exerciseId] ?? 0) * strength, unit);
  return convertToKg(Math.round(weight / WEIGHT_STEPS[unit]) * WEIGHT_STEPS[unit], unit);
}

export function generateSampleWorkout(
  random: SeededRandom,
  options: SampleWorkoutOptions,
): Workout {
  const { user, day, startedAt, now } = options;
  let setEndTime = startedAt;
  const blocks = day.items.map((item, order) => {
    const firstSetReps = item.reps + random.nextInt((item.maxReps ?? item.reps) - item.reps + 1);
    const sets = Array.from({ length: item.sets }, (_, setOrder) => {
      setEndTime += (150 + random.nextInt(120)) * SECOND_MS;
      return {
        id: randomUUID(),
        order: setOrder,
        type: 'normal' as const,
        weightKg: getWorkingWeightKg(item, options),
        reps: Math.max(item.reps, firstSetReps - Math.floor(setOrder / 2)),
        durationSec: null,
        rpe: null,
        done: setEndTime <= now,
        completedAt: setEndTime <= now ? setEndTime : null,
        updatedAt: startedAt,
      };
    });
    return {
      id: randomUUID(),
      order,
      exerciseId: item.exerciseId,
      note: '',
      supersetGroup: null,
      updatedAt: startedAt,
      sets,
    };
  });
  const lastActivityAt = Math.min(setEndTime, now);
  return {
    id: randomUUID(),
    name: day.name,
    note: '',
    status: setEndTime <= now ? 'finished' : 'active',
    startedAt,
    endedAt: setEndTime <= now ? setEndTime : null,
    lastActivityAt,
    timeZone: user.timeZone,
    splitDayId: day.id,
    sourceCardId: null,
    joinedWorkoutId: null,
    importId: null,
    updatedAt: lastActivityAt,
    blocks,
    deletedIds: [],
    revision: 0,
  };
}
