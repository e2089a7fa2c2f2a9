import { crewRoutes, crewSchema, type Crew } from '@rackmates/core/models/crews';
import type { PublicUser } from '@rackmates/core/models/users';
import { disambiguateMemberNames } from '@rackmates/core/rules/memberNames';
import { useMemo } from 'react';
import { z } from 'zod';
import { getServices } from '../../services/appServices';
import { useAuthStore, useCurrentUserId } from '../account/authStore';
import { defineWorkingSetQuery, useWorkingSet } from '../sync/workingSetQuery';

/** The user's crews, in the order in which they were joined. */
export const crewsQuery = defineWorkingSetQuery({
  storageKey: 'crews',
  getSchema: () => z.object({ crews: z.array(crewSchema) }),
  emptyData: { crews: [] },
  selectFromBootstrap: ({ crews }) => ({ crews }),
  fetchData: async () => ({ crews: await getServices().apiClient.callRoute(crewRoutes.listCrews) }),
});

const displayedCrewsCache = new WeakMap<Crew[], Crew[]>();

/** Gives every member a distinct name. The result keeps its identity, because store selectors call this. */
function getDisplayedCrews(crews: Crew[]): Crew[] {
  const displayedCrews = displayedCrewsCache.get(crews) ?? disambiguateMemberNames(crews);
  displayedCrewsCache.set(crews, displayedCrews);
  return displayedCrews;
}

export const getCrews = (): Crew[] => getDisplayedCrews(crewsQuery.getData().crews);
export const useCrews = (): Crew[] =>
  useWorkingSet(crewsQuery, ({ crews }) => getDisplayedCrews(crews));

export function useCrew(crewId: string | null | undefined): Crew | undefined {
  return useWorkingSet(crewsQuery, ({ crews }) =>
    getDisplayedCrews(crews).find(({ id }) => id === crewId),
  );
}

/** Finds a current or former member of any of `crews`. */
export function findPublicUser(crews: Crew[], userId: string | null): PublicUser | undefined {
  const hasUserId = ({ id }: PublicUser): boolean => id === userId;
  const displayedCrews = getDisplayedCrews(crews);
  return (
    displayedCrews.flatMap(({ members }) => members).find(hasUserId) ??
    displayedCrews.flatMap(({ formerMembers }) => formerMembers).find(hasUserId)
  );
}

/** Returns everyone who shares a crew with the user, by name. */
export function useCrewMates(): PublicUser[] {
  const crews = useCrews();
  const userId = useCurrentUserId();
  return useMemo(() => {
    const members = crews.flatMap((crew) => crew.members).filter(({ id }) => id !== userId);
    return [...new Map(members.map((member) => [member.id, member])).values()].sort((left, right) =>
      left.displayName.localeCompare(right.displayName),
    );
  }, [crews, userId]);
}

/** Returns the signed-in user, a crew-mate, or someone who left one of the user's crews. */
export function usePublicUser(userId: string | null): PublicUser | undefined {
  const viewer = useAuthStore(({ user }) => (user?.id === userId ? user : undefined));
  const member = useWorkingSet(crewsQuery, ({ crews }) => findPublicUser(crews, userId));
  return viewer ?? member;
}
