import type { Message, Post } from '@rackmates/core/models/messages';

const STREAK_PREVIEWS = {
  met: 'Weekly goal met',
  missed: 'Weekly goal missed',
  restored: 'A late workout saved the week',
};

const CHALLENGE_PREVIEWS = {
  created: 'New challenge',
  started: 'A challenge has started',
  result: 'A challenge has finished',
};

function describePost(post: Post): string {
  switch (post.kind) {
    case 'card':
      return `Finished ${post.stats.name}`;
    case 'pr':
      return `New ${post.exerciseName} PR`;
    case 'rank':
      return 'Ranked up';
    case 'streak':
      return STREAK_PREVIEWS[post.outcome];
    case 'challenge':
      return CHALLENGE_PREVIEWS[post.phase];
  }
}

/** One line for a thread list or a notification: "Sam: Save me a rack". */
export function describeMessage(
  { body, post }: Pick<Message, 'body' | 'post'>,
  senderName?: string,
): string {
  const text = post ? describePost(post) : (body?.replace(/\s+/g, ' ') ?? 'Message deleted');
  return senderName === undefined ? text : `${senderName}: ${text}`;
}
