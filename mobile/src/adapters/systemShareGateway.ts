import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareGateway } from '../services/device/shareGateway';

export const systemShareGateway: ShareGateway = {
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
  async shareText(message) {
    await Share.share({ message });
  },
};
