import type {
  ChallengePostContent,
  ChallengeState,
  Participant,
} from '@rackmates/core/models/challenges';
import { rankChallenge } from '@rackmates/core/rules/challengeScores';
import type { PostDraft } from '../messages/service';

/** An immediate start comes from the user who caused it, who is therefore not notified of it. */
function getSender(challenge: ChallengeState, phase: ChallengePostContent['phase']): Participant {
  const { scope, creator, opponent, createdAt, startsAt } = challenge;
  if (phase === 'created') return creator;
  if (phase === 'result' || startsAt > createdAt) return null;
  return scope === '1v1' ? opponent : creator;
}

function buildPost(
  challenge: ChallengeState,
  phase: ChallengePostContent['phase'],
  outcome?: Partial<Pick<ChallengePostContent, 'closeReason' | 'winnerIds' | 'winningScore'>>,
): PostDraft {
  const { id, type, scope, exerciseId, target, startDate, endDate, creator, opponent } = challenge;
  return {
    refId: id,
    refKey: phase,
    senderId: getSender(challenge, phase)?.id ?? null,
    post: {
      kind: 'challenge',
      phase,
      terms: { type, scope, exerciseId, target, startDate, endDate },
      rivalIds: scope === '1v1' ? [creator?.id ?? null, opponent?.id ?? null] : [],
      closeReason: null,
      winnerIds: [],
      winningScore: 0,
      ...outcome,
    },
  };
}

function buildResultPost(challenge: ChallengeState): PostDraft {
  const winners = rankChallenge(challenge).entries.filter(({ isWinner }) => isWinner);
  return buildPost(challenge, 'result', {
    closeReason: challenge.closeReason,
    winnerIds: winners.map(({ user }) => user?.id ?? null),
    winningScore: winners[0]?.score ?? 0,
  });
}

/** Returns every chat post that a challenge in this state has. A declined one amends its first post. */
export function buildChallengePosts(challenge: ChallengeState): PostDraft[] {
  const { status, hasStarted, closeReason } = challenge;
  return [
    buildPost(challenge, 'created', status === 'declined' ? { closeReason } : {}),
    hasStarted && buildPost(challenge, 'started'),
    status === 'finished' && buildResultPost(challenge),
  ].filter((post) => post !== false);
}
