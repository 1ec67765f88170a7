import AsyncStorage from '@react-native-async-storage/async-storage';
import { TOKEN_KEY } from './token-key';

/** A browser has no keychain; its storage is private to our origin. */
export const tokenStore = {
  read: () => AsyncStorage.getItem(TOKEN_KEY),
  write: (token: string) => AsyncStorage.setItem(TOKEN_KEY, token),
  clear: () => AsyncStorage.removeItem(TOKEN_KEY),
};
