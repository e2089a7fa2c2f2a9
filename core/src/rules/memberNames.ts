import type { Crew } from '../models/crews';
import type { PublicUser } from '../models/users';

function getNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .toLowerCase();
}

/** Returns the new names by user id. */
function assignDistinctNames(crews: readonly Crew[]): Map<string, string> {
  const members = crews
    .flatMap((crew) => crew.members)
    .sort((left, right) => left.joinedAt - right.joinedAt);
  const namesByUserId = new Map(members.map(({ id, displayName }) => [id, displayName]));
  const reservedKeys = new Set([...namesByUserId.values()].map(getNameKey));
  const seenKeys = new Set<string>();
  const newNames = new Map<string, string>();
  for (const [userId, name] of namesByUserId) {
    if (seenKeys.has(getNameKey(name))) {
      let ordinal = 2;
      while (reservedKeys.has(getNameKey(`${name} (${ordinal})`))) ordinal += 1;
      const numberedName = `${name} (${ordinal})`;
      reservedKeys.add(getNameKey(numberedName));
      newNames.set(userId, numberedName);
    }
    seenKeys.add(getNameKey(name));
  }
  for (const { id, displayName } of crews.flatMap((crew) => crew.formerMembers)) {
    if (!namesByUserId.has(id) && reservedKeys.has(getNameKey(displayName))) {
      newNames.set(id, `${displayName} (left)`);
    }
  }
  return newNames;
}

/**
 * Numbers members who share a name in joining order ("Sam", "Sam (2)"), and marks a former member
 * who has a current member's name. Returns `crews` itself when all names differ.
 */
export function disambiguateMemberNames(crews: Crew[]): Crew[] {
  const newNames = assignDistinctNames(crews);
  if (newNames.size === 0) return crews;
  const renameUser = <User extends PublicUser>(user: User): User => {
    const displayName = newNames.get(user.id);
    return displayName ? { ...user, displayName } : user;
  };
  return crews.map((crew) => ({
    ...crew,
    members: crew.members.map(renameUser),
    formerMembers: crew.formerMembers.map(renameUser),
  }));
}
