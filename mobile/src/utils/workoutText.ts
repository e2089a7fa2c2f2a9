import type { Workout } from '@rackmates/core/models/workouts';
import type { SetSlot } from '@rackmates/core/rules/workoutProgress';
import {
  countDoneSets,
  getDurationSec,
  MIN_COUNTED_DONE_SETS,
  MIN_COUNTED_DURATION_SEC,
} from '@rackmates/core/rules/workoutStats';
import dayjs from 'dayjs';
import { formatCount, formatDuration, formatTimer } from './format';

/** "set 2", "set 2 drop 1", "warm-up 1" */
export function formatSetName({
  isWarmup,
  setNumber,
  dropNumber = 0,
}: Omit<SetSlot, 'dropNumber'> & Partial<SetSlot>): string {
  const setName = `${isWarmup ? 'warm-up' : 'set'} ${setNumber}`;
  return dropNumber > 0 ? `${setName} drop ${dropNumber}` : setName;
}

/** "1:30", "Off" */
export function formatRestTime(restSec: number): string {
  return restSec === 0 ? 'Off' : formatTimer(restSec);
}

export function getDefaultWorkoutName(startedAt: number): string {
  const hour = dayjs(startedAt).hour();
  if (hour < 4 || hour >= 17) return 'Evening workout';
  return hour < 12 ? 'Morning workout' : 'Afternoon workout';
}

/** Returns why a finished workout is too short for goals, or `null` when it is long enough. */
export function explainUncountedWorkout(workout: Workout): string | null {
  const durationSec = getDurationSec(workout);
  const doneSetCount = countDoneSets(workout);
  const requirements = [
    durationSec < MIN_COUNTED_DURATION_SEC &&
      `${formatDuration(MIN_COUNTED_DURATION_SEC)} (this one is ${formatDuration(durationSec)})`,
    doneSetCount < MIN_COUNTED_DONE_SETS &&
      `${formatCount(MIN_COUNTED_DONE_SETS, 'set')} (this one has ${doneSetCount})`,
  ].filter(Boolean);
  return requirements.length > 0
    ? `To count towards goals, a workout needs at least ${requirements.join(' and ')}. Its sets still count for records and lift gains.`
    : null;
}
