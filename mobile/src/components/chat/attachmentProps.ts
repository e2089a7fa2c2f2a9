import type { AttachmentOfType, AttachmentType } from '@rackmates/core/models/messageAttachments';

export interface AttachmentProps<Type extends AttachmentType> {
  attachment: AttachmentOfType<Type> & { type: Type };
  messageId: string;
  threadId: string;
  isOwn: boolean;
  /** Opens the message's reactions and actions. */
  onLongPress: () => void;
}
