import { randomUUID } from 'node:crypto';
import { crewRoutes, type Crew, type NewCrew } from '@rackmates/core/models/crews';
import type { TestUser } from './testUser';

export function joinCrew(user: TestUser, { code }: Pick<Crew, 'code'>): Promise<Crew> {
  return user.callRoute(crewRoutes.joinCrew, { body: { code } });
}

/** Creates a crew that `members` then join, in order. */
export async function createCrew(
  owner: TestUser,
  members: readonly TestUser[] = [],
  { name = 'Dawn Patrol', weeklyGoal = 3, allowsAwayWeeks }: Partial<NewCrew> = {},
): Promise<Crew> {
  let crew = await owner.callRoute(crewRoutes.createCrew, {
    params: { crewId: randomUUID() },
    body: { name, weeklyGoal, allowsAwayWeeks },
  });
  for (const member of members) crew = await joinCrew(member, crew);
  return crew;
}

export async function leaveCrew(user: TestUser, crewId: string): Promise<void> {
  await user.callRoute(crewRoutes.leaveCrew, { params: { crewId } });
}

export function removeMember(owner: TestUser, crewId: string, userId: string): Promise<Crew> {
  return owner.callRoute(crewRoutes.removeMember, { params: { crewId, userId } });
}

export async function findCrew(user: TestUser, crewId: string): Promise<Crew | undefined> {
  return (await user.callRoute(crewRoutes.listCrews)).find(({ id }) => id === crewId);
}
