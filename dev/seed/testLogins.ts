export const TEST_PASSWORD = 'rackmates';

export const TEST_USER_NAMES = ['Alex', 'Maya', 'Jo', 'Sam'] as const;
export type TestUserName = (typeof TEST_USER_NAMES)[number];

export function getTestEmail(name: TestUserName): string {
  return `${name.toLowerCase()}@rackmates.test`;
}

export const TEST_EMAILS = TEST_USER_NAMES.map(getTestEmail);
