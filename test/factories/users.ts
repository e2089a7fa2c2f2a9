import { randomUUID } from 'node:crypto';
import { DEFAULT_REST_SEC, type User } from '@rackmates/core/models/users';
import { DEFAULT_EQUIPPED } from '@rackmates/core/catalog/cosmetics';
import { TEST_START_TIME } from './time';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    displayName: 'Alex',
    equipped: DEFAULT_EQUIPPED,
    badgeTier: 0,
    email: 'alex@rackmates.test',
    unit: 'kg',
    bodyweightKg: null,
    restDefaultSec: DEFAULT_REST_SEC,
    timeZone: 'UTC',
    healthSync: false,
    hasPassword: false,
    createdAt: TEST_START_TIME,
    revision: 1,
    ...overrides,
  };
}
