import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareGateway } from '../services/device/shareGateway';
import { withPromptTimeout } from '../services/device/timeouts';

export const systemShareGateway: ShareGateway = {
  shareFile: ({ uri, fileName, mimeType }) =>
    withPromptTimeout(shareAsync(uri, { mimeType, dialogTitle: fileName })),
  async shareText(message) {
    await withPromptTimeout(Share.share({ message }));
  },
};
