import {
  challengeRoutes,
  type Challenge,
  type ChallengeInput,
} from '@rackmates/core/models/challenges';
import { getServices } from '../../services/appServices';
import { refetchChallenges } from '../../stores/challenges/challengeQueries';
import { confirmAction } from '../../stores/overlays/dialogStore';

/** Also refetches after a refusal, which usually means that the challenge changed in the meantime. */
function sendCommand(
  routeName: `${'accept' | 'decline' | 'join' | 'cancel'}Challenge`,
  challengeId: string,
): Promise<Challenge> {
  return getServices()
    .apiClient.callRoute(challengeRoutes[routeName], { params: { challengeId } })
    .finally(refetchChallenges);
}

export function createChallenge(challengeId: string, body: ChallengeInput): Promise<Challenge> {
  return getServices()
    .apiClient.callRoute(challengeRoutes.createChallenge, { params: { challengeId }, body })
    .finally(refetchChallenges);
}

export function acceptChallenge(challengeId: string): Promise<Challenge> {
  return sendCommand('acceptChallenge', challengeId);
}

export async function confirmDeclineChallenge(challengeId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Decline this challenge?',
    confirmLabel: 'Decline challenge',
    cancelLabel: 'Not yet',
    isDestructive: true,
  });
  if (isConfirmed) await sendCommand('declineChallenge', challengeId);
}

export async function confirmJoinChallenge(challengeId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Take part in this goal?',
    message: "The crew then only gets there if you do too, and you can't drop out.",
    confirmLabel: 'Count me in',
    cancelLabel: 'Not yet',
  });
  if (isConfirmed) await sendCommand('joinChallenge', challengeId);
}

export async function confirmCancelChallenge(challengeId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Cancel this challenge?',
    message: 'Nobody wins it, and the crew chat will show it as called off.',
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (isConfirmed) await sendCommand('cancelChallenge', challengeId);
}
