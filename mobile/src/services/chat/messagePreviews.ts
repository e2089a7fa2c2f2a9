import { describeAttachment } from './attachmentPreviews';
import { isMessageUnsupported, type Message, type Post } from '@rackmates/core/models/messages';
import { describeNotice } from '@rackmates/core/rules/notices';
import { DELETED_USER_NAME, FORMER_MEMBER_NAME } from '../../utils/userNames';
import { UNSUPPORTED_CONTENT_MESSAGE } from '../errorMessages';

export const REMOVED_BY_OWNER_TEXT = 'Removed by the crew owner';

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
    case 'programme':
      return 'The crew programme has ended';
    case 'challenge':
      return CHALLENGE_PREVIEWS[post.phase];
  }
}

/** A queued message has only its content. */
type PreviewedMessage = Message | Pick<Message, 'body' | 'post' | 'mediaIds' | 'attachment'>;

function describeContent(message: PreviewedMessage): string {
  if ('status' in message && isMessageUnsupported(message)) return UNSUPPORTED_CONTENT_MESSAGE;
  if ('status' in message && message.isRemovedByOwner) return REMOVED_BY_OWNER_TEXT;
  const { body, post, mediaIds, attachment } = message;
  if (attachment) return describeAttachment(attachment);
  if (post) return describePost(post);
  const text = body?.replace(/\s+/g, ' ') ?? 'Message deleted';
  if (!mediaIds) return text;
  return `📷 ${text || (mediaIds.length > 1 ? `${mediaIds.length} photos` : 'Photo')}`;
}

/** One line for a thread list or a notification: "Sam: Save me a rack". */
export function describeMessage(message: PreviewedMessage, senderName?: string): string {
  if ('status' in message && message.notice) {
    const fallbackName = message.senderId === null ? DELETED_USER_NAME : FORMER_MEMBER_NAME;
    return `${senderName ?? fallbackName} ${describeNotice(message.notice)}`;
  }
  const text = describeContent(message);
  return senderName === undefined ? text : `${senderName}: ${text}`;
}
