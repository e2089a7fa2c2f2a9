import type { Crew } from '@rackmates/core/models/crews';
import { useCrewWeek } from '../../hooks/crews/useCrewWeek';
import { formatCount } from '../../utils/format';

/** "4 members · 1 of 4 at goal" */
export function useCrewSummary({ id, members }: Crew): string {
  const week = useCrewWeek(id);
  if (members.length === 1) return 'Just you so far';
  const memberCountText = formatCount(members.length, 'member');
  return week && week.participantCount > 0
    ? `${memberCountText} · ${week.metCount} of ${week.participantCount} at goal`
    : memberCountText;
}
