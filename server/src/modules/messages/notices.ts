import type { CrewNotice } from '@rackmates/core/models/notices';
import { describeNotice } from '@rackmates/core/rules/notices';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { saveChanges, type MessageChange } from './messageChanges';
import { lockThreads } from './threadRepository';

export interface NoticeOperations {
  /** Adds a line about the member `userId` to the crew's chat. */
  postNotice: (
    transaction: Transaction,
    member: { crewId: string; userId: string },
    notice: CrewNotice,
  ) => Promise<void>;
}

export function createNoticeOperations({ clock }: Pick<Infrastructure, 'clock'>): NoticeOperations {
  return {
    async postNotice(transaction, { crewId, userId }, notice) {
      const message: MessageChange['message'] = {
        id: randomUUID(),
        threadId: crewId,
        senderId: userId,
        kind: 'text',
        status: 'visible',
        body: `(${describeNotice(notice)})`,
        notice,
        post: null,
        refId: null,
        refKey: null,
        reactions: [],
        createdAt: clock.now(),
      };
      const threads = await lockThreads(transaction.database, [crewId]);
      await saveChanges(transaction, threads, [{ event: 'message:new', message }]);
    },
  };
}
