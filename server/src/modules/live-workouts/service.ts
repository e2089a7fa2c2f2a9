export type LiveWorkoutsService = object;

// PLACEHOLDER(workout)
export function createLiveWorkoutsService(_dependencies: object): LiveWorkoutsService {
  return {};
}
