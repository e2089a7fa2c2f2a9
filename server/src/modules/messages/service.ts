import { lockThreads } from './threadRepository';
import { createAttachmentOperations, type AttachmentOperations } from './attachments';
import {
  createMessageOperations,
  type MessageOperationDependencies,
  type MessageOperations,
} from './messageOperations';
import { createMessageQueries, type MessageQueries } from './messageQueries';
import { createMessageUpdates, type MessageUpdates } from './messageUpdates';
import { createNoticeOperations, type NoticeOperations } from './notices';
import { createPostOperations, type PostOperations } from './posts';
import { createSendOperations, type SendDependencies, type SendOperations } from './sending';
import { createThreadErasure, type ThreadErasure } from './threadErasure';
import { applyMembershipChange } from './threadMembers';
import { createThreadOperations, type ThreadOperations } from './threads';
import { createUserErasure, type UserErasure } from './userErasure';

export type { AttachmentContent } from './attachments';
export type { CrewPostDraft, PostDraft } from './posts';

export interface MessagesService
  extends
    AttachmentOperations,
    MessageOperations,
    MessageQueries,
    MessageUpdates,
    NoticeOperations,
    PostOperations,
    SendOperations,
    ThreadErasure,
    ThreadOperations,
    UserErasure {
  applyMembershipChange: typeof applyMembershipChange;
  lockThreads: typeof lockThreads;
}

export function createMessagesService(
  dependencies: MessageOperationDependencies & SendDependencies,
): MessagesService {
  return {
    ...createAttachmentOperations(dependencies),
    ...createMessageOperations(dependencies),
    ...createMessageQueries(dependencies),
    ...createMessageUpdates(dependencies),
    ...createNoticeOperations(dependencies),
    ...createPostOperations(dependencies),
    ...createSendOperations(dependencies),
    ...createThreadErasure(dependencies),
    ...createThreadOperations(dependencies),
    ...createUserErasure(dependencies),
    applyMembershipChange,
    lockThreads,
  };
}
