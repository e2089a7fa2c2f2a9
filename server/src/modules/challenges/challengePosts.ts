import type { ChallengePostContent, Participant } from '@rackmates/core/models/challenges';
import { isScoredInPercent, rankChallenge } from '@rackmates/core/rules/challengeScores';
import type { PostDraft } from '../messages/service';
import type { StoredChallenge } from './repository';

/** An immediate start comes from the user who caused it, who is therefore not notified of it. */
function getSender(challenge: StoredChallenge, phase: ChallengePostContent['phase']): Participant {
  const { scope, creator, opponent, createdAt, acceptedAt, startsAt } = challenge;
  if (phase === 'created') return creator;
  if (phase === 'result' || startsAt > (acceptedAt ?? createdAt)) return null;
  return scope === '1v1' ? opponent : creator;
}

/** New terms and a second result are news, so their posts do not share a key with the earlier ones. */
function getRefKey(challenge: StoredChallenge, phase: ChallengePostContent['phase']): string {
  const counts = [challenge.replacementCount, phase === 'result' ? challenge.reopenCount : 0];
  return counts.some((count) => count > 0) ? [phase, ...counts].join(':') : phase;
}

function buildPost(
  challenge: StoredChallenge,
  phase: ChallengePostContent['phase'],
  outcome?: Partial<
    Pick<ChallengePostContent, 'closeReason' | 'winnerIds' | 'winningScore' | 'winningPercent'>
  >,
): PostDraft {
  const { id, type, scope, exerciseId, target, startDate, endDate, creator, opponent } = challenge;
  return {
    refId: id,
    refKey: getRefKey(challenge, phase),
    senderId: getSender(challenge, phase)?.id ?? null,
    post: {
      kind: 'challenge',
      phase,
      terms: {
        type,
        scope,
        exerciseId,
        target,
        startDate,
        endDate,
        ...(isScoredInPercent(challenge) && { scoring: challenge.scoring }),
      },
      rivalIds: scope === '1v1' ? [creator?.id ?? null, opponent?.id ?? null] : [],
      closeReason: null,
      winnerIds: [],
      winningScore: 0,
      ...outcome,
    },
  };
}

function buildResultPost(challenge: StoredChallenge): PostDraft {
  const winners = rankChallenge(challenge).entries.filter(({ isWinner }) => isWinner);
  return buildPost(challenge, 'result', {
    closeReason: challenge.closeReason,
    winnerIds: winners.map(({ user }) => user?.id ?? null),
    ...(isScoredInPercent(challenge)
      ? { winningPercent: winners[0]?.scorePercent ?? 0 }
      : { winningScore: winners[0]?.score ?? 0 }),
  });
}

/** Returns every chat post that a challenge in this state has. A declined one amends its first post. */
export function buildChallengePosts(challenge: StoredChallenge): PostDraft[] {
  const { status, hasStarted, closeReason } = challenge;
  return [
    buildPost(challenge, 'created', status === 'declined' ? { closeReason } : {}),
    hasStarted && status !== 'declined' && buildPost(challenge, 'started'),
    status === 'finished' && buildResultPost(challenge),
  ].filter((post) => post !== false);
}
