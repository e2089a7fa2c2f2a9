import type { Crew } from '@rackmates/core/models/crews';
import type { PublicUser } from '@rackmates/core/models/users';
import type { AccountSession } from '../account/accountSession';
import { crewsQuery } from './crewsStore';

function replaceMember(crew: Crew, user: PublicUser): Crew {
  return {
    ...crew,
    members: crew.members.map((member) =>
      member.id === user.id ? { ...member, ...user } : member,
    ),
  };
}

export function startCrews(session: AccountSession): void {
  crewsQuery.followBootstraps(session);
  session.onServerEvent('crew:update', crewsQuery.refetchData);
  session.onServerEvent('user:update', (user) =>
    crewsQuery.updateData(({ crews }) => ({
      crews: crews.map((crew) => replaceMember(crew, user)),
    })),
  );
}
