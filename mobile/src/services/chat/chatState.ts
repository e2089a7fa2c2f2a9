import type { ErrorCode } from '@rackmates/core/models/errors';
import type {
  Message,
  MessageEdit,
  NewMessage,
  NewerPage,
  Quote,
  Thread,
} from '@rackmates/core/models/messages';
import type { SplitShareDraft } from '@rackmates/core/models/splitShares';
import type { ReactionChange } from '@rackmates/core/rules/reactions';
import type { StoreApi } from 'zustand/vanilla';
import type { EntityRecords } from '../outbox/types';

/** The chat's kinds of outbox entity. */
export const CHAT_KIND_NAMES = {
  textMessage: 'message',
  photoMessage: 'photoMessage',
  draft: 'messageDraft',
  edit: 'messageEdit',
};

/** A message in the outbox. */
export interface OutgoingMessage extends NewMessage, Pick<Message, 'attachment'> {
  createdAt: number;
  replyTo?: Quote;
  splitShare?: SplitShareDraft;
  /** `null` while it is queued. */
  errorCode: ErrorCode | null;
}

export type DraftAttachments = Pick<
  OutgoingMessage,
  'mediaIds' | 'mentions' | 'replyToId' | 'replyTo'
>;

/** Consecutive messages of a thread. */
export type MessageRange = Pick<Thread, 'messages' | 'olderCursor'>;
/** A range that a jump loaded, and that does not reach the thread's own pages. */
export type ThreadExcerpt = MessageRange & Pick<NewerPage, 'newerCursor'>;

export interface PendingReaction extends ReactionChange {
  messageId: string;
}

export interface ChatState {
  threadsById: Readonly<Record<string, Thread>>;
  /** In sending order. */
  outgoingMessages: readonly OutgoingMessage[];
  /** Shown on top of the stored reactions until the server answers. */
  pendingReactions: readonly PendingReaction[];
  excerptsByThreadId: Readonly<Record<string, ThreadExcerpt | undefined>>;
  /** By the id of the edited message. */
  queuedEdits: EntityRecords<MessageEdit>;
  /** By draft id. */
  draftAttachments: EntityRecords<DraftAttachments>;
  /** The index of the photo that is being uploaded, by message id. */
  uploadIndexesById: Readonly<Record<string, number>>;
}

export type ChatStore = StoreApi<ChatState>;

export const INITIAL_CHAT_STATE: ChatState = {
  threadsById: {},
  outgoingMessages: [],
  pendingReactions: [],
  excerptsByThreadId: {},
  queuedEdits: {},
  draftAttachments: {},
  uploadIndexesById: {},
};
