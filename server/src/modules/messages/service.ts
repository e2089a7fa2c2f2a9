import {
  createMessageOperations,
  type MessageOperationDependencies,
  type MessageOperations,
} from './messageOperations';
import { createPostOperations, type PostOperations } from './posts';
import { createSendOperations, type SendDependencies, type SendOperations } from './sending';
import { anonymizeUser, applyMembershipChange } from './threadMembers';
import { createThreadOperations, type ThreadOperations } from './threads';

export type { CrewPostDraft, PostDraft } from './posts';

export interface MessagesService
  extends MessageOperations, PostOperations, SendOperations, ThreadOperations {
  applyMembershipChange: typeof applyMembershipChange;
  anonymizeUser: typeof anonymizeUser;
}

export function createMessagesService(
  dependencies: MessageOperationDependencies & SendDependencies,
): MessagesService {
  return {
    ...createMessageOperations(dependencies),
    ...createPostOperations(dependencies),
    ...createSendOperations(dependencies),
    ...createThreadOperations(dependencies),
    applyMembershipChange,
    anonymizeUser,
  };
}
