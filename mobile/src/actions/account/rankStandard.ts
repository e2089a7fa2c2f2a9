import type { RankStandard } from '@rackmates/core/models/users';
import { getNextUpdatedAt } from '@rackmates/core/rules/timestamps';
import { getNow } from '../../services/appServices';
import { getCurrentUser } from '../../stores/account/authStore';
import { updateProfile } from '../../stores/account/profileUpdates';
import { confirmAction } from '../../stores/overlays/dialogStore';

const QUESTIONS: Record<RankStandard, string> = {
  default: 'Use the default standards?',
  womens: "Use women's standards?",
};

const WARNING =
  'Your crew-mates will see which standards you use, next to your ranks. Switching posts nothing, and earlier posts stay as they are.';
const BODYWEIGHT_WARNING =
  'They never see your bodyweight, but your ranks before and after could help them guess it.';

function isCurrentStandard(standard: RankStandard): boolean {
  return standard === (getCurrentUser().rankStandard ?? 'default');
}

export function setRankStandard(rankStandard: RankStandard): void {
  if (isCurrentStandard(rankStandard)) return;
  const previousTime = getCurrentUser().rankStandardChosenAt ?? 0;
  updateProfile({ rankStandard, rankStandardChosenAt: getNextUpdatedAt(previousTime, getNow()) });
}

export async function confirmRankStandard(standard: RankStandard): Promise<void> {
  if (isCurrentStandard(standard)) return;
  const isConfirmed = await confirmAction({
    title: QUESTIONS[standard],
    message:
      getCurrentUser().bodyweightKg === null ? WARNING : `${WARNING}\n\n${BODYWEIGHT_WARNING}`,
    confirmLabel: 'Switch standards',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) setRankStandard(standard);
}
