import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { systemShareGateway } from '../systemShareGateway';

jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(async (uri) => {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
  }),
}));

const STORY = { uri: 'file:///cache/story.jpg', fileName: 'story.jpg', mimeType: 'image/jpeg' };

test('shareFile passes the URI and MIME type, and a refusal rejects', async () => {
  await systemShareGateway.shareFile(STORY);
  expect(shareAsync).toHaveBeenCalledWith(
    STORY.uri,
    expect.objectContaining({ mimeType: 'image/jpeg' }),
  );
  await expect(systemShareGateway.shareFile({ ...STORY, uri: 'data:,' })).rejects.toThrow(
    'Only local file URLs',
  );
});

test('shareText resolves when the user cancels', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await expect(systemShareGateway.shareText('Join my crew')).resolves.toBeUndefined();
  expect(share).toHaveBeenCalledWith({ message: 'Join my crew' });
});
