import { crewSchema, type Crew } from '@rackmates/core/models/crews';
import type { PublicUser } from '@rackmates/core/models/users';
import { useMemo } from 'react';
import { z } from 'zod';
import { createAccountStore } from '../account/accountStore';
import { useAuthStore, useCurrentUserId } from '../account/authStore';

const crewsStateSchema = z.object({ crews: z.array(crewSchema) });

/** The user's crews, in the order in which they were joined. */
export const useCrewsStore = createAccountStore<z.infer<typeof crewsStateSchema>>(
  { crews: [] },
  { key: 'crews', schema: crewsStateSchema },
);

export const getCrews = (): Crew[] => useCrewsStore.getState().crews;
export const useCrews = (): Crew[] => useCrewsStore(({ crews }) => crews);

export function useCrew(crewId: string | null | undefined): Crew | undefined {
  return useCrewsStore(({ crews }) => crews.find(({ id }) => id === crewId));
}

/** Finds a current or former member of any of `crews`. */
export function findPublicUser(crews: Crew[], userId: string | null): PublicUser | undefined {
  const hasUserId = ({ id }: PublicUser): boolean => id === userId;
  return (
    crews.flatMap(({ members }) => members).find(hasUserId) ??
    crews.flatMap(({ formerMembers }) => formerMembers).find(hasUserId)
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
  const member = useCrewsStore(({ crews }) => findPublicUser(crews, userId));
  return viewer ?? member;
}
