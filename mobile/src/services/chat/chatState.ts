import type { ErrorCode } from '@rackmates/core/models/errors';
import type { NewMessage, Thread } from '@rackmates/core/models/messages';
import type { ReactionChange } from '@rackmates/core/rules/reactions';
import type { StoreApi } from 'zustand/vanilla';

/** A message in the outbox. */
export interface OutgoingMessage extends NewMessage {
  createdAt: number;
  /** `null` while it is queued. */
  errorCode: ErrorCode | null;
}

export interface PendingReaction extends ReactionChange {
  messageId: string;
}

export interface ChatState {
  threadsById: Readonly<Record<string, Thread>>;
  /** In sending order. */
  outgoingMessages: readonly OutgoingMessage[];
  /** Shown on top of the stored reactions until the server answers. */
  pendingReactions: readonly PendingReaction[];
}

export type ChatStore = StoreApi<ChatState>;

export const INITIAL_CHAT_STATE: ChatState = {
  threadsById: {},
  outgoingMessages: [],
  pendingReactions: [],
};
