import { MESSAGE_PAGE_SIZE } from '@rackmates/core/models/messages';
import { randomUUID } from 'node:crypto';
import { openTestCrew } from '../../../../../test/support/mobile/testCrew';
import { getSession } from '../../account/accountSession';
import { useChatStore } from '../chatStore';
import { isPhotoStored } from '../photoCache';

test.each(['is deleted', 'leaves the stored page'])(
  'a photo leaves the disk cache when its message %s',
  async (event) => {
    const { services, crew, receiveMessage } = await openTestCrew();
    getSession().chatClient.openThread(crew.id);
    const mediaId = randomUUID();
    receiveMessage({ mediaIds: [mediaId] });
    for (let count = 1; count < MESSAGE_PAGE_SIZE; count += 1)
      receiveMessage({ mediaIds: [randomUUID()] });
    expect(isPhotoStored(mediaId)).toBe(true);

    const [message] = useChatStore.getState().threadsById[crew.id].messages;
    const deletion = { status: 'deleted', mediaIds: undefined, revision: MESSAGE_PAGE_SIZE + 1 };
    if (event === 'is deleted')
      services.emitServerEvent('message:delete', { ...message, ...deletion });
    else receiveMessage();

    expect(isPhotoStored(mediaId)).toBe(false);
    expect(services.fileStore.deleteCachedImage.mock.calls).toEqual([
      [expect.stringContaining(`${mediaId}?size=full`)],
      [expect.stringContaining(`${mediaId}?size=thumbnail`)],
    ]);
  },
);
