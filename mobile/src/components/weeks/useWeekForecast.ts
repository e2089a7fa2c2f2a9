import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import { forecastCrewWeek, type WeekForecast } from '@rackmates/core/rules/weekForecast';
import { usePlannedWorkoutCounts } from '../../hooks/planned-workouts/usePlannedWorkoutCounts';

export function useWeekForecast(week: CrewWeek): WeekForecast {
  const plannedCounts = usePlannedWorkoutCounts();
  return forecastCrewWeek(week, (userId) => plannedCounts[userId] ?? 0);
}
