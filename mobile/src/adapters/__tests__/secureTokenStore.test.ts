import * as SecureStore from 'expo-secure-store';
import { secureTokenStore } from '../secureTokenStore';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  const validateKey = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    return key;
  };
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => values.get(validateKey(key)) ?? null),
    setItemAsync: jest.fn(async (key, value) => void values.set(validateKey(key), value)),
    deleteItemAsync: async (key) => void values.delete(validateKey(key)),
  };
});

test('a token is stored so that a locked phone can read it, until it is deleted', async () => {
  await secureTokenStore.writeToken('token');
  expect(SecureStore.setItemAsync.mock.calls[0][2]).toEqual({
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
  expect(await secureTokenStore.readToken()).toBe('token');
  await secureTokenStore.deleteToken();
  expect(await secureTokenStore.readToken()).toBeNull();
});

test('a read error rejects instead of reporting no token', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(secureTokenStore.readToken()).rejects.toThrow('User interaction is not allowed');
});
