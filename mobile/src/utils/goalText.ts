import type { Goal } from '@rackmates/core/models/goals';
import type { Unit } from '@rackmates/core/models/primitives';
import type { GoalForecast, GoalProgress } from '@rackmates/core/rules/goalProgress';
import { formatCount, formatShortDate, formatWeight } from './format';

/** "100 kg", "15 reps" */
export function formatGoalValue(type: Goal['type'], value: number, unit: Unit): string {
  return type === 'reps' ? formatCount(value, 'rep') : formatWeight(value, unit);
}

/** "100 kg", "10 reps at 60 kg" */
export function formatGoalTarget({ type, targetValue, minWeightKg }: Goal, unit: Unit): string {
  const target = formatGoalValue(type, targetValue, unit);
  return minWeightKg ? `${target} at ${formatWeight(minWeightKg, unit)}` : target;
}

/** "5 kg to go", "Reached" */
export function formatGoalRemainder(goal: Goal, progress: GoalProgress, unit: Unit): string {
  if (progress.forecast.status === 'reached') return 'Reached';
  const remainder = Math.abs(goal.targetValue - progress.currentValue);
  return `${formatGoalValue(goal.type, remainder, unit)} to go`;
}

export function formatForecast(goal: Goal, forecast: GoalForecast, now: number): string {
  switch (forecast.status) {
    case 'reached':
      return `You got there on ${formatShortDate(forecast.date, now)}.`;
    case 'projected': {
      const projection = `At this rate you get there around ${formatShortDate(forecast.date, now)}`;
      if (!goal.targetDate) return `${projection}.`;
      return `${projection}, ${forecast.date <= goal.targetDate ? 'in time' : 'after your date'}.`;
    }
    case 'distant':
      return "You're heading the right way. At this rate it takes over a year.";
    case 'noTrend':
      return 'No date yet: recent weeks show no steady move towards it.';
    case 'insufficientData':
      return `No date yet: that takes a few recent weeks of ${goal.type === 'bodyweight' ? 'weigh-ins' : 'this exercise'}.`;
  }
}
