import type { Crew, CrewMember } from '@rackmates/core/models/crews';
import { openScreen } from '../../navigation/routes/navigation';
import { getCurrentUser } from '../../stores/account/authStore';
import { leaveCrew, regenerateCode, removeMember } from '../../stores/crews/crewMutations';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';

function describeLeaving({ members, ownerId }: Crew): string {
  const viewerId = getCurrentUser().id;
  const successor = members.find(({ id }) => id !== viewerId);
  if (!successor) return "You're the last member, so the crew and its chat will be deleted.";
  const ownershipText = ownerId === viewerId ? ` ${successor.displayName} becomes the owner.` : '';
  return `You'll lose the chat and drop out of its challenges. Your workouts stay yours.${ownershipText}`;
}

export async function confirmLeaveCrew(crew: Crew): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Leave ${crew.name}?`,
    message: describeLeaving(crew),
    confirmLabel: 'Leave',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await leaveCrew(crew.id);
  openScreen('Crews');
}

export async function confirmRemoveMember(crew: Crew, member: CrewMember): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Remove ${member.displayName}?`,
    message:
      "They lose the chat straight away. The invite code changes too, so they can't rejoin with the old one.",
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const { code } = await removeMember(crew.id, member.id);
  showToast({ message: `${member.displayName} was removed. The new code is ${code}.` });
}

export async function confirmRegenerateCode(crew: Crew): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Get a new invite code?',
    message: `${crew.code} will stop working. Everyone already in the crew stays.`,
    confirmLabel: 'Get new code',
  });
  if (isConfirmed) await regenerateCode(crew.id);
}
