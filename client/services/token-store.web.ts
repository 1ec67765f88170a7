import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'nightjar.token';

/** A browser has no keychain; its storage is private to our origin. */
export const tokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token: string) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
};
