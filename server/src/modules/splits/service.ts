export type SplitsService = object;

// PLACEHOLDER(sync)
export function createSplitsService(_dependencies: object): SplitsService {
  return {};
}
