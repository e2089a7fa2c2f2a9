import type { Crew } from '@rackmates/core/models/crews';
import { createCrew } from '../../support/crews';
import type { TestUser } from '../../support/testUser';
import { test as baseTest } from './fixtures';

/** Adds the crew "Dawn Patrol", which Alex owns and Maya has joined. */
export const test = baseTest.extend<{ alex: TestUser; maya: TestUser; crew: Crew }>({
  alex: async ({ server }, provide) => provide(await server.createUser({ displayName: 'Alex' })),
  maya: async ({ server }, provide) => provide(await server.createUser({ displayName: 'Maya' })),
  crew: [
    async ({ alex, maya }, provide) => provide(await createCrew(alex, [maya])),
    { auto: true },
  ],
});

export { expect } from './fixtures';
