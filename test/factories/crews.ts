import { randomUUID } from 'node:crypto';
import type { Crew, CrewMember } from '@rackmates/core/models/crews';
import { DEFAULT_EQUIPPED } from '@rackmates/core/catalog/cosmetics';
import { TEST_START_TIME } from './time';

export function buildCrewMember(overrides: Partial<CrewMember> = {}): CrewMember {
  return {
    id: randomUUID(),
    displayName: 'Maya',
    equipped: DEFAULT_EQUIPPED,
    badgeTier: 0,
    role: 'member',
    joinedAt: TEST_START_TIME,
    ...overrides,
  };
}

/** The first member is the owner. */
export function buildCrew(overrides: Partial<Crew> = {}): Crew {
  const owner = overrides.members?.[0] ?? buildCrewMember({ role: 'owner' });
  return {
    id: randomUUID(),
    name: 'Dawn Patrol',
    code: 'ABC234',
    ownerId: owner.id,
    weeklyGoal: 3,
    pendingGoal: null,
    streakWeeks: 0,
    createdAt: TEST_START_TIME,
    members: [owner],
    formerMembers: [],
    ...overrides,
  };
}
