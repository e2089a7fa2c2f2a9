import { useCrews } from '../../stores/crews/crewsStore';

/** Whether `userId` is in one of the user's crews, which makes their cards and profile readable. */
export function useIsSelfOrCrewMate(userId: string | null): boolean {
  return useCrews().some(({ members }) => members.some(({ id }) => id === userId));
}
