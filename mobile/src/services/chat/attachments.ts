import { MAX_PHOTOS_PER_MESSAGE } from '@rackmates/core/models/limits';
import { idSchema } from '@rackmates/core/models/primitives';
import { omitKey } from '../../utils/omitKey';
import type { AccountStorage } from '../accountStorage';
import { createMediaFiles, type MediaFiles, type MediaFilesOptions } from '../cards/mediaFiles';
import type { Outbox } from '../outbox/outbox';
import { CHAT_KIND_NAMES, type ChatStore, type DraftAttachments } from './chatState';
import { createQueuedMessageSchema, type MessageQueue, type QueuedMessage } from './messageQueue';
import type { QuoteSync } from './quoteSync';

/** What a draft holds besides its text, and the queue that uploads its photos. */
export interface Attachments extends Pick<MediaFiles, 'findFileUri'> {
  updateDraft: (draftId: string, changes: DraftAttachments) => void;
  addDraftPhoto: (draftId: string, sourceUri: string) => Promise<void>;
  removeDraft: (draftId: string) => void;
  queuePhotoMessage: (message: QueuedMessage) => void;
}

interface AttachmentDependencies extends MediaFilesOptions {
  messageQueue: MessageQueue;
  outbox: Outbox;
  storage: AccountStorage;
  store: ChatStore;
  quoteSync: QuoteSync;
}

const createDraftSchema = () =>
  createQueuedMessageSchema()
    .pick({ mediaIds: true, mentions: true, replyToId: true, replyTo: true })
    .extend({ id: idSchema });

export function createAttachments(dependencies: AttachmentDependencies): Attachments {
  const { messageQueue, outbox, storage, store, quoteSync } = dependencies;
  const files = createMediaFiles(dependencies, 'chat');
  const listFileNames = ({ mediaIds = [] }: DraftAttachments): string[] =>
    mediaIds.map(files.getFileName);

  /** Each attempt uploads every photo, since the server keeps an unused upload only for a while. */
  async function uploadPhotos({ id, mediaIds = [] }: QueuedMessage): Promise<void> {
    try {
      for (const [index, mediaId] of mediaIds.entries()) {
        if (!messageQueue.isMessageQueued(id)) return;
        store.setState(({ uploadIndexesById }) => ({
          uploadIndexesById: { ...uploadIndexesById, [id]: index },
        }));
        await files.uploadFile(mediaId);
      }
    } finally {
      store.setState(({ uploadIndexesById }) => ({
        uploadIndexesById: omitKey(uploadIndexesById, id),
      }));
    }
  }

  const photoMessages = messageQueue.registerKind({
    name: CHAT_KIND_NAMES.photoMessage,
    queue: 'media',
    listFileNames,
    prepareSend: uploadPhotos,
  });
  // As an outbox entity, a draft keeps its files at sign-out.
  const drafts = outbox.registerKind({
    name: CHAT_KIND_NAMES.draft,
    queue: 'media',
    getSchema: createDraftSchema,
    describeEntity: () => 'Draft message',
    sendEntity: ({ id }) => Promise.reject(new Error(`Draft ${id} must be queued as a message`)),
    listFileNames,
  });

  let usedFileNames: string[] | undefined;
  function deleteReleasedFiles(): void {
    const records = [
      ...Object.values(drafts.getRecords()),
      ...Object.values(photoMessages.getRecords()),
    ];
    const fileNames = records.flatMap(({ entity }) => listFileNames(entity));
    const areAllKept = usedFileNames?.every((fileName) => fileNames.includes(fileName));
    usedFileNames = fileNames;
    if (areAllKept) return;
    // A restart must not restore an entity whose file is gone.
    storage
      .flushWrites()
      .then(() => files.deleteFilesExcept(outbox.listFileNames))
      .catch(() => undefined);
  }

  drafts.observeRecords((draftAttachments) => store.setState({ draftAttachments }));
  drafts.observeRecords(deleteReleasedFiles);
  photoMessages.observeRecords(deleteReleasedFiles);
  quoteSync.trackQuotes(drafts);

  const updateDraft: Attachments['updateDraft'] = (id, changes) => {
    const draft = { ...drafts.getRecords()[id]?.entity, ...changes, id };
    if (draft.replyToId || draft.mediaIds?.length || draft.mentions?.length)
      drafts.saveDraft(draft);
    else drafts.removeEntity(id);
  };

  return {
    findFileUri: files.findFileUri,
    updateDraft,
    addDraftPhoto: (id, sourceUri) =>
      files.saveFile(sourceUri, (mediaId) =>
        updateDraft(id, {
          mediaIds: [...(drafts.getRecords()[id]?.entity.mediaIds ?? []), mediaId].slice(
            0,
            MAX_PHOTOS_PER_MESSAGE,
          ),
        }),
      ),
    removeDraft: drafts.removeEntity,
    queuePhotoMessage: photoMessages.saveEntity,
  };
}
