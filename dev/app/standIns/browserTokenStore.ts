import type { TokenStore } from '@rackmates/mobile/src/services/device/tokenStore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { TOKEN_KEY } from '../storageKeys';

export const browserTokenStore: TokenStore = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
