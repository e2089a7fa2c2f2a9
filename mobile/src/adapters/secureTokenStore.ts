import * as SecureStore from 'expo-secure-store';
import { withTimeout } from '../services/device/timeouts';
import type { TokenStore } from '../services/device/tokenStore';

const TOKEN_KEY = 'sessionToken';

// The watch can start the app while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readToken: () => withTimeout(SecureStore.getItemAsync(TOKEN_KEY, OPTIONS)),
  writeToken: (token) => withTimeout(SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS)),
  deleteToken: () => withTimeout(SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS)),
};
