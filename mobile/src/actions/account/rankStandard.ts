import type { RankStandard } from '@rackmates/core/models/users';
import { getNow } from '../../services/appServices';
import { getCurrentUser } from '../../stores/account/authStore';
import { updateProfile } from '../../stores/account/profileUpdates';
import { confirmAction } from '../../stores/overlays/dialogStore';

const QUESTIONS: Record<RankStandard, string> = {
  default: 'Use the default standards?',
  womens: "Use women's standards?",
};

function isCurrentStandard(standard: RankStandard): boolean {
  return standard === (getCurrentUser().rankStandard ?? 'default');
}

export function setRankStandard(rankStandard: RankStandard): void {
  if (!isCurrentStandard(rankStandard))
    updateProfile({ rankStandard, rankStandardChosenAt: getNow() });
}

export async function confirmRankStandard(standard: RankStandard): Promise<void> {
  if (isCurrentStandard(standard)) return;
  const isConfirmed = await confirmAction({
    title: QUESTIONS[standard],
    message:
      'Your crew-mates will see which standards you use, next to your ranks. Switching posts nothing, and earlier posts stay as they are.',
    confirmLabel: 'Switch standards',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) setRankStandard(standard);
}
