// PLACEHOLDER(workout)
export interface LiveWorkoutEvents {
  'live:update': unknown;
  'live:end': unknown;
}
