import type { MessageAttachment } from '@rackmates/core/models/messageAttachments';
import type { Database } from '../../infrastructure/database/database';

export async function upsertAttachment(
  database: Database,
  messageId: string,
  attachment: MessageAttachment,
): Promise<void> {
  const content = JSON.stringify(attachment);
  await database
    .insertInto('messageAttachments')
    .values({ messageId, content })
    .onConflict((conflict) => conflict.column('messageId').doUpdateSet({ content }))
    .execute();
}

export async function deleteAttachment(database: Database, messageId: string): Promise<void> {
  await database.deleteFrom('messageAttachments').where('messageId', '=', messageId).execute();
}
