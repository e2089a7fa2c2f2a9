import type { Reaction } from '../models/messages';

export interface ReactionChange extends Reaction {
  isActive: boolean;
}

/** Returns `reactions` itself when the change has no effect. */
export function applyReaction(
  reactions: Reaction[],
  { userId, reactionId, isActive }: ReactionChange,
): Reaction[] {
  const otherReactions = reactions.filter(
    (reaction) => reaction.userId !== userId || reaction.reactionId !== reactionId,
  );
  const wasActive = otherReactions.length < reactions.length;
  if (isActive === wasActive) return reactions;
  return isActive ? [...reactions, { userId, reactionId }] : otherReactions;
}
