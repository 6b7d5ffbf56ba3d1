import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/application/services/phone';

const TOKEN_KEY = 'session-token';

// The geofence task reads the token while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readToken: async () => (await SecureStore.getItemAsync(TOKEN_KEY, options)) ?? undefined,
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
