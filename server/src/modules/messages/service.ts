import {
  createMessageActions,
  type MessageActionDependencies,
  type MessageActions,
} from './messageActions';
import { createPostOperations, type PostOperations } from './posts';
import { createSendOperations, type SendDependencies, type SendOperations } from './sending';
import { anonymizeUser, applyMembershipChange } from './threadMembers';
import { createThreadOperations, type ThreadOperations } from './threads';

export type { CrewPostDraft, PostDraft } from './posts';

export interface MessagesService
  extends MessageActions, PostOperations, SendOperations, ThreadOperations {
  applyMembershipChange: typeof applyMembershipChange;
  anonymizeUser: typeof anonymizeUser;
}

export function createMessagesService(
  dependencies: MessageActionDependencies & SendDependencies,
): MessagesService {
  return {
    ...createMessageActions(dependencies),
    ...createPostOperations(dependencies),
    ...createSendOperations(dependencies),
    ...createThreadOperations(dependencies),
    applyMembershipChange,
    anonymizeUser,
  };
}
