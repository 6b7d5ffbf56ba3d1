import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from './secure-token-storage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

it('reads the token that it wrote', async () => {
  await secureTokenStorage.writeToken('token');

  expect(await secureTokenStorage.readToken()).toBe('token');
});

it('reads undefined after a deletion', async () => {
  await secureTokenStorage.writeToken('token');

  await secureTokenStorage.deleteToken();

  expect(await secureTokenStorage.readToken()).toBeUndefined();
});

it('keeps the token readable on a locked phone and out of other phones’ restores', async () => {
  await secureTokenStorage.writeToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
