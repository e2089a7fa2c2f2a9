import type { StreakPost } from '@rackmates/core/models/weeks';
import type { CrewPostDraft } from '../messages/service';

/** A restored week gets a post of its own, after the one that reported it as missed. */
export function createStreakPostDraft(
  crewId: string,
  post: Omit<StreakPost, 'kind'>,
): CrewPostDraft {
  return {
    crewId,
    refId: crewId,
    refKey: `${post.weekStart}:${post.outcome}`,
    senderId: null,
    post: { kind: 'streak', ...post },
  };
}
