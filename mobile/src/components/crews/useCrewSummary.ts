import type { Crew } from '@rackmates/core/models/crews';
import { useCrewWeek } from '../../hooks/crews/useCrewWeek';
import { formatCount } from '../../utils/format';

/** "4 members · 1 of 4 at goal". `isCompact` leaves the member count out beside the goal. */
export function useCrewSummary({ id, members }: Crew, { isCompact = false } = {}): string {
  const week = useCrewWeek(id);
  if (members.length === 1) return 'Just you so far';
  const memberCountText = formatCount(members.length, 'member');
  if (!week || week.participantCount === 0) return memberCountText;
  const goalText = `${week.metCount} of ${week.participantCount} at goal`;
  return isCompact ? goalText : `${memberCountText} · ${goalText}`;
}
