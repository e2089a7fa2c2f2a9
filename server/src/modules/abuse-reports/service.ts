export type AbuseReportsService = object;

// PLACEHOLDER(accounts)
export function createAbuseReportsService(_dependencies: object): AbuseReportsService {
  return {};
}
