import type { PublicUser } from '@rackmates/core/models/users';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { NUDGE_INTERVAL_MS } from '@rackmates/core/rules/nudges';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/time/useNow';
import { showToast } from '../../stores/overlays/toastStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { nudgeMember, useLatestNudgeTime } from '../../stores/weeks/nudgesStore';
import { Text } from '../ui';
import { RowActionButton } from './RowActionButton';

/** Replaces `children` until the interval after `sentAt` has passed. */
function NudgeCooldown({
  sentAt,
  children,
}: {
  sentAt: number;
  children: ReactElement;
}): ReactElement {
  if (useNow(MINUTE_MS) >= sentAt + NUDGE_INTERVAL_MS) return children;
  return (
    <Text variant="caption" color="textSecondary">
      Nudged
    </Text>
  );
}

export function NudgeButton({
  crewId,
  user,
}: {
  crewId: string;
  user: PublicUser;
}): ReactElement | null {
  const sentAt = useLatestNudgeTime(user.id);
  if (useBlockedUserIds().has(user.id)) return null;

  async function sendNudge(): Promise<void> {
    await nudgeMember(crewId, user.id);
    showToast({ message: `You nudged ${user.displayName}` });
  }

  const button = (
    <RowActionButton label="Nudge" aria-label={`Nudge ${user.displayName}`} onPress={sendNudge} />
  );
  return sentAt === undefined ? button : <NudgeCooldown sentAt={sentAt}>{button}</NudgeCooldown>;
}
