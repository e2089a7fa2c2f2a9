export type ImportsService = object;

// PLACEHOLDER(records)
export function createImportsService(_dependencies: object): ImportsService {
  return {};
}
