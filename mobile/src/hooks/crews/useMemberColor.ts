import type { Crew } from '@rackmates/core/models/crews';
import { useAuthStore } from '../../stores/account/authStore';
import { crewsQuery } from '../../stores/crews/crewsStore';
import { useWorkingSet } from '../../stores/sync/workingSetQuery';
import { memberColors, usePalette, useScheme } from '../../theme';

/** Crew-mates are numbered in order of appearance, so that no two in a small crew share a colour. */
function getMemberIndex(crews: Crew[], viewerId: string | undefined, userId: string): number {
  const memberIds = new Set(crews.flatMap(({ members }) => members.map(({ id }) => id)));
  return [...memberIds].filter((id) => id !== viewerId).indexOf(userId);
}

/** Returns the colour that identifies a user on every screen. Deleted users and former crew-mates are grey. */
export function useMemberColor(userId: string | null): string {
  const colors = usePalette();
  const mateColors = memberColors[useScheme()];
  const viewerId = useAuthStore(({ user }) => user?.id);
  const index = useWorkingSet(crewsQuery, ({ crews }) =>
    getMemberIndex(crews, viewerId, userId ?? ''),
  );
  if (userId === viewerId) return colors.accent;
  return mateColors[index % mateColors.length] ?? colors.textSecondary;
}
