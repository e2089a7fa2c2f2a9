import type { Message } from '../models/messages';

/** Whether another user's message mentions `userId` or replies to them, which overrides mute. */
export function isAddressedTo(
  { senderId, mentions = [], replyTo }: Message,
  userId: string,
): boolean {
  if (senderId === userId) return false;
  return replyTo?.senderId === userId || mentions.some((mention) => mention.userId === userId);
}
